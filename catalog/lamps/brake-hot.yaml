powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, red]
manualHint: Brake temperature warning
lookAlikes: [transmission-hot, coolant-hot, brake-system]
sources:
  - General guidance. No manual in the catalog describes this lamp.
states:
  - id: brake-hot
    severity: stop
    color: amber
    name:
      en: Brakes too hot
      hi: ब्रेक बहुत गरम
    summary:
      en: Shift to a lower gear and stop at the first safe spot, away from dry grass.
      hi: छोटा गियर लगाएँ और सूखी घास से दूर, पहली सुरक्षित जगह पर रुकें।
    never:
      en: Never touch hot brakes or pour water on them. Never roll downhill in neutral.
      hi: गरम ब्रेक कभी न छुएँ, न उन पर पानी डालें। ढलान पर न्यूट्रल में कभी न उतरें।
    meaning:
      en: The brakes have overheated, usually on a long ghat descent or because one is stuck on. Hot brakes lose their grip and can stop working.
      hi: ब्रेक बहुत गरम हो गए हैं, अक्सर लंबी पहाड़ी ढलान पर या किसी ब्रेक के जाम होने से। गरम ब्रेक पकड़ छोड़ देते हैं और फ़ेल हो सकते हैं।
    steps:
      - en: Turn on the hazard lights. Select P or first gear and apply the handbrake. Hot brakes may not hold on a slope, so stand beside the car and wedge a stone under a tyre.
        hi: हैज़र्ड लाइट चालू करें। गाड़ी P या पहले गियर में डालें और हैंडब्रेक लगाएँ। हो सकता है गरम ब्रेक ढलान पर न पकड़ें, इसलिए गाड़ी के बगल में खड़े होकर टायर के नीचे पत्थर की ओट लगाएँ।
      - en: Get everyone out, away from traffic and not downhill of the car. If you see flames or growing smoke, move far away and call 112.
        hi: सबको उतारकर ट्रैफ़िक से दूर करें, और गाड़ी से नीचे ढलान की तरफ़ न खड़े हों। लपटें दिखें या धुआँ बढ़े तो बहुत दूर हटें और 112 पर फ़ोन करें।
      - en: Let the brakes cool by themselves, until the smell has gone and you feel no heat near the wheels.
        hi: ब्रेक अपने आप ठंडे होने दें, जब तक बू चली न जाए और पहियों के पास गरमी लगनी बंद न हो।
      - en: Restart in P or neutral. If the lamp is out and the pedal firm, test the brakes at walking speed. If not, or if they are weak or only one wheel was hot, call the roadside helpline.
        hi: P या न्यूट्रल में फिर स्टार्ट करें। बत्ती बुझी हो और पेडल टाइट हो तो पैदल की रफ़्तार पर ब्रेक परखें। ऐसा न हो, या ब्रेक कमज़ोर हों या सिर्फ़ एक पहिया गरम था, तो रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If they work well, go on slowly in a low gear, without resting your foot on the pedal. Have the pads and brake fluid checked today.
        hi: ब्रेक ठीक लगें तो छोटे गियर में धीरे चलें, और पैर पेडल पर टिकाए न रखें। आज ही पैड और ब्रेक फ़्लूइड जँचवाएँ।
    ev:
      summary:
        en: Slow down now and stop at the first safe spot, away from dry grass.
        hi: अभी रफ़्तार घटाएँ और सूखी घास से दूर, पहली सुरक्षित जगह पर रुकें।
      steps:
        - en: Turn on the hazard lights. Select P if the car has it, and apply the handbrake. Hot brakes may not hold on a slope, so stand beside the car and wedge a stone under a tyre.
          hi: हैज़र्ड लाइट चालू करें। गाड़ी में P हो तो P में डालें और हैंडब्रेक लगाएँ। हो सकता है गरम ब्रेक ढलान पर न पकड़ें, इसलिए गाड़ी के बगल में खड़े होकर टायर के नीचे पत्थर की ओट लगाएँ।
        - en: Get everyone out, away from traffic and not downhill of the car. If you see flames or growing smoke, move far away and call 112.
          hi: सबको उतारकर ट्रैफ़िक से दूर करें, और गाड़ी से नीचे ढलान की तरफ़ न खड़े हों। लपटें दिखें या धुआँ बढ़े तो बहुत दूर हटें और 112 पर फ़ोन करें।
        - en: Let the brakes cool by themselves, until the smell has gone and you feel no heat near the wheels.
          hi: ब्रेक अपने आप ठंडे होने दें, जब तक बू चली न जाए और पहियों के पास गरमी लगनी बंद न हो।
        - en: Restart in P or neutral. If the lamp is out and the pedal firm, test the brakes at walking speed. If not, or if they are weak or only one wheel was hot, call the roadside helpline.
          hi: P या न्यूट्रल में फिर स्टार्ट करें। बत्ती बुझी हो और पेडल टाइट हो तो पैदल की रफ़्तार पर ब्रेक परखें। ऐसा न हो, या ब्रेक कमज़ोर हों या सिर्फ़ एक पहिया गरम था, तो रोडसाइड हेल्पलाइन को फ़ोन करें।
        - en: If they work well, go on slowly with regen (motor braking) at its highest. Regen is weak when the battery is full. Have the pads and brake fluid checked today.
          hi: ब्रेक ठीक लगें तो रीजेन (मोटर की ब्रेकिंग) सबसे ज़्यादा पर रखकर धीरे चलें। बैटरी फ़ुल हो तो रीजेन कमज़ोर रहता है। आज ही पैड और ब्रेक फ़्लूइड जँचवाएँ।
keywords:
  names:
    [
      brakes overheating,
      hot brakes,
      brake temperature,
      brake fade,
      brake overheat,
      brake binding,
      stuck caliper,
      hot disc,
    ]
  shapes:
    [
      thermometer in circle,
      thermometer in brackets,
      circle with thermometer,
      brake with thermometer,
      thermometer in ring,
    ]
  messages:
    [
      brake temperature high,
      brakes too hot,
      brakes overheated,
      allow brakes to cool,
      high brake temperature,
    ]
  symptoms:
    [
      burning smell from wheels,
      smoke from wheel,
      brakes smell,
      wheel very hot,
      brakes weak downhill,
      brakes fading on ghat,
      burning smell downhill,
      brakes smoking,
      hot rim,
    ]
  hindi: [ब्रेक गरम, ब्रेक गर्म, पहिये से धुआँ, ब्रेक से बदबू, पहिया गरम, ढलान पर ब्रेक कमज़ोर, गोले में थर्मामीटर]
  romanHindi:
    [
      brake garam,
      brek garam,
      pahiye se dhua,
      tyre se dhuan,
      brake se badbu,
      brake jalne ki smell,
      pahiya garam,
      dhalan par brake kam,
      gole me thermometer,
    ]
