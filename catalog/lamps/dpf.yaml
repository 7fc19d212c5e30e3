powertrains: [diesel]
prevalence: most
colors: [amber, red]
manualHint: Diesel particulate filter (DPF) warning
lookAlikes: [dpf-regenerating, scr-fault, gpf, air-filter, rear-demister, fuel-filter]
question:
  en: Is it red, or is the check engine lamp on too?
  hi: क्या यह लाल है, या चेक इंजन की बत्ती भी जली है?
states:
  - id: dpf
    severity: caution
    color: amber
    name:
      en: Soot filter (DPF)
      hi: कालिख फ़िल्टर (DPF)
    badge:
      en: alone
      hi: अकेली
    answer:
      en: No, yellow and alone
      hi: नहीं, पीली और अकेली
    stateKeywords: [alone, city traffic, short trips]
    summary:
      en: Take a steady open-road drive today. Still lit? Go to a workshop.
      hi: आज खुली सड़क पर एक-सी रफ़्तार से चलाएँ। फिर भी जले? वर्कशॉप जाएँ।
    stopIf:
      en: there is thick smoke or power drops sharply, often with this lamp red or check engine also lit.
      hi: गाढ़ा धुआँ निकले या पावर बहुत घट जाए। तब अक्सर यह बत्ती लाल होती है या चेक इंजन भी जलता है।
    never:
      en: Never park or idle over dry grass, or run the engine in a closed garage.
      hi: सूखी घास पर गाड़ी कभी खड़ी या चालू न रखें, और बंद गैराज में इंजन कभी न चलाएँ।
    meaning:
      en: The filter that traps soot in the exhaust is filling up. Short trips and city traffic do not heat it enough to burn the soot off. A steady drive usually cleans it. If you leave it, it blocks and the repair is costly.
      hi: साइलेंसर में कालिख रोकने वाला फ़िल्टर भर रहा है। छोटे सफ़र और शहर के ट्रैफ़िक में वह इतना गरम नहीं होता कि कालिख जल जाए। एक-सी रफ़्तार से चलाने पर वह अक्सर साफ़ हो जाता है। टालने पर जाम हो जाता है और मरम्मत महँगी पड़ती है।
    steps:
      - en: If this lamp is red or the check engine lamp is also on, skip the cleaning drive and go to a workshop now.
        hi: यह बत्ती लाल हो या चेक इंजन की बत्ती भी जली हो, तो सफ़ाई के लिए न चलाएँ, अभी वर्कशॉप जाएँ।
      - en: Fill up first if the diesel is low. Many cars will not clean the filter on a low tank.
        hi: डीज़ल कम हो तो पहले भरवाएँ। कई गाड़ियाँ कम डीज़ल पर फ़िल्टर साफ़ नहीं करतीं।
      - en: Drive steadily on an open road, in the gear and at the speed your manual gives. Stay within the speed limit and what traffic allows.
        hi: खुली सड़क पर मैनुअल में लिखे गियर और रफ़्तार में एक-सा चलाएँ। स्पीड लिमिट में रहें और ट्रैफ़िक के हिसाब से चलें।
      - en: Keep going without switching off until the lamp goes out. This often takes about 20 minutes, and the exhaust gets very hot.
        hi: बत्ती बुझने तक इंजन बंद किए बिना चलते रहें। इसमें अक्सर करीब 20 मिनट लगते हैं, और साइलेंसर बहुत गरम हो जाता है।
      - en: Still lit or flashing well after that time, or no open road near you? Ask a workshop today for DPF regeneration, which burns off the soot.
        hi: उससे काफ़ी ज़्यादा चलाने पर भी बत्ती जल या जल-बुझ रही है, या पास में खुली सड़क नहीं है? आज ही वर्कशॉप में DPF रीजनरेशन कराएँ, जिससे कालिख जल जाती है।
      - en: Some cars can clean the filter while parked. Do this only by the full procedure in your manual, outdoors and away from anything that can burn.
        hi: कुछ गाड़ियाँ खड़े-खड़े फ़िल्टर साफ़ कर सकती हैं। यह सिर्फ़ मैनुअल के पूरे तरीके से करें, खुले में और आग पकड़ने वाली हर चीज़ से दूर।
  - id: dpf-with-engine
    severity: caution
    color: amber
    name:
      en: DPF blocked
      hi: DPF जाम
    badge:
      en: with engine
      hi: चेक इंजन के साथ
    answer:
      en: With engine lamp, or red
      hi: चेक इंजन के साथ, या लाल
    stateKeywords: [check engine, MIL, limp mode, forced regeneration, चेक इंजन]
    summary:
      en: Go gently to the nearest workshop now. A long drive will not clear it.
      hi: अभी आराम से सबसे पास की वर्कशॉप जाएँ। लंबा चलाने से यह साफ़ नहीं होगा।
    stopIf:
      en: check engine flashes, you cannot keep up with traffic, or there is thick smoke or a strong burning smell.
      hi: चेक इंजन की बत्ती जले-बुझे, गाड़ी ट्रैफ़िक के साथ न चल पाए, या गाढ़ा धुआँ या जलने की तेज़ गंध आए।
    never:
      en: Never race the engine or try a parked cleaning now. A blocked filter can catch fire.
      hi: इस हालत में रेस कभी न दें, न खड़ी गाड़ी में फ़िल्टर साफ़ करें। जाम फ़िल्टर में आग लग सकती है।
    meaning:
      en: The soot filter in the exhaust is too full to clean itself, or a fault is stopping the cleaning. Bad diesel can also cause this. The car may cut its power. Only a workshop can clear it now.
      hi: साइलेंसर का कालिख फ़िल्टर इतना भर गया है कि खुद साफ़ नहीं हो सकता, या कोई खराबी सफ़ाई रोक रही है। मिलावटी डीज़ल से भी ऐसा होता है। गाड़ी पावर घटा सकती है। अब इसे वर्कशॉप ही साफ़ कर सकती है।
    steps:
      - en: Drive straight to the nearest authorised workshop. Keep left and do not overtake.
        hi: सीधे कंपनी की सबसे पास वाली वर्कशॉप जाएँ। बाएँ चलें और ओवरटेक न करें।
      - en: If it is far or the car is very weak, park away from dry grass and call the roadside helpline for a tow.
        hi: वर्कशॉप दूर हो या गाड़ी में दम बहुत कम हो, तो सूखी घास से दूर खड़ी करें और टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Tell the workshop how long the filter lamp has been on and where you last filled diesel.
        hi: वर्कशॉप को बताएँ कि फ़िल्टर की बत्ती कब से जल रही है और आखिरी बार डीज़ल कहाँ भरवाया था।
      - en: Ask them to find the cause, and whether cleaning can save the filter. Do not let anyone remove or drill it.
        hi: उनसे वजह पता कराएँ, और पूछें कि सफ़ाई से फ़िल्टर बच सकता है या नहीं। किसी को उसे हटाने या उसमें छेद करने न दें।
      - en: Have the engine oil checked too. Failed cleanings can let diesel mix into it.
        hi: इंजन ऑयल भी दिखवाएँ। सफ़ाई अधूरी रहने से उसमें डीज़ल मिल सकता है।
