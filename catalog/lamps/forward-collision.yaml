powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red, amber]
manualHint: Forward collision or forward safety warning light
lookAlikes: [forward-collision-off, adaptive-cruise]
question:
  en: Does it stay on, or flash up with a beep?
  hi: लगातार जल रही है, या बीप के साथ अचानक आती है?
states:
  - id: forward-collision-fault
    severity: caution
    color: amber
    name:
      en: Crash alert off
      hi: टक्कर का अलर्ट बंद
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Stays on, yellow
      hi: लगातार, पीली
    stateKeywords: [steady, solid, stays on, fault, check, malfunction, लगातार, lagatar]
    summary:
      en: The car may not brake for you. Keep a long gap. Get it checked this week.
      hi: हो सकता है गाड़ी खुद ब्रेक न लगाए। दूरी ज़्यादा रखें। इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the car brakes by itself on a clear road, the brakes feel weak, or the red brake lamp lights.
      hi: खाली सड़क पर गाड़ी खुद ब्रेक लगाए, ब्रेक कमज़ोर लगें, या ब्रेक की लाल बत्ती जले।
    meaning:
      en: The system that warns of a crash ahead and brakes for you is switched off, cannot see, or has a fault. This lamp alone does not mean that your normal brakes are faulty.
      hi: आगे टक्कर की चेतावनी देने और खुद ब्रेक लगाने वाला सिस्टम बंद है, देख नहीं पा रहा, या खराब है। सिर्फ़ इस बत्ती का मतलब यह नहीं कि आपके आम ब्रेक खराब हैं।
    steps:
      - en: 'Leave more room to the vehicle ahead. If the lamp turns red or flashes with a beep, brake: something is close in front.'
        hi: 'आगे वाली गाड़ी से ज़्यादा दूरी रखें। बत्ती लाल हो जाए या बीप के साथ जले-बुझे, तो ब्रेक लगाएँ: आगे कुछ बहुत पास है।'
      - en: Park in a safe place and check that the feature is switched on in the driver assistance settings.
        hi: सुरक्षित जगह गाड़ी खड़ी करके ड्राइवर असिस्टेंस की सेटिंग में देखें कि यह फ़ीचर चालू है।
      - en: With the car off, wipe the top of the windscreen and the flat radar cover in the front grille or bumper. Then restart the car.
        hi: गाड़ी बंद करके आगे के शीशे का ऊपरी हिस्सा और आगे की ग्रिल या बंपर में लगा रडार का चपटा कवर पोंछें। फिर गाड़ी दोबारा चालू करें।
      - en: If it stays lit or keeps returning in clear weather, visit the workshop within a week. Mention any bumper knock or new windscreen.
        hi: साफ़ मौसम में भी जलती रहे या बार-बार आए, तो एक हफ़्ते के अंदर वर्कशॉप जाएँ। बंपर टकराया हो या आगे का शीशा बदला हो, तो बताएँ।
  - id: forward-collision
    severity: caution
    color: red
    flashing: true
    name:
      en: Crash risk ahead
      hi: आगे टक्कर का खतरा
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Red, or flash and beep
      hi: लाल, या बीप के साथ जल-बुझ
    stateKeywords: [beep, beeping, too close, braked, बीप]
    summary:
      en: Brake when it warns, and leave more room. See a workshop only for false alerts.
      hi: चेतावनी आते ही ब्रेक लगाएँ और दूरी बढ़ाएँ। वर्कशॉप तभी जाएँ जब बिना वजह चेतावनी आए।
    stopIf:
      en: you hit something, or the car keeps braking by itself on a clear road.
      hi: गाड़ी किसी चीज़ से टकरा गई हो, या खाली सड़क पर बार-बार खुद ब्रेक लगाए।
    never:
      en: Never wait for the car to brake for you. It can miss bikes, people and cattle.
      hi: गाड़ी के खुद ब्रेक लगाने का इंतज़ार कभी न करें। सिस्टम बाइक, लोगों और जानवरों को पहचानने में चूक सकता है।
    meaning:
      en: The car thinks you are about to hit something in front, and it may brake hard by itself. A bike or auto cutting in can also set it off. An alert that ends once the road is clear is not a fault.
      hi: गाड़ी को लग रहा है कि आगे टक्कर होने वाली है, और वह खुद ज़ोर से ब्रेक लगा सकती है। बाइक या ऑटो के अचानक आगे आने से भी ऐसा होता है। रास्ता खाली होते ही अलर्ट बंद हो जाए, तो यह खराबी नहीं है।
    steps:
      - en: Look at the road. If something is close ahead, brake firmly with both hands on the wheel.
        hi: सड़क पर नज़र रखें। आगे कुछ पास हो, तो दोनों हाथों से स्टीयरिंग पकड़कर ज़ोर से ब्रेक लगाएँ।
      - en: If the car has stopped by itself, press the brake pedal. It may let go of the brakes after a moment.
        hi: गाड़ी खुद रुक गई हो, तो ब्रेक पेडल दबाएँ। वह पल भर बाद ब्रेक छोड़ सकती है।
      - en: Check your mirrors, then drive on with a longer gap to the vehicle ahead.
        hi: मिरर देखें, फिर आगे वाली गाड़ी से ज़्यादा दूरी रखकर चलें।
      - en: If it warns or brakes with nothing ahead, park safely and clean the windscreen and the front radar cover.
        hi: आगे कुछ न होने पर भी चेतावनी आए या ब्रेक लगे, तो सुरक्षित जगह रुककर आगे का शीशा और आगे के रडार का कवर साफ़ करें।
      - en: If false alerts go on, switch the feature off while parked and go to the workshop today. It may switch itself on again at each start.
        hi: गलत अलर्ट आते रहें, तो खड़ी गाड़ी में यह फ़ीचर बंद करें और आज ही वर्कशॉप जाएँ। हर बार गाड़ी चालू करने पर यह खुद फिर चालू हो सकता है।
