powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, green]
manualHint: Blind spot warning indicator
lookAlikes: [rear-cross-traffic]
question:
  en: Does it go out when the next lane is empty?
  hi: बगल की लेन खाली होने पर क्या यह बुझ जाती है?
states:
  - id: blind-spot
    severity: info
    color: amber
    name:
      en: Blind spot alert
      hi: ब्लाइंड स्पॉट अलर्ट
    badge:
      en: in traffic
      hi: ट्रैफ़िक में
    answer:
      en: Yes, or it is green
      hi: हाँ, या हरी है
    stateKeywords: [mirror, overtaking, मिरर]
    summary:
      en: A vehicle may be beside you. Stay in your lane until it has passed.
      hi: बगल में कोई गाड़ी हो सकती है। उसके निकलने तक अपनी लेन में रहें।
    meaning:
      en: Yellow in a side mirror means a vehicle is where the mirror cannot show it. It flashes or beeps if you signal towards that side. Green on the dashboard only means the system is on.
      hi: साइड मिरर में पीली बत्ती का मतलब है कि कोई गाड़ी ऐसी जगह है जो मिरर में नहीं दिखती। उस तरफ़ का इंडिकेटर देने पर यह जलती-बुझती है या बीप करती है। मीटर में हरी बत्ती का मतलब बस इतना है कि सिस्टम चालू है।
    steps:
      - en: Check the mirror and glance over your shoulder before changing lanes. The sensors can miss bikes and cycles.
        hi: लेन बदलने से पहले मिरर देखें और एक नज़र गर्दन घुमाकर भी देखें। बाइक और साइकिल सेंसर से छूट सकती हैं।
      - en: If it stays yellow on an empty road, or shows OFF or a fault message, the system is not working. Choose that answer above.
        hi: खाली सड़क पर भी पीली जलती रहे, या OFF या खराबी का मैसेज दिखे, तो सिस्टम काम नहीं कर रहा। ऊपर वही जवाब चुनें।
  - id: blind-spot-fault
    severity: caution
    color: amber
    name:
      en: Blind spot fault
      hi: ब्लाइंड स्पॉट में खराबी
    badge:
      en: stays yellow
      hi: लगातार पीली
    answer:
      en: No, it stays yellow
      hi: नहीं, पीली जलती रहती है
    stateKeywords: [stays on, off, fault, check, unavailable, बंद, खराब, band, kharab]
    summary:
      en: Look for yourself before each lane change. Get it checked this week.
      hi: हर बार लेन बदलने से पहले खुद देखें। इसी हफ़्ते जाँच कराएँ।
    stopIf:
      en: the car steers or brakes by itself for no reason, or the rear bumper is hanging loose.
      hi: गाड़ी बिना वजह खुद मुड़े या ब्रेक लगाए, या पीछे का बंपर ढीला होकर लटक रहा हो।
    meaning:
      en: The blind spot system is switched off, blocked or faulty, so it may not warn of a vehicle beside you. Its sensors usually sit behind the corners of the rear bumper.
      hi: ब्लाइंड स्पॉट सिस्टम बंद है, ढका है या खराब है, इसलिए हो सकता है बगल की गाड़ी की चेतावनी न मिले। इसके सेंसर आम तौर पर पीछे के बंपर के कोनों के अंदर होते हैं।
    steps:
      - en: Signal early, check the mirror and glance over your shoulder before you move across.
        hi: लेन बदलने से काफ़ी पहले इंडिकेटर दें, मिरर देखें और एक नज़र गर्दन घुमाकर देखें।
      - en: When safely parked, wash mud off both rear bumper corners. A bumper guard, sticker or cycle rack can block the sensors too.
        hi: सुरक्षित जगह गाड़ी खड़ी करके पीछे के बंपर के दोनों कोनों से कीचड़ धोएँ। बंपर गार्ड, स्टिकर या साइकिल रैक से भी सेंसर ढक सकते हैं।
      - en: Check that the feature is on in the driver assistance settings.
        hi: ड्राइवर असिस्टेंस की सेटिंग में देखें कि यह फ़ीचर चालू है।
      - en: If it stays lit or comes back, visit the workshop within a week. Say if the rear bumper was hit or repainted.
        hi: बत्ती जलती रहे या फिर आ जाए, तो एक हफ़्ते के अंदर वर्कशॉप जाएँ। पीछे का बंपर टकराया हो या दोबारा पेंट हुआ हो, तो बताएँ।
keywords:
  names:
    [
      blind spot,
      blindspot,
      blind spot monitor,
      blind spot detection,
      BSM,
      BSD,
      BCW,
      BCA,
      BLIS,
      side assist,
      lane change alert,
    ]
  shapes:
    [
      two cars with waves,
      two cars side by side,
      two cars diagonal,
      cars with wifi,
      two cars in side mirror,
      triangle in side mirror,
      dot on ORVM,
    ]
  messages:
    [
      check blind spot safety system,
      blind spot system disabled,
      BSM off,
      side assist not available,
      blind spot not available,
    ]
  symptoms: [side mirror glows, beeps when overtaking, beep when vehicle beside]
  hindi: [ब्लाइंड स्पॉट, साइड मिरर में दो गाड़ी, बगल में गाड़ी, दो गाड़ी और तरंगें, साइड के शीशे में तिकोन]
  romanHindi:
    [
      side mirror me do gadi,
      bagal me gadi,
      baju me gaadi,
      side sheeshe me tikon,
      do gadi aur tarang,
    ]
