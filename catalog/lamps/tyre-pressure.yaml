powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber]
manualHint: Low tyre pressure warning light (TPMS)
lookAlikes: [brake-system, master-warning]
question:
  en: Steady or flashing? Have you checked the tyres?
  hi: लगातार है या जल-बुझ रही है? क्या टायर देख लिए?
states:
  - id: tpms-fault
    severity: caution
    color: amber
    flashing: true
    name:
      en: Tyre sensor fault
      hi: टायर सेंसर खराब
    badge:
      en: long flash
      hi: देर तक जल-बुझ
    answer:
      en: Flashes for a long time
      hi: देर तक जलती-बुझती है
    stateKeywords:
      [
        flashing,
        blinking,
        then steady,
        sensor,
        malfunction,
        dashes,
        no reading,
        after tyre change,
        सेंसर,
        जल-बुझ,
        jal bujh,
      ]
    summary:
      en: Look at all four tyres now. The car may not warn you of a puncture.
      hi: चारों टायर अभी देख लें। हो सकता है गाड़ी पंचर की चेतावनी न दे।
    stopIf:
      en: it came on steady or flashed only a few seconds, a tyre looks low, or the car pulls, wobbles or thumps.
      hi: बत्ती शुरू से लगातार जली हो या सिर्फ़ कुछ सेकंड जली-बुझी हो, कोई टायर दबा दिखे, या गाड़ी एक तरफ़ खिंचे, डगमगाए या धप-धप करे।
    meaning:
      en: Long flashing at each start, often for about a minute, means the tyre pressure monitor has a fault. A sensor may be dead, damaged or missing. On some cars a flash of a few seconds means a real tyre problem.
      hi: हर स्टार्ट पर देर तक, अक्सर करीब एक मिनट, जलना-बुझना बताता है कि टायर की हवा नापने वाला सिस्टम खराब है। कोई सेंसर बंद, टूटा या गायब हो सकता है। कुछ गाड़ियों में कुछ सेकंड जलने-बुझने का मतलब टायर में सचमुच दिक्कत है।
    steps:
      - en: Park away from traffic and walk round the car. Do not drive on a tyre that is flat, cut or bulging.
        hi: ट्रैफ़िक से हटकर रुकें और गाड़ी के चारों ओर घूमकर देखें। बैठे, कटे या कहीं से उभरे हुए टायर पर गाड़ी न चलाएँ।
      - en: Have the pressures checked with a gauge today. The right figures are on a sticker, usually on the driver's door frame.
        hi: आज ही मीटर से हवा नपवाएँ। सही प्रेशर एक स्टिकर पर लिखा होता है, जो अक्सर ड्राइवर के दरवाज़े की चौखट पर होता है।
      - en: Is the stepney fitted? It often has no sensor. The lamp should clear after the repaired wheel goes back on and you drive a little.
        hi: स्टेपनी लगी है? उसमें अक्सर सेंसर नहीं होता। ठीक हुआ पहिया वापस लगाकर थोड़ा चलने पर बत्ती बुझ जानी चाहिए।
      - en: Unplug any new charger or dash camera. Some disturb the sensors' signal.
        hi: कोई नया चार्जर या डैश कैमरा लगाया हो तो निकाल दें। इनमें से कुछ सेंसर के सिग्नल में रुकावट डालते हैं।
      - en: See a workshop in the next day or two, even if the lamp clears. Mention any recent tyre work. Until then, look at the tyres before each trip.
        hi: बत्ती बुझ जाए तब भी एक-दो दिन में वर्कशॉप जाएँ। हाल में टायर का कोई काम हुआ हो तो बताएँ। तब तक हर सफ़र से पहले टायर देख लें।
  - id: tyre-pressure-checked
    severity: caution
    color: amber
    name:
      en: Check tyre air
      hi: टायर की हवा नपवाएँ
    badge:
      en: look fine
      hi: ठीक दिखते हैं
    answer:
      en: Checked, all look fine
      hi: देख लिए, सब ठीक दिखते हैं
    stateKeywords:
      [
        look fine,
        tyres fine,
        checked,
        after filling,
        filled,
        reset,
        cold morning,
        winter,
        हवा भरवाने के बाद,
        bharwane ke baad,
        theek,
      ]
    summary:
      en: Drive slowly to the nearest air pump and check all four tyres.
      hi: धीरे चलाकर सबसे पास के हवा वाले तक जाएँ और चारों टायर की हवा नपवाएँ।
    stopIf:
      en: a tyre looks low or flat, its reading keeps falling, or the car pulls, wobbles or thumps.
      hi: कोई टायर दबा या बैठा दिखे, उसका प्रेशर गिरता जाए, या गाड़ी एक तरफ़ खिंचे, डगमगाए या धप-धप करे।
    never:
      en: Never drive fast or reset the lamp before the pressures are set. A soft tyre can burst.
      hi: हवा सही कराने से पहले कभी तेज़ न चलाएँ, न बत्ती रीसेट करें। कम हवा वाला टायर फट सकता है।
    meaning:
      en: A tyre can be well short of air and still look normal. The cause may be a slow puncture, a leaking valve or cold weather. Some cars also warn of too much air.
      hi: टायर में हवा काफ़ी कम हो, तब भी वह ठीक दिख सकता है। वजह बारीक पंचर, लीक करता वाल्व या ठंडा मौसम हो सकता है। कुछ गाड़ियाँ ज़्यादा हवा पर भी चेतावनी देती हैं।
    steps:
      - en: Go slowly to the nearest air pump or puncture shop. Avoid potholes, sharp turns and hard braking.
        hi: धीरे-धीरे सबसे पास के हवा वाले या पंचर की दुकान तक जाएँ। गड्ढों, झटके से मोड़ने और तेज़ ब्रेक से बचें।
      - en: Fill each tyre and the stepney to the figure on the car's sticker, usually on the driver's door frame.
        hi: हर टायर और स्टेपनी में उतनी हवा भरवाएँ जितनी गाड़ी के स्टिकर पर लिखी है। स्टिकर अक्सर ड्राइवर के दरवाज़े की चौखट पर होता है।
      - en: Hot tyres read higher, so do not let air out after a drive. Check them again when they are cold.
        hi: गरम टायर में प्रेशर ज़्यादा दिखता है, इसलिए चलकर आने के बाद हवा न निकलवाएँ। ठंडे होने पर फिर नपवाएँ।
      - en: If one tyre was lower than the rest, have it and its valve tested for a leak now.
        hi: एक टायर में हवा बाकी से कम निकले तो अभी उसका पंचर और वाल्व जँचवाएँ।
      - en: The lamp should go out after a short drive. Some cars need a reset by a button or in the menu.
        hi: थोड़ा चलने पर बत्ती बुझ जानी चाहिए। कुछ गाड़ियों में बटन या मेन्यू से रीसेट करना पड़ता है।
      - en: If it stays lit or comes back, stop and look at the tyres again. Have the tyres and sensors checked that day.
        hi: बत्ती जलती रहे या फिर आए तो रुककर टायर दोबारा देखें। उसी दिन टायर और सेंसर की जाँच कराएँ।
  - id: tyre-pressure
    severity: stop
    color: amber
    name:
      en: Low or flat tyre
      hi: हवा कम या पंचर
    badge:
      en: not checked
      hi: देखे नहीं
    answer:
      en: Not checked, or flat
      hi: देखे नहीं, या टायर बैठा है
    stateKeywords:
      [steady, flat, puncture, burst, pulling, wobbling, nail, पंचर, पंक्चर, panchar, puncher]
    summary:
      en: Hold the steering firmly, slow down gently, then look at all four tyres.
      hi: स्टीयरिंग कसकर पकड़ें, धीरे-धीरे रफ़्तार घटाएँ, फिर चारों टायर देखें।
    never:
      en: Never brake hard or swerve on a soft tyre. Never get under a car that is on a jack.
      hi: कम हवा में कभी तेज़ ब्रेक न लगाएँ, न झटके से मोड़ें। जैक पर उठी गाड़ी के नीचे कभी न जाएँ।
    meaning:
      en: At least one tyre may be very low on air or punctured. Driving on it can burst it and make you lose control.
      hi: कम से कम एक टायर में हवा बहुत कम हो सकती है या वह पंचर हो सकता है। उस पर चलने से टायर फट सकता है और गाड़ी बेकाबू हो सकती है।
    steps:
      - en: Turn on the hazard lights, apply the handbrake and select P or first gear. Get everyone clear of traffic, and set the warning triangle well behind the car.
        hi: हैज़र्ड लाइट चालू करें, हैंडब्रेक लगाएँ और गाड़ी P या पहले गियर में डालें। सबको ट्रैफ़िक से दूर करें, और चेतावनी वाला तिकोन गाड़ी से काफ़ी पीछे रखें।
      - en: 'Watch for traffic and look at all four tyres for low air, a cut, a bulge or a nail. Leave a nail in: pulling it out lets the air go faster.'
        hi: 'ट्रैफ़िक का ध्यान रखते हुए चारों टायर देखें कि किसी में कम हवा, कट, उभार या कील तो नहीं। कील लगी रहने दें: निकालने से हवा और तेज़ निकलती है।'
      - en: If all four look fine, drive slowly to the nearest air pump. Fill them to the figure on the car's sticker, usually on the driver's door frame.
        hi: चारों ठीक दिखें तो धीरे चलाकर सबसे पास के हवा वाले तक जाएँ। गाड़ी के स्टिकर के हिसाब से हवा भरवाएँ, जो अक्सर ड्राइवर के दरवाज़े की चौखट पर होता है।
      - en: If one is low or damaged, fit the stepney, but only on firm, level ground away from traffic. If you have none or cannot do it safely, call the roadside helpline.
        hi: कोई टायर दबा या खराब हो तो स्टेपनी लगाएँ, पर सिर्फ़ ट्रैफ़िक से दूर पक्की, समतल ज़मीन पर। स्टेपनी न हो या सुरक्षित ढंग से न लगा सकें तो रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Keep within any speed limit marked on the stepney. At the first puncture shop, have the tyre repaired, and the wheel nuts and the stepney's air checked.
        hi: स्टेपनी पर कोई स्पीड लिमिट लिखी हो तो उसके अंदर चलें। पहली पंचर की दुकान पर टायर बनवाएँ, और पहिये के नट और स्टेपनी की हवा जँचवाएँ।
