powertrains: [ev]
prevalence: some
colors: [red, amber]
manualHint: Drive motor fault warning
lookAlikes: [ev-motor-hot, ev-system-fault, check-engine]
states:
  - id: ev-motor-fault
    severity: stop
    color: red
    name:
      en: EV motor fault
      hi: EV मोटर में खराबी
    summary:
      en: The motor can cut out at any time. Do not drive on.
      hi: मोटर कभी भी बंद हो सकती है। आगे न चलाएँ।
    never:
      en: Never touch the motor or its orange cables, even with the car off.
      hi: मोटर या उसके नारंगी तार कभी न छुएँ, गाड़ी बंद हो तब भी नहीं।
    meaning:
      en: The motor that turns the wheels, or the unit that controls it, has a fault. The car may jerk, lose power or roll back on a slope.
      hi: पहिए घुमाने वाली मोटर या उसके कंट्रोलर में खराबी है। झटके लग सकते हैं, पावर जा सकती है या गाड़ी चढ़ाई पर पीछे लुढ़क सकती है।
    steps:
      - en: Put the parking brake on firmly and turn on the hazard lights. Wait with everyone clear of traffic.
        hi: पार्किंग ब्रेक कसकर लगाएँ और हैज़र्ड लाइट चालू करें। सबके साथ ट्रैफ़िक से हटकर रुकें।
      - en: With smoke or a burning smell, keep the bonnet shut, move far away and call 112.
        hi: धुआँ या जलने की गंध हो तो बोनट बंद रखें, काफ़ी दूर जाएँ और 112 पर फ़ोन करें।
      - en: Call the roadside helpline for a flatbed truck. Towing with the wheels on the road spins the motor and can damage it more.
        hi: रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ। पहिए सड़क पर रखकर खींचने से मोटर घूमती है और ज़्यादा खराब हो सकती है।
      - en: Tell the workshop about any jerk, new noise or deep water. A warning that clears on a restart is not repaired.
        hi: झटका लगा हो, नई आवाज़ आई हो या गाड़ी गहरे पानी में गई हो तो वर्कशॉप को बताएँ। दोबारा स्टार्ट करने पर बत्ती बुझने से खराबी ठीक नहीं होती।
keywords:
  names:
    [
      motor fault,
      EV motor fault,
      drive motor,
      traction motor,
      electric motor failure,
      motor controller,
      MCU fault,
      inverter fault,
      motor error,
      drive unit fault,
    ]
  shapes:
    [
      motor with exclamation mark,
      ribbed barrel,
      drum with exclamation mark,
      water pump motor,
      tullu pump,
      cooler motor,
      dynamo,
      cylinder with shaft,
      dholak,
      box with ribs,
    ]
  messages:
    [
      motor fault consult handbook,
      motor malfunction,
      check motor,
      drive motor fault,
      motor system failure,
    ]
  symptoms:
    [
      EV jerking,
      motor whining,
      grinding from motor,
      motor cuts out,
      EV not accelerating,
      EV shuddering,
    ]
  hindi: [मोटर खराब, मोटर में खराबी, मोटर फ़ेल, पानी की मोटर, टुल्लू पंप, मोटर से आवाज़, मोटर बंद, ढोलक]
  romanHindi:
    [motor kharab, motar kharab, motor fail, pani ki motor, motor se awaz, motor band, ev jhatke]
