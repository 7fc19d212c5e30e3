powertrains: [petrol, diesel, ev]
prevalence: most
colors: [green]
manualHint: ECO indicator
lookAlikes: [sport-mode]
states:
  - id: eco-mode
    severity: info
    color: green
    name:
      en: Eco mode
      hi: इको मोड
    summary:
      en: The car is saving energy. Pickup may feel softer.
      hi: गाड़ी बचत के साथ चल रही है। पिकअप थोड़ा कम लग सकता है।
    meaning:
      en: Eco mode softens the accelerator and may turn down the AC, for better mileage. In some cars the light comes and goes by itself, to show when you are driving economically.
      hi: बेहतर माइलेज के लिए इको मोड एक्सेलरेटर का असर हल्का करता है और AC कम कर सकता है। कुछ गाड़ियों में बत्ती अपने आप आती-जाती है और बताती है कि आप कब किफ़ायत से चला रहे हैं।
    steps:
      - en: For more pickup before an overtake or a steep climb, or for stronger AC, press the ECO or drive mode button.
        hi: ओवरटेक या खड़ी चढ़ाई से पहले ज़्यादा पिकअप चाहिए, या AC तेज़ चाहिए, तो ECO या ड्राइव मोड का बटन दबाएँ।
keywords:
  names:
    [
      eco mode,
      economy mode,
      eco driving,
      mileage mode,
      saving mode,
      eco drive indicator,
      drive mode,
    ]
  shapes: [leaf, small plant, sprout, little tree, letter E, paan leaf]
  messages: [ECO, ECON, ECO ON, ECO+, ECO PRO, economy drive mode activated]
  symptoms: [ECO comes and goes, slow in eco]
  hindi: [इको मोड, ईको, पत्ती, पत्ता, पौधा, माइलेज मोड]
  romanHindi: [eko mode, iko, patti, patta, paudha, eco likha]
