powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [green]
manualHint: Turn signal indicators
lookAlikes: [hazard-lights, gear-shift]
question:
  en: How is the arrow blinking?
  hi: तीर कैसे जल-बुझ रहा है?
states:
  - id: turn-signal
    severity: info
    color: green
    flashing: true
    name:
      en: Indicator on
      hi: इंडिकेटर चालू
    badge:
      en: normal speed
      hi: आम रफ़्तार
    answer:
      en: At its usual speed
      hi: रोज़ जैसी रफ़्तार से
    stateKeywords: [normal, usual]
    summary:
      en: An indicator is on. Switch it off after your turn.
      hi: इंडिकेटर चालू है। मुड़ने के बाद बंद कर दें।
    meaning:
      en: The arrow shows the side you are signalling. Both arrows blinking together mean that the hazard lights are on.
      hi: तीर बताता है कि आपने किस तरफ़ का इंडिकेटर दिया है। दोनों तीर साथ जलें-बुझें, तो हैज़र्ड लाइट चालू है।
    steps:
      - en: If it keeps blinking after a gentle turn, move the lever back to the middle. For both arrows, press the red triangle button.
        hi: हल्के मोड़ के बाद भी चलता रहे, तो लीवर को बीच में कर दें। दोनों तीर चल रहे हों, तो लाल तिकोन वाला बटन दबाएँ।
      - en: If an arrow blinks very fast, stays lit or does not light, an indicator may have failed. Choose that answer above.
        hi: तीर बहुत तेज़ जले-बुझे, लगातार जले या जले ही नहीं, तो कोई इंडिकेटर खराब हो सकता है। ऊपर वही जवाब चुनें।
  - id: turn-signal-fast
    severity: caution
    color: green
    flashing: true
    name:
      en: Indicator fault
      hi: इंडिकेटर में खराबी
    badge:
      en: fast, stuck
      hi: तेज़ या अटका
    answer:
      en: Fast, stuck on or dark
      hi: तेज़, लगातार या बंद
    stateKeywords:
      [
        fast,
        rapid,
        quickly,
        double speed,
        stuck,
        steady,
        not working,
        तेज़,
        जल्दी,
        खराब,
        tez,
        tej,
        jaldi,
        kharab,
      ]
    summary:
      en: Others may not see your signal. Turn with care and get it fixed today.
      hi: हो सकता है आपका इंडिकेटर दूसरों को न दिखे। ध्यान से मुड़ें और आज ही ठीक कराएँ।
    stopIf:
      en: you smell burning, the brake lights have failed too, or no indicator works at night or in fog.
      hi: जलने की बदबू आए, ब्रेक लाइटें भी बंद हों, या रात या कोहरे में कोई भी इंडिकेटर न चले।
    meaning:
      en: A fast arrow usually means that an indicator bulb on that side has blown. An arrow that stays lit or does not light points to a bulb, fuse, switch or wiring fault.
      hi: तीर तेज़ जले-बुझे, तो अक्सर उस तरफ़ के इंडिकेटर का कोई बल्ब फ़्यूज़ होता है। तीर लगातार जले या जले ही नहीं, तो बल्ब, फ़्यूज़, स्विच या वायरिंग में खराबी हो सकती है।
    steps:
      - en: Until it is fixed, slow down early, check your mirrors and give hand signals before you turn.
        hi: ठीक होने तक मुड़ने से काफ़ी पहले रफ़्तार घटाएँ, मिरर देखें और हाथ से इशारा दें।
      - en: Park away from traffic and switch on the hazard lights. Look for a dark indicator at the front, side and back.
        hi: ट्रैफ़िक से दूर गाड़ी खड़ी करके हैज़र्ड लाइट चालू करें। आगे, बगल और पीछे देखें कि कौन-सा इंडिकेटर बंद है।
      - en: Have that bulb replaced today with the same type. An LED in place of a normal bulb can also cause fast blinking.
        hi: आज ही उसी तरह का नया बल्ब लगवाएँ। आम बल्ब की जगह LED लगाने से भी तीर तेज़ जल-बुझ सकता है।
      - en: If the bulbs are fine, ask the workshop to check the fuse, flasher and wiring. Water and rat bites are common causes.
        hi: बल्ब ठीक हों, तो वर्कशॉप में फ़्यूज़, फ़्लैशर और वायरिंग की जाँच कराएँ। पानी जाना और चूहों का तार काटना आम वजहें हैं।
keywords:
  names:
    [
      turn signal,
      indicator,
      turn indicator,
      side indicator,
      blinker,
      left indicator,
      right indicator,
      direction indicator,
      flasher,
      turning signal,
      winker,
      trafficator,
      hyperflash,
      indicator bulb,
      flasher relay,
    ]
  shapes:
    [
      arrow,
      two arrows,
      left arrow,
      right arrow,
      left and right arrows,
      arrows both sides,
      side arrow,
      thick arrow,
      opposite arrows,
      double arrow,
    ]
  messages: [check turn signal, check left indicator, check right indicator, turn indicator failure]
  symptoms:
    [
      indicator fast,
      arrow fast,
      indicator double speed,
      fast ticking,
      tick tock sound,
      indicator not working,
      indicator stuck,
      arrow stays on,
      one side indicator dead,
      indicator not cancelling,
      indicator clicking quickly,
    ]
  hindi:
    [
      इंडिकेटर,
      तीर,
      दो तीर,
      बायाँ तीर,
      दायाँ तीर,
      दाएँ बाएँ तीर,
      साइड इंडिकेटर,
      इंडिकेटर तेज़,
      इंडिकेटर खराब,
      इंडिकेटर नहीं चल रहा,
      टिक टिक,
    ]
  romanHindi:
    [
      teer,
      tir,
      do teer,
      indiketar,
      indicater,
      indigator,
      daye baye teer,
      indicator tez,
      indicator jaldi jaldi,
      indicator kharab,
      indicator nahi chal raha,
      tik tik,
      mudne ka ishara,
    ]
