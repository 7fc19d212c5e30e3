powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, red]
manualHint: Electric power steering warning light
lookAlikes: [steering-lock, hands-on-wheel, epc]
question:
  en: Is the steering heavy, or the lamp red?
  hi: क्या स्टीयरिंग भारी है, या बत्ती लाल है?
states:
  - id: power-steering
    severity: caution
    color: amber
    name:
      en: Power steering
      hi: पावर स्टीयरिंग
    badge:
      en: feels normal
      hi: ठीक घूमता है
    answer:
      en: Yellow, steers normally
      hi: पीली, स्टीयरिंग ठीक घूमता है
    stateKeywords: [normal, feels fine, steers fine, ठीक, theek]
    summary:
      en: Slow down and keep both hands on the steering. Get it checked today.
      hi: रफ़्तार कम करें और दोनों हाथ स्टीयरिंग पर रखें। आज ही जाँच कराएँ।
    stopIf:
      en: the steering becomes heavy, jerks or pulls, this lamp is red, or the red battery lamp lights too.
      hi: स्टीयरिंग भारी हो जाए, झटका दे या खिंचे, यह बत्ती लाल हो, या बैटरी की लाल बत्ती भी जले।
    never:
      en: Never switch the car off while it is moving to clear the lamp. The steering can lock.
      hi: बत्ती बुझाने के लिए चलती गाड़ी कभी बंद न करें। स्टीयरिंग लॉक हो सकता है।
    meaning:
      en: The system that makes the steering easy to turn has a fault. You can still steer, but it may become heavy without warning, most of all at low speed.
      hi: स्टीयरिंग को हल्का रखने वाले सिस्टम में खराबी है। गाड़ी मुड़ेगी, पर स्टीयरिंग अचानक भारी हो सकता है, ख़ासकर कम रफ़्तार पर।
    steps:
      - en: Take bends slowly, and be ready to use more force.
        hi: मोड़ धीरे लें, और ज़्यादा ज़ोर लगाने को तैयार रहें।
      - en: Park somewhere safe and switch off for a few minutes. A lot of turning while parking can overheat the steering motor, and rest cools it.
        hi: सुरक्षित जगह रुककर गाड़ी कुछ मिनट बंद रखें। पार्किंग में बार-बार घुमाने से स्टीयरिंग की मोटर गरम हो सकती है, और रुकने से ठंडी हो जाती है।
      - en: Start again and turn the steering both ways before you move. Go on only if it turns as usual.
        hi: फिर स्टार्ट करें और चलने से पहले स्टीयरिंग दोनों तरफ़ घुमाएँ। हमेशा की तरह घूमे, तभी आगे बढ़ें।
      - en: Go straight to a workshop, avoiding high speed and ghat roads. A lamp that clears on a restart does not prove that the fault is gone.
        hi: तेज़ रफ़्तार और घाट की सड़कों से बचते हुए सीधे वर्कशॉप जाएँ। दोबारा स्टार्ट करने पर बत्ती बुझने का मतलब यह नहीं कि खराबी चली गई।
      - en: Ask them to test the 12 V battery, the steering fuse and the wiring first. Mention any flat battery, deep water or signs of rats.
        hi: पहले 12 V बैटरी, स्टीयरिंग का फ़्यूज़ और तार जाँचने को कहें। बैटरी डाउन हुई हो, गहरे पानी से निकले हों या चूहों के निशान दिखे हों तो बताएँ।
  - id: power-steering-heavy
    severity: stop
    color: red
    name:
      en: Steering heavy
      hi: स्टीयरिंग भारी
    badge:
      en: heavy or red
      hi: भारी या लाल
    answer:
      en: Heavy, or lamp is red
      hi: भारी है, या बत्ती लाल है
    stateKeywords:
      [heavy, hard, stiff, tight, jam, jerks, भारी, टाइट, सख़्त, जाम, bhari, bhaari, sakht, kadak]
    summary:
      en: Grip the steering with both hands and slow down. It turns, but needs force.
      hi: स्टीयरिंग दोनों हाथों से पकड़ें और रफ़्तार घटाएँ। वह घूमेगा, पर ज़ोर लगेगा।
    never:
      en: Never switch off or take out the key until the car has stopped. The steering can lock.
      hi: गाड़ी पूरी रुकने से पहले उसे कभी बंद न करें, न चाबी निकालें। स्टीयरिंग लॉक हो सकता है।
    meaning:
      en: The power steering has stopped helping, or has a serious fault. You may not be able to turn in time at a bend or in traffic.
      hi: पावर स्टीयरिंग ने मदद देना बंद कर दिया है, या उसमें बड़ी खराबी है। हो सकता है मोड़ पर या ट्रैफ़िक में आप समय पर गाड़ी न मोड़ पाएँ।
    steps:
      - en: Turn on the hazard lights and apply the handbrake. Have passengers wait well away from traffic.
        hi: हैज़र्ड लाइट चालू करें और हैंडब्रेक लगाएँ। सवारियों को ट्रैफ़िक से दूर खड़ा करें।
      - en: If it is safe, look for a flat front tyre or greasy fluid under the front of the car. Either can make steering heavy. If you find one, do not drive on. Call the roadside helpline.
        hi: सुरक्षित हो तो देखें कि आगे का टायर बैठा तो नहीं, या आगे नीचे कुछ चिकना तो नहीं टपक रहा। दोनों से स्टीयरिंग भारी हो सकता है। इनमें से कुछ भी हो तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If you find neither, wait a few minutes and start the car once. Turn the steering both ways while standing still.
        hi: दोनों में से कुछ न मिले तो कुछ मिनट रुककर गाड़ी एक बार स्टार्ट करें। खड़ी गाड़ी में स्टीयरिंग दोनों तरफ़ घुमाएँ।
      - en: If it is still heavy or jerky, or this lamp or the red battery lamp stays lit, switch off. Call the roadside helpline for a flatbed truck, not a rope tow.
        hi: अब भी भारी हो या झटका दे, या यह बत्ती या बैटरी की लाल बत्ती जलती रहे, तो गाड़ी बंद करें। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ, रस्सी से टो न कराएँ।
      - en: If the lamp is out and the steering turns easily again, drive slowly to the nearest workshop. It is not repaired, and can fail again in a turn.
        hi: बत्ती बुझ जाए और स्टीयरिंग फिर हल्का हो जाए तो धीरे चलाकर सबसे पास की वर्कशॉप जाएँ। खराबी ठीक नहीं हुई है, और मोड़ पर फिर आ सकती है।
