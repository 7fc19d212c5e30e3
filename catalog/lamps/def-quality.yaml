powertrains: [diesel]
prevalence: some
colors: [amber, red]
manualHint: Incorrect DEF or DEF quality warning
lookAlikes: [scr-fault, def-low]
sources:
  - ISO 22241, the standard for diesel exhaust fluid (AUS 32)
states:
  - id: def-quality
    severity: caution
    color: amber
    name:
      en: Bad AdBlue
      hi: AdBlue खराब
    summary:
      en: Go to a workshop today. At 0 km on the display, the engine will not restart.
      hi: आज ही वर्कशॉप जाएँ। डिस्प्ले पर 0 km होने पर इंजन दोबारा स्टार्ट नहीं होगा।
    stopIf:
      en: diesel went into the AdBlue tank or AdBlue into the diesel tank, or you cannot keep up with traffic.
      hi: AdBlue की टंकी में डीज़ल या डीज़ल की टंकी में AdBlue चला गया हो, या गाड़ी ट्रैफ़िक के साथ न चल पाए।
    never:
      en: Never add water, farm urea or any additive to the AdBlue tank.
      hi: AdBlue की टंकी में पानी, खाद वाला यूरिया या कोई एडिटिव कभी न डालें।
    meaning:
      en: The AdBlue (DEF), the liquid that cleans the exhaust, seems to be diluted, old or the wrong liquid. Many cars now count down the kilometres and then refuse to start. Topping up usually does not cure it.
      hi: धुआँ साफ़ करने वाला लिक्विड AdBlue (DEF) मिलावटी, पुराना या गलत लग रहा है। कई गाड़ियाँ अब किलोमीटर की उलटी गिनती करती हैं और उसके बाद स्टार्ट नहीं होतीं। ऊपर से और डालने पर यह अक्सर ठीक नहीं होता।
    steps:
      - en: If diesel and AdBlue were mixed up, stop, keep the ignition off and call the roadside helpline for a tow.
        hi: डीज़ल या AdBlue गलत टंकी में पड़ गया हो, तो रुकें, इग्निशन बंद रखें और टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If diesel and AdBlue were not mixed up, read the kilometres left, and drive to an authorised workshop well within that distance.
        hi: डीज़ल या AdBlue गलत टंकी में न पड़ा हो, तो बचे हुए किलोमीटर देखें, और उनके खत्म होने से काफ़ी पहले कंपनी की वर्कशॉप पहुँचें।
      - en: If the count is at or near 0, turn off auto start-stop and do not switch off until you are there. But do stop and switch off for smoke, or a red oil or heat warning.
        hi: गिनती 0 पर या उसके पास हो, तो ऑटो स्टार्ट-स्टॉप बंद करें और वहाँ पहुँचने तक इंजन बंद न करें। पर धुआँ दिखे, या ऑयल या टेंपरेचर की लाल चेतावनी जले, तो रुककर इंजन ज़रूर बंद करें।
      - en: Show them the can or bill from the last refill. Ask them to test the liquid and its sensor.
        hi: उन्हें पिछली बार भरे AdBlue का कैन या बिल दिखाएँ। लिक्विड और उसके सेंसर की जाँच कराएँ।
      - en: If the liquid is bad, have the tank drained fully and filled with sealed AdBlue marked ISO 22241.
        hi: लिक्विड खराब निकले, तो टंकी पूरी खाली कराएँ और ISO 22241 लिखा सीलबंद AdBlue भरवाएँ।
keywords:
  names:
    [
      AdBlue quality,
      DEF quality,
      urea quality,
      wrong AdBlue,
      poor AdBlue,
      contaminated DEF,
      fake AdBlue,
      expired AdBlue,
    ]
  shapes:
    [
      bottle with exclamation mark,
      pouring bottle with cross,
      AdBlue with exclamation mark,
      AdBlue with cross,
    ]
  messages:
    [
      incorrect DEF,
      incorrect DEF detected,
      incorrect urea detected,
      poor DEF quality,
      DEF quality poor,
      replace DEF,
      no engine start in km,
    ]
  symptoms:
    [
      water in AdBlue tank,
      diesel in AdBlue tank,
      AdBlue in diesel tank,
      countdown after AdBlue refill,
      loose urea filled,
    ]
  hindi: [खराब यूरिया, नकली यूरिया, मिलावटी यूरिया, गलत एडब्लू, यूरिया में पानी, यूरिया क्वालिटी]
  romanHindi: [kharab urea, nakli urea, nakli adblue, milavati urea, galat adblue, urea me pani]
