steps:
  - en: Switch on the hazard lights and make sure that READY is off. Wait with everyone away from traffic. If you see flames or dark smoke, move far away and call 112.
    hi: हैज़र्ड लाइट जलाएँ और पक्का करें कि READY बुझा है। सबको लेकर ट्रैफ़िक से दूर रुकें। लपटें या काला धुआँ दिखे, तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
  - en: Keep the bonnet shut while you see or hear steam. Let the engine cool fully. Do not pour water over it.
    hi: जब तक भाप दिखे या उसकी आवाज़ आए, बोनट बंद रखें। इंजन पूरा ठंडा होने दें। उस पर पानी न डालें।
  - en: 'Once cool, look for a leak or an empty engine coolant tank. Found one? Do not restart: call the roadside helpline for a tow. Keep hands off the fan and the orange cables.'
    hi: ठंडा होने पर देखें कि कहीं लीक या इंजन के कूलेंट की टंकी खाली तो नहीं। ऐसा हो तो स्टार्ट न करें, टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। पंखे और नारंगी तारों से हाथ दूर रखें।
  - en: Coolant only low? Slowly fill to between L and F. Clean water will do in an emergency. Level normal, or topped up? Start the car, turn the AC on and listen for the radiator fan.
    hi: कूलेंट सिर्फ़ कम है? टंकी धीरे-धीरे L और F के बीच तक भरें। मजबूरी में साफ़ पानी चलेगा। लेवल ठीक है, या भर दिया? गाड़ी स्टार्ट करें, AC चलाएँ और रेडिएटर के पंखे की आवाज़ सुनें।
  - en: If the fan is still, coolant leaks, or the warning stays or returns, switch off and call the helpline for a tow. Fan running, with no leak or warning? Drive gently to the nearest workshop.
    hi: पंखा न चले, कूलेंट लीक हो, या चेतावनी बनी रहे या लौट आए, तो गाड़ी बंद करें और हेल्पलाइन से टो मँगाएँ। पंखा चल रहा है, और लीक या चेतावनी नहीं है? आराम से सबसे पास की वर्कशॉप जाएँ।
