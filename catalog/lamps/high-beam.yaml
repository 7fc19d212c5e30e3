powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [blue]
manualHint: High beam or main beam indicator light
lookAlikes: [low-beam, auto-high-beam, headlamp-fault]
states:
  - id: high-beam
    severity: info
    color: blue
    name:
      en: High beam on
      hi: हाई बीम चालू
    summary:
      en: Dip to low beam when there is a vehicle ahead or coming towards you.
      hi: आगे कोई गाड़ी हो या सामने से आ रही हो, तो लो बीम कर लें।
    meaning:
      en: The headlights are shining far ahead. This helps on a dark, empty road, but it blinds other drivers. The lamp also lights while you flash the headlights.
      hi: हेडलाइट की रोशनी दूर तक जा रही है। अँधेरी, खाली सड़क पर यह काम की है, पर दूसरे ड्राइवरों की आँखें चौंधिया देती है। डिपर मारते समय भी यह बत्ती जलती है।
    steps:
      - en: To dip, move the headlight lever to its middle position. On some cars, pull it towards you once. The blue lamp goes out.
        hi: लो बीम के लिए हेडलाइट का लीवर बीच में करें। कुछ गाड़ियों में उसे एक बार अपनी तरफ़ खींचना होता है। नीली बत्ती बुझ जाएगी।
      - en: Use low beam on lit city roads, and in fog or heavy rain, where high beam shines back into your eyes.
        hi: शहर की रोशनी वाली सड़कों पर लो बीम रखें। कोहरे और तेज़ बारिश में भी, क्योंकि हाई बीम की चमक लौटकर आपकी आँखों में आती है।
keywords:
  names:
    [
      high beam,
      main beam,
      full beam,
      highbeam,
      hi beam,
      upper beam,
      upper,
      dipper,
      upper dipper,
      headlight,
      headlamp,
      driving beam,
      long beam,
      brights,
      pass light,
      headlight on,
    ]
  shapes:
    [
      jellyfish,
      sideways jellyfish,
      D with lines,
      D with straight lines,
      headlight with straight lines,
      five horizontal lines,
      bullet with lines,
      octopus,
      squid,
      torch,
      half circle with lines,
      shuttlecock,
      comet,
      comb,
      semicircle with rays,
      flying bullet,
    ]
  messages: [high beam on, main beam on, dip headlights]
  symptoms:
    [
      dazzling other drivers,
      oncoming cars giving dipper,
      headlight glare,
      high beam stuck,
      headlight too bright,
      high beam challan,
    ]
  hindi:
    [
      हाई बीम,
      अपर,
      डिपर,
      अपर डिपर,
      हेडलाइट,
      फ़ुल बीम,
      दूर की रोशनी,
      तेज़ रोशनी,
      सीधी लकीरें,
      जेलीफ़िश,
      टॉर्च,
      डी और लाइनें,
    ]
  romanHindi:
    [
      hai beam,
      high bim,
      hai bim,
      apar,
      dipar,
      apar dipar,
      door ki roshni,
      tez roshni,
      seedhi lakeer,
      sidhi line,
      D jaisa,
      hedlight,
    ]
