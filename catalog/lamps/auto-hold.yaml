powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, white, amber]
manualHint: AUTO HOLD or brake hold indicator
lookAlikes: [idle-stop, hill-hold, parking-brake, idle-stop-off]
question:
  en: What colour is it, and is it flashing?
  hi: किस रंग की है, और क्या जल-बुझ रही है?
states:
  - id: auto-hold
    severity: info
    color: green
    name:
      en: Auto hold on
      hi: ऑटो होल्ड चालू
    badge:
      en: green, white
      hi: हरी, सफ़ेद
    answer:
      en: Steady green or white
      hi: लगातार हरी या सफ़ेद
    stateKeywords: [steady, active, standby, holding, चालू, chalu]
    summary:
      en: The car holds the brake at a halt. Press the accelerator to move off.
      hi: रुकने पर गाड़ी खुद ब्रेक पकड़े रहती है। चलने के लिए एक्सेलरेटर दबाएँ।
    never:
      en: Never leave your seat with only auto hold keeping the car still.
      hi: सिर्फ़ ऑटो होल्ड के भरोसे गाड़ी रोककर सीट कभी न छोड़ें।
    meaning:
      en: Auto hold keeps the car still after you stop. In most cars white means that it is ready, and green that it is holding the car now.
      hi: ऑटो होल्ड रुकने के बाद गाड़ी को रोके रखता है। ज़्यादातर गाड़ियों में सफ़ेद का मतलब है कि वह तैयार है, और हरी का कि उसने अभी गाड़ी रोक रखी है।
    steps:
      - en: Stop fully, and lift your foot only when the lamp shows that the car is held.
        hi: गाड़ी पूरी रोकें, और पैर तभी हटाएँ जब बत्ती दिखाए कि गाड़ी होल्ड हो गई है।
      - en: Switch it off with its button for tight parking or an automatic car wash.
        hi: तंग जगह में पार्किंग या ऑटोमैटिक कार वॉश के लिए इसे बटन से बंद कर दें।
      - en: If it flashes, or stays yellow as you drive, it has a fault. Use the foot brake and get it checked today.
        hi: बत्ती जले-बुझे, या चलते समय पीली रहे, तो इसमें खराबी है। पैर का ब्रेक इस्तेमाल करें और आज ही जाँच कराएँ।
  - id: auto-hold-fault
    severity: caution
    color: amber
    name:
      en: Auto hold fault
      hi: ऑटो होल्ड खराब
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow, or flashing
      hi: पीली, या जल-बुझ रही है
    stateKeywords:
      [flashing, blinking, fault, failure, malfunction, not working, rolls, खराब, kharab]
    summary:
      en: Keep your foot on the brake at every halt. Get it checked today.
      hi: जब भी रुकें, पैर ब्रेक पर रखें। आज ही जाँच कराएँ।
    stopIf:
      en: the brakes do not let go, the pedal feels soft, or the red (!) is lit with the parking brake off.
      hi: ब्रेक न छूटें, पेडल नरम लगे, या पार्किंग ब्रेक हटा होने पर भी लाल (!) जले।
    meaning:
      en: Auto hold has a fault, so the car may roll when you lift your foot. In Toyota-built cars, a steady yellow HOLD that shows only while the car is held is normal.
      hi: ऑटो होल्ड में खराबी है, इसलिए पैर हटाने पर गाड़ी लुढ़क सकती है। Toyota की बनाई गाड़ियों में पीला HOLD सिर्फ़ गाड़ी होल्ड रहने तक लगातार जले, तो वह ठीक है।
    steps:
      - en: Press the brake pedal and switch auto hold off with its button.
        hi: ब्रेक पेडल दबाएँ और ऑटो होल्ड को उसके बटन से बंद करें।
      - en: Park on level ground and switch the car off. Wait a little, then restart with your door shut and seat belt fastened.
        hi: समतल जगह पर गाड़ी खड़ी करके बंद करें। थोड़ा रुकें, फिर दरवाज़ा बंद करके और सीट बेल्ट लगाकर स्टार्ट करें।
      - en: If the warning stays or comes back, go to a workshop today. Ask them to check the electric parking brake too.
        hi: चेतावनी बनी रहे या फिर आए तो आज ही वर्कशॉप जाएँ। इलेक्ट्रिक पार्किंग ब्रेक भी जाँचने को कहें।
      - en: Until then, park in P or first gear with the parking brake on. See that the car stays still before you get out.
        hi: तब तक गाड़ी P या पहले गियर में, पार्किंग ब्रेक लगाकर खड़ी करें। उतरने से पहले देख लें कि गाड़ी खिसक नहीं रही।
keywords:
  names: [auto hold, autohold, brake hold, automatic hold, auto vehicle hold, AVH, auto brake hold]
  shapes: [A in circle, A in brackets, circle with A, letter A, H in circle, HOLD in circle]
  messages:
    [
      HOLD,
      (A),
      ((A)),
      (H),
      auto hold deactivating,
      auto hold failure,
      brake hold malfunction,
      brake hold system problem,
    ]
  symptoms:
    [auto hold not working, car rolls at signal, brake stays on at signal, car does not creep]
  hindi: [ऑटो होल्ड, ब्रेक होल्ड, होल्ड, गोले में A, गोले में ए, सिग्नल पर गाड़ी लुढ़कती]
  romanHindi:
    [gole me A, hold likha, auto hold kharab, oto hold, brake pakde rehti, signal par gadi ludakti]
