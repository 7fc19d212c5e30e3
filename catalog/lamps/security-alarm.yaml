powertrains: [petrol, diesel, ev]
prevalence: most
colors: [red]
manualHint: Security indicator
lookAlikes: [immobiliser]
states:
  - id: security-alarm
    severity: info
    color: red
    flashing: true
    name:
      en: Theft alarm on
      hi: चोरी का अलार्म चालू
    summary:
      en: Flashing in a parked car is normal. Unlock with the remote as usual.
      hi: खड़ी गाड़ी में इसका जलना-बुझना सामान्य है। हमेशा की तरह रिमोट से खोलें।
    meaning:
      en: The security system is guarding the car, and the light warns off thieves. It uses too little power to drain a healthy battery overnight.
      hi: सिक्योरिटी सिस्टम गाड़ी की रखवाली कर रहा है और बत्ती चोरों को दूर रखने के लिए है। इसमें इतनी कम बिजली लगती है कि सही बैटरी रात भर में डाउन नहीं होती।
    steps:
      - en: If the alarm sounds, press unlock on the remote or switch the car on with your key. Opening a door with the metal key can set it off.
        hi: अलार्म बजने लगे तो रिमोट का अनलॉक बटन दबाएँ या अपनी चाबी से गाड़ी चालू करें। चाबी डालकर दरवाज़ा खोलने से भी यह बज सकता है।
      - en: If it flashes faster than usual, the alarm may have sounded while you were away. Check the doors, windows and boot.
        hi: बत्ती रोज़ से तेज़ जले-बुझे तो हो सकता है आपके पीछे अलार्म बजा हो। दरवाज़े, शीशे और डिक्की देख लें।
      - en: If it stays lit or flashes while you drive, get it checked today. If the car will not start, try the spare key.
        hi: चलाते समय बत्ती जली रहे या जले-बुझे तो आज ही जाँच कराएँ। गाड़ी स्टार्ट न हो तो दूसरी चाबी आज़माएँ।
keywords:
  names:
    [
      security alarm,
      theft alarm,
      security system,
      anti theft alarm,
      burglar alarm,
      alarm armed,
      theft deterrent,
      central locking,
    ]
  shapes: [dot, small dot, small LED, round dot, bindi, car with padlock, car with lock, padlock]
  messages: [SECURITY, ALARM, alarm triggered]
  symptoms:
    [
      after locking,
      when car is off,
      when parked,
      on all night,
      siren going off,
      horn sounds on opening door,
    ]
  hindi: [चोरी का अलार्म, सिक्योरिटी, बिंदी, बिंदु, ताला, लॉक करने के बाद, बंद गाड़ी में, सायरन बज रहा]
  romanHindi:
    [chori ka alarm, chhoti bindi, tala, taala, lock karne ke baad, band gadi me, siren baj raha]
