powertrains: [petrol, diesel]
prevalence: some
colors: [amber, green]
manualHint: Press clutch pedal indicator
lookAlikes: [press-brake, clutch-hot]
states:
  - id: press-clutch
    severity: info
    color: amber
    name:
      en: Press the clutch
      hi: क्लच दबाएँ
    summary:
      en: Press the clutch pedal to the floor, then start the engine.
      hi: क्लच पेडल पूरा नीचे तक दबाएँ, फिर इंजन स्टार्ट करें।
    meaning:
      en: The engine starts only with the clutch pressed, so that the car cannot jump forward in gear. This is not a fault.
      hi: इंजन क्लच दबाने पर ही स्टार्ट होता है, ताकि गियर में खड़ी गाड़ी झटके से आगे न बढ़े। यह खराबी नहीं है।
    steps:
      - en: With the handbrake on, select neutral. Hold the clutch fully down as you start. In an automatic, press the brake instead.
        hi: हैंडब्रेक लगाकर गाड़ी न्यूट्रल करें। स्टार्ट करते समय क्लच पूरा दबाए रखें। ऑटोमैटिक में इसकी जगह ब्रेक दबाएँ।
      - en: If the lamp stays lit, pull the floor mat out from under the pedal and slide your seat forward.
        hi: बत्ती जलती रहे तो पेडल के नीचे से मैट हटाएँ और सीट आगे खिसकाएँ।
      - en: If it still will not start, the pedal's switch may be faulty. Call the roadside helpline.
        hi: तब भी स्टार्ट न हो तो पेडल का स्विच खराब हो सकता है। रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names: [press clutch, clutch pedal, clutch, clutch switch, clutch interlock, foot on clutch]
  shapes:
    [
      foot on pedal,
      shoe on pedal,
      shoe,
      foot,
      shoe with C,
      leg pressing pedal,
      shoe on slanted line,
    ]
  messages:
    [
      press clutch pedal,
      press clutch to start,
      depress clutch pedal,
      press clutch pedal to start engine,
      press clutch or brake,
    ]
  symptoms: [not starting without clutch, clutch pressed but not starting, mat under pedal]
  hindi: [क्लच दबाएँ, क्लच, क्लच पेडल, जूता, पेडल पर पैर, क्लच दबाने]
  romanHindi: [clutch dabao, kalach dabao, cluch, klach, joota, juta, pedal par pair]
