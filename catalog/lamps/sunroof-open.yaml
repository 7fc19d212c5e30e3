powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, red, white]
manualHint: Sunroof open warning
lookAlikes: [door-open]
sources:
  - General guidance. No manual in the catalog describes this lamp.
states:
  - id: sunroof-open
    severity: info
    color: amber
    name:
      en: Sunroof open
      hi: सनरूफ़ खुली है
    summary:
      en: Close the sunroof before you leave the car.
      hi: गाड़ी छोड़ने से पहले सनरूफ़ बंद करें।
    never:
      en: Never let anyone stand up through the sunroof of a moving car.
      hi: चलती गाड़ी में किसी को सनरूफ़ से बाहर निकलकर कभी खड़ा न होने दें।
    meaning:
      en: The sunroof is open or tilted up, perhaps behind a closed shade. Rain, dust or a thief can get in.
      hi: सनरूफ़ खुली है या ऊपर उठी है, चाहे उसका पर्दा बंद हो। बारिश, धूल या चोर अंदर आ सकते हैं।
    steps:
      - en: See that heads and hands are clear. With the car switched on, hold the switch until the glass is fully shut.
        hi: देख लें कि किसी का सिर या हाथ बीच में न हो। गाड़ी ऑन रखकर स्विच तब तक दबाए रखें जब तक शीशा पूरा बंद न हो जाए।
      - en: If it slides open again, park, switch off and clear leaves and grit from its rails. After a battery change it may need the reset in your manual.
        hi: वापस खुल जाए तो गाड़ी खड़ी करके बंद करें और उसकी पटरी से पत्ते और मिट्टी हटाएँ। बैटरी बदलने के बाद मैनुअल में बताया रीसेट करना पड़ सकता है।
      - en: If it will not close, park under a roof and have it repaired before it rains.
        hi: बंद ही न हो तो गाड़ी छत के नीचे खड़ी करें और बारिश से पहले ठीक कराएँ।
keywords:
  names: [sunroof, sunroof open, sun roof, moonroof, panoramic roof, skyroof, roof open, roof glass]
  shapes: [car with roof open, rectangle on car roof, car with flap on top, car with roof tilted]
  messages: [close sunroof, sunroof is open, check sunroof, moon roof opened]
  symptoms: [sunroof not closing, sunroof stuck, sunroof opens again, beep after switching off]
  hindi: [सनरूफ़, सनरूफ़ खुली, छत खुली, छत का शीशा, सनरूफ़ बंद नहीं]
  romanHindi: [sunroof khula, sanroof, chhat khuli, chat ka sheesha, sunroof band nahi]
