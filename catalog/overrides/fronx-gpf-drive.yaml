summary:
  en: Drive about 25 minutes at 50 km/h or more today. Still lit? See a workshop.
  hi: आज करीब 25 मिनट 50 km/h या उससे ऊपर चलाएँ। फिर भी जले तो वर्कशॉप जाएँ।
steps:
  - en: Take the car to an open road today, with enough petrol in the tank.
    hi: टंकी में काफ़ी पेट्रोल रखकर आज ही गाड़ी खुली सड़क पर ले जाएँ।
  - en: Drive at 50 km/h or more, in a gear that keeps the engine above 2000 rpm. Stay within the speed limit and what traffic allows.
    hi: 50 km/h या उससे ऊपर, ऐसे गियर में चलाएँ कि इंजन 2000 rpm से ऊपर रहे। स्पीड लिमिट में रहें और ट्रैफ़िक के हिसाब से चलें।
  - en: Keep moving until the lamp goes out. This usually takes about 25 minutes.
    hi: बत्ती बुझने तक चलते रहें। इसमें आम तौर पर करीब 25 मिनट लगते हैं।
  - en: If it stays on, starts to flash or comes with a steady check engine lamp, end the drive and go to a workshop the same day.
    hi: बत्ती जली रहे, जलने-बुझने लगे या साथ में चेक इंजन की बत्ती लगातार जले, तो सफ़ाई के लिए चलाना छोड़ें और उसी दिन वर्कशॉप जाएँ।
