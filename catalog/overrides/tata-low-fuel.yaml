summary:
  en: 'Steady: fill up now. Flashing: it is a fault, so go to a workshop now.'
  hi: लगातार जले तो अभी तेल भरवाएँ। जले-बुझे तो खराबी है, अभी वर्कशॉप जाएँ।
meaning:
  en: A steady lamp means that the tank is nearly empty. Running out stops the engine in traffic and can harm the fuel pump. A flashing lamp on this car means a fault in the fuel system, so do not trust the gauge.
  hi: बत्ती लगातार जले, तो टंकी लगभग खाली है। तेल खत्म होने पर इंजन बीच ट्रैफ़िक में बंद हो जाता है और फ़्यूल पंप खराब हो सकता है। इस गाड़ी में बत्ती जले-बुझे, तो फ़्यूल सिस्टम में खराबी है, इसलिए तेल के मीटर पर भरोसा न करें।
