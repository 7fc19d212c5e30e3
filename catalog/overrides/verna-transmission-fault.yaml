meaning:
  en: 'On the DCT automatic, a flashing D or P means a gearbox fault, and the car may not move. If it flashes with a temperature message, the gearbox is too hot: park in P and idle in the open until that clears.'
  hi: 'DCT ऑटोमैटिक में D या P जले-बुझे तो गियरबॉक्स में खराबी है, और हो सकता है गाड़ी न चले। साथ में तापमान का मैसेज हो, तो गियरबॉक्स ज़्यादा गरम है: गाड़ी P में खड़ी करें और मैसेज हटने तक खुले में इंजन चलने दें।'
