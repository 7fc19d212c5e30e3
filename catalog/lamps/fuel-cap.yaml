powertrains: [petrol, diesel]
prevalence: some
colors: [amber, red]
manualHint: Check fuel cap or fuel lid open warning
lookAlikes: [low-fuel]
states:
  - id: fuel-cap
    severity: caution
    color: amber
    name:
      en: Fuel cap open
      hi: टंकी का ढक्कन खुला
    summary:
      en: Close the fuel cap at the next safe place. Cap lost? Get a new one today.
      hi: अगली सुरक्षित जगह पर टंकी का ढक्कन बंद करें। ढक्कन खो गया? आज ही नया लगवाएँ।
    stopIf:
      en: you smell fuel or gas, or see fuel spilling.
      hi: पेट्रोल-डीज़ल या गैस की गंध आए, या तेल छलकता दिखे।
    never:
      en: Never plug the tank with a cloth, or smoke near it.
      hi: टंकी के मुँह में कपड़ा कभी न ठूँसें, और उसके पास बीड़ी-सिगरेट कभी न पिएँ।
    meaning:
      en: The fuel cap is loose or missing, or the lid over it is open. Fumes or fuel can get out, and dust or rain can get in. Some CNG cars will not start while the lid is open.
      hi: टंकी का ढक्कन ढीला या गायब है, या उसके ऊपर का फ़्लैप खुला है। तेल या उसकी भाप बाहर आ सकती है, और धूल या बारिश का पानी अंदर जा सकता है। कुछ CNG गाड़ियाँ फ़्लैप खुला होने पर स्टार्ट नहीं होतीं।
    steps:
      - en: Park clear of traffic and switch off the engine.
        hi: ट्रैफ़िक से दूर गाड़ी खड़ी करें और इंजन बंद करें।
      - en: Fit the cap straight and turn it until it clicks. Press the lid shut.
        hi: ढक्कन सीधा लगाएँ और क्लिक होने तक घुमाएँ। फ़्लैप दबाकर बंद करें।
      - en: If fuel drips or a smell of fuel or gas remains, do not start the car. Move everyone away, then call the roadside helpline.
        hi: तेल टपके, या पेट्रोल-डीज़ल या गैस की गंध बनी रहे, तो गाड़ी स्टार्ट न करें। सबको दूर ले जाएँ, फिर रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Cap missing? Ask at the petrol pump where you filled, or buy the correct cap today. Go slowly on bends until then.
        hi: ढक्कन गायब है? जिस पंप पर तेल भरवाया वहाँ पूछें, या आज ही सही ढक्कन खरीदें। तब तक मोड़ों पर धीरे चलें।
      - en: With the cap and lid shut and no leak or smell, drive on. If the lamp is still lit after a few trips, have the cap seal and lid switch checked.
        hi: ढक्कन और फ़्लैप बंद हों और लीक या गंध न हो, तो आगे चलें। कुछ बार चलाने के बाद भी बत्ती जली रहे, तो ढक्कन की सील और फ़्लैप का स्विच दिखवाएँ।
keywords:
  names:
    [
      fuel cap,
      fuel lid,
      petrol cap,
      diesel cap,
      gas cap,
      tank cap,
      fuel flap,
      fuel door,
      filler cap,
    ]
  shapes: [screw cap, cap with arrow, bottle cap, car with flap open, threaded cap]
  messages: [check fuel cap, tighten fuel cap, fuel lid open, fuel door open, close fuel lid]
  symptoms: [loose fuel cap, cap left at pump, fuel lid not closing, fuel cap missing]
  hindi: [टंकी का ढक्कन, पेट्रोल का ढक्कन, ढक्कन खुला, ढक्कन ढीला, फ़्यूल कैप]
  romanHindi: [tanki ka dhakkan, petrol ka dhakkan, dhakkan khula, dhakan dhila, tanki khuli]
