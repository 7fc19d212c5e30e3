powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, white, amber]
manualHint: Adaptive or smart cruise control indicator
lookAlikes: [forward-collision, ignition-mode, cruise-control]
question:
  en: What colour is it?
  hi: बत्ती किस रंग की है?
states:
  - id: adaptive-cruise
    severity: info
    color: green
    name:
      en: Adaptive cruise
      hi: अडैप्टिव क्रूज़
    badge:
      en: green, white
      hi: हरी, सफ़ेद
    answer:
      en: Green or white
      hi: हरी या सफ़ेद
    stateKeywords: [set, active, standby, चालू, chalu]
    summary:
      en: Watch the road and stay ready to brake. Braking cancels it.
      hi: सड़क पर नज़र रखें और ब्रेक के लिए तैयार रहें। ब्रेक दबाते ही यह हट जाता है।
    never:
      en: Never trust it to stop for a parked truck, a bike, a person or cattle.
      hi: खड़े ट्रक, बाइक, इंसान या जानवर के लिए यह रुक जाएगा, ऐसा भरोसा कभी न करें।
    meaning:
      en: The car holds your set speed and slows to follow the vehicle ahead. On most cars, white means ready and green means working. It speeds up again when the lane ahead looks empty.
      hi: गाड़ी आपकी सेट की हुई रफ़्तार पर चलती है और आगे वाली गाड़ी के हिसाब से धीमी होती है। ज़्यादातर गाड़ियों में सफ़ेद मतलब तैयार, हरी मतलब चालू। आगे लेन खाली लगते ही यह फिर रफ़्तार पकड़ लेती है।
    steps:
      - en: Choose a long gap with the distance button on the steering wheel.
        hi: स्टीयरिंग पर दूरी वाले बटन से ज़्यादा दूरी चुनें।
      - en: Switch it off in city traffic, heavy rain and fog, on ghat roads, and before toll plazas.
        hi: शहर के ट्रैफ़िक, तेज़ बारिश, कोहरे, घाट की सड़कों पर और टोल प्लाज़ा से पहले इसे बंद कर दें।
      - en: If the symbol turns yellow, it is no longer keeping the gap. Control the speed yourself at once.
        hi: निशान पीला हो जाए, तो यह अब दूरी नहीं रख रहा। रफ़्तार तुरंत खुद सँभालें।
  - id: adaptive-cruise-fault
    severity: caution
    color: amber
    name:
      en: Smart cruise fault
      hi: अडैप्टिव क्रूज़ खराब
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow, or with !
      hi: पीली, या ! के साथ
    stateKeywords: [fault, malfunction, check, not working, unavailable, खराब, kharab]
    summary:
      en: Control the speed and gap yourself. If it stays, get it checked this week.
      hi: रफ़्तार और दूरी खुद सँभालें। बत्ती जलती रहे तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the car speeds up or brakes by itself with cruise off, or the red brake lamp lights.
      hi: क्रूज़ बंद होने पर भी गाड़ी खुद रफ़्तार पकड़े या ब्रेक लगाए, या ब्रेक की लाल बत्ती जले।
    meaning:
      en: Adaptive cruise has stopped working and will not slow for the vehicle ahead. Its radar or camera is blocked by dirt or weather, or has a fault. Automatic emergency braking may be off too.
      hi: अडैप्टिव क्रूज़ ने काम करना बंद कर दिया है और आगे वाली गाड़ी के लिए रफ़्तार कम नहीं करेगा। उसका रडार या कैमरा गंदगी या मौसम से ढका है, या खराब है। ऑटो इमरजेंसी ब्रेकिंग भी बंद हो सकती है।
    steps:
      - en: Switch cruise off and drive with the pedals.
        hi: क्रूज़ बंद करें और पेडल से गाड़ी चलाएँ।
      - en: At a safe place, switch the car off. Wipe the radar cover in the front grille or bumper, and the top of the windscreen.
        hi: सुरक्षित जगह गाड़ी बंद करें। आगे की ग्रिल या बंपर में लगा रडार का कवर और आगे के शीशे का ऊपरी हिस्सा पोंछें।
      - en: In heavy rain or fog, leave it off. Try it again only when the weather has cleared and the yellow lamp is out.
        hi: तेज़ बारिश या कोहरे में इसे बंद रहने दें। मौसम साफ़ होने और पीली बत्ती बुझने पर ही इसे दोबारा चालू करें।
      - en: If it stays or keeps returning, ask the workshop to check the radar and its alignment within a week. Even a small bumper knock can shift it.
        hi: बत्ती जलती रहे या बार-बार आए, तो एक हफ़्ते के अंदर वर्कशॉप में रडार और उसके अलाइनमेंट की जाँच कराएँ। बंपर की हल्की टक्कर से भी वह खिसक सकता है।
keywords:
  names:
    [
      adaptive cruise,
      adaptive cruise control,
      ACC,
      smart cruise control,
      SCC,
      radar cruise,
      DRCC,
      intelligent cruise,
      traffic jam assist,
      low speed follow,
      following distance,
      ADAS,
    ]
  shapes:
    [
      car with speedometer,
      car with dial and arrow,
      car above meter,
      car with bars,
      car with lines behind,
      car and clock,
    ]
  messages:
    [
      ACC not available,
      ACC deactivated,
      check smart cruise control system,
      smart cruise control cancelled,
      smart cruise conditions not met,
      radar cruise unavailable,
    ]
  symptoms: [follows car ahead, slows behind other cars, cruise not keeping distance]
  hindi: [अडैप्टिव क्रूज़, स्मार्ट क्रूज़, गाड़ी और मीटर, रडार क्रूज़, अपने आप दूरी रखना]
  romanHindi:
    [gadi aur meter, gaadi ke sath speedometer, adaptiv cruz, apne aap doori, smart cruise kharab]
