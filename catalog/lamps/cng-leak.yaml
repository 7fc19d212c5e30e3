powertrains: [cng]
prevalence: some
colors: [red]
manualHint: CNG leak warning
lookAlikes: [cng-fault, cng-low]
states:
  - id: cng-leak
    severity: stop
    color: red
    name:
      en: CNG leak
      hi: CNG लीक
    summary:
      en: Gas may be leaking. Stop in the open, switch off, get everyone out. No flames.
      hi: शायद गैस लीक हो रही है। खुले में रुकें, गाड़ी बंद करें, सबको बाहर निकालें। कुछ न जलाएँ।
    never:
      en: Never restart before a leak test, or look for the leak with a flame or your hand.
      hi: लीक की जाँच से पहले गाड़ी कभी स्टार्ट न करें, और न आग या हाथ से लीक ढूँढें।
    meaning:
      en: The car has sensed gas escaping from the CNG cylinder or its pipes. One spark can set it on fire, even if you smell nothing.
      hi: गाड़ी ने CNG सिलेंडर या पाइप से गैस निकलती पकड़ी है। एक चिंगारी से आग लग सकती है, चाहे आपको गंध न भी आए।
    steps:
      - en: Get everyone out and leave the doors open. Stand far from the car and clear of traffic.
        hi: सबको बाहर निकालें और दरवाज़े खुले छोड़ दें। गाड़ी से काफ़ी दूर और ट्रैफ़िक से हटकर खड़े हों।
      - en: Let no one smoke, light a match, press a switch or use a phone near the car.
        hi: गाड़ी के पास किसी को बीड़ी-सिगरेट या माचिस न जलाने दें, न कोई स्विच दबाने या फ़ोन चलाने दें।
      - en: Hissing, fire, a strong or lasting smell, or is the car indoors? Stay away and call 112.
        hi: सूँ-सूँ की आवाज़ या आग है, गंध तेज़ है या जा नहीं रही, या गाड़ी किसी बंद जगह में खड़ी है? दूर रहें और 112 पर फ़ोन करें।
      - en: "Only if there is none of these, any smell has faded and you know the cylinder's valve: turn it clockwise to shut it. Escaping gas can freeze your skin."
        hi: इनमें से कुछ न हो, गंध जा चुकी हो और आप सिलेंडर का वाल्व पहचानते हों, तभी उसे घड़ी की दिशा में घुमाकर बंद करें। निकलती गैस की ठंड से चमड़ी जल सकती है।
      - en: Call the roadside helpline from a distance. Have the car towed to a CNG workshop for a leak test, even if the lamp goes off.
        hi: दूर से रोडसाइड हेल्पलाइन पर फ़ोन करें। बत्ती बुझ जाए तब भी गाड़ी टो कराकर CNG वर्कशॉप में लीक की जाँच कराएँ।
keywords:
  names:
    [
      CNG leak,
      gas leak,
      CNG leakage,
      gas leakage,
      cylinder leak,
      leak detection,
      leak detector,
      gas leak sensor,
      gas alarm,
      CNG tank leak,
      CNG pipe leak,
      CNG kit leak,
      iCNG leak,
      valve leak,
      methane leak,
    ]
  shapes:
    [
      cylinder with fumes,
      cylinder with wavy lines,
      cylinder with smoke,
      CNG with waves,
      CNG with wisps,
      gas coming out of cylinder,
      tank with steam,
      bottle with spray,
      capsule with lines,
      kitchen cylinder,
      gas cloud,
    ]
  messages:
    [
      CNG leak detected,
      gas leak detected,
      CNG leakage detected,
      gas leakage detected,
      close CNG valve,
      LEAK,
    ]
  symptoms:
    [
      smell of gas,
      gas smell in cabin,
      gas smell in boot,
      rotten egg smell,
      hissing from boot,
      hissing sound,
      CNG dropping fast,
      frost on gas pipe,
      smell after CNG filling,
      gas escaping,
      cooking gas smell,
    ]
  hindi:
    [
      सीएनजी लीक,
      गैस लीक,
      गैस लीकेज,
      गैस रिसाव,
      गैस की बदबू,
      गैस की गंध,
      गैस की महक,
      सिलेंडर लीक,
      सिलेंडर से धुआँ,
      गैस निकल रही,
      डिक्की से आवाज़,
      सूँ सूँ आवाज़,
      सीएनजी की बदबू,
    ]
  romanHindi:
    [
      gas ki badbu,
      gas ki badboo,
      gas ki smell,
      gas ki mahak,
      gas ki gandh,
      gas nikal rahi,
      gas risav,
      silender leak,
      cylinder se dhua,
      dikki se awaz,
      dicky me gas,
      su su awaz,
      cng lik,
    ]
