powertrains: [hybrid, ev]
prevalence: some
colors: [amber]
manualHint: Regenerative brake warning light
lookAlikes: [brake-system, regen-active]
question:
  en: Does a message say the battery is full or cold?
  hi: क्या मैसेज में बैटरी फ़ुल या ठंडी लिखा है?
states:
  - id: regen-limited-full-battery
    severity: info
    color: amber
    name:
      en: Regen reduced
      hi: रीजेन कम है
    badge:
      en: battery full
      hi: बैटरी फ़ुल
    answer:
      en: Yes, full or cold
      hi: हाँ, फ़ुल या ठंडी
    stateKeywords: [full, full charge, battery full, cold]
    summary:
      en: Use the brake pedal early. The car slows less by itself.
      hi: ब्रेक पेडल थोड़ा पहले दबाएँ। गाड़ी अपने आप कम धीमी होगी।
    stopIf:
      en: the (!) lamp is red, the pedal feels hard or sinks, or the brakes feel weak or smell burnt.
      hi: (!) बत्ती लाल हो, पेडल कड़ा लगे या धँसे, या ब्रेक कमज़ोर लगें या उनसे जलने की गंध आए।
    meaning:
      en: The motor normally slows the car and charges the battery when you lift your foot. This is called regen. A full or very cold battery cannot take that charge, so regen is weaker for a while. The brake pedal still works.
      hi: एक्सेलरेटर छोड़ने पर मोटर गाड़ी को धीमा करती है और बैटरी चार्ज करती है। इसे रीजेन कहते हैं। फ़ुल या बहुत ठंडी बैटरी यह चार्ज नहीं ले पाती, इसलिए कुछ देर रीजेन कम रहता है। ब्रेक पेडल काम करता रहता है।
    steps:
      - en: Leave a bigger gap, and do not rely on one-pedal driving.
        hi: आगे वाली गाड़ी से ज़्यादा दूरी रखें और वन-पेडल ड्राइविंग के भरोसे न रहें।
      - en: Go down ghat roads slowly, with breaks to cool the brakes.
        hi: घाट धीरे उतरें और बीच-बीच में रुककर ब्रेक ठंडे होने दें।
      - en: If the lamp stays on after the charge drops and the battery warms, it is a fault. Have the brakes checked today.
        hi: चार्ज घटने और बैटरी गरम होने के बाद भी बत्ती जले तो यह खराबी है। आज ही ब्रेक चेक कराएँ।
  - id: regen-limited
    severity: caution
    color: amber
    name:
      en: Regen brake fault
      hi: रीजेन ब्रेक में खराबी
    badge:
      en: stays on
      hi: जलती रहे
    answer:
      en: No, or not sure
      hi: नहीं, या पता नहीं
    stateKeywords: [fault, stays on, malfunction]
    summary:
      en: Slow down and brake early. Get the brakes checked today.
      hi: धीरे चलाएँ और ब्रेक थोड़ा पहले लगाएँ। आज ही ब्रेक चेक कराएँ।
    stopIf:
      en: a red (!) lamp lights, a message says stop, the pedal feels hard or sinks, or the brakes feel weak.
      hi: लाल (!) बत्ती जले, मैसेज रुकने को कहे, पेडल कड़ा लगे या धँसे, या ब्रेक कमज़ोर लगें।
    meaning:
      en: The motor may not be helping to slow the car (regen), or another electronic brake aid has a fault. The ordinary brakes should still work, but the pedal may feel different and stops may take longer.
      hi: हो सकता है मोटर गाड़ी धीमी करने में मदद (रीजेन) न कर रही हो, या ब्रेक के किसी और इलेक्ट्रॉनिक हिस्से में खराबी हो। आम ब्रेक काम करने चाहिए, पर पेडल अलग लग सकता है और रुकने में ज़्यादा दूरी लग सकती है।
    steps:
      - en: With no one close behind, try the brakes gently at low speed. If they feel weak, park and call the roadside helpline.
        hi: पीछे पास में कोई न हो तब कम रफ़्तार पर हल्के से ब्रेक आज़माएँ। कमज़ोर लगें तो गाड़ी खड़ी करके रोडसाइड हेल्पलाइन पर फ़ोन करें।
      - en: Leave a bigger gap and slow down with the pedal. Do not rely on one-pedal driving, cruise control or hill hold.
        hi: ज़्यादा दूरी रखें और पेडल से ही गाड़ी धीमी करें। वन-पेडल ड्राइविंग, क्रूज़ कंट्रोल या हिल होल्ड के भरोसे न रहें।
      - en: Avoid long ghat descents. Without the motor's help, the brakes can overheat.
        hi: घाट की लंबी ढलान से बचें। मोटर की मदद के बिना ब्रेक बहुत गरम हो सकते हैं।
      - en: Go to an authorised workshop today, even if the lamp clears on a restart. Say that the yellow brake lamp came on.
        hi: दोबारा स्टार्ट करने पर बत्ती बुझ जाए तब भी आज ही कंपनी की वर्कशॉप जाएँ। बताएँ कि ब्रेक की पीली बत्ती जली थी।
keywords:
  names:
    [
      regen limited,
      regen fault,
      regenerative braking fault,
      regenerative brake,
      regen off,
      regen disabled,
      energy recovery fault,
      recuperation limited,
      KERS fault,
    ]
  shapes:
    [
      exclamation mark in circle,
      exclamation mark in brackets,
      circle with brackets,
      crossed out battery arrow,
      recycle arrow with slash,
    ]
  messages:
    [
      (!),
      check regenerative brakes,
      regen unavailable,
      regeneration not available,
      regenerative braking reduced,
      regen conditions not met,
      battery full regen limited,
    ]
  symptoms:
    [
      regen not working,
      no regen after full charge,
      not slowing on lifting foot,
      one pedal not working,
      EV rolls freely,
    ]
  hindi: [रीजेन बंद, रीजेन काम नहीं कर रहा, रीजेन कम, रीजेन ब्रेक खराब, अपने आप धीमी नहीं]
  romanHindi:
    [
      regen band,
      regen kaam nahi kar raha,
      regen kam,
      regen kharab,
      rijen nahi lag raha,
      apne aap slow nahi,
    ]
