meaning:
  en: 'The big battery that drives the car is nearly empty. At 10% charge, the car limits its speed to 50 km/h. At 5%, the AC stops cooling. The last part of the range can go faster than the display says. A battery symbol with ! or with + and − is a different lamp: stop for that.'
  hi: 'गाड़ी चलाने वाली बड़ी बैटरी लगभग खाली है। 10% चार्ज पर रफ़्तार 50 km/h तक सीमित हो जाती है। 5% पर AC ठंडा करना बंद कर देता है। आखिरी रेंज डिस्प्ले के बताए से जल्दी खत्म हो सकती है। ! या + और − वाली बैटरी का निशान अलग बत्ती है: वह जले तो रुकें।'
