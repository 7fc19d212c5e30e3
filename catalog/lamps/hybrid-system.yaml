powertrains: [hybrid]
prevalence: most
colors: [amber, red]
manualHint: Hybrid system warning light
lookAlikes: [hybrid-hot, ev-battery-fault, master-warning, ev-system-fault]
question:
  en: Has power dropped, or does a message say stop?
  hi: क्या पावर घटी है, या मैसेज रुकने को कह रहा है?
states:
  - id: hybrid-system
    severity: caution
    color: red
    name:
      en: Hybrid fault
      hi: हाइब्रिड में खराबी
    badge:
      en: drives fine
      hi: ठीक चल रही
    answer:
      en: No, it drives normally
      hi: नहीं, ठीक चल रही है
    stateKeywords: [drives normally, drives fine]
    summary:
      en: Drive gently, straight to an authorised workshop.
      hi: आराम से चलाकर सीधे कंपनी की वर्कशॉप जाएँ।
    stopIf:
      en: power drops, READY goes off, a message says stop, a buzzer keeps sounding, or you smell burning.
      hi: पावर घटे, READY बुझ जाए, मैसेज रुकने को कहे, बज़र बजता रहे, या जलने की गंध आए।
    never:
      en: Never touch the orange cables or the hybrid battery. A shock can kill.
      hi: नारंगी तार या हाइब्रिड बैटरी कभी न छुएँ। करंट से जान जा सकती है।
    meaning:
      en: The car has found a fault in its hybrid battery, electric motor or their controls. It may drive normally for now, then lose power or not start again.
      hi: गाड़ी को हाइब्रिड बैटरी, बिजली की मोटर या उनके कंट्रोल में खराबी मिली है। हो सकता है अभी ठीक चले, फिर पावर घट जाए या दोबारा स्टार्ट न हो।
    steps:
      - en: Park safely, keep the car switched on and read the message on the display. Take a photo of it. If it says to stop, do not drive on.
        hi: सुरक्षित जगह रुकें और गाड़ी चालू रखकर स्क्रीन का मैसेज पढ़ें। उसकी फ़ोटो ले लें। उसमें रुकने को कहा हो तो आगे न चलाएँ।
      - en: Check the petrol gauge and fill up if it is low. Running on the battery with an empty tank can damage a hybrid.
        hi: पेट्रोल का मीटर देखें, कम हो तो भरवाएँ। खाली टंकी के साथ बैटरी पर चलाने से हाइब्रिड गाड़ी खराब हो सकती है।
      - en: Go to the nearest authorised workshop now. Keep left, and avoid overtaking and ghat roads. If it is far, call the roadside helpline.
        hi: अभी कंपनी की सबसे पास की वर्कशॉप जाएँ। बाएँ चलें, ओवरटेक और घाट की सड़कों से बचें। वर्कशॉप दूर हो तो रोडसाइड हेल्पलाइन पर फ़ोन करें।
      - en: Show the photo, and mention any deep water or signs of rats. A warning that clears on a restart is not repaired.
        hi: फ़ोटो दिखाएँ, और गाड़ी गहरे पानी में गई हो या चूहों के निशान हों तो बताएँ। दोबारा स्टार्ट करने पर बत्ती बुझने से खराबी ठीक नहीं होती।
  - id: hybrid-system-power-loss
    severity: stop
    color: red
    name:
      en: Hybrid failure
      hi: हाइब्रिड फ़ेल
    badge:
      en: power loss
      hi: पावर कम
    answer:
      en: Yes, weak or says stop
      hi: हाँ, पावर कम या रुकने को कहा
    stateKeywords: [power loss, losing power, no power, stop, stopped, buzzer, not starting]
    summary:
      en: The car may lose all power. Get off the road while it still moves.
      hi: गाड़ी की पूरी पावर जा सकती है। उसके रुक जाने से पहले किनारे लगा लें।
    never:
      en: Never touch the orange cables or the hybrid battery. A shock can kill.
      hi: नारंगी तार या हाइब्रिड बैटरी कभी न छुएँ। करंट से जान जा सकती है।
    meaning:
      en: The hybrid system has a serious fault and may shut down. The steering and brakes may then need much more force.
      hi: हाइब्रिड सिस्टम में बड़ी खराबी है और वह बंद हो सकता है। तब स्टीयरिंग और ब्रेक में बहुत ज़्यादा ज़ोर लग सकता है।
    steps:
      - en: Turn on the hazard lights. Leave the car in P with the parking brake on.
        hi: हैज़र्ड लाइट चालू करें। गाड़ी P में रखें और पार्किंग ब्रेक लगाएँ।
      - en: Get everyone out on the side away from traffic. With smoke or a burning smell, move far away and call 112.
        hi: सबको उस तरफ़ से उतारें जिधर ट्रैफ़िक न हो। धुआँ या जलने की गंध हो तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
      - en: Call the roadside helpline and tell them the message that you saw. Do not keep trying to start the car.
        hi: रोडसाइड हेल्पलाइन पर फ़ोन करके बताएँ कि क्या मैसेज दिखा था। गाड़ी बार-बार स्टार्ट करने की कोशिश न करें।
      - en: Ask for a flatbed truck to an authorised workshop. Towing with the wheels on the road can damage the motor.
        hi: कंपनी की वर्कशॉप तक के लिए फ़्लैटबेड ट्रक मँगाएँ। पहिए सड़क पर रखकर खींचने से मोटर खराब हो सकती है।
keywords:
  names:
    [
      hybrid fault,
      hybrid system,
      hybrid system fault,
      hybrid error,
      hybrid problem,
      hybrid failure,
      strong hybrid,
      HEV fault,
      'e:HEV fault',
      inverter fault,
      hybrid synergy drive,
      power system,
    ]
  shapes:
    [
      car with exclamation mark,
      car outline with exclamation mark,
      side of car with exclamation mark,
      exclamation mark through car,
      car with line and dot,
      car with i,
      triangle with hybrid message,
    ]
  messages:
    [
      check hybrid system,
      hybrid system malfunction,
      hybrid system malfunction visit your dealer,
      hybrid system stopped,
      hybrid system failure,
      check hybrid system turn off engine,
      stop the vehicle in a safe place,
      power system problem,
      car!,
    ]
  symptoms:
    [
      hybrid not starting,
      hybrid losing power,
      READY not coming,
      EV mode not working,
      hybrid battery not charging,
      engine never switches off,
      hybrid beeping,
    ]
  hindi:
    [
      हाइब्रिड खराब,
      हाइब्रिड सिस्टम,
      हाइब्रिड में खराबी,
      हाइब्रिड फ़ेल,
      चेक हाइब्रिड,
      गाड़ी में विस्मयादिबोधक,
      कार पर डंडी और बिंदी,
      हाइब्रिड स्टार्ट नहीं,
    ]
  romanHindi:
    [
      hybrid kharab,
      haibrid kharab,
      hybrid me dikkat,
      hybrid fail,
      hybrid band,
      gadi me exclamation,
      car par dandi,
      hybrid start nahi,
    ]
