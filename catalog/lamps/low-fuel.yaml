powertrains: [petrol, diesel]
prevalence: every-car
colors: [amber]
manualHint: Low fuel warning light
lookAlikes: [water-in-fuel, cng-low, ev-battery-low, fuel-cap, fuel-cut-off, def-low, petrol-mode]
states:
  - id: low-fuel
    severity: caution
    color: amber
    name:
      en: Low fuel
      hi: पेट्रोल/डीज़ल कम
    summary:
      en: Fill up at the next petrol pump. Still lit or flashing? See a workshop today.
      hi: अगले पेट्रोल पंप पर तेल भरवाएँ। फिर भी जले या जले-बुझे? आज ही वर्कशॉप जाएँ।
    stopIf:
      en: the engine jerks, or you smell fuel or see it dripping.
      hi: इंजन झटके खाने लगे, या पेट्रोल-डीज़ल की गंध आए या वह टपकता दिखे।
    never:
      en: Never roll in neutral or with the engine off to save fuel. You can lose braking and steering.
      hi: तेल बचाने के लिए न्यूट्रल में या इंजन बंद करके गाड़ी कभी न लुढ़काएँ। ब्रेक और स्टीयरिंग जवाब दे सकते हैं।
    meaning:
      en: The tank is nearly empty. Running out stops the engine in traffic and can harm the fuel pump and exhaust. Flashing means almost no fuel on some cars, and a fuel system fault on others.
      hi: टंकी लगभग खाली है। तेल खत्म होने पर इंजन बीच ट्रैफ़िक में बंद हो जाता है, और फ़्यूल पंप और साइलेंसर को नुकसान हो सकता है। कुछ गाड़ियों में बत्ती तेल लगभग खत्म होने पर जलती-बुझती है, और कुछ में फ़्यूल सिस्टम की खराबी पर।
    steps:
      - en: Head for the nearest petrol pump at a steady, moderate speed. Do not rely on the range shown, least of all on ghat roads.
        hi: एक-सी, आराम की रफ़्तार से सबसे पास के पेट्रोल पंप जाएँ। मीटर में दिख रही रेंज के भरोसे न रहें, खासकर घाट की सड़कों पर।
      - en: If the lamp flashes or stays on with plenty of fuel in the tank, go straight to a workshop. Ask them to check the fuel system and level sensor.
        hi: टंकी में काफ़ी तेल होने पर भी बत्ती जले-बुझे या जली रहे, तो सीधे वर्कशॉप जाएँ। फ़्यूल सिस्टम और लेवल सेंसर की जाँच कराएँ।
      - en: If the engine jerks, switch on the hazard lights and move to the left edge while the car still rolls. The steering and brakes may need more force.
        hi: इंजन झटके खाए, तो हैज़र्ड लाइट जलाएँ और गाड़ी रुकने से पहले बाएँ किनारे ले जाएँ। स्टीयरिंग और ब्रेक में ज़्यादा ज़ोर लग सकता है।
      - en: Out of fuel? Do not keep trying to start. Wait clear of traffic and ask the roadside helpline for fuel. A diesel may also need air removed from its fuel pipes.
        hi: तेल खत्म हो गया? बार-बार सेल्फ़ न मारें। ट्रैफ़िक से दूर रुकें और रोडसाइड हेल्पलाइन से तेल मँगाएँ। डीज़ल गाड़ी में पाइपों से एयर भी निकलवानी पड़ सकती है।
      - en: If the gauge fell suddenly or you smell fuel, there may be a leak. Stop, switch off and get everyone well away. Let nobody smoke or light a flame. Call the roadside helpline.
        hi: सुई अचानक गिरी हो या पेट्रोल-डीज़ल की गंध आए, तो लीक हो सकता है। रुकें, इंजन बंद करें और सबको काफ़ी दूर ले जाएँ। किसी को बीड़ी-सिगरेट या आग न जलाने दें। रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names:
    [
      fuel,
      petrol low,
      diesel low,
      reserve,
      fuel reserve,
      empty tank,
      fuel level,
      fuel gauge,
      petrol,
      diesel,
      fuel tank,
      fuel indicator,
    ]
  shapes:
    [
      petrol pump,
      fuel pump,
      gas pump,
      gas station,
      petrol bunk,
      diesel pump,
      pump with arrow,
      pump with hose,
      fuel dispenser,
      box with pipe,
      nozzle,
      petrol machine,
    ]
  messages:
    [fuel level low, low fuel level, please refuel, refuel now, refuel soon, distance to empty, DTE]
  symptoms:
    [
      out of fuel,
      petrol finished,
      diesel finished,
      ran out of petrol,
      needle on E,
      last bar,
      fuel range zero,
      still on after filling,
      fuel gauge wrong,
      engine sputtering,
    ]
  hindi:
    [
      पेट्रोल कम,
      डीज़ल कम,
      तेल कम,
      तेल खत्म,
      पेट्रोल खत्म,
      डीज़ल खत्म,
      पेट्रोल पंप,
      टंकी खाली,
      रिज़र्व,
      ईंधन कम,
      फ़्यूल,
      तेल का काँटा,
    ]
  romanHindi:
    [
      petrol kam,
      diesel kam,
      tel kam,
      tel khatam,
      petrol khatam,
      petrol khatm,
      diesel khatam,
      tanki khali,
      tanki khaali,
      reserve lag gaya,
      rijarv,
      indhan kam,
      tel ka kanta,
      tel bharwana,
    ]
