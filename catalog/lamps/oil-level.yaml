powertrains: [petrol, diesel]
prevalence: some
colors: [amber]
manualHint: Engine oil level warning light
lookAlikes: [oil-pressure, coolant-level, oil-change]
states:
  - id: oil-level
    severity: stop
    color: amber
    name:
      en: Engine oil level
      hi: इंजन ऑयल लेवल
    summary:
      en: Check the engine oil before you drive on. Top up if it is low.
      hi: आगे चलने से पहले इंजन ऑयल देखें। कम हो तो डालें।
    never:
      en: Never fill above the top mark. Too much oil also harms the engine.
      hi: ऊपर के निशान से ज़्यादा कभी न भरें। ज़्यादा ऑयल से भी इंजन खराब होता है।
    meaning:
      en: The engine oil is probably low, and driving on can leave the engine without oil. On some cars this lamp also shows too much oil or a faulty level sensor.
      hi: इंजन ऑयल शायद कम है, और चलाते रहने से इंजन सूखा चल सकता है। कुछ गाड़ियों में यह बत्ती ऑयल ज़्यादा होने या लेवल सेंसर खराब होने पर भी जलती है।
    steps:
      - en: Switch on the hazard lights. Wait a few minutes, clear of traffic, for the oil to settle. The car must be level for a true reading.
        hi: हैज़र्ड लाइट जलाएँ। ऑयल नीचे बैठने तक कुछ मिनट ट्रैफ़िक से दूर रुकें। सही लेवल तभी दिखेगा जब गाड़ी समतल जगह पर हो।
      - en: Open the bonnet and keep your hands away from hot parts and the fan. Pull out the dipstick, the rod with a ring handle. Wipe it, push it fully in, pull it out and read the level.
        hi: बोनट खोलें और हाथ गरम हिस्सों और पंखे से दूर रखें। छल्ले वाली छड़ (डिपस्टिक) निकालें। पोंछें, पूरी अंदर डालें, फिर निकालकर लेवल देखें।
      - en: Near or below the lower mark? Add the oil your manual names, a little at a time. Close the oil cap tightly.
        hi: ऑयल नीचे के निशान के पास या उससे कम है? मैनुअल में लिखा ऑयल थोड़ा-थोड़ा डालें। ऑयल का ढक्कन कसकर बंद करें।
      - en: If oil is dripping, the level is above the top mark, or it is low and you have none to add, do not start the engine. Call the roadside helpline.
        hi: ऑयल टपक रहा हो, ऊपर के निशान से ज़्यादा हो, या कम हो और डालने को पास न हो, तो इंजन स्टार्ट न करें। रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: With the level between the marks and no leak, drive on. If this lamp stays on or returns, see a workshop today. If the red oil lamp lights, stop at once.
        hi: लेवल दोनों निशानों के बीच हो और लीक न हो, तो आगे चलें। यह बत्ती जली रहे या फिर आए, तो आज ही वर्कशॉप जाएँ। ऑयल की लाल बत्ती जले तो तुरंत रुकें।
keywords:
  names: [oil level, low oil level, engine oil low, low oil, oil top up, oil level sensor, dipstick]
  shapes:
    [
      oil can with wavy line,
      oil can over waves,
      oil can,
      genie lamp with waves,
      aladdin lamp on water,
      teapot with wavy line,
      kettle on water,
      chirag with wave,
      oil can with MIN,
    ]
  messages:
    [
      check oil level,
      oil MIN,
      oil sensor,
      add engine oil,
      top up oil,
      engine oil level low,
      reduce oil level,
    ]
  symptoms:
    [
      engine drinking oil,
      oil consumption,
      oil below minimum,
      oil keeps dropping,
      too much oil,
      oil overfilled,
    ]
  hindi: [ऑयल लेवल, इंजन ऑयल कम, मोबिल कम, चिराग के नीचे लहर, कुप्पी और लहर, ऑयल खा रही, ऑयल गेज]
  romanHindi:
    [
      oil level kam,
      engine oil kam,
      mobil kam,
      chirag ke niche lehar,
      kuppi aur lahar,
      oil kha rahi,
      oil ghat gaya,
    ]
