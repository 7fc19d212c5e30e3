meaning:
  en: Look at the light at the charge port. Flashing red means a charging error. Flashing yellow means that the plug is stuck. Steady red only means that the charge is below 10%. A red battery with + and − on the dashboard is a different, more urgent lamp.
  hi: चार्जिंग पोर्ट की बत्ती देखें। लाल जले-बुझे, तो चार्जिंग में गड़बड़ी है। पीली जले-बुझे, तो प्लग फँसा है। लाल लगातार जले, तो बस चार्ज 10% से कम है। डैशबोर्ड पर + और − वाली लाल बैटरी अलग और ज़्यादा गंभीर बत्ती है।
steps:
  - en: Smoke, sparks, a melted plug or a burning smell? Do not touch the car or cable. Move away and call 112. Turn off the main switch only if it is safe to reach.
    hi: धुआँ, चिंगारी, पिघला प्लग या जलने की गंध है? गाड़ी या केबल न छुएँ। दूर जाकर 112 पर फ़ोन करें। मेन स्विच तक जाना सुरक्षित हो, तभी उसे बंद करें।
  - en: Only if there is no smoke, spark, melted plug or burning smell, stop the charge, unlock the car and unplug with dry hands.
    hi: धुआँ, चिंगारी, पिघला प्लग या जलने की गंध न हो, तभी चार्जिंग बंद करें, गाड़ी अनलॉक करें और सूखे हाथों से प्लग निकालें।
  - en: Plug stuck? Make sure that charging has stopped. Take off the cover in the left side of the boot and pull the release cable with the black handle. Then ease the plug out.
    hi: प्लग फँसा है? पक्का करें कि चार्जिंग रुक चुकी है। डिक्की में बाईं तरफ़ का कवर हटाएँ और काले हैंडल वाली रिलीज़ केबल खींचें। फिर आराम से प्लग निकालें।
  - en: 'Plug or port wet or damaged? Do not charge: call the roadside helpline. If both are dry and undamaged, switch the car off and plug in firmly once more. Use no extension board.'
    hi: प्लग या पोर्ट गीला या खराब है? चार्ज न करें, रोडसाइड हेल्पलाइन पर फ़ोन करें। दोनों सूखे और सही-सलामत हों तो गाड़ी बंद करके एक बार फिर प्लग ठीक से लगाएँ। एक्सटेंशन बोर्ड न लगाएँ।
  - en: Fails again? Try another charger within your range. If that works, have an electrician check the first socket and its earthing.
    hi: फिर नहीं हुई? रेंज के अंदर दूसरा चार्जर आज़माएँ। वहाँ चार्ज हो जाए तो पहले वाला सॉकेट और उसकी अर्थिंग इलेक्ट्रीशियन से चेक कराएँ।
  - en: If no charger works, go to an authorised workshop today. With too little range for that, call the roadside helpline.
    hi: किसी चार्जर से चार्ज न हो तो आज ही कंपनी की वर्कशॉप जाएँ। वहाँ तक की रेंज न हो तो रोडसाइड हेल्पलाइन पर फ़ोन करें।
