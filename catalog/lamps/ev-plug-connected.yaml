powertrains: [ev]
prevalence: most
colors: [red, green, blue]
manualHint: Charging cable connection indicator
lookAlikes: [ev-charging, ev-charging-fault]
states:
  - id: ev-plug-connected
    severity: stop
    color: red
    name:
      en: Cable plugged in
      hi: चार्जिंग केबल लगी है
    summary:
      en: Stay parked. Unplug the charging cable before you drive.
      hi: गाड़ी खड़ी रखें। चलाने से पहले चार्जिंग केबल निकालें।
    never:
      en: Never force the plug out or pull it by the cable.
      hi: प्लग कभी ज़बरदस्ती न निकालें, न केबल पकड़कर खींचें।
    meaning:
      en: The car senses a plug in its charging port and will not drive. While you charge this is normal, even in red.
      hi: गाड़ी को चार्जिंग पोर्ट में प्लग लगा दिख रहा है, इसलिए वह नहीं चलेगी। चार्जिंग के समय यह सामान्य है, बत्ती लाल हो तब भी।
    steps:
      - en: When you want to leave, stop the charge on the charger or in its app.
        hi: जब निकलना हो, चार्जर पर या उसके ऐप में चार्जिंग बंद करें।
      - en: Unlock the car. With dry hands, pull the plug out by its handle, then shut the port's cap and flap.
        hi: गाड़ी अनलॉक करें। सूखे हाथों से हैंडल पकड़कर प्लग निकालें, फिर पोर्ट की कैप और ढक्कन बंद करें।
      - en: Plug stuck? Lock and unlock the car again. Once charging has stopped, you can use the emergency release shown in the owner's manual.
        hi: प्लग अटक गया? गाड़ी फिर से लॉक और अनलॉक करें। चार्जिंग बंद हो जाने पर, गाड़ी के मैनुअल में दिखाया इमरजेंसी रिलीज़ इस्तेमाल कर सकते हैं।
      - en: Lit with no cable in? The port may be wet or faulty. Put nothing into it, and call the roadside helpline.
        hi: केबल नहीं लगी, फिर भी जल रही है? पोर्ट गीला या खराब हो सकता है। उसमें कुछ न डालें और रोडसाइड हेल्पलाइन पर फ़ोन करें।
keywords:
  names:
    [
      charger connected,
      charging cable connected,
      plug connected,
      plugged in,
      charging gun connected,
      gun inserted,
      charge connector,
      charging port,
    ]
  shapes:
    [
      plug,
      two pin plug,
      plug with wire,
      plug with curly cable,
      plug with tail,
      power cord,
      snake with plug,
    ]
  messages: [unplug vehicle to start, remove charging cable, disconnect charger, charging door open]
  symptoms:
    [will not move after charging, plug shown without cable, cannot select drive while plugged in]
  hindi: [प्लग, चार्जर लगा, केबल लगी, तार और प्लग, दो पिन प्लग, चार्जिंग गन]
  romanHindi: [charger laga, plug laga, cable lagi, taar aur plug, palag, gun lagi, do pin plug]
