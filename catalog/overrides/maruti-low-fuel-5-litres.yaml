meaning:
  en: About 5 litres of petrol or less is left. Slopes and bends can light the lamp earlier or later. Running out stops the engine in traffic and can harm the fuel pump and exhaust.
  hi: करीब 5 लीटर या उससे कम पेट्रोल बचा है। ढलान और मोड़ पर बत्ती पहले या देर से जल सकती है। पेट्रोल खत्म होने पर इंजन बीच ट्रैफ़िक में बंद हो जाता है, और फ़्यूल पंप और साइलेंसर खराब हो सकते हैं।
