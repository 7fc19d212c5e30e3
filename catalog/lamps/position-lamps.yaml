powertrains: [petrol, diesel, ev]
prevalence: most
colors: [green]
manualHint: Illumination or light ON indicator
lookAlikes: [low-beam]
states:
  - id: position-lamps
    severity: info
    color: green
    name:
      en: Parking lights on
      hi: पार्किंग लाइट चालू
    summary:
      en: The small lights are on. After dark, check that the headlights are on too.
      hi: छोटी लाइटें चालू हैं। अँधेरे में देख लें कि हेडलाइट भी जल रही है।
    meaning:
      en: The small front lights, tail lights and number plate light are on. They help others see you, but do not light the road. On most cars this symbol stays lit with the headlights too.
      hi: आगे की छोटी लाइटें, टेल लाइटें और नंबर प्लेट की लाइट चालू हैं। इनसे आप दूसरों को दिखते हैं, पर सड़क पर रोशनी नहीं होती। ज़्यादातर गाड़ियों में यह निशान हेडलाइट के साथ भी जलता है।
    steps:
      - en: To drive in the dark, turn the light switch further, to the headlight position.
        hi: अँधेरे में चलाने के लिए लाइट का स्विच आगे घुमाकर हेडलाइट पर करें।
      - en: Turn the switch to OFF or AUTO when you leave the car in a safe place. Left on overnight, these lights can drain the battery.
        hi: गाड़ी सुरक्षित जगह छोड़ते समय स्विच OFF या AUTO पर करें। रात भर जलने से ये लाइटें बैटरी डाउन कर सकती हैं।
keywords:
  names:
    [
      parking lights,
      parking lamp,
      position lamps,
      position lights,
      side lights,
      sidelights,
      tail lights on,
      tail lamp,
      illumination,
      lights on,
      small lights,
      pilot lamp,
      clearance lamp,
      city lights,
      park lights,
      marker lights,
      headlight on,
    ]
  shapes:
    [
      two headlights back to back,
      two Ds back to back,
      two bulbs facing away,
      two torches,
      rays on both sides,
      two half circles with rays,
      butterfly,
      bow tie,
      toffee,
      candy wrapper,
      two fish,
      two jellyfish,
      two eyes with lashes,
      cat whiskers,
      two speakers,
      crab,
    ]
  messages: [EDOE, 3DOE, 300E, parking lights on, turn off lights, lights left on]
  symptoms: [lights left on buzzer, display dim in daytime, tail lights stay on]
  hindi:
    [
      पार्किंग लाइट,
      छोटी लाइट,
      साइड लाइट,
      टेल लाइट,
      दो बल्ब,
      दोनों तरफ़ किरणें,
      तितली,
      टॉफ़ी,
      दो मछली,
      दो टॉर्च,
    ]
  romanHindi:
    [
      parking light chalu,
      choti light,
      chhoti light,
      do bulb,
      dono taraf kiran,
      titli,
      tofi,
      do machli,
      do machhli,
      do torch,
    ]
