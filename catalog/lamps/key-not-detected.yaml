powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, red]
manualHint: Key not detected
lookAlikes: [key-battery-low, immobiliser, key-detected]
states:
  - id: key-not-detected
    severity: caution
    color: amber
    name:
      en: Key not detected
      hi: चाबी नहीं मिल रही
    summary:
      en: Find the key before switching off. No start? Hold the key to the start button.
      hi: गाड़ी बंद करने से पहले चाबी ढूँढें। स्टार्ट नहीं हो रही? चाबी स्टार्ट बटन से सटाएँ।
    stopIf:
      en: you are not sure the key is in the car. Pull over and look for it, but keep the car switched on.
      hi: पक्का न हो कि चाबी गाड़ी में है। किनारे रुककर ढूँढें, पर गाड़ी चालू ही रखें।
    meaning:
      en: The car cannot sense its smart key. The key is outside, its coin cell is flat, or something is blocking its signal. A running car keeps going, but will not start again without the key.
      hi: गाड़ी को स्मार्ट चाबी का सिग्नल नहीं मिल रहा। चाबी बाहर है, उसका सेल खत्म है, या कोई चीज़ सिग्नल रोक रही है। चालू गाड़ी चलती रहेगी, पर चाबी के बिना दोबारा स्टार्ट नहीं होगी।
    steps:
      - en: Check that the key is in the car. If it is at home or with someone who got out, drive back for it without switching off.
        hi: देखें कि चाबी गाड़ी में है। वह घर पर या उतर चुकी किसी सवारी के पास रह गई हो तो गाड़ी बंद किए बिना, उसी से चाबी लेने जाएँ।
      - en: Move the key away from phones, chargers, laptops and metal boxes.
        hi: चाबी को फ़ोन, चार्जर, लैपटॉप और मेटल के डिब्बों से दूर करें।
      - en: To start with a flat key cell, press the pedal you always press to start, and push the start button with the key itself.
        hi: चाबी का सेल खत्म हो तो वही पेडल दबाएँ जो स्टार्ट करते समय दबाते हैं, और स्टार्ट बटन को चाबी से ही दबाएँ।
      - en: 'Some cars read the key at a marked spot instead: in the cup holder, under the armrest or beside the steering. Hold it there and start.'
        hi: 'कुछ गाड़ियाँ चाबी को निशान वाली जगह पर पढ़ती हैं: कप होल्डर में, आर्मरेस्ट के नीचे या स्टीयरिंग के बगल में। चाबी वहाँ रखकर स्टार्ट करें।'
      - en: Still no start? Try the spare key, or call the roadside helpline.
        hi: अब भी स्टार्ट नहीं हुई? दूसरी चाबी आज़माएँ, या रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If the key was in the car all along, change its cell today. You need a workshop only if the warning returns with a new cell.
        hi: चाबी शुरू से गाड़ी में ही थी तो आज उसका सेल बदलें। वर्कशॉप तभी जाना है जब नए सेल के बाद भी चेतावनी आए।
keywords:
  names:
    [
      key not detected,
      smart key,
      key fob,
      key missing,
      keyless entry,
      remote key,
      key not found,
      proximity key,
      PEPS,
      push button start,
      key signal,
    ]
  shapes:
    [
      key with exclamation mark,
      key with slash,
      crossed key,
      key with question mark,
      remote with exclamation mark,
      key with line through it,
      key with cross,
    ]
  messages:
    [
      KEY,
      KEY OUT,
      key !,
      no key,
      key not in vehicle,
      key not in car,
      key fob not detected,
      no key detected,
      smart key not found,
      smart key out of range,
      press start button with key,
      keyless remote not detected,
      card not detected,
      place key in backup position,
      key left vehicle,
    ]
  symptoms:
    [
      start button not working,
      push button not starting,
      car not sensing key,
      key inside but not starting,
      drove off without key,
      left key at home,
      beeping after someone got out,
      lost key,
    ]
  hindi:
    [
      चाबी नहीं मिल रही,
      स्मार्ट चाबी,
      रिमोट चाबी,
      कटी हुई चाबी,
      चाबी और विस्मयादिबोधक,
      चाबी डिटेक्ट नहीं,
      चाबी नहीं पकड़ रही,
      चाबी घर रह गई,
      बटन से स्टार्ट नहीं,
      चाभी खो गई,
    ]
  romanHindi:
    [
      chabi nahi mil rahi,
      chaabi detect nahi,
      chabhi nahi pakad rahi,
      key detect nahi ho rahi,
      smart chabi,
      remote chabi,
      kati hui chabi,
      chabi ghar reh gayi,
      button se start nahi,
      chabi kho gayi,
    ]