keywords:
  names:
    [
      power steering,
      steering,
      EPS,
      EPAS,
      MDPS,
      electric power steering,
      steering fault,
      steering failure,
      steering assist,
      steering motor,
      steering rack,
      steering column,
      power steering fluid,
      stearing,
    ]
  shapes:
    [
      steering wheel,
      steering wheel with exclamation mark,
      steering with exclamation,
      wheel with exclamation,
      three spoke wheel,
      circle with three spokes,
      circle with T inside,
      circle with Y,
      Mercedes logo,
      peace,
      handle with exclamation,
      exclamation mark,
    ]
  messages:
    [
      EPS!,
      P/S,
      PS,
      check power steering,
      check motor driven power steering,
      EPAS fault,
      power steering malfunction,
      steering power low,
      steering assist fault,
      steering fault stop vehicle,
      check steering system,
    ]
  symptoms:
    [
      steering became hard,
      hard steering,
      heavy steering,
      stiff steering,
      steering tight,
      steering jammed while driving,
      difficult to turn,
      hard to steer,
      steering not turning,
      steering jerks,
      steering pulls by itself,
      steering noise,
      steering not returning,
      no power steering,
      steering heavy when parking,
      force to turn the wheel,
      effort to turn,
    ]
  hindi:
    [
      स्टीयरिंग,
      स्टेयरिंग,
      स्टेरिंग,
      पावर स्टीयरिंग,
      स्टीयरिंग भारी,
      स्टीयरिंग टाइट,
      स्टीयरिंग हार्ड,
      स्टीयरिंग सख़्त,
      स्टीयरिंग जाम,
      हैंडल भारी,
      गाड़ी मुड़ नहीं रही,
      मोड़ने में ज़ोर,
      ईपीएस,
    ]
  romanHindi:
    [
      steering bhari,
      steering bhaari,
      staring bhari,
      stering tight,
      steering sakht,
      steering kadak,
      steering hard ho gaya,
      steering jam,
      handle bhari,
      handle tight,
      steering ghum nahi raha,
      gadi mud nahi rahi,
      modne me jor,
      pawar steering,
    ]
