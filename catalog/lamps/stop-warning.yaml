powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red]
manualHint: STOP warning light
lookAlikes: [master-warning]
states:
  - id: stop-warning
    severity: stop
    color: red
    name:
      en: STOP warning
      hi: STOP चेतावनी
    summary:
      en: Slow down smoothly and stop. The brakes or steering may feel heavy.
      hi: आराम से रफ़्तार घटाकर रुकें। ब्रेक या स्टीयरिंग भारी लग सकते हैं।
    never:
      en: Never drive on with STOP lit, even if the car feels normal.
      hi: STOP जल रहा हो तो आगे कभी न चलाएँ, चाहे गाड़ी ठीक लगे।
    meaning:
      en: The car has found a serious fault, such as in the brakes, steering, oil pressure or cooling. Another lamp or a message usually shows which.
      hi: गाड़ी ने कोई बड़ी खराबी पकड़ी है, जैसे ब्रेक, स्टीयरिंग, ऑयल प्रेशर या कूलिंग में। अक्सर दूसरी बत्ती या मैसेज से पता चलता है कि किसमें।
    steps:
      - en: Switch on the hazard lights and apply the parking brake. Get everyone out on the side away from traffic.
        hi: हैज़र्ड लाइट जलाएँ और पार्किंग ब्रेक लगाएँ। जिस तरफ़ ट्रैफ़िक न हो, उधर से सबको उतारें।
      - en: From a safe spot, look for a flat tyre, a leak or steam. Keep the bonnet shut while there is steam. If you see smoke or flames, move far away and call 112.
        hi: सुरक्षित जगह से देखें कि पंचर, लीक या भाप तो नहीं। जब तक भाप निकल रही हो, बोनट बंद रखें। धुआँ या लपटें दिखें, तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: Note which lamp or message came with STOP. Look that lamp up here for what is safe to check.
        hi: नोट करें कि STOP के साथ कौन सी बत्ती या मैसेज आया था। खुद क्या जाँच सकते हैं, यह जानने के लिए वह बत्ती यहाँ खोजें।
      - en: Call the roadside helpline and tell them what lit. Ask for a tow unless the cause is put right and STOP stays off.
        hi: रोडसाइड हेल्पलाइन को फ़ोन करके बताएँ कि कौन सी बत्ती जली थी। खराबी ठीक न हो या STOP जला रहे या फिर जले, तो टो मँगाएँ।
      - en: Have the car checked today in any case. STOP going out after a restart does not mean the fault is repaired.
        hi: हर हाल में आज ही गाड़ी की जाँच कराएँ। दोबारा स्टार्ट करने पर STOP बुझने का मतलब यह नहीं कि खराबी ठीक हो गई।
    ev:
      meaning:
        en: The car has found a serious fault, such as in the brakes, steering or battery. Another lamp or a message usually shows which. Any tow must be on a flatbed truck.
        hi: गाड़ी ने कोई बड़ी खराबी पकड़ी है, जैसे ब्रेक, स्टीयरिंग या बैटरी में। अक्सर दूसरी बत्ती या मैसेज से पता चलता है कि किसमें। टो सिर्फ़ फ़्लैटबेड ट्रक पर कराएँ।
keywords:
  names: [STOP, stop alert, urgent stop, serious fault, Renault STOP, Citroen STOP]
  shapes:
    [
      STOP written,
      word STOP,
      STOP letters,
      STOP in octagon,
      STOP in hexagon,
      STOP in circle,
      stop board,
      octagon,
    ]
  messages:
    [
      S T O P,
      stop vehicle,
      stop the car,
      stop immediately,
      stop safely,
      engine failure hazard,
      risk of engine damage,
    ]
  symptoms:
    [STOP with beep, STOP with buzzer, STOP while driving, STOP with battery, STOP with spanner]
  hindi: [स्टॉप, स्टाप, स्टॉप लिखा, STOP लिखा, गाड़ी रोकें, तुरंत रुकें, स्टॉप और बीप]
  romanHindi:
    [stop likha, stop likha hua, istop, gadi roko, gaadi rokne ko, turant ruko, stop aur beep]
