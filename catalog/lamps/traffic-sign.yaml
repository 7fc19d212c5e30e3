powertrains: [petrol, diesel, ev]
prevalence: some
colors: [white, amber, red]
manualHint: Traffic sign recognition indicator
lookAlikes: [overspeed]
states:
  - id: traffic-sign
    severity: info
    color: white
    name:
      en: Road sign reader
      hi: रोड साइन रीडर
    summary:
      en: The car has read a road sign. Keep within the real speed limit.
      hi: गाड़ी ने सड़क का बोर्ड पढ़ा है। असली स्पीड लिमिट के अंदर चलें।
    meaning:
      en: The display shows the last speed limit that the camera or map found. Dashes mean that it knows no limit here. The sign may flash or change colour when you go faster than the number.
      hi: डिस्प्ले पर वह आखिरी स्पीड लिमिट दिखती है जो कैमरे या नक्शे से मिली। डैश का मतलब है कि यहाँ की लिमिट पता नहीं। उस नंबर से तेज़ चलने पर निशान जल-बुझ सकता है या रंग बदल सकता है।
    steps:
      - en: Trust the boards on the road over the display. It can miss one, or read one meant for trucks or the service road.
        hi: डिस्प्ले से ज़्यादा सड़क के बोर्ड पर भरोसा करें। इससे बोर्ड छूट सकता है, या यह ट्रक या सर्विस रोड का बोर्ड पढ़ सकता है।
      - en: If it stays yellow with no number, clean the top of the windscreen when parked. If that does not help, have the camera checked at the next service.
        hi: बिना नंबर के पीला जलता रहे, तो गाड़ी खड़ी करके आगे के शीशे का ऊपरी हिस्सा साफ़ करें। फ़र्क न पड़े, तो अगली सर्विस में कैमरे की जाँच कराएँ।
keywords:
  names:
    [
      traffic sign recognition,
      TSR,
      road sign assist,
      RSA,
      intelligent speed limit assist,
      ISLA,
      speed limit information,
      road sign reader,
      speed limit,
    ]
  shapes:
    [
      speed board,
      number in circle,
      circle with dashes,
      empty ring,
      40 in circle,
      50 in circle,
      60 in circle,
      100 in circle,
      round road board,
    ]
  messages: [check speed limit assist system, TSR unavailable, no speed limit available]
  symptoms: [wrong speed limit shown, speed limit number keeps changing]
  hindi: [सड़क का बोर्ड, स्पीड लिमिट बोर्ड, गोले में नंबर, गोले में डैश, ट्रैफ़िक साइन]
  romanHindi: [sadak ka board, speed ka board, gole me number, gole me dash, gol board]
