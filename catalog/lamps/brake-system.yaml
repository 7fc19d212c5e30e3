powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [red, amber]
manualHint: Brake system warning light
lookAlikes:
  [
    parking-brake,
    tyre-pressure,
    abs,
    master-warning,
    epb-fault,
    brake-fluid,
    brake-pad-wear,
    regen-limited,
  ]
question:
  en: Red or yellow? If red, is the handbrake on?
  hi: लाल है या पीली? लाल है तो क्या हैंडब्रेक लगा है?
states:
  - id: brake-system-handbrake
    severity: info
    color: red
    name:
      en: Handbrake on
      hi: हैंडब्रेक लगा है
    badge:
      en: applied
      hi: लगा हुआ
    answer:
      en: Red, handbrake on
      hi: लाल, हैंडब्रेक लगा है
    stateKeywords:
      [handbrake on, handbrake up, applied, engaged, pulled, parked, हैंडब्रेक लगा, handbrake laga]
    summary:
      en: Release the handbrake. Still lit? Do not drive.
      hi: हैंडब्रेक हटाएँ। बत्ती फिर भी जले तो गाड़ी न चलाएँ।
    stopIf:
      en: it stays lit with the handbrake fully off, lights up as you drive, or the pedal feels soft.
      hi: हैंडब्रेक पूरा हटाने पर भी बत्ती जलती रहे, चलते-चलते जल जाए, या पेडल नरम लगे।
    never:
      en: Never drive with the handbrake partly on. It overheats the rear brakes.
      hi: आधा लगा हैंडब्रेक छोड़कर गाड़ी कभी न चलाएँ। इससे पिछले ब्रेक बहुत गरम हो जाते हैं।
    meaning:
      en: This lamp is normal while the handbrake is on. The same lamp also warns of a brake fault, so it must go out before you drive.
      hi: हैंडब्रेक लगा हो तो यह बत्ती जलना ठीक है। यही बत्ती ब्रेक की खराबी भी बताती है, इसलिए चलने से पहले इसका बुझना ज़रूरी है।
    steps:
      - en: Start the car and keep your foot on the brake pedal.
        hi: गाड़ी स्टार्ट करें और ब्रेक पेडल दबाए रखें।
      - en: Lift the lever a little, press its button and lower it all the way. If your car has a (P) switch instead, release that.
        hi: लीवर थोड़ा ऊपर उठाएँ, उसका बटन दबाएँ और पूरा नीचे कर दें। लीवर की जगह (P) स्विच हो तो उससे ब्रेक हटाएँ।
      - en: See that the lamp is out before you move. If it stays lit, put the handbrake back on and call the roadside helpline.
        hi: चलने से पहले देख लें कि बत्ती बुझ गई है। जलती रहे तो हैंडब्रेक फिर लगाएँ और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If you drove with it on and smell burning, stop and let the brakes cool without touching them. Test them at walking speed, and have them checked today.
        hi: लगे हैंडब्रेक में गाड़ी चल गई और जलने की बू आए, तो रुकें और ब्रेक बिना छुए ठंडे होने दें। पैदल की रफ़्तार पर उन्हें परखें, और आज ही जाँच कराएँ।
  - id: brake-system-amber
    severity: caution
    color: amber
    name:
      en: Check brakes
      hi: ब्रेक जँचवाएँ
    badge:
      en: yellow
      hi: पीली
    answer:
      en: Yellow or orange
      hi: पीली या नारंगी
    stateKeywords: [hybrid brake, regenerative brake, electronic brake]
    summary:
      en: Leave a long gap, brake early and go straight to a workshop.
      hi: आगे ज़्यादा दूरी रखें, ब्रेक पहले से लगाएँ और सीधे वर्कशॉप जाएँ।
    stopIf:
      en: the red (!) is lit with the handbrake off, or the pedal feels soft, sinks or turns very hard.
      hi: हैंडब्रेक हटा होने पर भी लाल (!) जले, या पेडल नरम लगे, धँसे या बहुत सख़्त हो जाए।
    meaning:
      en: "An electric part of the brakes has a fault: the parking brake, the hill hold, or the braking that charges a hybrid or electric car's battery. The foot brake should still work, but may feel different. A yellow ! in a U shape, not a circle, is the tyre lamp: stop and look at the tyres."
      hi: 'ब्रेक के किसी बिजली वाले हिस्से में खराबी है: पार्किंग ब्रेक, हिल होल्ड, या हाइब्रिड और इलेक्ट्रिक गाड़ी की बैटरी चार्ज करने वाली ब्रेकिंग। पैर का ब्रेक काम करना चाहिए, पर अलग लग सकता है। पीला ! गोले में नहीं, U के आकार में हो, तो वह टायर की बत्ती है: रुककर टायर देखें।'
    steps:
      - en: Slow down. When nobody is close behind, press the brake gently to feel that the car slows as usual.
        hi: रफ़्तार कम करें। पीछे पास में कोई न हो तो हल्का ब्रेक लगाकर देखें कि गाड़ी हमेशा की तरह धीमी हो रही है।
      - en: Keep your foot on the brake at signals and on slopes. Do not rely on auto hold or hill hold.
        hi: सिग्नल और ढलान पर पैर ब्रेक पर रखें। ऑटो होल्ड या हिल होल्ड के भरोसे न रहें।
      - en: Drive to a workshop now. Avoid high speed and ghat roads.
        hi: अभी वर्कशॉप जाएँ। तेज़ रफ़्तार और पहाड़ी रास्तों से बचें।
      - en: Park on level ground, in P or first gear. The parking brake may not hold.
        hi: गाड़ी समतल जगह पर, P या पहले गियर में खड़ी करें। हो सकता है पार्किंग ब्रेक न पकड़े।
      - en: Tell the workshop that the lamp was yellow, and show a photo of any message. A lamp that clears on a restart is not repaired.
        hi: वर्कशॉप को बताएँ कि बत्ती पीली थी, और कोई मैसेज आया हो तो उसकी फ़ोटो दिखाएँ। दोबारा स्टार्ट करने पर बत्ती बुझ जाने से खराबी ठीक नहीं होती।
  - id: brake-system
    severity: stop
    color: red
    name:
      en: Brake fault
      hi: ब्रेक में खराबी
    badge:
      en: stays on
      hi: जलती रहे
    answer:
      en: Red, handbrake off
      hi: लाल, हैंडब्रेक हटा है
    stateKeywords:
      [
        released,
        handbrake off,
        handbrake down,
        stays on,
        still on,
        while driving,
        fluid,
        oil,
        leak,
        fail,
        failure,
        soft,
        spongy,
        sinking,
        not working,
        फेल,
        हटाने के बाद,
        hatane ke baad,
        neeche,
        chalte hue,
      ]
    summary:
      en: Brake early and stop. The pedal may need a much harder push.
      hi: दूर से ही ब्रेक लगाकर रुकें। पेडल बहुत ज़ोर से दबाना पड़ सकता है।
    never:
      en: Never drive on with a leak or a soft pedal, even after topping up the fluid.
      hi: लीक हो या पेडल नरम हो तो गाड़ी कभी न चलाएँ, फ़्लूइड भरने के बाद भी नहीं।
    meaning:
      en: Brake fluid is low or part of the brakes has failed. If the car will not slow, keep pressing hard, shift to a lower gear and raise the handbrake slowly, or hold its switch on.
      hi: ब्रेक फ़्लूइड कम है या ब्रेक का कोई हिस्सा फ़ेल है। गाड़ी धीमी न हो तो पेडल ज़ोर से दबाए रखें, छोटा गियर लगाएँ और हैंडब्रेक धीरे-धीरे खींचें, या उसका स्विच लगाकर पकड़े रहें।
    steps:
      - en: Turn on the hazard lights. Apply the handbrake and select P or first gear. Get passengers out, well away from traffic.
        hi: हैज़र्ड लाइट चालू करें। हैंडब्रेक लगाएँ और गाड़ी P या पहले गियर में डालें। सवारियों को उतारकर ट्रैफ़िक से दूर करें।
      - en: Was the handbrake partly on as you drove? Restart in P or neutral, foot on the brake, and take the handbrake off. Go on only if the lamp is out, the pedal firm and nothing smells burnt.
        hi: चलते समय हैंडब्रेक थोड़ा लगा रह गया था? पैर ब्रेक पर रखकर P या न्यूट्रल में स्टार्ट करें और हैंडब्रेक पूरा हटाएँ। आगे तभी बढ़ें जब बत्ती बुझ जाए, पेडल टाइट हो और जलने की बू न आए।
      - en: Otherwise keep the handbrake on and the car off. If safe, look at the brake fluid tank under the bonnet and for wet patches near each wheel. Fluid below MIN means a leak or worn pads.
        hi: वरना हैंडब्रेक लगाकर गाड़ी बंद रखें। सुरक्षित हो तो बोनट के नीचे ब्रेक फ़्लूइड की डिब्बी और हर पहिये के पास गीलापन देखें। फ़्लूइड MIN से नीचे हो तो लीक है या पैड घिसे हैं।
      - en: 'Call the roadside helpline for a flatbed truck, even if the fluid looks full. Do not accept a rope tow: it needs working brakes.'
        hi: 'फ़्लूइड पूरा दिखे तब भी रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ। रस्सी से टो न कराएँ: उसमें ब्रेक का ठीक होना ज़रूरी है।'
      - en: Tell the workshop how the pedal felt and what you saw. A lamp that comes and goes on bends, or clears on a restart, is not repaired.
        hi: वर्कशॉप को बताएँ कि पेडल कैसा लगा और आपने क्या देखा। बत्ती मोड़ पर आए-जाए या दोबारा स्टार्ट करने पर बुझ जाए, तब भी खराबी ठीक नहीं हुई है।
    ev:
      meaning:
        en: Brake fluid is low or part of the brakes has failed. If the car will not slow, keep pressing hard and hold the parking brake switch on, or raise the handbrake slowly.
        hi: ब्रेक फ़्लूइड कम है या ब्रेक का कोई हिस्सा फ़ेल है। गाड़ी धीमी न हो तो पेडल ज़ोर से दबाए रखें और पार्किंग ब्रेक का स्विच लगाकर पकड़े रहें, या हैंडब्रेक धीरे-धीरे खींचें।
