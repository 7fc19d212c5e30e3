powertrains: [ev]
prevalence: most
colors: [red, amber]
manualHint: Charging fault indicator
lookAlikes: [battery-charge, ev-charging, ev-plug-connected]
sources:
  - https://www.autoguidegalaxy.com/2021-kia-niro-owners-manual/?srch=Lcd
states:
  - id: ev-charging-fault
    severity: caution
    color: red
    name:
      en: Charger fault
      hi: चार्जिंग में खराबी
    summary:
      en: Charging has failed. Stop the charge and check the plug.
      hi: चार्जिंग नहीं हो पाई। चार्जिंग बंद करें और प्लग देखें।
    stopIf:
      en: you see smoke, sparks or a melted plug, smell burning, or a red battery lamp lights while driving.
      hi: धुआँ, चिंगारी या पिघला प्लग दिखे, जलने की गंध आए, या चलती गाड़ी में बैटरी की लाल बत्ती जले।
    never:
      en: Never force the plug, touch its pins, or use a wet or damaged cable.
      hi: प्लग के साथ कभी ज़बरदस्ती न करें, उसके पिन न छुएँ, न गीली या कटी केबल लगाएँ।
    meaning:
      en: The car could not charge, or could not release the plug. The cause is often a loose plug, poor earthing, low voltage or the charger itself. A plain red battery with + and − is a different, more urgent lamp.
      hi: गाड़ी चार्ज नहीं हो पाई, या प्लग नहीं छोड़ पाई। वजह अक्सर ढीला प्लग, खराब अर्थिंग, कम वोल्टेज या खुद चार्जर होता है। + और − वाली सादी लाल बैटरी अलग बत्ती है और ज़्यादा गंभीर है।
    steps:
      - en: Smoke, sparks, a melted plug or a burning smell? Do not touch the car or cable. Move away and call 112. Turn off the main switch only if it is safe to reach.
        hi: धुआँ, चिंगारी, पिघला प्लग या जलने की गंध है? गाड़ी या केबल न छुएँ। दूर जाकर 112 पर फ़ोन करें। मेन स्विच तक जाना सुरक्षित हो, तभी उसे बंद करें।
      - en: Only if there is no smoke, spark, melted plug or burning smell, stop the charge, unlock the car and unplug with dry hands.
        hi: धुआँ, चिंगारी, पिघला प्लग या जलने की गंध न हो, तभी चार्जिंग बंद करें, गाड़ी अनलॉक करें और सूखे हाथों से प्लग निकालें।
      - en: Plug stuck? Make sure that charging has stopped, then use the emergency release shown in the owner's manual.
        hi: प्लग अटक गया? पक्का करें कि चार्जिंग बंद है, फिर गाड़ी के मैनुअल में दिखाया इमरजेंसी रिलीज़ इस्तेमाल करें।
      - en: 'Plug or port wet or damaged? Do not charge: call the roadside helpline. If both are dry and undamaged, switch the car off and plug in firmly once more. Use no extension board.'
        hi: प्लग या पोर्ट गीला या खराब है? चार्ज न करें, रोडसाइड हेल्पलाइन पर फ़ोन करें। दोनों सूखे और सही-सलामत हों तो गाड़ी बंद करके एक बार फिर प्लग ठीक से लगाएँ। एक्सटेंशन बोर्ड न लगाएँ।
      - en: Fails again? Try another charger within your range. If that works, have an electrician check the first socket and its earthing.
        hi: फिर नहीं हुई? रेंज के अंदर दूसरा चार्जर आज़माएँ। वहाँ चार्ज हो जाए तो पहले वाला सॉकेट और उसकी अर्थिंग इलेक्ट्रीशियन से चेक कराएँ।
      - en: If no charger works, go to an authorised workshop today. With too little range for that, call the roadside helpline.
        hi: किसी चार्जर से चार्ज न हो तो आज ही कंपनी की वर्कशॉप जाएँ। वहाँ तक की रेंज न हो तो रोडसाइड हेल्पलाइन पर फ़ोन करें।
keywords:
  names:
    [
      charging fault,
      charging error,
      charging fail,
      charger fault,
      charge port fault,
      onboard charger,
      OBC fault,
      fast charging error,
      DC charging error,
      slow charger error,
      wallbox fault,
      earthing error,
      gun lock fault,
    ]
  shapes:
    [
      plug with exclamation mark,
      plug with cross,
      plug with x,
      charging station with exclamation mark,
      charging post with cross,
      crossed out plug,
      charge port ring,
    ]
  messages:
    [
      charging failed,
      charge error,
      charger error,
      charging interrupted,
      charging stopped check the charger,
      check cable connection,
      connected not charging,
      unable to charge,
    ]
  symptoms:
    [
      EV not charging,
      not charging,
      charging stops midway,
      charging gun stuck,
      plug stuck,
      cable not coming out,
      MCB trips while charging,
      plug getting hot,
      socket melted,
      home charger not working,
    ]
  hindi:
    [
      चार्ज नहीं हो रही,
      चार्जिंग फ़ेल,
      चार्जिंग रुक गई,
      चार्जर खराब,
      गन फँस गई,
      प्लग अटक गया,
      प्लग पर क्रॉस,
      अर्थिंग की दिक्कत,
    ]
  romanHindi:
    [
      charge nahi ho rahi,
      charging nahi ho raha,
      charging ruk gayi,
      charger kharab,
      gun fas gayi,
      gun phans gayi,
      plug atak gaya,
      plug nahi nikal raha,
      plug garam,
    ]
