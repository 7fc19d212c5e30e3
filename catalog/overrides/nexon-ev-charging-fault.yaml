steps:
  - en: Smoke, sparks, a melted plug or a burning smell? Do not touch the car or cable. Move away and call 112. Turn off the main switch only if it is safe to reach.
    hi: धुआँ, चिंगारी, पिघला प्लग या जलने की गंध है? गाड़ी या केबल न छुएँ। दूर जाकर 112 पर फ़ोन करें। मेन स्विच तक जाना सुरक्षित हो, तभी उसे बंद करें।
  - en: Only if there is no smoke, spark, melted plug or burning smell, stop the charge and switch off the supply. Unlock the car and unplug with dry hands.
    hi: धुआँ, चिंगारी, पिघला प्लग या जलने की गंध न हो, तभी चार्जिंग रोकें और बिजली का स्विच बंद करें। गाड़ी अनलॉक करें और सूखे हाथों से प्लग निकालें।
  - en: Plug stuck? Make sure that charging has stopped, then use the emergency release shown in the owner's manual.
    hi: प्लग अटक गया? पक्का करें कि चार्जिंग बंद है, फिर गाड़ी के मैनुअल में दिखाया इमरजेंसी रिलीज़ इस्तेमाल करें।
  - en: 'Plug or port wet or damaged? Do not charge: call the roadside helpline. If both are dry and undamaged, wait 5 minutes and plug in again with the parking brake on. Use no extension board.'
    hi: प्लग या पोर्ट गीला या खराब है? चार्ज न करें, रोडसाइड हेल्पलाइन को फ़ोन करें। दोनों सूखे और सही-सलामत हों तो 5 मिनट रुकें और पार्किंग ब्रेक लगाकर दोबारा प्लग लगाएँ। एक्सटेंशन बोर्ड न लगाएँ।
  - en: Fails again? Try another charger within your range. If that works, have an electrician check the first socket and its earthing.
    hi: फिर नहीं हुई? रेंज के अंदर दूसरा चार्जर आज़माएँ। वहाँ चार्ज हो जाए तो पहले वाला सॉकेट और उसकी अर्थिंग इलेक्ट्रीशियन से चेक कराएँ।
  - en: If no charger works, go to an authorised workshop today. With too little range for that, call the roadside helpline.
    hi: किसी चार्जर से चार्ज न हो तो आज ही कंपनी की वर्कशॉप जाएँ। वहाँ तक की रेंज न हो तो रोडसाइड हेल्पलाइन पर फ़ोन करें।
