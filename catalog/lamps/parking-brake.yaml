powertrains: [petrol, diesel, ev]
prevalence: most
colors: [red]
manualHint: Parking brake indicator
lookAlikes: [brake-system, epb-fault, auto-hold, parking-sensor]
sources:
  - "Lit after release: Hyundai Exter owner's manual, page 4-8, and Verna, page 4-12, where (P) and (!) are one lamp."
question:
  en: Is the parking brake on? Is the lamp flashing?
  hi: क्या पार्किंग ब्रेक लगा है? क्या बत्ती जल-बुझ रही है?
states:
  - id: parking-brake
    severity: info
    color: red
    name:
      en: Parking brake on
      hi: पार्किंग ब्रेक लगा है
    badge:
      en: applied
      hi: लगा हुआ
    answer:
      en: Steady, brake on
      hi: लगातार, ब्रेक लगा है
    stateKeywords: [steady, applied, engaged, parked, लगा, laga]
    summary:
      en: Release the parking brake. Still lit? Do not drive.
      hi: पार्किंग ब्रेक हटाएँ। बत्ती फिर भी जले तो गाड़ी न चलाएँ।
    stopIf:
      en: it stays lit or flashes after you release the brake, or the car drags or smells of burning.
      hi: ब्रेक हटाने के बाद भी बत्ती जलती रहे या जले-बुझे, या गाड़ी जकड़ी हुई चले या जलने की बू आए।
    meaning:
      en: The parking brake (handbrake) is holding the car. An electric one often applies itself when you switch off, and its lamp may stay lit for a short while afterwards.
      hi: पार्किंग ब्रेक (हैंडब्रेक) ने गाड़ी रोक रखी है। इलेक्ट्रिक वाला अक्सर गाड़ी बंद करने पर अपने आप लग जाता है, और उसकी बत्ती थोड़ी देर बाद तक जल सकती है।
    steps:
      - en: Start the car and press the brake pedal firmly.
        hi: गाड़ी स्टार्ट करें और ब्रेक पेडल कसकर दबाएँ।
      - en: Release the (P) switch, in most cars by pushing it down. With a lever, press its button and lower it all the way.
        hi: (P) स्विच से ब्रेक हटाएँ, ज़्यादातर गाड़ियों में उसे नीचे दबाना होता है। लीवर हो तो उसका बटन दबाकर पूरा नीचे करें।
      - en: If it usually releases by itself, shut your door and fasten your seat belt first. Move only once the lamp is out.
        hi: ब्रेक आम तौर पर अपने आप हटता हो तो पहले अपना दरवाज़ा बंद करें और सीट बेल्ट लगाएँ। बत्ती बुझने पर ही चलें।
  - id: parking-brake-flashing
    severity: caution
    color: red
    flashing: true
    name:
      en: Check parking brake
      hi: पार्किंग ब्रेक जाँचें
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing
      hi: जल-बुझ रही है
    stateKeywords: [flashing, blinking, जल-बुझ, jal bujh]
    summary:
      en: While parked, apply and release it again. Still flashing? Workshop today.
      hi: खड़ी गाड़ी में पार्किंग ब्रेक फिर से लगाकर हटाएँ। अब भी जले-बुझे तो आज ही वर्कशॉप जाएँ।
    stopIf:
      en: the car drags, you smell burning, or (P) or the red (!) stays steadily lit after you release the brake.
      hi: गाड़ी जकड़ी हुई चले, जलने की बू आए, या ब्रेक हटाने के बाद भी (P) या लाल (!) लगातार जलती रहे।
    never:
      en: Never leave the car on a slope while this lamp flashes. It can roll away.
      hi: यह बत्ती जल-बुझ रही हो तो गाड़ी ढलान पर कभी न छोड़ें। वह लुढ़क सकती है।
    meaning:
      en: The electric parking brake has stopped halfway or has a fault. It may not hold the parked car, or may rub as you drive.
      hi: इलेक्ट्रिक पार्किंग ब्रेक बीच में अटक गया है या खराब है। हो सकता है वह खड़ी गाड़ी को न रोके, या चलते समय रगड़ खाए।
    steps:
      - en: Stop on level ground and keep your foot on the brake pedal.
        hi: समतल जगह पर रुकें और ब्रेक पेडल दबाए रखें।
      - en: Apply the (P) switch, wait for its sound to end, then release it. If you have just used it many times, let it rest a few minutes first.
        hi: (P) स्विच से ब्रेक लगाएँ, उसकी आवाज़ रुकने दें, फिर हटाएँ। अभी-अभी कई बार चलाया हो तो पहले कुछ मिनट रुकें।
      - en: 'If it still flashes, see whether the car rolls freely at walking speed. If it is held back, do not force it: call the roadside helpline.'
        hi: 'अब भी जले-बुझे तो पैदल की रफ़्तार पर देखें कि गाड़ी खुलकर चल रही है या नहीं। जकड़ी लगे तो ज़ोर न लगाएँ: रोडसाइड हेल्पलाइन को फ़ोन करें।'
      - en: If it rolls freely, drive gently to a workshop today. Ask for a check of the parking brake and the 12 V battery.
        hi: खुलकर चले तो आराम से चलाकर आज ही वर्कशॉप जाएँ। पार्किंग ब्रेक और 12 V बैटरी की जाँच कराएँ।
      - en: Until then, park on level ground in P or first gear, with stones in front of and behind a wheel.
        hi: तब तक गाड़ी समतल जगह पर P या पहले गियर में खड़ी करें, और एक पहिये के आगे-पीछे पत्थर लगाएँ।
  - id: parking-brake-released
    severity: stop
    color: red
    name:
      en: Brake stuck or faulty
      hi: ब्रेक जाम या खराब
    badge:
      en: stays on
      hi: जलती रहे
    answer:
      en: Steady, brake released
      hi: लगातार, ब्रेक हटा है
    stateKeywords:
      [released, stays on, still on, stuck, not releasing, dragging, jam, जाम, hatane ke baad]
    summary:
      en: Slow down early. Do not drive until this lamp goes out.
      hi: रफ़्तार काफ़ी पहले घटा लें। यह बत्ती बुझने तक गाड़ी न चलाएँ।
    never:
      en: Never force the car to move against a stuck brake. The heat can start a fire.
      hi: जाम ब्रेक में गाड़ी ज़बरदस्ती कभी न चलाएँ। गरमी से आग लग सकती है।
    meaning:
      en: The parking brake may not have let go. Where (P) and (!) are one lamp, as in many Hyundai and Kia cars, it can also mean low brake fluid or failing brakes.
      hi: हो सकता है पार्किंग ब्रेक छूटा न हो। जहाँ (P) और (!) एक ही बत्ती हैं, जैसे कई Hyundai और Kia गाड़ियों में, वहाँ ब्रेक फ़्लूइड कम या ब्रेक फ़ेल भी हो सकते हैं।
    steps:
      - en: Turn on the hazard lights and select P or first gear. Let passengers out on the side away from traffic.
        hi: हैज़र्ड लाइट चालू करें और गाड़ी P या पहले गियर में डालें। सवारियों को उस तरफ़ से उतारें जिधर ट्रैफ़िक न हो।
      - en: Parking brake stuck or partly on? Restart in P or neutral, foot on the brake, then apply and fully release it. Go on only if the lamp goes out, the pedal is firm and nothing smells burnt.
        hi: पार्किंग ब्रेक अटका या आधा लगा है? पैर ब्रेक पर रखकर P या न्यूट्रल में फिर स्टार्ट करें, और पार्किंग ब्रेक लगाकर पूरा हटाएँ। आगे तभी बढ़ें जब बत्ती बुझ जाए, पेडल टाइट हो और जलने की बू न आए।
      - en: 'Otherwise apply the parking brake, switch off and leave the car in P or first gear. Do not touch the wheels: they may be very hot.'
        hi: 'वरना पार्किंग ब्रेक लगाएँ, गाड़ी बंद करें और P या पहले गियर में छोड़ें। पहियों को न छुएँ: वे बहुत गरम हो सकते हैं।'
      - en: Call the roadside helpline. Say that the brakes may have failed or the rear wheels may be locked, so that they send a flatbed truck.
        hi: रोडसाइड हेल्पलाइन को फ़ोन करें। बताएँ कि ब्रेक फ़ेल या पिछले पहिये जाम हो सकते हैं, ताकि वे फ़्लैटबेड ट्रक भेजें।
      - en: Even if the lamp went out, go straight to the nearest workshop. Have the brake fluid, the rear brakes and the parking brake switch checked.
        hi: बत्ती बुझ गई हो तब भी सीधे सबसे पास की वर्कशॉप जाएँ। ब्रेक फ़्लूइड, पिछले ब्रेक और पार्किंग ब्रेक का स्विच जँचवाएँ।
