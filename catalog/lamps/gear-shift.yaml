powertrains: [petrol, diesel]
prevalence: most
colors: [white, green]
manualHint: Gear shift indicator
lookAlikes: [turn-signal]
states:
  - id: gear-shift
    severity: info
    color: white
    name:
      en: Change gear
      hi: गियर बदलें
    summary:
      en: 'Arrow up: take a higher gear. Arrow down: take a lower one.'
      hi: तीर ऊपर हो तो ऊपर का गियर लगाएँ। नीचे हो तो नीचे का।
    meaning:
      en: 'The car is suggesting the gear that uses the least fuel without straining the engine. It is only advice: the car cannot see the road ahead.'
      hi: 'गाड़ी वह गियर सुझा रही है जिसमें इंजन पर ज़ोर पड़े बिना सबसे कम तेल लगे। यह सिर्फ़ सलाह है: गाड़ी आगे की सड़क नहीं देख सकती।'
    steps:
      - en: Change gear when the traffic allows. The arrow then goes off.
        hi: ट्रैफ़िक में मौका मिले तो गियर बदलें। फिर तीर हट जाएगा।
      - en: Ignore an up arrow while overtaking, climbing or going down a ghat road. A lower gear is safer there.
        hi: ओवरटेक करते, चढ़ाई चढ़ते या घाट उतरते समय ऊपर के तीर पर ध्यान न दें। वहाँ निचला गियर ज़्यादा सुरक्षित है।
keywords:
  names:
    [
      gear shift indicator,
      gear change,
      gear suggestion,
      GSI,
      upshift,
      downshift,
      recommended gear,
      gear number,
    ]
  shapes:
    [
      up arrow,
      down arrow,
      arrow with number,
      small triangle with number,
      arrow pointing up,
      arrow pointing down,
      number with arrow,
    ]
  messages: [shift up, shift down, SHIFT, ▲, ▼]
  symptoms: [asks to change gear, wrong gear]
  hindi: [गियर बदलें, ऊपर तीर, नीचे तीर, नंबर के साथ तीर, गियर का नंबर]
  romanHindi: [gear badlo, upar teer, upar ka tir, niche teer, neeche ka arrow, number ke sath teer]
