powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red, amber]
manualHint: Bonnet (hood) open warning
lookAlikes: [boot-open, door-open]
sources:
  - "Shut before driving: Hyundai Exter owner's manual, page 4-17, and Verna, page 4-26."
states:
  - id: bonnet-open
    severity: stop
    color: red
    name:
      en: Bonnet open
      hi: बोनट खुला है
    summary:
      en: Slow down now. Wind can throw the bonnet over the windscreen.
      hi: अभी रफ़्तार घटाएँ। हवा से बोनट उठकर आगे के शीशे पर आ सकता है।
    never:
      en: Never drive with the bonnet held only by its safety hook or a rope.
      hi: बोनट सिर्फ़ सेफ़्टी हुक या रस्सी पर टिका हो तो गाड़ी कभी न चलाएँ।
    meaning:
      en: The bonnet is not fully latched, often after a service or a wash. It can fly up as you drive and block your view.
      hi: बोनट पूरा लॉक नहीं हुआ है, ऐसा अक्सर सर्विस या धुलाई के बाद होता है। चलते समय वह उठ सकता है और सामने दिखना बंद हो सकता है।
    steps:
      - en: Turn on the hazard lights and apply the handbrake. If you see smoke or steam, leave the bonnet down and get everyone far away. Call 112 for smoke, or the roadside helpline for steam.
        hi: हैज़र्ड लाइट चालू करें और हैंडब्रेक लगाएँ। धुआँ या भाप दिखे तो बोनट नीचे ही रहने दें और सबको दूर ले जाएँ। धुआँ हो तो 112 पर, भाप हो तो रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: No smoke or steam? Watch for traffic and open the bonnet. Remove any cloth or tool near the latch, keeping clear of hot parts.
        hi: धुआँ या भाप नहीं है? ट्रैफ़िक का ध्यान रखते हुए बोनट खोलें। गरम हिस्सों से बचते हुए, लॉक के पास पड़ा कपड़ा या औज़ार हटाएँ।
      - en: 'Shut it firmly, with your fingers clear, until it clicks. Pull up on its front edge: it must not lift.'
        hi: 'उँगलियाँ बचाकर बोनट ठीक से बंद करें, कि खट की आवाज़ आए। अगला किनारा ऊपर खींचकर देखें: वह उठना नहीं चाहिए।'
      - en: If it is locked tight, drive on. If the lamp stays lit even so, go slowly and have the latch and its switch checked today.
        hi: पक्का लॉक हो गया हो तो आगे बढ़ें। बत्ती फिर भी जले तो धीरे चलें और आज ही लॉक और उसका स्विच जँचवाएँ।
      - en: If it will not latch, do not drive. Call the roadside helpline.
        hi: बोनट लॉक ही न हो तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names:
    [
      bonnet open,
      hood open,
      bonnet,
      hood,
      bonnet ajar,
      hood ajar,
      bonnet latch,
      bonnet sensor,
      frunk open,
      bonet,
    ]
  shapes:
    [
      car with bonnet up,
      car with front open,
      car with raised hood,
      car with open mouth,
      car with front flap,
      crocodile mouth,
      car side view with line at front,
    ]
  messages: [bonnet is open, close bonnet, close hood, engine hood open]
  symptoms:
    [bonnet shaking, bonnet not closing, bonnet not locking, bonnet lifting, pulled bonnet lever]
  hindi: [बोनट, बोनट खुला, बोनट बंद नहीं, बोनट हिल रहा, आगे का ढक्कन खुला, हुड खुला]
  romanHindi:
    [bonnet khula, bonat khula, bonut, bonnet band nahi, bonnet hil raha, aage ka dhakkan khula]
