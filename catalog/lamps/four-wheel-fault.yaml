powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, red]
manualHint: 4WD warning light
lookAlikes: [four-wheel-drive, four-wheel-low, diff-lock]
sources:
  - Maruti Suzuki Grand Vitara owner's manual, page 4-87 (steady and flashing 4WD lamp)
question:
  en: Is it steady yellow, or flashing or red?
  hi: लगातार पीली है, या जल-बुझ रही है या लाल है?
states:
  - id: four-wheel-fault
    severity: caution
    color: amber
    name:
      en: 4WD fault
      hi: 4WD खराबी
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady yellow
      hi: लगातार पीली
    stateKeywords: [steady, solid]
    summary:
      en: Drive gently on firm roads. Get it checked today or tomorrow.
      hi: पक्की सड़क पर आराम से चलाएँ। आज या कल जाँच कराएँ।
    stopIf:
      en: it flashes or is red, a message says 4WD or AWD is hot, or you hear grinding or smell burning.
      hi: बत्ती जले-बुझे या लाल हो, 4WD या AWD गरम होने का मैसेज आए, या घिसने की आवाज़ या जलने की बदबू आए।
    never:
      en: Never tow this car with any wheels on the road. Ask for a flatbed truck.
      hi: कोई भी पहिया सड़क पर रखकर इस गाड़ी को कभी टो न करें। फ़्लैटबेड ट्रक मँगाएँ।
    meaning:
      en: The system that shares power between the front and rear wheels has a fault. Only two wheels may be pulling, so the car can slip or get stuck more easily.
      hi: आगे और पीछे के पहियों में ताकत बाँटने वाले सिस्टम में खराबी है। हो सकता है सिर्फ़ दो पहिए खींच रहे हों, इसलिए गाड़ी आसानी से फिसल या फँस सकती है।
    steps:
      - en: Slow down, and stay off mud, sand, snow and flooded tracks.
        hi: रफ़्तार कम करें, और कीचड़, रेत, बर्फ़ और पानी भरे रास्तों से दूर रहें।
      - en: At a safe place, check that all four tyres are the same size and properly filled. A smaller stepney can set off this light.
        hi: सुरक्षित जगह पर देखें कि चारों टायर एक साइज़ के हैं और हवा सही है। छोटी स्टेपनी से भी यह बत्ती जल सकती है।
      - en: Get the four-wheel drive scanned today or tomorrow, even if a restart clears the light. Mention any recent tyre change, deep water or hit under the car.
        hi: आज या कल फ़ोर-व्हील ड्राइव स्कैन कराएँ, चाहे दोबारा स्टार्ट करने से बत्ती बुझ जाए। हाल में टायर बदला हो, गहरे पानी से निकले हों या नीचे ठोकर लगी हो तो बताएँ।
  - id: four-wheel-fault-flashing
    severity: stop
    color: amber
    flashing: true
    name:
      en: 4WD cut out
      hi: 4WD बंद हो गया
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing, red or "hot"
      hi: जल-बुझ, लाल या "hot"
    stateKeywords: [flashing, blinking, overheated]
    summary:
      en: Park and let the four-wheel drive cool. Then look at the tyres.
      hi: गाड़ी खड़ी करके फ़ोर-व्हील ड्राइव ठंडा होने दें। फिर टायर देखें।
    never:
      en: Never keep spinning the wheels to get out of mud or sand.
      hi: कीचड़ या रेत से निकलने के लिए रेस देकर पहिए कभी न घुमाते रहें।
    meaning:
      en: The four-wheel drive has cut out to protect itself. Flashing usually means heat from spinning wheels, or tyres of different sizes. Red can be a serious fault.
      hi: फ़ोर-व्हील ड्राइव अपने बचाव में बंद हो गया है। जलने-बुझने का मतलब अक्सर पहिए स्लिप होने की गरमी या अलग साइज़ के टायर है। लाल बत्ती गंभीर खराबी हो सकती है।
    steps:
      - en: Turn on the hazard lights, set the handbrake and select P or neutral. No smoke, leak or blocked exhaust? Start the engine again right away and let it idle in the open, clear of dry grass.
        hi: हैज़र्ड लाइट जलाएँ, हैंडब्रेक लगाएँ और गियर P या न्यूट्रल में डालें। धुआँ या लीक नहीं है और साइलेंसर का मुँह खुला है? इंजन तुरंत फिर स्टार्ट करें और खुले में, सूखी घास से दूर, बिना रेस दिए चलने दें।
      - en: 'Wait several minutes at least, until the 4WD light stops flashing. Keep the engine off if mud or snow blocks the exhaust pipe: the fumes can kill.'
        hi: 'कम से कम कुछ मिनट, 4WD बत्ती का जलना-बुझना बंद होने तक रुकें। साइलेंसर का मुँह कीचड़ या बर्फ़ में दबा हो तो इंजन बंद रखें: धुएँ से जान जा सकती है।'
      - en: 'Keeping clear of traffic, look for a soft tyre or one of another size, such as the stepney. Cooling will not cure that: get the tyre filled or changed.'
        hi: 'ट्रैफ़िक से बचकर देखें कि किसी टायर में हवा कम है या कोई अलग साइज़ का है, जैसे स्टेपनी। यह ठंडा होने से ठीक नहीं होगा: हवा भरवाएँ या टायर बदलवाएँ।'
      - en: 'Once the light is off, drive on gently. If it was red, or came on with no wheelspin, go to a workshop today: a restart does not repair it.'
        hi: 'बत्ती बुझ जाए तो आराम से चलें। वह लाल थी, या पहिए स्लिप हुए बिना जली थी, तो आज ही वर्कशॉप जाएँ: दोबारा स्टार्ट करने से खराबी ठीक नहीं होती।'
      - en: If it keeps flashing or stays red, or there is smoke, a leak or grinding, switch off and stand well away. Call the roadside helpline for a flatbed truck.
        hi: बत्ती जलती-बुझती रहे या लाल रहे, या धुआँ, लीक या घिसने की आवाज़ हो, तो गाड़ी बंद करके दूर खड़े हों। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ।
    ev:
      steps:
        - en: Put on the hazard lights and the handbrake, and select P. If you see smoke, get everyone far away and call 112.
          hi: हैज़र्ड लाइट जलाएँ, हैंडब्रेक लगाएँ और गियर P में डालें। धुआँ दिखे तो सबको काफ़ी दूर ले जाएँ और 112 पर फ़ोन करें।
        - en: With no smoke or leak, let the car cool, then switch it on to see if the light has gone. Do not reach under it or touch orange cables.
          hi: धुआँ या लीक न हो तो गाड़ी ठंडी होने दें, फिर चालू करके देखें कि बत्ती बुझी या नहीं। गाड़ी के नीचे हाथ न डालें, न नारंगी तार छुएँ।
        - en: 'Keeping clear of traffic, look for a soft tyre or one of another size, such as the stepney. Cooling will not cure that: get the tyre filled or changed.'
          hi: 'ट्रैफ़िक से बचकर देखें कि किसी टायर में हवा कम है या कोई अलग साइज़ का है, जैसे स्टेपनी। यह ठंडा होने से ठीक नहीं होगा: हवा भरवाएँ या टायर बदलवाएँ।'
        - en: 'Once the light is off, drive on gently. If it was red, or came on with no wheelspin, go to a workshop today: a restart does not repair it.'
          hi: 'बत्ती बुझ जाए तो आराम से चलें। वह लाल थी, या पहिए स्लिप हुए बिना जली थी, तो आज ही वर्कशॉप जाएँ: दोबारा स्टार्ट करने से खराबी ठीक नहीं होती।'
        - en: If it keeps flashing or stays red, or there is smoke, a leak or grinding, switch off and stand well away. Call the roadside helpline for a flatbed truck.
          hi: बत्ती जलती-बुझती रहे या लाल रहे, या धुआँ, लीक या घिसने की आवाज़ हो, तो गाड़ी बंद करके दूर खड़े हों। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ।
