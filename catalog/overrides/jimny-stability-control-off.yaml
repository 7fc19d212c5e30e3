meaning:
  en: Stability control (ESP) is switched off, so it will not help in a skid. If you used its button, it comes back by itself above about 30 km/h. In 4L it stays off and this lamp is normal.
  hi: स्टेबिलिटी कंट्रोल (ESP) बंद है, इसलिए गाड़ी फिसलने पर यह मदद नहीं करेगा। बटन से बंद किया हो, तो करीब 30 km/h से ऊपर यह अपने आप चालू हो जाता है। 4L में यह बंद रहता है और तब यह बत्ती सामान्य है।
