powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, green]
manualHint: Passenger airbag ON indicator
lookAlikes: [airbag, passenger-airbag-off]
sources:
  - General guidance. No manual in the catalog describes this lamp.
states:
  - id: passenger-airbag-on
    severity: info
    color: amber
    name:
      en: Passenger airbag on
      hi: सवारी का एयरबैग चालू
    summary:
      en: The passenger airbag is active. Seat children in the back.
      hi: सवारी का एयरबैग चालू है। बच्चों को पीछे बिठाएँ।
    never:
      en: Never carry a child on a lap or in a rear-facing seat in front. The airbag can kill them.
      hi: आगे बच्चे को गोद में या पीछे मुँह वाली चाइल्ड सीट में कभी न बिठाएँ। एयरबैग से उसकी जान जा सकती है।
    meaning:
      en: The front passenger's airbag is ready to open in a crash. This is not a fault. In many cars the lamp goes out a little while after you start.
      hi: आगे की सवारी का एयरबैग टक्कर में खुलने के लिए तैयार है। यह खराबी नहीं है। कई गाड़ियों में यह बत्ती स्टार्ट करने के थोड़ी देर बाद बुझ जाती है।
    steps:
      - en: Have the passenger wear the seat belt and sit well back, with feet off the dashboard.
        hi: सवारी से कहें कि सीट बेल्ट लगाएँ, पीछे टिककर बैठें और पैर डैशबोर्ड पर न रखें।
      - en: Keep idols, perfume bottles and phone holders off the airbag cover. The airbag would throw them at the passenger.
        hi: एयरबैग के कवर पर मूर्ति, परफ़्यूम की शीशी या फ़ोन होल्डर न रखें। एयरबैग खुलने पर वे उछलकर सवारी को लगेंगे।
keywords:
  names:
    [
      passenger airbag on,
      passenger airbag,
      passenger air bag,
      passenger airbag active,
      airbag enabled,
      co-driver airbag,
      PAB on,
      front passenger airbag,
    ]
  shapes: [person with ball and 2, airbag with 2, airbag with number two, man with balloon and 2]
  messages: [PASS AIR BAG ON, ON 2, passenger airbag activated, passenger airbag enabled]
  symptoms: [airbag near mirror, airbag on roof console, child in front seat, baby seat in front]
  hindi: [एयरबैग चालू, पैसेंजर एयरबैग ऑन, सवारी का एयरबैग]
  romanHindi: [airbag chalu, passenger airbag chalu, airbag on likha, bagal ki seat ka airbag]
