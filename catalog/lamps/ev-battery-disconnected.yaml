powertrains: [ev]
prevalence: some
colors: [amber, red]
manualHint: High-voltage battery cut-off warning
lookAlikes: [ev-battery-fault, battery-charge]
states:
  - id: ev-battery-disconnected
    severity: stop
    color: amber
    name:
      en: EV battery cut off
      hi: EV बैटरी कट गई
    summary:
      en: The motor has no power. Roll to the roadside while you can.
      hi: मोटर को पावर नहीं मिल रही। रफ़्तार रहते गाड़ी किनारे लगा लें।
    never:
      en: Never touch the orange cables or try to reconnect the drive battery.
      hi: नारंगी तार कभी न छुएँ, न बड़ी बैटरी खुद जोड़ने की कोशिश करें।
    meaning:
      en: The big drive battery is cut off from the motor. A fault, a crash or a weak 12 V battery can cause this. Some cars also show it before READY comes on.
      hi: बड़ी बैटरी का मोटर से कनेक्शन कट गया है। वजह खराबी, टक्कर या कमज़ोर 12 V बैटरी हो सकती है। कुछ गाड़ियों में यह READY आने से पहले भी दिखती है।
    steps:
      - en: Put on the parking brake and hazard lights. If the car has stopped in a traffic lane, take everyone off the road and call 112.
        hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। गाड़ी बीच सड़क पर रुक गई हो तो सबको सड़क से हटाएँ और 112 पर फ़ोन करें।
      - en: After a crash, a hit from below or deep water, do not restart. With smoke or a burning smell, move far away and call 112.
        hi: टक्कर हुई हो, नीचे कुछ लगा हो या गाड़ी गहरे पानी में गई हो तो दोबारा स्टार्ट न करें। धुआँ या जलने की गंध हो तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: None of these, and it lit while parked? Unplug any charger, press the brake and start once. Drive only if READY shows and this lamp goes off.
        hi: ऐसा कुछ नहीं हुआ और बत्ती खड़ी गाड़ी में जली? चार्जर लगा हो तो निकालें, ब्रेक दबाकर एक बार स्टार्ट करें। READY आए और यह बत्ती बुझे, तभी चलाएँ।
      - en: If it stays lit, or it lit while driving, call the roadside helpline for a flatbed truck. Do not let anyone pull the car with a rope.
        hi: बत्ती जलती रहे, या चलती गाड़ी में जली हो, तो रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ। किसी को गाड़ी रस्सी से न खींचने दें।
      - en: Ask them to test the small 12 V battery too. Say if it happened just after charging.
        hi: उनसे छोटी 12 V बैटरी भी चेक करने को कहें। चार्जिंग के ठीक बाद ऐसा हुआ हो तो बताएँ।
keywords:
  names:
    [
      EV battery disconnected,
      HV battery disconnected,
      battery cut off,
      drive battery cut off,
      high voltage cut off,
      battery isolated,
      contactor open,
      main relay open,
      HV interlock,
      service disconnect,
    ]
  shapes:
    [
      battery with cross,
      battery with open switch,
      battery with broken wire,
      battery with x,
      battery with slash,
      battery with lever,
      battery with cut cable,
    ]
  messages:
    [HV battery shutoff, HV battery shut off, HV battery disconnect, power battery cut off, HV off]
  symptoms:
    [
      EV not starting after charging,
      READY not coming,
      EV will not go into drive,
      screen on but car not moving,
      EV dead after accident,
      stuck in neutral,
    ]
  hindi: [बैटरी कट गई, बैटरी डिस्कनेक्ट, बैटरी का कनेक्शन कटा, बैटरी पर क्रॉस, बैटरी का तार टूटा, रेडी नहीं]
  romanHindi:
    [
      battery kat gayi,
      battery cut ho gayi,
      battery ka connection kata,
      battery par cross,
      battery ka taar tuta,
      ready nahi,
    ]
