powertrains: [petrol, diesel]
prevalence: most
colors: [red]
manualHint: High engine coolant temperature warning light
lookAlikes: [coolant-cold, coolant-level, transmission-hot, ev-battery-hot, ev-motor-hot]
states:
  - id: coolant-hot
    severity: stop
    color: red
    name:
      en: Engine too hot
      hi: इंजन बहुत गरम
    summary:
      en: Do not drive on. Let the engine cool, and keep away from steam.
      hi: आगे न चलाएँ। इंजन ठंडा होने दें और भाप से दूर रहें।
    never:
      en: Never open a hot radiator or coolant cap. Boiling liquid will spray out.
      hi: गरम रेडिएटर या कूलेंट का ढक्कन कभी न खोलें। खौलता पानी उछलकर निकलेगा।
    meaning:
      en: The engine is overheating, whether the red lamp is steady or flashing, or the gauge is at H. Driving on can wreck the engine or start a fire.
      hi: लाल बत्ती लगातार जले, जले-बुझे, या सुई H पर हो, मतलब इंजन ज़्यादा गरम हो रहा है। चलाते रहने से इंजन बरबाद हो सकता है या आग लग सकती है।
    steps:
      - en: Switch on the hazard lights. Wait with everyone away from traffic and the bonnet. If you see flames or dark smoke, move far away and call 112.
        hi: हैज़र्ड लाइट जलाएँ। सबको लेकर ट्रैफ़िक और बोनट से दूर रुकें। लपटें या काला धुआँ दिखे, तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: Keep the bonnet shut while you see or hear steam. Let the engine cool fully. Do not pour water over it.
        hi: जब तक भाप दिखे या उसकी आवाज़ आए, बोनट बंद रखें। इंजन पूरा ठंडा होने दें। उस पर पानी न डालें।
      - en: 'Once cool, look for a leak, an empty coolant tank or a broken belt. Found one? Do not restart: call the roadside helpline for a tow. Keep hands off the fan, as it can start by itself.'
        hi: ठंडा होने पर देखें कि कहीं लीक, कूलेंट की टंकी खाली या बेल्ट टूटी तो नहीं। ऐसा हो तो स्टार्ट न करें, टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। पंखे से हाथ दूर रखें, वह अपने आप चल सकता है।
      - en: Coolant only low? With the engine cool, slowly fill the coolant tank to MAX or FULL. Clean water will do in an emergency.
        hi: कूलेंट सिर्फ़ कम है? इंजन ठंडा हो तब कूलेंट की टंकी धीरे-धीरे MAX या FULL तक भरें। मजबूरी में साफ़ पानी चलेगा।
      - en: Get a tow unless your manual or the roadside helpline allows a restart. If allowed, drive gently, AC off, to the nearest workshop. If the lamp is lit or the gauge nears H, stop for a tow.
        hi: मैनुअल या रोडसाइड हेल्पलाइन इजाज़त दे, तभी स्टार्ट करें, वरना टो कराएँ। इजाज़त हो तो AC बंद रखकर आराम से सबसे पास की वर्कशॉप जाएँ। बत्ती जले या सुई H के पास जाए, तो रुकें और टो कराएँ।
keywords:
  names:
    [
      overheating,
      engine overheating,
      overheat,
      temperature,
      engine temperature,
      coolant temperature,
      high temperature,
      engine hot,
      temp,
      coolant,
      radiator,
      water temperature,
      temperature gauge,
      heat meter,
    ]
  shapes:
    [
      thermometer,
      thermometer in water,
      thermometer with waves,
      key in water,
      key on waves,
      sailboat,
      sail boat,
      boat,
      ship on water,
      pirate ship,
      flag in water,
      anchor,
      stick in water,
      pole with wavy lines,
      toothbrush in water,
      comb in water,
      thermometer with H,
    ]
  messages:
    [
      engine has overheated,
      engine overheated,
      high coolant temperature,
      engine coolant temp high,
      engine temperature too high,
      engine overheating stop safely,
      stop check coolant,
      HOT,
      H,
    ]
  symptoms:
    [
      steam from bonnet,
      smoke from bonnet,
      coolant boiling,
      radiator boiling,
      needle at H,
      gauge on H,
      temperature rising,
      car heating up,
      radiator fan not working,
      sweet smell,
      hissing from bonnet,
      heating in traffic,
      overheating on ghat,
      coolant leak,
      hose burst,
    ]
  hindi:
    [
      इंजन गरम,
      इंजन गर्म,
      गाड़ी गरम,
      ओवरहीट,
      गाड़ी हीट,
      तापमान,
      टेंपरेचर,
      थर्मामीटर,
      पानी में थर्मामीटर,
      पानी में चाबी,
      नाव,
      जहाज़,
      पानी में झंडा,
      बोनट से भाप,
      पानी उबल रहा,
      रेडिएटर,
      कूलेंट,
      सुई H पर,
    ]
  romanHindi:
    [
      engine garam,
      injan garm,
      gadi garam,
      gaadi garam,
      gadi heat,
      heat maar rahi,
      tapman,
      temperature badh gaya,
      pani me thermometer,
      pani me chabi,
      paani mein chaabi,
      naav,
      nav,
      kashti,
      jahaj,
      pani me jhanda,
      bonnet se bhap,
      bhaap,
      pani ubal,
      pankha nahi chal,
      sui H par,
      over heeting,
    ]
