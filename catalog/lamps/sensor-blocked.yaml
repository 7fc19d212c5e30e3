powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Camera obscured or radar blocked warning
lookAlikes: [parking-sensor, forward-collision-off]
states:
  - id: sensor-blocked
    severity: caution
    color: amber
    name:
      en: Sensor blocked
      hi: सेंसर ढका है
    summary:
      en: Keep a long gap. Clean the sensors. If it stays, get it checked this week.
      hi: दूरी ज़्यादा रखें। सेंसर साफ़ करें। फिर भी जले तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: you cannot see the road clearly yourself, or the car brakes or steers by itself for no reason.
      hi: आपको खुद सड़क साफ़ न दिखे, या गाड़ी बिना वजह खुद ब्रेक लगाए या मुड़े।
    never:
      en: Never scrape a sensor or hold a pressure washer close to it.
      hi: सेंसर को कभी न खुरचें, न उस पर पास से प्रेशर वाला पानी मारें।
    meaning:
      en: The camera or radar that watches the road cannot see. Mud, heavy rain, fog or low sun is the usual cause. Automatic braking, lane assist and adaptive cruise may not work until it clears.
      hi: सड़क पर नज़र रखने वाला कैमरा या रडार देख नहीं पा रहा। वजह अक्सर कीचड़, तेज़ बारिश, कोहरा या सामने की धूप होती है। इसके साफ़ होने तक हो सकता है ऑटो ब्रेकिंग, लेन असिस्ट और अडैप्टिव क्रूज़ काम न करें।
    steps:
      - en: Switch cruise control off, and do all the braking and steering yourself.
        hi: क्रूज़ कंट्रोल बंद करें, और ब्रेक और स्टीयरिंग पूरी तरह खुद सँभालें।
      - en: Clear the windscreen with the washer and the demister. The camera looks out from behind the inside mirror.
        hi: वॉशर और डिफ़ॉगर से आगे का शीशा साफ़ करें। कैमरा अंदर वाले मिरर के पीछे से देखता है।
      - en: Park away from traffic and switch the car off. Wipe the flat radar cover in the grille or bumper, and the bumper corners, with a soft wet cloth.
        hi: ट्रैफ़िक से दूर गाड़ी खड़ी करके बंद करें। ग्रिल या बंपर में लगा रडार का चपटा कवर और बंपर के कोने मुलायम गीले कपड़े से पोंछें।
      - en: Check that no garland, sticker, FASTag or bumper guard is in front of the camera or radar.
        hi: देखें कि कैमरे या रडार के सामने माला, स्टिकर, फ़ास्टैग या बंपर गार्ड न हो।
      - en: It may need a short drive to clear. If it stays in good weather, visit the workshop within a week. Mention any bumper knock or new windscreen.
        hi: बत्ती थोड़ा चलने के बाद बुझ सकती है। साफ़ मौसम में भी जलती रहे, तो एक हफ़्ते के अंदर वर्कशॉप जाएँ। बंपर टकराया हो या आगे का शीशा बदला हो, तो बताएँ।
keywords:
  names:
    [
      sensor blocked,
      radar blocked,
      camera blocked,
      radar dirty,
      front radar,
      front camera,
      ADAS sensor,
      ADAS unavailable,
    ]
  shapes:
    [
      car with radar waves,
      waves with exclamation mark,
      waves hitting wall,
      car with wifi and dots,
      windscreen with camera,
      radar crossed out,
    ]
  messages:
    [
      camera obscured,
      radar obstructed,
      clean sensor,
      driver assistance system limited,
      forward safety system disabled,
      no sensor view,
      clean front windshield,
      front camera temporarily unavailable,
      some driver assist systems cannot operate,
    ]
  symptoms:
    [ADAS stopped in rain, ADAS not working in fog, mud on radar, error after windshield change]
  hindi: [सेंसर ढका, रडार ब्लॉक, कैमरा गंदा, सेंसर पर कीचड़, कैमरा ब्लॉक, बारिश में एडास बंद]
  romanHindi:
    [
      sensor dhaka,
      camera ganda,
      radar ganda,
      sensor par keechad,
      radar pe mitti,
      barish me ADAS band,
    ]
