powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, green]
manualHint: Parking assist sensor indicator
lookAlikes: [parking-brake, rear-cross-traffic, sensor-blocked, ev-pedestrian-sound]
question:
  en: Does it flash or warn with nothing near the car?
  hi: पास में कुछ न हो, तब भी जलती-बुझती या चेतावनी देती है?
states:
  - id: parking-sensor
    severity: info
    color: green
    name:
      en: Parking sensors
      hi: पार्किंग सेंसर
    badge:
      en: steady
      hi: लगातार
    answer:
      en: No
      hi: नहीं
    stateKeywords: [steady, solid, लगातार, lagatar]
    summary:
      en: Park slowly and look around. Faster beeps mean you are closer.
      hi: धीरे-धीरे, चारों तरफ़ देखकर पार्क करें। बीप जितनी जल्दी-जल्दी बजे, चीज़ उतनी पास।
    meaning:
      en: The bumper sensors are on, and beep when something is near. If the symbol shows OFF, they are switched off and will not beep.
      hi: बंपर के सेंसर चालू हैं और पास में कुछ होने पर बीप करते हैं। निशान के साथ OFF लिखा हो, तो सेंसर बंद हैं और बीप नहीं करेंगे।
    steps:
      - en: 'Brake when the beeps become one long tone. Look for yourself too: the sensors can miss children, thin poles and open drains.'
        hi: 'बीप लगातार एक आवाज़ बन जाए, तो ब्रेक लगाएँ। खुद भी देखें: बच्चे, पतले खंभे और खुली नालियाँ सेंसर से छूट सकती हैं।'
      - en: If it shows OFF, switch the sensors on with the button that has a P and waves, or in the settings.
        hi: OFF दिखे, तो P और लहरों वाले बटन से या सेटिंग से सेंसर चालू करें।
      - en: Flashing, a fault message, or beeping with nothing near means a dirty or faulty sensor. Choose that answer above.
        hi: बत्ती जले-बुझे, खराबी का मैसेज आए, या पास में कुछ न होने पर बीप बजे, तो सेंसर गंदा या खराब है। ऊपर वही जवाब चुनें।
  - id: parking-sensor-fault
    severity: caution
    color: amber
    flashing: true
    name:
      en: Park sensor fault
      hi: पार्किंग सेंसर खराब
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Yes, or a fault message
      hi: हाँ, या खराबी का मैसेज
    stateKeywords: [fault, error, malfunction, not working, clean, खराब, kharab]
    summary:
      en: Do not trust the beeps. Clean the sensors. Still warning? Get it checked today.
      hi: बीप पर भरोसा न करें। सेंसर साफ़ करें। फिर भी चेतावनी आए तो आज ही जाँच कराएँ।
    stopIf:
      en: you cannot see what is behind you while reversing, or the car brakes by itself for no reason.
      hi: रिवर्स करते समय पीछे का कुछ न दिखे, या गाड़ी बिना वजह खुद ब्रेक लगाए।
    never:
      en: Never take silence to mean that the way is clear. A child could be behind the car.
      hi: बीप न बजे तो यह कभी न मानें कि रास्ता खाली है। गाड़ी के पीछे बच्चा हो सकता है।
    meaning:
      en: A parking sensor is covered with mud, water or ice, or has a fault. It may beep at nothing, or stay silent when something is there. Normal driving is not affected.
      hi: कोई पार्किंग सेंसर कीचड़, पानी या बर्फ़ से ढका है, या खराब है। वह बिना वजह बीप कर सकता है, या कुछ होने पर भी चुप रह सकता है। गाड़ी के आम चलने पर असर नहीं पड़ता।
    steps:
      - en: Before you reverse, get out and look, or ask someone to guide you from the side.
        hi: रिवर्स करने से पहले उतरकर देखें, या किसी से बगल में खड़े होकर इशारा करने को कहें।
      - en: With the car parked and off, wipe the small round sensors on the bumpers with a soft wet cloth. Do not push or scrape them.
        hi: गाड़ी खड़ी और बंद करके बंपर पर लगे छोटे गोल सेंसर मुलायम गीले कपड़े से पोंछें। उन्हें दबाएँ या खुरचें नहीं।
      - en: Check that no sticker, bumper guard or bent number plate is in front of a sensor.
        hi: देखें कि किसी सेंसर के सामने स्टिकर, बंपर गार्ड या मुड़ी हुई नंबर प्लेट न हो।
      - en: If it still flashes or buzzes with clean, dry sensors, visit the workshop today. Mention any bumper knock, repainting or drive through deep water.
        hi: सेंसर साफ़ और सूखे होने पर भी बत्ती जले-बुझे या बज़र बजे, तो आज ही वर्कशॉप जाएँ। बंपर टकराया हो, पेंट हुआ हो या गाड़ी गहरे पानी से निकली हो, तो बताएँ।
keywords:
  names:
    [
      parking sensor,
      reverse sensor,
      park assist,
      parking aid,
      PDC,
      park distance control,
      RPAS,
      park pilot,
      sonar,
      back sensor,
      bumper sensor,
    ]
  shapes:
    [
      P with waves,
      P with wifi,
      P with cone,
      P with triangle,
      P with sound waves,
      P with signal,
      P with arcs,
    ]
  messages:
    [
      P))),
      P OFF,
      clean parking assist sensor,
      parking assist malfunction,
      check parking distance system,
      ultrasonic sensor error or blockage,
      park assist unavailable,
    ]
  symptoms:
    [
      beeps in reverse,
      continuous beep in reverse,
      no beep while reversing,
      beeping with nothing behind,
      reverse sensor not working,
    ]
  hindi: [पार्किंग सेंसर, रिवर्स सेंसर, पी और तरंगें, रिवर्स में बीप, बैक सेंसर खराब]
  romanHindi:
    [
      reverse sensor kharab,
      back karne par beep,
      P ke sath wifi,
      P aur tarang,
      parking sensar,
      reverse me awaz,
    ]
