powertrains: [petrol, diesel, ev]
prevalence: every-car
colors: [amber, red]
manualHint: ABS warning light
lookAlikes: [brake-system, stability-control]
question:
  en: 'Handbrake off: is the red (!) lit too?'
  hi: हैंडब्रेक हटाने पर क्या लाल (!) भी जल रही है?
states:
  - id: abs
    severity: caution
    color: amber
    name:
      en: ABS fault
      hi: ABS में खराबी
    badge:
      en: alone
      hi: अकेली
    answer:
      en: No, only ABS
      hi: नहीं, सिर्फ़ ABS
    stateKeywords: [only, alone, sensor, सिर्फ़, sirf]
    summary:
      en: Leave a long gap and brake gently. Get it checked today.
      hi: आगे ज़्यादा दूरी रखें और ब्रेक आराम से लगाएँ। आज ही जाँच कराएँ।
    stopIf:
      en: the red (!) brake lamp is also lit with the handbrake off, or the pedal feels soft or sinks.
      hi: हैंडब्रेक हटा होने पर ब्रेक की लाल (!) बत्ती भी जले, या पेडल नरम लगे या धँसे।
    meaning:
      en: ABS, which keeps the wheels from locking in a hard stop, is not working. Ordinary braking still works, but sudden braking can make the car skid and stop it from steering.
      hi: ABS तेज़ ब्रेक में पहियों को जाम होने से बचाता है, और वह काम नहीं कर रहा। आम ब्रेक काम करते हैं, पर अचानक ब्रेक लगाने से गाड़ी फिसल सकती है और हो सकता है मोड़ने पर न मुड़े।
    steps:
      - en: Slow down and brake early, most of all on wet roads, gravel and ghat roads.
        hi: रफ़्तार कम करें और ब्रेक पहले से लगाएँ, ख़ासकर गीली सड़क, बजरी और पहाड़ी रास्तों पर।
      - en: If the wheels lock and slide, ease the pedal a little until they roll, then press again.
        hi: पहिये जाम होकर घिसटें तो पेडल थोड़ा ढीला करें, और पहिये घूमते ही फिर दबाएँ।
      - en: Park somewhere safe, switch the car off and start it again. A glow of a few seconds at the start is only the self-test.
        hi: सुरक्षित जगह रुकें, गाड़ी बंद करके फिर स्टार्ट करें। शुरू में कुछ सेकंड बत्ती जलना सिर्फ़ गाड़ी की अपनी जाँच है।
      - en: If it stays lit or comes back, go to a workshop today. A restart can clear the lamp, but it repairs nothing.
        hi: बत्ती जलती रहे या फिर आए तो आज ही वर्कशॉप जाएँ। दोबारा स्टार्ट करने से बत्ती बुझ सकती है, पर खराबी ठीक नहीं होती।
      - en: Ask for a scan and a check of the wheel sensors before any costly part is changed. Mud, monsoon water and rat-bitten wires are common causes.
        hi: कोई महँगा पुर्ज़ा बदलने से पहले स्कैन और पहियों के सेंसर की जाँच कराएँ। कीचड़, बारिश का पानी और चूहों के काटे तार आम वजहें हैं।
  - id: abs-with-brake
    severity: stop
    color: amber
    name:
      en: ABS + brake fault
      hi: ABS और ब्रेक खराब
    badge:
      en: with red (!)
      hi: लाल (!) के साथ
    answer:
      en: Yes, both are lit
      hi: हाँ, दोनों जल रही हैं
    stateKeywords:
      [
        both,
        together,
        EBD,
        with brake,
        and brake,
        handbrake,
        exclamation,
        दोनों,
        साथ,
        dono,
        saath,
        ek sath,
      ]
    summary:
      en: Brake gently, in a straight line. Hard braking can spin the car.
      hi: गाड़ी सीधी रखकर आराम से ब्रेक लगाएँ। तेज़ ब्रेक से गाड़ी घूम सकती है।
    never:
      en: Never drive on with both lamps lit, even if the brakes feel normal.
      hi: दोनों बत्तियाँ जल रही हों तो गाड़ी कभी न चलाएँ, चाहे ब्रेक ठीक लगें।
    meaning:
      en: ABS and the system that shares braking between front and rear (EBD) may both have failed. The rear wheels can lock without warning. Brake fluid may also be low.
      hi: हो सकता है ABS और आगे-पीछे ब्रेक का ज़ोर बाँटने वाला सिस्टम (EBD), दोनों फ़ेल हो गए हों। पिछले पहिये अचानक जाम हो सकते हैं। ब्रेक फ़्लूइड भी कम हो सकता है।
    steps:
      - en: Turn on the hazard lights and apply the handbrake. Get passengers out on the side away from traffic.
        hi: हैज़र्ड लाइट चालू करें और हैंडब्रेक लगाएँ। सवारियों को उस तरफ़ से उतारें जिधर ट्रैफ़िक न हो।
      - en: Was the handbrake partly on as you drove? Restart in P or neutral, foot on the brake, and take the handbrake off. If only ABS stays lit and the pedal is firm, drive gently to a workshop.
        hi: चलते समय हैंडब्रेक थोड़ा लगा रह गया था? पैर ब्रेक पर रखकर P या न्यूट्रल में स्टार्ट करें और हैंडब्रेक पूरा हटाएँ। सिर्फ़ ABS जलती रहे और पेडल टाइट हो तो आराम से चलाकर वर्कशॉप जाएँ।
      - en: Otherwise keep the handbrake on and the car switched off. If it is safe, see whether the brake fluid under the bonnet is below MIN, and look for wet patches near the wheels.
        hi: वरना हैंडब्रेक लगाकर गाड़ी बंद रखें। सुरक्षित हो तो देखें कि बोनट के नीचे ब्रेक फ़्लूइड MIN से कम तो नहीं, और पहियों के पास गीलापन देखें।
      - en: 'Call the roadside helpline for a flatbed truck, and wait well clear of the road. Do not accept a rope tow: it needs working brakes.'
        hi: 'रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ और सड़क से दूर इंतज़ार करें। रस्सी से टो न कराएँ: उसमें ब्रेक का ठीक होना ज़रूरी है।'
      - en: Tell the workshop that both lamps lit together, and whether the speedometer or steering changed too. Lamps that clear on a restart are not repaired.
        hi: वर्कशॉप को बताएँ कि दोनों बत्तियाँ साथ जली थीं, और स्पीडोमीटर या स्टीयरिंग में भी फ़र्क़ आया या नहीं। दोबारा स्टार्ट करने पर बत्तियाँ बुझ जाने से खराबी ठीक नहीं होती।
