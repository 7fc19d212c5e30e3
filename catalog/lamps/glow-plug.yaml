powertrains: [diesel]
prevalence: every-car
colors: [amber]
manualHint: Glow plug or pre-heat indicator
lookAlikes: [check-engine]
question:
  en: Does it go out soon after you switch on?
  hi: क्या इग्निशन ऑन करने के थोड़ी देर बाद बुझ जाती है?
states:
  - id: glow-plug
    severity: info
    color: amber
    name:
      en: Glow plugs heating
      hi: ग्लो प्लग हीटिंग
    badge:
      en: before start
      hi: स्टार्ट से पहले
    answer:
      en: Yes, it goes out
      hi: हाँ, बुझ जाती है
    stateKeywords: [before start, morning, cold start, wait, subah, सुबह]
    summary:
      en: Wait for this lamp to go out, then start the engine.
      hi: यह बत्ती बुझने तक रुकें, फिर इंजन स्टार्ट करें।
    meaning:
      en: Small heaters, called glow plugs, are warming the diesel engine so that it starts easily. This takes a few seconds, and longer in winter or in the hills.
      hi: ग्लो प्लग नाम के छोटे हीटर डीज़ल इंजन को गरम कर रहे हैं, ताकि वह आसानी से स्टार्ट हो। इसमें कुछ सेकंड लगते हैं, सर्दी या पहाड़ों में थोड़े ज़्यादा।
    steps:
      - en: Start as soon as the lamp goes out, without pressing the accelerator. A push-button car may wait by itself.
        hi: बत्ती बुझते ही, बिना एक्सेलरेटर दबाए स्टार्ट करें। बटन से स्टार्ट होने वाली गाड़ी खुद इंतज़ार कर सकती है।
      - en: If a cold engine does not start, switch off and pause. Switch on, let the lamp go out again, then try once more.
        hi: ठंडा इंजन स्टार्ट न हो, तो इग्निशन बंद करके थोड़ा रुकें। फिर ऑन करें, बत्ती दोबारा बुझने दें, और एक बार और कोशिश करें।
      - en: If it flashes, stays on or lights while you drive, that is a fault. Get it checked today.
        hi: बत्ती जले-बुझे, जली रहे या चलते-चलते जले, तो यह खराबी है। आज ही जाँच कराएँ।
  - id: glow-plug-flashing
    severity: caution
    color: amber
    flashing: true
    name:
      en: Diesel engine fault
      hi: डीज़ल इंजन खराबी
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: No, flashes or stays on
      hi: नहीं, जलती-बुझती या जली रहती है
    stateKeywords: [while driving, stays on, fault, limp mode, power loss]
    summary:
      en: Drive gently to a workshop today. Power may drop.
      hi: आज ही आराम से चलाकर वर्कशॉप जाएँ। पावर घट सकती है।
    stopIf:
      en: it began just after a fill, the engine knocks, shakes, smokes heavily or cuts out, or you cannot keep up with traffic.
      hi: बत्ती तेल भरवाते ही जली हो, इंजन खटखटाए, काँपे, बहुत धुआँ दे या बंद हो जाए, या गाड़ी ट्रैफ़िक के साथ न चल पाए।
    meaning:
      en: When this coil-shaped lamp flashes or stays on with the engine running, the car has found a fault. It may be a glow plug, one of the heaters for cold starts. Many diesels also use this lamp for faults in the sensors, turbo or fuel injection.
      hi: इंजन चालू होने पर स्प्रिंग वाली बत्ती जले-बुझे या जली रहे, तो गाड़ी ने खराबी पकड़ी है। ठंडे इंजन को गरम करने वाला कोई ग्लो प्लग खराब हो सकता है। कई डीज़ल गाड़ियों में यही बत्ती सेंसर, टर्बो या फ़्यूल इंजेक्शन की खराबी पर भी जलती है।
    steps:
      - en: Keep left, accelerate lightly and do not overtake.
        hi: बाएँ चलें, एक्सेलरेटर हल्का दबाएँ और ओवरटेक न करें।
      - en: Did it begin just after a fill? Stop and check that the bill says diesel. If petrol went in, keep the engine off and call the roadside helpline.
        hi: तेल भरवाते ही शुरू हुआ? रुककर देखें कि बिल पर डीज़ल लिखा है। पेट्रोल पड़ गया हो, तो इंजन बंद रखें और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Have the fault code read today, before any glow plugs are changed. Go even if a restart clears the lamp.
        hi: ग्लो प्लग बदलवाने से पहले आज ही फ़ॉल्ट कोड पढ़वाएँ। दोबारा स्टार्ट करने से बत्ती बुझ जाए तब भी जाएँ।
      - en: If it will not start from cold, switch the ignition on, wait a little and try again. If that fails, call the roadside helpline. Do not use starting spray.
        hi: ठंडा इंजन स्टार्ट न हो, तो इग्निशन ऑन करें, थोड़ा रुकें और फिर कोशिश करें। तब भी न हो, तो रोडसाइड हेल्पलाइन को फ़ोन करें। स्टार्टिंग स्प्रे न डालें।
keywords:
  names:
    [
      glow plug,
      glowplug,
      heater plug,
      preheat,
      pre-heating,
      diesel heater,
      diesel preheat,
      heater coil,
      glow coil,
      glow indicator,
    ]
  shapes:
    [
      coil,
      spring,
      two loops,
      double loop,
      curly wire,
      spiral,
      squiggle,
      curly line,
      pig tail,
      jalebi,
      filament,
      heating element,
      telephone cord,
      pretzel,
      spectacles,
      ram horns,
      looped wire,
      cursive w,
      upside down m,
      infinity,
    ]
  messages: [wait to start, check glow plug, glow plug failure, preheating, engine fault workshop]
  symptoms:
    [
      diesel hard to start,
      diesel not starting in cold,
      cold start problem,
      long cranking,
      smoke on cold start,
      coil while driving,
      spring and power loss,
      diesel limp mode,
    ]
  hindi:
    [
      ग्लो प्लग,
      हीटर प्लग,
      स्प्रिंग,
      कॉइल,
      जलेबी,
      दो छल्ले,
      घुमावदार तार,
      कुंडली,
      चश्मा,
      डीज़ल हीटर,
      ठंड में स्टार्ट नहीं,
      लंबा सेल्फ़,
    ]
  romanHindi:
    [
      glo plug,
      ispring,
      isping,
      koil,
      jalebi jaisa,
      do challe,
      do chhalle,
      ghumavdar taar,
      muda hua taar,
      kundli,
      chashma,
      thand me start nahi,
      sardi me start nahi,
      lamba self,
    ]
