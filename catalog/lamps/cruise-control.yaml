powertrains: [petrol, diesel, ev]
prevalence: most
colors: [green, white, amber]
manualHint: Cruise control indicator light
lookAlikes: [speed-limiter, adaptive-cruise, hill-descent]
question:
  en: What colour is it?
  hi: बत्ती किस रंग की है?
states:
  - id: cruise-control
    severity: info
    color: green
    name:
      en: Cruise control
      hi: क्रूज़ कंट्रोल
    badge:
      en: green, white
      hi: हरी, सफ़ेद
    answer:
      en: Green or white
      hi: हरी या सफ़ेद
    stateKeywords: [set, active, standby, चालू, chalu]
    summary:
      en: Cruise control is on. Press the brake to take back control of speed.
      hi: क्रूज़ कंट्रोल चालू है। रफ़्तार अपने हाथ में लेने के लिए ब्रेक दबाएँ।
    meaning:
      en: The car can hold a speed without your foot on the accelerator. On many cars, white means ready, and green or SET means a speed is being held. It does not brake for traffic.
      hi: एक्सेलरेटर पर पैर रखे बिना गाड़ी एक रफ़्तार पर चल सकती है। कई गाड़ियों में सफ़ेद का मतलब तैयार, और हरी या SET का मतलब रफ़्तार सेट है। यह ट्रैफ़िक देखकर ब्रेक नहीं लगाता।
    steps:
      - en: If it came on by mistake, press the cruise button, usually on the steering wheel, until the lamp goes out.
        hi: गलती से चालू हो गया हो, तो क्रूज़ का बटन दबाकर बत्ती बुझा दें। बटन आम तौर पर स्टीयरिंग पर होता है।
      - en: Use it only on an open, dry highway. Keep it off in traffic, rain and fog, and on ghat roads.
        hi: इसे सिर्फ़ खुले, सूखे हाईवे पर चलाएँ। ट्रैफ़िक, बारिश, कोहरे और घाट की सड़कों पर बंद रखें।
      - en: If the symbol turns yellow or orange, cruise control may have a fault. Choose that answer above.
        hi: निशान पीला या नारंगी हो जाए, तो क्रूज़ कंट्रोल में खराबी हो सकती है। ऊपर वही जवाब चुनें।
  - id: cruise-control-fault
    severity: caution
    color: amber
    name:
      en: Cruise fault
      hi: क्रूज़ में खराबी
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow or orange
      hi: पीली या नारंगी
    stateKeywords: [fault, malfunction, check, not working, unavailable, खराब, kharab]
    summary:
      en: Switch cruise control off. Get it checked this week.
      hi: क्रूज़ कंट्रोल बंद करें। इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the car speeds up by itself, does not slow when you lift your foot, or its brake lights do not work.
      hi: गाड़ी खुद रफ़्तार पकड़े, पैर हटाने पर धीमी न हो, या उसकी ब्रेक लाइटें न जलें।
    meaning:
      en: On most cars, yellow means that cruise control has a fault. You can still drive with the pedals. A faulty brake pedal switch is one cause, and it can affect the brake lights too.
      hi: ज़्यादातर गाड़ियों में पीली बत्ती का मतलब है कि क्रूज़ कंट्रोल में खराबी है। आप पेडल से गाड़ी चला सकते हैं। एक वजह ब्रेक पेडल का खराब स्विच है, जिसका असर ब्रेक लाइटों पर भी पड़ सकता है।
    steps:
      - en: Switch cruise control off with its button, and follow any message on the display.
        hi: क्रूज़ कंट्रोल को उसके बटन से बंद करें, और डिस्प्ले पर कोई मैसेज हो तो उसे मानें।
      - en: If the car will not slow down, hold the brake hard, shift to neutral (N) and pull over. Once stopped, switch off and call the roadside helpline.
        hi: गाड़ी धीमी न हो, तो ब्रेक ज़ोर से दबाए रखें, गियर न्यूट्रल (N) में डालें और किनारे रोकें। रुकने के बाद गाड़ी बंद करें और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: When parked, press the brake pedal and have someone check that the brake lights come on and go off. If they do not, call the roadside helpline before driving.
        hi: खड़ी गाड़ी में ब्रेक पेडल दबाएँ और किसी से दिखवाएँ कि ब्रेक लाइटें जलती और बुझती हैं। ऐसा न हो, तो चलाने से पहले रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If another warning lamp is lit, look that one up too. Other faults often switch cruise control off.
        hi: कोई और चेतावनी की बत्ती जल रही हो, तो उसे भी देखें। दूसरी खराबियों से भी अक्सर क्रूज़ कंट्रोल बंद हो जाता है।
      - en: Have the fault codes read within a week, even if a restart clears the lamp. Do not use cruise control until then.
        hi: गाड़ी दोबारा चालू करने पर बत्ती बुझ जाए, तब भी एक हफ़्ते के अंदर स्कैनर से जाँच कराएँ। तब तक क्रूज़ कंट्रोल न चलाएँ।
keywords:
  names:
    [
      cruise control,
      cruise,
      auto cruise,
      cruise mode,
      cruise set,
      speed hold,
      constant speed,
      speed control,
      speed lock,
      cruise main,
      cruise standby,
      CCS,
    ]
  shapes:
    [
      speedometer with arrow,
      speedometer,
      meter with arrow,
      dial with arrow,
      clock with arrow,
      gauge with needle,
      small meter,
      stopwatch,
      timer,
      compass,
      arrow pointing at dial,
      half circle with needle,
      speedo,
    ]
  messages:
    [
      CRUISE,
      SET,
      RES,
      SET-,
      RES+,
      cruise on,
      cruise ready,
      cruise cancelled,
      cruise resumed,
      cruise override,
      cruise control malfunction,
      check cruise control,
      cruise control unavailable,
      cruise conditions not met,
    ]
  symptoms:
    [
      car holds speed by itself,
      moves without accelerator,
      speed stays same,
      cruise not working,
      cruise not setting,
      cruise button pressed,
      speed not dropping,
    ]
  hindi:
    [
      क्रूज़ कंट्रोल,
      क्रूज़,
      मीटर और तीर,
      स्पीडोमीटर,
      घड़ी और तीर,
      सुई वाला मीटर,
      स्पीड सेट,
      स्पीड लॉक,
      बिना रेस दिए चलना,
      क्रूज़ खराब,
    ]
  romanHindi:
    [
      cruz control,
      kruj,
      krooz,
      cruze control,
      meter aur teer,
      ghadi jaisa,
      ghadi me teer,
      meter ki sui,
      bina race diye chalna,
      cruise kharab,
      cruise nahi lag raha,
    ]
