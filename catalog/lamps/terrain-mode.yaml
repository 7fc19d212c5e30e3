powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, amber, white]
manualHint: Terrain mode indicator
lookAlikes: [sport-mode, frost-warning]
states:
  - id: terrain-mode
    severity: info
    color: green
    name:
      en: Terrain mode
      hi: टेरेन मोड
    summary:
      en: A mode for slippery ground is on. On a good road, select Normal or AUTO.
      hi: फिसलन वाले रास्ते का मोड चालू है। अच्छी सड़क पर Normal या AUTO चुनें।
    meaning:
      en: The car has adjusted its power and grip control for snow, mud, sand or a wet or rough road. LOCK sends more power to the rear wheels of a 4WD car. These modes do not turn a two-wheel-drive car into a 4x4.
      hi: गाड़ी ने बर्फ़, कीचड़, रेत, गीली या खराब सड़क के हिसाब से अपनी ताकत और पकड़ का कंट्रोल बदला है। 4WD गाड़ी में LOCK पिछले पहियों को ज़्यादा ताकत देता है। इन मोड से टू-व्हील ड्राइव गाड़ी 4x4 नहीं बन जाती।
    steps:
      - en: 'Match the mode to the ground with the knob or button. Go slowly: the car still needs more room to stop on a loose or wet surface.'
        hi: 'नॉब या बटन से रास्ते के हिसाब का मोड चुनें। धीरे चलें: कच्चे या गीले रास्ते पर गाड़ी को रुकने के लिए फिर भी ज़्यादा जगह चाहिए।'
      - en: Change back once the road is firm and dry. Some of these modes reduce the protection against skids.
        hi: सड़क पक्की और सूखी मिलते ही मोड वापस बदलें। इनमें से कुछ मोड फिसलने से बचाव को कम कर देते हैं।
keywords:
  names:
    [
      terrain mode,
      snow mode,
      mud mode,
      sand mode,
      rough road mode,
      wet mode,
      off road mode,
      traction mode,
      terrain response,
      AllGrip mode,
      Selec-Terrain,
      multi terrain select,
    ]
  shapes: [car on rough ground, car on rocks, car on bumps, cactus, car with cactus, car with tree]
  messages: [SNOW, MUD, SAND, LOCK, ROCK, WET, ROUGH ROAD]
  symptoms: [turned the mode knob]
  hindi: [टेरेन मोड, स्नो मोड, कीचड़ मोड, रेत मोड, ऑफ रोड, पत्थरों पर गाड़ी]
  romanHindi: [kichad mode, keechad mode, ret mode, baraf mode, ubad khabad rasta, pathar par gadi]
