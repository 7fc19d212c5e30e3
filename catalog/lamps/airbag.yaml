powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [red, amber]
manualHint: Airbag (SRS) warning light
lookAlikes: [seat-belt, passenger-airbag-off, passenger-airbag-on]
states:
  - id: airbag
    severity: caution
    color: red
    name:
      en: Airbag fault
      hi: एयरबैग में खराबी
    summary:
      en: Everyone must wear a seat belt. Get it checked today.
      hi: सब लोग सीट बेल्ट ज़रूर लगाएँ। आज ही जाँच कराएँ।
    stopIf:
      en: you smell burning wires, water has come into the cabin, or the car has just been in a crash.
      hi: तार जलने की बू आए, गाड़ी के अंदर पानी भर गया हो, या अभी-अभी टक्कर हुई हो।
    never:
      en: Never touch the yellow airbag plugs or let anyone bypass the lamp. An airbag can burst open.
      hi: एयरबैग के पीले प्लग कभी न छेड़ें, न किसी से बत्ती बायपास कराएँ। एयरबैग अचानक खुल सकता है।
    meaning:
      en: A few seconds at start-up is normal. If it stays lit, flashes or lights as you drive, the airbags or the seat belt tighteners have a fault. They may not work in a crash or, rarely, may go off without one.
      hi: स्टार्ट करने पर कुछ सेकंड जलना ठीक है। जलती रहे, जले-बुझे या चलते में जले, तो एयरबैग या सीट बेल्ट कसने वाले सिस्टम में खराबी है। हो सकता है वे टक्कर में काम न करें या, कभी-कभार, बिना टक्कर चल जाएँ।
    steps:
      - en: Fasten every seat belt and seat children in the back. Sit upright, and not close to the steering wheel.
        hi: सबकी सीट बेल्ट लगवाएँ और बच्चों को पीछे बिठाएँ। सीधे बैठें, और स्टीयरिंग से सटकर न बैठें।
      - en: Drive gently to the maker's workshop today. Put off highway trips until it is repaired.
        hi: आराम से चलाकर आज ही कंपनी की वर्कशॉप जाएँ। ठीक होने तक हाईवे का सफ़र टाल दें।
      - en: Tell them about new seat covers, a wet floor, rats or a recent bump. Say so too if the horn or steering buttons have stopped working.
        hi: नए सीट कवर लगे हों, फ़र्श भीगा हो, चूहे हों या हाल में टक्कर लगी हो तो बताएँ। हॉर्न या स्टीयरिंग के बटन बंद हों तो वह भी बताएँ।
      - en: Ask for an airbag scan even if the lamp has gone out. Clearing the lamp does not repair the fault.
        hi: बत्ती बुझ गई हो तब भी एयरबैग का स्कैन कराएँ। सिर्फ़ बत्ती बुझा देने से खराबी ठीक नहीं होती।
keywords:
  names:
    [
      airbag,
      air bag,
      airbags,
      SRS,
      SRS airbag,
      supplemental restraint system,
      restraint system,
      pretensioner,
      airbag sensor,
      airbag module,
      clock spring,
      spiral cable,
      crash sensor,
      safety balloon,
    ]
  shapes:
    [
      person with ball,
      man with ball,
      man with balloon,
      person sitting with circle,
      seated person with big ball,
      man holding football,
      beach ball,
      ball in lap,
      ball in front of face,
      big dot in front of man,
      pregnant woman,
      man with big belly,
      man with watermelon,
      man with dhol,
      sitting man and sun,
      person with bubble,
      seat belt with ball,
      balloon,
    ]
  messages:
    [
      check airbag,
      check airbag system,
      airbag fault,
      airbag error,
      SRS airbag system malfunction,
      service airbag,
      supplemental restraint system problem,
    ]
  symptoms:
    [
      horn not working,
      steering buttons not working,
      after seat cover fitting,
      after moving seat,
      after interior cleaning,
      after accident,
      wire under seat,
      airbag did not open,
      airbag stays on,
    ]
  hindi:
    [
      एयरबैग,
      एयर बैग,
      एअरबैग,
      एसआरएस,
      आदमी और गेंद,
      आदमी के आगे गोला,
      बैठा आदमी,
      गुब्बारा,
      गोद में गेंद,
      आदमी के सामने बॉल,
      हॉर्न नहीं बज रहा,
      एयरबैग खराब,
    ]
  romanHindi:
    [
      airbeg,
      air beg,
      eyarbag,
      aadmi aur ball,
      admi ke aage gola,
      aadmi ke samne gend,
      baitha aadmi,
      gubbara,
      gubara,
      fugga,
      god me ball,
      horn nahi baj raha,
      airbag kharab,
    ]
