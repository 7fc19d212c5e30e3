order: 4
fuels: [petrol, diesel, ev]
name:
  en: Stalled in flood water
  hi: गाड़ी पानी में बंद हो गई
summary:
  en: Do not restart. If the water is rising, get everyone out now.
  hi: दोबारा स्टार्ट न करें। पानी बढ़ रहा हो तो सबको तुरंत बाहर निकालें।
never:
  en: Never restart or push-start a flooded engine. One try can destroy it.
  hi: पानी में बंद हुआ इंजन सेल्फ़ या धक्के से कभी स्टार्ट न करें। एक कोशिश में ही वह बर्बाद हो सकता है।
steps:
  - en: 'Do not restart the engine. Undo the seat belts, open the windows and unlock the doors now, before the power fails. Then switch off: some cars restart by themselves.'
    hi: 'इंजन दोबारा स्टार्ट न करें। गाड़ी की बिजली जाने से पहले, अभी सीट बेल्ट खोलें, शीशे नीचे करें और दरवाज़े अनलॉक करें। फिर इग्निशन बंद करें: कुछ गाड़ियाँ अपने आप स्टार्ट हो जाती हैं।'
  - en: Water rising or coming in? Get everyone out now, children first. In deep water, or if a door is stuck, use a side window. If it will not open, hit its corner with a hard, pointed thing.
    hi: पानी बढ़ रहा है या अंदर आ रहा है? सबको तुरंत निकालें, पहले बच्चों को। पानी गहरा हो या दरवाज़ा न खुले, तो साइड की खिड़की से निकलें। शीशा न खुले तो उसके कोने पर सख्त, नुकीली चीज़ मारें।
  - en: In deep or fast water, climb onto the car's roof. In shallow, still water, switch off and walk to high ground, away from electric poles, wires and open drains.
    hi: पानी गहरा या तेज़ हो तो गाड़ी की छत पर चढ़ें। पानी कम और ठहरा हो तो गाड़ी बंद करके ऊँची जगह जाएँ, बिजली के खंभों, तारों और खुले नालों से बचते हुए।
  - en: Once you are out, call 112 if the water is rising or anyone is stranded or hurt. If you cannot get out, call at once.
    hi: बाहर आने पर, पानी बढ़ रहा हो या कोई फँसा या घायल हो तो 112 पर फ़ोन करें। बाहर न निकल पाएँ तो तुरंत फ़ोन करें।
  - en: When everyone is safe, call the roadside helpline for a tow. Do not go back into the water for the car or your things.
    hi: सब सुरक्षित हो जाएँ तो टो के लिए रोडसाइड हेल्पलाइन पर फ़ोन करें। गाड़ी या सामान के लिए पानी में वापस न जाएँ।
  - en: Let no one start it until a workshop has checked for water in the engine. From a safe place, take photos for your insurer.
    hi: जब तक वर्कशॉप इंजन में पानी की जाँच न कर ले, किसी को स्टार्ट न करने दें। बीमा के लिए सुरक्षित जगह से फ़ोटो ले लें।
ev:
  never:
    en: Never start or charge a flooded car, or touch its orange cables or charging port.
    hi: पानी में डूबी गाड़ी कभी स्टार्ट या चार्ज न करें, न उसके नारंगी तार या चार्जिंग पोर्ट छुएँ।
  steps:
    - en: Do not restart the car. Undo the seat belts, open the windows and unlock the doors now, before the power fails.
      hi: गाड़ी दोबारा स्टार्ट न करें। गाड़ी की बिजली जाने से पहले, अभी सीट बेल्ट खोलें, शीशे नीचे करें और दरवाज़े अनलॉक करें।
    - en: Water rising or coming in? Get everyone out now, children first. In deep water, or if a door is stuck, use a side window. If it will not open, hit its corner with a hard, pointed thing.
      hi: पानी बढ़ रहा है या अंदर आ रहा है? सबको तुरंत निकालें, पहले बच्चों को। पानी गहरा हो या दरवाज़ा न खुले, तो साइड की खिड़की से निकलें। शीशा न खुले तो उसके कोने पर सख्त, नुकीली चीज़ मारें।
    - en: In deep or fast water, climb onto the car's roof. In shallow, still water, switch off and walk to high ground, away from electric poles, wires and open drains.
      hi: पानी गहरा या तेज़ हो तो गाड़ी की छत पर चढ़ें। पानी कम और ठहरा हो तो गाड़ी बंद करके ऊँची जगह जाएँ, बिजली के खंभों, तारों और खुले नालों से बचते हुए।
    - en: Once out, call 112 if the water is rising, anyone is stranded or hurt, or the car smokes or hisses. Say that it is electric. If you cannot get out, call at once.
      hi: बाहर आने पर, पानी बढ़े, कोई फँसा या घायल हो, या गाड़ी से धुआँ या सूँ-सूँ की आवाज़ आए तो 112 पर फ़ोन करें। बताएँ कि गाड़ी इलेक्ट्रिक है। बाहर न निकल पाएँ तो तुरंत फ़ोन करें।
    - en: When everyone is safe, call the roadside helpline for a flatbed truck. Do not go back into the water for the car or your things.
      hi: सब सुरक्षित हो जाएँ तो रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ। गाड़ी या सामान के लिए पानी में वापस न जाएँ।
    - en: Until a workshop tests it, have the car kept in the open, far from buildings and other cars. A flooded battery can catch fire days later.
      hi: वर्कशॉप की जाँच होने तक गाड़ी खुले में, इमारतों और दूसरी गाड़ियों से दूर रखवाएँ। पानी में डूबी बैटरी में कई दिन बाद भी आग लग सकती है।
sources:
  - https://www.carmanualsonline.info/kia-soul-ev-2018-owners-manual/?srch=tow
keywords:
  names:
    [
      flood,
      flood water,
      flooded car,
      stalled in water,
      waterlogging,
      water logging,
      waterlogged road,
      hydrolock,
      hydrostatic lock,
      submerged car,
      drowned car,
      sinking car,
      flooded underpass,
      flooded basement,
      flash flood,
      monsoon water,
      water wading,
    ]
  shapes: []
  messages: []
  symptoms:
    [
      car stopped in water,
      car stuck in water,
      engine died in water,
      engine stopped in puddle,
      not starting after deep water,
      water entered engine,
      water in silencer,
      water in air filter,
      water inside car,
      water coming in,
      water rising,
      water up to bonnet,
      car floating,
      swept away,
      trapped in water,
      doors not opening in water,
      EV in water,
      battery under water,
      stuck in rain water,
    ]
  hindi:
    [
      बाढ़,
      पानी में बंद,
      गाड़ी पानी में फँसी,
      गाड़ी डूब गई,
      गाड़ी में पानी,
      इंजन में पानी,
      साइलेंसर में पानी,
      पानी भर गया,
      पानी घुस गया,
      जलभराव,
      बारिश का पानी,
      अंडरपास में पानी,
      बेसमेंट में पानी,
      गाड़ी बह रही,
      गहरा पानी,
    ]
  romanHindi:
    [
      baadh,
      badh ka pani,
      baarh,
      pani me band,
      paani mein band,
      gadi pani me fas gayi,
      gaadi paani mein phans gayi,
      gadi doob gayi,
      gadi dub gai,
      gadi me pani,
      engine me pani,
      silencer me pani,
      pani bhar gaya,
      pani ghus gaya,
      jalbharav,
      barish ka pani,
      underpass me pani,
      basement me pani,
      gadi beh rahi,
      gehra pani,
    ]
