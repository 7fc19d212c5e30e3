powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, red, green, white]
manualHint: SPORT mode indicator
lookAlikes: [eco-mode, terrain-mode]
states:
  - id: sport-mode
    severity: info
    color: amber
    name:
      en: Sport mode
      hi: स्पोर्ट मोड
    summary:
      en: The car will pick up faster. Press the accelerator gently.
      hi: गाड़ी ज़्यादा तेज़ पिकअप लेगी। एक्सेलरेटर आराम से दबाएँ।
    meaning:
      en: Sport or power mode is selected. The accelerator is sharper and an automatic holds each gear longer, so the engine is louder and uses more fuel. It is not a fault, even in red.
      hi: स्पोर्ट या पावर मोड लगा है। एक्सेलरेटर जल्दी असर करता है और ऑटोमैटिक गाड़ी गियर देर से बदलती है, इसलिए इंजन ज़्यादा आवाज़ करता है और ज़्यादा तेल खाता है। बत्ती लाल हो तब भी यह खराबी नहीं है।
    steps:
      - en: To leave it, press the SPORT or drive mode button, or move the gear selector from S to D.
        hi: इसे हटाने के लिए SPORT या ड्राइव मोड का बटन दबाएँ, या गियर S से D में करें।
      - en: Use the normal mode in rain, in crowded streets and while parking.
        hi: बारिश में, भीड़ वाली सड़क पर और पार्क करते समय नॉर्मल मोड रखें।
    ev:
      meaning:
        en: Sport or power mode is selected. The motor responds more sharply to the accelerator, and the range drops faster. It is not a fault, even in red.
        hi: स्पोर्ट या पावर मोड लगा है। एक्सेलरेटर दबाते ही मोटर ज़्यादा तेज़ी से खींचती है और रेंज जल्दी घटती है। बत्ती लाल हो तब भी यह खराबी नहीं है।
keywords:
  names:
    [sport mode, sports mode, power mode, S mode, dynamic mode, boost mode, race mode, drive mode]
  shapes: [S in box, letter S, S in square, chequered flag]
  messages: [SPORT, PWR, PWR MODE, SPORT+, sport drive mode activated]
  symptoms: [accelerator too sensitive, holds gears longer, lever in S]
  hindi: [स्पोर्ट मोड, स्पोर्ट्स मोड, पावर मोड, डिब्बे में S, एस मोड]
  romanHindi: [sport likha, isport mode, sport mod, dabbe me S, pawar mode]
