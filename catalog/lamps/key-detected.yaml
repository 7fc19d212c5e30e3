powertrains: [petrol, diesel, ev]
prevalence: some
colors: [green]
manualHint: Smart key indicator
lookAlikes: [immobiliser, key-not-detected]
question:
  en: Is it steady or flashing?
  hi: लगातार जल रही है या जल-बुझ रही है?
states:
  - id: key-detected
    severity: info
    color: green
    name:
      en: Key recognised
      hi: चाबी पहचान ली
    badge:
      en: steady
      hi: लगातार
    answer:
      en: Steady
      hi: लगातार
    stateKeywords: [steady, solid]
    summary:
      en: Steady green means the car has found your key. Start as usual.
      hi: लगातार हरी बत्ती का मतलब है गाड़ी को चाबी मिल गई। हमेशा की तरह स्टार्ट करें।
    meaning:
      en: The car has read the chip in your key and is ready to start. The light goes off soon after.
      hi: गाड़ी ने आपकी चाबी की चिप पढ़ ली है और स्टार्ट होने को तैयार है। थोड़ी देर में बत्ती बुझ जाती है।
    steps:
      - en: If it flashes and the car will not start, the key was not read. Switch off, move other keys away and try again, or use the spare key.
        hi: बत्ती जले-बुझे और गाड़ी स्टार्ट न हो तो चाबी पढ़ी नहीं गई। गाड़ी बंद करें, बाकी चाबियाँ दूर करके फिर कोशिश करें, या गाड़ी की दूसरी चाबी लगाएँ।
      - en: If it flashes but the car starts normally, the cell in the remote may be weak. Change it today.
        hi: बत्ती जले-बुझे पर गाड़ी ठीक स्टार्ट हो तो रिमोट का सेल कमज़ोर हो सकता है। आज ही बदल लें।
  - id: key-detected-flashing
    severity: caution
    color: green
    flashing: true
    name:
      en: Key not read
      hi: चाबी पढ़ी नहीं गई
    badge:
      en: flashing
      hi: जल-बुझ
    answer:
      en: Flashing
      hi: जल-बुझ रही है
    stateKeywords: [flashing, blinking]
    summary:
      en: No start? Try the spare key. If the car starts, change the remote's cell.
      hi: स्टार्ट नहीं हो रही? दूसरी चाबी आज़माएँ। स्टार्ट हो जाती है तो रिमोट का सेल बदलें।
    stopIf:
      en: the car cuts out, or you are not sure the key is in the car. Look for it with the car still switched on.
      hi: गाड़ी बंद हो जाए, या पक्का न हो कि चाबी गाड़ी में है। चाबी ढूँढते समय गाड़ी चालू ही रखें।
    meaning:
      en: The car is having trouble reading your key. Either it does not accept the chip in the key, or the cell in the remote is weak.
      hi: गाड़ी को आपकी चाबी पढ़ने में दिक्कत हो रही है। या तो वह चाबी की चिप नहीं पहचान रही, या रिमोट का सेल कमज़ोर है।
    steps:
      - en: If the car will not start, switch it off and take the key out. Move other keys and metal tags away from it, then try again.
        hi: गाड़ी स्टार्ट न हो तो उसे बंद करके चाबी निकालें। बाकी चाबियाँ और मेटल के छल्ले उससे दूर करें, फिर कोशिश करें।
      - en: With a start button, hold the remote against the button and start as usual.
        hi: स्टार्ट बटन हो तो रिमोट को बटन से सटाएँ और हमेशा की तरह स्टार्ट करें।
      - en: Still no start? Try the original spare key, then call the roadside helpline.
        hi: अब भी स्टार्ट नहीं हुई? गाड़ी के साथ मिली दूसरी चाबी आज़माएँ, फिर रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If the car starts, change the remote's cell today. If the light still flashes, take all your keys to an authorised workshop.
        hi: गाड़ी स्टार्ट हो जाए तो आज रिमोट का सेल बदलें। बत्ती फिर भी जले-बुझे तो सारी चाबियाँ लेकर कंपनी की वर्कशॉप जाएँ।
keywords:
  names:
    [
      key detected,
      key recognised,
      key recognized,
      key accepted,
      key found,
      key in range,
      valid key,
      smart key indicator,
    ]
  shapes: [key, plain key, horizontal key, key with waves, key with wifi, key with signal arcs]
  messages: [key OK, key in vehicle]
  symptoms: [key shows before starting]
  hindi: [चाबी, चाभी, चाबी मिल गई, चाबी पहचान ली, चाबी और तरंगें]
  romanHindi: [chabi, chaabi, chabhi, chabi mil gayi, chabi pehchan li]
