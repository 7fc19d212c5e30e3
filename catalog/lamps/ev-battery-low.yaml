powertrains: [ev]
prevalence: every-car
colors: [amber, red]
manualHint: High-voltage battery low warning
lookAlikes: [ev-battery-fault, ev-limited-power, battery-charge, low-fuel]
sources:
  - https://www.autoguidegalaxy.com/2015-kia-soul-ev-owner-s-manual/22/?srch=warning
states:
  - id: ev-battery-low
    severity: caution
    color: amber
    name:
      en: EV battery low
      hi: EV बैटरी कम
    summary:
      en: Slow down and go to the nearest working charger.
      hi: रफ़्तार कम करें और सबसे पास के चालू चार्जर पर जाएँ।
    stopIf:
      en: the car cannot keep up with traffic, the charge falls suddenly, or no charger is within range.
      hi: गाड़ी ट्रैफ़िक के साथ न चल पाए, चार्ज अचानक गिरे, या रेंज के अंदर कोई चार्जर न हो।
    never:
      en: Never drive until the battery is empty. The car can stop in traffic.
      hi: बैटरी खाली होने तक कभी न चलाएँ। गाड़ी बीच ट्रैफ़िक में रुक सकती है।
    meaning:
      en: 'The big battery that drives the car is nearly empty. The car will limit its speed and then stop. The last part of the range can go faster than the display says. A battery symbol with ! or with + and − is a different lamp: stop for that.'
      hi: 'गाड़ी चलाने वाली बड़ी बैटरी लगभग खाली है। गाड़ी पहले रफ़्तार घटाएगी, फिर रुक जाएगी। आखिर की रेंज स्क्रीन के बताए से जल्दी खत्म हो सकती है। बैटरी के साथ ! या + और − बना हो, तो वह अलग बत्ती है: तब रुकें।'
    steps:
      - en: Pause at a safe place and find the nearest charger. Check in its app or by phone that it works.
        hi: सुरक्षित जगह रुककर सबसे पास का चार्जर ढूँढें। ऐप में या फ़ोन करके पक्का करें कि वह चालू है।
      - en: Choose Eco mode and turn off the AC. Keep the lights, wipers and demister on when you need them to see.
        hi: Eco मोड चुनें और AC बंद करें। देखने के लिए ज़रूरी हों तो लाइट, वाइपर और डीफ़ॉगर चालू रखें।
      - en: Drive at a low, even speed in the left lane. Avoid overtaking and steep climbs.
        hi: बाईं लेन में कम और एक-सी रफ़्तार पर चलाएँ। ओवरटेक और खड़ी चढ़ाई से बचें।
      - en: No charger in range? Ask at a dhaba or hotel for an earthed power socket that suits your portable charger. Use no extension board.
        hi: रेंज में चार्जर नहीं है? ढाबे या होटल पर अर्थिंग वाला पावर सॉकेट माँगें, जो आपके पोर्टेबल चार्जर के लायक हो। एक्सटेंशन बोर्ड न लगाएँ।
      - en: If you cannot charge, park safely while the car still moves. Call the roadside helpline for a flatbed truck, not a rope tow.
        hi: चार्ज न कर पाएँ तो गाड़ी बंद पड़ने से पहले उसे सुरक्षित जगह खड़ी करें। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ, रस्सी से न खिंचवाएँ।
keywords:
  names:
    [
      EV battery low,
      low battery,
      low charge,
      low SOC,
      state of charge,
      low range,
      drive battery low,
      traction battery low,
      HV battery low,
      battery empty,
      battery reserve,
      needs charging,
      battery down,
    ]
  shapes:
    [
      charging station,
      charging post,
      pump with plug,
      petrol pump with plug,
      fuel pump with lightning,
      pump with bolt,
      empty battery,
      battery with one bar,
      mobile battery,
      box with wire and plug,
    ]
  messages:
    [
      charge immediately,
      low battery charge now,
      please charge,
      battery low please charge,
      low EV battery,
      SOC low,
      charge soon,
      range low,
      connect charger,
    ]
  symptoms:
    [
      running out of charge,
      range almost zero,
      range shows dashes,
      few km left,
      battery percentage low,
      no charger nearby,
      AC cut off on low charge,
      out of charge,
    ]
  hindi:
    [
      बैटरी कम,
      चार्ज कम,
      चार्ज खत्म,
      बैटरी खत्म,
      चार्जिंग खत्म,
      रेंज कम,
      खाली बैटरी,
      बैटरी लो,
      पंप और प्लग,
      चार्जिंग स्टेशन,
    ]
  romanHindi:
    [
      battery kam,
      charge kam,
      charge khatam,
      battery khatam,
      betri khatam,
      charging khatm,
      range kam,
      khali battery,
      pump aur plug,
      charge karna hai,
    ]
