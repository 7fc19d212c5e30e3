powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, red, white]
manualHint: Over speed or speed limit warning
lookAlikes: [traffic-sign, speed-limiter]
states:
  - id: overspeed
    severity: info
    color: amber
    name:
      en: Speed alert
      hi: तेज़ रफ़्तार अलर्ट
    summary:
      en: Slow down. The alert ends when your speed drops.
      hi: रफ़्तार कम करें। रफ़्तार घटने पर अलर्ट बंद हो जाएगा।
    meaning:
      en: Newer cars in India chime now and then above 80 km/h. Above 120 km/h the beeping is more urgent, often non-stop, and the lamp may flash. It is not a fault.
      hi: भारत की नई गाड़ियों में 80 km/h से ऊपर बीच-बीच में बीप बजती है। 120 km/h से ऊपर बीप ज़्यादा, अक्सर लगातार बजती है, और बत्ती जल-बुझ सकती है। यह खराबी नहीं है।
    steps:
      - en: Ease off the accelerator and slow down smoothly. You may need to go a little below 80 km/h to clear it.
        hi: एक्सेलरेटर से पैर हल्का करें और आराम से रफ़्तार घटाएँ। अलर्ट हटाने के लिए 80 km/h से थोड़ा नीचे आना पड़ सकता है।
      - en: Follow the speed limit on the road signs. It can be much lower than the speed that sets off this alert.
        hi: सड़क के बोर्ड पर लिखी स्पीड लिमिट मानें। वह इस अलर्ट वाली रफ़्तार से काफ़ी कम हो सकती है।
      - en: If beeping goes on at low speed, look for another lamp, such as a seat belt, an open door or the handbrake.
        hi: कम रफ़्तार पर भी बीप बजती रहे, तो देखें कि कोई और बत्ती तो नहीं जल रही, जैसे सीट बेल्ट, खुला दरवाज़ा या हैंडब्रेक।
keywords:
  names:
    [
      overspeed,
      over speed,
      speed alert,
      speed alarm,
      speed beep,
      speed chime,
      speed buzzer,
      high speed alert,
      speed limit,
      overspeeding,
      speeding,
      speed reminder,
    ]
  shapes:
    [80 in circle, 120 in circle, number in circle, number in ring, '80', '120', eighty, one twenty]
  messages:
    [
      80 km/h,
      120 km/h,
      80 kmph,
      120 kmph,
      reduce speed,
      slow down,
      speed limit exceeded,
      over speed detected,
      speed above 80,
      speed above 120,
    ]
  symptoms:
    [
      beep at 80,
      beep at 120,
      continuous beep at high speed,
      beeping on highway,
      beep every two minutes,
      chime when driving fast,
      beep at 100,
      beep stops when I slow down,
      beeping on expressway,
      driving too fast,
    ]
  hindi:
    [
      ओवरस्पीड,
      तेज़ रफ़्तार,
      स्पीड अलर्ट,
      स्पीड लिमिट,
      80 पर बीप,
      120 पर बीप,
      गोले में 80,
      गोले में 120,
      अस्सी,
      तेज़ चलाने पर बीप,
      स्पीड ज़्यादा,
    ]
  romanHindi:
    [
      tez raftar,
      tej raftaar,
      80 par beep,
      80 pe awaz,
      120 pe beep,
      gole me 80,
      gole me 120,
      assi ki speed,
      tez chalane par beep,
      speed jyada,
      speed zyada,
    ]
