powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, red]
manualHint: Steering lock warning light
lookAlikes: [power-steering, immobiliser]
sources:
  - General guidance. No manual in the catalog describes this lamp.
question:
  en: Is it yellow or red?
  hi: पीली है या लाल?
states:
  - id: steering-lock
    severity: caution
    color: amber
    name:
      en: Steering lock
      hi: स्टीयरिंग लॉक
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow
      hi: पीली
    stateKeywords: [parked, key not turning, not starting, चाबी, chabi]
    summary:
      en: Steering stuck? Rock it as you start. Still lit? Get it checked today.
      hi: स्टीयरिंग अटका है? हिलाते हुए स्टार्ट करें। बत्ती फिर भी जले तो आज ही जाँच कराएँ।
    stopIf:
      en: the lamp turns red, a message tells you to stop, or the steering sticks or will not turn freely after you start.
      hi: बत्ती लाल हो जाए, रुकने का मैसेज आए, या स्टार्ट करने के बाद स्टीयरिंग अटके या खुलकर न घूमे।
    never:
      en: Never switch off while moving, and never force the key or the steering.
      hi: चलती गाड़ी कभी बंद न करें, और चाबी या स्टीयरिंग पर कभी ज़बरदस्ती न करें।
    meaning:
      en: The anti-theft lock on the steering has not opened or closed properly. Often a tyre pressed against a kerb has jammed it, which is no fault. A weak battery or a worn lock can also do it.
      hi: स्टीयरिंग का चोरी रोकने वाला लॉक ठीक से खुला या लगा नहीं है। अक्सर टायर फ़ुटपाथ से सटा होने पर वह अटक जाता है, जो खराबी नहीं है। कमज़ोर बैटरी या घिसे लॉक से भी ऐसा हो सकता है।
    steps:
      - en: If the car will not start, keep the handbrake on and select P or neutral. Press the pedal that you use for starting.
        hi: गाड़ी स्टार्ट न हो तो हैंडब्रेक लगा रहने दें और गाड़ी P या न्यूट्रल में डालें। जो पेडल दबाकर स्टार्ट करते हैं, उसे दबाएँ।
      - en: Rock the steering left and right while you press the start button or gently turn the key.
        hi: स्टार्ट बटन दबाते या हल्के से चाबी घुमाते हुए स्टीयरिंग दाएँ-बाएँ हिलाएँ।
      - en: Still locked? Switch off, open and shut the driver's door, and try once more. If that fails, call the roadside helpline.
        hi: अब भी लॉक है? गाड़ी बंद करें, ड्राइवर का दरवाज़ा खोलकर बंद करें, और एक बार फिर कोशिश करें। तब भी न खुले तो रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Before you move, turn the steering fully both ways. If it turns freely and the lamp is out, drive as usual.
        hi: चलने से पहले स्टीयरिंग दोनों तरफ़ पूरा घुमाएँ। खुलकर घूमे और बत्ती बुझ गई हो तो हमेशा की तरह चलाएँ।
      - en: If it turns freely but the lamp stays lit or keeps returning, go straight to a workshop. The car may not start again. Have the lock and the 12 V battery tested.
        hi: खुलकर घूमे पर बत्ती जलती रहे या बार-बार आए तो सीधे वर्कशॉप जाएँ। हो सकता है गाड़ी दोबारा स्टार्ट न हो। लॉक और 12 V बैटरी जँचवाएँ।
  - id: steering-lock-red
    severity: stop
    color: red
    name:
      en: Steering lock fault
      hi: स्टीयरिंग लॉक खराब
    badge:
      en: red
      hi: लाल
    answer:
      en: Red, or steering sticks
      hi: लाल, या स्टीयरिंग अटकता है
    stateKeywords: [while driving, catches, faulty, defective, चलते हुए, chalte hue]
    summary:
      en: Do not drive on. Switch off only after the car has fully stopped.
      hi: आगे न चलाएँ। गाड़ी पूरी रुकने के बाद ही उसे बंद करें।
    never:
      en: Never push-start the car or tow it with a rope. You may not be able to steer.
      hi: गाड़ी कभी धक्के से स्टार्ट न करें, न रस्सी से टो कराएँ। हो सकता है स्टीयरिंग न घूमे।
    meaning:
      en: The anti-theft lock on the steering has a serious fault. It may stay locked or catch as you turn, and the car may not start again.
      hi: स्टीयरिंग के चोरी रोकने वाले लॉक में बड़ी खराबी है। वह लगा रह सकता है या मोड़ते समय अटक सकता है, और हो सकता है गाड़ी दोबारा स्टार्ट न हो।
    steps:
      - en: Turn on the hazard lights and apply the handbrake. On a road, get everyone well away from traffic.
        hi: हैज़र्ड लाइट चालू करें और हैंडब्रेक लगाएँ। सड़क पर हों तो सबको ट्रैफ़िक से दूर ले जाएँ।
      - en: If it lit while parked, rock the steering gently as you try one more start. Drive only if the lamp goes out and the steering turns fully both ways, and get it checked today.
        hi: बत्ती खड़ी गाड़ी में जली हो तो स्टीयरिंग हल्के से हिलाते हुए एक बार और स्टार्ट करें। तभी चलाएँ जब बत्ती बुझ जाए और स्टीयरिंग दोनों तरफ़ पूरा घूमे, और आज ही जाँच कराएँ।
      - en: If it stays lit, or it lit or the steering stuck while you were moving, do not drive. Call the roadside helpline. Ask for a flatbed truck.
        hi: बत्ती जलती रहे, या चलती गाड़ी में बत्ती जली हो या स्टीयरिंग अटका हो, तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें। फ़्लैटबेड ट्रक मँगाएँ।
      - en: Tell them whether the front wheels are stuck at an angle. Take both keys to the workshop if you can.
        hi: उन्हें बताएँ कि अगले पहिये तिरछे अटके हैं या नहीं। हो सके तो दोनों चाबियाँ वर्कशॉप ले जाएँ।
keywords:
  names:
    [
      steering lock,
      steering wheel lock,
      steering column lock,
      electronic steering lock,
      ESCL,
      ESL,
      ELV,
      handle lock,
    ]
  shapes:
    [
      steering wheel with lock,
      steering wheel with padlock,
      steering wheel with key,
      wheel and lock,
      steering wheel,
      padlock,
    ]
  messages:
    [
      steering wheel not unlocked,
      check steering wheel lock system,
      press start button while turning wheel,
      steering lock active,
      steering lock malfunction,
      move steering wheel,
      ESCL fault,
      steering lock defective,
    ]
  symptoms:
    [
      steering locked,
      steering wheel stuck,
      key not turning,
      key stuck in ignition,
      steering locked car not starting,
      steering jammed after parking,
    ]
  hindi: [स्टीयरिंग लॉक, स्टेयरिंग लॉक, हैंडल लॉक, स्टीयरिंग और ताला, चाबी नहीं घूम रही, स्टीयरिंग अटक गया]
  romanHindi:
    [
      steering lock ho gaya,
      staring lock,
      steering aur tala,
      steering pe taala,
      chabi nahi ghum rahi,
      chaabi atak gayi,
      steering atak gaya,
      steering khul nahi raha,
    ]
