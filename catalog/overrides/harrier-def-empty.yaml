steps:
  - en: Turn off auto start-stop if you have it. Drive straight to the nearest workshop or petrol pump that sells AdBlue.
    hi: ऑटो स्टार्ट-स्टॉप हो तो उसे बंद करें। सीधे सबसे पास की वर्कशॉप या पेट्रोल पंप जाएँ जहाँ AdBlue मिलता हो।
  - en: Park outdoors on level ground and unload the car. Switch off only when you have sealed AdBlue, marked ISO 22241, in hand. Then wait 6 minutes.
    hi: खुले में समतल जगह गाड़ी खड़ी करें और सवारी और सामान उतारें। ISO 22241 लिखा सीलबंद AdBlue हाथ में आ जाए, तभी इंजन बंद करें। फिर 6 मिनट रुकें।
  - en: Pour at most 7 litres into the AdBlue filler, not the diesel filler. More can damage the system. Rinse any splash off skin, eyes or paint with water.
    hi: AdBlue वाले मुँह में ज़्यादा से ज़्यादा 7 लीटर डालें, डीज़ल वाले मुँह में नहीं। इससे ज़्यादा डालने पर सिस्टम खराब हो सकता है। त्वचा, आँख या पेंट पर छींटे पड़ें तो पानी से धोएँ।
  - en: If any AdBlue went into the diesel tank, leave the ignition off and get a tow.
    hi: थोड़ा भी AdBlue डीज़ल की टंकी में चला गया हो, तो इग्निशन बंद रहने दें और टो कराएँ।
  - en: After a correct refill, wait another 6 minutes. Switch on the ignition, let the AdBlue level update on the display, then start.
    hi: सही टंकी में भरने के बाद 6 मिनट और रुकें। इग्निशन ऑन करें, डिस्प्ले पर AdBlue का लेवल बदलने दें, फिर स्टार्ट करें।
  - en: Already switched off with no AdBlue, or still no start after the refill? Call the roadside helpline. A push or jump start will not help.
    hi: इंजन बंद हो चुका है और AdBlue नहीं है, या भरने के बाद भी स्टार्ट नहीं हो रहा? रोडसाइड हेल्पलाइन को फ़ोन करें। धक्के या जंप स्टार्ट से काम नहीं बनेगा।
