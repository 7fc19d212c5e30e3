steps:
  - en: Switch on the hazard lights and move passengers clear of traffic. See or hear steam? Do not restart. Keep the bonnet shut until it ends. For flames or dark smoke, get away and call 112.
    hi: हैज़र्ड लाइट जलाएँ और सवारियों को ट्रैफ़िक से दूर करें। भाप दिख या सुनाई दे रही है? दोबारा स्टार्ट न करें। भाप थमने तक बोनट बंद रखें। लपटें या काला धुआँ दिखे, तो दूर जाकर 112 पर फ़ोन करें।
  - en: No steam, smoke or leak, and no oil or battery lamp as you drove? Restart in P or neutral with the AC off. Let it idle in the open for a few minutes, without pressing the accelerator.
    hi: भाप, धुआँ या लीक नहीं है, और चलते समय ऑयल या बैटरी की बत्ती भी नहीं जली थी? AC बंद रखकर P या न्यूट्रल में फिर स्टार्ट करें। खुले में, बिना रेस दिए इंजन कुछ मिनट चलने दें।
  - en: 'Then switch off, or at once if it gets hotter. Once cool, look for a leak, a damaged belt or low coolant. Keep hands off the fan: it can start by itself.'
    hi: 'फिर इंजन बंद करें। वह और गरम होने लगे, तो तुरंत बंद करें। ठंडा होने पर देखें कि कहीं लीक, बेल्ट खराब या कूलेंट कम तो नहीं। पंखे से हाथ दूर रखें: वह अपने आप चल सकता है।'
  - en: Steam, a leak, a bad belt, an empty coolant tank, or idling did not cool it? Call the roadside helpline for a tow. Coolant only low? With the engine cool, slowly fill the tank to FULL.
    hi: भाप निकली, लीक है, बेल्ट खराब है, कूलेंट की टंकी खाली है, या चालू रखने से इंजन ठंडा नहीं हुआ? टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। कूलेंट सिर्फ़ कम है? इंजन ठंडा हो तब टंकी धीरे-धीरे FULL तक भरें।
  - en: With none of those faults, the lamp out and the temperature normal, drive gently, AC off, to the nearest workshop. If it heats up again, stop and get a tow.
    hi: इनमें से कोई खराबी न हो, बत्ती बुझी हो और टेंपरेचर सामान्य हो, तो AC बंद रखकर आराम से सबसे पास की वर्कशॉप जाएँ। इंजन फिर गरम हो, तो रुकें और टो कराएँ।
