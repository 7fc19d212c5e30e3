powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, white]
manualHint: Rain-sensing wiper indicator
lookAlikes: [washer-fluid]
states:
  - id: auto-wipers
    severity: info
    color: green
    name:
      en: Auto wipers on
      hi: ऑटो वाइपर चालू
    summary:
      en: The wipers will start by themselves when the glass gets wet.
      hi: शीशा गीला होते ही वाइपर खुद चल पड़ेंगे।
    meaning:
      en: The wiper lever is at AUTO. A sensor near the inside mirror detects rain and sets the wiper speed.
      hi: वाइपर का लीवर AUTO पर है। अंदर वाले मिरर के पास लगा सेंसर बारिश पहचानकर वाइपर की रफ़्तार तय करता है।
    steps:
      - en: Move the lever to OFF before a car wash or before anyone wipes the glass. The wipers can start suddenly and trap fingers.
        hi: धुलाई से पहले, या किसी के शीशा पोंछने से पहले, लीवर OFF पर करें। वाइपर अचानक चल सकते हैं और उँगलियाँ दब सकती हैं।
      - en: If they are too slow for a downpour, choose the fast speed with the lever yourself.
        hi: तेज़ बारिश में ये धीमे पड़ें, तो लीवर से खुद तेज़ रफ़्तार चुनें।
keywords:
  names:
    [
      auto wipers,
      automatic wipers,
      rain sensing wipers,
      rain sensor,
      wiper,
      wiper auto mode,
      windscreen wiper,
    ]
  shapes:
    [
      wiper with AUTO,
      windscreen with wiper,
      wiper with raindrops,
      wiper with A,
      hand fan with stick,
    ]
  messages: [auto wiper on, rain sensor active, automatic wiping on]
  symptoms: [wipers start by themselves, wipers moving without rain, wiper speed changes]
  hindi: [ऑटो वाइपर, वाइपर, रेन सेंसर, वाइपर अपने आप चलता है, शीशे पर बूँदें]
  romanHindi: [viper, auto viper, waipar, wiper apne aap, barish ka sensor, sheeshe par boond]
