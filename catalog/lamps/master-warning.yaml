powertrains: [petrol, diesel, ev]
prevalence: most
colors: [amber, red]
manualHint: Master warning light
lookAlikes:
  [
    hazard-lights,
    brake-system,
    tyre-pressure,
    stop-warning,
    message-waiting,
    hybrid-system,
    ev-insulation-fault,
  ]
question:
  en: What colour is the triangle?
  hi: तिकोना निशान किस रंग का है?
states:
  - id: master-warning
    severity: caution
    color: amber
    name:
      en: Master warning
      hi: मास्टर वॉर्निंग
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow or orange
      hi: पीला या नारंगी
    summary:
      en: Slow down. Read the message on the display when it is safe.
      hi: रफ़्तार कम करें। सुरक्षित हो तब डिस्प्ले का मैसेज पढ़ें।
    stopIf:
      en: the triangle is red, a red warning joins it, or the message tells you to stop.
      hi: तिकोना निशान लाल हो, साथ में कोई लाल चेतावनी जले, या मैसेज रुकने को कहे।
    meaning:
      en: Steady or flashing, this triangle points to a message or another lamp. The cause can be small, like a blown bulb or a dirty sensor, or a real fault. The message decides how urgent it is.
      hi: लगातार जले या जले-बुझे, यह तिकोना निशान किसी मैसेज या दूसरी बत्ती की तरफ़ ध्यान दिलाता है। वजह छोटी हो सकती है, जैसे फ़्यूज़ बल्ब या गंदा सेंसर, या कोई असली खराबी। बात कितनी ज़रूरी है, यह मैसेज से तय होता है।
    steps:
      - en: Park somewhere safe and read the display. If the message has gone, look for a warnings page with the display or steering buttons.
        hi: सुरक्षित जगह गाड़ी खड़ी करके डिस्प्ले पढ़ें। मैसेज हट गया हो, तो डिस्प्ले या स्टीयरिंग के बटनों से चेतावनियों वाला पेज ढूँढें।
      - en: If another lamp is lit, look it up here and follow its steps first.
        hi: कोई और बत्ती जली हो, तो उसे यहाँ खोजें और पहले उसकी सलाह मानें।
      - en: No message? Check that the doors, boot and bonnet are shut, the key is in the car and no tyre looks low.
        hi: कोई मैसेज नहीं? देखें कि दरवाज़े, डिक्की और बोनट बंद हैं, चाबी गाड़ी में है और किसी टायर में हवा कम नहीं है।
      - en: If the triangle stays or keeps returning, see a workshop today or tomorrow. Show them a photo of the display.
        hi: निशान बना रहे या बार-बार आए, तो आज या कल वर्कशॉप जाएँ। उन्हें डिस्प्ले की फ़ोटो दिखाएँ।
  - id: master-warning-red
    severity: stop
    color: red
    name:
      en: Master warning
      hi: मास्टर वॉर्निंग
    badge:
      en: red
      hi: लाल
    answer:
      en: Red
      hi: लाल
    summary:
      en: Do not drive on until you know the cause. Read the display.
      hi: वजह पता चलने तक आगे न चलाएँ। डिस्प्ले पढ़ें।
    meaning:
      en: A red triangle marks an urgent message. It may be an open door, or a serious fault in the brakes, steering or another main system.
      hi: लाल तिकोना निशान किसी ज़रूरी मैसेज के साथ आता है। दरवाज़ा खुला हो सकता है, या ब्रेक, स्टीयरिंग या किसी और बड़े सिस्टम में गंभीर खराबी।
    steps:
      - en: Switch on the hazard lights. If there is smoke or a smell of burning, get everyone far from the car and traffic, and call 112.
        hi: हैज़र्ड लाइट जलाएँ। धुआँ या जलने की गंध हो, तो सबको गाड़ी और ट्रैफ़िक से काफ़ी दूर ले जाएँ और 112 पर फ़ोन करें।
      - en: No smoke or smell? Read the message. If the display is dark, switch on the ignition without starting. If a lamp came with the triangle, look it up here and follow its steps.
        hi: धुआँ या गंध नहीं है? मैसेज पढ़ें। डिस्प्ले बंद हो तो गाड़ी स्टार्ट किए बिना इग्निशन ऑन करें। तिकोने निशान के साथ कोई बत्ती जली थी, तो उसे यहाँ खोजें और उसकी सलाह मानें।
      - en: If it was only a door, a seat belt or the parking brake, put that right. Drive on once the triangle stays off.
        hi: बात सिर्फ़ दरवाज़े, सीट बेल्ट या पार्किंग ब्रेक की थी, तो उसे ठीक करें। निशान बुझा रहे तभी आगे चलें।
      - en: For any other cause, or if you cannot find one, call the roadside helpline and wait clear of traffic. A restart may hide the warning but does not repair the fault.
        hi: वजह कुछ और हो या समझ न आए, तो रोडसाइड हेल्पलाइन को फ़ोन करें और ट्रैफ़िक से दूर इंतज़ार करें। दोबारा स्टार्ट करने से चेतावनी छिप सकती है, खराबी ठीक नहीं होती।
keywords:
  names:
    [
      master warning,
      general warning,
      central warning,
      master caution,
      general fault,
      caution triangle,
      alert triangle,
      danger triangle,
    ]
  shapes:
    [
      triangle,
      triangle with exclamation mark,
      exclamation mark in triangle,
      exclamation triangle,
      exclamation mark,
      triangle with line and dot,
      triangle with i,
      samosa,
      pyramid,
      triangle with !,
    ]
  messages: [/!\, '!', ⚠, check display, check warnings, see message]
  symptoms:
    [triangle with beep, triangle with message, triangle but no message, triangle while driving]
  hindi:
    [
      त्रिकोण,
      तिकोना,
      त्रिभुज,
      तिकोन,
      ट्रायंगल,
      समोसा,
      त्रिकोण में विस्मयादिबोधक,
      तिकोने में डंडी,
      खतरे का निशान,
      मास्टर वार्निंग,
    ]
  romanHindi:
    [
      trikon,
      tikona,
      tikon,
      tribhuj,
      trikon me exclamation,
      tikone me dandi,
      triangle me danda,
      triangle ke andar exclamation,
      khatre ka nishan,
    ]
