powertrains: [hybrid, ev]
prevalence: some
colors: [amber]
manualHint: Acoustic vehicle alerting system warning light
lookAlikes: [parking-sensor]
states:
  - id: ev-pedestrian-sound
    severity: caution
    color: amber
    name:
      en: Outside sound off
      hi: बाहर की आवाज़ बंद
    summary:
      en: People may not hear your car. Go slowly near them.
      hi: लोगों को शायद गाड़ी सुनाई न दे। उनके पास धीरे चलाएँ।
    stopIf:
      en: a red battery or system lamp lights too, or the car loses power.
      hi: साथ में बैटरी या सिस्टम की लाल बत्ती जले, या गाड़ी की पावर घटे।
    meaning:
      en: At low speed the car plays a sound outside, so that people on foot notice it. That sound is switched off or has a fault. The car drives as usual, but almost silently.
      hi: कम रफ़्तार पर गाड़ी बाहर एक आवाज़ निकालती है, ताकि पैदल लोगों को पता चले। वह आवाज़ बंद है या उसमें खराबी है। गाड़ी हमेशा की तरह चलेगी, पर लगभग बिना आवाज़ के।
    steps:
      - en: If your car has a button marked VESS or AVAS, press it to turn the sound back on.
        hi: गाड़ी में VESS या AVAS लिखा बटन हो तो उसे दबाकर आवाज़ फिर चालू करें।
      - en: Go slowly in lanes, markets and car parks. Tap the horn if someone has not seen you.
        hi: गलियों, बाज़ार और पार्किंग में धीरे चलाएँ। किसी ने आपको न देखा हो तो हल्का हॉर्न दें।
      - en: Before you move off or reverse, look around the car for children and sleeping dogs.
        hi: गाड़ी बढ़ाने या पीछे करने से पहले चारों तरफ़ बच्चों और सोए कुत्तों को देख लें।
      - en: If the lamp stays on or flashes, have the outside speaker and its wiring checked in the next day or two.
        hi: बत्ती जलती रहे या जले-बुझे तो एक-दो दिन में बाहर का स्पीकर और उसकी वायरिंग चेक कराएँ।
keywords:
  names:
    [
      pedestrian sound,
      pedestrian alert,
      AVAS,
      VESS,
      acoustic vehicle alerting system,
      virtual engine sound,
      low speed sound,
      vehicle proximity notification,
    ]
  shapes:
    [
      speaker with slash,
      crossed out speaker,
      mute,
      car with sound waves,
      loudspeaker off,
      speaker with OFF,
    ]
  messages:
    [AVAS OFF, VESS OFF, check virtual engine sound system, AVAS fault, pedestrian alert fault]
  symptoms: [no humming at low speed, people cannot hear car, outside sound stopped]
  hindi: [स्पीकर बंद, कटा हुआ स्पीकर, बाहर की आवाज़ बंद, भोंपू, पैदल लोगों के लिए आवाज़]
  romanHindi: [speaker band, kata hua speaker, bahar ki awaz band, bhopu, bhonpu]
