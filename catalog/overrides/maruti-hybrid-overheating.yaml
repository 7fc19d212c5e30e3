steps:
  - en: Turn on the hazard lights. Make sure that READY is off, or the engine can start by itself.
    hi: हैज़र्ड लाइट चालू करें। पक्का करें कि READY बुझा है, वरना इंजन अपने आप चालू हो सकता है।
  - en: Wait clear of traffic until the car cools. Keep the bonnet shut while there is steam. With smoke or a burning smell, move far away and call 112.
    hi: गाड़ी ठंडी होने तक ट्रैफ़िक से हटकर रुकें। जब तक भाप निकल रही हो, बोनट बंद रखें। धुआँ या जलने की गंध हो तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
  - en: Once it is cool, look for a leak and check the hybrid coolant tank, which is separate from the engine's. Keep hands off the fan. Leaking or empty? Call the roadside helpline for a tow.
    hi: ठंडी होने पर लीक देखें और हाइब्रिड के कूलेंट की टंकी जाँचें, जो इंजन वाली टंकी से अलग है। पंखे से हाथ दूर रखें। लीक है या टंकी खाली है? टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: Only below the lower line? With the car cool, add coolant slowly, not above the upper line. Clean water will do in an emergency. After any top-up, see a workshop today.
    hi: कूलेंट सिर्फ़ निचली लाइन से नीचे है? गाड़ी ठंडी हो तब धीरे-धीरे कूलेंट डालें, ऊपर की लाइन से ज़्यादा नहीं। मजबूरी में साफ़ पानी चलेगा। कूलेंट या पानी डाला हो, तो आज ही वर्कशॉप जाएँ।
  - en: With no leak, start once the car has been off for at least 5 minutes. Warning gone? Drive on gently. If it stays or returns, switch off in a safe place and call the roadside helpline.
    hi: लीक न हो, तो गाड़ी कम से कम 5 मिनट बंद रहने के बाद स्टार्ट करें। चेतावनी हट गई? आराम से आगे चलें। बनी रहे या लौट आए, तो सुरक्षित जगह गाड़ी बंद करें और रोडसाइड हेल्पलाइन को फ़ोन करें।
