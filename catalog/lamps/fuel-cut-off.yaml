powertrains: [petrol, diesel]
prevalence: some
colors: [amber]
manualHint: Fuel cut-off warning light
lookAlikes: [low-fuel, water-in-fuel]
states:
  - id: fuel-cut-off
    severity: stop
    color: amber
    name:
      en: Fuel cut off
      hi: फ़्यूल सप्लाई बंद
    summary:
      en: Do not restart yet. Fuel may be leaking after the impact.
      hi: अभी दोबारा स्टार्ट न करें। टक्कर के बाद तेल लीक हो सकता है।
    never:
      en: Never reset the cut-off or start the car if you smell fuel or gas, or see a leak.
      hi: पेट्रोल-डीज़ल या गैस की गंध आए या लीक दिखे, तो कट-ऑफ़ कभी रीसेट न करें, न गाड़ी स्टार्ट करें।
    meaning:
      en: A safety switch has stopped the fuel supply to prevent a fire, after a crash or a hard jolt such as a deep pothole. The engine will not run until it is reset.
      hi: टक्कर या गहरे गड्ढे जैसे तेज़ झटके के बाद, आग से बचाने के लिए एक सेफ़्टी स्विच ने तेल की सप्लाई रोक दी है। उसके रीसेट होने तक इंजन नहीं चलेगा।
    steps:
      - en: Switch on the hazard lights. If people can walk, move them away from the car and traffic. Let nobody smoke.
        hi: हैज़र्ड लाइट जलाएँ। जो चल सकते हैं, उन सबको गाड़ी और ट्रैफ़िक से दूर ले जाएँ। किसी को बीड़ी-सिगरेट न पीने दें।
      - en: Call 112 if anyone is hurt, or there is smoke, leaking fuel or a smell of fuel or gas. Call from well away from the car.
        hi: कोई घायल हो, धुआँ दिखे, तेल टपके, या पेट्रोल-डीज़ल या गैस की गंध आए, तो 112 पर फ़ोन करें। फ़ोन गाड़ी से काफ़ी दूर जाकर करें।
      - en: After a crash, or if you see any damage or wet patch under the car, leave it off. Call the roadside helpline for a tow.
        hi: टक्कर हुई हो, या कोई टूट-फूट या गाड़ी के नीचे गीला धब्बा दिखे, तो गाड़ी बंद रहने दें। टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Only a jolt, with no damage, leak or smell? Reset the fuel cut-off as your manual shows. The method differs by car, and the roadside helpline can guide you.
        hi: सिर्फ़ झटका लगा, और कोई टूट-फूट, लीक या गंध नहीं है? मैनुअल के तरीके से फ़्यूल कट-ऑफ़ रीसेट करें। तरीका हर गाड़ी में अलग है, रोडसाइड हेल्पलाइन बता सकती है।
      - en: After starting, check again for a leak or smell, and switch off if there is one. With no leak or smell, drive gently to a workshop today to have the fuel pipes and underside checked.
        hi: स्टार्ट करके लीक और गंध फिर जाँचें, और कुछ मिले तो इंजन बंद करें। लीक या गंध न हो, तो आज ही आराम से वर्कशॉप जाकर तेल के पाइप और गाड़ी का निचला हिस्सा दिखवाएँ।
keywords:
  names:
    [
      fuel cutoff,
      inertia switch,
      fuel shut off,
      crash switch,
      impact switch,
      fuel cut off reset,
      fire prevention system,
    ]
  shapes:
    [
      fuel pump with slash,
      petrol pump crossed out,
      petrol pump with cross,
      pump with line through,
      pump with X,
    ]
  messages:
    [
      fuel cut off activated,
      inertia switch tripped,
      fuel supply cut,
      fuel cut off see handbook,
      FPS on,
    ]
  symptoms:
    [
      not starting after accident,
      engine stopped after pothole,
      stalled after crash,
      not starting after bump,
      engine off after impact,
    ]
  hindi: [फ़्यूल कट ऑफ़, तेल की सप्लाई बंद, टक्कर के बाद स्टार्ट नहीं, गड्ढे के बाद बंद, कटा पेट्रोल पंप, पंप पर क्रॉस]
  romanHindi:
    [
      tel supply band,
      takkar ke baad start nahi,
      accident ke baad band,
      gaddhe ke baad band,
      kata petrol pump,
      pump par cross,
    ]