keywords:
  names:
    [
      DPF,
      diesel particulate filter,
      particulate filter,
      particle filter,
      soot filter,
      exhaust filter,
      DPF clogged,
      DPF choked,
      DPF regeneration,
      regen,
      parked regeneration,
      manual regeneration,
      forced regeneration,
      BS6 filter,
      silencer filter,
      diesel filter,
    ]
  shapes:
    [
      box with dots,
      rectangle with dots,
      canister with dots,
      cylinder with dots,
      silencer with dots,
      muffler,
      exhaust with dots,
      pipe with dots,
      dotted box with smoke,
      box with puff,
      toffee,
      candy wrapper,
      dholak,
      sieve,
      honeycomb,
      domino,
      exhaust puff with dots,
    ]
  messages:
    [
      DPF full,
      exhaust filter full,
      regeneration required,
      regen needed,
      drive to clean,
      diesel filter regeneration required,
      check exhaust system,
      check DPF,
      DPF full visit dealer,
      soot level high,
      particulate filter see manual,
    ]
  symptoms:
    [
      short trips diesel,
      city traffic diesel,
      soot buildup,
      silencer choked,
      diesel no pickup,
      DPF with check engine,
      DPF not clearing,
      diesel limp mode,
    ]
  hindi:
    [
      डीपीएफ़,
      डी पी एफ,
      कालिख,
      धुएँ का फ़िल्टर,
      साइलेंसर जाम,
      साइलेंसर चोक,
      फ़िल्टर चोक,
      डिब्बे में बिंदी,
      डिब्बे में दाने,
      टॉफ़ी,
      छलनी,
      ढोलक,
      रीजनरेशन,
      कार्बन जमा,
    ]
  romanHindi:
    [
      dpf jam,
      dpf choke,
      dpf bhar gaya,
      kalikh,
      dhuen ka filter,
      silencer jam,
      silencer choke,
      dabbe me bindi,
      dibbe me dane,
      dabbe me dots,
      bindu dabba,
      chalni,
      chhalni,
      carbon jama,
    ]
