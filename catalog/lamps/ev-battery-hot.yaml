powertrains: [hybrid, ev]
prevalence: some
colors: [red, amber]
manualHint: Battery high temperature warning
lookAlikes: [ev-motor-hot, ev-battery-fault, ev-battery-cold, coolant-hot, hybrid-hot]
states:
  - id: ev-battery-hot
    severity: stop
    color: red
    name:
      en: EV battery too hot
      hi: EV बैटरी बहुत गरम
    summary:
      en: Stop in the open. Get everyone out and away from the car.
      hi: खुली जगह में रुकें। सबको उतारकर गाड़ी से दूर ले जाएँ।
    never:
      en: Never charge an overheated battery or park the car in a basement.
      hi: ज़्यादा गरम बैटरी कभी चार्ज न करें, न गाड़ी बेसमेंट में खड़ी करें।
    meaning:
      en: The big battery that drives the car is too hot. The cause may be hard use on a hot day, failed cooling or a damaged cell. It can catch fire.
      hi: गाड़ी चलाने वाली बड़ी बैटरी बहुत गरम है। वजह गर्मी में ज़्यादा ज़ोर पड़ना, कूलिंग की खराबी या खराब सेल हो सकती है। इसमें आग लग सकती है।
    steps:
      - en: Put on the parking brake and hazard lights. Take everyone far from the car and clear of traffic.
        hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। सबको गाड़ी से काफ़ी दूर और ट्रैफ़िक से हटाकर ले जाएँ।
      - en: Smoke, hissing, popping or a chemical smell? Call 112 and say that it is a hybrid car. Do not go back to it.
        hi: धुआँ, सूँ-सूँ या पट-पट की आवाज़, या केमिकल की गंध है? 112 पर फ़ोन करें और बताएँ कि गाड़ी हाइब्रिड है। उसके पास वापस न जाएँ।
      - en: Even with no such sign, call the roadside helpline while the battery cools.
        hi: ऐसा कुछ न हो तब भी, बैटरी ठंडी होने के दौरान रोडसाइड हेल्पलाइन पर फ़ोन करें।
      - en: Drive again only if the warning has gone and the helpline agrees. Otherwise ask for a flatbed truck.
        hi: दोबारा तभी चलाएँ जब चेतावनी हट जाए और हेल्पलाइन हाँ कहे। वरना फ़्लैटबेड ट्रक मँगाएँ।
      - en: Have the battery cooling checked today. Its air vent, often by a seat, can get blocked by dust, bags or seat covers.
        hi: बैटरी की कूलिंग आज ही चेक कराएँ। उसकी हवा की जाली अक्सर सीट के पास होती है और धूल, बैग या सीट कवर से बंद हो सकती है।
    ev:
      steps:
        - en: Put on the parking brake and hazard lights. Take everyone far from the car and clear of traffic.
          hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। सबको गाड़ी से काफ़ी दूर और ट्रैफ़िक से हटाकर ले जाएँ।
        - en: Smoke, hissing, popping or a chemical smell? Call 112 and say that it is an electric car. Do not go back to it.
          hi: धुआँ, सूँ-सूँ या पट-पट की आवाज़, या केमिकल की गंध है? 112 पर फ़ोन करें और बताएँ कि गाड़ी इलेक्ट्रिक है। उसके पास वापस न जाएँ।
        - en: If the car is charging, stop the charge from the app or from a main switch away from the car.
          hi: गाड़ी चार्ज हो रही हो तो ऐप से, या गाड़ी से दूर लगे मेन स्विच से चार्जिंग बंद करें।
        - en: Call the roadside helpline. Drive again only if the warning has gone and they agree. Otherwise ask for a flatbed truck.
          hi: रोडसाइड हेल्पलाइन पर फ़ोन करें। दोबारा तभी चलाएँ जब चेतावनी हट जाए और वे हाँ कहें। वरना फ़्लैटबेड ट्रक मँगाएँ।
        - en: Have the battery and its cooling checked today, before the next charge. Say if it happened after fast charging.
          hi: आज ही, अगली चार्जिंग से पहले, बैटरी और उसकी कूलिंग चेक कराएँ। फ़ास्ट चार्जिंग के बाद ऐसा हुआ हो तो बताएँ।
keywords:
  names:
    [
      EV battery hot,
      battery overheating,
      battery too hot,
      battery temperature,
      HV battery temperature,
      traction battery overheating,
      battery pack hot,
      hybrid battery hot,
      thermal runaway,
      battery cooling fault,
      battery heating up,
      lithium battery hot,
      battery temp,
    ]
  shapes:
    [
      battery with thermometer,
      thermometer beside battery,
      box with thermometer,
      battery with temperature,
      battery with heat waves,
      battery with matchstick,
      battery with fever,
      battery with flame,
    ]
  messages:
    [
      battery high temperature,
      battery overheated stop vehicle,
      battery temperature high,
      power battery overheating,
      HV battery overheat,
      thermal runaway leave vehicle,
      traction battery cooling parts,
    ]
  symptoms:
    [
      hot after fast charging,
      floor feels hot,
      battery fan loud,
      chemical smell from battery,
      hissing under floor,
      popping under floor,
      charging stopped in heat,
    ]
  hindi:
    [
      बैटरी गरम,
      बैटरी गर्म,
      ईवी बैटरी गरम,
      बैटरी ओवरहीट,
      बैटरी का तापमान,
      बैटरी और थर्मामीटर,
      बैटरी तप रही,
      चार्जिंग के बाद गरम,
    ]
  romanHindi:
    [
      battery garam,
      battery garm,
      betri garam,
      ev battery garam,
      battery heat ho rahi,
      battery ka tapman,
      battery aur thermometer,
      battery tap rahi,
      charging ke baad garam,
    ]