keywords:
  names:
    [
      brake,
      brakes,
      handbrake,
      hand brake,
      brake system,
      brake failure,
      brake fluid,
      brake oil,
      low brake fluid,
      parking brake,
      emergency brake,
      break,
      handbreak,
      hand break,
      master cylinder,
      brake booster,
    ]
  shapes:
    [
      exclamation mark in circle,
      circle with exclamation mark,
      exclamation mark,
      exclamation in brackets,
      circle with brackets,
      exclamation point,
      round exclamation,
      circle in parentheses,
      i in circle,
      upside down i,
      line and dot in circle,
      circle with curved lines on both sides,
      ring with two arcs,
      brake drum,
      exclamation and P,
      clock with one hand,
      thali with exclamation,
    ]
  messages:
    [
      (!),
      ((!)),
      '!',
      (i),
      (!)(P),
      (!) BRAKE,
      check brake system,
      brake system malfunction,
      brake fluid low,
      braking system fault,
      braking power low,
      release parking brake,
      park brake engaged,
      brake fault stop vehicle,
    ]
  symptoms:
    [
      handbrake released but still on,
      handbrake down still on,
      brakes not working,
      soft brake pedal,
      spongy brakes,
      pedal goes to floor,
      pedal sinking,
      brake pedal hard,
      weak brakes,
      car not stopping,
      takes longer to stop,
      brake oil leak,
      comes on when turning,
      comes on when braking,
      beeping when moving off,
      drove with handbrake on,
    ]
  hindi:
    [
      ब्रेक,
      हैंडब्रेक,
      हैंड ब्रेक,
      ब्रेक फेल,
      ब्रेक ऑयल,
      ब्रेक का तेल,
      गोले में विस्मयादिबोधक,
      विस्मयादिबोधक चिह्न,
      गोले में डंडी और बिंदी,
      ब्रैकेट में गोला,
      ब्रेक नहीं लग रहा,
      ब्रेक कम लग रहे,
      पेडल धँस रहा,
      ब्रेक ढीला,
      हैंडब्रेक हटाने के बाद भी,
    ]
  romanHindi:
    [
      brek,
      handbrek,
      brake fail,
      break fail,
      brake nahi lag raha,
      brake kam lag raha,
      brake dheela,
      brake ka tel,
      gole me exclamation,
      gole mein danda,
      gola aur bindi,
      ulta i,
      pedal dhas raha,
      pedal neeche ja raha,
      handbrake neeche phir bhi,
      handbrake hatane ke baad,
      gadi ruk nahi rahi,
    ]
