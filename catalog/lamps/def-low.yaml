powertrains: [diesel]
prevalence: most
colors: [amber, red]
manualHint: Low DEF (AdBlue, urea) level warning
lookAlikes: [scr-fault, def-quality, washer-fluid, low-fuel]
sources:
  - ISO 22241, the standard for diesel exhaust fluid (AUS 32)
question:
  en: Does the display say low, or empty?
  hi: डिस्प्ले पर कम लिखा है या खाली?
states:
  - id: def-low
    severity: caution
    color: amber
    name:
      en: AdBlue low
      hi: AdBlue कम
    badge:
      en: low
      hi: कम
    answer:
      en: Low, or some km left
      hi: कम, या कुछ km बाकी
    stateKeywords: [low, refill, top up, kam, कम]
    summary:
      en: Refill AdBlue today. If it runs out, the engine will not restart.
      hi: आज ही AdBlue भरवाएँ। खत्म हो गया तो इंजन दोबारा स्टार्ट नहीं होगा।
    stopIf:
      en: the display says empty or 0 km and no AdBlue is within reach. Keep the engine on, outdoors, and call for help.
      hi: डिस्प्ले खाली या 0 km दिखाए और आसपास AdBlue न मिले। खुले में इंजन चालू रखें और मदद बुलाएँ।
    never:
      en: Never put AdBlue in the diesel tank, or water or farm urea in the AdBlue tank.
      hi: डीज़ल की टंकी में AdBlue, या AdBlue की टंकी में पानी या खाद वाला यूरिया कभी न डालें।
    meaning:
      en: AdBlue, also called DEF or urea, is a liquid that cleans diesel exhaust. It has its own tank, which is running low. The display may count down the kilometres left before the car refuses to start.
      hi: AdBlue, जिसे DEF या यूरिया भी कहते हैं, डीज़ल का धुआँ साफ़ करने वाला लिक्विड है। इसकी अलग टंकी होती है, जिसमें यह कम बचा है। डिस्प्ले दिखा सकता है कि कितने किलोमीटर बाद गाड़ी स्टार्ट नहीं होगी।
    steps:
      - en: Read the kilometres left on the display. Refill well before 0, and before any long trip.
        hi: डिस्प्ले पर बचे किलोमीटर देखें। 0 होने से काफ़ी पहले, और हर लंबे सफ़र से पहले भरवाएँ।
      - en: Buy a sealed can marked ISO 22241 from a workshop or a large petrol pump.
        hi: वर्कशॉप या बड़े पेट्रोल पंप से सीलबंद कैन लें, जिस पर ISO 22241 लिखा हो।
      - en: Park on level ground and switch off. Find the AdBlue filler, which usually has a blue cap. It is not the diesel filler.
        hi: समतल जगह गाड़ी खड़ी करके इंजन बंद करें। AdBlue भरने का मुँह ढूँढें, जिसका ढक्कन अक्सर नीला होता है। यह डीज़ल वाला मुँह नहीं है।
      - en: Pour in the amount your manual gives, without overfilling. Rinse any splash off skin, eyes or paint with water.
        hi: मैनुअल में लिखी मात्रा डालें, उससे ज़्यादा न भरें। त्वचा, आँख या पेंट पर छींटे पड़ें तो पानी से धोएँ।
      - en: If any AdBlue went into the diesel tank, do not switch on the ignition. Call the roadside helpline.
        hi: थोड़ा भी AdBlue डीज़ल की टंकी में चला गया हो, तो इग्निशन ऑन न करें। रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: The lamp may take a few minutes or a short drive to go out. If it stays on, see a workshop before the countdown ends.
        hi: बत्ती बुझने में कुछ मिनट लग सकते हैं या थोड़ा चलाना पड़ सकता है। जली रहे, तो किलोमीटर की गिनती खत्म होने से पहले वर्कशॉप जाएँ।
  - id: def-low-empty
    severity: caution
    color: red
    name:
      en: AdBlue empty
      hi: AdBlue खत्म
    badge:
      en: empty
      hi: खाली
    answer:
      en: Empty, or 0 km left
      hi: खाली, या 0 km बाकी
    stateKeywords: [empty, finished, no restart, not starting, khatam, khali, खत्म, खाली]
    summary:
      en: Do not switch off until you have AdBlue. The engine will not restart.
      hi: AdBlue मिलने तक इंजन बंद न करें। वह दोबारा स्टार्ट नहीं होगा।
    stopIf:
      en: a red oil, heat, brake or battery warning lights, or you see smoke. Then switch off, even though it will not restart.
      hi: ऑयल, टेंपरेचर, ब्रेक या बैटरी की लाल चेतावनी जले, या धुआँ दिखे। तब इंजन बंद करें, चाहे वह दोबारा स्टार्ट न हो।
    never:
      en: Never put water in the AdBlue tank to get going, or AdBlue in the diesel tank.
      hi: काम चलाने के लिए AdBlue की टंकी में पानी, या डीज़ल की टंकी में AdBlue कभी न डालें।
    meaning:
      en: The tank of AdBlue (DEF), the liquid that cleans the exhaust, is empty. Once switched off, the engine will not start until you refill it. Some cars also limit their speed.
      hi: धुआँ साफ़ करने वाले लिक्विड AdBlue (DEF) की टंकी खाली है। इंजन एक बार बंद हुआ, तो इसे भरने तक स्टार्ट नहीं होगा। कुछ गाड़ियाँ रफ़्तार भी सीमित कर देती हैं।
    steps:
      - en: Turn off auto start-stop if you have it. Drive straight to the nearest workshop or petrol pump that sells AdBlue.
        hi: ऑटो स्टार्ट-स्टॉप हो तो उसे बंद करें। सीधे सबसे पास की वर्कशॉप या पेट्रोल पंप जाएँ जहाँ AdBlue मिलता हो।
      - en: Park outdoors on level ground. Switch off only when you have sealed AdBlue, marked ISO 22241, in hand.
        hi: खुले में समतल जगह गाड़ी खड़ी करें। ISO 22241 लिखा सीलबंद AdBlue हाथ में आ जाए, तभी इंजन बंद करें।
      - en: Pour the amount your manual gives into the AdBlue filler, which usually has a blue cap. The car may not notice a small top-up.
        hi: मैनुअल में लिखी मात्रा AdBlue वाले मुँह में डालें, जिसका ढक्कन अक्सर नीला होता है। थोड़ा-सा डालने पर हो सकता है गाड़ी उसे न पहचाने।
      - en: If any AdBlue went into the diesel tank, leave the ignition off and get a tow.
        hi: थोड़ा भी AdBlue डीज़ल की टंकी में चला गया हो, तो इग्निशन बंद रहने दें और टो कराएँ।
      - en: After a correct refill, wait a few minutes. Switch on the ignition, let the message clear, then start.
        hi: सही टंकी में भरने के बाद कुछ मिनट रुकें। इग्निशन ऑन करें, मैसेज हटने दें, फिर स्टार्ट करें।
      - en: Already switched off with no AdBlue, or still no start after the refill? Call the roadside helpline. A push or jump start will not help.
        hi: इंजन बंद हो चुका है और AdBlue नहीं है, या भरने के बाद भी स्टार्ट नहीं हो रहा? रोडसाइड हेल्पलाइन को फ़ोन करें। धक्के या जंप स्टार्ट से काम नहीं बनेगा।
