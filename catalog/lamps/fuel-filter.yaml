powertrains: [diesel]
prevalence: some
colors: [amber, red]
manualHint: Fuel filter warning light
lookAlikes: [water-in-fuel, dpf]
states:
  - id: fuel-filter
    severity: caution
    color: amber
    name:
      en: Fuel filter blocked
      hi: डीज़ल फ़िल्टर जाम
    summary:
      en: Drive gently to the nearest workshop. Have the diesel filter checked.
      hi: आराम से सबसे पास की वर्कशॉप जाएँ। डीज़ल फ़िल्टर दिखवाएँ।
    stopIf:
      en: it lit just after a fill, the engine jerks or cuts out, or you smell diesel.
      hi: बत्ती डीज़ल भरवाते ही जली हो, इंजन झटके ले या बंद हो जाए, या डीज़ल की गंध आए।
    never:
      en: Never let anyone bypass the filter. Dirt ruins the injectors.
      hi: किसी को फ़िल्टर हटाकर लाइन सीधी कभी न करने दें। कचरे से इंजेक्टर बरबाद हो जाते हैं।
    meaning:
      en: Dirt is blocking the diesel filter, so the engine may run short of fuel on a climb or while overtaking. In freezing weather, thickened diesel can block it too. On some cars this lamp means water in the filter.
      hi: डीज़ल फ़िल्टर कचरे से जाम हो रहा है, इसलिए चढ़ाई या ओवरटेक में इंजन को डीज़ल कम पड़ सकता है। बर्फ़ीली ठंड में डीज़ल जमने से भी यह जाम हो सकता है। कुछ गाड़ियों में इस बत्ती का मतलब फ़िल्टर में पानी है।
    steps:
      - en: If it lit just after a fill, the engine jerks or you smell diesel, stop safely, switch off and call the roadside helpline. The diesel may be bad or leaking.
        hi: बत्ती डीज़ल भरवाते ही जली हो, इंजन झटके ले या डीज़ल की गंध आए, तो सुरक्षित जगह रुकें, इंजन बंद करें और रोडसाइड हेल्पलाइन को फ़ोन करें। हो सकता है डीज़ल खराब हो या लीक हो रहा हो।
      - en: No recent fill, jerking or diesel smell? Drive to the nearest workshop. Avoid overtaking and steep climbs.
        hi: अभी डीज़ल नहीं भरवाया, और झटके या डीज़ल की गंध भी नहीं है? सबसे पास की वर्कशॉप जाएँ। ओवरटेक और खड़ी चढ़ाई से बचें।
      - en: Ask them to drain any water and to replace a blocked filter. If the new one blocks soon, have the tank cleaned.
        hi: पानी हो तो निकलवाएँ और जाम फ़िल्टर बदलवाएँ। नया भी जल्दी जाम हो, तो टंकी साफ़ कराएँ।
      - en: If it will not start in freezing weather, let the car warm in the sun or call the roadside helpline. Do not heat the tank or filter with a flame.
        hi: बर्फ़ीली ठंड में स्टार्ट न हो, तो गाड़ी को धूप में गरम होने दें या रोडसाइड हेल्पलाइन को फ़ोन करें। टंकी या फ़िल्टर को आग से गरम न करें।
keywords:
  names:
    [
      fuel filter,
      diesel filter,
      fuel filter clogged,
      diesel filter choked,
      fuel strainer,
      fuel starvation,
    ]
  shapes:
    [
      filter bowl,
      cup with two pipes,
      box with dashed line,
      bowl with dotted line,
      pot with handles,
      canister with side pipes,
    ]
  messages:
    [
      replace fuel filter,
      check fuel filter,
      fuel filter maintenance required,
      change fuel filter,
      low fuel pressure,
    ]
  symptoms:
    [dirty diesel, diesel frozen, diesel gelling, jerking uphill, diesel not reaching engine]
  hindi: [डीज़ल फ़िल्टर, फ़्यूल फ़िल्टर, फ़िल्टर चोक, डीज़ल में कचरा, डीज़ल जम गया, गंदा डीज़ल]
  romanHindi:
    [diesel filter jam, dijal filter, filter choke, diesel me kachra, diesel jam gaya, ganda diesel]
