powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: LED headlight warning light
lookAlikes: [bulb-failure, high-beam, headlamp-levelling]
states:
  - id: headlamp-fault
    severity: caution
    color: amber
    name:
      en: Headlight fault
      hi: हेडलाइट में खराबी
    summary:
      en: Test both headlights before dark. Get it checked today or tomorrow.
      hi: अँधेरा होने से पहले दोनों हेडलाइट जलाकर देखें। आज या कल जाँच कराएँ।
    stopIf:
      en: the headlights go out or flicker in the dark or in fog, or you smell burning.
      hi: अँधेरे या कोहरे में हेडलाइटें बुझ जाएँ या झपकने लगें, या जलने की बदबू आए।
    never:
      en: Never open an LED or xenon headlight yourself. Some carry a dangerous voltage.
      hi: LED या ज़ेनॉन हेडलाइट खुद कभी न खोलें। कुछ में खतरनाक करंट होता है।
    meaning:
      en: Steady or flashing, it means a fault in a headlight or the unit that controls it. The headlight may still work now, but it can dim or go out without warning.
      hi: बत्ती लगातार जले या जले-बुझे, मतलब हेडलाइट में या उसे चलाने वाली यूनिट में खराबी है। हेडलाइट अभी जल रही हो, तब भी बिना चेतावनी धीमी पड़ सकती है या बुझ सकती है।
    steps:
      - en: Park safely, facing a wall if you can. Check that low beam and high beam work on both sides.
        hi: सुरक्षित जगह, हो सके तो दीवार के सामने, गाड़ी खड़ी करें। देखें कि दोनों तरफ़ लो बीम और हाई बीम जलती हैं।
      - en: 'If one side is dark, drive only by day. At night, go slowly to the nearest safe place: others may mistake your car for a bike.'
        hi: 'एक तरफ़ की लाइट बंद हो, तो सिर्फ़ दिन में चलाएँ। रात हो तो धीरे-धीरे सबसे पास की सुरक्षित जगह तक जाएँ: सामने वाले आपकी गाड़ी को बाइक समझ सकते हैं।'
      - en: If both sides are dark at night or in fog, do not drive. Switch on the hazard lights, wait away from traffic and call the roadside helpline.
        hi: रात या कोहरे में दोनों तरफ़ की लाइट बंद हो, तो गाड़ी न चलाएँ। हैज़र्ड लाइट चालू करें, ट्रैफ़िक से दूर खड़े हों और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Visit the workshop today or tomorrow, even if a restart clears it. Mention water inside the headlight, changed bulbs or signs of rats.
        hi: गाड़ी दोबारा चालू करने पर बत्ती बुझ जाए, तब भी आज या कल वर्कशॉप जाएँ। हेडलाइट में पानी हो, बल्ब बदले हों या चूहों के निशान हों, तो बताएँ।
keywords:
  names:
    [
      headlight fault,
      headlamp fault,
      LED headlight,
      LED headlamp fault,
      headlight malfunction,
      headlight failure,
      AFS,
      adaptive headlight,
      projector fault,
      xenon fault,
    ]
  shapes:
    [
      headlight with exclamation mark,
      headlamp with exclamation,
      D with lines and exclamation,
      headlight with LED,
      jellyfish with exclamation,
      torch with exclamation,
    ]
  messages:
    [
      LED,
      check headlight,
      check headlamp LED,
      headlight system malfunction,
      headlight system problem,
      AFS OFF,
    ]
  symptoms:
    [
      headlight not working,
      one headlight off,
      headlight flickering,
      water in headlight,
      both headlights dead,
    ]
  hindi: [हेडलाइट खराब, हेडलाइट नहीं जल रही, एक हेडलाइट बंद, हेडलाइट में पानी, एलईडी खराब]
  romanHindi:
    [
      headlight kharab,
      hedlight kharaab,
      headlight nahi jal rahi,
      ek headlight band,
      headlight me pani,
      LED kharab,
    ]
