powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, amber, white]
manualHint: Hill descent control indicator light
lookAlikes: [hill-hold, cruise-control]
question:
  en: What colour is it?
  hi: बत्ती किस रंग की है?
states:
  - id: hill-descent
    severity: info
    color: green
    name:
      en: Hill descent on
      hi: हिल डिसेंट चालू
    badge:
      en: green
      hi: हरी
    answer:
      en: Green or white
      hi: हरी या सफ़ेद
    stateKeywords: [active, flashing, blinking]
    summary:
      en: Stay ready to brake. If it flashes, it may not be holding your speed.
      hi: ब्रेक के लिए तैयार रहें। बत्ती जले-बुझे तो हो सकता है यह रफ़्तार न रोक रहा हो।
    meaning:
      en: Hill descent control is switched on. It brakes by itself to keep the car slow on a short, steep slope. Flashing means "cannot work now" in some cars and "braking now" in others.
      hi: हिल डिसेंट कंट्रोल चालू है। छोटी, तेज़ ढलान पर यह खुद ब्रेक लगाकर गाड़ी धीमी रखता है। जलने-बुझने का मतलब कुछ गाड़ियों में "अभी काम नहीं कर सकता" है और कुछ में "अभी ब्रेक लगा रहा है"।
    steps:
      - en: Slow down before the slope and stay in gear, not neutral. If the car gathers speed, brake yourself.
        hi: ढलान से पहले गाड़ी धीमी करें और गियर में रखें, न्यूट्रल में नहीं। रफ़्तार बढ़े तो खुद ब्रेक लगाएँ।
      - en: Switch it off with its button at the bottom. Using it down a long ghat road can overheat the brakes.
        hi: नीचे पहुँचकर इसे बटन से बंद कर दें। घाट की लंबी उतराई में इसे चलाने से ब्रेक बहुत गरम हो सकते हैं।
      - en: If the light stays yellow, the system has a fault. Do not rely on it, and get it checked.
        hi: बत्ती पीली जली रहे तो सिस्टम में खराबी है। इसके भरोसे न रहें और जाँच कराएँ।
  - id: hill-descent-fault
    severity: caution
    color: amber
    name:
      en: Hill descent fault
      hi: हिल डिसेंट खराबी
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow
      hi: पीली
    stateKeywords: [fault, unavailable]
    summary:
      en: The car will not brake by itself downhill. Control the speed yourself.
      hi: ढलान पर गाड़ी खुद ब्रेक नहीं लगाएगी। रफ़्तार खुद काबू में रखें।
    stopIf:
      en: the brakes feel weak or smell burnt, or the red brake light (!) stays on with the handbrake released.
      hi: ब्रेक कमज़ोर लगें या उनसे जलने की बदबू आए, या हैंडब्रेक हटाने पर भी ब्रेक की लाल (!) बत्ती जली रहे।
    never:
      en: Never roll downhill in neutral or with the car switched off.
      hi: ढलान पर न्यूट्रल में या गाड़ी बंद करके कभी न उतरें।
    meaning:
      en: Hill descent control is not working. It has a fault, or it has switched off because the brakes are hot after long use. In a few cars yellow only shows that you switched it on, and its button turns the light off.
      hi: हिल डिसेंट कंट्रोल काम नहीं कर रहा। इसमें खराबी है, या देर तक चलने से ब्रेक गरम हो गए हैं और यह बंद हो गया है। कुछ गाड़ियों में पीली बत्ती सिर्फ़ बताती है कि आपने इसे चालू किया है, और इसके बटन से बुझ जाती है।
    steps:
      - en: Go down slowly in a low gear (L or manual mode in an automatic), so that you need the brakes less.
        hi: निचले गियर में धीरे उतरें (ऑटोमैटिक में L या मैनुअल मोड), ताकि ब्रेक कम लगाने पड़ें।
      - en: If it came on during a long descent, park somewhere safe and level, and let the brakes cool. Do not touch them or pour water on them. Test them slowly before you go on.
        hi: बत्ती लंबी उतराई में जली हो तो सुरक्षित, समतल जगह रुककर ब्रेक ठंडे होने दें। उन्हें न छुएँ, न उन पर पानी डालें। आगे बढ़ने से पहले कम रफ़्तार पर ब्रेक आज़माएँ।
      - en: If it stays or returns after a restart, get the brake system scanned within a few days, and before your next hill trip.
        hi: दोबारा स्टार्ट करने पर भी बत्ती जली रहे या लौट आए तो कुछ दिन के अंदर, और अगली पहाड़ी यात्रा से पहले, ब्रेक सिस्टम स्कैन कराएँ।
    ev:
      steps:
        - en: Go down slowly in D with strong regen (braking by the motor), so that you need the brakes less. A full battery gives little regen, so go slower still.
          hi: D में, रीजेन (मोटर से लगने वाला ब्रेक) बढ़ाकर धीरे उतरें, ताकि ब्रेक कम लगाने पड़ें। बैटरी फ़ुल हो तो रीजेन कम मिलता है, इसलिए और धीरे चलें।
        - en: If it came on during a long descent, park somewhere safe and level, and let the brakes cool. Do not touch them or pour water on them. Test them slowly before you go on.
          hi: बत्ती लंबी उतराई में जली हो तो सुरक्षित, समतल जगह रुककर ब्रेक ठंडे होने दें। उन्हें न छुएँ, न उन पर पानी डालें। आगे बढ़ने से पहले कम रफ़्तार पर ब्रेक आज़माएँ।
        - en: If it stays or returns after a restart, get the brake system scanned within a few days, and before your next hill trip.
          hi: दोबारा स्टार्ट करने पर भी बत्ती जली रहे या लौट आए तो कुछ दिन के अंदर, और अगली पहाड़ी यात्रा से पहले, ब्रेक सिस्टम स्कैन कराएँ।
keywords:
  names:
    [
      hill descent,
      hill descent control,
      HDC,
      downhill assist,
      downhill brake control,
      DBC,
      DAC,
      descent control,
    ]
  shapes:
    [
      car going downhill,
      car on slope,
      car on slope with speedometer,
      car nose down,
      car with dial on hill,
      car with clock on slope,
      car going down ramp,
      tilted car,
    ]
  messages: [HDC on, HDC fault, HDC active, hill descent control unavailable, HDC system cooling]
  symptoms: [brakes by itself downhill, car crawls down slope]
  hindi: [हिल डिसेंट, ढलान पर गाड़ी, उतराई, नीचे उतरती गाड़ी, पहाड़ से उतरती गाड़ी, ढलान और मीटर]
  romanHindi:
    [
      dhalan par gadi,
      dhalaan pe gaadi,
      utrai,
      niche utarti gadi,
      pahad se utarti car,
      dhalan aur meter,
    ]
