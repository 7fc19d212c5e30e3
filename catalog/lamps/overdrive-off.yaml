powertrains: [petrol, diesel]
prevalence: some
colors: [amber]
manualHint: O/D OFF indicator light
lookAlikes: [traction-control-off, transmission-fault]
question:
  en: Is it steady or flashing?
  hi: लगातार जल रही है या जल-बुझ रही है?
states:
  - id: overdrive-off
    severity: info
    color: amber
    name:
      en: Overdrive off
      hi: ओवरड्राइव बंद
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid]
    summary:
      en: Top gear is switched off. Press the O/D button on the gear lever to get it back.
      hi: टॉप गियर बंद है। उसे चालू करने के लिए गियर लीवर का O/D बटन दबाएँ।
    meaning:
      en: Overdrive is the automatic gearbox's highest gear. Its small button is easy to press by mistake. With it off, the engine is louder at speed and uses more fuel.
      hi: ओवरड्राइव ऑटोमैटिक गियरबॉक्स का सबसे ऊपर का गियर है। इसका छोटा बटन गलती से आसानी से दब जाता है। यह बंद हो तो रफ़्तार में इंजन ज़्यादा आवाज़ करता है और ज़्यादा तेल खाता है।
    steps:
      - en: For normal roads, press the small button on the side of the gear lever so that the light goes off.
        hi: आम सड़क पर गियर लीवर के बगल का छोटा बटन दबाएँ, ताकि बत्ती बुझ जाए।
      - en: On ghat roads you can leave the light on. The lower gears pull better uphill and help slow the car downhill.
        hi: घाट की सड़क पर बत्ती जली छोड़ सकते हैं। निचले गियर चढ़ाई पर बेहतर खींचते हैं और उतराई में गाड़ी धीमी रखते हैं।
      - en: If the light flashes, the gearbox has a fault. Drive gently and get it checked today.
        hi: बत्ती जले-बुझे तो गियरबॉक्स में खराबी है। आराम से चलाएँ और आज ही जाँच कराएँ।
  - id: overdrive-off-flashing
    severity: caution
    color: amber
    flashing: true
    name:
      en: Check gearbox
      hi: गियरबॉक्स जाँच कराएँ
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing
      hi: जल-बुझ रही है
    stateKeywords: [flashing, blinking]
    summary:
      en: Flashing means a gearbox fault. Drive gently to a workshop today.
      hi: जलने-बुझने का मतलब गियरबॉक्स में खराबी है। आज ही आराम से चलाकर वर्कशॉप जाएँ।
    stopIf:
      en: the gears slip, jerk hard or drop to N, you smell burning, or oil leaks under the car.
      hi: गियर स्लिप करें, ज़ोर का झटका दें या N में चले जाएँ, जलने की बदबू आए, या गाड़ी के नीचे ऑयल टपके।
    meaning:
      en: Older automatics flash O/D OFF to report a fault in the gearbox or its wiring. The car may stay in one gear and pull away slowly.
      hi: पुरानी ऑटोमैटिक गाड़ियों में O/D OFF का जलना-बुझना गियरबॉक्स या उसकी वायरिंग की खराबी बताता है। गाड़ी एक ही गियर में रह सकती है और धीमा पिकअप ले सकती है।
    steps:
      - en: Keep left and press the accelerator lightly. Avoid overtaking, steep climbs and heavy loads.
        hi: बाईं तरफ़ रहें और एक्सेलरेटर हल्का दबाएँ। ओवरटेक, खड़ी चढ़ाई और भारी वज़न से बचें।
      - en: Ask for a gearbox fault scan and a check of the gearbox oil today, even if a restart stops the flashing.
        hi: आज ही गियरबॉक्स का फ़ॉल्ट स्कैन और उसके ऑयल की जाँच कराएँ, चाहे दोबारा स्टार्ट करने से जलना-बुझना बंद हो जाए।
      - en: If the car will not pull properly, call the roadside helpline for a flatbed truck. Do not tow it with a rope.
        hi: गाड़ी ठीक से न खींचे तो रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ। रस्सी से टो न करें।
keywords:
  names:
    [
      overdrive off,
      overdrive,
      over drive,
      overdrive cancel,
      overdrive button,
      overdrive switch,
      top gear off,
    ]
  shapes: [O slash D, letters OD, zero slash D]
  messages: [O/D OFF, OD OFF, O/D, 0/D OFF]
  symptoms: [not going into top gear, high rpm on highway, pressed button on gear lever]
  hindi: [ओवरड्राइव बंद, ओवर ड्राइव, ओडी ऑफ, टॉप गियर नहीं लग रहा, गियर लीवर का बटन]
  romanHindi: [overdrive band, OD off likha, top gear nahi lag raha, gear lever ka button]
