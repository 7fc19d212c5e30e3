powertrains: [petrol, diesel]
prevalence: most
colors: [amber, red]
manualHint: Transmission warning light
lookAlikes: [transmission-hot, clutch-hot, bulb-failure]
question:
  en: Have you stopped and tried the gears?
  hi: क्या आपने रुककर गियर जाँच लिए हैं?
states:
  - id: transmission-fault-checked
    severity: caution
    color: amber
    name:
      en: Gearbox fault
      hi: गियरबॉक्स खराबी
    badge:
      en: checked
      hi: जाँच के बाद
    answer:
      en: Yes, gears work normally
      hi: हाँ, गियर ठीक लग रहे हैं
    stateKeywords: [checked, after restart, went off]
    summary:
      en: Phone the workshop first. If they agree, drive there gently today.
      hi: पहले वर्कशॉप को फ़ोन करें। वे हाँ कहें तो आज ही आराम से चलाकर जाएँ।
    stopIf:
      en: you have not stopped to check yet, it flashes or is red, the gears jerk, stick or drop to N, or you smell burning.
      hi: अभी तक रुककर जाँचा न हो, बत्ती जले-बुझे या लाल हो, गियर झटका दें, अटकें या N में चले जाएँ, या जलने की बदबू आए।
    never:
      en: 'Never overtake or cross fast traffic with this fault: the car may not pull when you need it.'
      hi: 'इस खराबी के रहते कभी ओवरटेक न करें, न तेज़ ट्रैफ़िक वाली सड़क पार करें: हो सकता है ज़रूरत पर गाड़ी न खींचे।'
    meaning:
      en: You have stopped and restarted, and the gears work. The automatic gearbox still had a fault, even if the light is now off. It can return without notice.
      hi: आपने रुककर गाड़ी दोबारा स्टार्ट की है और गियर लग रहे हैं। फिर भी ऑटोमैटिक गियरबॉक्स में खराबी आई थी, चाहे बत्ती अब बुझ गई हो। यह अचानक लौट सकती है।
    steps:
      - en: While parked, tell the workshop whether the light is still on. Ask if you may drive in.
        hi: खड़ी गाड़ी से ही वर्कशॉप को बताएँ कि बत्ती अब भी जल रही है या नहीं। पूछें कि चलाकर ला सकते हैं क्या।
      - en: Keep to the left lane and press the accelerator lightly.
        hi: बाईं लेन में रहें और एक्सेलरेटर हल्का दबाएँ।
      - en: Avoid ghat roads, steep ramps and long jams on the way.
        hi: रास्ते में घाट की सड़क, खड़े रैंप और लंबे जाम से बचें।
      - en: At every halt, hold the car with the brake, not the accelerator.
        hi: जहाँ भी रुकें, गाड़ी को ब्रेक से रोककर रखें, एक्सेलरेटर से नहीं।
      - en: Ask for a gearbox fault scan today. Have the battery, brake pedal switch and wiring (for rat bites) checked before any big repair.
        hi: आज ही गियरबॉक्स का फ़ॉल्ट स्कैन कराएँ। किसी बड़ी मरम्मत से पहले बैटरी, ब्रेक पेडल का स्विच और वायरिंग (कहीं चूहों ने तो नहीं काटी) दिखवाएँ।
  - id: transmission-fault
    severity: stop
    color: amber
    name:
      en: Gearbox fault
      hi: गियरबॉक्स खराबी
    badge:
      en: just came on
      hi: अभी जली
    answer:
      en: No, or gears feel wrong
      hi: नहीं, या गियर में गड़बड़ है
    stateKeywords: [steady, flashing, blinking, stuck]
    summary:
      en: Get well clear of traffic. The car may not start or move again.
      hi: ट्रैफ़िक से अच्छी तरह हटकर रुकें। हो सकता है गाड़ी फिर स्टार्ट न हो या न चले।
    never:
      en: Never tow an automatic with a rope. Ask for a flatbed truck.
      hi: ऑटोमैटिक गाड़ी को रस्सी से कभी टो न करें। फ़्लैटबेड ट्रक मँगाएँ।
    meaning:
      en: Steady or flashing, the automatic or AMT gearbox has a fault. It may stick in a gear or drop to N. On an AMT, flashing can also mean a hot clutch.
      hi: बत्ती लगातार जले या जले-बुझे, ऑटोमैटिक या AMT गियरबॉक्स में खराबी है। गियर अटक सकता है या N में जा सकता है। AMT में जलने-बुझने का मतलब गरम क्लच भी हो सकता है।
    steps:
      - en: Put on the hazard lights and the handbrake. Select P, or N if there is no P. On a highway, wait away from the traffic.
        hi: हैज़र्ड लाइट जलाएँ और हैंडब्रेक लगाएँ। गियर P में डालें, P न हो तो N में। हाईवे पर हों तो ट्रैफ़िक से दूर इंतज़ार करें।
      - en: 'If it came on in a jam or on a climb, let the gearbox cool. If you see smoke or leaking oil, do not restart: move away and call the roadside helpline, or 112 for fire.'
        hi: 'बत्ती जाम में या चढ़ाई पर जली हो तो गियरबॉक्स ठंडा होने दें। धुआँ या टपकता ऑयल दिखे तो दोबारा स्टार्ट न करें: दूर हटें और रोडसाइड हेल्पलाइन को फ़ोन करें, आग लगे तो 112 पर।'
      - en: With no smoke or leak, press the brake firmly and restart in P or N. With nobody in front or behind, keep the brake pressed and check that D and R engage smoothly.
        hi: धुआँ या लीक न हो तो ब्रेक कसकर दबाएँ और P या N में स्टार्ट करें। गाड़ी के आगे-पीछे कोई न हो, तब ब्रेक दबाए रखकर देखें कि D और R आराम से लग रहे हैं।
      - en: Gears work, and the light is off or steady yellow? Phone the workshop, and drive there today if they agree. A restart does not repair the fault.
        hi: गियर लग रहे हैं, और बत्ती बुझ गई या लगातार पीली है? वर्कशॉप को फ़ोन करें, वे हाँ कहें तो आज ही चलाकर जाएँ। दोबारा स्टार्ट करने से खराबी ठीक नहीं होती।
      - en: If the light is red or still flashing, the car will not start, or the gears jerk or do not engage, call the roadside helpline for a tow.
        hi: बत्ती लाल हो या अब भी जले-बुझे, गाड़ी स्टार्ट न हो, या गियर झटका दें या न लगें, तो टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names:
    [
      gearbox fault,
      transmission fault,
      AMT fault,
      automatic transmission,
      gear box,
      gearbox problem,
      AGS,
      auto gear shift,
      transaxle,
      AT fault,
      CVT fault,
      DCT fault,
      DSG fault,
      IVT,
      DCA,
      iMT,
      TCU,
      TCM,
      mechatronic,
      gear actuator,
      torque converter,
    ]
  shapes:
    [
      gear with exclamation mark,
      cog with exclamation mark,
      gear wheel,
      cog,
      cogwheel,
      settings icon,
      settings with exclamation mark,
      toothed wheel,
      circle with teeth,
      sprocket,
      cycle gear,
      chakra,
      flower with exclamation mark,
      sun with exclamation mark,
      spiky circle,
      bottle cap,
    ]
  messages:
    [
      gear !,
      check transmission,
      transmission malfunction,
      transmission failure,
      transmission error,
      gearbox malfunction,
      error gearbox,
      gearbox in emergency mode,
      check gearbox,
      check auto gearbox,
      service transmission,
      transmission system problem,
      transmission limp home,
      AT check,
    ]
  symptoms:
    [
      gear not changing,
      gear not shifting,
      gear stuck,
      stuck in neutral,
      goes to neutral by itself,
      gear not engaging,
      reverse not working,
      jerk when changing gear,
      gear slipping,
      not moving in D,
      stuck in first gear,
      stuck in third gear,
      gear number missing,
      late gear change,
    ]
  hindi:
    [
      गियरबॉक्स,
      गियर बॉक्स खराब,
      ट्रांसमिशन,
      ऑटोमैटिक गियर,
      गरारी,
      दाँतेदार पहिया,
      चक्र,
      चकरी,
      सेटिंग जैसा,
      गियर में विस्मयादिबोधक,
      गियर नहीं लग रहा,
      गियर नहीं बदल रहा,
      गियर अटक गया,
      गियर फँस गया,
      न्यूट्रल में अटकी,
      गियर में झटका,
    ]
  romanHindi:
    [
      gearbox kharab,
      gear kharab,
      giyar,
      garari,
      girari,
      chakri,
      daant wala pahiya,
      setting jaisa,
      gear nahi lag raha,
      gear nahi badal raha,
      gear atak gaya,
      gear fas gaya,
      gear phas gaya,
      neutral me atki,
      gear me jhatka,
      back gear nahi lag raha,
    ]
