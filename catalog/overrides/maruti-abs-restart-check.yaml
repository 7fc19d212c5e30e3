summary:
  en: Park safely and restart. Still lit? Brake gently and go to a workshop now.
  hi: सुरक्षित जगह रुककर दोबारा स्टार्ट करें। फिर भी जले तो हल्के ब्रेक लगाएँ और अभी वर्कशॉप जाएँ।
steps:
  - en: Brake gently and park somewhere safe. Switch the engine off, then start it again.
    hi: हल्के ब्रेक लगाकर सुरक्षित जगह गाड़ी खड़ी करें। इंजन बंद करें, फिर दोबारा स्टार्ट करें।
  - en: If ABS glows briefly and goes out, it has passed its self-test. Drive on with care, but only if the pedal is firm and the red (!) goes out with the handbrake off.
    hi: ABS की बत्ती थोड़ी देर जलकर बुझ जाए, तो सिस्टम अपनी जाँच में ठीक निकला है। पेडल टाइट हो और हैंडब्रेक हटाने पर लाल (!) बुझ जाए, तभी सावधानी से आगे चलें।
  - en: If ABS stays lit or comes back, go to a workshop now. Restarting again repairs nothing.
    hi: ABS की बत्ती जली रहे या लौट आए, तो अभी वर्कशॉप जाएँ। बार-बार स्टार्ट करने से कुछ ठीक नहीं होता।
  - en: Slow down and brake early, most of all on wet roads, gravel and ghat roads.
    hi: रफ़्तार कम करें और ब्रेक पहले से लगाएँ, ख़ासकर गीली सड़क, बजरी और पहाड़ी रास्तों पर।
  - en: If the wheels lock and slide, ease the pedal a little until they roll, then press again.
    hi: पहिये जाम होकर घिसटें तो पेडल थोड़ा ढीला करें, और पहिये घूमते ही फिर दबाएँ।
  - en: Ask for a scan and a check of the wheel sensors before any costly part is changed. Mud, monsoon water and rat-bitten wires are common causes.
    hi: कोई महँगा पुर्ज़ा बदलने से पहले स्कैन और पहियों के सेंसर की जाँच कराएँ। कीचड़, बारिश का पानी और चूहों के काटे तार आम वजहें हैं।
