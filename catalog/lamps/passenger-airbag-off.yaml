powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Passenger airbag OFF indicator
lookAlikes: [passenger-airbag-on, airbag]
sources:
  - General guidance. No manual in the catalog describes this lamp.
states:
  - id: passenger-airbag-off
    severity: info
    color: amber
    name:
      en: Passenger airbag off
      hi: सवारी का एयरबैग बंद
    summary:
      en: Switch it back on before an adult rides in the front passenger seat.
      hi: आगे की सवारी वाली सीट पर कोई बड़ा बैठे, उससे पहले इसे फिर चालू करें।
    never:
      en: Never switch it on with a rear-facing child seat in front. The airbag can kill the child.
      hi: आगे की सीट पर पीछे मुँह वाली चाइल्ड सीट लगी हो तो इसे कभी चालू न करें। एयरबैग से बच्चे की जान जा सकती है।
    meaning:
      en: The front passenger's airbag will not open in a crash. It has been switched off, or the car senses an empty seat or a child seat.
      hi: आगे की सवारी का एयरबैग टक्कर में नहीं खुलेगा। उसे बंद किया गया है, या गाड़ी को सीट खाली या उस पर चाइल्ड सीट लग रही है।
    steps:
      - en: Park and switch off, then turn the airbag switch to ON. It is often at the passenger's end of the dashboard or in the glovebox. Some cars use a screen menu instead.
        hi: गाड़ी खड़ी करके बंद करें, फिर एयरबैग का स्विच ON करें। वह अक्सर डैशबोर्ड के सवारी वाले सिरे पर या ग्लवबॉक्स में होता है। कुछ गाड़ियों में यह स्क्रीन के मेन्यू से होता है।
      - en: If there is no switch, remove any cushion or thick cover from the seat. Have the passenger sit upright, and restart the car.
        hi: स्विच न हो तो सीट से गद्दी या मोटा कवर हटाएँ। सवारी को सीधा बिठाएँ और गाड़ी दोबारा स्टार्ट करें।
      - en: If OFF stays lit with an adult in the seat, move them to the back and get it checked in a day or two. Children are always safest in the back.
        hi: बड़े के बैठने पर भी OFF जले तो उन्हें पीछे बिठाएँ और एक-दो दिन में जाँच कराएँ। बच्चे हमेशा पीछे ही सबसे सुरक्षित हैं।
keywords:
  names:
    [
      passenger airbag off,
      airbag off,
      air bag off,
      airbag disabled,
      airbag deactivated,
      airbag switch,
      airbag cut off,
      co-driver airbag off,
      PAB off,
    ]
  shapes:
    [
      person with ball crossed out,
      airbag with cross,
      airbag with 2 and OFF,
      man with balloon OFF,
      child seat crossed out,
    ]
  messages: [PASS AIR BAG OFF, OFF 2, passenger airbag deactivated, front passenger airbag off]
  symptoms: [airbag off with passenger sitting, airbag off for child seat]
  hindi: [एयरबैग बंद, पैसेंजर एयरबैग ऑफ, सवारी का एयरबैग बंद, एयरबैग पर क्रॉस]
  romanHindi:
    [
      airbag band,
      passenger airbag band,
      airbag off likha,
      bagal ki seat ka airbag band,
      airbag par cross,
    ]
