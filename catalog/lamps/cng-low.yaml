powertrains: [cng]
prevalence: most
colors: [amber, red]
manualHint: Low fuel level warning light (CNG)
lookAlikes: [low-fuel, cng-mode, cng-leak]
states:
  - id: cng-low
    severity: caution
    color: amber
    name:
      en: CNG low
      hi: CNG कम
    summary:
      en: Check that you have petrol. Fill CNG at the next station.
      hi: देख लें कि पेट्रोल है। अगले पंप पर CNG भरवाएँ।
    stopIf:
      en: you smell gas, hear hissing, or the gas level has dropped much faster than usual.
      hi: गैस की गंध या सूँ-सूँ की आवाज़ आए, या गैस रोज़ के मुकाबले बहुत तेज़ी से घटी हो।
    meaning:
      en: The gas in the cylinder is nearly finished. Most cars then change to petrol by themselves, but only if the petrol tank has enough.
      hi: सिलेंडर में गैस लगभग खत्म है। इसके बाद ज़्यादातर गाड़ियाँ खुद पेट्रोल पर आ जाती हैं, पर तभी जब टंकी में काफ़ी पेट्रोल हो।
    steps:
      - en: Gas smell, hissing or a sudden drop in gas? Stop in the open, switch off and get everyone out. From far away, call 112 for a smell or hissing, or else the roadside helpline.
        hi: गैस की गंध या सूँ-सूँ की आवाज़ है, या गैस अचानक घटी है? खुली जगह में रुकें, गाड़ी बंद करें और सबको बाहर निकालें। दूर जाकर, गंध या आवाज़ हो तो 112 पर, वरना रोडसाइड हेल्पलाइन पर फ़ोन करें।
      - en: No gas smell, hissing or sudden drop? Look at the petrol gauge. If that is low too, go to the nearest petrol pump now.
        hi: गैस की गंध या सूँ-सूँ की आवाज़ नहीं है, और गैस अचानक नहीं घटी? पेट्रोल का मीटर देखें। वह भी कम है तो अभी सबसे पास के पेट्रोल पंप पर जाएँ।
      - en: Change to petrol before you overtake or climb a ghat road. The engine can jerk as the gas runs out.
        hi: ओवरटेक करने या घाट चढ़ने से पहले गाड़ी पेट्रोल पर कर लें। गैस खत्म होते समय इंजन झटका दे सकता है।
      - en: At the CNG station, switch off and get everyone out before filling. Shut the fuel lid fully afterwards.
        hi: CNG पंप पर गैस भरवाने से पहले गाड़ी बंद करें और सबको उतार दें। बाद में फ़्यूल का ढक्कन पूरा बंद करें।
      - en: Still lit after a full fill? Drive on petrol, and have a CNG workshop check the gauge and test for leaks today.
        hi: पूरी गैस भरवाने पर भी जल रही है? पेट्रोल पर चलाएँ और आज ही CNG वर्कशॉप में मीटर और लीक की जाँच कराएँ।
keywords:
  names:
    [
      CNG low,
      low CNG,
      low gas,
      CNG empty,
      CNG reserve,
      CNG level,
      CNG gauge,
      gas level,
      cylinder empty,
      CNG refill,
    ]
  shapes:
    [
      pump with CNG,
      fuel pump marked CNG,
      CNG pump,
      last CNG bar,
      one bar on gas gauge,
      last dot on CNG switch,
    ]
  messages: [CNG low fuel, low CNG level, refill CNG, low fuel CNG]
  symptoms: [gas finished, CNG running out, out of CNG, CNG over, changed to petrol by itself]
  hindi: [सीएनजी कम, गैस कम, गैस खत्म, सीएनजी खत्म, सिलेंडर खाली, गैस का काँटा, आखिरी डंडी]
  romanHindi:
    [
      cng kam,
      gas kam,
      gas khatam,
      cng khatam,
      cng khatm,
      cylinder khali,
      gas ka kanta,
      aakhri dandi,
    ]
