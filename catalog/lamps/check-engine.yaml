powertrains: [petrol, diesel]
prevalence: every-car
colors: [amber]
manualHint: Malfunction indicator lamp (MIL)
lookAlikes:
  [
    epc,
    powertrain-fault,
    oil-pressure,
    engine-reduced-power,
    glow-plug,
    gpf,
    scr-fault,
    ev-motor-fault,
  ]
question:
  en: Is it steady or flashing?
  hi: लगातार जल रही है या जल-बुझ रही है?
states:
  - id: check-engine
    severity: caution
    color: amber
    name:
      en: Check engine
      hi: चेक इंजन
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid, constant, stays on, lagatar, लगातार]
    summary:
      en: Drive gently. Get it checked today.
      hi: आराम से चलाएँ। आज ही जाँच कराएँ।
    stopIf:
      en: it flashes, the engine shakes or cuts out, or you smell fuel, gas or burning.
      hi: बत्ती जलने-बुझने लगे, इंजन काँपे या बंद हो जाए, या पेट्रोल-डीज़ल, गैस या जलने की गंध आए।
    meaning:
      en: The car has found a fault in the engine, the exhaust or, on some cars, the automatic gearbox. Common causes are a sensor, bad fuel or wires chewed by rats. It is normal for the lamp to light before you start and then go out.
      hi: गाड़ी ने इंजन, एग्ज़ॉस्ट या, कुछ गाड़ियों में, ऑटोमैटिक गियरबॉक्स में खराबी पकड़ी है। आम वजहें हैं कोई सेंसर, खराब पेट्रोल-डीज़ल या चूहों के काटे तार। स्टार्ट से पहले यह बत्ती जलना और फिर बुझ जाना आम बात है।
    steps:
      - en: If the car runs normally, drive on at a moderate speed. Avoid hard acceleration, heavy loads and long trips.
        hi: गाड़ी ठीक चल रही हो, तो मध्यम रफ़्तार से चलते रहें। तेज़ रेस, भारी वज़न और लंबे सफ़र से बचें।
      - en: At your next stop, switch off and tighten the fuel cap until it clicks. On some cars a loose cap lights this lamp.
        hi: अगली बार रुकें तो इंजन बंद करके टंकी का ढक्कन क्लिक होने तक कसें। कुछ गाड़ियों में ढीले ढक्कन से यह बत्ती जलती है।
      - en: Did it light just after a fill? Check the bill. If the wrong fuel went in, stop, keep the engine off and call the roadside helpline.
        hi: तेल भरवाते ही जली? बिल देखें। पेट्रोल की जगह डीज़ल या डीज़ल की जगह पेट्रोल पड़ा हो, तो रुकें, इंजन बंद रखें और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Have a workshop read the fault code with a scanner today, as soon as you can. Go straight there if the car feels weak.
        hi: आज ही, जल्द से जल्द, वर्कशॉप में स्कैनर से फ़ॉल्ट कोड पढ़वाएँ। गाड़ी में दम कम लगे तो सीधे वहीं जाएँ।
      - en: Tell them if it began after a fill, deep water, an empty tank or a switch to CNG, or if rats live where you park.
        hi: बत्ती तेल भरवाने, गहरे पानी से निकलने, टंकी खाली होने या CNG पर डालने के बाद आई हो, या पार्किंग में चूहे हों, तो उन्हें बताएँ।
      - en: Ask them to repair the cause, not just clear the code. Even if the lamp goes out by itself, the fault may still be there.
        hi: उनसे खराबी ठीक कराएँ, सिर्फ़ कोड न मिटवाएँ। बत्ती अपने आप बुझ जाए तब भी खराबी बनी रह सकती है।
  - id: check-engine-flashing
    severity: stop
    color: amber
    flashing: true
    name:
      en: Check engine
      hi: चेक इंजन
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing
      hi: जल-बुझ रही है
    stateKeywords: [misfire, misfiring, shaking, shuddering, मिसफ़ायर]
    summary:
      en: Stop away from dry grass and litter. The exhaust may be very hot.
      hi: सूखी घास और कचरे से दूर रुकें। साइलेंसर बहुत गरम हो सकता है।
    never:
      en: Never race the engine to clear the shaking.
      hi: इंजन का काँपना दूर करने के लिए रेस कभी न दें।
    meaning:
      en: The engine is probably misfiring, which means some fuel is not burning inside it. That fuel can overheat the exhaust and start a fire.
      hi: इंजन शायद मिसफ़ायर कर रहा है, यानी कुछ फ़्यूल उसके अंदर जल नहीं रहा। उस फ़्यूल से साइलेंसर बहुत गरम हो सकता है और आग लग सकती है।
    steps:
      - en: Switch on the hazard lights and get everyone clear of traffic. If you see smoke or flames, or smell gas, move far away and call 112.
        hi: हैज़र्ड लाइट जलाएँ और सबको ट्रैफ़िक से दूर ले जाएँ। धुआँ या लपटें दिखें, या गैस की गंध आए, तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: Did it begin after deep water or a fuel fill, or do you smell fuel or burning? Do not restart. Call the roadside helpline.
        hi: यह गहरे पानी से निकलने या तेल भरवाने के बाद शुरू हुआ, या पेट्रोल-डीज़ल या जलने की गंध है? दोबारा स्टार्ट न करें। रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If none of these apply, let the car cool and start it once. If the lamp flashes again or the engine shakes, switch off and call the helpline for a tow.
        hi: इनमें से कुछ न हो, तो गाड़ी ठंडी होने दें और एक बार स्टार्ट करें। बत्ती फिर जले-बुझे या इंजन काँपे, तो बंद करके हेल्पलाइन से टो मँगाएँ।
      - en: If it runs smoothly with no flashing, drive slowly to the nearest workshop. The fault is not repaired, so stop if the flashing returns.
        hi: इंजन ठीक चले और बत्ती जले-बुझे नहीं, तो धीरे-धीरे सबसे पास की वर्कशॉप जाएँ। खराबी ठीक नहीं हुई है, इसलिए बत्ती फिर जले-बुझे तो रुकें।
      - en: Tell the workshop that the lamp was flashing. Ask them to scan for a misfire and to check the catalytic converter in the exhaust.
        hi: वर्कशॉप को बताएँ कि बत्ती जल-बुझ रही थी। मिसफ़ायर के लिए स्कैन कराएँ और साइलेंसर में लगा कैटेलिटिक कन्वर्टर दिखवाएँ।
