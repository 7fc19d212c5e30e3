powertrains: [diesel]
prevalence: most
colors: [amber, red]
manualHint: Water in fuel or fuel filter warning
lookAlikes: [fuel-filter, low-fuel]
states:
  - id: water-in-fuel
    severity: caution
    color: amber
    name:
      en: Water in diesel
      hi: डीज़ल में पानी
    summary:
      en: Go to the nearest workshop now and have the fuel filter drained.
      hi: अभी सबसे पास की वर्कशॉप जाएँ और डीज़ल फ़िल्टर से पानी निकलवाएँ।
    stopIf:
      en: it lit just after a fill, or the engine jerks, knocks, loses power or cuts out.
      hi: बत्ती डीज़ल भरवाते ही जली हो, या इंजन झटके ले, खटखटाए, कमज़ोर पड़े या बंद हो जाए।
    never:
      en: Never leave this for later. Water ruins the diesel pump and injectors.
      hi: इसे बाद के लिए कभी न टालें। पानी से डीज़ल पंप और इंजेक्टर बरबाद हो जाते हैं।
    meaning:
      en: Water has collected in the diesel filter, often from bad fuel or in the monsoon. If it gets past the filter, the repair is very costly. Draining it is a small job. On some cars a blocked filter lights the same lamp.
      hi: डीज़ल फ़िल्टर में पानी जमा हो गया है, अक्सर खराब डीज़ल से या बरसात में। पानी फ़िल्टर से आगे गया तो मरम्मत बहुत महँगी पड़ती है। उसे निकालना छोटा काम है। कुछ गाड़ियों में फ़िल्टर जाम होने पर भी यही बत्ती जलती है।
    steps:
      - en: If it lit just after a fill or the engine runs badly, stop safely and switch off. Do not restart. Call the roadside helpline, since the tank may need draining.
        hi: बत्ती डीज़ल भरवाते ही जली हो या इंजन ठीक न चले, तो सुरक्षित जगह रुककर इंजन बंद करें। दोबारा स्टार्ट न करें। रोडसाइड हेल्पलाइन को फ़ोन करें, क्योंकि टंकी खाली करानी पड़ सकती है।
      - en: No recent fill, and the engine runs well? Drive gently to the nearest workshop. If none is close, call the roadside helpline rather than drive far.
        hi: अभी डीज़ल नहीं भरवाया, और इंजन ठीक चल रहा है? आराम से सबसे पास की वर्कशॉप जाएँ। पास में कोई न हो, तो दूर तक चलाने के बजाय रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Ask them to drain the water and check the filter. Do not loosen fuel pipes yourself, as the diesel can be under very high pressure.
        hi: उनसे पानी निकलवाएँ और फ़िल्टर दिखवाएँ। डीज़ल के पाइप खुद ढीले न करें, उनमें बहुत ज़्यादा प्रेशर हो सकता है।
      - en: If the lamp returns soon, have the tank cleaned and change where you buy diesel. Keep the fuel bill and a sample for a complaint.
        hi: बत्ती जल्दी फिर आए, तो टंकी साफ़ कराएँ और डीज़ल दूसरे पंप से लें। शिकायत के लिए बिल और डीज़ल का सैंपल रखें।
keywords:
  names:
    [
      water in fuel,
      water separator,
      fuel water separator,
      sedimenter,
      water in fuel filter,
      fuel filter,
      diesel filter,
      water sensor,
      moisture in diesel,
      water trap,
    ]
  shapes:
    [
      fuel pump with drops,
      petrol pump with drops,
      pump with water drops,
      pump with three drops,
      petrol pump with dots,
      leaking petrol pump,
      pump with rain,
      filter with drops,
      bowl with drops,
      cup with drops below,
      box with water and drops,
      dripping filter,
    ]
  messages:
    [
      WIF,
      water in fuel detected,
      drain water from fuel filter,
      drain water separator,
      water in diesel filter,
      check fuel filter,
      water accumulation in fuel filter,
    ]
  symptoms:
    [
      bad diesel,
      adulterated diesel,
      contaminated diesel,
      jerking after filling diesel,
      diesel engine sputtering,
      rain water in tank,
      water mixed with diesel,
      stalling after diesel fill,
    ]
  hindi:
    [
      तेल में पानी,
      फ़िल्टर में पानी,
      टंकी में पानी,
      डीज़ल फ़िल्टर,
      पंप और बूँदें,
      पेट्रोल पंप के साथ बूँद,
      मिलावटी डीज़ल,
      खराब डीज़ल,
      वाटर सेपरेटर,
      ईंधन में पानी,
    ]
  romanHindi:
    [
      diesel me pani,
      diesel mein paani,
      dijal me pani,
      tel me pani,
      filter me pani,
      tanki me pani,
      pump aur boond,
      petrol pump ke sath bunde,
      milavati diesel,
      diesel me milawat,
      kharab diesel,
    ]
