powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, white]
manualHint: Icy road warning light
lookAlikes: [coolant-cold, terrain-mode, ev-battery-cold]
states:
  - id: frost-warning
    severity: info
    color: amber
    name:
      en: Risk of ice
      hi: सड़क पर बर्फ़ का खतरा
    summary:
      en: The road may be icy. Slow down, and brake and steer gently.
      hi: सड़क पर बर्फ़ जमी हो सकती है। धीरे चलें, ब्रेक और स्टीयरिंग आराम से चलाएँ।
    meaning:
      en: The air outside is close to freezing, or colder. Nothing is wrong with the car. Thin ice can look just like a wet road, especially on winter nights and mornings in the hills.
      hi: बाहर करीब-करीब पानी जमने जितनी या उससे ज़्यादा ठंड है। गाड़ी में कोई खराबी नहीं है। बर्फ़ की पतली परत गीली सड़क जैसी ही दिख सकती है, खासकर पहाड़ों में सर्दी की रात और सुबह।
    steps:
      - en: Leave a long gap and keep cruise control off. Take extra care on bridges and shaded bends, which freeze first.
        hi: दूरी ज़्यादा रखें और क्रूज़ कंट्रोल बंद रखें। पुलों और छाँव वाले मोड़ों पर खास ध्यान दें, वहाँ बर्फ़ पहले जमती है।
      - en: If the car slides, ease off the accelerator and steer smoothly where you want to go. Do not jerk the wheel.
        hi: गाड़ी फिसले, तो एक्सेलरेटर धीरे से छोड़ें और जिधर जाना है उधर आराम से स्टीयरिंग मोड़ें। स्टीयरिंग को झटका न दें।
      - en: If it shows in warm weather, check whether Snow mode is on. If not, have the outside temperature sensor checked at the next service.
        hi: गरम मौसम में दिखे, तो देखें कि स्नो मोड तो चालू नहीं। वह चालू न हो, तो अगली सर्विस में बाहर के तापमान वाले सेंसर की जाँच कराएँ।
keywords:
  names:
    [frost, icy road, ice, ice alert, black ice, freezing, low outside temperature, cold weather]
  shapes:
    [snowflake, snow, snow flake, star, asterisk, ice crystal, snowflake on road, six pointed star]
  messages: [ice possible drive with care, roads may be icy, risk of ice, 4°C, 4 degrees]
  symptoms: [chime on cold morning, beep in the hills in winter]
  hindi: [बर्फ़, बर्फ़ का फूल, पाला, सड़क पर बर्फ़, सितारा, बाहर ठंड]
  romanHindi: [barf, baraf, barf ka phool, pala, sitara, sadak par barf, bahar thand]
