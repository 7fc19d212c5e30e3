meaning:
  en: About 7.8 litres of petrol or less is left. Do not count on the hybrid battery to take you further. Running dry also lights the check engine lamp, which should clear several trips after you refuel.
  hi: करीब 7.8 लीटर या उससे कम पेट्रोल बचा है। आगे जाने के लिए हाइब्रिड बैटरी के भरोसे न रहें। टंकी पूरी खाली होने पर चेक इंजन की बत्ती भी जलती है, जो पेट्रोल भरवाने के कुछ सफ़र बाद बुझ जानी चाहिए।
