powertrains: [petrol, diesel]
prevalence: most
colors: [amber, white]
manualHint: Auto stop off (ENG A-STOP OFF) light
lookAlikes: [idle-stop, auto-hold]
question:
  en: Is it steady, or flashing or showing "!"?
  hi: लगातार जल रही है, या जल-बुझ रही है या साथ में "!" है?
states:
  - id: idle-stop-off
    severity: info
    color: amber
    name:
      en: Start-stop off
      hi: स्टार्ट-स्टॉप बंद
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady, with no "!"
      hi: लगातार, "!" के बिना
    stateKeywords: [steady, solid]
    summary:
      en: Drive as usual. The engine will keep running when you halt.
      hi: हमेशा की तरह चलाएँ। रुकने पर इंजन चालू रहेगा।
    meaning:
      en: Auto start-stop was switched off with its button. Some cars also show this while the engine is cold, the AC is working hard or the battery is charging. It does no harm.
      hi: ऑटो स्टार्ट-स्टॉप बटन से बंद किया गया है। कुछ गाड़ियाँ इसे तब भी दिखाती हैं जब इंजन ठंडा हो, AC पर ज़ोर हो या बैटरी चार्ज हो रही हो। इससे कोई नुकसान नहीं है।
    steps:
      - en: To use start-stop again, press the button marked A OFF.
        hi: स्टार्ट-स्टॉप फिर चालू करने के लिए A OFF लिखा बटन दबाएँ।
      - en: If the light flashes or shows "!", get the battery and the system checked today.
        hi: बत्ती जले-बुझे या साथ में "!" दिखे तो आज ही बैटरी और सिस्टम की जाँच कराएँ।
  - id: idle-stop-off-flashing
    severity: caution
    color: amber
    flashing: true
    name:
      en: Start-stop fault
      hi: स्टार्ट-स्टॉप खराबी
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing, or with "!"
      hi: जल-बुझ, या "!" के साथ
    stateKeywords: [flashing, blinking, fault, error]
    summary:
      en: Get the battery tested today. If it is weak, the car may not restart.
      hi: आज ही बैटरी टेस्ट कराएँ। वह कमज़ोर हुई तो हो सकता है गाड़ी दोबारा स्टार्ट न हो।
    stopIf:
      en: the red battery light comes on while you drive, the engine cuts out at speed, or you smell burning.
      hi: चलते समय बैटरी की लाल बत्ती जले, रफ़्तार में इंजन बंद हो जाए, या जलने की बदबू आए।
    meaning:
      en: Start-stop has a fault, or the car's battery is due for a change. In a mild hybrid (Smart Hybrid), the fault can also be in the small lithium battery or its starter motor.
      hi: स्टार्ट-स्टॉप में खराबी है, या गाड़ी की बैटरी बदलने का समय आ गया है। माइल्ड हाइब्रिड (स्मार्ट हाइब्रिड) में खराबी छोटी लिथियम बैटरी या उसकी स्टार्टर मोटर में भी हो सकती है।
    steps:
      - en: Drive to a workshop today. Avoid switching off in traffic or in a lonely place on the way.
        hi: आज ही वर्कशॉप जाएँ। रास्ते में ट्रैफ़िक के बीच या सुनसान जगह पर गाड़ी बंद करने से बचें।
      - en: If the engine stops at a signal and does not restart, set the handbrake and select neutral or P. Start it with the key or button.
        hi: सिग्नल पर इंजन बंद होकर खुद स्टार्ट न हो तो हैंडब्रेक लगाएँ और गियर न्यूट्रल या P में डालें। चाबी या बटन से स्टार्ट करें।
      - en: If it only clicks or turns slowly, put on the hazard lights and call the roadside helpline.
        hi: सिर्फ़ टिक-टिक हो या सेल्फ़ धीमा घूमे तो हैज़र्ड लाइट जलाएँ और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: 'Ask for a battery test and a fault scan. Say if water got into the cabin: a lithium battery may sit under a front seat. Do not touch it yourself.'
        hi: 'बैटरी टेस्ट और फ़ॉल्ट स्कैन कराएँ। गाड़ी के अंदर पानी गया हो तो बताएँ: अगली सीट के नीचे लिथियम बैटरी हो सकती है। उसे खुद न छुएँ।'
      - en: If you need a new battery, get the start-stop type. An ordinary one wears out quickly in this car.
        hi: नई बैटरी लगे तो स्टार्ट-स्टॉप वाली ही लें। साधारण बैटरी इस गाड़ी में जल्दी खराब हो जाती है।
keywords:
  names:
    [
      start stop off,
      auto start stop off,
      idle stop off,
      start stop fault,
      auto stop disabled,
      ISG off,
      ISS off,
      ESS off,
      idle start stop problem,
    ]
  shapes:
    [
      A with off,
      A in circle with off,
      A with slash,
      crossed A,
      A with exclamation mark,
      A in circular arrow with line,
      A in circle,
    ]
  messages:
    [
      A OFF,
      (A) OFF,
      A!,
      ENG A-STOP OFF,
      start stop unavailable,
      start stop error,
      auto stop deactivated,
      check stop and start,
      idle stop system problem,
    ]
  symptoms:
    [
      start stop not working,
      engine not stopping at signal,
      auto stop stopped working,
      start stop after battery change,
    ]
  hindi:
    [
      स्टार्ट स्टॉप बंद,
      ऑटो स्टॉप बंद,
      ए ऑफ,
      कटा हुआ A,
      गोले में A ऑफ,
      स्टार्ट स्टॉप खराब,
      सिग्नल पर इंजन बंद नहीं होता,
    ]
  romanHindi:
    [
      start stop band,
      auto stop band,
      kata hua A,
      gole me A off,
      start stop kharab,
      start stop kaam nahi kar raha,
      signal par band nahi hoti,
    ]
