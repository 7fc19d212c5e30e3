powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green, amber]
manualHint: Press brake pedal indicator
lookAlikes: [press-clutch, brake-system, forward-collision]
sources:
  - "Lit until the pedal is pressed for starting: Tata Harrier owner's manual, page 102, and Nexon, page 65."
states:
  - id: press-brake
    severity: info
    color: green
    name:
      en: Press the brake
      hi: ब्रेक दबाएँ
    summary:
      en: Press the brake pedal to start the car or select a gear.
      hi: गाड़ी स्टार्ट करने या गियर डालने के लिए ब्रेक पेडल दबाएँ।
    meaning:
      en: The car is waiting for your foot on the brake before it starts, leaves P or N, or releases the parking brake. This is not a fault.
      hi: स्टार्ट होने, P या N से निकलने, या पार्किंग ब्रेक छोड़ने से पहले गाड़ी आपके ब्रेक दबाने का इंतज़ार कर रही है। यह खराबी नहीं है।
    steps:
      - en: Hold the brake pedal down, start the car in P or N, then select your gear.
        hi: ब्रेक पेडल दबाए रखें, गाड़ी P या N में स्टार्ट करें, फिर गियर डालें।
      - en: "The pedal can feel hard after the car has stood, so press harder. If the car still will not start or shift, call the roadside helpline: the pedal's switch may be faulty."
        hi: 'देर से खड़ी गाड़ी में पेडल सख़्त लग सकता है, इसलिए और ज़ोर से दबाएँ। तब भी स्टार्ट न हो या गियर न पड़े तो रोडसाइड हेल्पलाइन को फ़ोन करें: पेडल का स्विच खराब हो सकता है।'
      - en: If it lights red or beeps while cruise control is on, brake yourself at once. The car cannot slow enough on its own.
        hi: क्रूज़ कंट्रोल चालू रहते यह लाल जले या बीप करे तो तुरंत खुद ब्रेक लगाएँ। गाड़ी अपने आप उतनी धीमी नहीं हो सकती।
keywords:
  names: [press brake, brake pedal, foot on brake, shift lock, apply foot brake, brake pedal switch]
  shapes:
    [
      shoe in circle,
      foot in circle,
      foot on pedal,
      shoe in brackets,
      shoe,
      foot,
      leg on pedal,
      chappal,
    ]
  messages:
    [
      press brake pedal,
      press brake pedal to start,
      depress brake pedal,
      apply brake,
      press brake to shift,
    ]
  symptoms:
    [
      gear stuck in P,
      gear lever not moving,
      automatic not starting,
      AMT not starting,
      brake pedal hard before start,
    ]
  hindi: [ब्रेक दबाएँ, ब्रेक पेडल, गोले में जूता, जूता, पेडल पर पैर, गियर P में अटका, ब्रेक दबाने]
  romanHindi: [brake dabao, break dabaye, joota, juta, gole me pair, pedal par pair, gear P me atka]
