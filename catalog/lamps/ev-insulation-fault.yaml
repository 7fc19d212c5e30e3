powertrains: [hybrid, ev]
prevalence: some
colors: [red, amber]
manualHint: High-voltage insulation fault warning
lookAlikes: [ev-battery-fault, master-warning]
states:
  - id: ev-insulation-fault
    severity: stop
    color: red
    name:
      en: High-voltage leak
      hi: हाई-वोल्टेज करंट लीक
    summary:
      en: Risk of electric shock. Get everyone out and keep away from the car.
      hi: करंट लगने का खतरा है। सबको बाहर निकालें और गाड़ी से दूर रहें।
    never:
      en: Never open the bonnet, touch orange cables, or wash or charge the car with this fault.
      hi: इस खराबी में कभी बोनट न खोलें, नारंगी तार न छुएँ, और गाड़ी न धोएँ, न चार्ज करें।
    meaning:
      en: High-voltage current may be leaking to the body of the car. Monsoon water, a hit from below or a cable chewed by rats can cause this. A shock can kill.
      hi: हो सकता है हाई-वोल्टेज करंट गाड़ी की बॉडी में आ रहा हो। वजह बारिश का पानी, नीचे से लगी टक्कर या चूहों का काटा तार हो सकती है। करंट से जान जा सकती है।
    steps:
      - en: Put on the parking brake and hazard lights. Get everyone out, onto dry ground if you can, without touching bare metal.
        hi: पार्किंग ब्रेक लगाएँ और हैज़र्ड लाइट चालू करें। खुला लोहा छुए बिना सबको उतारें, हो सके तो सूखी ज़मीन पर।
      - en: Wait away from the car and from traffic. If it is plugged in, leave the cable alone and cut the supply at a dry main switch.
        hi: गाड़ी और ट्रैफ़िक से दूर रुकें। चार्जर लगा हो तो केबल न छुएँ, और सूखे मेन स्विच से बिजली काट दें।
      - en: Call 112 for sparks, smoke or a person who got a shock. Do not touch anyone who is still stuck to the car or a cable.
        hi: चिंगारी या धुआँ हो, या किसी को करंट लगा हो, तो 112 पर फ़ोन करें। जो अब भी गाड़ी या तार से चिपका हो उसे न छुएँ।
      - en: Call the roadside helpline and say "high-voltage insulation fault". Ask for a trained technician and a flatbed truck.
        hi: रोडसाइड हेल्पलाइन पर फ़ोन करके कहें "हाई-वोल्टेज इंसुलेशन फ़ॉल्ट"। ट्रेनिंग वाला टेक्नीशियन और फ़्लैटबेड ट्रक मँगाएँ।
      - en: Do not use the car until it is tested. The lamp may go off as the car dries, but the fault is not repaired.
        hi: जाँच होने तक गाड़ी इस्तेमाल न करें। गाड़ी सूखने पर बत्ती बुझ सकती है, पर खराबी ठीक नहीं होती।
keywords:
  names:
    [
      insulation fault,
      isolation fault,
      high voltage leak,
      current leakage,
      earth leakage,
      earthing fault,
      ground fault,
      HV insulation,
      HV isolation,
      electric shock risk,
      shock hazard,
      insulation resistance,
      high voltage danger,
    ]
  shapes:
    [
      lightning in triangle,
      bolt in triangle,
      zigzag arrow,
      zigzag in triangle,
      thunderbolt,
      lightning arrow,
      HV with bolt,
      bolt with exclamation mark,
      transformer danger board,
      440 volt,
      electric triangle,
    ]
  messages:
    [
      insulation failure,
      HV isolation fault,
      HV insulation fault,
      high voltage alert,
      high voltage leakage,
      danger high voltage,
      HV,
    ]
  symptoms:
    [
      shock from car body,
      current in car body,
      tingling on touching car,
      EV fault after rain,
      EV fault after wash,
      rat chewed HV cable,
      shock while charging,
    ]
  hindi:
    [
      करंट लीक,
      करंट लग रहा,
      बॉडी में करंट,
      बिजली का झटका,
      तिकोने में बिजली,
      त्रिकोण में बिजली,
      हाई वोल्टेज,
      इंसुलेशन खराब,
      अर्थिंग,
      आसमानी बिजली,
    ]
  romanHindi:
    [
      current lag raha,
      karant lag raha,
      body me current,
      current maar rahi,
      bijli ka jhatka,
      triangle me bijli,
      tikon me bijli,
      karant leak,
      bijli ka khatra,
    ]
