powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber]
manualHint: ESP / ESC warning light
lookAlikes: [stability-control-off, traction-control-off, epc, lane-assist]
question:
  en: Is it flashing or steady?
  hi: जल-बुझ रही है या लगातार जल रही है?
states:
  - id: stability-control-flashing
    severity: info
    color: amber
    flashing: true
    name:
      en: Tyres slipping
      hi: टायर फिसल रहे हैं
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashes, then goes out
      hi: जल-बुझकर बंद हो जाती है
    stateKeywords:
      [
        flashing,
        blinking,
        flickers,
        rain,
        wet,
        mud,
        slippery,
        wheelspin,
        जल-बुझ,
        कीचड़,
        jal bujh,
        kichad,
        barish,
      ]
    summary:
      en: Ease off the accelerator and steer smoothly. The tyres are losing grip.
      hi: एक्सेलरेटर ढीला करें और स्टीयरिंग आराम से घुमाएँ। टायरों की पकड़ छूट रही है।
    meaning:
      en: Stability control (ESP or ESC) is braking a wheel or cutting power to prevent a skid. A buzzing sound or a brief loss of pickup is normal while it works.
      hi: स्टेबिलिटी कंट्रोल (ESP या ESC) गाड़ी को फिसलने से बचाने के लिए किसी पहिये पर ब्रेक लगा रहा है या ताक़त घटा रहा है। इस दौरान घर्र-घर्र की आवाज़ या पल भर पिकअप घटना आम बात है।
    steps:
      - en: Slow down for water, mud, gravel or ice. The system cannot save a car that is going too fast.
        hi: पानी, कीचड़, बजरी या बर्फ़ पर रफ़्तार कम करें। गाड़ी बहुत तेज़ हो तो यह सिस्टम नहीं बचा सकता।
      - en: If it flashes often on dry, smooth roads, have the tyres and wheel sensors checked in the next day or two.
        hi: सूखी, अच्छी सड़क पर भी बार-बार जले-बुझे तो एक-दो दिन में टायर और पहियों के सेंसर जँचवाएँ।
      - en: If it stops flashing and stays lit, the system has a fault. Drive gently and get it checked today.
        hi: जलना-बुझना छोड़कर लगातार जलने लगे तो सिस्टम में खराबी है। आराम से चलाएँ और आज ही जाँच कराएँ।
  - id: stability-control
    severity: caution
    color: amber
    name:
      en: Skid control fault
      hi: स्किड कंट्रोल खराब
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid, stays on, fault, malfunction, service, check, लगातार, lagatar]
    summary:
      en: Take bends and wet roads slowly. Get it checked today.
      hi: मोड़ और गीली सड़क पर धीरे चलें। आज ही जाँच कराएँ।
    stopIf:
      en: the red (!) is lit with the handbrake off, the steering becomes heavy, or the car brakes or pulls by itself.
      hi: हैंडब्रेक हटा होने पर भी लाल (!) जले, स्टीयरिंग भारी हो जाए, या गाड़ी अपने आप ब्रेक लगाए या एक तरफ़ खिंचे।
    meaning:
      en: Stability control (ESP or ESC) has a fault, so it may not stop a skid. Ordinary braking and steering should still work. Traction control and hill hold may be off too.
      hi: स्टेबिलिटी कंट्रोल (ESP या ESC) में खराबी है, इसलिए हो सकता है वह फिसलती गाड़ी को न सँभाले। आम ब्रेक और स्टीयरिंग काम करने चाहिए। ट्रैक्शन कंट्रोल और हिल होल्ड भी बंद हो सकते हैं।
    steps:
      - en: Slow down before bends, leave a long gap and avoid sudden lane changes.
        hi: मोड़ से पहले रफ़्तार घटाएँ, आगे ज़्यादा दूरी रखें और अचानक लेन बदलने से बचें।
      - en: Use the handbrake to move off on a slope. The car may roll back.
        hi: चढ़ाई पर गाड़ी उठाते समय हैंडब्रेक की मदद लें। गाड़ी पीछे लुढ़क सकती है।
      - en: Park somewhere safe, switch off and start again. After a battery change, the lamp may clear only after a short drive.
        hi: सुरक्षित जगह रुकें, गाड़ी बंद करके फिर स्टार्ट करें। बैटरी बदली हो तो हो सकता है बत्ती थोड़ा चलने के बाद ही बुझे।
      - en: If it stays lit or comes back, go to a workshop today. A restart can clear the lamp, but it repairs nothing.
        hi: बत्ती जलती रहे या फिर आए तो आज ही वर्कशॉप जाएँ। दोबारा स्टार्ट करने से बत्ती बुझ सकती है, पर खराबी ठीक नहीं होती।
      - en: Ask for a scan of the wheel and steering sensors. Mention any wheel alignment, new tyres, deep water or signs of rats.
        hi: पहियों और स्टीयरिंग के सेंसर का स्कैन कराएँ। अलाइनमेंट हुआ हो, नए टायर लगे हों, गहरे पानी से निकले हों या चूहों के निशान हों तो बताएँ।
keywords:
  names:
    [
      ESP,
      ESC,
      stability control,
      traction control,
      electronic stability program,
      VSC,
      VSA,
      VDC,
      DSC,
      TCS,
      ASR,
      skid control,
      anti skid,
      slip indicator,
      traction,
      steering angle sensor,
    ]
  shapes:
    [
      car with wavy lines,
      skidding car,
      car with skid marks,
      car with squiggly lines,
      sliding car,
      slippery road,
      car with zigzag,
      car with snakes,
      two S under car,
      car with curvy tracks,
      swerving car,
      drunk car,
      dancing car,
      drifting car,
      car with legs,
      car on waves,
      car with tails,
      tilted car,
    ]
  messages:
    [
      check ESP,
      check ESC,
      service ESP,
      ESP system needs to be checked,
      ESP fault,
      ESC error,
      ESP malfunction,
      check VSC system,
      vehicle stability assist problem,
      stabilisation control,
      traction control fault,
    ]
  symptoms:
    [
      car skidding,
      car slipping,
      wheels spinning,
      wheelspin,
      losing grip,
      sliding in rain,
      slipping in mud,
      wet road,
      power cuts on turns,
      on sharp turn,
      buzzing on gravel,
      after wheel alignment,
    ]
  hindi:
    [
      फिसलती गाड़ी,
      गाड़ी फिसल रही,
      गाड़ी के नीचे लहर,
      लहराती गाड़ी,
      टेढ़ी मेढ़ी लाइन,
      साँप जैसी लाइन,
      फिसलन,
      ईएसपी,
      ईएससी,
      ट्रैक्शन कंट्रोल,
      स्टेबिलिटी कंट्रोल,
      स्किड,
      पहिया स्लिप,
    ]
  romanHindi:
    [
      fisalti gadi,
      phisalti gaadi,
      gadi fisal rahi,
      gadi slip,
      gadi ke niche lehar,
      lehrati gadi,
      tedhi medhi line,
      saanp jaisi line,
      gadi ke neeche saap,
      fisalan,
      phislan,
      tyre slip,
      kichad me slip,
    ]
