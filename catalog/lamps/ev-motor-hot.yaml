powertrains: [ev]
prevalence: some
colors: [red, amber]
manualHint: Motor high temperature warning
lookAlikes: [ev-battery-hot, ev-motor-fault, coolant-hot]
states:
  - id: ev-motor-hot
    severity: stop
    color: red
    name:
      en: EV motor too hot
      hi: EV मोटर बहुत गरम
    summary:
      en: Stop, in shade if you can, and let the motor cool.
      hi: रुकें, हो सके तो छाया में, और मोटर को ठंडा होने दें।
    never:
      en: Never open a hot coolant cap, pour water on the motor or touch orange cables.
      hi: गरम कूलेंट का ढक्कन कभी न खोलें, मोटर पर पानी न डालें, न नारंगी तार छुएँ।
    meaning:
      en: The motor or its control unit has overheated. A long ghat climb, high speed, a heavy load or low coolant can cause this. Driving on can burn it out.
      hi: मोटर या उसका कंट्रोलर बहुत गरम है। वजह घाट की लंबी चढ़ाई, तेज़ रफ़्तार, भारी वज़न या कम कूलेंट हो सकती है। चलाते रहने से मोटर जल सकती है।
    steps:
      - en: Put on the parking brake and hazard lights. Wait clear of traffic while the motor cools.
        hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। मोटर ठंडी होने तक ट्रैफ़िक से हटकर रुकें।
      - en: With smoke or a burning smell, keep the bonnet shut, move far away and call 112.
        hi: धुआँ या जलने की गंध हो तो बोनट बंद रखें, काफ़ी दूर जाएँ और 112 पर फ़ोन करें।
      - en: From the side away from traffic, look for coloured liquid under the car. Do not touch it. That is a coolant leak. Clear water from the AC is normal.
        hi: जिधर ट्रैफ़िक न हो उधर से देखें कि गाड़ी के नीचे रंगीन पानी तो नहीं है। उसे न छुएँ। वह कूलेंट का लीक है। AC का साफ़ पानी टपकना सामान्य है।
      - en: No leak? Start the car once it is cool. If the lamp stays off, drive slowly and have the cooling checked today.
        hi: लीक नहीं है? ठंडी होने पर गाड़ी स्टार्ट करें। बत्ती बुझी रहे तो धीरे चलाएँ और आज ही कूलिंग चेक कराएँ।
      - en: If there is a leak, or the lamp stays on or returns, do not drive. Call the roadside helpline for a flatbed truck.
        hi: लीक हो, या बत्ती जलती रहे या फिर जल जाए, तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ।
keywords:
  names:
    [
      motor overheating,
      motor too hot,
      motor temperature,
      EV motor hot,
      drive motor overheat,
      traction motor hot,
      inverter overheating,
      controller hot,
      motor coolant,
      EV overheating,
    ]
  shapes:
    [
      motor with thermometer,
      ribbed barrel with thermometer,
      drum with thermometer,
      pump with thermometer,
      tullu pump with thermometer,
      motor with matchstick,
    ]
  messages:
    [
      motor high temperature,
      motor overheat,
      motor temperature high,
      motor coolant temperature high,
      refill inverter coolant,
    ]
  symptoms:
    [
      EV weak on climb,
      EV slowed on ghat,
      EV hot after fast driving,
      EV coolant leak,
      burning smell from motor,
    ]
  hindi: [मोटर गरम, मोटर गर्म, मोटर ओवरहीट, मोटर का तापमान, मोटर और थर्मामीटर, चढ़ाई पर मोटर गरम]
  romanHindi:
    [
      motor garam,
      motar garam,
      motor garm,
      motor heat ho gayi,
      motor ka tapman,
      motor aur thermometer,
      chadhai par motor garam,
    ]
