summary:
  en: Take a highway drive of about 30 minutes soon. Still lit? Go to a workshop.
  hi: जल्द ही करीब 30 मिनट हाईवे पर चलाएँ। फिर भी जले तो वर्कशॉप जाएँ।
steps:
  - en: Today or tomorrow, with enough petrol, find a highway where more than 80 km/h is legal and safe. If there is none near you, go to a workshop instead.
    hi: आज या कल, काफ़ी पेट्रोल रखकर ऐसे हाईवे पर जाएँ जहाँ 80 km/h से ऊपर चलाना कानूनी और सुरक्षित हो। पास में ऐसा हाईवे न हो, तो वर्कशॉप जाएँ।
  - en: Drive above 80 km/h, in 4th gear or higher, with the engine between 1500 and 4000 rpm. Stay within the speed limit and what traffic allows.
    hi: 80 km/h से ऊपर, 4 नंबर या उससे ऊँचे गियर में चलाएँ और इंजन 1500 से 4000 rpm के बीच रखें। स्पीड लिमिट में रहें और ट्रैफ़िक के हिसाब से चलें।
  - en: Keep this up for about 30 minutes, and see whether the lamp goes out.
    hi: करीब 30 मिनट ऐसे ही चलाएँ और देखें कि बत्ती बुझती है या नहीं।
  - en: If it stays on, starts to flash or comes with a steady check engine lamp, end the drive and go to a workshop the same day.
    hi: बत्ती जली रहे, जलने-बुझने लगे या साथ में चेक इंजन की बत्ती लगातार जले, तो सफ़ाई के लिए चलाना छोड़ें और उसी दिन वर्कशॉप जाएँ।
