powertrains: [diesel]
prevalence: most
colors: [amber, red]
manualHint: SCR or emission system fault
lookAlikes: [check-engine, dpf, def-low, def-quality]
states:
  - id: scr-fault
    severity: caution
    color: amber
    name:
      en: AdBlue (SCR) fault
      hi: AdBlue (SCR) खराबी
    summary:
      en: Go to a workshop today. At 0 km on the display, the engine will not restart.
      hi: आज ही वर्कशॉप जाएँ। डिस्प्ले पर 0 km होने पर इंजन दोबारा स्टार्ट नहीं होगा।
    stopIf:
      en: you cannot keep up with traffic, the engine shakes, or there is thick smoke or a strong burning smell.
      hi: गाड़ी ट्रैफ़िक के साथ न चल पाए, इंजन काँपे, या गाढ़ा धुआँ या जलने की तेज़ गंध आए।
    meaning:
      en: SCR is the system that sprays AdBlue (DEF) into the exhaust to clean it. It has a fault, or the AdBlue is poor. The car may cut its power, count down the kilometres and then refuse to start. A puff with dots in it is the soot filter (DPF) lamp instead.
      hi: SCR वह सिस्टम है जो धुआँ साफ़ करने के लिए साइलेंसर में AdBlue (DEF) छिड़कता है। उसमें खराबी है, या AdBlue घटिया है। गाड़ी पावर घटा सकती है, किलोमीटर की उलटी गिनती कर सकती है और हो सकता है उसके बाद स्टार्ट न हो। धुएँ के निशान में बिंदियाँ हों तो वह DPF फ़िल्टर की बत्ती है।
    steps:
      - en: Park safely with the engine running. Take a photo of the message and the kilometres left.
        hi: इंजन चालू रखकर सुरक्षित जगह रुकें। मैसेज और बचे हुए किलोमीटर की फ़ोटो लें।
      - en: Drive gently to an authorised workshop well within that distance. Put off any long trip.
        hi: वे किलोमीटर खत्म होने से काफ़ी पहले आराम से कंपनी की वर्कशॉप पहुँचें। लंबा सफ़र टाल दें।
      - en: If the count is at or near 0, turn off auto start-stop and do not switch off until you are there. But do stop and switch off for smoke, or a red oil or heat warning.
        hi: गिनती 0 पर या उसके पास हो, तो ऑटो स्टार्ट-स्टॉप बंद करें और वहाँ पहुँचने तक इंजन बंद न करें। पर धुआँ दिखे, या ऑयल या टेंपरेचर की लाल चेतावनी जले, तो रुककर इंजन ज़रूर बंद करें।
      - en: Ask them to test the AdBlue, its pump and injector, and the exhaust sensors. Say when and where you last refilled. A top-up or restart does not repair a fault.
        hi: AdBlue, उसके पंप और इंजेक्टर, और साइलेंसर के सेंसरों की जाँच कराएँ। बताएँ कि आखिरी बार कब और कहाँ भरवाया था। ऊपर से AdBlue डालने या दोबारा स्टार्ट करने से खराबी ठीक नहीं होती।
      - en: If starting is already blocked, call the roadside helpline for a tow. A push or jump start will not help.
        hi: गाड़ी स्टार्ट होना बंद हो चुकी हो, तो टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें। धक्के या जंप स्टार्ट से काम नहीं बनेगा।
keywords:
  names:
    [
      SCR,
      SCR fault,
      selective catalytic reduction,
      AdBlue fault,
      AdBlue system,
      DEF system,
      urea system,
      emission system,
      NOx sensor,
      urea pump,
      urea injector,
      dosing fault,
      BS6 emission,
    ]
  shapes:
    [
      exhaust puff with exclamation mark,
      cloud with exclamation mark,
      smoke with exclamation mark,
      three lines and cloud,
      wind with exclamation mark,
      smoke puff,
      spanner with AdBlue,
    ]
  messages:
    [
      SCR system fault,
      check urea system,
      check DEF system,
      urea system failure,
      DEF dosing malfunction,
      service DEF system,
      emissions fault,
      no engine start in km,
      engine will not restart,
      starting prevented in km,
    ]
  symptoms:
    [
      km countdown,
      countdown with full AdBlue,
      still on after AdBlue refill,
      ammonia smell,
      urea crystals,
      AdBlue leaking,
    ]
  hindi:
    [
      एससीआर,
      यूरिया सिस्टम खराब,
      यूरिया पंप,
      यूरिया सेंसर,
      एडब्लू खराबी,
      प्रदूषण सिस्टम,
      धुएँ का बादल,
      किलोमीटर की उलटी गिनती,
    ]
  romanHindi:
    [
      scr kharab,
      urea system kharab,
      urea pump kharab,
      urea sensor kharab,
      pradushan system,
      dhuen ka badal,
      ulti ginti,
      urea bharne ke baad bhi,
    ]
