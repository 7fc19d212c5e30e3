powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber]
manualHint: ESP OFF / ESC OFF indicator light
lookAlikes: [stability-control, traction-control-off]
states:
  - id: stability-control-off
    severity: info
    color: amber
    name:
      en: Skid control off
      hi: स्किड कंट्रोल बंद
    summary:
      en: Press the button with this symbol to switch skid control back on.
      hi: इसी निशान वाला बटन दबाकर स्किड कंट्रोल फिर चालू करें।
    meaning:
      en: Stability control (ESP or ESC) is switched off, so it will not help in a skid. Its button is easy to press by mistake. Low range (4L) and some off-road modes also turn it off.
      hi: स्टेबिलिटी कंट्रोल (ESP या ESC) बंद है, इसलिए गाड़ी फिसलने पर वह मदद नहीं करेगा। इसका बटन अक्सर गलती से दब जाता है। लो रेंज (4L) और कुछ ऑफ़-रोड मोड में भी यह बंद हो जाता है।
    steps:
      - en: Press the button, usually near the steering wheel, and see the lamp go out. If it is a touchscreen setting, park first.
        hi: बटन दबाएँ, जो अक्सर स्टीयरिंग के पास होता है, और देखें कि बत्ती बुझ गई। सेटिंग टचस्क्रीन में हो तो पहले गाड़ी खड़ी करें।
      - en: Keep it off only to get out of mud, sand or snow.
        hi: इसे सिर्फ़ कीचड़, रेत या बर्फ़ से निकलने के लिए बंद रखें।
      - en: If the lamp stays lit after a restart in the normal drive mode, the system may be faulty. Take bends slowly and get it checked today.
        hi: नॉर्मल ड्राइव मोड में दोबारा स्टार्ट करने पर भी बत्ती जले तो सिस्टम खराब हो सकता है। मोड़ धीरे लें और आज ही जाँच कराएँ।
keywords:
  names:
    [
      ESP off,
      ESC off,
      stability control off,
      traction control off,
      VSC off,
      VSA off,
      VDC off,
      DSC off,
      anti skid off,
      ESP button,
    ]
  shapes:
    [
      skidding car with OFF,
      car with wavy lines OFF,
      car with skid marks OFF,
      car with squiggly lines OFF,
      sliding car OFF,
      car with OFF written,
      slippery road OFF,
      zigzag OFF,
    ]
  messages:
    [
      ESP deactivated,
      ESC switched off,
      traction and stability control disabled,
      stability control disabled,
      VSC turned off,
    ]
  symptoms: [pressed skid button by mistake, ESP not turning on, ESP off in 4L]
  hindi: [ईएसपी बंद, ईएसपी ऑफ, ईएससी बंद, फिसलती गाड़ी ऑफ, गाड़ी के नीचे ऑफ, स्टेबिलिटी कंट्रोल बंद]
  romanHindi:
    [
      esp band,
      esc band,
      fisalti gadi off,
      phisalti gaadi off,
      gadi ke niche off likha,
      tedhi line off,
    ]