keywords:
  names:
    [
      forward collision,
      collision alert,
      FCW,
      FCA,
      AEB,
      ADAS,
      automatic emergency braking,
      autonomous emergency braking,
      collision avoidance,
      forward safety,
      front assist,
      pre collision,
      PCS,
      CMBS,
      collision mitigation,
      crash alert,
      Honda Sensing,
      SmartSense,
    ]
  shapes:
    [
      two cars crashing,
      car crash,
      car hitting car,
      car with star,
      car with explosion,
      starburst between cars,
      car with spark,
      cars colliding,
      car accident,
      car hitting wall,
      two cars nose to tail,
      car with blast,
      impact,
    ]
  messages:
    [
      BRAKE!,
      collision warning,
      emergency braking,
      check forward safety system,
      check forward collision avoidance assist,
      pre collision system malfunction,
      collision mitigation system problem,
      risk of collision,
      obstacle ahead,
      pedestrian ahead,
      keep distance,
    ]
  symptoms:
    [
      car braked by itself,
      sudden automatic braking,
      beeps when close to car ahead,
      too close to vehicle in front,
      beeps when bike cuts in,
      phantom braking,
      false collision alert,
      tailgating,
    ]
  hindi:
    [
      टक्कर,
      टक्कर की चेतावनी,
      दो गाड़ियों की टक्कर,
      गाड़ी टकराना,
      एक्सीडेंट,
      गाड़ी और धमाका,
      गाड़ी और तारा,
      अपने आप ब्रेक लगा,
      ऑटो ब्रेकिंग,
      एडास,
    ]
  romanHindi:
    [
      takkar,
      takar,
      do gadi ki takkar,
      gaadi takrana,
      gadi takrate hue,
      gadi aur dhamaka,
      gadi aur tara,
      apne aap brake laga,
      khud break laga,
      aage gadi paas,
    ]
