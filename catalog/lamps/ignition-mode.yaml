powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, white]
manualHint: ACC and ignition ON indicator lights
lookAlikes: [adaptive-cruise]
states:
  - id: ignition-mode
    severity: info
    color: amber
    name:
      en: ACC or ignition on
      hi: ACC या इग्निशन चालू
    summary:
      en: The car has not started yet. Start it, or switch it fully off.
      hi: गाड़ी अभी स्टार्ट नहीं हुई है। स्टार्ट करें, या पूरी बंद कर दें।
    never:
      en: 'Never let the car roll in this mode: the steering and brakes can be very heavy.'
      hi: 'इस मोड में गाड़ी कभी न लुढ़कने दें: स्टीयरिंग और ब्रेक बहुत भारी हो सकते हैं।'
    meaning:
      en: ACC powers the music and the charging socket. IG ON powers the dashboard and the other electrics too. Both drain the 12-volt battery if left on. PUSH asks you to press the start button.
      hi: ACC में म्यूज़िक और चार्जिंग सॉकेट चलते हैं। IG ON में डैशबोर्ड और बिजली का बाकी सामान भी चलता है। चालू छोड़ने पर दोनों 12 वोल्ट की बैटरी डाउन कर देते हैं। PUSH का मतलब है स्टार्ट बटन दबाएँ।
    steps:
      - en: To start, select P or neutral and hold the brake. In a manual car, press the clutch fully too. Then press the start button.
        hi: स्टार्ट करने के लिए गियर P या न्यूट्रल में डालें और ब्रेक दबाए रखें। मैनुअल गियर वाली गाड़ी में क्लच भी पूरा दबाएँ। फिर स्टार्ट बटन दबाएँ।
      - en: To switch off, set the handbrake and select P if you have it. With your feet off the pedals, press the button again until the letters go off.
        hi: बंद करने के लिए हैंडब्रेक लगाएँ और P हो तो गियर उसमें डालें। पेडल से पैर हटाकर, अक्षर बुझने तक बटन फिर से दबाएँ।
    ev:
      steps:
        - en: To start, select P (N if there is no P), hold the brake and press the start button. Wait for READY before you select a gear.
          hi: स्टार्ट करने के लिए गियर P में डालें (P न हो तो N), ब्रेक दबाए रखें और स्टार्ट बटन दबाएँ। READY दिखने के बाद ही गियर लगाएँ।
        - en: To switch off, set the handbrake and select P if you have it. With your feet off the pedals, press the button again until the letters go off.
          hi: बंद करने के लिए हैंडब्रेक लगाएँ और P हो तो गियर उसमें डालें। पेडल से पैर हटाकर, अक्षर बुझने तक बटन फिर से दबाएँ।
keywords:
  names:
    [
      accessory mode,
      ignition on,
      ignition mode,
      ACC mode,
      ignition switch,
      power position,
      half ignition,
    ]
  shapes: [letters ACC, letters IG, word PUSH]
  messages:
    [
      ACC,
      IG ON,
      IGN ON,
      PUSH,
      ACC ON,
      press engine switch,
      ignition switch position,
      turn power off,
    ]
  symptoms:
    [
      only music turns on,
      pressed start without pedal,
      ignition left on,
      car not switching fully off,
    ]
  hindi: [इग्निशन ऑन, इग्निशन चालू, एक्सेसरी मोड, एसीसी, सिर्फ़ म्यूज़िक चल रहा]
  romanHindi:
    [ignition chalu, ignishan on, ACC likha, sirf music chal raha, gadi puri band nahi ho rahi]
