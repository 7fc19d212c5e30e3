order: 1
fuels: [petrol, diesel, ev]
name:
  en: Smoke or fire
  hi: धुआँ या आग
summary:
  en: Stop, switch off and get everyone out. Then call 112.
  hi: रुकें, गाड़ी बंद करें और सबको बाहर निकालें। फिर 112 पर फ़ोन करें।
never:
  en: Never open a smoking bonnet or go back for your things.
  hi: बोनट से धुआँ निकल रहा हो तो उसे कभी न खोलें, न सामान लेने वापस जाएँ।
steps:
  - en: Stop at the roadside at once. Unlock the doors, put on the handbrake, switch off and get everyone out.
    hi: तुरंत किनारे रुकें। दरवाज़े अनलॉक करें, हैंडब्रेक लगाएँ, गाड़ी बंद करें और सबको बाहर निकालें।
  - en: Door will not open? Move its lock by hand or try another door. If that fails, hit a corner of a side window with something hard and pointed.
    hi: दरवाज़ा नहीं खुल रहा? लॉक हाथ से खोलें या दूसरा दरवाज़ा आज़माएँ। फिर भी न खुले तो साइड के शीशे के कोने पर सख्त, नुकीली चीज़ मारें।
  - en: 'Move far away, out of the smoke and clear of traffic. Keep others back: tyres and gas cylinders can burst.'
    hi: 'धुएँ और ट्रैफ़िक से बचते हुए काफ़ी दूर जाएँ। दूसरों को भी दूर रखें: टायर और गैस सिलेंडर फट सकते हैं।'
  - en: Call 112. Say where you are, and if the car has CNG, LPG or a hybrid battery. Leave the fire to the fire brigade.
    hi: 112 पर फ़ोन करें। अपनी जगह बताएँ, और गाड़ी में CNG, LPG या हाइब्रिड बैटरी हो तो वह भी। आग बुझाना फ़ायर ब्रिगेड पर छोड़ दें।
  - en: If clothes catch fire, lie down and roll. Cool burns with clean running water. Anyone who is burnt or breathed smoke needs a doctor now.
    hi: कपड़ों में आग लगे तो ज़मीन पर लेटकर लुढ़कें। जली जगह पर साफ़ पानी डालते रहें। जो जला हो या जिसकी साँस में धुआँ गया हो, उसे तुरंत डॉक्टर को दिखाएँ।
  - en: Even if the smoke stops, do not start the car. Once everyone is safe, call the roadside helpline for a tow.
    hi: धुआँ रुक जाए तब भी गाड़ी स्टार्ट न करें। सब सुरक्षित हो जाएँ तो टो के लिए रोडसाइड हेल्पलाइन पर फ़ोन करें।
ev:
  never:
    en: Never open the bonnet or boot, fight a battery fire or go back for your things.
    hi: बोनट या डिक्की कभी न खोलें, बैटरी की आग खुद न बुझाएँ, न सामान लेने वापस जाएँ।
  steps:
    - en: Stop at the roadside at once. Unlock the doors, put on the parking brake, switch off and get everyone out.
      hi: तुरंत किनारे रुकें। दरवाज़े अनलॉक करें, पार्किंग ब्रेक लगाएँ, गाड़ी बंद करें और सबको बाहर निकालें।
    - en: Door will not open? Move its lock by hand or try another door. If that fails, hit a corner of a side window with something hard and pointed.
      hi: दरवाज़ा नहीं खुल रहा? लॉक हाथ से खोलें या दूसरा दरवाज़ा आज़माएँ। फिर भी न खुले तो साइड के शीशे के कोने पर सख्त, नुकीली चीज़ मारें।
    - en: 'Move far away, out of the smoke and clear of traffic. Keep others back: battery smoke is poisonous, and flames can shoot out sideways.'
      hi: 'धुएँ और ट्रैफ़िक से बचते हुए काफ़ी दूर जाएँ। दूसरों को भी दूर रखें: बैटरी का धुआँ ज़हरीला होता है और लपटें बगल से निकल सकती हैं।'
    - en: Call 112. Say where you are and that the car is electric. If it is charging, leave the cable alone and cut the power only at a switch far from it.
      hi: 112 पर फ़ोन करें। अपनी जगह बताएँ और कहें कि गाड़ी इलेक्ट्रिक है। चार्ज हो रही हो तो केबल न छुएँ, बिजली सिर्फ़ गाड़ी से दूर लगे स्विच से काटें।
    - en: If clothes catch fire, lie down and roll. Cool burns with clean running water. Anyone who is burnt or breathed smoke needs a doctor now.
      hi: कपड़ों में आग लगे तो ज़मीन पर लेटकर लुढ़कें। जली जगह पर साफ़ पानी डालते रहें। जो जला हो या जिसकी साँस में धुआँ गया हो, उसे तुरंत डॉक्टर को दिखाएँ।
    - en: 'Stay away even if the smoke stops: the battery can catch fire again much later. Once everyone is safe, call the roadside helpline.'
      hi: 'धुआँ रुक जाए तब भी दूर रहें: बैटरी में काफ़ी देर बाद फिर आग लग सकती है। सब सुरक्षित हो जाएँ तो रोडसाइड हेल्पलाइन पर फ़ोन करें।'
sources:
  - Mahindra BE 6 quick reference manual, February 2025, page 12-4
  - https://www.carmanualsonline.info/kia-soul-ev-2018-owners-manual/?srch=tow
keywords:
  names:
    [
      fire,
      smoke,
      car on fire,
      car fire,
      caught fire,
      flames,
      burning car,
      engine fire,
      battery fire,
      EV fire,
      CNG fire,
      electrical fire,
      short circuit,
      thermal runaway,
      blast,
      explosion,
      fire brigade,
      fire extinguisher,
    ]
  shapes: []
  messages: [fire detected, evacuate vehicle, leave vehicle immediately]
  symptoms:
    [
      smoke from bonnet,
      smoke from hood,
      smoke from engine,
      smoke from dashboard,
      smoke from AC vent,
      smoke in cabin,
      smoke under car,
      smoke from wheel,
      smoke from boot,
      smoke from battery,
      smoke while charging,
      car smoking,
      burning smell,
      burnt smell,
      burning plastic smell,
      burning wire smell,
      burning rubber smell,
      something burning,
      sparks,
      wires melting,
      popping under floor,
      trapped in burning car,
    ]
  hindi:
    [
      आग,
      धुआँ,
      धुआं,
      धुंआ,
      आग लग गई,
      गाड़ी में आग,
      गाड़ी जल रही,
      बोनट से धुआँ,
      इंजन से धुआँ,
      डैशबोर्ड से धुआँ,
      बैटरी में आग,
      जलने की बदबू,
      जलने की गंध,
      तार जलने की महक,
      लपटें,
      चिंगारी,
      शॉर्ट सर्किट,
      धमाका,
      दमकल,
    ]
  romanHindi:
    [
      aag,
      aag lag gayi,
      ag lag gai,
      gadi me aag,
      gaadi mein aag,
      gadi jal rahi,
      dhua,
      dhuan,
      dhuaan,
      dhuwa,
      dhunwa,
      bonnet se dhua,
      engine se dhuan,
      dhua nikal raha,
      battery me aag,
      jalne ki badbu,
      jalne ki smell,
      jalne ki boo,
      taar jal gaya,
      chingari,
      lapte,
      dhamaka,
      damkal,
    ]
