powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, white]
manualHint: Low key battery
lookAlikes: [key-not-detected, battery-charge]
states:
  - id: key-battery-low
    severity: info
    color: amber
    name:
      en: Key battery low
      hi: चाबी का सेल कमज़ोर
    summary:
      en: Change the coin cell in your remote key this week.
      hi: इसी हफ़्ते रिमोट चाबी का सेल बदल लें।
    never:
      en: Never leave a coin cell, old or new, near a child. Swallowing one can kill.
      hi: नया या पुराना सेल बच्चों के पास कभी न छोड़ें। इसे निगलने से जान जा सकती है।
    meaning:
      en: The small cell inside your remote key is running out. This is not the car's battery. Once the cell is flat, the remote buttons and keyless entry stop working.
      hi: आपकी रिमोट चाबी का छोटा सेल खत्म हो रहा है। यह गाड़ी की बैटरी की बात नहीं है। सेल खत्म होने पर रिमोट के बटन और बिना चाबी लगाए दरवाज़ा खुलना बंद हो जाएँगे।
    steps:
      - en: Buy a cell with the same number as the old one, and fit it the same way up. A watch shop or workshop can do it for you.
        hi: पुराने सेल वाले नंबर का ही सेल लें और उसी तरफ़ से लगाएँ। घड़ी की दुकान या वर्कशॉप पर भी बदलवा सकते हैं।
      - en: If the doors will not unlock, slide the metal key out of the remote and use it in the driver's door. The alarm may sound until you start the car.
        hi: दरवाज़े न खुलें तो रिमोट के अंदर से मेटल की चाबी निकालें और ड्राइवर के दरवाज़े में लगाएँ। गाड़ी स्टार्ट होने तक अलार्म बज सकता है।
      - en: If the car will not start, hold the remote against the start button, or on the spot marked with a key, and start as usual.
        hi: गाड़ी स्टार्ट न हो तो रिमोट को स्टार्ट बटन से, या चाबी के निशान वाली जगह से सटाएँ और हमेशा की तरह स्टार्ट करें।
keywords:
  names:
    [
      key battery,
      remote battery,
      key fob battery,
      smart key battery,
      key cell,
      remote cell,
      coin cell,
      button cell,
      CR2032,
    ]
  shapes: [key with battery, remote with battery, key and empty cell]
  messages:
    [
      low key battery,
      key battery low,
      replace key fob battery,
      change key battery,
      smart key battery low,
      keyless remote battery low,
      keycard battery low,
    ]
  symptoms: [remote not working, remote works only up close, remote not unlocking, remote dead]
  hindi: [चाबी का सेल, चाबी की बैटरी, रिमोट का सेल, रिमोट की बैटरी, रिमोट काम नहीं कर रहा]
  romanHindi:
    [
      chabi ka cell,
      chaabi ki battery,
      chabhi ka sel,
      remote ka cell khatam,
      remote kaam nahi kar raha,
    ]
