meaning:
  en: Gas may be escaping from the CNG cylinders or pipes. The car cannot sense every leak, so act on a gas smell or hissing even if no lamp is lit. One spark can set the gas on fire.
  hi: CNG सिलेंडरों या पाइप से गैस निकल रही हो सकती है। गाड़ी हर लीक नहीं पकड़ पाती, इसलिए गैस की गंध या सूँ-सूँ की आवाज़ हो तो कदम उठाएँ, चाहे कोई बत्ती न जली हो। एक चिंगारी से आग लग सकती है।
steps:
  - en: Get everyone out and leave the doors open. Stand far from the car and clear of traffic.
    hi: सबको बाहर निकालें और दरवाज़े खुले छोड़ दें। गाड़ी से काफ़ी दूर और ट्रैफ़िक से हटकर खड़े हों।
  - en: Let no one smoke, light a match, press a switch or use a phone near the car.
    hi: गाड़ी के पास किसी को बीड़ी-सिगरेट या माचिस न जलाने दें, न कोई स्विच दबाने या फ़ोन चलाने दें।
  - en: Hissing, fire, a strong or lasting smell, or is the car indoors? Stay away and call 112.
    hi: सूँ-सूँ की आवाज़ या आग है, गंध तेज़ है या जा नहीं रही, या गाड़ी किसी बंद जगह में खड़ी है? दूर रहें और 112 पर फ़ोन करें।
  - en: 'Only if there is none of these and any smell has faded: lift the left carpet flap in the boot. Turn both cylinder knobs fully clockwise, without force. Escaping gas can freeze your skin.'
    hi: इनमें से कुछ न हो और गंध जा चुकी हो, तभी डिक्की में कारपेट का बायाँ पल्ला उठाएँ। दोनों सिलेंडरों के नॉब घड़ी की दिशा में पूरे घुमाएँ, ज़ोर न लगाएँ। निकलती गैस की ठंड से चमड़ी जल सकती है।
  - en: Call the roadside helpline from a distance, and have the car towed to a Tata workshop for a leak test. Do not drive it, even on petrol.
    hi: दूर से रोडसाइड हेल्पलाइन पर फ़ोन करें और गाड़ी टो कराकर Tata वर्कशॉप में लीक की जाँच कराएँ। गाड़ी न चलाएँ, पेट्रोल पर भी नहीं।
