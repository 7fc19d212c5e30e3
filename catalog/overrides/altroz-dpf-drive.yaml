summary:
  en: Drive about 20 minutes at 50 to 80 km/h today. Still lit? Go to a workshop.
  hi: आज करीब 20 मिनट 50 से 80 km/h पर चलाएँ। फिर भी जले तो वर्कशॉप जाएँ।
steps:
  - en: If this lamp is red or the check engine lamp is also on, skip the cleaning drive and go to a workshop now.
    hi: यह बत्ती लाल हो या चेक इंजन की बत्ती भी जली हो, तो सफ़ाई के लिए न चलाएँ, अभी वर्कशॉप जाएँ।
  - en: Fill up if the diesel is low, then find an open road.
    hi: डीज़ल कम हो तो भरवाएँ, फिर खुली सड़क पर जाएँ।
  - en: Drive at 50 to 80 km/h, best in 3rd gear, with the engine above 2000 rpm. Stay within the speed limit and what traffic allows.
    hi: 50 से 80 km/h पर चलाएँ, हो सके तो 3 नंबर गियर में, और इंजन 2000 rpm से ऊपर रखें। स्पीड लिमिट में रहें और ट्रैफ़िक के हिसाब से चलें।
  - en: Keep going without switching off until the lamp goes out. This often takes about 20 minutes, and the exhaust gets very hot.
    hi: बत्ती बुझने तक इंजन बंद किए बिना चलते रहें। इसमें अक्सर करीब 20 मिनट लगते हैं, और साइलेंसर बहुत गरम हो जाता है।
  - en: Still lit or flashing well after that time, or no open road near you? Ask a workshop today for DPF regeneration, which burns off the soot.
    hi: उससे काफ़ी ज़्यादा चलाने पर भी बत्ती जल या जल-बुझ रही है, या पास में खुली सड़क नहीं है? आज ही वर्कशॉप में DPF रीजनरेशन कराएँ, जिससे कालिख जल जाती है।
  - en: 'The filter can also be cleaned while parked, in about 30 to 40 minutes. This is a fire risk: do it only by the full procedure on pages 258 and 259 of the March 2024 manual.'
    hi: 'फ़िल्टर खड़ी गाड़ी में भी करीब 30 से 40 मिनट में साफ़ हो सकता है। इसमें आग का खतरा है: यह सिर्फ़ मार्च 2024 के मैनुअल के पेज 258 और 259 के पूरे तरीके से करें।'
