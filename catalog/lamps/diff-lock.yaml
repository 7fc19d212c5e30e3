powertrains: [petrol, diesel]
prevalence: some
colors: [amber, red, green]
manualHint: Differential lock indicator
lookAlikes: [four-wheel-drive, four-wheel-fault]
states:
  - id: diff-lock
    severity: info
    color: amber
    name:
      en: Diff lock on
      hi: डिफ़ लॉक चालू
    summary:
      en: Crawl only. Unlock it as soon as you are out of the mud or sand.
      hi: बहुत धीरे ही चलें। कीचड़ या रेत से निकलते ही लॉक खोल दें।
    never:
      en: 'Never drive fast or on a firm road with it locked: the car resists turning and can skid.'
      hi: 'लॉक लगाकर कभी तेज़ या पक्की सड़क पर न चलाएँ: गाड़ी मुश्किल से मुड़ती है और फिसल सकती है।'
    meaning:
      en: The differential lock makes the wheels turn together, to free a stuck car. The X shows which part is locked. ABS and stability control may be off while it is on.
      hi: डिफ़रेंशियल लॉक पहियों को एक साथ घुमाता है, ताकि फँसी गाड़ी निकल सके। X बताता है कि कौन सा हिस्सा लॉक है। इसके रहते ABS और स्टेबिलिटी कंट्रोल बंद हो सकते हैं।
    steps:
      - en: To unlock, halt and press the diff lock button. Roll slowly forward or back until the light goes off.
        hi: लॉक खोलने के लिए रुकें और डिफ़ लॉक का बटन दबाएँ। बत्ती बुझने तक धीरे-धीरे आगे या पीछे चलें।
      - en: Flashing means that it has not finished locking or unlocking. Let the wheels stop spinning and try again.
        hi: जलने-बुझने का मतलब है कि लॉक पूरा लगा या खुला नहीं है। पहियों का घूमना रुकने दें और फिर कोशिश करें।
      - en: If the light will not go off, do not drive on the road. Call the roadside helpline.
        hi: बत्ती बुझे ही नहीं तो सड़क पर न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names:
    [
      diff lock,
      differential lock,
      rear diff lock,
      centre diff lock,
      center diff lock,
      axle lock,
      locker,
      e-locker,
      locking differential,
      ELD,
    ]
  shapes:
    [four wheels with X, axle with cross, X between wheels, chassis with X, dumbbell with cross]
  messages: [RR DIFF LOCK, differential locked, rear axle locked]
  symptoms: [diff lock stuck, rear tyres drag in turns, hard to turn after off roading]
  hindi: [डिफ लॉक, डिफरेंशियल लॉक, पहियों के बीच क्रॉस, एक्सल लॉक]
  romanHindi: [dif lok, pahiyon ke beech cross, char pahiye aur X, diff lock nahi khul raha]
