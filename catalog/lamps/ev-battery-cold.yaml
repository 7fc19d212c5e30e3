powertrains: [ev]
prevalence: some
colors: [blue, amber]
manualHint: Battery low temperature indicator
lookAlikes: [frost-warning, ev-battery-hot]
states:
  - id: ev-battery-cold
    severity: info
    color: blue
    name:
      en: EV battery cold
      hi: EV बैटरी ठंडी
    summary:
      en: Drive gently and brake early until the battery warms up.
      hi: बैटरी गरम होने तक आराम से चलाएँ और ब्रेक पहले से लगाएँ।
    meaning:
      en: 'The drive battery is very cold, as after a winter night in the hills. Power and range are lower and charging is slower until it warms. A thermometer in place of the snowflake can mean an overheated battery: stop for that.'
      hi: 'बड़ी बैटरी बहुत ठंडी है, जैसे पहाड़ों में सर्दी की रात के बाद। गरम होने तक पावर और रेंज कम रहेगी और चार्जिंग धीमी होगी। बर्फ़ के फूल की जगह थर्मामीटर बना हो तो बैटरी ज़्यादा गरम हो सकती है: तब रुकें।'
    steps:
      - en: Use the brake pedal. The car slows less than usual when you lift your foot.
        hi: ब्रेक पेडल इस्तेमाल करें। एक्सेलरेटर छोड़ने पर गाड़ी रोज़ जितनी धीमी नहीं होगी।
      - en: Keep spare range, and charge just after a drive, while the battery is warm.
        hi: रेंज बचाकर रखें और गाड़ी चलाने के ठीक बाद चार्ज करें, जब बैटरी हल्की गरम हो।
      - en: If the car will not start or charge, or the lamp shows in warm weather, call the roadside helpline.
        hi: गाड़ी स्टार्ट या चार्ज न हो, या बत्ती गरम मौसम में जले, तो रोडसाइड हेल्पलाइन पर फ़ोन करें।
keywords:
  names:
    [
      EV battery cold,
      cold battery,
      battery low temperature,
      battery frozen,
      battery warmer,
      battery heater,
      battery preconditioning,
    ]
  shapes:
    [
      battery with snowflake,
      battery with star,
      battery with ice,
      battery with flower,
      snowflake beside battery,
    ]
  messages: [battery temperature low, low battery temperature power limited, battery warming]
  symptoms: [slow charging in winter, range drop in cold, EV weak on cold morning]
  hindi: [बैटरी ठंडी, बैटरी और बर्फ़, बैटरी पर तारा, ठंड में रेंज कम]
  romanHindi:
    [battery thandi, betri thandi, battery aur baraf, thand me range kam, sardi me charging slow]