keywords:
  names:
    [
      tyre pressure,
      tire pressure,
      TPMS,
      low tyre pressure,
      puncture,
      flat tyre,
      flat tire,
      low air,
      air pressure,
      tyre,
      tire,
      tyre sensor,
      tyre pressure monitor,
      psi,
      nitrogen,
      stepney,
      spare wheel,
      slow puncture,
    ]
  shapes:
    [
      horseshoe,
      horseshoe with exclamation mark,
      U with exclamation mark,
      exclamation mark,
      exclamation in brackets,
      pot with exclamation,
      matka,
      lota,
      handi,
      kalash,
      cauldron,
      vase,
      bowl with exclamation,
      cup with exclamation,
      fish bowl,
      bucket,
      open circle with teeth,
      U shape,
      zigzag bottom,
      tyre cross section,
      magnet,
      upside down omega,
      harp,
      pumpkin,
      pot with line and dot inside,
    ]
  messages:
    [
      (!),
      (_!_),
      '!',
      low pressure,
      check tyre pressure,
      low tire pressure,
      check TPMS,
      TPMS malfunction,
      iTPMS,
      tyre pressure high,
      tyre temperature high,
      air leakage,
      loss of pressure,
      deflation,
      inflate tyres,
      check tyre pressure sensors,
    ]
  symptoms:
    [
      car pulling to one side,
      steering pulls,
      car wobbling,
      thumping noise,
      tyre looks low,
      tyre losing air,
      nail in tyre,
      tyre burst,
      still on after filling air,
      after tyre change,
      after puncture repair,
      pressure shows dashes,
      no pressure reading,
      tyres look fine,
    ]
  hindi:
    [
      टायर,
      टायर प्रेशर,
      हवा कम,
      टायर में हवा,
      पंचर,
      पंक्चर,
      पहिये की हवा,
      मटका,
      लोटा,
      हांडी,
      घड़ा,
      कटोरी,
      घोड़े की नाल,
      स्टेपनी,
      टायर बैठ गया,
      टायर फट गया,
      गाड़ी एक तरफ़ खिंच रही,
      टायर सेंसर,
    ]
  romanHindi:
    [
      hawa kam,
      hava kam,
      tyre me hawa,
      tayar,
      panchar,
      puncher,
      pancher,
      pahiye ki hawa,
      hawa nikal gayi,
      matki,
      ghada,
      katori,
      ghode ki naal,
      tyre baith gaya,
      tyre phat gaya,
      gadi ek taraf khich rahi,
      hawa bharwane ke baad,
      stepni,
    ]
