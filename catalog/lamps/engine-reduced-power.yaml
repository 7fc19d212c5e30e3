powertrains: [petrol, diesel]
prevalence: some
colors: [amber]
manualHint: Reduced engine power light
lookAlikes: [check-engine, powertrain-fault]
states:
  - id: engine-reduced-power
    severity: caution
    color: amber
    name:
      en: Engine power low
      hi: इंजन पावर कम
    summary:
      en: Keep left and do not overtake. Go to the nearest workshop.
      hi: बाएँ चलें और ओवरटेक न करें। सबसे पास की वर्कशॉप जाएँ।
    stopIf:
      en: you cannot keep up with traffic, the engine shakes or runs hot, or a red warning lights.
      hi: गाड़ी ट्रैफ़िक के साथ न चल पाए, इंजन काँपे या ज़्यादा गरम हो, या कोई लाल चेतावनी जले।
    never:
      en: Never switch off and restart while moving. The steering and brakes will go heavy.
      hi: चलती गाड़ी को कभी बंद करके स्टार्ट न करें। स्टीयरिंग और ब्रेक भारी हो जाएँगे।
    meaning:
      en: The car has cut its own power to protect the engine from a fault or from heat. Workshops call this limp mode. It will gather speed slowly, however hard you press.
      hi: किसी खराबी या गरमी से इंजन को बचाने के लिए गाड़ी ने खुद पावर घटा दी है। वर्कशॉप में इसे लिंप मोड कहते हैं। एक्सेलरेटर कितना भी दबाएँ, रफ़्तार धीरे ही बढ़ेगी।
    steps:
      - en: Move to the left lane and switch off the AC. Wait for bigger gaps at crossings and turns.
        hi: बाईं लेन में आएँ और AC बंद करें। चौराहों और मोड़ों पर रास्ता ज़्यादा खाली होने का इंतज़ार करें।
      - en: Park somewhere safe. If the engine shakes or runs hot, or a red warning such as the oil can is lit, switch off and call the roadside helpline.
        hi: सुरक्षित जगह गाड़ी खड़ी करें। इंजन काँपे या ज़्यादा गरम हो, या कोई भी लाल चेतावनी (जैसे ऑयल की कुप्पी) जली हो, तो इंजन बंद करके रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: No shaking, overheating or red warning? Drive slowly to the nearest workshop. If the route has an expressway or a ghat road, call the helpline for a tow instead.
        hi: इंजन न काँप रहा है, न ज़्यादा गरम है, और कोई लाल चेतावनी नहीं है? धीरे-धीरे सबसे पास की वर्कशॉप जाएँ। रास्ते में एक्सप्रेसवे या घाट पड़ता हो, तो चलाने के बजाय हेल्पलाइन से टो मँगाएँ।
      - en: Ask for a fault code scan, and say what you were doing when the power dropped. Power that returns after a restart does not mean it is repaired.
        hi: फ़ॉल्ट कोड स्कैन कराएँ, और बताएँ कि पावर घटते समय गाड़ी कैसे चला रहे थे। दोबारा स्टार्ट करने पर पावर लौटने का मतलब यह नहीं कि खराबी ठीक हो गई।
keywords:
  names:
    [
      reduced engine power,
      limp mode,
      limp home,
      safe mode,
      engine protection mode,
      engine derate,
      low power,
    ]
  shapes:
    [
      engine with down arrow,
      engine with arrow,
      helicopter with arrow,
      submarine with arrow,
      arrow inside engine,
    ]
  messages:
    [
      engine power is reduced,
      engine power reduced,
      restricted performance,
      reduced acceleration,
      engine power limited,
    ]
  symptoms:
    [
      no pickup,
      power loss,
      car not accelerating,
      speed not increasing,
      rpm limited,
      car not pulling,
      cannot climb slope,
      turbo not working,
      sluggish,
    ]
  hindi: [पावर कम, पिकअप नहीं, लिंप मोड, इंजन में तीर, स्पीड नहीं बढ़ रही, गाड़ी खींच नहीं रही, दम नहीं]
  romanHindi:
    [
      power kam,
      pickup nahi,
      engine me teer,
      speed nahi badh rahi,
      gadi khinch nahi rahi,
      gaadi bhaag nahi rahi,
      dum nahi,
      race nahi le rahi,
    ]
