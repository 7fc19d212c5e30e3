powertrains: [petrol]
brands: [volkswagen, skoda, audi]
prevalence: some
colors: [amber]
manualHint: Electronic Power Control (EPC)
lookAlikes: [power-steering, stability-control, check-engine, epb-fault]
states:
  - id: epc
    severity: caution
    color: amber
    name:
      en: EPC engine fault
      hi: EPC इंजन खराबी
    summary:
      en: Power may drop suddenly. Do not overtake. Get it checked today.
      hi: पावर अचानक घट सकती है। ओवरटेक न करें। आज ही जाँच कराएँ।
    stopIf:
      en: the engine shakes or cuts out, the check engine lamp flashes, or you cannot keep up with traffic.
      hi: इंजन काँपे या बंद हो जाए, चेक इंजन की बत्ती जले-बुझे, या गाड़ी ट्रैफ़िक के साथ न चल पाए।
    meaning:
      en: EPC means Electronic Power Control. The electronics that control the petrol engine have a fault, often in the throttle, an ignition coil or a pedal switch. The car may limit its speed to protect the engine.
      hi: EPC यानी इलेक्ट्रॉनिक पावर कंट्रोल। पेट्रोल इंजन को चलाने वाले इलेक्ट्रॉनिक्स में खराबी है, अक्सर थ्रॉटल, इग्निशन कॉइल या पेडल के स्विच में। इंजन बचाने के लिए गाड़ी रफ़्तार सीमित कर सकती है।
    steps:
      - en: Keep to the left lane and press the accelerator lightly. Stay off expressways and steep climbs.
        hi: बाईं लेन में रहें और एक्सेलरेटर हल्का दबाएँ। एक्सप्रेसवे और खड़ी चढ़ाई से बचें।
      - en: If the car feels weak, park somewhere safe, switch off and start again. If it is still too slow for traffic or will not start, call the roadside helpline.
        hi: गाड़ी में दम कम लगे, तो सुरक्षित जगह खड़ी करें, बंद करें और फिर स्टार्ट करें। तब भी ट्रैफ़िक के हिसाब से बहुत धीमी रहे या स्टार्ट न हो, तो रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: While parked, have someone check the brake lights, since a bad pedal switch can light EPC. If they do not work, call the roadside helpline instead of driving.
        hi: खड़ी गाड़ी में किसी से ब्रेक लाइटें दिखवाएँ, क्योंकि पेडल का स्विच खराब होने से EPC जल सकती है। वे न जलें, तो चलाने के बजाय रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Get the fault code read today, even if a restart cleared the lamp. The fault can return while you overtake.
        hi: दोबारा स्टार्ट करने से बत्ती बुझ गई हो, तब भी आज ही फ़ॉल्ट कोड पढ़वाएँ। खराबी ओवरटेक करते समय लौट सकती है।
      - en: Tell the workshop when you last filled petrol, and ask them to look for rat bites in the wiring.
        hi: वर्कशॉप को बताएँ कि आखिरी बार पेट्रोल कब भरवाया था, और दिखवाएँ कि चूहों ने तार तो नहीं काटे।
keywords:
  names:
    [
      EPC,
      electronic power control,
      throttle fault,
      throttle body,
      electronic throttle,
      engine control fault,
      accelerator sensor,
      ignition coil,
      TSI EPC,
    ]
  shapes: [letters EPC, EPC written, three letters]
  messages: [E P C, E.P.C, engine fault workshop, engine management fault, maximum engine speed]
  symptoms:
    [
      limp mode,
      sudden power loss,
      accelerator not responding,
      no pickup,
      rpm limited,
      jerking,
      EPC with check engine,
      EPC after filling petrol,
      EPC not starting,
    ]
  hindi: [ईपीसी, ई पी सी, EPC लिखा, थ्रॉटल खराब, रेस नहीं ले रही, पिकअप कम, एक्सेलरेटर काम नहीं]
  romanHindi:
    [
      epc likha,
      ee pee see,
      throttle kharab,
      race nahi le rahi,
      res nahi le rahi,
      pickup kam,
      accelerator kaam nahi,
    ]
