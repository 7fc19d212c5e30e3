powertrains: [petrol, diesel, ev]
prevalence: most
colors: [green]
manualHint: Front fog light indicator light
lookAlikes: [rear-fog, low-beam]
states:
  - id: front-fog
    severity: info
    color: green
    name:
      en: Front fog lamps
      hi: आगे के फ़ॉग लैंप
    summary:
      en: The front fog lamps are on. Switch them off in clear weather.
      hi: आगे के फ़ॉग लैंप चालू हैं। मौसम साफ़ हो तो बंद कर दें।
    meaning:
      en: The low lamps in the front bumper are on. They show the road edges just ahead in fog, dust or heavy rain. On a clear night they can dazzle others.
      hi: आगे के बंपर में नीचे लगी लाइटें चालू हैं। कोहरे, धूल या तेज़ बारिश में इनसे पास की सड़क के किनारे दिखते हैं। साफ़ रात में ये दूसरों की आँखों में लग सकती हैं।
    steps:
      - en: In fog, use them with low beam, not high beam. Go slowly enough to stop within the distance you can see.
        hi: कोहरे में इन्हें लो बीम के साथ जलाएँ, हाई बीम के साथ नहीं। इतना धीरे चलें कि जितनी दूर दिख रहा है, उसके अंदर रुक सकें।
      - en: To switch them off, use the ring on the light lever or the switch with this symbol.
        hi: बंद करने के लिए लाइट वाले लीवर का छल्ला घुमाएँ, या इसी निशान वाला स्विच इस्तेमाल करें।
keywords:
  names:
    [
      fog lamp,
      fog light,
      front fog lamp,
      front fog lights,
      fog,
      foglamp,
      foglight,
      fogs,
      bumper lights,
      mist lamp,
      front fog,
    ]
  shapes:
    [
      D with wavy line,
      headlight with wavy line,
      three lines crossed by wave,
      slanted lines with squiggle,
      jellyfish with line,
      jellyfish,
      rays cut by line,
      headlight facing left with wave,
      half circle with crossed lines,
      D with hash,
      torch with snake,
    ]
  messages: [front fog on, fog lamps on]
  symptoms: [lower bumper lights on, fog lamp not switching off]
  hindi: [फ़ॉग लैंप, फ़ॉग लाइट, आगे का फ़ॉग लैंप, कोहरा, कोहरे की लाइट, धुंध, बंपर की लाइट, कटी हुई लकीरें]
  romanHindi:
    [
      kohra,
      kohre ki light,
      kohara,
      kuhasa,
      dhund,
      dhundh,
      fog lemp,
      fag light,
      phog light,
      aage ka fog,
      kati hui line,
    ]
