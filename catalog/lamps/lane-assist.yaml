powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, white, amber]
manualHint: Lane departure or lane keeping assist indicator
lookAlikes: [stability-control, hands-on-wheel]
question:
  en: What colour does it stay while you drive?
  hi: चलाते समय यह किस रंग में जलती रहती है?
states:
  - id: lane-assist
    severity: info
    color: green
    name:
      en: Lane assist
      hi: लेन असिस्ट
    badge:
      en: green, white
      hi: हरी, सफ़ेद
    answer:
      en: Green, white or grey
      hi: हरी, सफ़ेद या ग्रे
    stateKeywords: [active, ready, चालू, chalu]
    summary:
      en: Keep your hands on the wheel. Use the indicator to change lanes.
      hi: हाथ स्टीयरिंग पर रखें। लेन बदलते समय इंडिकेटर दें।
    meaning:
      en: A camera watches the lane lines. Green means it sees them. White or grey means the lines are unclear or you are too slow for it. If you drift, it flashes or changes colour for a moment, and may beep or nudge the steering.
      hi: एक कैमरा लेन की लाइनें देखता है। हरी बत्ती मतलब लाइनें दिख रही हैं। सफ़ेद या ग्रे मतलब लाइनें साफ़ नहीं हैं या रफ़्तार इसके लिए कम है। गाड़ी लेन से हटे तो बत्ती पल भर जलती-बुझती है या रंग बदलती है, और बीप बज सकती है या स्टीयरिंग हल्का घूम सकता है।
    steps:
      - en: If it alerts you, steer gently back to the middle of your lane. If you keep drifting, take a break.
        hi: अलर्ट आए तो आराम से अपनी लेन के बीच में लौटें। गाड़ी बार-बार लेन से हटे, तो रुककर आराम करें।
      - en: Switch it off before road works, narrow ghat roads or faded lines, where it can pull the wrong way.
        hi: सड़क का काम, पतली घाट सड़क या मिटी हुई लाइनें आने से पहले इसे बंद कर दें। वहाँ यह गलत तरफ़ खींच सकता है।
      - en: If the lamp stays yellow, the feature is off, blocked or faulty. Choose that answer above.
        hi: बत्ती लगातार पीली रहे, तो फ़ीचर बंद है, कैमरा ढका है या खराबी है। ऊपर वही जवाब चुनें।
  - id: lane-assist-fault
    severity: caution
    color: amber
    name:
      en: Lane assist off
      hi: लेन असिस्ट बंद
    badge:
      en: stays yellow
      hi: लगातार पीली
    answer:
      en: Stays yellow
      hi: लगातार पीली
    stateKeywords: [off, fault, check, unavailable, malfunction, बंद, खराब, band, kharab]
    summary:
      en: Switch it on and clean the windscreen. Still yellow? Get it checked this week.
      hi: फ़ीचर चालू करें और आगे का शीशा साफ़ करें। फिर भी पीली रहे तो इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the steering becomes heavy or pulls hard to one side, or a red steering lamp lights.
      hi: स्टीयरिंग भारी हो जाए या एक तरफ़ ज़ोर से खींचे, या स्टीयरिंग की लाल बत्ती जले।
    meaning:
      en: Lane assist is switched off, its camera cannot see, or it has a fault. The car will not warn you or steer back if you drift. If you switched it off yourself, nothing is wrong.
      hi: लेन असिस्ट बंद है, उसका कैमरा देख नहीं पा रहा, या उसमें खराबी है। लेन से हटने पर गाड़ी न चेतावनी देगी, न खुद वापस मुड़ेगी। आपने खुद बंद किया है, तो कोई खराबी नहीं है।
    steps:
      - en: Keep to your lane yourself, and do not count on a beep.
        hi: अपनी लेन का ध्यान खुद रखें, बीप के भरोसे न रहें।
      - en: When parked, switch the feature on with the lane button or in the driver assistance settings.
        hi: खड़ी गाड़ी में लेन वाले बटन से या ड्राइवर असिस्टेंस की सेटिंग से फ़ीचर चालू करें।
      - en: Clear dirt and mist from the windscreen near the inside mirror. Check that no FASTag or sticker covers the camera there.
        hi: अंदर वाले मिरर के पास आगे के शीशे से गंदगी और भाप हटाएँ। देखें कि वहाँ कैमरे के सामने फ़ास्टैग या कोई स्टिकर न हो।
      - en: If it stays yellow or keeps returning, have the camera checked within a week. Tell the workshop if the windscreen was replaced.
        hi: बत्ती पीली रहे या बार-बार आए, तो एक हफ़्ते के अंदर कैमरे की जाँच कराएँ। आगे का शीशा बदला हो, तो वर्कशॉप को बताएँ।
keywords:
  names:
    [
      lane assist,
      lane departure,
      lane keep assist,
      lane keeping,
      LKA,
      LDW,
      LKAS,
      LFA,
      LDA,
      LTA,
      lane following,
      lane safety,
      lane centering,
      road departure mitigation,
      ADAS,
    ]
  shapes:
    [
      car between two lines,
      car between lanes,
      car crossing dotted line,
      car on road,
      road lines,
      two slanted lines,
      dashed lines,
      tilted car on line,
      car on runway,
      car on track,
    ]
  messages:
    [
      check lane safety system,
      check lane keeping assist,
      lane assist not available,
      lane departure alert malfunction,
      drive in centre of lane,
    ]
  symptoms:
    [
      steering turns by itself,
      steering nudges,
      beeps when changing lane,
      steering vibrates on lane change,
      drifting out of lane,
    ]
  hindi: [लेन असिस्ट, लेन, दो लाइनों के बीच गाड़ी, सड़क की पट्टी, लेन बदलने पर बीप, स्टीयरिंग अपने आप घूमता है]
  romanHindi:
    [
      do line ke beech gadi,
      do lakeer ke bich gaadi,
      sadak ki patti,
      lane badalne par beep,
      steering apne aap ghumta,
      len assist,
    ]
