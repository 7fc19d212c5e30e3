powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [red]
manualHint: Charging system warning light
lookAlikes:
  [
    ev-battery-fault,
    ev-battery-low,
    coolant-level,
    key-battery-low,
    regen-active,
    ev-charging-fault,
  ]
states:
  - id: battery-charge
    severity: stop
    color: red
    name:
      en: 12V battery not charging
      hi: 12V बैटरी चार्ज नहीं
    summary:
      en: Do not drive on. The battery is running down and the engine could stop.
      hi: आगे न चलाएँ। बैटरी उतर रही है और इंजन बंद हो सकता है।
    never:
      en: Never touch the belt with the engine on, or drive with it broken.
      hi: इंजन चालू हो तो बेल्ट कभी न छुएँ, और बेल्ट टूटी हो तो गाड़ी कभी न चलाएँ।
    meaning:
      en: The battery is not being charged. The alternator, which charges it, or its belt may have failed. A broken belt can also overheat the engine. The lamp is normal only before you start.
      hi: बैटरी चार्ज नहीं हो रही। उसे चार्ज करने वाला अल्टरनेटर या उसकी बेल्ट खराब हो सकती है। बेल्ट टूटने से इंजन ओवरहीट भी हो सकता है। यह बत्ती सिर्फ़ स्टार्ट से पहले जले तो ठीक है।
    steps:
      - en: Switch on the hazard lights. Switch off the AC, music and chargers. Get out on the side away from traffic. If you see smoke, keep the bonnet shut, move far away and call 112.
        hi: हैज़र्ड लाइट जलाएँ। AC, म्यूज़िक और चार्जर बंद करें। जिस तरफ़ ट्रैफ़िक न हो, उधर से उतरें। धुआँ दिखे तो बोनट बंद रखें, काफ़ी दूर जाएँ और 112 पर फ़ोन करें।
      - en: 'If it is safe, see whether the rubber belt beside the engine is broken or loose. Some hybrids have none. Touch nothing: parts are hot, and the fan can start by itself.'
        hi: 'सुरक्षित हो तो देखें कि इंजन की साइड में लगी रबर की बेल्ट टूटी या ढीली तो नहीं। कुछ हाइब्रिड गाड़ियों में यह नहीं होती। कुछ न छुएँ: पुर्ज़े गरम हैं, और पंखा अपने आप चल सकता है।'
      - en: Call the roadside helpline for a mechanic or a tow. Tell them about the belt and any burning smell. Do not drive with this lamp lit, even if the belt looks fine.
        hi: मैकेनिक या टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। बेल्ट का हाल बताएँ, और जलने की गंध हो तो वह भी। यह बत्ती जली हो तो गाड़ी न चलाएँ, चाहे बेल्ट ठीक दिखे।
      - en: Will not start? Do not push-start. Jump start only if they agree, and never with a swollen or leaking battery or a gas, fuel or burning smell. It does not repair the charging.
        hi: स्टार्ट नहीं हो रही? धक्के से स्टार्ट न करें। वे हाँ कहें तभी जंप स्टार्ट करें। बैटरी फूली हो या रिस रही हो, या गैस, पेट्रोल-डीज़ल या जलने की गंध आए, तो जंप स्टार्ट कभी न करें। उससे चार्जिंग ठीक नहीं होती।
      - en: Have the alternator, belt and wiring tested today, before you buy a battery. A lamp that goes out on a restart does not mean the fault is repaired.
        hi: नई बैटरी लेने से पहले आज ही अल्टरनेटर, बेल्ट और वायरिंग की जाँच कराएँ। दोबारा स्टार्ट करने पर बत्ती बुझने का मतलब यह नहीं कि खराबी ठीक हो गई।
    ev:
      summary:
        en: Do not drive on. The 12V battery is running down and the car could shut down.
        hi: आगे न चलाएँ। 12V बैटरी उतर रही है और गाड़ी बंद हो सकती है।
      never:
        en: Never touch the orange cables. They carry high voltage.
        hi: नारंगी तार कभी न छुएँ। उनमें हाई वोल्टेज होता है।
      meaning:
        en: The small battery that runs the controls, lights and power steering is not charging. The car can stop even with a full drive battery. The lamp is normal only before READY shows.
        hi: कंट्रोल, लाइटें और पावर स्टीयरिंग चलाने वाली छोटी बैटरी चार्ज नहीं हो रही। बड़ी बैटरी फ़ुल हो तब भी गाड़ी रुक सकती है। यह बत्ती सिर्फ़ READY आने से पहले जले तो ठीक है।
      steps:
        - en: Switch on the hazard lights and apply the parking brake. Unplug phone chargers and other gadgets.
          hi: हैज़र्ड लाइट जलाएँ और पार्किंग ब्रेक लगाएँ। फ़ोन चार्जर और दूसरे गैजेट निकाल दें।
        - en: Take everyone and the key out, and stand clear of traffic. The locks and windows may stop working.
          hi: सबको उतारें, चाबी साथ लें और ट्रैफ़िक से दूर खड़े हों। लॉक और शीशे काम करना बंद कर सकते हैं।
        - en: Call the roadside helpline. Say that the 12V battery of an electric car is not charging. If it must be moved, ask for a flatbed truck.
          hi: रोडसाइड हेल्पलाइन को फ़ोन करें। बताएँ कि इलेक्ट्रिक गाड़ी की 12V बैटरी चार्ज नहीं हो रही। गाड़ी ले जानी पड़े तो फ़्लैटबेड ट्रक मँगाएँ।
        - en: If the car will not switch on, tell the helpline. Do not jump start it, as some makers forbid this. Do not drive if the lamp stays on with READY.
          hi: गाड़ी ऑन न हो, तो हेल्पलाइन को बताएँ। जंप स्टार्ट न करें, क्योंकि कुछ कंपनियाँ इसे मना करती हैं। READY के साथ भी बत्ती जली रहे, तो गाड़ी न चलाएँ।
        - en: Even if the lamp goes out, have the 12V battery and its charger (the DC-DC converter) tested today.
          hi: बत्ती बुझ जाए तब भी आज ही 12V बैटरी और उसके चार्जर (DC-DC कन्वर्टर) की जाँच कराएँ।