keywords:
  names:
    [
      parking brake,
      handbrake,
      hand brake,
      park brake,
      electric parking brake,
      electronic handbrake,
      emergency brake,
      e brake,
      parking break,
      hand break,
      automatic parking brake,
    ]
  shapes:
    [
      P in circle,
      P in brackets,
      circle with P,
      letter P,
      P with curved lines,
      round P,
      P in parentheses,
      P and exclamation,
    ]
  messages:
    [
      (P),
      ((P)),
      P,
      PARK,
      release parking brake,
      parking brake applied,
      park brake engaged,
      release handbrake,
      parking brake on,
    ]
  symptoms:
    [
      handbrake stuck,
      handbrake not releasing,
      handbrake jammed,
      car dragging,
      car feels held back,
      beeping when moving off,
      drove with handbrake on,
      rear wheels stuck,
      handbrake stuck after rain,
    ]
  hindi:
    [
      पार्किंग ब्रेक,
      हैंडब्रेक,
      हैंड ब्रेक,
      गोले में P,
      गोले में पी,
      हैंडब्रेक लगा,
      हैंडब्रेक जाम,
      हैंडब्रेक नहीं हट रहा,
      ब्रेक चिपक गया,
    ]
  romanHindi:
    [
      gole me P,
      gole mein pee,
      P likha,
      handbrek,
      parking brek,
      handbrake laga,
      handbrake jam,
      handbrake nahi hat raha,
      handbrake atak gaya,
      brake chipak gaya,
    ]
