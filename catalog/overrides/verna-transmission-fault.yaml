meaning:
  en: On the DCT automatic, a flashing D or P means a gearbox fault. With a temperature message, open "Gearbox too hot" below.
  hi: DCT ऑटोमैटिक में D या P जले-बुझे तो गियरबॉक्स में खराबी है। साथ में टेंपरेचर का मैसेज हो, तो नीचे "गियरबॉक्स बहुत गरम" खोलें।
