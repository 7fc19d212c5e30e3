summary:
  en: Drive about 20 minutes at 60 km/h today. Still lit? Go to a workshop.
  hi: आज करीब 20 मिनट 60 km/h पर चलाएँ। फिर भी जले तो वर्कशॉप जाएँ।
steps:
  - en: If this lamp is red or the check engine lamp is also on, skip the cleaning drive and go to a workshop now.
    hi: यह बत्ती लाल हो या चेक इंजन की बत्ती भी जली हो, तो सफ़ाई के लिए न चलाएँ, अभी वर्कशॉप जाएँ।
  - en: Steady or flashing, the lamp needs the same drive. Fill up if the diesel is low, then find an open road.
    hi: बत्ती लगातार जले या जले-बुझे, तरीका एक ही है। डीज़ल कम हो तो भरवाएँ, फिर खुली सड़क पर जाएँ।
  - en: Drive at 60 km/h, best in 3rd gear, with the engine above 2000 rpm. Stay within the speed limit and what traffic allows.
    hi: 60 km/h पर चलाएँ, हो सके तो 3 नंबर गियर में, और इंजन 2000 rpm से ऊपर रखें। स्पीड लिमिट में रहें और ट्रैफ़िक के हिसाब से चलें।
  - en: Keep going without switching off until the lamp goes out. This often takes about 20 minutes, and the exhaust gets very hot.
    hi: बत्ती बुझने तक इंजन बंद किए बिना चलते रहें। इसमें अक्सर करीब 20 मिनट लगते हैं, और साइलेंसर बहुत गरम हो जाता है।
  - en: Still lit or flashing well after that time, or no open road near you? Ask a workshop today for DPF regeneration, which burns off the soot.
    hi: उससे काफ़ी ज़्यादा चलाने पर भी बत्ती जल या जल-बुझ रही है, या पास में खुली सड़क नहीं है? आज ही वर्कशॉप में DPF रीजनरेशन कराएँ, जिससे कालिख जल जाती है।
  - en: 'Some Harriers can clean the filter while parked, from the touchscreen, in 20 to 30 minutes. This is a fire risk: use only the full procedure on pages 312 and 313 of the July 2025 manual.'
    hi: 'कुछ Harrier खड़े-खड़े, टचस्क्रीन से 20 से 30 मिनट में फ़िल्टर साफ़ कर सकती हैं। इसमें आग का खतरा है: यह सिर्फ़ जुलाई 2025 के मैनुअल के पेज 312 और 313 के पूरे तरीके से करें।'
