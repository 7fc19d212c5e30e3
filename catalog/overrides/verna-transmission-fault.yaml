meaning:
  en: 'On the DCT automatic, a flashing D or P means a gearbox fault, and the car may not move. With a temperature message, the gearbox is too hot: switch off first. No smoke, leak or engine heat warning? Restart in P and idle in the open until the message clears.'
  hi: 'DCT ऑटोमैटिक में D या P जले-बुझे तो गियरबॉक्स में खराबी है, और हो सकता है गाड़ी न चले। साथ में टेंपरेचर का मैसेज हो, तो गियरबॉक्स ज़्यादा गरम है: पहले इंजन बंद करें। धुआँ, लीक या इंजन गरम होने की चेतावनी नहीं है? P में फिर स्टार्ट करें और मैसेज हटने तक खुले में, बिना रेस दिए इंजन चलने दें।'
