summary:
  en: 'Use petrol. Slow flashing: fill CNG. Fast flashing: go to a workshop now.'
  hi: पेट्रोल पर चलाएँ। धीरे जले-बुझे तो CNG भरवाएँ। तेज़ जले-बुझे तो अभी वर्कशॉप जाएँ।
meaning:
  en: Very slow flashing means that the cylinders are empty or no gas is getting through. Fast flashing means a CNG fault, and the car changes to petrol by itself. It also refuses to run on gas when it senses a leak. A short spell of flashing while it changes fuel is normal. The green light on the CNG switch also flashes when the fuel lid is open, and the car will not start until it is shut.
  hi: बत्ती बहुत धीरे जले-बुझे, तो सिलेंडर खाली हैं या गैस आगे नहीं पहुँच रही। तेज़ जले-बुझे, तो CNG में खराबी है और गाड़ी अपने आप पेट्रोल पर आ जाती है। लीक पकड़ में आने पर भी वह गैस पर नहीं चलती। फ़्यूल बदलते समय थोड़ी देर जलना-बुझना सामान्य है। फ़्यूल का ढक्कन खुला हो तब भी CNG स्विच की हरी बत्ती जलती-बुझती है, और ढक्कन बंद होने तक गाड़ी स्टार्ट नहीं होती।
