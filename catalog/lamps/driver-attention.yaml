powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, white]
manualHint: Driver attention warning light
lookAlikes: [oil-pressure]
question:
  en: Is it flashing, or asking you to take a break?
  hi: बत्ती जल-बुझ रही है, या आराम करने का मैसेज आया है?
states:
  - id: driver-attention-fault
    severity: caution
    color: amber
    name:
      en: Sleep alert off
      hi: नींद का अलर्ट बंद
    badge:
      en: steady
      hi: लगातार
    answer:
      en: No, it just stays on
      hi: नहीं, बस लगातार जल रही है
    stateKeywords: [steady, stays on, fault, check, disabled, लगातार, lagatar]
    summary:
      en: Feel fresh? Clean the windscreen. If still lit, get it checked this week.
      hi: थकान नहीं है? आगे का शीशा साफ़ करें। फिर भी जले तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: you feel sleepy, the cup flashes, or a message tells you to take a break.
      hi: नींद आ रही हो, कप जलने-बुझने लगे, या आराम करने का मैसेज आए।
    meaning:
      en: The system that watches for a tired driver is switched off, cannot see the road, or has a fault. The car drives normally, but it will not warn you if you get sleepy.
      hi: ड्राइवर की थकान पकड़ने वाला सिस्टम बंद है, सड़क नहीं देख पा रहा, या खराब है। गाड़ी ठीक चलेगी, पर नींद आने पर आपको चेतावनी नहीं देगी।
    steps:
      - en: If you are yawning or have been driving for hours, rest first. Some cars ask for a break with a steady cup.
        hi: जम्हाई आ रही हो या घंटों से चला रहे हों, तो पहले आराम करें। कुछ गाड़ियों में लगातार जलते कप का मतलब भी आराम करना होता है।
      - en: At a safe place to park, clean the windscreen in front of the camera, behind the inside mirror.
        hi: सुरक्षित जगह गाड़ी खड़ी करके कैमरे के सामने का शीशा साफ़ करें। कैमरा अंदर वाले मिरर के पीछे होता है।
      - en: Open the driver assistance settings and check that the attention warning is switched on.
        hi: ड्राइवर असिस्टेंस की सेटिंग खोलकर देखें कि अटेंशन वॉर्निंग चालू है।
      - en: If it stays lit or keeps coming back, have the front camera checked within a week.
        hi: बत्ती जलती रहे या बार-बार आए, तो एक हफ़्ते के अंदर आगे के कैमरे की जाँच कराएँ।
  - id: driver-attention
    severity: stop
    color: amber
    flashing: true
    name:
      en: Take a break
      hi: रुककर आराम करें
    badge:
      en: rest alert
      hi: आराम का अलर्ट
    answer:
      en: Yes, either one
      hi: हाँ, इनमें से कोई एक
    stateKeywords: [take a break, rest, sleepy, tired, drowsy, नींद, थकान, neend, thakan]
    summary:
      en: You may be getting sleepy. Park away from traffic and rest.
      hi: हो सकता है आपको नींद आ रही हो। ट्रैफ़िक से दूर गाड़ी लगाकर आराम करें।
    never:
      en: Never sleep in the car with the engine running. The fumes can kill.
      hi: इंजन चालू रखकर गाड़ी में कभी न सोएँ। धुएँ से जान जा सकती है।
    meaning:
      en: Your steering, or your time at the wheel, suggests that you are tired. Nothing is wrong with the car. A tired driver can doze off without noticing it.
      hi: आपके चलाने के ढंग से, या देर तक चलाते रहने से, लगता है कि आप थक गए हैं। गाड़ी में कोई खराबी नहीं है। थके ड्राइवर को झपकी आ सकती है और पता भी नहीं चलता।
    steps:
      - en: 'On the roadside, switch on the hazard lights and stand well away from traffic. Do not sleep there: once you feel alert, go slowly to the nearest dhaba or rest area.'
        hi: 'सड़क किनारे हों तो हैज़र्ड लाइट चालू करें और ट्रैफ़िक से काफ़ी दूर खड़े हों। वहाँ न सोएँ: नींद हट जाए, तब धीरे-धीरे सबसे पास के ढाबे या रेस्ट एरिया तक जाएँ।'
      - en: If someone with you is rested and has a licence, let them drive.
        hi: साथ में कोई हो जो थका न हो और जिसके पास लाइसेंस हो, तो गाड़ी उसे चलाने दें।
      - en: Otherwise, park in a well-lit place away from traffic and take a short nap. In hot weather, rest outside the car, in the shade.
        hi: वरना ट्रैफ़िक से दूर, रोशनी वाली जगह गाड़ी लगाकर थोड़ी देर सो लें। गर्मी हो तो गाड़ी से बाहर, छाँव में आराम करें।
      - en: Have tea or coffee and walk a little before you go on. They help only for a short time and do not replace sleep.
        hi: आगे बढ़ने से पहले चाय या कॉफ़ी पिएँ और थोड़ा टहलें। इनका असर थोड़ी देर ही रहता है, ये नींद की जगह नहीं ले सकते।
      - en: Continue your journey only when you are fully awake. If you still yawn or your eyes feel heavy, find a room and sleep properly.
        hi: पूरी तरह नींद खुलने पर ही सफ़र जारी रखें। अब भी जम्हाई आए या आँखें भारी लगें, तो कमरा लेकर पूरी नींद लें।
    ev:
      never:
        en: Never fight sleep with loud music or an open window. They will not keep you awake.
        hi: तेज़ गानों या खुली खिड़की के भरोसे नींद से कभी न लड़ें। इनसे नींद नहीं रुकती।
keywords:
  names:
    [
      driver attention,
      take a break,
      drowsiness alert,
      fatigue alert,
      DAW,
      attention assist,
      driver alert,
      driver fatigue,
      drowsiness detection,
      DDD,
      inattentive driving,
      rest reminder,
      driver monitoring,
      sleep alert,
    ]
  shapes:
    [
      coffee cup,
      tea cup,
      cup,
      coffee,
      tea,
      mug,
      cup and saucer,
      cup with steam,
      steaming cup,
      hot drink,
      cup plate,
      teacup,
      bowl with steam,
    ]
  messages:
    [
      consider taking a break,
      time for a break,
      please take a break,
      fatigue detected,
      driver attention level low,
      take a rest,
      coffee break,
      tea break,
      check driver attention system,
      check inattentive driving system,
      drowsiness detected,
    ]
  symptoms:
    [
      feeling sleepy,
      tired,
      drowsy,
      yawning,
      dozing off,
      falling asleep,
      heavy eyes,
      beep after long drive,
    ]
  hindi: [चाय का कप, कॉफ़ी कप, कप, चाय, प्याली, कप प्लेट, मग, नींद, झपकी, थकान, आराम करें, जम्हाई]
  romanHindi:
    [
      chai ka cup,
      chai,
      chay,
      chaay,
      pyali,
      pyala,
      cofee,
      kofi cup,
      neend,
      nind,
      jhapki,
      jhapaki,
      thakan,
      thakaan,
      aaram karo,
      jamhai,
    ]
