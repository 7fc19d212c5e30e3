steps:
  - en: Switch on the hazard lights and make sure that READY is off. Wait with everyone away from traffic. If you see flames or dark smoke, move far away and call 112.
    hi: हैज़र्ड लाइट जलाएँ और पक्का करें कि READY बुझा है। सबको लेकर ट्रैफ़िक से दूर रुकें। लपटें या काला धुआँ दिखे, तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
  - en: Keep the bonnet shut while you see or hear steam. Let the engine cool fully. Do not pour water over it.
    hi: जब तक भाप दिखे या उसकी आवाज़ आए, बोनट बंद रखें। इंजन पूरा ठंडा होने दें। उस पर पानी न डालें।
  - en: 'Once cool, look for a leak or an empty engine coolant tank. Found one? Do not restart: call the roadside helpline for a tow. Keep hands off the fan and the orange cables.'
    hi: ठंडा होने पर देखें कि कहीं लीक या इंजन के कूलेंट की टंकी खाली तो नहीं। ऐसा हो तो स्टार्ट न करें, टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। पंखे और नारंगी तारों से हाथ दूर रखें।
  - en: Coolant only low? Slowly fill the tank to between L and F. Clean water will do in an emergency. Then start the car, turn the AC on and listen for the radiator fan.
    hi: कूलेंट सिर्फ़ कम है? टंकी धीरे-धीरे L और F के बीच तक भरें। मजबूरी में साफ़ पानी चलेगा। फिर गाड़ी स्टार्ट करें, AC चलाएँ और रेडिएटर के पंखे की आवाज़ सुनें।
  - en: If the fan is still or the warning stays or returns, switch off and get a tow. If the fan runs and the warning has gone, drive gently to the nearest workshop.
    hi: पंखा न चले, या चेतावनी बनी रहे या लौट आए, तो गाड़ी बंद करें और टो कराएँ। पंखा चले और चेतावनी हट गई हो, तो आराम से सबसे पास की वर्कशॉप जाएँ।
