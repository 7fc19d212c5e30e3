powertrains: [ev]
prevalence: every-car
colors: [green, amber, blue]
manualHint: Charging indicator
lookAlikes: [ev-plug-connected, ev-charging-fault, ev-power-out, battery-charge]
states:
  - id: ev-charging
    severity: info
    color: green
    name:
      en: Charging
      hi: चार्ज हो रही है
    summary:
      en: The car is charging. Unplug it before you drive.
      hi: गाड़ी चार्ज हो रही है। चलाने से पहले प्लग निकालें।
    meaning:
      en: Power is going into the drive battery, or a timed charge is waiting to start. Blinking is normal here. Charging slows down as the battery gets full.
      hi: बड़ी बैटरी चार्ज हो रही है, या टाइमर वाली चार्जिंग शुरू होने वाली है। इसका जलना-बुझना सामान्य है। बैटरी भरने के साथ चार्जिंग धीमी हो जाती है।
    steps:
      - en: At home, use an earthed socket with no extension board. Keep the plug and the cable's box out of water.
        hi: घर पर अर्थिंग वाला सॉकेट इस्तेमाल करें, एक्सटेंशन बोर्ड नहीं। प्लग और केबल के बॉक्स को पानी से बचाएँ।
      - en: To leave, stop the charge, unlock the car, unplug and shut the flap.
        hi: निकलना हो तो चार्जिंग बंद करें, गाड़ी अनलॉक करें, प्लग निकालें और ढक्कन बंद करें।
      - en: An error message or a flashing red port light means that charging has failed. With smoke or sparks, keep away and call 112.
        hi: एरर का मैसेज आए या पोर्ट की लाल बत्ती जले-बुझे तो चार्जिंग फ़ेल हुई है। धुआँ या चिंगारी हो तो दूर रहें और 112 पर फ़ोन करें।
keywords:
  names:
    [
      EV charging,
      charging status,
      charging in progress,
      fast charging,
      slow charging,
      AC charging,
      DC charging,
      scheduled charging,
      home charging,
    ]
  shapes:
    [
      battery with plug,
      battery with lightning,
      battery filling up,
      moving battery bars,
      phone charging battery,
    ]
  messages: [charging, time to full, remaining charge time, charging complete, fully charged]
  symptoms: [fan runs while charging, charging slow near full, charge port pulsing]
  hindi: [चार्जिंग, चार्ज हो रही, चार्जिंग चालू, बैटरी और प्लग, बैटरी भर रही]
  romanHindi: [charge ho rahi, charging chalu, charjing, battery aur plug, battery bhar rahi]
