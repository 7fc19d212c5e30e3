powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green]
manualHint: Low beam or dipped beam indicator
lookAlikes: [front-fog, high-beam, position-lamps, daytime-lamps]
states:
  - id: low-beam
    severity: info
    color: green
    name:
      en: Low beam on
      hi: लो बीम चालू
    summary:
      en: Your headlights are on, at the right setting for traffic.
      hi: हेडलाइट चालू है, और ट्रैफ़िक के लिए यही सेटिंग सही है।
    meaning:
      en: The headlights point down at the road, so they do not dazzle others. With the switch at AUTO, they also come on by themselves in tunnels and basements.
      hi: हेडलाइट की रोशनी नीचे सड़क पर पड़ रही है, इसलिए दूसरों की आँखों में नहीं लगती। स्विच AUTO पर हो, तो सुरंग और बेसमेंट में यह खुद भी जल जाती है।
    steps:
      - en: Keep low beam on from dusk to dawn, and in rain or fog by day.
        hi: शाम से सुबह तक लो बीम जलाए रखें, और दिन में बारिश या कोहरा हो तब भी।
      - en: With a full boot or back seat, lower the beams with the small numbered dial near the steering wheel, if there is one.
        hi: डिक्की या पीछे की सीट भरी हो, तो स्टीयरिंग के पास नंबरों वाली छोटी चकरी से रोशनी नीचे करें, अगर वह लगी हो।
keywords:
  names:
    [
      low beam,
      dipped beam,
      lowbeam,
      dipped headlights,
      passing beam,
      dipper,
      headlight,
      headlamp,
      headlight on,
      lower beam,
    ]
  shapes:
    [
      D with slanted lines,
      headlight pointing down,
      lines going down,
      jellyfish,
      D with lines,
      half circle with sloping rays,
      torch pointing down,
    ]
  messages: [low beam on, headlamps on]
  symptoms: [headlights came on in tunnel, headlights switch on automatically]
  hindi: [लो बीम, डिपर, हेडलाइट चालू, नीचे की रोशनी, तिरछी लकीरें, पास की रोशनी]
  romanHindi:
    [lo beam, low bim, dipar, headlight chalu, niche ki roshni, tirchi line, tirchhi lakeer]
