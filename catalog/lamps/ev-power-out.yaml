powertrains: [ev]
prevalence: some
colors: [green, blue]
manualHint: Vehicle to load (V2L) indicator
lookAlikes: [ev-charging, ev-plug-connected]
states:
  - id: ev-power-out
    severity: info
    color: green
    name:
      en: Power out (V2L)
      hi: बिजली दे रही है (V2L)
    summary:
      en: The car is supplying power. Unplug outside cables before you drive.
      hi: गाड़ी बिजली दे रही है। चलाने से पहले बाहर लगी केबल निकालें।
    never:
      en: Never feed this power into a wall socket of your house.
      hi: यह बिजली घर की दीवार के सॉकेट में कभी न जोड़ें।
    meaning:
      en: The drive battery is running an appliance or charging another car. This uses up range. The supply stops at the charge limit that is set, or if the load is too high.
      hi: बड़ी बैटरी से कोई सामान चल रहा है या दूसरी गाड़ी चार्ज हो रही है। इससे रेंज घटती है। चार्ज तय लिमिट तक गिरने पर, या लोड ज़्यादा होने पर, बिजली बंद हो जाती है।
    steps:
      - en: Set the limit on the car's screen so that enough charge is left to reach a charger.
        hi: गाड़ी की स्क्रीन पर लिमिट ऐसी रखें कि चार्जर तक पहुँचने लायक चार्ज बचे।
      - en: Keep the adapter dry and stay within the load printed on it. It can give a shock like a socket at home.
        hi: अडैप्टर सूखा रखें और उस पर लिखे लोड के अंदर रहें। इससे घर के सॉकेट जैसा करंट लग सकता है।
keywords:
  names:
    [
      vehicle to load,
      vehicle to vehicle,
      power out,
      external discharge,
      reverse charging,
      supplying power,
      V2L adapter,
      power bank mode,
    ]
  shapes: [plug with V2L, car with plug and arrow, plug with outward arrow, car with socket]
  messages: [V2L, V2V, VTOL, discharging, V2L active]
  symptoms: [running appliance from car, using car in power cut, charging another car]
  hindi: [गाड़ी से बिजली, वी टू एल, प्लग और तीर, गाड़ी से पंखा चलाना]
  romanHindi: [gadi se bijli, gaadi se power, v to l, plug aur teer]
