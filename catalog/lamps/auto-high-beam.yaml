powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, white, blue]
manualHint: High beam assist indicator
lookAlikes: [high-beam]
states:
  - id: auto-high-beam
    severity: info
    color: green
    name:
      en: Auto high beam
      hi: ऑटो हाई बीम
    summary:
      en: The car dips the headlights for you. Dip them yourself if it is late.
      hi: गाड़ी खुद लो बीम कर लेती है। वह देर करे, तो आप कर दें।
    meaning:
      en: A camera switches to high beam on dark, empty roads, and back to low beam when it sees other lights. A blue symbol shows while high beam is really on.
      hi: एक कैमरा अँधेरी, खाली सड़क पर हाई बीम जलाता है, और दूसरी लाइटें दिखते ही लो बीम कर देता है। हाई बीम सच में जल रही हो, तब नीला निशान दिखता है।
    steps:
      - en: Dip with the lever for people, cycles and tractors with no lights. The camera may not notice them.
        hi: पैदल लोगों, साइकिलों और बिना लाइट के ट्रैक्टरों के लिए लीवर से खुद लो बीम करें। हो सकता है कैमरा उन्हें न पकड़े।
      - en: In fog, heavy rain or on ghat bends, move the light switch from AUTO to low beam and check that this symbol goes out.
        hi: कोहरे, तेज़ बारिश या घाट के मोड़ों पर लाइट का स्विच AUTO से हटाकर लो बीम पर करें और देखें कि यह निशान बुझ गया।
      - en: If a fault message shows, work the beams by hand and have the camera checked at the next service.
        hi: खराबी का मैसेज आए, तो बीम हाथ से बदलें और अगली सर्विस में कैमरे की जाँच कराएँ।
keywords:
  names:
    [
      auto high beam,
      automatic high beam,
      high beam assist,
      HBA,
      AHB,
      auto dipper,
      light assist,
      smart beam,
      IHC,
      intelligent headlamp control,
      auto headlight,
    ]
  shapes: [headlight with A, D with A, A with lines, headlight with AUTO, jellyfish with A]
  messages: [check high beam assist system, high beam assist on, auto high beam unavailable]
  symptoms: [high beam comes on by itself, headlights dip automatically, beam keeps changing]
  hindi: [ऑटो हाई बीम, ऑटो डिपर, हेडलाइट में ए, अपने आप हाई बीम, हाई बीम असिस्ट]
  romanHindi: [auto dipar, headlight me A, apne aap high beam, khud dipper, apne aap upper dipper]
