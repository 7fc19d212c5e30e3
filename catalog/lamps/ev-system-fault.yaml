powertrains: [ev]
prevalence: every-car
colors: [red, amber]
manualHint: Service warning light (electric system)
lookAlikes: [ev-motor-fault, ev-battery-fault, ev-limited-power, powertrain-fault, hybrid-system]
states:
  - id: ev-system-fault
    severity: stop
    color: red
    name:
      en: EV system fault
      hi: EV सिस्टम में खराबी
    summary:
      en: The car can lose power suddenly. Stop and call the helpline.
      hi: पावर अचानक जा सकती है। रुकें और हेल्पलाइन पर फ़ोन करें।
    never:
      en: Never touch the orange cables or let an untrained mechanic open them.
      hi: नारंगी तार कभी न छुएँ, न बिना ट्रेनिंग वाले मैकेनिक को खोलने दें।
    meaning:
      en: 'There is a fault in the electric drive: the battery, the motor or their controls. The lamp alone cannot tell you how serious it is.'
      hi: 'गाड़ी चलाने वाले सिस्टम में खराबी है: बैटरी, मोटर या उनके कंट्रोल में। सिर्फ़ बत्ती से पता नहीं चलता कि खराबी कितनी बड़ी है।'
    steps:
      - en: Put on the parking brake and hazard lights. Wait with everyone outside the car, clear of traffic.
        hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। सबके साथ गाड़ी से बाहर, ट्रैफ़िक से हटकर रुकें।
      - en: With smoke, sparks or a burning smell, move far away and call 112.
        hi: धुआँ, चिंगारी या जलने की गंध हो तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: Call the roadside helpline. Tell them the lamp's colour, the message, and about any deep water or hit under the car.
        hi: रोडसाइड हेल्पलाइन पर फ़ोन करें। बत्ती का रंग और मैसेज बताएँ। गाड़ी गहरे पानी में गई हो या नीचे से टकराई हो तो वह भी बताएँ।
      - en: Red lamp, lost power, or a message with "critical" or "stop"? Ask for a flatbed truck. A warning that clears on a restart is not repaired.
        hi: बत्ती लाल है, पावर गई है, या मैसेज में "critical" या "stop" है? फ़्लैटबेड ट्रक मँगाएँ। दोबारा स्टार्ट करने पर बत्ती बुझने से खराबी ठीक नहीं होती।
      - en: Yellow lamp, full power and no such message? If the helpline agrees, drive slowly in the left lane, straight to an authorised workshop.
        hi: बत्ती पीली है, पावर पूरी है और ऐसा कोई मैसेज नहीं है? हेल्पलाइन हाँ कहे तो बाईं लेन में धीरे चलाकर सीधे कंपनी की वर्कशॉप जाएँ।
keywords:
  names:
    [
      EV system fault,
      electric drive fault,
      EV fault,
      EV error,
      EV malfunction,
      EV service,
      electric system fault,
      power system fault,
      high voltage system,
      VCU fault,
      vehicle control unit,
      EV powertrain fault,
      HV error,
    ]
  shapes:
    [
      car with exclamation mark,
      exclamation mark through car,
      side of car with exclamation mark,
      car outline with exclamation mark,
      car with plug and exclamation mark,
      car with spanner,
      car with wrench,
      car with line and dot,
      car with i,
    ]
  messages:
    [
      check electric vehicle system,
      check EV system,
      HV critical error,
      HV critical alert,
      high voltage alert,
      critical error,
      vehicle control system fault,
      power system malfunction,
      stop vehicle and check power supply,
      EV function limited,
      functional limitation,
      electrical system not working correctly,
      car!,
    ]
  symptoms:
    [
      EV stopped suddenly,
      EV not moving,
      stuck in neutral,
      went into neutral by itself,
      READY not coming,
      EV will not start,
      EV breakdown,
      EV will not go into drive,
      shifts to neutral while driving,
      gear drops from D to N,
    ]
  hindi:
    [
      ईवी खराब,
      ईवी सिस्टम,
      इलेक्ट्रिक गाड़ी खराब,
      इलेक्ट्रिक गाड़ी बंद,
      गाड़ी में विस्मयादिबोधक,
      कार पर डंडी और बिंदी,
      गाड़ी और पाना,
      क्रिटिकल एरर,
      न्यूट्रल में अटकी,
    ]
  romanHindi:
    [
      ev kharab,
      electric gadi kharab,
      electric gaadi band,
      ev band ho gayi,
      gadi me exclamation,
      car par dandi,
      gadi aur pana,
      neutral me atki,
      ev chal nahi rahi,
    ]
