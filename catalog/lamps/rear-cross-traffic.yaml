powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, red]
manualHint: Rear cross traffic alert (RCTA) indicator
lookAlikes: [parking-sensor, blind-spot]
question:
  en: When does it light?
  hi: यह बत्ती कब जलती है?
states:
  - id: rear-cross-traffic
    severity: info
    color: amber
    name:
      en: Traffic behind
      hi: पीछे से ट्रैफ़िक
    badge:
      en: reversing
      hi: रिवर्स में
    answer:
      en: Only while reversing
      hi: सिर्फ़ रिवर्स करते समय
    stateKeywords: [reversing, reverse, beep, रिवर्स]
    summary:
      en: Brake first. Reverse only after the crossing traffic has passed.
      hi: पहले ब्रेक लगाएँ। पीछे का ट्रैफ़िक निकल जाने पर ही रिवर्स करें।
    meaning:
      en: Something is coming from the side, behind you, as you reverse. An arrow or mirror lamp shows which side. Some cars also brake by themselves. It is not a fault.
      hi: रिवर्स करते समय पीछे, बगल की तरफ़ से कुछ आ रहा है। तीर या मिरर की बत्ती बताती है कि किस तरफ़ से। कुछ गाड़ियाँ खुद ब्रेक भी लगा देती हैं। यह खराबी नहीं है।
    steps:
      - en: Hold the brake and look behind you on both sides. The sensors can miss children, cycles and animals.
        hi: ब्रेक दबाए रखें और पीछे दोनों तरफ़ देखें। बच्चे, साइकिल और जानवर सेंसर से छूट सकते हैं।
      - en: When it is clear, reverse slowly. If parked vehicles block your view, ask someone to guide you.
        hi: रास्ता खाली होने पर धीरे-धीरे रिवर्स करें। खड़ी गाड़ियों की वजह से न दिखे, तो किसी से इशारा करने को कहें।
      - en: If it stays lit while you drive forward, the system is off or faulty. Choose that answer above.
        hi: आगे चलते समय भी जलती रहे, तो सिस्टम बंद या खराब है। ऊपर वही जवाब चुनें।
  - id: rear-cross-traffic-fault
    severity: caution
    color: amber
    name:
      en: Rear alert fault
      hi: पीछे के अलर्ट में खराबी
    badge:
      en: stays on
      hi: लगातार
    answer:
      en: Going forward too
      hi: आगे चलते समय भी
    stateKeywords: [stays on, off, fault, check, unavailable, बंद, खराब, band, kharab]
    summary:
      en: Reverse with extra care. If it stays lit, get it checked this week.
      hi: रिवर्स ज़्यादा ध्यान से करें। बत्ती जलती रहे तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the car brakes by itself for no reason, or you cannot see what is behind you while reversing.
      hi: गाड़ी बिना वजह खुद ब्रेक लगाए, या रिवर्स करते समय पीछे का कुछ न दिखे।
    meaning:
      en: The car will not warn of traffic crossing behind you. The feature is switched off, or the sensors in the rear bumper are covered or faulty. The blind spot alert often stops with it.
      hi: पीछे से गुज़रते ट्रैफ़िक की चेतावनी नहीं मिलेगी। फ़ीचर बंद है, या पीछे के बंपर के सेंसर ढके हुए या खराब हैं। इसके साथ अक्सर ब्लाइंड स्पॉट अलर्ट भी बंद हो जाता है।
    steps:
      - en: Ask someone to guide you when you reverse onto a road.
        hi: रिवर्स करके सड़क पर आना हो, तो किसी से इशारा करने को कहें।
      - en: When parked, check that rear cross traffic alert is on in the settings.
        hi: खड़ी गाड़ी में सेटिंग खोलकर देखें कि रियर क्रॉस ट्रैफ़िक अलर्ट चालू है।
      - en: With the car off, clean both corners of the rear bumper and remove anything that covers them.
        hi: गाड़ी बंद करके पीछे के बंपर के दोनों कोने साफ़ करें और उन्हें ढकने वाली चीज़ें हटाएँ।
      - en: If the lamp stays or returns, have the rear radar sensors checked within a week. Mention any bumper repair.
        hi: बत्ती जलती रहे या फिर आए, तो एक हफ़्ते के अंदर पीछे के रडार सेंसर की जाँच कराएँ। बंपर की मरम्मत हुई हो, तो बताएँ।
keywords:
  names:
    [
      rear cross traffic,
      RCTA,
      cross traffic alert,
      RCCA,
      RCCW,
      RCTB,
      rear traffic alert,
      cross traffic monitor,
      reversing traffic alert,
    ]
  shapes:
    [
      car with sideways arrow,
      arrow behind car,
      waves at rear corners,
      back of car with arcs,
      arrows on reverse camera,
    ]
  messages:
    [
      RCTA off,
      check rear cross traffic safety system,
      rear cross traffic alert unavailable,
      vehicle approaching from left,
      vehicle approaching from right,
    ]
  symptoms: [beeps when backing out, beeps when car passes behind, braked by itself in reverse]
  hindi: [पीछे से ट्रैफ़िक, रियर क्रॉस ट्रैफ़िक, गाड़ी के पीछे तीर, रिवर्स में खुद रुक गई, पीछे से गाड़ी आने पर बीप]
  romanHindi:
    [
      peeche se traffic,
      piche se gadi,
      gadi ke peeche teer,
      reverse me khud ruk gayi,
      back karte samay alert,
    ]
