powertrains: [mild-hybrid, hybrid, ev]
prevalence: most
colors: [green, white, blue]
manualHint: Deceleration energy regenerating indicator
lookAlikes: [battery-charge, regen-limited]
states:
  - id: regen-active
    severity: info
    color: green
    name:
      en: Energy recovery
      hi: रीजेन चालू
    summary:
      en: The car is charging its battery as it slows. This is normal.
      hi: गाड़ी धीमी होते हुए बैटरी चार्ज कर रही है। यह सामान्य है।
    meaning:
      en: 'When you lift your foot or brake, the car turns some of its speed into charge. This is called regen. A red battery with + and − is a different lamp: stop for that one.'
      hi: 'एक्सेलरेटर छोड़ने या ब्रेक लगाने पर गाड़ी अपनी कुछ रफ़्तार को चार्ज में बदलती है। इसे रीजेन कहते हैं। + और − वाली लाल बैटरी अलग बत्ती है: वह जले तो रुकें।'
    steps:
      - en: Lift your foot early before signals and speed breakers to get more charge back.
        hi: सिग्नल और स्पीड ब्रेकर से काफ़ी पहले एक्सेलरेटर छोड़ें, ताकि ज़्यादा चार्ज वापस मिले।
      - en: Stay ready to use the brake pedal. Regen is weaker when the battery is full.
        hi: ब्रेक पेडल दबाने को तैयार रहें। बैटरी फ़ुल होने पर रीजेन कम होता है।
      - en: If your car has regen levels, choose a low one on wet or slippery roads.
        hi: गाड़ी में रीजेन के लेवल हों तो गीली या फिसलन वाली सड़क पर कम लेवल चुनें।
keywords:
  names:
    [
      regen,
      regenerative braking,
      energy recovery,
      regen level,
      brake energy regeneration,
      deceleration energy,
      recuperation,
      KERS,
      smart hybrid,
      SHVS,
      one pedal driving,
    ]
  shapes:
    [
      battery with arrow,
      battery with curved arrow,
      battery with recycle arrows,
      arrow around battery,
      battery with bars,
    ]
  messages: [i-Pedal, CHG, regen level 1, regen level 2, regen level 3]
  symptoms: [comes on when slowing, slows when foot lifted, charging downhill]
  hindi: [रीजेन, बैटरी और तीर, बैटरी पर गोल तीर, ब्रेक से चार्ज, स्मार्ट हाइब्रिड]
  romanHindi: [rijen, battery aur teer, battery par gol teer, brake se charge, race chhodne par]
