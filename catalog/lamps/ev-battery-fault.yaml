powertrains: [hybrid, ev]
prevalence: most
colors: [red, amber]
manualHint: High-voltage battery warning light
lookAlikes:
  [ev-battery-hot, ev-battery-low, ev-battery-disconnected, ev-insulation-fault, battery-charge]
states:
  - id: ev-battery-fault
    severity: stop
    color: red
    name:
      en: EV battery fault
      hi: EV बैटरी में खराबी
    summary:
      en: Stop in the open and get everyone out. Do not drive on.
      hi: खुली जगह में रुकें और सबको बाहर निकालें। आगे न चलाएँ।
    never:
      en: Never touch the orange cables, the drive battery or any liquid from it.
      hi: नारंगी तार, बड़ी बैटरी या उससे रिसती कोई चीज़ कभी न छुएँ।
    meaning:
      en: The big high-voltage battery that drives the car has a fault. The car can lose power suddenly. In rare cases a damaged battery catches fire.
      hi: गाड़ी चलाने वाली बड़ी हाई-वोल्टेज बैटरी में खराबी है। पावर अचानक जा सकती है। कभी-कभार खराब बैटरी में आग भी लग जाती है।
    steps:
      - en: Put on the parking brake and hazard lights. Take everyone well away from the car and from traffic.
        hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। सबको गाड़ी और ट्रैफ़िक से काफ़ी दूर ले जाएँ।
      - en: Smoke, hissing, popping or a chemical smell? Call 112 and say that the car has a high-voltage battery.
        hi: धुआँ, सूँ-सूँ या पट-पट की आवाज़, या केमिकल की गंध है? 112 पर फ़ोन करें और बताएँ कि गाड़ी में हाई-वोल्टेज बैटरी है।
      - en: Call the roadside helpline. Ask for a flatbed truck, which carries the car with all wheels off the road.
        hi: रोडसाइड हेल्पलाइन पर फ़ोन करें। फ़्लैटबेड ट्रक मँगाएँ, जिस पर गाड़ी चारों पहियों समेत लदकर जाती है।
      - en: Do not drive or charge the car until it is checked. A warning that clears on a restart is not repaired.
        hi: जाँच होने तक गाड़ी न चलाएँ, न चार्ज करें। दोबारा स्टार्ट करने पर बत्ती बुझने से खराबी ठीक नहीं होती।
      - en: Tell the workshop the message and charge level that you saw, and about any deep water or hit under the car.
        hi: वर्कशॉप को बताएँ कि क्या मैसेज था और चार्ज कितना था। गाड़ी गहरे पानी में गई हो या नीचे से टकराई हो तो वह भी बताएँ।
keywords:
  names:
    [
      EV battery fault,
      HV battery fault,
      high voltage battery,
      traction battery,
      drive battery fault,
      battery pack fault,
      main battery fault,
      hybrid battery fault,
      BMS fault,
      BMS error,
      battery management system,
      lithium battery fault,
      power battery,
      cell failure,
      cell imbalance,
      HV error,
      HV fault,
    ]
  shapes:
    [
      battery with exclamation mark,
      battery with lightning and exclamation mark,
      battery with bolt,
      battery with HV,
      long battery,
      big battery,
      box with lightning,
      brick with exclamation mark,
      inverter battery with bolt,
    ]
  messages:
    [
      HV critical error,
      HV critical alert,
      high voltage critical error,
      high voltage alert,
      critical alert contact service centre,
      HV,
      HV!,
      check high voltage battery,
      traction battery malfunction,
      power battery fault,
      battery fault stop safely,
      stop vehicle and check battery,
      evacuate immediately,
      critical battery malfunction,
    ]
  symptoms:
    [
      charge dropped suddenly,
      battery percentage jumping,
      sudden SOC drop,
      EV stopped on highway,
      went into neutral by itself,
      battery hit from below,
      EV died with charge left,
    ]
  hindi:
    [
      ईवी बैटरी खराब,
      बड़ी बैटरी खराब,
      मेन बैटरी,
      हाई वोल्टेज बैटरी,
      बैटरी पैक,
      एचवी एरर,
      एचवी क्रिटिकल,
      बैटरी पर बिजली,
      चार्ज अचानक गिरा,
      हाइब्रिड बैटरी खराब,
    ]
  romanHindi:
    [
      ev battery kharab,
      badi battery kharab,
      main battery kharab,
      ev betri kharab,
      battery pack me dikkat,
      battery par bijli,
      charge achanak gira,
      charge ekdum kam,
      hybrid battery kharab,
    ]
