powertrains: [cng]
prevalence: some
colors: [amber, red]
manualHint: CNG warning light
lookAlikes: [cng-leak, cng-mode, cng-low]
states:
  - id: cng-fault
    severity: caution
    color: amber
    name:
      en: CNG fault
      hi: CNG में खराबी
    summary:
      en: Change to petrol. Get the CNG system checked today.
      hi: गाड़ी पेट्रोल पर कर लें। CNG सिस्टम की जाँच आज ही कराएँ।
    stopIf:
      en: you smell gas, hear hissing, see a leak message, or the engine cuts out on petrol too.
      hi: गैस की गंध या सूँ-सूँ की आवाज़ आए, लीक का मैसेज दिखे, या इंजन पेट्रोल पर भी बंद हो जाए।
    never:
      en: Never loosen or tighten a gas pipe yourself.
      hi: गैस का पाइप खुद कभी न खोलें, न कसें।
    meaning:
      en: The car has found a problem in the CNG system, such as a faulty sensor or valve. On some cars this lamp flashes only because the fuel lid is open. The car can usually go on with petrol.
      hi: गाड़ी को CNG सिस्टम में दिक्कत मिली है, जैसे खराब सेंसर या वाल्व। कुछ गाड़ियों में यह बत्ती सिर्फ़ फ़्यूल का ढक्कन खुला होने से जलती-बुझती है। गाड़ी आम तौर पर पेट्रोल पर चल सकती है।
    steps:
      - en: Gas smell, hissing or a leak message? Stop in the open, switch off and get everyone out. Call 112 from far away.
        hi: गैस की गंध, सूँ-सूँ की आवाज़ या लीक का मैसेज है? खुली जगह में रुकें, गाड़ी बंद करें और सबको बाहर निकालें। दूर जाकर 112 पर फ़ोन करें।
      - en: No gas smell, hissing or leak message? Press the CNG switch to change to petrol. Check that you have enough petrol.
        hi: गैस की गंध, सूँ-सूँ की आवाज़ या लीक का मैसेज नहीं है? CNG स्विच दबाकर गाड़ी पेट्रोल पर करें। देख लें कि पेट्रोल काफ़ी है।
      - en: Just filled up, or the car will not start? Park, switch off and shut the fuel cap and lid firmly. Some cars do not start with the lid open.
        hi: अभी गैस भरवाई है, या गाड़ी स्टार्ट नहीं हो रही? गाड़ी खड़ी करके बंद करें और फ़्यूल की कैप और ढक्कन ठीक से लगाएँ। ढक्कन खुला हो तो कुछ गाड़ियाँ स्टार्ट नहीं होतीं।
      - en: If the lid was not the cause, go to an authorised CNG workshop today, on petrol. A warning that clears on a restart is not repaired.
        hi: वजह ढक्कन नहीं था तो आज ही पेट्रोल पर ऑथराइज़्ड CNG वर्कशॉप जाएँ। दोबारा स्टार्ट करने पर बत्ती बुझने से खराबी ठीक नहीं होती।
      - en: Ask for a fault scan and a leak test before you fill or use gas again.
        hi: दोबारा गैस भरवाने या गैस पर चलाने से पहले स्कैनर से जाँच और लीक की जाँच कराएँ।
keywords:
  names:
    [
      CNG fault,
      CNG system fault,
      CNG malfunction,
      CNG error,
      CNG problem,
      gas kit fault,
      CNG kit problem,
      CNG pressure sensor,
      CNG reducer,
      CNG solenoid,
    ]
  shapes:
    [
      CNG with exclamation mark,
      cylinder with exclamation mark,
      gas tank with exclamation mark,
      capsule with exclamation mark,
    ]
  messages: [CNG!, check CNG system, check CNG, CNG system malfunction, CNG lid open]
  symptoms:
    [
      not switching to CNG,
      CNG not working,
      jerking on CNG,
      stalls on CNG,
      no pickup on CNG,
      not starting after CNG filling,
      goes back to petrol,
    ]
  hindi: [सीएनजी खराब, सीएनजी में खराबी, गैस किट खराब, गैस पर नहीं चल रही, गैस पर झटके, गैस नहीं उठा रही]
  romanHindi:
    [
      cng kharab,
      gas kit kharab,
      cng par nahi chal rahi,
      cng pe jhatke,
      gas nahi utha rahi,
      cng nahi le rahi,
      cng me dikkat,
    ]
