powertrains: [petrol, diesel]
prevalence: some
colors: [blue, green]
manualHint: Low engine coolant temperature light
lookAlikes: [coolant-hot, frost-warning]
question:
  en: Does it go out as the engine warms up?
  hi: क्या इंजन गरम होने पर यह बुझ जाती है?
states:
  - id: coolant-cold
    severity: info
    color: blue
    name:
      en: Engine still cold
      hi: इंजन अभी ठंडा
    badge:
      en: cold start
      hi: ठंडा स्टार्ट
    answer:
      en: Yes, or I just started
      hi: हाँ, या अभी स्टार्ट की है
    stateKeywords: [morning, cold start, goes off, subah, सुबह]
    summary:
      en: Drive gently until the blue or green lamp goes out.
      hi: नीली या हरी बत्ती बुझने तक आराम से चलाएँ।
    stopIf:
      en: the thermometer turns red. That means the engine is too hot.
      hi: थर्मामीटर लाल हो जाए। उसका मतलब इंजन बहुत गरम है।
    meaning:
      en: The engine has not warmed up yet. This is normal after the car has stood for a while, and it lasts longer in winter.
      hi: इंजन अभी गरम नहीं हुआ है। गाड़ी कुछ देर खड़ी रहने के बाद यह आम बात है, और सर्दी में बत्ती ज़्यादा देर जलती है।
    steps:
      - en: You can drive off without waiting. Avoid racing the engine until the lamp goes out.
        hi: बिना इंतज़ार किए चल सकते हैं। बत्ती बुझने तक इंजन को ज़्यादा रेस न दें।
      - en: If it flashes, or is still lit after a long drive, have a workshop check it in a day or two.
        hi: बत्ती जले-बुझे, या लंबा चलने के बाद भी जली रहे, तो एक-दो दिन में वर्कशॉप में दिखाएँ।
  - id: coolant-cold-fault
    severity: caution
    color: blue
    flashing: true
    name:
      en: Sensor fault
      hi: सेंसर में गड़बड़
    badge:
      en: not clearing
      hi: बुझती नहीं
    answer:
      en: No, stays on or flashes
      hi: नहीं, जली रहती या जलती-बुझती है
    stateKeywords: [stays on, always on, not going off, sensor, thermostat]
    summary:
      en: Drive gently. Get the temperature sensor checked in a day or two.
      hi: आराम से चलाएँ। एक-दो दिन में टेंपरेचर सेंसर की जाँच कराएँ।
    stopIf:
      en: the thermometer turns red, or you see steam or leaking coolant.
      hi: थर्मामीटर लाल हो जाए, या भाप या कूलेंट का लीक दिखे।
    never:
      en: Never open the radiator cap until the engine is fully cold. It can be hot with this lamp lit.
      hi: इंजन पूरा ठंडा होने से पहले रेडिएटर का ढक्कन कभी न खोलें। यह बत्ती जली हो तब भी इंजन गरम हो सकता है।
    meaning:
      en: A blue or green lamp that flashes, or stays on in a warm engine, points to a fault. It may be the temperature sensor or the thermostat, the valve that controls engine heat. With a bad sensor, the car may not warn you of overheating.
      hi: नीली या हरी बत्ती जले-बुझे, या इंजन गरम होने पर भी जली रहे, तो कोई खराबी है। यह टेंपरेचर सेंसर में हो सकती है या थर्मोस्टैट में, जो इंजन की गरमी संभालने वाला वाल्व है। सेंसर खराब हो तो हो सकता है गाड़ी ओवरहीट की चेतावनी न दे।
    steps:
      - en: Keep trips short. Avoid ghat roads, long jams and heavy loads until it is checked.
        hi: छोटे सफ़र ही करें। जाँच होने तक घाट की सड़कों, लंबे जाम और भारी वज़न से बचें।
      - en: When the engine is fully cold, look at the coolant tank. If it is below the lower mark, top up before you drive.
        hi: इंजन पूरा ठंडा हो तब कूलेंट की टंकी देखें। नीचे के निशान से कम हो, तो चलने से पहले कूलेंट डालें।
      - en: Ask the workshop to test the coolant temperature sensor, its wiring and the thermostat.
        hi: वर्कशॉप में कूलेंट टेंपरेचर सेंसर, उसकी वायरिंग और थर्मोस्टैट की जाँच कराएँ।
keywords:
  names:
    [
      cold engine,
      engine cold,
      low coolant temperature,
      low temperature,
      engine temperature,
      coolant temperature,
      warm up,
      thermostat,
      temperature sensor,
    ]
  shapes:
    [
      thermometer,
      thermometer in water,
      thermometer with waves,
      key in water,
      sailboat,
      boat,
      ship on water,
      flag in water,
      anchor,
      thermometer with C,
    ]
  messages: [COOL, COLD, C, engine warming up]
  symptoms:
    [
      morning start,
      first start of the day,
      goes off after few minutes,
      winter morning,
      engine not warming up,
    ]
  hindi: [इंजन ठंडा, थर्मामीटर, पानी में थर्मामीटर, पानी में चाबी, नाव, सुबह स्टार्ट, कम तापमान, टेंपरेचर]
  romanHindi:
    [
      engine thanda,
      thanda injan,
      gadi thandi,
      subah start,
      pani me thermometer,
      pani me chabi,
      naav,
      kam tapman,
    ]
