powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, green]
manualHint: Windscreen defogger or defroster indicator
lookAlikes: [rear-demister, washer-fluid]
states:
  - id: front-demister
    severity: info
    color: amber
    name:
      en: Front demister on
      hi: आगे का डिफ़ॉगर चालू
    summary:
      en: Air is clearing the windscreen. Drive only when you can see well.
      hi: हवा से आगे का शीशा साफ़ हो रहा है। ठीक से दिखने पर ही चलाएँ।
    meaning:
      en: The fan is blowing at the windscreen to clear mist. Many cars also start the AC and speed up the fan. This is normal.
      hi: भाप हटाने के लिए पंखा आगे के शीशे पर हवा फेंक रहा है। कई गाड़ियों में साथ में AC चल जाता है और पंखा तेज़ हो जाता है। यह आम बात है।
    steps:
      - en: For mist on the inside, keep the AC on and choose outside air. Warmer air clears it faster.
        hi: भाप अंदर की तरफ़ हो, तो AC चालू रखें और बाहर की हवा वाला मोड चुनें। गरम हवा से यह जल्दी हटती है।
      - en: For mist on the outside in the monsoon, use the wipers and raise the temperature. Very cold air on the glass causes it.
        hi: बरसात में भाप बाहर की तरफ़ जमे, तो वाइपर चलाएँ और तापमान बढ़ाएँ। यह शीशे पर बहुत ठंडी हवा पड़ने से जमती है।
      - en: When the glass is clear, press the same button or turn the air knob back.
        hi: शीशा साफ़ हो जाए, तो वही बटन दबाएँ या हवा की नॉब वापस घुमा दें।
keywords:
  names:
    [
      front demister,
      front defogger,
      defogger,
      defroster,
      demister,
      windscreen defogger,
      windshield defrost,
      defog,
    ]
  shapes:
    [
      fan shape with wavy arrows,
      curved window with arrows,
      three wavy arrows,
      windscreen with heat waves,
      three arrows going up,
    ]
  messages: [FRONT, MAX defrost, auto defog]
  symptoms:
    [windscreen fogging, mist inside glass, foggy windshield in rain, air only blowing on glass]
  hindi: [आगे का डिफ़ॉगर, डिफ़ॉगर, शीशे पर भाप, आगे का शीशा धुंधला, तीन लहरदार तीर]
  romanHindi:
    [sheeshe par bhap, shishe pe bhaap, aage ka defogger, kanch dhundhla, teen teer, difogar]