keywords:
  names:
    [
      engine,
      engine check,
      MIL,
      malfunction indicator,
      CEL,
      engine malfunction,
      engine management,
      engine fault,
      emission,
      OBD,
      ECU,
      ECM,
      fault code,
      oxygen sensor,
      catalytic converter,
      spark plug,
    ]
  shapes:
    [
      helicopter,
      submarine,
      tap,
      water tap,
      faucet,
      engine block,
      engine outline,
      motor,
      water pump,
      chopper,
      video camera,
      camcorder,
      movie projector,
      meat grinder,
      machine,
      generator,
      box with fan,
      valve,
      megaphone,
      tullu pump,
    ]
  messages:
    [
      CHECK,
      service engine soon,
      check engine system,
      emission system problem,
      engine fault workshop,
      check anti-pollution system,
      check injection,
      engine fault repair needed,
      PGM-FI,
    ]
  symptoms:
    [
      jerking,
      misfire,
      engine misfiring,
      engine missing,
      engine shaking,
      engine vibration,
      shuddering,
      rough idle,
      stalling,
      no pickup,
      mileage dropped,
      rpm fluctuating,
      black smoke,
      rotten egg smell,
      bad petrol,
      adulterated fuel,
      wrong fuel,
      rat cut wires,
      PUC failed,
      after filling petrol,
      after E20 fuel,
    ]
  hindi:
    [
      इंजन,
      इंजन चेक,
      इंजन खराब,
      इंजन में खराबी,
      हेलीकॉप्टर,
      पनडुब्बी,
      नल,
      टोंटी,
      मोटर,
      मशीन,
      कैमरा,
      गाड़ी झटके,
      झटका मार रही,
      मिसिंग,
      मिसफ़ायर,
      इंजन काँप,
      पिकअप कम,
      चूहे ने तार काटा,
      काला धुआँ,
    ]
  romanHindi:
    [
      injan,
      engine kharab,
      injan kharabi,
      helikoptar,
      pandubbi,
      nal,
      nalka,
      tonti,
      pani ki motor,
      gadi jhatka,
      gaadi jhatke,
      jhatke maar rahi,
      missing kar rahi,
      engine kaanp,
      engine hil,
      pickup kam,
      chuhe ne taar kata,
      kala dhuan,
      average kam,
    ]