keywords:
  names:
    [
      ABS,
      anti lock brakes,
      antilock,
      anti-lock braking system,
      ABS sensor,
      wheel speed sensor,
      wheel sensor,
      ABS module,
      ABS pump,
      anti skid brakes,
      EBD,
      brake force distribution,
      brake assist,
      ABS and brake,
      ABS and handbrake,
      ABS with brake,
    ]
  shapes:
    [
      ABS in circle,
      ABS in brackets,
      circle with ABS,
      ABS written,
      letters in circle,
      three letters in circle,
      ABS and exclamation mark,
      round ABS,
      A8S,
      AB5,
    ]
  messages:
    [
      (ABS),
      ((ABS)),
      A B S,
      ABS (!),
      check ABS,
      ABS fault,
      ABS malfunction,
      ABS failure,
      ABS error,
      service ABS,
      anti-lock brake system problem,
      EBD fault,
      EBD malfunction,
    ]
  symptoms:
    [
      wheels locking,
      wheels lock when braking,
      skids when braking,
      tyres screech when braking,
      rear wheels lock,
      car spins when braking,
      speedometer not working,
      speedometer at zero,
      brake pedal vibrates,
      pedal pulsing,
      ABS after wash,
      ABS after rain,
      ABS comes and goes,
      ABS and brake together,
    ]
  hindi:
    [
      एबीएस,
      ए बी एस,
      एबीएस ब्रेक,
      गोले में एबीएस,
      एबीएस सेंसर,
      एंटी लॉक,
      ईबीडी,
      एबीएस और ब्रेक दोनों,
      एबीएस और हैंडब्रेक,
      पहिये जाम,
      पहिया लॉक,
      ब्रेक लगाने पर फिसलना,
      टायर घिसटना,
      स्पीडोमीटर बंद,
    ]
  romanHindi:
    [
      abs likha,
      gole me abs,
      abs kharab,
      abs aur brake,
      abs aur handbrake dono,
      abs brek,
      pahiya jam,
      pahiye lock,
      chakka lock,
      brake lagane par fisalti,
      brake pe slip,
      tyre ghisat raha,
      speedometer band,
    ]
