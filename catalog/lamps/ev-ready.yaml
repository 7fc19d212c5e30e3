powertrains: [hybrid, ev]
prevalence: every-car
colors: [green]
manualHint: READY indicator
lookAlikes: [hybrid-ev-mode]
sources:
  - https://www.autoguidegalaxy.com/2020-kia-niro-phev-owners-manual/2/?srch=eco
question:
  en: Is it steady, or does it keep flashing?
  hi: लगातार जल रही है या जलती-बुझती रहती है?
states:
  - id: ev-ready
    severity: info
    color: green
    name:
      en: Ready to drive
      hi: चलने को तैयार
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid]
    summary:
      en: The car is on and can move, even though it is silent.
      hi: आवाज़ न हो तब भी गाड़ी चालू है और चल सकती है।
    meaning:
      en: The car has started and will move in D or R. On some cars the lamp blinks for a few seconds while starting.
      hi: गाड़ी स्टार्ट हो चुकी है और D या R में चल पड़ेगी। कुछ गाड़ियों में स्टार्ट होते समय यह बत्ती कुछ सेकंड जलती-बुझती है।
    steps:
      - en: Keep your foot on the brake while you select D or R.
        hi: D या R चुनते समय पैर ब्रेक पर रखें।
      - en: Before you get out, put on the parking brake, switch off and see that this lamp is off.
        hi: उतरने से पहले पार्किंग ब्रेक लगाएँ, गाड़ी बंद करें और देख लें कि यह बत्ती बुझ गई है।
      - en: 'If it keeps flashing, there is a fault: get it checked today. If it goes off while driving, pull over at once.'
        hi: 'यह जलती-बुझती रहे तो खराबी है: आज ही जाँच कराएँ। चलती गाड़ी में बुझ जाए तो तुरंत किनारे रुकें।'
  - id: ev-ready-flashing
    severity: caution
    color: green
    flashing: true
    name:
      en: Not fully ready
      hi: पूरी तरह तैयार नहीं
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Keeps flashing
      hi: जलती-बुझती रहती है
    stateKeywords: [flashing, blinking, not coming, not ready]
    summary:
      en: Power may be limited. Keep left and get it checked today.
      hi: पावर कम हो सकती है। बाएँ चलें और आज ही जाँच कराएँ।
    stopIf:
      en: READY goes off, a battery or system fault lamp lights, or the car cannot keep up with traffic.
      hi: READY बुझ जाए, बैटरी या सिस्टम की खराबी की बत्ती जले, या गाड़ी ट्रैफ़िक के साथ न चल पाए।
    meaning:
      en: In a parked car, starting has not finished. In a moving car, there is a fault and the car is in an emergency mode.
      hi: खड़ी गाड़ी में इसका मतलब है कि गाड़ी पूरी स्टार्ट नहीं हुई। चलती गाड़ी में मतलब है कि कोई खराबी है और गाड़ी इमरजेंसी मोड में है।
    steps:
      - en: Pause at a safe place and read the message on the display. If it says to stop, do not drive on.
        hi: सुरक्षित जगह रुककर स्क्रीन का मैसेज पढ़ें। उसमें रुकने को कहा हो तो आगे न चलाएँ।
      - en: Car will not start? Remove any charging cable and select P, or N if there is no P. Press the brake firmly and start again.
        hi: गाड़ी स्टार्ट नहीं हो रही? चार्जिंग केबल लगी हो तो निकालें और P चुनें, P न हो तो N। ब्रेक कसकर दबाएँ और फिर स्टार्ट करें।
      - en: Still no steady READY? Call the roadside helpline. Ask them to test the small 12 V battery first.
        hi: अब भी READY लगातार नहीं जल रहा? रोडसाइड हेल्पलाइन पर फ़ोन करें। उनसे पहले छोटी 12 V बैटरी चेक करने को कहें।
      - en: If it flashed while driving, go slowly to the nearest authorised workshop, even if it is steady now.
        hi: चलती गाड़ी में जली-बुझी हो तो धीरे चलाकर कंपनी की सबसे पास की वर्कशॉप जाएँ, चाहे अब लगातार जल रही हो।
keywords:
  names:
    [ready to drive, ready mode, drive ready, EV ready, vehicle ready, EV switched on, hybrid ready]
  shapes:
    [word ready, car with double arrow, car above arrow, car with two way arrow, arrow under car]
  messages: [READY, OK, RDY]
  symptoms: [started but no sound, READY not coming, not ready, is the car on]
  hindi: [रेडी, रेडी लिखा, गाड़ी तैयार, चलने को तैयार, गाड़ी के नीचे तीर]
  romanHindi: [redi, ready likha, gadi taiyar, gaadi tayyar, gadi ke niche teer, ready nahi]
