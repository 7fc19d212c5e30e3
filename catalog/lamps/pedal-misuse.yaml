powertrains: [petrol, diesel, ev]
brands: [toyota, lexus]
prevalence: some
colors: [amber, white, red]
manualHint: Inappropriate pedal operation warning light
lookAlikes: [press-brake, press-clutch]
states:
  - id: pedal-misuse
    severity: caution
    color: amber
    name:
      en: Wrong pedal use
      hi: गलत पेडल दबा
    summary:
      en: Lift off the accelerator and press the brake. Still lit? Get it checked today.
      hi: एक्सेलरेटर छोड़ें और ब्रेक दबाएँ। बत्ती अब भी जली है? आज ही जाँच कराएँ।
    stopIf:
      en: a pedal sticks or the car speeds up by itself. Brake hard without pumping, select N and pull over.
      hi: कोई पेडल अटके या गाड़ी अपने आप तेज़ हो। ब्रेक बिना पंप किए ज़ोर से दबाएँ, गियर N में डालें और किनारे लगाएँ।
    never:
      en: Never move the gear lever with the accelerator pressed.
      hi: एक्सेलरेटर दबाए हुए गियर लीवर कभी न बदलें।
    meaning:
      en: The car has cut power because both pedals were pressed together, or a gear was selected with the accelerator down. If it stays lit with a buzzer after you lift off, this safety system may have a fault.
      hi: दोनों पेडल एक साथ दबने से, या एक्सेलरेटर दबाए हुए गियर बदलने से, गाड़ी ने ताकत घटा दी है। एक्सेलरेटर छोड़ने के बाद भी बत्ती बज़र के साथ जली रहे तो इस सुरक्षा सिस्टम में खराबी हो सकती है।
    steps:
      - en: Take your foot fully off the accelerator and press the brake.
        hi: एक्सेलरेटर से पैर पूरा हटाएँ और ब्रेक दबाएँ।
      - en: Follow the message on the display. Check whether you are in D or R before you move off.
        hi: डिस्प्ले के मैसेज के हिसाब से करें। गाड़ी बढ़ाने से पहले देखें कि गियर D में है या R में।
      - en: Use only your right foot for the accelerator and the brake. Do not rest your left foot on the brake.
        hi: एक्सेलरेटर और ब्रेक सिर्फ़ दाएँ पैर से दबाएँ। बायाँ पैर ब्रेक पर न टिकाएँ।
      - en: Once parked and switched off, remove any mat, bottle or slipper that is touching the pedals.
        hi: गाड़ी खड़ी और बंद करके, पेडल से छू रही मैट, बोतल या चप्पल हटा दें।
      - en: If the light goes off, drive on. If it stays or returns without cause, have the pedal sensors and brake switch checked today.
        hi: बत्ती बुझ जाए तो आगे चलें। जली रहे या बिना वजह लौटे तो आज ही पेडल के सेंसर और ब्रेक स्विच की जाँच कराएँ।
keywords:
  names:
    [
      wrong pedal,
      pedal misuse,
      inappropriate pedal operation,
      brake override,
      drive start control,
      BOS,
      pedal misapplication,
    ]
  shapes:
    [
      shoe with exclamation mark,
      foot on pedal with exclamation mark,
      shoe on pedal,
      foot with exclamation mark,
    ]
  messages:
    [
      accelerator and brake pedals depressed simultaneously,
      release accelerator,
      brake override malfunction,
      drive start control malfunction,
      shifted with accelerator pressed,
    ]
  symptoms:
    [
      pressed both pedals,
      brake and accelerator together,
      power cut after selecting gear,
      accelerator stuck,
      mat stuck on pedal,
    ]
  hindi:
    [गलत पेडल, दोनों पेडल दब गए, पेडल पर जूता, जूता और विस्मयादिबोधक, ब्रेक और रेस एक साथ, एक्सेलरेटर अटक गया]
  romanHindi:
    [
      galat pedal,
      dono pedal dab gaye,
      pedal par joota,
      pedal pe juta,
      brake aur race ek sath,
      accelerator atak gaya,
    ]
