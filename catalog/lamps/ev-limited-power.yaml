powertrains: [hybrid, ev]
prevalence: most
colors: [amber]
manualHint: Power down indicator light
lookAlikes: [ev-battery-low, ev-system-fault]
states:
  - id: ev-limited-power
    severity: caution
    color: amber
    name:
      en: Power limited
      hi: पावर कम (कछुआ)
    summary:
      en: Keep left and do not overtake. Check the battery level.
      hi: बाएँ चलें और ओवरटेक न करें। बैटरी का चार्ज देखें।
    stopIf:
      en: the car cannot keep up with traffic, a red or temperature lamp lights, or you smell burning.
      hi: गाड़ी ट्रैफ़िक के साथ न चल पाए, कोई लाल बत्ती या टेंपरेचर की बत्ती जले, या जलने की गंध आए।
    meaning:
      en: The tortoise means that the car has cut its power to protect itself. The drive battery may be very low, too hot or too cold, or there may be a fault. The car picks up slowly and can roll back on a slope.
      hi: कछुए का मतलब है कि गाड़ी ने खुद को बचाने के लिए पावर घटा दी है। बड़ी बैटरी बहुत कम, बहुत गरम या बहुत ठंडी हो सकती है, या कोई खराबी हो सकती है। गाड़ी धीरे रफ़्तार पकड़ेगी और चढ़ाई पर पीछे लुढ़क सकती है।
    steps:
      - en: Move to the left lane and avoid steep climbs. Use the hazard lights if you are much slower than traffic.
        hi: बाईं लेन में आएँ और खड़ी चढ़ाई से बचें। ट्रैफ़िक से बहुत धीमे हों तो हैज़र्ड लाइट चालू करें।
      - en: Fill petrol if it is low. In a jam, wait in P and not in N, where a hybrid does not charge its battery.
        hi: पेट्रोल कम हो तो भरवाएँ। जाम में गाड़ी P में रखें, N में नहीं, क्योंकि N में हाइब्रिड की बैटरी चार्ज नहीं होती।
      - en: After a long climb or hard driving, park in shade and let the car cool.
        hi: लंबी चढ़ाई या तेज़ चलाने के बाद ऐसा हुआ हो तो छाया में रुककर गाड़ी ठंडी होने दें।
      - en: If the tortoise stays or comes back, go to an authorised workshop today.
        hi: कछुआ बना रहे या लौट आए तो आज ही कंपनी की वर्कशॉप जाएँ।
    ev:
      steps:
        - en: Move to the left lane and avoid steep climbs. Use the hazard lights if you are much slower than traffic.
          hi: बाईं लेन में आएँ और खड़ी चढ़ाई से बचें। ट्रैफ़िक से बहुत धीमे हों तो हैज़र्ड लाइट चालू करें।
        - en: Charge low? The car may stop soon. Turn off the AC and go to a charger only if it is very near.
          hi: चार्ज कम है? गाड़ी जल्दी रुक सकती है। AC बंद करें और चार्जर बहुत पास हो, तभी वहाँ तक जाएँ।
        - en: If no charger is near, park safely while the car still moves and call the roadside helpline.
          hi: चार्जर पास न हो तो गाड़ी बंद पड़ने से पहले उसे सुरक्षित जगह खड़ी करें और रोडसाइड हेल्पलाइन पर फ़ोन करें।
        - en: Charge fine? After a long climb or fast driving, park in shade to cool. In very cold weather, power returns as the battery warms.
          hi: चार्ज ठीक है? लंबी चढ़ाई या तेज़ चलाने के बाद छाया में रुककर गाड़ी ठंडी होने दें। कड़ी ठंड में बैटरी गरम होने पर पावर लौट आती है।
        - en: If the tortoise stays or comes back with enough charge, go to an authorised workshop today.
          hi: चार्ज काफ़ी होने पर भी कछुआ बना रहे या लौट आए तो आज ही कंपनी की वर्कशॉप जाएँ।
keywords:
  names:
    [
      turtle mode,
      tortoise mode,
      limp home mode,
      limp mode,
      power limited,
      limited power,
      power down,
      reduced power,
      limited performance,
      low power mode,
      crawl mode,
      power derating,
    ]
  shapes:
    [
      tortoise,
      turtle,
      tortoise in circle,
      turtle in circle,
      animal with shell,
      snail,
      beetle,
      insect in circle,
      frog,
      helmet with legs,
      dome with legs,
      small animal,
    ]
  messages:
    [
      power is limited,
      limp home,
      performance limited,
      reduced output power,
      driving power limited,
      power limited low battery,
      speed limited,
      limp home mode activated,
    ]
  symptoms:
    [
      EV very slow,
      EV no pickup,
      not accelerating,
      speed not increasing,
      speed stuck,
      EV cannot climb,
      sport mode not working,
      suddenly slow,
    ]
  hindi:
    [
      कछुआ,
      कछुवा,
      कछुए,
      गोले में कछुआ,
      टर्टल,
      पावर कम,
      स्पीड नहीं बढ़ रही,
      गाड़ी धीमी,
      पिकअप नहीं,
      लिम्प मोड,
      घोंघा,
    ]
  romanHindi:
    [
      kachua,
      kachhua,
      kachuwa,
      kachhuwa,
      kachva,
      kachue,
      kachhue,
      gole me kachua,
      power kam,
      speed nahi badh rahi,
      gadi dheemi,
      gadi slow,
      pickup nahi,
      gadi bhag nahi rahi,
    ]
