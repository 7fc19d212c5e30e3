powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red]
manualHint: Brake fluid level warning light
lookAlikes: [brake-system, coolant-level]
sources:
  - "Low brake fluid is a Stop: Hyundai Exter owner's manual, page 4-8, and Maruti Suzuki Invicto, page 302."
states:
  - id: brake-fluid
    severity: stop
    color: red
    name:
      en: Brake fluid low
      hi: ब्रेक फ़्लूइड कम
    summary:
      en: Start slowing early. The brakes may be weak, so press hard if needed.
      hi: पहले से रफ़्तार घटाएँ। ब्रेक कमज़ोर हो सकते हैं, ज़रूरत पड़े तो ज़ोर से दबाएँ।
    never:
      en: Never put anything but the right brake fluid in this tank, not even water.
      hi: इस डिब्बी में सही ब्रेक फ़्लूइड के सिवा कभी कुछ न डालें, पानी भी नहीं।
    meaning:
      en: The fluid that works the brakes is low, from a leak or worn pads. With a leak, the brakes can fail at any press of the pedal.
      hi: ब्रेक जिस फ़्लूइड से लगते हैं, वह लीक या घिसे पैड की वजह से कम है। लीक हो तो पेडल दबाने पर ब्रेक कभी भी फ़ेल हो सकते हैं।
    steps:
      - en: Turn on the hazard lights, apply the handbrake and select P or first gear. Move everyone well away from traffic.
        hi: हैज़र्ड लाइट चालू करें, हैंडब्रेक लगाएँ और गाड़ी P या पहले गियर में डालें। सबको ट्रैफ़िक से दूर ले जाएँ।
      - en: If it is safe, open the bonnet. Read the level on the small see-through tank, usually near the windscreen, without opening its cap. Keep clear of hot parts.
        hi: सुरक्षित हो तो बोनट खोलें। छोटी पारदर्शी डिब्बी में ढक्कन खोले बिना लेवल देखें। वह अक्सर आगे के शीशे के पास होती है। गरम हिस्सों से दूर रहें।
      - en: 'Look for wet patches under the car and near each wheel. Do not touch the fluid: it harms skin and eyes.'
        hi: 'गाड़ी के नीचे और हर पहिये के पास गीलापन देखें। फ़्लूइड न छुएँ: उससे त्वचा और आँखों को नुकसान होता है।'
      - en: Call the roadside helpline for a flatbed truck, not a rope tow. Topping up may put the lamp out, but it does not stop a leak.
        hi: रोडसाइड हेल्पलाइन से फ़्लैटबेड ट्रक मँगाएँ, रस्सी से टो न कराएँ। फ़्लूइड भरने से बत्ती बुझ सकती है, पर लीक नहीं रुकती।
      - en: Ask the workshop to find where the fluid went, and to check the pads, before you drive again.
        hi: दोबारा चलाने से पहले वर्कशॉप से पता कराएँ कि फ़्लूइड कहाँ गया, और पैड भी जँचवाएँ।
keywords:
  names:
    [
      brake fluid,
      brake oil,
      low brake fluid,
      brake oil low,
      brake fluid level,
      break oil,
      break fluid,
      brake reservoir,
      DOT 3,
      DOT 4,
      hydraulic fluid,
      brake liquid,
    ]
  shapes:
    [
      circle with liquid,
      circle with water in brackets,
      half filled circle,
      wavy line in circle,
      waves in circle with brackets,
      liquid level in brackets,
      circle with drops,
    ]
  messages:
    [
      brake fluid low,
      check brake fluid level,
      brake fluid level low,
      top up brake fluid,
      stop check brake fluid,
    ]
  symptoms:
    [
      brake oil leak,
      brake fluid leaking,
      fluid near wheel,
      brake fluid below min,
      soft brake pedal,
      spongy brakes,
      pedal sinking,
      brake pipe leak,
    ]
  hindi:
    [ब्रेक ऑयल, ब्रेक ऑयल कम, ब्रेक का तेल, ब्रेक फ़्लूइड, ब्रेक ऑयल लीक, गोले में पानी, गोले में लहर, पहिये के पास तेल]
  romanHindi:
    [
      brake oil kam,
      brek oil,
      brake ka tel,
      brake ka tel kam,
      brake oil tapak raha,
      brake oil khatam,
      gole me pani,
      gole me lehar,
      pahiye ke paas tel,
    ]
