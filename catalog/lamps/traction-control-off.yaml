powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: TRC OFF / TCS OFF indicator
lookAlikes: [stability-control-off, stability-control, overdrive-off]
sources:
  - General guidance. No manual in the catalog describes this lamp.
states:
  - id: traction-control-off
    severity: info
    color: amber
    name:
      en: Traction control off
      hi: ट्रैक्शन कंट्रोल बंद
    summary:
      en: Press the traction button to switch it back on for the road.
      hi: सड़क पर चलने के लिए ट्रैक्शन का बटन दबाकर इसे फिर चालू करें।
    meaning:
      en: The system that stops the wheels from spinning as you accelerate is switched off. That helps when you are stuck in mud or sand, but the car slips more easily on a wet road.
      hi: एक्सेलरेटर देने पर पहियों को स्लिप होने से रोकने वाला सिस्टम बंद है। कीचड़ या रेत में फँसने पर इससे मदद मिलती है, पर गीली सड़क पर गाड़ी जल्दी फिसलती है।
    steps:
      - en: Press the button marked TRC, TCS or with a skidding car. Accelerate gently until the lamp is out.
        hi: TRC, TCS या फिसलती गाड़ी के निशान वाला बटन दबाएँ। बत्ती बुझने तक एक्सेलरेटर आराम से दें।
      - en: If it lit by itself and stays lit after a restart in the normal drive mode, have it checked in a day or two.
        hi: बत्ती अपने आप जली हो और नॉर्मल ड्राइव मोड में दोबारा स्टार्ट करने पर भी जले, तो एक-दो दिन में जाँच कराएँ।
keywords:
  names: [traction control off, traction off, TRC, TCS, TC, ASR, anti slip off, traction button]
  shapes: [letters TRC OFF, TC crossed out, TC in circle, TC with slash]
  messages:
    [
      TRC OFF,
      TCS OFF,
      TC OFF,
      TRAC OFF,
      ASR OFF,
      traction control disabled,
      traction control turned off,
      ASR deactivated,
    ]
  symptoms: [wheels spin on takeoff, pressed traction button]
  hindi: [ट्रैक्शन कंट्रोल बंद, ट्रैक्शन ऑफ, टीसीएस बंद, टीआरसी ऑफ]
  romanHindi: [traction band, tcs band, trc off likha, trekshan control]
