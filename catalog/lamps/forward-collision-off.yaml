powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Automatic emergency braking OFF indicator
lookAlikes: [sensor-blocked, forward-collision, stability-control-off]
states:
  - id: forward-collision-off
    severity: caution
    color: amber
    name:
      en: Auto braking off
      hi: ऑटो ब्रेकिंग बंद
    summary:
      en: Keep a long gap. If it will not switch back on, get it checked this week.
      hi: दूरी ज़्यादा रखें। फ़ीचर दोबारा चालू न हो, तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the brakes feel weak, the red brake lamp lights, or the car brakes by itself on a clear road.
      hi: ब्रेक कमज़ोर लगें, ब्रेक की लाल बत्ती जले, या खाली सड़क पर गाड़ी खुद ब्रेक लगाए।
    meaning:
      en: The car will not brake by itself before a crash. Someone switched the feature off, or dirt, heavy rain or a fault has paused it. This lamp alone does not mean that your normal brakes are faulty.
      hi: टक्कर से पहले गाड़ी खुद ब्रेक नहीं लगाएगी। किसी ने यह फ़ीचर बंद किया है, या गंदगी, तेज़ बारिश या खराबी से यह रुक गया है। सिर्फ़ इस बत्ती का मतलब यह नहीं कि आपके आम ब्रेक खराब हैं।
    steps:
      - en: Stay well behind the vehicle ahead. You may get no warning beep either.
        hi: आगे वाली गाड़ी से काफ़ी पीछे रहें। हो सकता है चेतावनी की बीप भी न बजे।
      - en: When parked, switch emergency braking on in the driver assistance settings. If the lamp goes out, no repair is needed.
        hi: खड़ी गाड़ी में ड्राइवर असिस्टेंस की सेटिंग से इमरजेंसी ब्रेकिंग चालू करें। बत्ती बुझ जाए, तो मरम्मत की ज़रूरत नहीं।
      - en: If stability control (ESC or ESP) is off, switch it on. Many cars turn both off together.
        hi: स्टेबिलिटी कंट्रोल (ESC या ESP) बंद हो, तो उसे चालू करें। कई गाड़ियों में दोनों साथ बंद होते हैं।
      - en: Still lit? With the car off, wipe the top of the windscreen and the radar cover in the front grille or bumper.
        hi: अब भी जल रही है? गाड़ी बंद करके आगे के शीशे का ऊपरी हिस्सा और आगे की ग्रिल या बंपर में लगा रडार का कवर पोंछें।
      - en: If it stays lit in dry, clear weather, have the front camera and radar checked within a week.
        hi: सूखे, साफ़ मौसम में भी जलती रहे, तो एक हफ़्ते के अंदर आगे के कैमरे और रडार की जाँच कराएँ।
keywords:
  names:
    [
      AEB off,
      emergency braking off,
      auto braking off,
      forward collision off,
      FCA off,
      FCW off,
      PCS off,
      CMBS off,
      front assist off,
      ADAS off,
      collision avoidance disabled,
    ]
  shapes:
    [
      car crash with off,
      car with star and off,
      two cars with off,
      starburst with off,
      car accident off,
      collision crossed out,
    ]
  messages:
    [
      AEB unavailable,
      AEB disabled,
      front assist not available,
      forward safety system off,
      pre collision system off,
      collision mitigation off,
      autonomous emergency braking deactivated,
      active braking disabled,
    ]
  symptoms: [auto braking not working, ADAS not working, no collision beep]
  hindi: [ऑटो ब्रेकिंग बंद, इमरजेंसी ब्रेकिंग बंद, टक्कर अलर्ट बंद, एडास बंद, टक्कर के नीचे ऑफ़]
  romanHindi:
    [
      auto braking band,
      emergency braking band,
      takkar alert band,
      ADAS band,
      takkar off,
      takar ke niche off,
    ]
