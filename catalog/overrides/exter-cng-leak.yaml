meaning:
  en: Gas may be escaping from the CNG cylinder or its pipes. Act on a gas smell or hissing even if no lamp is lit. One spark can set the gas on fire.
  hi: CNG सिलेंडर या उसके पाइप से गैस निकल रही हो सकती है। गैस की गंध या सूँ-सूँ की आवाज़ हो तो कदम उठाएँ, चाहे कोई बत्ती न जली हो। एक चिंगारी से आग लग सकती है।
steps:
  - en: Get everyone out and leave the doors open. Stand far from the car and clear of traffic.
    hi: सबको बाहर निकालें और दरवाज़े खुले छोड़ दें। गाड़ी से काफ़ी दूर और ट्रैफ़िक से हटकर खड़े हों।
  - en: Let no one smoke, light a match, press a switch or use a phone near the car.
    hi: गाड़ी के पास किसी को बीड़ी-सिगरेट या माचिस न जलाने दें, न कोई स्विच दबाने या फ़ोन चलाने दें।
  - en: Hissing, fire, a strong or lasting smell, or is the car indoors? Stay away and call 112.
    hi: सूँ-सूँ की आवाज़ या आग है, गंध तेज़ है या जा नहीं रही, या गाड़ी किसी बंद जगह में खड़ी है? दूर रहें और 112 पर फ़ोन करें।
  - en: 'Only if there is none of these and any smell has faded: find the shut-off valve in the boot, just above the cylinder. Turn it clockwise to shut it. Escaping gas can freeze your skin.'
    hi: इनमें से कुछ न हो और गंध जा चुकी हो, तभी डिक्की में सिलेंडर के ठीक ऊपर लगा वाल्व ढूँढें। उसे घड़ी की दिशा में घुमाकर बंद करें। निकलती गैस की ठंड से चमड़ी जल सकती है।
  - en: Call the roadside helpline from a distance, and have the car towed to a Hyundai workshop. Do not start or jump start it, even on petrol, until it has passed a leak test.
    hi: दूर से रोडसाइड हेल्पलाइन पर फ़ोन करें और गाड़ी टो कराकर Hyundai वर्कशॉप ले जाएँ। लीक की जाँच में ठीक निकलने तक गाड़ी स्टार्ट या जंप स्टार्ट न करें, पेट्रोल पर भी नहीं।