keywords:
  names:
    [
      4WD fault,
      AWD fault,
      four wheel drive fault,
      all wheel drive fault,
      4x4 fault,
      4x4 problem,
      AllGrip fault,
      transfer case fault,
      AWD coupling,
      4WD overheating,
      4MOTION,
      quattro,
      xDrive,
      4MATIC,
      HTRAC,
    ]
  shapes:
    [
      four wheels with exclamation mark,
      chassis with exclamation mark,
      axles with exclamation mark,
      4WD with exclamation mark,
      four tyres joined by lines,
    ]
  messages:
    [
      4WD!,
      AWD!,
      check 4WD system,
      check AWD system,
      service 4WD,
      SERV 4WD,
      AWD system malfunction,
      AWD off,
      AWD system overheated,
      4WD high temp,
      4WD unavailable,
      2WD mode engaged,
    ]
  symptoms:
    [
      4x4 not working,
      only two wheels pulling,
      rear wheels not pulling,
      stuck in mud,
      stuck in sand,
      4WD grinding noise,
    ]
  hindi:
    [
      फ़ोर व्हील ड्राइव खराब,
      फोर बाय फोर खराब,
      फोर व्हील गरम,
      चार पहिए और विस्मयादिबोधक,
      पिछले पहिए नहीं खींच रहे,
      कीचड़ में फँसी,
    ]
  romanHindi:
    [
      4x4 kharab,
      four wheel kharab,
      4WD garam,
      4x4 kaam nahi kar raha,
      pichle pahiye nahi khinch rahe,
      kichad me fasi,
      ret me phas gayi,
    ]
