powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [red, green]
manualHint: Hazard warning flasher
lookAlikes: [master-warning, turn-signal]
states:
  - id: hazard-lights
    severity: info
    color: red
    flashing: true
    name:
      en: Hazard lights on
      hi: हैज़र्ड लाइट चालू
    summary:
      en: Press the red triangle button to switch them off before you drive on.
      hi: आगे बढ़ने से पहले लाल तिकोन वाला बटन दबाकर इन्हें बंद करें।
    stopIf:
      en: the red triangle has (!) inside it. That is the master warning.
      hi: लाल तिकोन के अंदर (!) बना हो। वह मास्टर वॉर्निंग है।
    meaning:
      en: All the indicators are blinking together to warn others that your car is stopped or in trouble. Some cars switch them on by themselves after very hard braking or a crash.
      hi: सारे इंडिकेटर एक साथ जल-बुझकर दूसरों को बता रहे हैं कि आपकी गाड़ी रुकी है या मुश्किल में है। कुछ गाड़ियों में बहुत ज़ोर के ब्रेक या टक्कर के बाद ये खुद चालू हो जाते हैं।
    steps:
      - en: Keep them on if you have broken down or crashed, and wait away from traffic. If anyone is hurt, call 112.
        hi: गाड़ी खराब हो गई हो या टक्कर हुई हो, तो इन्हें चालू रखें और ट्रैफ़िक से दूर खड़े हों। किसी को चोट लगी हो, तो 112 पर फ़ोन करें।
      - en: While moving in rain, fog or a tunnel, use low beam instead. With hazard lights on, nobody can tell when you will turn.
        hi: बारिश, कोहरे या सुरंग में चलते समय इनकी जगह लो बीम जलाएँ। हैज़र्ड चालू हो, तो किसी को पता नहीं चलता कि आप कब मुड़ेंगे।
      - en: A triangle with an exclamation mark inside is a different lamp, the master warning. Look that one up.
        hi: तिकोन के अंदर (!) का निशान हो, तो वह दूसरी बत्ती है, मास्टर वॉर्निंग। उसे अलग से देखें।
keywords:
  names:
    [
      hazard lights,
      hazard,
      hazards,
      hazard switch,
      hazard flasher,
      emergency flashers,
      four way flashers,
      double indicator,
      all indicators,
      both indicators,
      parking indicator,
      emergency blinkers,
      emergency stop signal,
      ESS,
      parking light,
    ]
  shapes:
    [
      double triangle,
      triangle inside triangle,
      triangle,
      two triangles,
      triangle button,
      both arrows,
      two arrows together,
      samosa,
      pyramid,
      nested triangles,
    ]
  messages: [hazard on, hazard lights activated]
  symptoms:
    [
      all four indicators on,
      both arrows at once,
      indicators will not switch off,
      indicators came on after hard braking,
      indicators on with car off,
      ticking with both arrows,
      indicators on after accident,
    ]
  hindi:
    [
      हैज़र्ड लाइट,
      हैज़र्ड,
      चारों इंडिकेटर,
      दोनों इंडिकेटर,
      डबल इंडिकेटर,
      दोनों तीर,
      तिकोन,
      दोहरा त्रिकोण,
      तिकोना बटन,
      त्रिभुज में त्रिभुज,
      समोसा,
      पार्किंग इंडिकेटर,
    ]
  romanHindi:
    [
      charo indicator,
      chaaron indicator,
      dono indicator,
      dono teer,
      dono teer ek sath,
      tikon,
      tikona button,
      double trikon,
      tribhuj me tribhuj,
      hajard,
      hazzard,
      hezard,
      sare indicator chalu,
    ]
