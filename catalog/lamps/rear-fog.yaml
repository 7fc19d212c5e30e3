powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Rear fog lamp indicator
lookAlikes: [front-fog]
states:
  - id: rear-fog
    severity: info
    color: amber
    name:
      en: Rear fog lamp
      hi: पीछे का फ़ॉग लैंप
    summary:
      en: The rear fog lamp is on. Use it only when you can see very little.
      hi: पीछे का फ़ॉग लैंप चालू है। इसे तभी जलाएँ जब बहुत कम दिख रहा हो।
    meaning:
      en: A very bright red light at the back is on, so that drivers behind can see you in thick fog. The symbol is yellow only as a reminder. Many cars have this light on one side alone.
      hi: पीछे एक बहुत तेज़ लाल लाइट जल रही है, ताकि घने कोहरे में पीछे वाले आपको देख सकें। निशान सिर्फ़ याद दिलाने के लिए पीला है। कई गाड़ियों में यह लाइट एक ही तरफ़ होती है।
    steps:
      - en: Switch it off when the fog lifts. It dazzles the driver behind and makes your brake lights hard to notice.
        hi: कोहरा छँटते ही इसे बंद करें। यह पीछे वाले की आँखों में लगती है और इससे आपकी ब्रेक लाइट पहचानना मुश्किल होता है।
      - en: Use the fog ring on the light lever or the button with this symbol. If the light knob is pulled out, push it in.
        hi: इसके लिए लाइट वाले लीवर का फ़ॉग छल्ला घुमाएँ या इसी निशान वाला बटन दबाएँ। लाइट की नॉब बाहर खिंची हो, तो अंदर दबा दें।
keywords:
  names:
    [
      rear fog lamp,
      rear fog light,
      rear fog,
      back fog light,
      fog lamp,
      fog light,
      tail fog lamp,
      rear foglamp,
    ]
  shapes:
    [
      D with wavy line,
      headlight facing right with wave,
      straight lines crossed by wave,
      jellyfish with line,
      reversed D with lines,
      rays cut by squiggle,
    ]
  messages: [rear fog on, rear fog lamp on]
  symptoms: [one tail light brighter, extra bright light at back]
  hindi: [पीछे का फ़ॉग लैंप, रियर फ़ॉग, फ़ॉग लाइट, पीछे की कोहरे की लाइट, घना कोहरा]
  romanHindi: [peeche ka fog, piche ki fog light, pichla fog lamp, ghana kohra, kohre ki light]
