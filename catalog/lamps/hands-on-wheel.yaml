powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red, amber, white]
manualHint: Hands-off warning
lookAlikes: [lane-assist, power-steering]
states:
  - id: hands-on-wheel
    severity: info
    color: red
    name:
      en: Hold the wheel
      hi: स्टीयरिंग पकड़ें
    summary:
      en: Put both hands on the steering wheel now.
      hi: अभी दोनों हाथों से स्टीयरिंग पकड़ें।
    stopIf:
      en: the steering feels heavy, or a red steering wheel with (!) stays lit.
      hi: स्टीयरिंग भारी लगे, या स्टीयरिंग का लाल निशान (!) के साथ जलता रहे।
    never:
      en: Never hang a bottle or weight on the wheel to silence it. The car cannot drive itself.
      hi: अलर्ट बंद करने के लिए स्टीयरिंग पर बोतल या वज़न कभी न लटकाएँ। गाड़ी अपने आप नहीं चल सकती।
    meaning:
      en: Lane assist cannot feel your hands on the wheel. If you ignore it, the steering help switches off, and some cars slow down. A very light grip on a straight road can also set it off.
      hi: लेन असिस्ट को स्टीयरिंग पर आपके हाथ महसूस नहीं हो रहे। ध्यान न देने पर स्टीयरिंग की मदद बंद हो जाती है, और कुछ गाड़ियाँ धीमी हो जाती हैं। सीधी सड़क पर बहुत हल्की पकड़ से भी यह अलर्ट आ सकता है।
    steps:
      - en: Hold the wheel firmly and steer yourself. The alert should clear in a moment.
        hi: स्टीयरिंग ठीक से पकड़ें और खुद चलाएँ। अलर्ट पल भर में हट जाना चाहिए।
      - en: If your hands slipped because you are sleepy, park in a safe place and rest.
        hi: नींद की वजह से हाथ छूटे हों, तो सुरक्षित जगह गाड़ी लगाकर आराम करें।
      - en: A wheel with an exclamation mark that stays lit is the power steering lamp. If the steering feels heavy, stop safely.
        hi: स्टीयरिंग के साथ (!) का निशान जलता रहे, तो वह पावर स्टीयरिंग की बत्ती है। स्टीयरिंग भारी लगे, तो सुरक्षित जगह रुकें।
keywords:
  names:
    [
      hands on wheel,
      hands off,
      hands off detection,
      hold the wheel,
      hands off alert,
      takeover request,
    ]
  shapes:
    [
      steering wheel with hands,
      two hands on wheel,
      hands holding circle,
      hands on steering,
      hands gripping ring,
    ]
  messages:
    [
      keep hands on steering wheel,
      hold steering wheel,
      take over steering,
      place hands on wheel,
      steering required,
      please take over,
      driver take control,
    ]
  symptoms: [beeps when I leave the wheel, beeps when hands removed, keeps asking to hold wheel]
  hindi: [स्टीयरिंग पर हाथ, स्टीयरिंग पकड़ें, दो हाथ, हाथ हटाने पर बीप, हैंडल पर हाथ]
  romanHindi:
    [
      steering par hath,
      steering pe haath,
      steering pakdo,
      do hath,
      hath hatane par beep,
      handle par haath,
    ]
