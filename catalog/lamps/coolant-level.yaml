powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red, amber]
manualHint: Low coolant level warning light
lookAlikes: [coolant-hot, washer-fluid, battery-charge, oil-level]
states:
  - id: coolant-level
    severity: stop
    color: red
    name:
      en: Coolant low
      hi: कूलेंट कम
    summary:
      en: Let the engine cool. Check the coolant before you drive on.
      hi: इंजन ठंडा होने दें। आगे चलने से पहले कूलेंट देखें।
    never:
      en: Never open the coolant or radiator cap while hot. The spray can scald you.
      hi: कूलेंट या रेडिएटर का ढक्कन गरम रहते कभी न खोलें। छींटों से आप जल सकते हैं।
    meaning:
      en: There is too little coolant, the liquid that keeps the engine cool. It may be leaking. Without it the engine can overheat, even while the temperature gauge looks normal.
      hi: इंजन को ठंडा रखने वाला कूलेंट कम है। कहीं लीक हो सकता है। इसके बिना इंजन ओवरहीट हो सकता है, चाहे टेंपरेचर की सुई ठीक दिखे।
    steps:
      - en: Switch on the hazard lights and wait clear of traffic until the engine is cool. Keep the bonnet shut while there is steam.
        hi: हैज़र्ड लाइट जलाएँ और इंजन ठंडा होने तक ट्रैफ़िक से दूर रुकें। जब तक भाप निकले, बोनट बंद रखें।
      - en: Read the level on the side of the see-through coolant tank. Keep hands off the fan, as it can start by itself.
        hi: कूलेंट की टंकी की साइड पर बाहर से ही लेवल देखें। पंखे से हाथ दूर रखें, वह अपने आप चल सकता है।
      - en: Tank empty, coloured liquid under the car, or did the engine overheat? Call the roadside helpline for a tow. Clear water dripping from the AC is normal.
        hi: टंकी खाली है, गाड़ी के नीचे रंगीन पानी है, या इंजन ओवरहीट हुआ था? टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। AC से सादा पानी टपकना आम बात है।
      - en: Only low? With the engine cool, add the coolant your manual names up to MAX or FULL. Clean water will do in an emergency.
        hi: सिर्फ़ कम है? इंजन ठंडा हो तब मैनुअल में लिखा कूलेंट MAX या FULL तक डालें। मजबूरी में साफ़ पानी चलेगा।
      - en: If the lamp goes out, drive gently to a workshop today for a leak test. Tell them if you added water. If it stays on or returns, stop and get a tow.
        hi: बत्ती बुझ जाए, तो आज ही आराम से वर्कशॉप जाकर लीक की जाँच कराएँ। पानी डाला हो तो बता दें। बत्ती जली रहे या फिर आए, तो रुकें और टो कराएँ।
    ev:
      summary:
        en: Do not drive or charge until the cooling system is checked.
        hi: कूलिंग सिस्टम की जाँच होने तक गाड़ी न चलाएँ, न चार्ज करें।
      never:
        en: Never open a hot coolant cap or touch the orange cables.
        hi: कूलेंट का गरम ढक्कन कभी न खोलें, और नारंगी तार कभी न छुएँ।
      meaning:
        en: The liquid that cools the drive battery and motor is low. They can overheat, and a leak inside the battery can cause a short circuit or fire.
        hi: बड़ी बैटरी और मोटर को ठंडा रखने वाला कूलेंट कम है। वे ओवरहीट हो सकती हैं, और बैटरी के अंदर लीक से शॉर्ट सर्किट हो सकता है या आग लग सकती है।
      steps:
        - en: Switch on the hazard lights. Get everyone out and clear of traffic.
          hi: हैज़र्ड लाइट जलाएँ। सबको उतारकर ट्रैफ़िक से दूर ले जाएँ।
        - en: If there is smoke, hissing or a sharp smell, move far away and call 112. Say that it is an electric car.
          hi: धुआँ, सूँ-सूँ की आवाज़ या तीखी गंध हो, तो काफ़ी दूर जाकर 112 पर फ़ोन करें। बताएँ कि गाड़ी इलेक्ट्रिक है।
        - en: Do not touch leaked liquid or add water. Many electric cars need a special coolant.
          hi: बहा हुआ कूलेंट न छुएँ और पानी न डालें। कई इलेक्ट्रिक गाड़ियों में खास कूलेंट पड़ता है।
        - en: Call the roadside helpline and ask for a flatbed truck. Tell them about any puddle, or any hit to the underside.
          hi: रोडसाइड हेल्पलाइन को फ़ोन करके फ़्लैटबेड ट्रक मँगाएँ। नीचे कुछ बहा हो या गाड़ी नीचे से टकराई हो, तो बताएँ।
keywords:
  names:
    [
      coolant,
      low coolant,
      coolant level,
      radiator water,
      radiator level,
      coolant tank,
      coolant bottle,
      coolant reservoir,
      expansion tank,
      antifreeze,
      coolant top up,
      battery coolant,
    ]
  shapes:
    [
      tank with wavy line,
      box with waves,
      box with water,
      tank with cap,
      radiator,
      water tank,
      container with liquid,
      bottle with waves,
      battery with waves,
      thermometer in water,
      tank with down arrow,
    ]
  messages:
    [
      check coolant,
      check coolant level,
      coolant level low,
      engine coolant low,
      top up coolant,
      add coolant,
      refill coolant,
      stop check coolant,
    ]
  symptoms:
    [
      coolant leak,
      radiator leaking,
      coolant keeps dropping,
      coolant tank empty,
      coloured liquid under car,
      coolant puddle,
      sweet smell,
      hose leaking,
      coolant below minimum,
    ]
  hindi:
    [
      कूलेंट,
      कूलेंट कम,
      कूलेंट लीक,
      कूलेंट खत्म,
      रेडिएटर का पानी,
      रेडिएटर में पानी कम,
      कूलेंट की बोतल,
      पानी की टंकी,
      डिब्बे में लहर,
      रेडिएटर लीक,
    ]
  romanHindi:
    [
      coolant kam,
      kulent,
      colent,
      coolant khatam,
      radiator ka pani,
      radiator me paani kam,
      coolant ki botal,
      pani ki tanki,
      dabbe me lehar,
      coolant tapak,
    ]
