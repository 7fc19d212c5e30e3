powertrains: [petrol, diesel]
prevalence: most
colors: [green, white, amber]
manualHint: Auto stop (ENG A-STOP) indicator light
lookAlikes: [idle-stop-off, auto-hold]
question:
  en: What colour is it?
  hi: बत्ती किस रंग की है?
states:
  - id: idle-stop
    severity: info
    color: green
    name:
      en: Auto start-stop
      hi: ऑटो स्टार्ट-स्टॉप
    badge:
      en: green
      hi: हरी
    answer:
      en: Green or white
      hi: हरी या सफ़ेद
    stateKeywords: [active]
    summary:
      en: The engine pauses at a halt to save fuel. It restarts by itself.
      hi: तेल बचाने के लिए रुकने पर इंजन बंद होता है। यह खुद स्टार्ट हो जाएगा।
    never:
      en: Never get out or open the bonnet while the engine is paused. Switch off fully first.
      hi: इंजन अपने आप रुका हो तो कभी न उतरें, न बोनट खोलें। पहले गाड़ी पूरी बंद करें।
    meaning:
      en: Start-stop switches the engine off while you wait at a signal or in a jam. The car has not stalled. The AC may cool less during the pause.
      hi: सिग्नल या जाम में रुकने पर स्टार्ट-स्टॉप इंजन बंद कर देता है। गाड़ी खराबी से बंद नहीं हुई है। इस बीच AC कम ठंडा कर सकता है।
    steps:
      - en: To restart, press the clutch. In an automatic, lift your foot off the brake when the way is clear.
        hi: स्टार्ट करने के लिए क्लच दबाएँ। ऑटोमैटिक में रास्ता साफ़ होने पर ब्रेक से पैर हटाएँ।
      - en: To keep the engine running, press the button marked A OFF. Do this in great heat and on waterlogged roads.
        hi: इंजन चालू ही रखना हो तो A OFF लिखा बटन दबाएँ। तेज़ गर्मी में और पानी भरी सड़क पर ऐसा करें।
      - en: If the light stays yellow on every drive, get start-stop and the battery checked.
        hi: हर बार चलाने पर बत्ती पीली जली रहे तो स्टार्ट-स्टॉप और बैटरी की जाँच कराएँ।
  - id: idle-stop-fault
    severity: caution
    color: amber
    name:
      en: Check start-stop
      hi: स्टार्ट-स्टॉप जाँचें
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow
      hi: पीली
    stateKeywords: [fault]
    summary:
      en: Switch start-stop off. If the light keeps returning, get it checked this week.
      hi: स्टार्ट-स्टॉप बंद कर दें। बत्ती बार-बार आए तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the red battery light comes on while you drive, or the engine cuts out at speed.
      hi: चलते समय बैटरी की लाल बत्ती जले, या रफ़्तार में इंजन बंद हो जाए।
    meaning:
      en: Start-stop is not working. If the A OFF button has also lit by itself, the system or a sensor has a fault. In some cars yellow only means that it cannot pause the engine just now.
      hi: स्टार्ट-स्टॉप काम नहीं कर रहा। A OFF बटन की बत्ती भी अपने आप जली हो तो सिस्टम या किसी सेंसर में खराबी है। कुछ गाड़ियों में पीली बत्ती सिर्फ़ यह बताती है कि अभी इंजन रोका नहीं जा सकता।
    steps:
      - en: Press the A OFF button, unless it is already lit, so that the engine keeps running at signals.
        hi: A OFF बटन की बत्ती पहले से न जल रही हो तो उसे दबाएँ, ताकि सिग्नल पर इंजन चालू रहे।
      - en: If the engine has paused and will not restart, set the handbrake and select neutral or P. Start it with the key or button as usual.
        hi: इंजन रुक गया हो और खुद स्टार्ट न हो तो हैंडब्रेक लगाएँ और गियर न्यूट्रल या P में डालें। हमेशा की तरह चाबी या बटन से स्टार्ट करें।
      - en: If it stays yellow with a warm engine, doors shut and your seat belt on, have the battery and its sensor tested this week. Mention any recent battery change.
        hi: इंजन गरम होने, दरवाज़े बंद होने और सीट बेल्ट लगी होने पर भी बत्ती पीली रहे तो इसी हफ़्ते बैटरी और उसका सेंसर टेस्ट कराएँ। हाल में बैटरी बदली हो तो बताएँ।
keywords:
  names:
    [
      auto start stop,
      idle start stop,
      start stop,
      idle stop,
      idle stop and go,
      ISG,
      ISS,
      ESS,
      engine auto stop,
      micro hybrid,
      stop start system,
    ]
  shapes:
    [
      A in circle,
      A with arrow,
      A in circular arrow,
      A with round arrow,
      letter A,
      circled A,
      A in refresh arrow,
      arrow around A,
    ]
  messages: [(A), AUTO STOP, ENG A-STOP, A-STOP, start stop active, auto stop press clutch to start]
  symptoms:
    [
      engine stops at signal,
      engine turns off in neutral,
      engine starts on pressing clutch,
      engine restarts by itself,
      car switches off automatically in traffic,
      AC stops cooling at signal,
    ]
  hindi:
    [
      ऑटो स्टार्ट स्टॉप,
      आइडल स्टॉप,
      गोले में A,
      गोले में ए,
      गोल तीर में A,
      सिग्नल पर इंजन बंद,
      क्लच दबाने पर स्टार्ट,
      न्यूट्रल में अपने आप बंद,
    ]
  romanHindi:
    [
      gole me A,
      gol teer me A,
      A ke charo taraf teer,
      signal par gadi band,
      signal pe engine band,
      clutch dabane par start,
      neutral me apne aap band,
    ]
