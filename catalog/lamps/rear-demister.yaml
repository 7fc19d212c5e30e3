powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber]
manualHint: Rear window defogger indicator
lookAlikes: [dpf, front-demister]
states:
  - id: rear-demister
    severity: info
    color: amber
    name:
      en: Rear demister on
      hi: पीछे का डिफ़ॉगर चालू
    summary:
      en: The rear glass is being heated. Switch it off once it is clear.
      hi: पीछे का शीशा गरम हो रहा है। साफ़ हो जाए तो बंद कर दें।
    meaning:
      en: Thin wires in the rear glass warm up to clear mist. On some cars the side mirrors warm up too. Many cars switch it off after a while.
      hi: पीछे के शीशे के पतले तार गरम होकर भाप हटाते हैं। कुछ गाड़ियों में साइड मिरर भी गरम होते हैं। कई गाड़ियों में यह थोड़ी देर बाद खुद बंद हो जाता है।
    steps:
      - en: 'Press the button with this symbol to switch it off. If a similar box stays lit near the speedometer, that is a different lamp: look it up.'
        hi: 'बंद करने के लिए इसी निशान वाला बटन दबाएँ। स्पीडोमीटर के पास ऐसा ही डिब्बा जलता रहे, तो वह दूसरी बत्ती है: उसे अलग से देखें।'
      - en: Clean the inside of the glass with a soft cloth, along the wires. Scraping it or peeling off stickers can break them.
        hi: शीशे को अंदर से मुलायम कपड़े से, तारों की सीध में पोंछें। खुरचने या स्टिकर उखाड़ने से तार टूट सकते हैं।
keywords:
  names:
    [
      rear demister,
      rear defogger,
      defogger,
      rear defroster,
      demister,
      heated rear window,
      back glass heater,
      heated mirrors,
    ]
  shapes:
    [
      rectangle with wavy arrows,
      box with three arrows,
      three wavy arrows,
      square with heat waves,
      toaster,
      tawa with steam,
      bacon strips,
    ]
  messages: [REAR, rear defrost on, rear window heating]
  symptoms: [rear glass fogging, back glass misty, lines on rear glass]
  hindi: [पीछे का डिफ़ॉगर, डिफ़ॉगर, पीछे के शीशे पर भाप, डिब्बे में तीन तीर, पीछे के शीशे का हीटर]
  romanHindi:
    [
      peeche ka defogger,
      piche ke shishe par bhap,
      dabbe me teen teer,
      pichla sheesha dhundhla,
      peeche ka kanch heater,
    ]
