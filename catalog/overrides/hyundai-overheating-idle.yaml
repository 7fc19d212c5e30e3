steps:
  - en: Switch on the hazard lights and move passengers clear of traffic. Steam or leaking coolant? Keep the engine off and the bonnet shut. For flames or dark smoke, get away and call 112.
    hi: हैज़र्ड लाइट जलाएँ और सवारियों को ट्रैफ़िक से दूर करें। भाप निकल रही है या कूलेंट लीक हो रहा है? इंजन और बोनट बंद रखें। लपटें या काला धुआँ दिखे, तो दूर जाकर 112 पर फ़ोन करें।
  - en: No steam, smoke or leak, and no oil or battery lamp as you drove? Restart in P or neutral with the AC off. Let it idle in the open for a few minutes, without pressing the accelerator.
    hi: भाप, धुआँ या लीक नहीं है, और चलते समय ऑयल या बैटरी की बत्ती भी नहीं जली थी? AC बंद रखकर P या न्यूट्रल में फिर स्टार्ट करें। खुले में, बिना रेस दिए इंजन कुछ मिनट चलने दें।
  - en: Check that the radiator fan is turning, with hands and clothes well clear. Switch off at once if it is still, a belt is broken, coolant leaks or the temperature does not fall.
    hi: हाथ और कपड़े काफ़ी दूर रखकर देखें कि रेडिएटर का पंखा घूम रहा है। पंखा रुका हो, बेल्ट टूटी हो, कूलेंट लीक हो या टेंपरेचर न घटे, तो तुरंत इंजन बंद करें।
  - en: For any of those faults, steam or an empty coolant tank, call the roadside helpline for a tow. Coolant only low? With the engine off and cool, slowly fill the tank to the halfway mark.
    hi: इनमें से कोई खराबी हो, भाप निकले या कूलेंट की टंकी खाली हो, तो टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। कूलेंट सिर्फ़ कम है? इंजन बंद और ठंडा हो तब टंकी धीरे-धीरे बीच के निशान तक भरें।
  - en: With none of those faults, the lamp out and the temperature normal, drive gently, AC off, to the nearest workshop. If it heats up again, stop and get a tow.
    hi: इनमें से कोई खराबी न हो, बत्ती बुझी हो और टेंपरेचर सामान्य हो, तो AC बंद रखकर आराम से सबसे पास की वर्कशॉप जाएँ। इंजन फिर गरम हो, तो रुकें और टो कराएँ।
