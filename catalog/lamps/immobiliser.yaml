powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, red]
manualHint: Immobilizer indicator light
lookAlikes: [key-not-detected, security-alarm, steering-lock, key-detected]
question:
  en: Does the car start, and the light then go off?
  hi: क्या गाड़ी स्टार्ट होती है और फिर बत्ती बुझ जाती है?
states:
  - id: immobiliser-parked
    severity: info
    color: red
    flashing: true
    name:
      en: Anti-theft lock on
      hi: एंटी-थेफ़्ट लॉक चालू
    badge:
      en: when parked
      hi: खड़ी गाड़ी में
    answer:
      en: Yes, it goes off
      hi: हाँ, बुझ जाती है
    stateKeywords: [parked, locked, key out, car off]
    summary:
      en: This is normal while parked. It should go off when you start the car.
      hi: खड़ी गाड़ी में यह सामान्य है। स्टार्ट करने पर बत्ती बुझ जानी चाहिए।
    meaning:
      en: The immobiliser lets only your own key start the car. In many cars its light flashes all the time that the car is off. In others it glows just before you start, to show that the key is accepted.
      hi: इम्मोबिलाइज़र गाड़ी को सिर्फ़ आपकी चाबी से स्टार्ट होने देता है। कई गाड़ियों में, गाड़ी बंद रहने तक इसकी बत्ती जलती-बुझती रहती है। कुछ में यह स्टार्ट से ठीक पहले जलकर बताती है कि चाबी पहचान ली गई है।
    steps:
      - en: Start and drive as usual. The flashing uses very little power, so you can leave it overnight.
        hi: हमेशा की तरह स्टार्ट करके चलाएँ। जलने-बुझने में बहुत कम बिजली लगती है, इसलिए रात भर ऐसे ही छोड़ सकते हैं।
      - en: If the car will not start, or the light stays on or flashes after starting, it is a fault. Try the spare key and get it checked.
        hi: गाड़ी स्टार्ट न हो, या स्टार्ट के बाद भी बत्ती जली रहे या जले-बुझे, तो खराबी है। दूसरी चाबी आज़माएँ और जाँच कराएँ।
  - id: immobiliser
    severity: caution
    color: amber
    name:
      en: Immobiliser fault
      hi: इम्मोबिलाइज़र खराबी
    badge:
      en: stays on
      hi: जली रहे
    answer:
      en: No start, or it stays on
      hi: स्टार्ट नहीं, या जली रहती है
    stateKeywords: [fault, not starting, steady, while driving]
    summary:
      en: No start? Try the spare key. Running? Keep it on until you reach a workshop.
      hi: स्टार्ट नहीं हो रही? दूसरी चाबी आज़माएँ। चालू है? वर्कशॉप पहुँचने तक चालू रखें।
    stopIf:
      en: the car cuts out or loses power, or the steering feels stiff or locked.
      hi: गाड़ी बंद हो जाए या उसकी ताकत घट जाए, या स्टीयरिंग सख़्त या लॉक लगे।
    never:
      en: Never push-start the car or let anyone cut wires to get past the lock.
      hi: धक्का देकर कभी स्टार्ट न करें, न लॉक हटाने के लिए किसी को तार काटने दें।
    meaning:
      en: The anti-theft lock cannot read the chip in your key, or has a fault. The light may be steady or flashing. A running car usually keeps going, but may not start again once switched off.
      hi: एंटी-थेफ़्ट लॉक आपकी चाबी की चिप नहीं पढ़ पा रहा, या उसमें खराबी है। बत्ती लगातार जल सकती है या जल-बुझ सकती है। चालू गाड़ी आमतौर पर चलती रहती है, पर हो सकता है बंद करने के बाद स्टार्ट न हो।
    steps:
      - en: If the car will not start, switch it fully off. Move other keys, phones and metal tags away from the key, then try again.
        hi: गाड़ी स्टार्ट न हो तो उसे पूरा बंद करें। बाकी चाबियाँ, फ़ोन और मेटल के छल्ले चाबी से दूर करें, फिर कोशिश करें।
      - en: With a start button, press the pedal you always press to start, and push the button with the key itself. If the steering is locked, rock it gently as you push.
        hi: स्टार्ट बटन हो तो वही पेडल दबाएँ जो स्टार्ट करते समय दबाते हैं, और बटन को चाबी से ही दबाएँ। स्टीयरिंग लॉक हो तो बटन दबाते समय स्टीयरिंग हल्का हिलाएँ।
      - en: Try the original spare key. A copy cut in the market will not work without a chip matched to your car.
        hi: गाड़ी के साथ मिली दूसरी चाबी आज़माएँ। बाज़ार में बनी डुप्लीकेट चाबी, गाड़ी से मैच की हुई चिप के बिना काम नहीं करेगी।
      - en: 'Still no start? Call the roadside helpline. Tell them if the dashboard is dim or the horn weak: a low 12-volt battery can cause this too.'
        hi: 'अब भी स्टार्ट नहीं हुई? रोडसाइड हेल्पलाइन को फ़ोन करें। डैशबोर्ड की रोशनी या हॉर्न कमज़ोर हो तो बताएँ: 12 वोल्ट की बैटरी डाउन होने से भी ऐसा होता है।'
      - en: If the car runs with the light on, drive to an authorised workshop today without switching off. Take all your keys, as they may need coding again.
        hi: गाड़ी चालू है और बत्ती जल रही है, तो बिना बंद किए आज ही कंपनी की वर्कशॉप जाएँ। सारी चाबियाँ ले जाएँ, उनकी कोडिंग दोबारा करनी पड़ सकती है।
keywords:
  names:
    [
      immobiliser,
      immobilizer,
      immo,
      anti theft,
      engine lock,
      key chip,
      transponder,
      key coding,
      key programming,
      key sensor,
      iCATS,
      keyless push start system,
      theft lock,
    ]
  shapes:
    [
      car with key,
      key inside car,
      key across car,
      car and key,
      car with lock,
      car with padlock,
      lock on car,
      key,
      key under car,
      key with chip,
    ]
  messages:
    [
      immobilizer active,
      immobilizer fault,
      check immobilizer,
      key not recognised,
      key not recognized,
      wrong key,
      invalid key,
      incorrect key,
      SAFE,
      check keyless start system,
      key authentication failed,
    ]
  symptoms:
    [
      car not starting,
      cranks but does not start,
      starts and dies,
      duplicate key not working,
      spare key not starting,
      new key not starting,
      key dropped,
      key got wet,
      car does not accept key,
    ]
  hindi:
    [
      इम्मोबिलाइज़र,
      इमोबिलाइजर,
      गाड़ी में चाबी,
      कार और चाबी,
      चाबी,
      चाभी,
      गाड़ी पर ताला,
      चाबी की चिप,
      गाड़ी स्टार्ट नहीं हो रही,
      चाबी नहीं पहचान रही,
      डुप्लीकेट चाबी,
      सेल्फ लग रहा पर स्टार्ट नहीं,
    ]
  romanHindi:
    [
      gadi me chabi,
      car aur chabi,
      chabi,
      chaabi,
      chabhi,
      chavi,
      gaadi par tala,
      car me taala,
      chabi ki chip,
      gadi start nahi ho rahi,
      chabi nahi pehchan rahi,
      duplicate chabi,
      self lag raha par start nahi,
      chabi ka sensor,
    ]
