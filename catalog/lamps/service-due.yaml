powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, white]
manualHint: Service reminder
lookAlikes: [powertrain-fault, oil-change, ev-system-fault]
question:
  en: Is it only a service reminder?
  hi: क्या यह सिर्फ़ सर्विस का रिमाइंडर है?
states:
  - id: service-due
    severity: info
    color: amber
    name:
      en: Service due
      hi: सर्विस का समय
    badge:
      en: reminder
      hi: रिमाइंडर
    answer:
      en: Yes, a service is due
      hi: हाँ, सर्विस का समय है
    stateKeywords: [reminder, due, overdue, reset]
    summary:
      en: Book the regular service in the next week or two.
      hi: अगले एक-दो हफ़्ते में गाड़ी की सर्विस बुक कराएँ।
    meaning:
      en: The regular service is near or overdue. The car counts days and kilometres to remind you. A reminder is not a fault.
      hi: सर्विस का समय पास है या निकल चुका है। गाड़ी दिन और किलोमीटर गिनकर याद दिलाती है। रिमाइंडर कोई खराबी नहीं है।
    steps:
      - en: Check the due date and kilometres in your service book, and book a visit. A late service can affect the warranty.
        hi: सर्विस बुक में तारीख और किलोमीटर देखें और सर्विस बुक करें। देर से सर्विस कराने का असर वारंटी पर पड़ सकता है।
      - en: Just had a service? Ask the workshop to reset the reminder.
        hi: अभी सर्विस कराई है? वर्कशॉप से रिमाइंडर रीसेट कराएँ।
      - en: If the spanner lights during a drive with no service due, or with a fault message or another warning, get the car checked today.
        hi: सर्विस का समय न होने पर भी पाना चलते-चलते जले, या खराबी के मैसेज या दूसरी चेतावनी के साथ जले, तो आज ही जाँच कराएँ।
  - id: service-due-fault
    severity: caution
    color: amber
    name:
      en: Needs a check
      hi: जाँच ज़रूरी
    badge:
      en: with fault
      hi: खराबी के साथ
    answer:
      en: No, or a fault shows too
      hi: नहीं, या खराबी भी दिख रही है
    stateKeywords: [fault, while driving, kharabi, खराबी]
    summary:
      en: Drive gently and have the fault read at a workshop today.
      hi: आराम से चलाएँ और आज ही वर्कशॉप में खराबी की जाँच कराएँ।
    stopIf:
      en: STOP or a red warning lights, the car shakes, or the brakes or steering feel different.
      hi: STOP या कोई लाल चेतावनी जले, गाड़ी काँपे, या ब्रेक या स्टीयरिंग बदले हुए लगें।
    meaning:
      en: Some cars, such as Renaults, also use the spanner for a fault that needs a workshop soon. A message or another lamp usually shows which part.
      hi: रेनो जैसी कुछ गाड़ियों में पाना ऐसी खराबी पर भी जलता है जिसे जल्दी वर्कशॉप में दिखाना हो। अक्सर मैसेज या दूसरी बत्ती से पता चलता है कि खराबी कहाँ है।
    steps:
      - en: Park somewhere safe and take a photo of the message and lamps.
        hi: सुरक्षित जगह गाड़ी खड़ी करके मैसेज और बत्तियों की फ़ोटो लें।
      - en: Look up any other lit lamp here. If its advice is stricter, follow that.
        hi: कोई और बत्ती जली हो तो उसे यहाँ खोजें। उसकी सलाह ज़्यादा सख्त हो, तो वही मानें।
      - en: Drive to a workshop today without overtaking, since power may drop.
        hi: आज ही वर्कशॉप जाएँ और रास्ते में ओवरटेक न करें, क्योंकि पावर घट सकती है।
      - en: Ask for a fault code scan, not just a reminder reset. Go even if the lamp clears on a restart.
        hi: फ़ॉल्ट कोड स्कैन कराएँ, सिर्फ़ रिमाइंडर रीसेट नहीं। दोबारा स्टार्ट करने पर बत्ती बुझ जाए तब भी जाएँ।
keywords:
  names:
    [
      service,
      service reminder,
      servicing,
      maintenance,
      service interval,
      periodic service,
      inspection,
      service reset,
    ]
  shapes:
    [
      spanner,
      wrench,
      tool,
      single spanner,
      spanner with km,
      spanner with numbers,
      spanner with clock,
      wrench with days,
    ]
  messages:
    [
      service required,
      service in km,
      service in days,
      service now,
      service overdue,
      inspection now,
      INSP,
      maintenance required,
      MAINT REQD,
    ]
  symptoms: [spanner after service, spanner at start, missed service]
  hindi: [सर्विस, सर्विसिंग, पाना, रिंच, स्पैनर, औज़ार, सर्विस बाकी, सर्विस ड्यू]
  romanHindi: [pana, paana, panna, rinch, auzar, aujar, sarvis, service ka time, service karani]
