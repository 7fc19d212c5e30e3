powertrains: [petrol]
prevalence: some
colors: [amber]
manualHint: Gasoline particulate filter (GPF) warning light
lookAlikes: [check-engine, dpf]
question:
  en: Is it steady, or flashing or with a fault message?
  hi: लगातार है, या जल-बुझ या खराबी के मैसेज के साथ?
states:
  - id: gpf
    severity: caution
    color: amber
    name:
      en: Soot filter (GPF)
      hi: कालिख फ़िल्टर (GPF)
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid, short trips, lagatar, लगातार]
    summary:
      en: Take a steady open-road drive soon. Still lit? Go to a workshop.
      hi: जल्द खुली सड़क पर एक-सी रफ़्तार से चलाएँ। फिर भी जले? वर्कशॉप जाएँ।
    stopIf:
      en: the check engine lamp flashes, power drops sharply, the engine shakes, or there is a strong burning smell.
      hi: चेक इंजन की बत्ती जले-बुझे, पावर बहुत घट जाए, इंजन काँपे, या जलने की तेज़ गंध आए।
    never:
      en: Never park over dry grass or litter after the drive. The exhaust is very hot.
      hi: चलाने के बाद सूखी घास या कचरे पर गाड़ी कभी खड़ी न करें। साइलेंसर बहुत गरम होता है।
    meaning:
      en: Soot has built up in the exhaust filter of the petrol engine, usually from short trips and slow traffic. A longer drive heats the filter and burns the soot off. Left too long, the filter can be damaged.
      hi: पेट्रोल इंजन के साइलेंसर के फ़िल्टर में कालिख जम गई है, अक्सर छोटे सफ़र और धीमे ट्रैफ़िक से। लंबा चलाने पर फ़िल्टर गरम होता है और कालिख जल जाती है। ज़्यादा टालने पर फ़िल्टर खराब हो सकता है।
    steps:
      - en: Today or tomorrow, take the car to an open road with enough petrol in the tank.
        hi: आज या कल, टंकी में काफ़ी पेट्रोल रखकर गाड़ी खुली सड़क पर ले जाएँ।
      - en: Drive steadily, in the gear and at the speed your manual gives. Stay within the speed limit and what traffic allows.
        hi: मैनुअल में जो गियर और रफ़्तार लिखी है, उसी पर बराबर चलाएँ। स्पीड लिमिट के अंदर और ट्रैफ़िक के हिसाब से चलें।
      - en: Keep going until the lamp goes out. This often takes about half an hour.
        hi: बत्ती बुझने तक चलते रहें। इसमें अक्सर करीब आधा घंटा लगता है।
      - en: If it stays on, starts to flash or comes with a steady check engine lamp, end the drive and go to a workshop the same day.
        hi: बत्ती जली रहे, जलने-बुझने लगे या साथ में चेक इंजन की बत्ती लगातार जले, तो सफ़ाई के लिए चलाना छोड़ें और उसी दिन वर्कशॉप जाएँ।
  - id: gpf-flashing
    severity: caution
    color: amber
    flashing: true
    name:
      en: GPF blocked
      hi: GPF जाम
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing, or fault shown
      hi: जल-बुझ, या खराबी का मैसेज
    stateKeywords: [check exhaust system, GPF system, not clearing]
    summary:
      en: Drive gently to a workshop today. More driving will not clear it.
      hi: आज ही आराम से वर्कशॉप जाएँ। अब ज़्यादा चलाने से यह साफ़ नहीं होगा।
    stopIf:
      en: the check engine lamp flashes, power drops sharply, or there is smoke or a strong burning smell.
      hi: चेक इंजन की बत्ती जले-बुझे, पावर बहुत घट जाए, या धुआँ या जलने की तेज़ गंध आए।
    never:
      en: Never race the engine to blow the soot out. The filter can overheat.
      hi: कालिख निकालने के लिए इंजन को रेस कभी न दें। फ़िल्टर बहुत गरम हो सकता है।
    meaning:
      en: The soot filter in the exhaust has not cleaned itself, or it has a fault. Driving like this for long uses more petrol and can ruin the filter.
      hi: साइलेंसर का कालिख फ़िल्टर खुद साफ़ नहीं हुआ, या उसमें खराबी है। ऐसे ज़्यादा चलाने से पेट्रोल ज़्यादा लगता है और फ़िल्टर बरबाद हो सकता है।
    steps:
      - en: Drive to an authorised workshop, pressing the accelerator lightly. Do not park over dry grass on the way.
        hi: एक्सेलरेटर हल्का रखकर कंपनी की वर्कशॉप जाएँ। रास्ते में सूखी घास पर गाड़ी खड़ी न करें।
      - en: Tell them how long the lamp has been on, and whether you tried a cleaning drive.
        hi: उन्हें बताएँ कि बत्ती कब से जल रही है, और सफ़ाई के लिए गाड़ी चलाकर देखी थी या नहीं।
      - en: Ask them to check the GPF and its pressure sensor, and whether cleaning can save the filter.
        hi: GPF और उसके प्रेशर सेंसर की जाँच कराएँ, और पूछें कि सफ़ाई से फ़िल्टर बच सकता है या नहीं।
keywords:
  names:
    [
      GPF,
      gasoline particulate filter,
      petrol particulate filter,
      particulate filter,
      soot filter,
      exhaust filter,
      OPF,
      PPF,
      petrol DPF,
      GPF regeneration,
    ]
  shapes:
    [
      box with dots,
      rectangle with dots,
      canister with dots,
      silencer with dots,
      exhaust with dots,
      muffler,
      dotted box with smoke,
      toffee,
    ]
  messages: [check exhaust system, GPF system, GPF full, exhaust system]
  symptoms: [short trips petrol, turbo petrol soot, silencer choked, GPF not clearing]
  hindi: [जीपीएफ़, कालिख, धुएँ का फ़िल्टर, साइलेंसर जाम, डिब्बे में बिंदी, डिब्बे में दाने]
  romanHindi: [gpf jam, kalikh, dhuen ka filter, silencer jam, dabbe me bindi, dibbe me dane]
