meaning:
  en: AdBlue (DEF), the liquid that cleans the exhaust, is low. The Harrier first warns about 1500 to 2400 km before it runs out. From about 600 km, the display counts down. If you switch off with that tank empty, the engine will not restart until you refill it.
  hi: धुआँ साफ़ करने वाला लिक्विड AdBlue (DEF) कम है। Harrier इसके खत्म होने से करीब 1500 से 2400 km पहले पहली चेतावनी देती है। करीब 600 km से डिस्प्ले पर उलटी गिनती चलती है। यह टंकी खाली होने पर इंजन बंद किया, तो उसे भरने तक इंजन स्टार्ट नहीं होगा।
steps:
  - en: Buy a sealed can marked ISO 22241 from a workshop or a large petrol pump.
    hi: वर्कशॉप या बड़े पेट्रोल पंप से सीलबंद कैन लें, जिस पर ISO 22241 लिखा हो।
  - en: Park on level ground with no passengers or luggage. Switch off and wait 6 minutes.
    hi: समतल जगह गाड़ी खड़ी करें, उसमें सवारी या सामान न हो। इग्निशन बंद करके 6 मिनट रुकें।
  - en: Pour at most 7 litres into the AdBlue filler, not the diesel filler. More can damage the system. Rinse any splash off skin, eyes or paint with water.
    hi: AdBlue वाले मुँह में ज़्यादा से ज़्यादा 7 लीटर डालें, डीज़ल वाले मुँह में नहीं। इससे ज़्यादा डालने पर सिस्टम खराब हो सकता है। त्वचा, आँख या पेंट पर छींटे पड़ें तो पानी से धोएँ।
  - en: If any AdBlue went into the diesel tank, do not switch on the ignition. Call the roadside helpline.
    hi: थोड़ा भी AdBlue डीज़ल की टंकी में चला गया हो, तो इग्निशन ऑन न करें। रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: After a correct refill, wait another 6 minutes. Switch on the ignition, let the AdBlue level update on the display, then start.
    hi: सही टंकी में भरने के बाद 6 मिनट और रुकें। इग्निशन ऑन करें, डिस्प्ले पर AdBlue का लेवल बदलने दें, फिर स्टार्ट करें।
  - en: If the warning stays, add no more. Go to a Tata workshop today.
    hi: चेतावनी बनी रहे, तो और न डालें। आज ही Tata वर्कशॉप जाएँ।
