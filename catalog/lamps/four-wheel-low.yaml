powertrains: [petrol, diesel]
prevalence: some
colors: [green, amber]
manualHint: 4WD low range indicator
lookAlikes: [four-wheel-drive, four-wheel-fault]
question:
  en: Is it steady or flashing?
  hi: लगातार जल रही है या जल-बुझ रही है?
states:
  - id: four-wheel-low
    severity: info
    color: green
    name:
      en: 4WD low range
      hi: 4WD लो रेंज
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid]
    summary:
      en: Go slowly. Shift out of 4L before you join a normal road.
      hi: धीरे चलें। आम सड़क पर आने से पहले 4L हटा दें।
    stopIf:
      en: it flashes, or you hear grinding from under the car.
      hi: बत्ती जले-बुझे, या गाड़ी के नीचे से घिसने की आवाज़ आए।
    never:
      en: Never drive fast in 4L.
      hi: 4L में गाड़ी कभी तेज़ न चलाएँ।
    meaning:
      en: Low range gives the most pull at crawling speed, for deep mud, rocks and very steep tracks. Many cars switch off stability control (ESP) while it is on.
      hi: लो रेंज रेंगने की रफ़्तार पर सबसे ज़्यादा ताकत देती है, गहरे कीचड़, पत्थरों और बहुत खड़े रास्तों के लिए। इसके रहते कई गाड़ियाँ स्टेबिलिटी कंट्रोल (ESP) बंद कर देती हैं।
    steps:
      - en: To leave 4L, halt and hold the brake. Select N, or press the clutch fully, then move the lever or knob to 4H.
        hi: 4L हटाने के लिए रुकें और ब्रेक दबाए रखें। गियर N में डालें या क्लच पूरा दबाएँ, फिर लीवर या नॉब 4H पर करें।
      - en: If the light flashes, the shift has not finished and the car can roll. Keep the brake on and shift again.
        hi: बत्ती जले-बुझे तो बदलाव पूरा नहीं हुआ और गाड़ी लुढ़क सकती है। ब्रेक दबाए रखें और दोबारा बदलें।
  - id: four-wheel-low-flashing
    severity: stop
    color: green
    flashing: true
    name:
      en: 4L not engaged
      hi: 4L नहीं लगा
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing
      hi: जल-बुझ रही है
    stateKeywords: [flashing, blinking]
    summary:
      en: Put the handbrake on. Until the shift finishes, the car can roll even in P.
      hi: हैंडब्रेक लगाएँ। बदलाव पूरा होने तक गाड़ी P में भी लुढ़क सकती है।
    never:
      en: Never force the lever, or shift into or out of 4L at speed.
      hi: लीवर पर कभी ज़ोर न लगाएँ, न रफ़्तार में 4L लगाएँ या हटाएँ।
    meaning:
      en: The shift into or out of low range has not finished. The wheels may not be connected to the gearbox. Most cars must stand still to finish it.
      hi: लो रेंज लगाने या हटाने का काम पूरा नहीं हुआ। हो सकता है पहिए गियरबॉक्स से जुड़े न हों। ज़्यादातर गाड़ियों में यह खड़ी गाड़ी में ही पूरा होता है।
    steps:
      - en: Set the handbrake, hold the foot brake and turn on the hazard lights. Select P or neutral, then start the engine again.
        hi: हैंडब्रेक लगाएँ, पैर का ब्रेक दबाए रखें और हैज़र्ड लाइट जलाएँ। गियर P या न्यूट्रल में डालें, फिर इंजन दोबारा स्टार्ट करें।
      - en: Select N, or press the clutch fully. Move the lever or knob to 4H and wait. If you need 4L, select it again.
        hi: गियर N में डालें या क्लच पूरा दबाएँ। लीवर या नॉब 4H पर करके रुकें। 4L चाहिए तो उसे दोबारा लगाएँ।
      - en: Still flashing? On level ground only, move the car a little forward or back, halt and try again.
        hi: अब भी जल-बुझ रही है? सिर्फ़ समतल जगह पर गाड़ी थोड़ी आगे या पीछे करें, रुकें और फिर कोशिश करें।
      - en: Drive on once the light is steady or off. If it keeps flashing, leave the handbrake on and call the roadside helpline. Let nobody stand downhill of the car.
        hi: बत्ती लगातार जलने लगे या बुझ जाए तो आगे चलें। जलती-बुझती रहे तो हैंडब्रेक लगा रहने दें और रोडसाइड हेल्पलाइन को फ़ोन करें। ढलान पर गाड़ी से नीचे की तरफ़ किसी को खड़ा न होने दें।
keywords:
  names:
    [low range, 4WD low, four wheel low, 4x4 low, 4 low, low ratio, crawler gear, transfer lever]
  shapes: [4 and L, four wheels with LO, chassis with 4L]
  messages: [4L, 4LO, L4, 4 LO, 4LLc]
  symptoms: [stuck in 4L, 4L not engaging, very slow after off roading, small gear lever stuck]
  hindi: [लो रेंज, फोर लो, फोर एल, छोटा गियर लीवर, 4L नहीं निकल रहा]
  romanHindi:
    [for lo, chota gear lever, chhota lever atak gaya, 4L nahi nikal raha, 4L nahi lag raha]
