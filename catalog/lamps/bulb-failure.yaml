powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Bulb failure or exterior light warning
lookAlikes: [headlamp-fault, brake-pad-wear, transmission-fault]
states:
  - id: bulb-failure
    severity: caution
    color: amber
    name:
      en: Bulb not working
      hi: बाहर का बल्ब खराब
    summary:
      en: Find which outside light is dark. Replace it today or tomorrow.
      hi: देखें कि बाहर की कौन-सी लाइट बंद है। आज या कल बदलवाएँ।
    stopIf:
      en: no brake light works, both headlights or both tail lights are out at night, or you smell burning.
      hi: कोई भी ब्रेक लाइट न जले, रात में दोनों हेडलाइट या दोनों टेल लाइट बंद हों, या जलने की बदबू आए।
    never:
      en: Never fit a stronger bulb or fuse, or use wire as a fuse. The wiring can catch fire.
      hi: ज़्यादा वॉट का बल्ब, बड़ा फ़्यूज़ या फ़्यूज़ की जगह तार कभी न लगाएँ। वायरिंग में आग लग सकती है।
    meaning:
      en: A light on the outside of the car is not working, so others may not see you brake or turn. It is usually a blown bulb. An LED fitted in place of the original bulb can also cause it.
      hi: गाड़ी की कोई बाहरी लाइट नहीं जल रही, इसलिए हो सकता है दूसरों को आपका रुकना या मुड़ना न दिखे। अक्सर बल्ब फ़्यूज़ होता है। असली बल्ब की जगह LED लगाने से भी यह बत्ती जल सकती है।
    steps:
      - en: Park away from traffic with the handbrake on. Switch on the headlights and hazard lights, and walk around the car.
        hi: ट्रैफ़िक से दूर गाड़ी खड़ी करके हैंडब्रेक लगाएँ। हेडलाइट और हैज़र्ड लाइट जलाकर गाड़ी के चारों तरफ़ घूमकर देखें।
      - en: Press the brake pedal while someone watches the brake lights. Check the fog and number plate lights too.
        hi: ब्रेक पेडल दबाएँ और किसी से ब्रेक लाइटें दिखवाएँ। फ़ॉग लैंप और नंबर प्लेट की लाइट भी देखें।
      - en: Have the bulb replaced with one of the same type and wattage. Do it today for a headlight, tail light, brake light or indicator.
        hi: उसी तरह का और उतने ही वॉट का बल्ब लगवाएँ। हेडलाइट, टेल लाइट, ब्रेक लाइट या इंडिकेटर हो, तो आज ही।
      - en: If no brake light works, or the front or back is fully dark at night, do not drive. Call the roadside helpline.
        hi: कोई भी ब्रेक लाइट न जले, या रात में आगे या पीछे की सारी लाइटें बंद हों, तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If every light works, or a new bulb fails too, have the fuse, holder and wiring checked for water or rat bites.
        hi: सारी लाइटें जल रही हों, या नया बल्ब भी खराब हो जाए, तो फ़्यूज़, होल्डर और वायरिंग में पानी या चूहे के काटने की जाँच कराएँ।
keywords:
  names:
    [
      bulb failure,
      bulb out,
      fused bulb,
      blown bulb,
      bulb fault,
      exterior light fault,
      bulb monitoring,
      tail light out,
    ]
  shapes:
    [
      bulb,
      bulb with exclamation mark,
      bulb with rays,
      bulb with cross,
      sun,
      sun with exclamation mark,
      upside down bulb,
      idea bulb,
    ]
  messages:
    [
      check bulb,
      bulb defective,
      check exterior lights,
      check tail lamp,
      check number plate light,
      check lighting,
    ]
  symptoms:
    [
      tail light not working,
      brake bulb fused,
      number plate bulb dead,
      reverse bulb not working,
      error after fitting LED,
    ]
  hindi: [बल्ब, बल्ब फ़्यूज़, बल्ब खराब, सूरज, लट्टू, टेल लाइट बंद]
  romanHindi: [bulb fuse, balb, balab, bulb kharab, bulb ud gaya, suraj, sooraj jaisa, lattu]
