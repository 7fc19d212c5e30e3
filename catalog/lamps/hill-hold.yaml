powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, green]
manualHint: Hill hold control (HHC) warning
lookAlikes: [hill-descent, auto-hold]
question:
  en: What colour is it?
  hi: बत्ती किस रंग की है?
states:
  - id: hill-hold-active
    severity: info
    color: green
    name:
      en: Hill hold on
      hi: हिल होल्ड चालू
    badge:
      en: green
      hi: हरी
    answer:
      en: Green
      hi: हरी
    stateKeywords: [active]
    summary:
      en: It holds the car for only a moment. Move off promptly.
      hi: यह गाड़ी को बस पल भर रोकता है। बिना देर किए आगे बढ़ें।
    never:
      en: Never use hill hold in place of the handbrake.
      hi: हैंडब्रेक की जगह हिल होल्ड के भरोसे कभी न रहें।
    meaning:
      en: On a slope, the car keeps its brakes on briefly after you lift your foot. That gives you time to reach the accelerator without rolling back.
      hi: चढ़ाई पर पैर हटाने के बाद भी गाड़ी ज़रा देर ब्रेक लगाए रखती है। इससे पीछे लुढ़के बिना एक्सेलरेटर दबाने का समय मिल जाता है।
    steps:
      - en: Keep the brake pressed until the way is clear, then pull away smoothly.
        hi: रास्ता साफ़ होने तक ब्रेक दबाए रखें, फिर आराम से गाड़ी बढ़ाएँ।
      - en: If the light stays yellow, hill hold is not working. Use the handbrake on slopes and get it checked.
        hi: बत्ती पीली जली रहे तो हिल होल्ड काम नहीं कर रहा। चढ़ाई पर हैंडब्रेक लगाएँ और जाँच कराएँ।
  - id: hill-hold
    severity: caution
    color: amber
    name:
      en: Hill hold fault
      hi: हिल होल्ड खराबी
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow, or fault message
      hi: पीली, या खराबी का मैसेज
    stateKeywords: [fault, disable, disabled]
    summary:
      en: The car can roll back on a slope. Use the handbrake to move off.
      hi: चढ़ाई पर गाड़ी पीछे लुढ़क सकती है। हैंडब्रेक की मदद से बढ़ाएँ।
    stopIf:
      en: the red brake light (!) stays on with the handbrake released, or the brake pedal feels soft or sinks.
      hi: हैंडब्रेक हटाने पर भी ब्रेक की लाल (!) बत्ती जली रहे, या ब्रेक पेडल नरम लगे या धँसने लगे।
    meaning:
      en: Hill hold keeps the brakes on for a moment when you start on a slope. It is not working now. With no other warning lit, the foot brake and handbrake should work as usual.
      hi: चढ़ाई पर गाड़ी बढ़ाते समय हिल होल्ड पल भर ब्रेक लगाए रखता है। अभी यह काम नहीं कर रहा। कोई और चेतावनी न हो तो पैर का ब्रेक और हैंडब्रेक हमेशा की तरह काम करने चाहिए।
    steps:
      - en: Put the handbrake on whenever you halt on a slope. Release it only when you feel the car pull forward.
        hi: चढ़ाई पर जब भी रुकें, हैंडब्रेक लगाएँ। उसे तभी छोड़ें जब गाड़ी आगे खींचती महसूस हो।
      - en: If you switched off stability control (ESP), switch it on again. In some cars hill hold goes off with it.
        hi: स्टेबिलिटी कंट्रोल (ESP) बंद किया हो तो फिर चालू करें। कुछ गाड़ियों में उसके साथ हिल होल्ड भी बंद हो जाता है।
      - en: At your next halt on level ground, switch the car off and on.
        hi: अगली बार समतल जगह पर रुकें तो गाड़ी बंद करके फिर चालू करें।
      - en: If it stays or returns, visit a workshop within a few days, and before any ghat road. Ask them to check the wheel sensors and the brake pedal switch.
        hi: बत्ती जली रहे या लौट आए तो कुछ दिन के अंदर, और घाट की सड़क पर जाने से पहले, वर्कशॉप जाएँ। पहियों के सेंसर और ब्रेक पेडल का स्विच दिखवाएँ।
keywords:
  names:
    [
      hill hold,
      hill assist,
      hill start assist,
      hill hold control,
      HHC,
      HSA,
      HAC,
      hill launch assist,
      slope assist,
      anti rollback,
    ]
  shapes:
    [
      car on slope,
      car going uphill,
      car climbing hill,
      car on ramp,
      tilted car,
      car on triangle,
      car on slope with exclamation mark,
      car on mountain,
    ]
  messages:
    [
      hill hold disable,
      HHC fault,
      hill hold control failure,
      hill start assist not available,
      hill start assist problem,
      check hill start assist,
    ]
  symptoms: [car rolls back, rolling back on slope, not holding on flyover]
  hindi: [हिल होल्ड, हिल असिस्ट, चढ़ाई पर गाड़ी, पहाड़ चढ़ती गाड़ी, तिरछी गाड़ी, गाड़ी पीछे लुढ़कती है]
  romanHindi:
    [
      chadhai par gadi,
      chadai pe gaadi,
      pahad chadhti car,
      tirchi gadi,
      gadi peeche ja rahi,
      gadi piche ludhak rahi,
    ]
