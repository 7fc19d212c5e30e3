powertrains: [petrol, diesel]
prevalence: some
colors: [green, amber]
manualHint: 4WD indicator light
lookAlikes: [four-wheel-fault, four-wheel-low, diff-lock]
question:
  en: What colour is it, and is it flashing?
  hi: बत्ती किस रंग की है, और क्या जल-बुझ रही है?
states:
  - id: four-wheel-drive
    severity: info
    color: green
    name:
      en: 4WD on
      hi: 4WD चालू
    badge:
      en: green
      hi: हरी
    answer:
      en: Green, steady
      hi: हरी, लगातार
    stateKeywords: [engaged, steady]
    summary:
      en: All four wheels are pulling. On a dry road, go back to 2H or AUTO.
      hi: चारों पहिए खींच रहे हैं। सूखी सड़क पर वापस 2H या AUTO में आएँ।
    stopIf:
      en: it flashes yellow, or you hear grinding or smell burning from under the car.
      hi: बत्ती पीली होकर जले-बुझे, या गाड़ी के नीचे से घिसने की आवाज़ या जलने की बदबू आए।
    meaning:
      en: Four-wheel drive is engaged. It helps the car pull through mud, sand and snow. It does not help the car stop sooner.
      hi: फ़ोर-व्हील ड्राइव लगा हुआ है। इससे गाड़ी कीचड़, रेत और बर्फ़ से निकल पाती है। गाड़ी जल्दी रोकने में इससे मदद नहीं मिलती।
    steps:
      - en: If your lever or knob has 2H, use that on firm roads. In such cars, 4H on dry tar strains the gears and wears the tyres.
        hi: लीवर या नॉब पर 2H हो तो पक्की सड़क पर वही लगाएँ। ऐसी गाड़ियों में सूखी पक्की सड़क पर 4H से गियर पर ज़ोर पड़ता है और टायर घिसते हैं।
      - en: If it keeps flashing green, or lights yellow by itself, get the four-wheel drive checked.
        hi: हरी बत्ती जलती-बुझती रहे, या अपने आप पीली जले, तो फ़ोर-व्हील ड्राइव की जाँच कराएँ।
  - id: four-wheel-drive-shifting
    severity: caution
    color: green
    flashing: true
    name:
      en: 4WD not engaged
      hi: 4WD नहीं लगा
    badge:
      en: green flash
      hi: हरी जल-बुझ
    answer:
      en: Green, flashing
      hi: हरी, जल-बुझ
    stateKeywords: [flashing, blinking, shifting]
    summary:
      en: The 4WD shift has not finished. Slow down and straighten the wheels.
      hi: 4WD अभी पूरा लगा या हटा नहीं है। गाड़ी धीमी करें और पहिए सीधे करें।
    stopIf:
      en: it flashes yellow, it began after the wheels spun, or you hear grinding or smell burning.
      hi: बत्ती पीली होकर जले-बुझे, पहिए स्लिप होने के बाद जली हो, या घिसने की आवाज़ या जलने की बदबू आए।
    never:
      en: Never force the 4WD lever or move it while the wheels are slipping.
      hi: 4WD लीवर पर कभी ज़ोर न लगाएँ, न पहिए स्लिप होते समय उसे बदलें।
    meaning:
      en: The car is between two-wheel and four-wheel drive. You may have shifted at high speed, or moved the lever again too soon. Flashing that does not end can be a fault.
      hi: गाड़ी टू-व्हील और फ़ोर-व्हील ड्राइव के बीच में है। शायद आपने तेज़ रफ़्तार में बदला, या लीवर बहुत जल्दी दोबारा हिला दिया। जलना-बुझना बंद न हो तो खराबी हो सकती है।
    steps:
      - en: Lift off the accelerator and drive slowly in a straight line for a short way.
        hi: एक्सेलरेटर छोड़ें और थोड़ी दूर धीरे-धीरे सीधा चलाएँ।
      - en: Still flashing? Halt on safe, level ground and select 2H. If you need 4H, select it again and roll slowly forward.
        hi: अब भी जल-बुझ रही है? सुरक्षित, समतल जगह रुककर 2H लगाएँ। 4H चाहिए तो उसे दोबारा लगाएँ और धीरे आगे बढ़ें।
      - en: If it goes on, stay in 2H and keep off mud, sand and steep tracks.
        hi: फिर भी जलती-बुझती रहे तो 2H में रहें और कीचड़, रेत और खड़ी चढ़ाई से दूर रहें।
      - en: Get it checked today or tomorrow. Tell the workshop which shift set it off.
        hi: आज या कल जाँच कराएँ। वर्कशॉप को बताएँ कि कौन सा मोड लगाने पर यह शुरू हुआ।
  - id: four-wheel-drive-amber
    severity: caution
    color: amber
    name:
      en: Check 4WD
      hi: 4WD जाँच कराएँ
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow, steady
      hi: पीली, लगातार
    stateKeywords: [fault, steady]
    summary:
      en: Lit by itself? Keep to firm roads and get the 4WD checked today or tomorrow.
      hi: बत्ती अपने आप जली है? पक्की सड़क पर ही चलें और आज या कल 4WD की जाँच कराएँ।
    stopIf:
      en: it starts flashing, or you hear grinding or smell burning from under the car.
      hi: बत्ती जलने-बुझने लगे, या गाड़ी के नीचे से घिसने की आवाज़ या जलने की बदबू आए।
    never:
      en: Never tow this car with any wheels on the road. Ask for a flatbed truck.
      hi: कोई भी पहिया सड़क पर रखकर इस गाड़ी को कभी टो न करें। फ़्लैटबेड ट्रक मँगाएँ।
    meaning:
      en: In cars with automatic four-wheel drive, yellow means that a fault has switched the system off. In some cars with a 4WD lever or knob, yellow only shows that you selected it.
      hi: ऑटोमैटिक फ़ोर-व्हील ड्राइव वाली गाड़ियों में पीली बत्ती का मतलब है कि खराबी से सिस्टम बंद हो गया है। 4WD लीवर या नॉब वाली कुछ गाड़ियों में यह सिर्फ़ बताती है कि आपने 4WD लगाया है।
    steps:
      - en: If you selected 4H or LOCK, go back to 2H or AUTO on a firm road. If the light then goes off, nothing is wrong.
        hi: आपने 4H या LOCK लगाया हो तो पक्की सड़क पर वापस 2H या AUTO में आएँ। इससे बत्ती बुझ जाए तो कोई खराबी नहीं है।
      - en: If it stays on, drive gently and avoid mud, sand and snow. Only two wheels may be pulling.
        hi: बत्ती जली रहे तो आराम से चलाएँ और कीचड़, रेत और बर्फ़ से बचें। हो सकता है सिर्फ़ दो पहिए खींच रहे हों।
      - en: Get the four-wheel drive scanned today or tomorrow, even if a restart clears the light.
        hi: आज या कल फ़ोर-व्हील ड्राइव स्कैन कराएँ, चाहे दोबारा स्टार्ट करने से बत्ती बुझ जाए।
  - id: four-wheel-drive-hot
    severity: stop
    color: amber
    flashing: true
    name:
      en: 4WD too hot
      hi: 4WD बहुत गरम
    badge:
      en: yellow flash
      hi: पीली जल-बुझ
    answer:
      en: Yellow, flashing
      hi: पीली, जल-बुझ
    stateKeywords: [flashing, blinking, wheelspin]
    summary:
      en: Park and let the four-wheel drive cool. Then look at the tyres.
      hi: गाड़ी खड़ी करके फ़ोर-व्हील ड्राइव ठंडा होने दें। फिर टायर देखें।
    never:
      en: Never keep spinning the wheels to get out of mud or sand.
      hi: कीचड़ या रेत से निकलने के लिए रेस देकर पहिए कभी न घुमाते रहें।
    meaning:
      en: The four-wheel drive is too hot from spinning wheels, or the tyres differ in size. It cuts out to protect itself, so only two wheels may pull.
      hi: पहिए स्लिप होने से फ़ोर-व्हील ड्राइव बहुत गरम है, या टायर अलग-अलग साइज़ के हैं। यह अपने बचाव में बंद हो जाता है, इसलिए हो सकता है सिर्फ़ दो पहिए खींचें।
    steps:
      - en: Turn on the hazard lights, set the handbrake and select P or neutral. No smoke, leak or blocked exhaust? Start the engine again right away and let it idle in the open, clear of dry grass.
        hi: हैज़र्ड लाइट जलाएँ, हैंडब्रेक लगाएँ और गियर P या न्यूट्रल में डालें। धुआँ या लीक नहीं है और साइलेंसर का मुँह खुला है? इंजन तुरंत फिर स्टार्ट करें और खुले में, सूखी घास से दूर, बिना रेस दिए चलने दें।
      - en: 'Wait several minutes at least, until the 4WD light stops flashing. Keep the engine off if mud or snow blocks the exhaust pipe: the fumes can kill.'
        hi: 'कम से कम कुछ मिनट, 4WD बत्ती का जलना-बुझना बंद होने तक रुकें। साइलेंसर का मुँह कीचड़ या बर्फ़ में दबा हो तो इंजन बंद रखें: धुएँ से जान जा सकती है।'
      - en: 'Keeping clear of traffic, look for a soft tyre or one of another size, such as the stepney. Cooling will not cure that: get the tyre filled or changed.'
        hi: 'ट्रैफ़िक से बचकर देखें कि किसी टायर में हवा कम है या कोई अलग साइज़ का है, जैसे स्टेपनी। यह ठंडा होने से ठीक नहीं होगा: हवा भरवाएँ या टायर बदलवाएँ।'
      - en: Once the light is off, drive on gently. If you are stuck in mud or sand, get the car pulled out.
        hi: बत्ती बुझ जाए तो आराम से चलें। गाड़ी कीचड़ या रेत में फँसी हो तो खिंचवाकर निकालें।
      - en: If it keeps flashing, or there is smoke, a leak or grinding, switch off and stand well away. Call the roadside helpline for a flatbed truck.
        hi: बत्ती जलती-बुझती रहे, या धुआँ, लीक या घिसने की आवाज़ हो, तो गाड़ी बंद करके दूर खड़े हों। रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ।
keywords:
  names:
    [
      4WD,
      four wheel drive,
      4x4,
      4 wheel drive,
      four by four,
      AWD,
      all wheel drive,
      AllGrip,
      4XPLOR,
      high range,
      transfer case,
    ]
  shapes:
    [
      four wheels joined by lines,
      four tyres and axles,
      chassis from above,
      two axles,
      two dumbbells,
      letter I with wheels,
      four blocks,
    ]
  messages: [4H, H4, 4HI, 4WD high, 4WD auto, 4WD lock, 2H, 4WD shift in progress]
  symptoms:
    [4WD not engaging, stuck in 4H, tyres hop in tight turns, 4WD cut out in sand, 4WD overheating]
  hindi: [फ़ोर व्हील ड्राइव, फोर बाय फोर, चार पहिए, चार टायर जुड़े हुए, चेसिस, फोर व्हील नहीं लग रहा]
  romanHindi:
    [
      char pahiye,
      chaar pahiya,
      char tyre jude hue,
      for by for,
      chesis,
      4x4 nahi lag raha,
      4x4 garam,
    ]
