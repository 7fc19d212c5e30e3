powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [red]
manualHint: Seat belt reminder light
lookAlikes: [rear-seat-belt, airbag]
states:
  - id: seat-belt
    severity: info
    color: red
    name:
      en: Seat belt
      hi: सीट बेल्ट
    summary:
      en: Fasten every seat belt, front and back.
      hi: आगे और पीछे, सबकी सीट बेल्ट लगाएँ।
    never:
      en: Never silence it with a dummy clip or a seat belt buckled behind you.
      hi: नकली क्लिप से या पीठ के पीछे सीट बेल्ट लगाकर इसकी आवाज़ कभी बंद न करें।
    meaning:
      en: A seat belt is not fastened. The lamp may flash and beep once the car moves. Airbags cannot protect you properly without the seat belt.
      hi: कोई सीट बेल्ट नहीं लगी है। गाड़ी चलने पर बत्ती जल-बुझ सकती है और बीप बज सकती है। सीट बेल्ट के बिना एयरबैग ठीक से नहीं बचा सकते।
    steps:
      - en: Push each buckle in until it clicks, with the strap over the shoulder. If it is your own, stop the car first.
        hi: पट्टा कंधे के ऊपर से लाकर हर बकल खट की आवाज़ तक दबाएँ। अपनी लगानी हो तो पहले गाड़ी रोकें।
      - en: Take bags off empty seats, as the car can mistake them for a person. Some cars need the rear seat belts fastened even on empty seats.
        hi: खाली सीटों से बैग हटाएँ, गाड़ी उन्हें सवारी समझ सकती है। कुछ गाड़ियों में पीछे की सीट बेल्ट खाली सीट पर भी लगानी पड़ती है।
      - en: If it stays lit with all of them locked, have the buckles checked this week. Do not use a seat whose buckle will not lock.
        hi: सब लगी होने पर भी बत्ती जले तो इसी हफ़्ते बकल जँचवाएँ। जिस सीट का बकल लॉक न हो, उस पर न बैठें।
keywords:
  names:
    [
      seat belt,
      seatbelt,
      belt,
      safety belt,
      seat belt reminder,
      seat belt alarm,
      driver seat belt,
      passenger seat belt,
      buckle,
      seat sensor,
      sit belt,
    ]
  shapes:
    [
      person with belt,
      man with belt,
      person with diagonal line,
      man with sash,
      sitting person with strap,
      man with line across chest,
      person with slash,
      man with sling bag,
      man wearing janeu,
      sitting man,
      person with cross strap,
    ]
  messages:
    [
      fasten seat belt,
      fasten seatbelt,
      buckle up,
      wear seat belt,
      driver seat belt unbuckled,
      fasten passenger seat belt,
    ]
  symptoms:
    [
      beeping while driving,
      continuous beep,
      chime when moving,
      beeps with belt on,
      bag on seat beeping,
      empty seat beeping,
      buckle not locking,
      ting ting sound,
    ]
  hindi:
    [
      सीट बेल्ट,
      सीटबेल्ट,
      बेल्ट,
      पेटी,
      बेल्ट पहना आदमी,
      बैठा आदमी,
      आदमी पर तिरछी लाइन,
      जनेऊ,
      बेल्ट की बीप,
      बेल्ट लगाने पर भी,
    ]
  romanHindi:
    [
      seet belt,
      sheet belt,
      belt lagao,
      belt nahi lagayi,
      peti,
      belt pehna aadmi,
      baitha aadmi,
      admi par tirchi line,
      janeu,
      belt ki awaz,
      tu tu awaz,
      belt lagane ke baad bhi,
    ]
