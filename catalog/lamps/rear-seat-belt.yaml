powertrains: [petrol, diesel, ev]
prevalence: most
colors: [red, green, white]
manualHint: Rear seat belt reminder light
lookAlikes: [seat-belt]
sources:
  - "Reminder on empty seats: Maruti Suzuki Ciaz owner's manual, page 2-84."
states:
  - id: rear-seat-belt
    severity: info
    color: red
    name:
      en: Rear seat belt
      hi: पीछे की सीट बेल्ट
    summary:
      en: Ask everyone in the back to fasten their seat belt.
      hi: पीछे बैठे सब लोगों से सीट बेल्ट लगाने को कहें।
    meaning:
      en: Each small figure is a rear seat, and red usually marks an open seat belt. In a crash, a passenger without one is thrown into the people in front.
      hi: हर छोटी आकृति पीछे की एक सीट है, और लाल का मतलब अक्सर खुली सीट बेल्ट होता है। टक्कर में बिना सीट बेल्ट की सवारी आगे वालों से जा टकराती है।
    steps:
      - en: 'Click each seat belt into its own buckle: the middle one is easy to mix up. Put small children in a child seat, not on a lap.'
        hi: 'हर सीट बेल्ट उसी के बकल में लगाएँ: बीच वाले में अक्सर गड़बड़ होती है। छोटे बच्चों को चाइल्ड सीट में बिठाएँ, गोद में नहीं।'
      - en: Beeping with nobody in the back? Take bags off the seat. Some cars cannot sense an empty seat, so fasten those seat belts too.
        hi: पीछे कोई नहीं है, फिर भी बीप बज रही है? सीट से बैग हटाएँ। कुछ गाड़ियाँ खाली सीट नहीं पहचानतीं, इसलिए उनकी सीट बेल्ट भी लगा दें।
keywords:
  names:
    [
      rear seat belt,
      back seat belt,
      rear seatbelt,
      rear belt reminder,
      second row seat belt,
      rear passenger belt,
      middle seat belt,
    ]
  shapes:
    [
      three people,
      three small men,
      three persons with belts,
      row of figures,
      3 people,
      three seats,
      three seat belts,
      seats with crosses,
    ]
  messages: [REAR, fasten rear seat belts, rear seat belt not fastened, RL RC RR]
  symptoms:
    [beeping with nobody in back, back seat beeping, empty rear seat alarm, bag on back seat]
  hindi: [पीछे की सीट बेल्ट, पिछली सीट की बेल्ट, तीन आदमी, तीन लोग, पीछे की सीट की बीप]
  romanHindi:
    [
      peeche ki seat belt,
      piche ki belt,
      pichli seat belt,
      teen aadmi,
      tin admi,
      teen log,
      piche koi nahi phir bhi beep,
    ]
