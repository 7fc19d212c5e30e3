powertrains: [hybrid]
prevalence: some
colors: [amber, red]
manualHint: Hybrid system overheat warning light
lookAlikes: [coolant-hot, hybrid-system, ev-battery-hot]
states:
  - id: hybrid-hot
    severity: stop
    color: amber
    name:
      en: Hybrid too hot
      hi: हाइब्रिड बहुत गरम
    summary:
      en: Park, then switch the car off and let the hybrid system cool.
      hi: गाड़ी खड़ी करें, फिर उसे बंद करके हाइब्रिड सिस्टम को ठंडा होने दें।
    never:
      en: Never open a hot coolant cap or touch the orange cables.
      hi: गरम कूलेंट का ढक्कन कभी न खोलें, न नारंगी तार छुएँ।
    meaning:
      en: The electric side of the hybrid system has overheated, and power may drop. A long climb, a heavy load or low coolant can cause this.
      hi: हाइब्रिड सिस्टम का बिजली वाला हिस्सा बहुत गरम हो गया है और पावर घट सकती है। वजह लंबी चढ़ाई, भारी वज़न या कम कूलेंट हो सकती है।
    steps:
      - en: Turn on the hazard lights. Make sure that READY is off, or the engine can start by itself.
        hi: हैज़र्ड लाइट चालू करें। पक्का करें कि READY बुझा है, वरना इंजन अपने आप चालू हो सकता है।
      - en: Wait clear of traffic until the car cools. Keep the bonnet shut while there is steam. With smoke or a burning smell, move far away and call 112.
        hi: गाड़ी ठंडी होने तक ट्रैफ़िक से हटकर रुकें। जब तक भाप निकल रही हो, बोनट बंद रखें। धुआँ या जलने की गंध हो तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: Once it is cool, look for a leak under the car. Without opening its cap, check the level in the hybrid coolant tank. It is separate from the engine's tank. Keep your hands away from the fan.
        hi: ठंडी होने पर गाड़ी के नीचे लीक देखें। ढक्कन खोले बिना हाइब्रिड की कूलेंट टंकी का लेवल देखें। यह इंजन की कूलेंट टंकी से अलग होती है। हाथ पंखे से दूर रखें।
      - en: Level fine and no leak? Start the car once it has been off for at least 5 minutes. If the warning has gone, drive on gently.
        hi: लेवल ठीक है और लीक नहीं है? गाड़ी को कम से कम 5 मिनट बंद रखने के बाद स्टार्ट करें। चेतावनी हट गई हो तो आराम से आगे चलें।
      - en: If coolant is low or leaking, or the warning stays or returns, do not drive. Call the roadside helpline.
        hi: कूलेंट कम हो या लीक हो रहा हो, या चेतावनी बनी रहे या लौट आए, तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन पर फ़ोन करें।
keywords:
  names:
    [
      hybrid overheating,
      hybrid too hot,
      hybrid temperature,
      hybrid overheat,
      inverter overheating,
      inverter hot,
      inverter coolant,
      hybrid coolant,
      power control unit hot,
      hybrid cooling,
      inverter pump,
    ]
  shapes:
    [
      car with thermometer,
      side of car with thermometer,
      car outline with temperature,
      thermometer beside car,
      thermometer on car,
      car with fever,
      car with matchstick,
    ]
  messages:
    [
      hybrid system high temperature,
      hybrid system overheated,
      hybrid system overheated reduced output power,
      power system temperature high,
    ]
  symptoms:
    [
      hybrid weak on climb,
      hybrid losing power on ghat,
      hybrid hot in traffic,
      inverter coolant low,
      hybrid coolant leak,
    ]
  hindi:
    [
      हाइब्रिड गरम,
      हाइब्रिड गर्म,
      हाइब्रिड ओवरहीट,
      इन्वर्टर गरम,
      गाड़ी और थर्मामीटर,
      कार पर थर्मामीटर,
      हाइब्रिड का तापमान,
    ]
  romanHindi:
    [
      hybrid garam,
      haibrid garam,
      hybrid garm,
      inverter garam,
      gadi aur thermometer,
      car par thermometer,
      hybrid heat ho gaya,
    ]
