powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green]
manualHint: Daytime running lamp (DRL) indicator
lookAlikes: [low-beam]
states:
  - id: daytime-lamps
    severity: info
    color: green
    name:
      en: Daytime lights on
      hi: DRL चालू
    summary:
      en: Fine by day. Switch on the headlights at dusk and in rain or fog.
      hi: दिन में ठीक है। शाम होने पर और बारिश या कोहरे में हेडलाइट जलाएँ।
    meaning:
      en: The daytime running lights (DRL) come on by themselves so that others notice your car. They do not light the road, and on many cars the tail lights stay off.
      hi: दिन में जलने वाली लाइटें (DRL) खुद चालू होती हैं, ताकि आपकी गाड़ी दूसरों को दिखे। इनसे सड़क पर रोशनी नहीं होती, और कई गाड़ियों में पीछे की लाइटें बंद रहती हैं।
    steps:
      - en: Switch to low beam in poor light and in tunnels. A bright dashboard does not mean that your headlights are on.
        hi: कम रोशनी और सुरंग में लो बीम जलाएँ। मीटर में रोशनी होने का मतलब यह नहीं कि हेडलाइट जल रही है।
keywords:
  names:
    [
      DRL,
      DRLs,
      daytime running lights,
      daytime running lamps,
      day lights,
      LED DRL,
      running lights,
      day driving lights,
      eyebrow lights,
    ]
  shapes:
    [
      D with dots,
      headlight with dots,
      dotted rays,
      dotted beam,
      half circle with dots,
      sideways shower head,
    ]
  messages: [DRL on, DRL active]
  symptoms: [front LED strip always on, front lights on in daytime]
  hindi: [डीआरएल, दिन की लाइट, हेडलाइट और बिंदियाँ, आगे की एलईडी पट्टी]
  romanHindi: [din ki light, DRL chalu, headlight aur bindi, aage ki LED patti]
