meaning:
  en: The clutch in the automatic gearbox (IVT or DCT) is too hot from hill starts or hard driving. If you drive on, the car stops pulling until it has cooled.
  hi: चढ़ाई पर गाड़ी उठाने या ज़ोर से चलाने से ऑटोमैटिक गियरबॉक्स (IVT या DCT) का क्लच ज़्यादा गरम हो गया है। चलाते रहे, तो उसके ठंडा होने तक गाड़ी खींचना बंद कर देगी।
steps:
  - en: 'Turn on the hazard lights, apply the parking brake and select P. No smoke, leak or engine heat warning? Start the engine again right away: idling cools the gearbox.'
    hi: 'हैज़र्ड लाइट जलाएँ, पार्किंग ब्रेक लगाएँ और गियर P में डालें। धुआँ, लीक या इंजन गरम होने की चेतावनी नहीं है? इंजन तुरंत फिर स्टार्ट करें: खड़ी गाड़ी में चालू इंजन गियरबॉक्स को ठंडा करता है।'
  - en: If there is smoke, a leak or an engine heat warning, leave the engine off. Get everyone away from the car and the traffic. Call the roadside helpline, or 112 for fire.
    hi: धुआँ, लीक या इंजन गरम होने की चेतावनी हो तो इंजन बंद ही रखें। सबको गाड़ी और ट्रैफ़िक से दूर करें। रोडसाइड हेल्पलाइन को फ़ोन करें, आग लगे तो 112 पर।
  - en: No smoke, leak or engine heat warning? Idle outdoors in P for a few minutes and until the gearbox warning clears. If a waiting time shows, wait until it ends or you see "Resume driving".
    hi: धुआँ, लीक या इंजन गरम होने की चेतावनी न हो, तभी खुली हवा में, P में कुछ मिनट, और गियरबॉक्स की चेतावनी हटने तक, बिना रेस दिए इंजन चलने दें। डिस्प्ले इंतज़ार का समय दिखाए, तो उसके खत्म होने या "Resume driving" लिखा आने तक रुकें।
  - en: Then drive on smoothly. In an uphill jam, wait on the brake until a good gap opens, then move in one go.
    hi: फिर आराम से आगे चलें। चढ़ाई के जाम में आगे अच्छी जगह बनने तक ब्रेक दबाकर रुकें, फिर एक बार में बढ़ें।
  - en: If any warning keeps flashing or comes back, or the car jerks, do not drive on. Call the roadside helpline and have the gearbox checked.
    hi: कोई चेतावनी जलती-बुझती रहे या लौट आए, या गाड़ी झटके ले, तो आगे न चलें। रोडसाइड हेल्पलाइन को फ़ोन करें और गियरबॉक्स की जाँच कराएँ।