keywords:
  names:
    [
      AdBlue,
      ad blue,
      add blue,
      addblue,
      DEF,
      urea,
      diesel exhaust fluid,
      exhaust fluid,
      DEF level,
      urea level,
      urea tank,
      AdBlue refill,
      AdBlue top up,
      AUS 32,
      BS6 fluid,
      SCR fluid,
    ]
  shapes:
    [
      bottle pouring,
      tilted bottle,
      can pouring liquid,
      bottle with waves,
      exhaust puff with drops,
      spray over waves,
      smoke with drops and wavy line,
      jerry can pouring,
    ]
  messages:
    [
      DEF low,
      DEF level low,
      low urea,
      refill DEF,
      refill urea,
      refill AdBlue,
      AdBlue range,
      no engine start in km,
      engine will not restart,
      no restart,
      DEF empty,
      DEF tank empty,
      urea tank empty,
    ]
  symptoms:
    [
      km countdown,
      AdBlue finished,
      urea finished,
      not starting after AdBlue empty,
      still on after AdBlue refill,
    ]
  hindi:
    [
      एडब्लू,
      ऐडब्लू,
      एड ब्लू,
      यूरिया,
      यूरिया कम,
      यूरिया खत्म,
      डीईएफ़,
      यूरिया की टंकी खाली,
      यूरिया का पानी,
      टेढ़ी बोतल,
      किलोमीटर की उलटी गिनती,
    ]
  romanHindi:
    [
      adblu,
      edblu,
      yuriya,
      uria,
      urea kam,
      urea khatam,
      adblue kam,
      adblue khatam,
      urea dalna,
      urea tanki khali,
      urea ka pani,
      tedhi botal,
      ulti ginti,
    ]
