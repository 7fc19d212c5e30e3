powertrains: [petrol, diesel, ev]
prevalence: most
colors: [red, white]
manualHint: Open door warning light (door ajar)
lookAlikes: [boot-open, bonnet-open, sunroof-open]
states:
  - id: door-open
    severity: stop
    color: red
    name:
      en: Door open
      hi: दरवाज़ा खुला है
    summary:
      en: Stop first, then shut every door and the boot firmly.
      hi: पहले रुकें, फिर सारे दरवाज़े और डिक्की ठीक से बंद करें।
    never:
      en: Never open a door to shut it again while the car is moving.
      hi: चलती गाड़ी में दरवाज़ा दोबारा बंद करने के लिए उसे कभी न खोलें।
    meaning:
      en: A door or the boot is not fully shut. It can swing open on a turn or a bump, and someone can fall out.
      hi: कोई दरवाज़ा या डिक्की पूरी बंद नहीं है। मोड़ या झटके पर ये खुल सकते हैं, और कोई बाहर गिर सकता है।
    steps:
      - en: Turn on the hazard lights and apply the handbrake. Look behind for traffic and two-wheelers before anyone opens a door.
        hi: हैज़र्ड लाइट चालू करें और हैंडब्रेक लगाएँ। कोई दरवाज़ा खोले, उससे पहले पीछे से आती गाड़ियाँ और दोपहिया देख लें।
      - en: Keep watching the traffic as you open each door and the boot. Move any trapped seat belt, dupatta or bag strap, then shut it firmly.
        hi: ट्रैफ़िक पर नज़र रखते हुए हर दरवाज़ा और डिक्की खोलें। सीट बेल्ट, दुपट्टा या बैग का फ़ीता फँसा हो तो हटाएँ, फिर ठीक से बंद करें।
      - en: Start the car, and drive on once the lamp is out. If children ride in the back, set the child locks.
        hi: गाड़ी स्टार्ट करें, और बत्ती बुझ जाए तो आगे बढ़ें। पीछे बच्चे बैठते हों तो चाइल्ड लॉक लगाएँ।
      - en: 'Still lit? Tug each door, the boot and the bonnet. If all hold firm, a switch is probably faulty. Lock the doors and drive on, but get it fixed soon: it can drain the battery.'
        hi: 'अब भी जल रही है? हर दरवाज़ा, डिक्की और बोनट खींचकर देखें। सब पक्के बंद हों तो शायद कोई स्विच खराब है। दरवाज़े लॉक करके चलें, पर जल्द ठीक कराएँ: इससे बैटरी उतर सकती है।'
      - en: If a door will not latch, do not drive with it held or tied shut. Call the roadside helpline.
        hi: कोई दरवाज़ा बंद ही न हो तो उसे पकड़कर या बाँधकर गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names:
    [
      door open,
      door ajar,
      open door,
      door,
      doors,
      door not closed,
      gate open,
      door sensor,
      door switch,
      door latch,
      dicky open,
      boot open,
    ]
  shapes:
    [
      car with doors open,
      car from above,
      car top view,
      car with wings,
      car with ears,
      car with arms,
      car with flaps,
      car with lines on both sides,
      beetle,
      insect with wings,
      aeroplane,
      penguin,
    ]
  messages:
    [
      door is open,
      close the door,
      driver door open,
      passenger door open,
      rear door open,
      tailgate open,
      check doors,
    ]
  symptoms:
    [
      beeping while driving,
      door closed but still showing,
      door not shutting,
      door half closed,
      door rattling,
      central locking not working,
      car not locking,
      cabin light stays on,
      wind noise from door,
    ]
  hindi:
    [
      दरवाज़ा खुला,
      दरवाज़ा,
      गेट खुला,
      खुले दरवाज़े,
      दरवाज़ा बंद नहीं,
      खिड़की खुली,
      डोर ओपन,
      गाड़ी के पंख,
      ऊपर से गाड़ी,
      डिक्की खुली,
    ]
  romanHindi:
    [
      darwaza khula,
      darwaja khula,
      darvaja,
      darwaze,
      gate khula,
      door khula,
      gate band nahi,
      darwaza band nahi,
      khidki khuli,
      gadi ke pankh,
      gate lock nahi ho raha,
    ]
