meaning:
  en: On an AGS (AMT) car, the gearbox lamp flashes when the clutch is too hot, often on a climb or in a jam. The same flashing can also mean a gearbox fault.
  hi: AGS (AMT) गाड़ी में क्लच ज़्यादा गरम होने पर गियरबॉक्स की बत्ती जलती-बुझती है, अक्सर चढ़ाई या जाम में। ऐसे ही जलने-बुझने का मतलब गियरबॉक्स की खराबी भी हो सकता है।
steps:
  - en: Set the handbrake firmly, select N (P if you have it) and turn on the hazard lights. If you see smoke or a leak, get everyone away and call the roadside helpline, or 112 for fire.
    hi: हैंडब्रेक कसकर लगाएँ, गियर N में डालें (P हो तो P में) और हैज़र्ड लाइट जलाएँ। धुआँ या लीक दिखे, तो सबको दूर करें और रोडसाइड हेल्पलाइन को फ़ोन करें, आग लगे तो 112 पर।
  - en: Wait clear of traffic while the clutch cools and any burning smell fades. Do not pour water on it.
    hi: क्लच ठंडा होने और जलने की गंध जाने तक ट्रैफ़िक से दूर रुकें। उस पर पानी न डालें।
  - en: With no smoke or leak, press the brake and restart. If the lamp goes out and the gears work, drive on gently.
    hi: धुआँ या लीक न हो, तो ब्रेक दबाकर फिर स्टार्ट करें। बत्ती बुझ जाए और गियर ठीक लगें, तो आराम से आगे चलें।
  - en: In an uphill jam, wait on the brake until a good gap opens, then move in one go.
    hi: चढ़ाई के जाम में आगे अच्छी जगह बनने तक ब्रेक दबाकर रुकें, फिर एक बार में बढ़ें।
  - en: If the lamp stays on, keeps flashing or comes back, do not drive on. Call the roadside helpline and have the clutch and gearbox checked.
    hi: बत्ती जली रहे, जलती-बुझती रहे या लौट आए, तो आगे न चलें। रोडसाइड हेल्पलाइन को फ़ोन करें और क्लच और गियरबॉक्स की जाँच कराएँ।
