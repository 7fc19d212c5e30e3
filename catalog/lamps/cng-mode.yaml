powertrains: [cng]
prevalence: every-car
colors: [green]
manualHint: CNG mode indicator
lookAlikes: [cng-fault, cng-low, petrol-mode, cng-leak]
question:
  en: Is it steady, or does it keep flashing?
  hi: लगातार जल रही है या जलती-बुझती रहती है?
states:
  - id: cng-mode
    severity: info
    color: green
    name:
      en: Running on CNG
      hi: CNG पर चल रही है
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady, or a few blinks
      hi: लगातार, या बस कुछ बार झपकी
    stateKeywords: [steady, solid]
    summary:
      en: The engine is running on gas. This is normal.
      hi: इंजन गैस पर चल रहा है। यह सामान्य है।
    meaning:
      en: CNG is the fuel in use. Many cars start on petrol and change to gas by themselves as the engine warms up. The lamp may blink during that change.
      hi: अभी गाड़ी CNG पर है। कई गाड़ियाँ पेट्रोल पर स्टार्ट होती हैं और इंजन गरम होने पर खुद गैस पर आ जाती हैं। बदलते समय बत्ती जल-बुझ सकती है।
    steps:
      - en: Keep petrol in the tank too. The car needs it when the gas runs out, and many cars need it to start.
        hi: टंकी में पेट्रोल भी रखें। गैस खत्म होने पर वही काम आता है, और कई गाड़ियाँ उसी से स्टार्ट होती हैं।
      - en: If the lamp keeps flashing with a warm engine, the gas is finished or there is a fault. Change to petrol.
        hi: इंजन गरम होने पर भी बत्ती जलती-बुझती रहे तो गैस खत्म है या कोई खराबी है। गाड़ी पेट्रोल पर कर लें।
      - en: If you ever smell gas or hear hissing, stop, switch off and get everyone out.
        hi: कभी भी गैस की गंध या सूँ-सूँ की आवाज़ आए तो रुकें, गाड़ी बंद करें और सबको बाहर निकालें।
  - id: cng-mode-flashing
    severity: caution
    color: green
    flashing: true
    name:
      en: CNG not working
      hi: CNG नहीं चल रही
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Keeps flashing
      hi: जलती-बुझती रहती है
    stateKeywords: [flashing, blinking, not switching, beeping]
    summary:
      en: Change to petrol. If gas is not low, get it checked today.
      hi: गाड़ी पेट्रोल पर कर लें। गैस कम नहीं है तो आज ही जाँच कराएँ।
    stopIf:
      en: you smell gas, hear hissing, see a leak message, or the engine cuts out on petrol too.
      hi: गैस की गंध या सूँ-सूँ की आवाज़ आए, लीक का मैसेज दिखे, या इंजन पेट्रोल पर भी बंद हो जाए।
    meaning:
      en: Flashing that goes on after the engine is warm means that the car cannot run on gas. The cylinder may be empty, the fuel lid open, or a CNG part faulty.
      hi: इंजन गरम होने के बाद भी बत्ती जलती-बुझती रहे तो गाड़ी गैस पर नहीं चल पा रही। सिलेंडर खाली, फ़्यूल का ढक्कन खुला या CNG का कोई पुर्ज़ा खराब हो सकता है।
    steps:
      - en: Gas smell, hissing or a leak message? Stop in the open, switch off and get everyone out. Call 112 from far away.
        hi: गैस की गंध, सूँ-सूँ की आवाज़ या लीक का मैसेज है? खुली जगह में रुकें, गाड़ी बंद करें और सबको बाहर निकालें। दूर जाकर 112 पर फ़ोन करें।
      - en: No gas smell, hissing or leak message? Choose petrol with the CNG switch. Check both gauges, and fill whichever is low.
        hi: गैस की गंध, सूँ-सूँ की आवाज़ या लीक का मैसेज नहीं है? CNG स्विच से पेट्रोल चुनें। दोनों मीटर देखें और जो कम हो वह भरवाएँ।
      - en: At a safe place, switch off and check that the fuel lid is fully shut.
        hi: सुरक्षित जगह पर गाड़ी बंद करके देखें कि फ़्यूल का ढक्कन पूरा बंद है।
      - en: Still flashing with gas in the cylinder? Go to a CNG workshop today, on petrol. Say that the car does not change to gas.
        hi: सिलेंडर में गैस होने पर भी जल-बुझ रही है? आज ही पेट्रोल पर CNG वर्कशॉप जाएँ। बताएँ कि गाड़ी गैस पर नहीं आ रही।
keywords:
  names:
    [
      CNG mode,
      running on CNG,
      gas mode,
      CNG on,
      CNG switch,
      CNG button,
      CNG auto mode,
      bi-fuel,
      fuel changeover,
      S-CNG,
      iCNG,
      Hy-CNG,
    ]
  shapes: [letters CNG, CNG in box, CNG on cylinder, gas cylinder, lying cylinder, capsule]
  messages: [CNG, CNG mode active, switched to CNG]
  symptoms:
    [changing from petrol to gas, slow to change to CNG, not switching to CNG, CNG switch beeping]
  hindi: [सीएनजी, सीएनजी मोड, गैस मोड, गैस पर चल रही, सीएनजी चालू, गैस सिलेंडर]
  romanHindi: [cng chalu, gas chalu, gas par chal rahi, cng pe gadi, gas silender, cng ka button]
