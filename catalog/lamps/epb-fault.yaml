powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Electronic parking brake (EPB) warning light
lookAlikes: [parking-brake, brake-system, auto-hold, epc]
states:
  - id: epb-fault
    severity: caution
    color: amber
    name:
      en: Parking brake fault
      hi: पार्किंग ब्रेक खराब
    summary:
      en: The parking brake may not hold. Avoid slopes and get it checked today.
      hi: हो सकता है पार्किंग ब्रेक न पकड़े। ढलान से बचें और आज ही जाँच कराएँ।
    stopIf:
      en: the car drags, you smell burning, or a red (P) or (!) stays lit after you release the parking brake.
      hi: गाड़ी जकड़ी हुई चले, जलने की बू आए, या पार्किंग ब्रेक हटाने के बाद भी लाल (P) या (!) जलती रहे।
    never:
      en: Never park on a slope until it is repaired. The car can roll away.
      hi: ठीक होने तक गाड़ी ढलान पर कभी खड़ी न करें। वह लुढ़क सकती है।
    meaning:
      en: The electric parking brake (EPB) has a fault. It may not apply or may not let go, and auto hold may not work. The foot brake should work as usual.
      hi: इलेक्ट्रिक पार्किंग ब्रेक (EPB) में खराबी है। हो सकता है वह न लगे या न छूटे, और ऑटो होल्ड भी काम न करे। पैर का ब्रेक हमेशा की तरह काम करना चाहिए।
    steps:
      - en: Stop on level ground, well off the road. With your foot on the brake, switch the car off and start it again.
        hi: सड़क से हटकर समतल जगह पर रुकें। पैर ब्रेक पर रखकर गाड़ी बंद करें और फिर स्टार्ट करें।
      - en: Keep the pedal pressed. Apply and release the (P) switch once.
        hi: पेडल दबाए रखें। (P) स्विच से ब्रेक एक बार लगाएँ और हटाएँ।
      - en: If the brake will not let go, do not force the car to move. Call the roadside helpline and ask for a flatbed truck.
        hi: ब्रेक न छूटे तो गाड़ी ज़बरदस्ती न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करके फ़्लैटबेड ट्रक मँगाएँ।
      - en: If the car rolls freely, drive to a workshop today. Hold it with the foot brake at every halt.
        hi: गाड़ी खुलकर चले तो आज ही वर्कशॉप जाएँ। जब भी रुकें, उसे पैर के ब्रेक से रोके रखें।
      - en: To park, choose level ground and select P or first gear. Put stones in front of and behind a wheel.
        hi: गाड़ी समतल जगह पर, P या पहले गियर में खड़ी करें। एक पहिये के आगे और पीछे पत्थर लगाएँ।
      - en: Ask for a check of the 12 V battery, the switch and the wires at the rear wheels. A lamp that clears on a restart is not repaired.
        hi: 12 V बैटरी, स्विच और पिछले पहियों के तार जँचवाएँ। दोबारा स्टार्ट करने पर बत्ती बुझ जाने से खराबी ठीक नहीं होती।
keywords:
  names:
    [
      EPB,
      electric parking brake,
      electronic parking brake,
      parking brake fault,
      handbrake fault,
      electric handbrake,
      APB,
      parking brake motor,
    ]
  shapes:
    [
      P with exclamation mark,
      P with slash,
      P crossed out,
      P with line through it,
      P in circle,
      P in brackets,
      P with spanner,
    ]
  messages:
    [
      (P)!,
      P!,
      (P),
      check EPB,
      EPB malfunction,
      parking brake malfunction,
      park brake fault,
      parking brake unavailable,
      electric parking brake system problem,
    ]
  symptoms:
    [
      parking brake not releasing,
      parking brake not engaging,
      handbrake button not working,
      handbrake switch stuck,
      car rolls when parked,
    ]
  hindi: [ईपीबी, पार्किंग ब्रेक खराब, इलेक्ट्रिक हैंडब्रेक, कटा हुआ P, हैंडब्रेक का बटन, पार्किंग ब्रेक नहीं छूट रहा]
  romanHindi:
    [
      parking brake kharab,
      handbrake kharab,
      kata hua P,
      P par line,
      handbrake button kaam nahi,
      handbrake nahi lag raha,
      parking brake nahi chhut raha,
    ]
