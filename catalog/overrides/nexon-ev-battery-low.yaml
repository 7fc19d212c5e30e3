summary:
  en: Charge above 5%? Slow down and go to the nearest working charger.
  hi: चार्ज 5% से ज़्यादा है? रफ़्तार कम करें और सबसे पास के चालू चार्जर पर जाएँ।
stopIf:
  en: the charge is 5% or less or falls suddenly, the car cannot keep up with traffic, or no charger is within range.
  hi: चार्ज 5% या उससे कम हो या अचानक गिरे, गाड़ी ट्रैफ़िक के साथ न चल पाए, या रेंज के अंदर कोई चार्जर न हो।
meaning:
  en: 'The big battery that drives the car is nearly empty. At 10% charge, the car limits its speed to 50 km/h. At 5%, the AC stops cooling. The last part of the range can go faster than the display says. A battery symbol with ! or with + and − is a different lamp: stop for that.'
  hi: 'गाड़ी चलाने वाली बड़ी बैटरी लगभग खाली है। 10% चार्ज पर रफ़्तार 50 km/h तक सीमित हो जाती है। 5% पर AC ठंडा करना बंद कर देता है। आखिरी रेंज डिस्प्ले के बताए से जल्दी खत्म हो सकती है। ! या + और − वाली बैटरी का निशान अलग बत्ती है: वह जले तो रुकें।'
steps:
  - en: Charge at 5% or less, or its last bar flashing? Do not drive on. Park safely and call the roadside helpline, unless you can charge right there.
    hi: चार्ज 5% या उससे कम है, या उसकी आखिरी पट्टी जल-बुझ रही है? आगे न चलाएँ। सुरक्षित जगह रुकें, और वहीं चार्ज न हो सके तो रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: Above 5%? Pause at a safe place and find the nearest charger. Check in its app or by phone that it works.
    hi: चार्ज 5% से ज़्यादा है? सुरक्षित जगह रुककर सबसे पास का चार्जर ढूँढें। ऐप में या फ़ोन करके पक्का करें कि वह चालू है।
  - en: Choose Eco mode and turn off the AC. Keep the lights, wipers and demister on when you need them to see.
    hi: Eco मोड चुनें और AC बंद करें। देखने के लिए ज़रूरी हों तो लाइट, वाइपर और डीफ़ॉगर चालू रखें।
  - en: Drive at a low, even speed in the left lane. Avoid overtaking and steep climbs.
    hi: बाईं लेन में कम और एक-सी रफ़्तार पर चलाएँ। ओवरटेक और खड़ी चढ़ाई से बचें।
  - en: No charger in range? Ask at a dhaba or hotel for an earthed power socket that suits your portable charger. Use no extension board.
    hi: रेंज में चार्जर नहीं है? ढाबे या होटल पर अर्थिंग वाला पावर सॉकेट माँगें, जो आपके पोर्टेबल चार्जर के लायक हो। एक्सटेंशन बोर्ड न लगाएँ।
  - en: If you cannot charge, or the charge drops to 5% on the way, park safely. Call the roadside helpline for a flatbed truck, not a rope tow.
    hi: चार्ज न कर पाएँ, या रास्ते में चार्ज 5% रह जाए, तो गाड़ी सुरक्षित जगह खड़ी करें। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ, रस्सी से न खिंचवाएँ।
