powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Low washer fluid warning light
lookAlikes: [auto-wipers, front-demister, coolant-level, def-low]
states:
  - id: washer-fluid
    severity: info
    color: amber
    name:
      en: Washer fluid low
      hi: वाइपर का पानी कम
    summary:
      en: Fill the windscreen washer tank at your next stop.
      hi: अगली बार रुकने पर वाइपर के पानी की टंकी भर लें।
    never:
      en: Never open the coolant cap by mistake. Hot coolant can spray out and burn you.
      hi: गलती से भी कूलेंट का ढक्कन कभी न खोलें। गरम कूलेंट उछलकर आपको जला सकता है।
    meaning:
      en: The water that sprays on the windscreen is running out. This does not harm the car, but you will need it to clear dust and monsoon mud.
      hi: आगे के शीशे पर छिड़कने वाला पानी खत्म हो रहा है। इससे गाड़ी को नुकसान नहीं, पर धूल और बरसात का कीचड़ हटाने के लिए इसकी ज़रूरत पड़ेगी।
    steps:
      - en: With the car off, open the bonnet and find the cap with this same windscreen symbol. Go by the symbol, not the cap's colour.
        hi: गाड़ी बंद करके बोनट खोलें और इसी शीशे के निशान वाला ढक्कन ढूँढें। निशान से पहचानें, ढक्कन के रंग से नहीं।
      - en: 'Fill it with clean water and car washer fluid. Do not use detergent: it can block the jets and mark the paint.'
        hi: 'उसमें साफ़ पानी और गाड़ी का वॉशर लिक्विड भरें। डिटर्जेंट न डालें: उससे नोज़ल बंद हो सकते हैं और पेंट पर दाग पड़ सकते हैं।'
      - en: Until then, do not keep trying the spray if nothing comes out. Running dry can burn out its pump.
        hi: तब तक, पानी न निकले तो बार-बार स्प्रे न चलाएँ। सूखा चलने से उसकी मोटर जल सकती है।
keywords:
  names:
    [
      washer fluid,
      wiper water,
      wiper fluid,
      windscreen washer,
      windshield washer,
      screenwash,
      washer tank,
      wiper tank,
    ]
  shapes:
    [
      fountain,
      windscreen with spray,
      water spray,
      sprinkler,
      whale spout,
      palm tree,
      fan shape with dotted lines,
      window with fountain,
    ]
  messages: [low washer fluid, top up washer fluid, refill washer fluid, washer level low]
  symptoms: [no water from wiper, spray not working, water not coming on glass]
  hindi: [वाइपर का पानी, फव्वारा, शीशे पर फुहार, वॉशर टंकी, शीशा धोने का पानी, पिचकारी]
  romanHindi:
    [
      wiper ka pani,
      viper ka paani,
      fawara,
      favvara,
      phuwara,
      fuhara,
      sheesha dhone ka pani,
      pichkari,
    ]
