powertrains: [petrol, diesel]
prevalence: some
colors: [amber, red]
manualHint: Transmission high temperature warning
lookAlikes: [clutch-hot, coolant-hot, transmission-fault, brake-hot]
states:
  - id: transmission-hot
    severity: stop
    color: amber
    name:
      en: Gearbox too hot
      hi: गियरबॉक्स बहुत गरम
    summary:
      en: Park and let the gearbox cool. Do not drive until the warning clears.
      hi: गाड़ी खड़ी करके गियरबॉक्स ठंडा होने दें। चेतावनी हटने तक न चलाएँ।
    never:
      en: Never hold the car on a slope with the accelerator. Use the brake.
      hi: चढ़ाई पर गाड़ी को एक्सेलरेटर के सहारे रोककर कभी न रखें। ब्रेक लगाएँ।
    meaning:
      en: The automatic gearbox has overheated, usually from crawling uphill, a long jam or a heavy load. If you drive on, it can stop pulling or burn out.
      hi: ऑटोमैटिक गियरबॉक्स बहुत गरम हो गया है, अक्सर चढ़ाई पर रेंगने, लंबे जाम या भारी वज़न से। चलाते रहे तो यह खींचना बंद कर सकता है या जल सकता है।
    steps:
      - en: 'Turn on the hazard lights, set the handbrake and select P (N if there is no P). No smoke, leak or engine heat warning? Start the engine again right away: idling cools the gearbox.'
        hi: 'हैज़र्ड लाइट जलाएँ, हैंडब्रेक लगाएँ और गियर P में डालें (P न हो तो N)। धुआँ, लीक या इंजन गरम होने की चेतावनी नहीं है? इंजन तुरंत फिर स्टार्ट करें: खड़ी गाड़ी में चालू इंजन गियरबॉक्स को ठंडा करता है।'
      - en: If there is smoke, a leak or an engine heat warning, leave the engine off. Get everyone away from the car and the traffic. Call the roadside helpline, or 112 for fire.
        hi: धुआँ, लीक या इंजन गरम होने की चेतावनी हो तो इंजन बंद ही रखें। सबको गाड़ी और ट्रैफ़िक से दूर करें। रोडसाइड हेल्पलाइन को फ़ोन करें, आग लगे तो 112 पर।
      - en: No smoke, leak or engine heat warning? Idle in the open air, foot off the accelerator. Wait several minutes at least, and until the gearbox warning clears. Some cars show the waiting time.
        hi: धुआँ, लीक या इंजन गरम होने की चेतावनी न हो, तभी खुली हवा में, बिना रेस दिए इंजन चलने दें। कम से कम कुछ मिनट, और गियरबॉक्स की चेतावनी हटने तक रुकें। कुछ गाड़ियाँ इंतज़ार का समय दिखाती हैं।
      - en: Once it clears, tell the workshop by phone and drive on gently. In an uphill jam, wait on the brake until a good gap opens, then move in one go.
        hi: चेतावनी हट जाए तो वर्कशॉप को फ़ोन पर बताएँ और आराम से चलें। चढ़ाई के जाम में आगे अच्छी जगह बनने तक ब्रेक दबाकर रुकें, फिर एक बार में बढ़ें।
      - en: If it does not clear or comes back, or the gears slip, call the roadside helpline for a flatbed truck. Have the gearbox oil and clutch checked.
        hi: चेतावनी न हटे या लौट आए, या गियर स्लिप करें, तो रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ। गियरबॉक्स के ऑयल और क्लच की जाँच कराएँ।
keywords:
  names:
    [
      gearbox overheating,
      transmission overheating,
      gearbox hot,
      transmission hot,
      gear box heat,
      transmission temperature,
      gearbox temperature,
      DCT overheating,
      DSG overheating,
      CVT overheating,
      AMT overheating,
      IVT overheating,
      DCA overheating,
      gear oil temperature,
      ATF temperature,
      transmission fluid hot,
    ]
  shapes:
    [
      gear with thermometer,
      cog with thermometer,
      thermometer in gear,
      thermometer in cogwheel,
      settings icon with thermometer,
      toothed wheel with thermometer,
      thermometer in circle,
      thermometer in sun,
      thermometer in flower,
      sprocket with thermometer,
    ]
  messages:
    [
      A/T OIL TEMP,
      AT TEMP,
      transmission temperature is high stop safely,
      transmission temp is high,
      transmission hot park with engine on,
      transmission overheated,
      trans cooling,
      trans cooled resume driving,
      cooling remain parked,
      steep grade press brake pedal,
      high transmission oil temperature,
      high transmission fluid temp,
      gearbox overheated,
      transmission too hot,
      CVT hot,
      clutch over heated,
    ]
  symptoms:
    [
      automatic heating in traffic,
      automatic not climbing,
      automatic stopped on hill,
      automatic beeping on slope,
      gearbox burning smell,
      DCT judder in traffic,
      gearbox hot on ghat,
      automatic lost pull uphill,
    ]
  hindi:
    [
      गियरबॉक्स गरम,
      गियर बॉक्स गर्म,
      गियर गरम,
      ट्रांसमिशन गरम,
      गियरबॉक्स ओवरहीट,
      गियर ऑयल गरम,
      गियर में थर्मामीटर,
      गरारी में थर्मामीटर,
      गियरबॉक्स का तापमान,
      ऑटोमैटिक चढ़ाई पर रुक गई,
    ]
  romanHindi:
    [
      gearbox garam,
      gear garam,
      gear box garm,
      transmission garam,
      gearbox heat ho gaya,
      gear oil garam,
      gear me thermometer,
      garari me thermometer,
      chakri me thermometer,
      automatic chadhai par ruk gayi,
      jam me gearbox garam,
    ]