keywords:
  names:
    [
      battery,
      battery not charging,
      charging system,
      battery charge,
      alternator,
      dynamo,
      12V battery,
      12 volt,
      auxiliary battery,
      aux battery,
      LV battery,
      fan belt,
      alternator belt,
      low voltage,
      DC-DC converter,
    ]
  shapes:
    [
      box with plus and minus,
      plus minus,
      rectangle with plus minus,
      positive negative,
      car battery,
      box with two terminals,
      lego brick,
      lego block,
      robot face,
      winking robot,
      suitcase with plus minus,
      toolbox,
      inverter battery,
    ]
  messages:
    [
      + -,
      '- +',
      '[- +]',
      check charging system,
      charging system malfunction,
      battery charging fault,
      LV battery charging,
      12V battery low,
      low battery,
      battery discharge,
      alternator fault,
      check battery,
    ]
  symptoms:
    [
      battery dead,
      battery down,
      battery weak,
      battery draining,
      car not starting,
      clicking when starting,
      self not working,
      headlights dim,
      dashboard flickering,
      belt squealing,
      belt broken,
      jump start,
    ]
  hindi:
    [
      बैटरी,
      बैट्री,
      बैटरी चार्ज नहीं हो रही,
      बैटरी डाउन,
      बैटरी बैठ गई,
      बैटरी खत्म,
      प्लस माइनस,
      प्लस माइनस डिब्बा,
      जोड़ घटाव,
      अल्टरनेटर,
      डायनेमो,
      बेल्ट टूट गई,
      सेल्फ़ नहीं लग रहा,
      गाड़ी स्टार्ट नहीं,
    ]
  romanHindi:
    [
      betri,
      batri,
      baitri,
      battry,
      battery charge nahi,
      battery baith gayi,
      battery utar gayi,
      battery khatam,
      plus minus dabba,
      plus minus dibba,
      jod ghatav,
      belt toot gayi,
      self nahi le rahi,
      self nahi lag,
      gadi start nahi,
      dhakka start,
    ]
