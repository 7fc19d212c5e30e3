powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, white]
manualHint: Speed limiter indicator
lookAlikes: [overspeed, cruise-control]
states:
  - id: speed-limiter
    severity: info
    color: green
    name:
      en: Speed limiter on
      hi: स्पीड लिमिटर चालू
    summary:
      en: The car is held to a set top speed. Check it before you overtake.
      hi: गाड़ी की रफ़्तार की लिमिट सेट है। ओवरटेक करने से पहले उसे देख लें।
    meaning:
      en: The accelerator stops adding speed at the limit shown on the display. It can feel like lost power, but it is not a fault. The number may flash if you go over it.
      hi: डिस्प्ले पर दिख रही लिमिट के बाद एक्सेलरेटर से रफ़्तार नहीं बढ़ती। लग सकता है कि पिकअप चला गया, पर यह खराबी नहीं है। लिमिट पार होने पर नंबर जल-बुझ सकता है।
    steps:
      - en: Change the limit with the + and - switch on the steering wheel. Press the LIM or cruise button to switch it off.
        hi: स्टीयरिंग के + और - स्विच से लिमिट बदलें। बंद करने के लिए LIM या क्रूज़ का बटन दबाएँ।
      - en: Use the brake on a downhill road. The car can roll faster than the limit.
        hi: ढलान पर ब्रेक का इस्तेमाल करें। गाड़ी लुढ़ककर लिमिट से तेज़ जा सकती है।
      - en: In an emergency, pressing the accelerator fully overrides it on most cars. This does not work on a taxi's fixed speed governor.
        hi: इमरजेंसी में एक्सेलरेटर पूरा दबाने से ज़्यादातर गाड़ियों में लिमिट हट जाती है। टैक्सी में लगे पक्के स्पीड गवर्नर पर यह काम नहीं करता।
keywords:
  names:
    [
      speed limiter,
      limiter,
      manual speed limit assist,
      MSLA,
      ASL,
      adjustable speed limiter,
      speed governor,
      speed cap,
      speed lock,
    ]
  shapes: [speedometer with mark, dial with line, meter with LIM, gauge with bar]
  messages: [LIM, LIMIT, limiter on, speed limit set, limiter off]
  symptoms: [not going above set speed, speed stuck at limit, top speed locked]
  hindi: [स्पीड लिमिटर, लिमिट, स्पीड लॉक, स्पीड गवर्नर, रफ़्तार की हद, स्पीड बँधी है]
  romanHindi: [speed bandhi hai, speed lock ho gayi, limit lagi hai, raftar ki had, spid limiter]
