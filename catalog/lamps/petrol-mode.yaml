powertrains: [cng]
prevalence: most
colors: [amber, green, white]
manualHint: Petrol mode indicator
lookAlikes: [low-fuel, cng-mode]
states:
  - id: petrol-mode
    severity: info
    color: amber
    name:
      en: Running on petrol
      hi: पेट्रोल पर चल रही है
    summary:
      en: The engine is using petrol now, not CNG.
      hi: इंजन अभी पेट्रोल पर है, CNG पर नहीं।
    meaning:
      en: A CNG car uses petrol when you choose it, when the gas runs out, and often just after starting. This is not the low fuel lamp, which has a similar pump.
      hi: CNG गाड़ी पेट्रोल पर तब चलती है जब आप उसे चुनें, जब गैस खत्म हो, और अक्सर स्टार्ट होने के ठीक बाद। यह फ़्यूल कम होने की बत्ती नहीं है, जिस पर ऐसा ही पंप बना होता है।
    steps:
      - en: Look at the petrol gauge to be sure that you have enough.
        hi: पेट्रोल का मीटर देखकर पक्का कर लें कि पेट्रोल काफ़ी है।
      - en: To use gas, press the CNG switch once the engine is warm.
        hi: गैस पर चलाना हो तो इंजन गरम होने पर CNG स्विच दबाएँ।
      - en: Keeps going back to petrol with gas in the cylinder? See a CNG workshop today. If you smell gas, stop, switch off and get everyone out.
        hi: सिलेंडर में गैस होते हुए भी बार-बार पेट्रोल पर आ जाती है? आज ही CNG वर्कशॉप जाएँ। गैस की गंध आए तो रुकें, गाड़ी बंद करें और सबको बाहर निकालें।
keywords:
  names:
    [
      petrol mode,
      running on petrol,
      gasoline mode,
      petrol selected,
      forced petrol mode,
      fuel selector,
      petrol changeover,
    ]
  shapes: [word petrol, pump with P, fuel pump with letter P, petrol in box]
  messages: [PETROL, petrol mode active, switched to petrol]
  symptoms:
    [
      starts on petrol,
      changed to petrol by itself,
      using petrol instead of CNG,
      goes back to petrol,
    ]
  hindi: [पेट्रोल मोड, पेट्रोल पर चल रही, पेट्रोल लिखा, अपने आप पेट्रोल पर]
  romanHindi:
    [petrol par chal rahi, petrol pe aa gayi, petrol likha, apne aap petrol par, patrol mode]
