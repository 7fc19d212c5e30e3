powertrains: [petrol, diesel]
prevalence: some
colors: [amber, red]
manualHint: Clutch overheated warning
lookAlikes: [transmission-hot, transmission-fault]
sources:
  - Hyundai Exter owner's manual, pages 6-20 and 6-21 (stop and idle to cool the clutch)
states:
  - id: clutch-hot
    severity: stop
    color: amber
    name:
      en: Clutch too hot
      hi: क्लच बहुत गरम
    summary:
      en: Park with the handbrake on and let the clutch cool.
      hi: हैंडब्रेक लगाकर गाड़ी खड़ी करें और क्लच ठंडा होने दें।
    never:
      en: Never hold the car on a slope with half clutch or the accelerator.
      hi: चढ़ाई पर गाड़ी को हाफ़ क्लच या एक्सेलरेटर से कभी न रोके रखें।
    meaning:
      en: The clutch is too hot from slipping, often on a climb or in a jam. You may smell burning. If you drive on, the clutch plate can burn out and leave you stuck.
      hi: स्लिप होते-होते क्लच बहुत गरम हो गया है, अक्सर चढ़ाई या जाम में। जलने की बदबू आ सकती है। चलाते रहे तो क्लच प्लेट जल सकती है और आप रास्ते में फँस सकते हैं।
    steps:
      - en: Put on the handbrake firmly, then the hazard lights. If you see smoke, get everyone away and call the roadside helpline, or 112 for fire.
        hi: हैंडब्रेक कसकर लगाएँ, फिर हैज़र्ड लाइट जलाएँ। धुआँ दिखे तो सबको दूर करें और रोडसाइड हेल्पलाइन को फ़ोन करें, आग हो तो 112 पर।
      - en: No smoke? Select neutral or P and start the engine again. Let it idle in the open air, with your foot on the brake and off the clutch pedal.
        hi: धुआँ नहीं है? गियर न्यूट्रल या P में डालें और इंजन फिर स्टार्ट करें। उसे खुली हवा में बिना रेस दिए चालू रहने दें। पैर ब्रेक पर रखें और क्लच पेडल न दबाएँ।
      - en: Wait several minutes at least, until the warning clears and the smell fades. Do not pour water on the clutch or gearbox.
        hi: कम से कम कई मिनट रुकें, जब तक चेतावनी हट न जाए और बदबू कम न हो जाए। क्लच या गियरबॉक्स पर पानी न डालें।
      - en: Move off gently in first gear or D. On a climb, wait on the brake for a good gap, then move in one go.
        hi: पहले गियर या D में आराम से चलें। चढ़ाई पर आगे अच्छी जगह बनने तक ब्रेक दबाकर रुकें, फिर एक बार में बढ़ें।
      - en: If the warning stays or returns, or the engine races but the car hardly moves, call the roadside helpline for a tow. Have the clutch plate checked.
        hi: चेतावनी बनी रहे या लौट आए, या इंजन रेस ले पर गाड़ी मुश्किल से बढ़े, तो टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। क्लच प्लेट की जाँच कराएँ।
keywords:
  names:
    [
      clutch overheating,
      clutch hot,
      clutch temperature,
      clutch heat,
      clutch plate,
      burnt clutch,
      clutch burning,
      half clutch,
      riding the clutch,
      clutch overload,
      iMT clutch,
      AMT clutch,
      pressure plate,
    ]
  shapes:
    [
      two plates with thermometer,
      two discs with thermometer,
      plates facing each other,
      thermometer between plates,
      two cymbals,
      manjira,
      dumbbell with thermometer,
      disc on shaft,
    ]
  messages:
    [
      clutch overheated,
      clutch over heated,
      clutch temperature high,
      high clutch temp,
      clutch hot stop safely,
      clutch overheating please stop,
      allow clutch to cool,
      clutch cooling,
      clutch cooled,
      clutch protection,
    ]
  symptoms:
    [
      clutch burning smell,
      burning smell on hill,
      burning smell in traffic,
      clutch slipping,
      revs rise but no speed,
      engine races but car not moving,
      not climbing slope,
      smoke from clutch,
      clutch judder,
      clutch smell on ghat,
    ]
  hindi:
    [
      क्लच गरम,
      क्लच गर्म,
      क्लच ओवरहीट,
      क्लच प्लेट,
      क्लच जल गया,
      क्लच जलने की बदबू,
      क्लच स्लिप,
      हाफ़ क्लच,
      दो प्लेट,
      मंजीरा,
      चढ़ाई पर बदबू,
      चढ़ाई नहीं चढ़ रही,
    ]
  romanHindi:
    [
      clutch garam,
      kalach garam,
      klach garm,
      clutch jal gaya,
      clutch plate jal gayi,
      clutch ki badbu,
      clutch jalne ki smell,
      clutch slip,
      do plate,
      chadhai par badboo,
      chadhai nahi chadh rahi,
      race le rahi par chal nahi rahi,
    ]
