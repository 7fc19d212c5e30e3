meaning:
  en: The AMT clutch is too hot. First the gear display flashes three times with a chime. If the chime goes on, or the gear display or lamp keeps flashing, it is hotter still.
  hi: AMT का क्लच ज़्यादा गरम है। पहले बीप के साथ गियर का डिस्प्ले तीन बार जलता-बुझता है। बीप बजती रहे, या गियर का डिस्प्ले या बत्ती जलती-बुझती रहे, तो क्लच और भी गरम है।
steps:
  - en: Turn on the hazard lights, set the handbrake and select N. No smoke, leak or engine heat warning? Press the brake and start the engine again right away.
    hi: हैज़र्ड लाइट जलाएँ, हैंडब्रेक लगाएँ और गियर N में डालें। धुआँ, लीक या इंजन गरम होने की चेतावनी नहीं है? ब्रेक दबाकर इंजन तुरंत फिर स्टार्ट करें।
  - en: If there is smoke, a leak or an engine heat warning, leave the engine off. Get everyone away from the car and the traffic. Call the roadside helpline, or 112 for fire.
    hi: धुआँ, लीक या इंजन गरम होने की चेतावनी हो तो इंजन बंद ही रखें। सबको गाड़ी और ट्रैफ़िक से दूर करें। रोडसाइड हेल्पलाइन को फ़ोन करें, आग लगे तो 112 पर।
  - en: No smoke, leak or engine heat warning? Let it idle in the open air, with your foot on the brake and off the accelerator. Wait a few minutes, until the lamp goes out.
    hi: धुआँ, लीक या इंजन गरम होने की चेतावनी न हो, तभी खुली हवा में, ब्रेक पर पैर रखकर और बिना रेस दिए इंजन चलने दें। बत्ती बुझने तक कुछ मिनट रुकें।
  - en: Then drive on smoothly. In an uphill jam, wait on the brake until a good gap opens, then move in one go.
    hi: फिर आराम से आगे चलें। चढ़ाई के जाम में आगे अच्छी जगह बनने तक ब्रेक दबाकर रुकें, फिर एक बार में बढ़ें।
  - en: If any warning keeps flashing or comes back, or the car jerks, do not drive on. Call the roadside helpline and have the gearbox checked.
    hi: कोई चेतावनी जलती-बुझती रहे या लौट आए, या गाड़ी झटके ले, तो आगे न चलें। रोडसाइड हेल्पलाइन को फ़ोन करें और गियरबॉक्स की जाँच कराएँ।
