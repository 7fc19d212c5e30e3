order: 2
fuels: [petrol]
name:
  en: Smell of gas (CNG or LPG)
  hi: गैस की गंध (CNG या LPG)
summary:
  en: Stop in the open, switch off and get everyone out. No flames.
  hi: खुली जगह में रुकें, गाड़ी बंद करें और सबको बाहर निकालें। कुछ न जलाएँ।
never:
  en: Never start or jump-start a leaking car, or look for the leak with a flame or your hand.
  hi: लीक वाली गाड़ी कभी स्टार्ट या जंप-स्टार्ट न करें, न आग या हाथ से लीक ढूँढें।
steps:
  - en: Stop in the open at once, switch off and get everyone out. Leave the doors open. If the car is already parked, do not start it.
    hi: तुरंत खुली जगह में रुकें, गाड़ी बंद करें और सबको बाहर निकालें। दरवाज़े खुले छोड़ दें। गाड़ी पहले से खड़ी हो तो स्टार्ट न करें।
  - en: Let no one smoke, light a match, press a switch or use a phone near the car. Do not press the remote key.
    hi: गाड़ी के पास किसी को बीड़ी-सिगरेट या माचिस न जलाने दें, न कोई स्विच दबाने या फ़ोन चलाने दें। चाबी का रिमोट न दबाएँ।
  - en: Go far away, into open air and clear of traffic. Stay out of basements and away from drains, where LPG collects.
    hi: ट्रैफ़िक से हटकर, काफ़ी दूर खुली हवा में जाएँ। बेसमेंट और नालियों से दूर रहें, वहाँ LPG जमा हो जाती है।
  - en: From far away, call 112 if the smell is strong or lasts, you hear hissing, anyone feels dizzy, or the car is indoors.
    hi: गंध तेज़ हो या बनी रहे, सूँ-सूँ की आवाज़ आए, किसी को चक्कर आए, या गाड़ी किसी बंद जगह में खड़ी हो, तो गाड़ी से काफ़ी दूर जाकर 112 पर फ़ोन करें।
  - en: "Only if the smell has faded, nothing hisses and you know the cylinder's valve: turn it clockwise to shut it. Escaping gas can freeze your skin."
    hi: गंध जा चुकी हो, सूँ-सूँ न हो और आप सिलेंडर का वाल्व पहचानते हों, तभी उसे घड़ी की दिशा में घुमाकर बंद करें। निकलती गैस की ठंड से चमड़ी जल सकती है।
  - en: Call the roadside helpline for a tow. Have an authorised gas-kit workshop find and repair the leak before anyone drives.
    hi: टो के लिए रोडसाइड हेल्पलाइन पर फ़ोन करें। गाड़ी चलाने से पहले ऑथराइज़्ड गैस किट वर्कशॉप में लीक ढुँढवाकर ठीक कराएँ।
sources:
  - Hyundai Exter owner's manual, CNG supplement, pages 13 and 20
keywords:
  names:
    [
      gas smell,
      smell of gas,
      gas leak,
      gas leakage,
      CNG leak,
      CNG leakage,
      CNG smell,
      LPG leak,
      LPG smell,
      autogas leak,
      cylinder leak,
      gas kit leak,
      gas pipe leak,
      gas valve leak,
      gas odour,
    ]
  shapes: []
  messages: [gas leak detected, CNG leak detected]
  symptoms:
    [
      rotten egg smell,
      cooking gas smell,
      kitchen cylinder smell,
      sulphur smell,
      gas smell in cabin,
      gas smell in boot,
      gas smell from bonnet,
      gas smell from AC,
      smell after CNG filling,
      hissing sound,
      hissing from boot,
      whistle from cylinder,
      frost on gas pipe,
      ice on valve,
      gas escaping,
      gas pipe burst,
      CNG dropping fast,
      dizzy from gas,
    ]
  hindi:
    [
      गैस की गंध,
      गैस की बदबू,
      गैस की महक,
      गैस लीक,
      गैस लीकेज,
      गैस रिसाव,
      सीएनजी लीक,
      सीएनजी की बदबू,
      एलपीजी लीक,
      सिलेंडर लीक,
      गैस निकल रही,
      सड़े अंडे की बदबू,
      डिक्की में गैस,
      सिलेंडर से आवाज़,
      सूँ सूँ आवाज़,
      गैस का पाइप फटा,
    ]
  romanHindi:
    [
      gas ki badbu,
      gas ki badboo,
      gas ki smell,
      gas ki boo,
      gas ki gandh,
      gas ki mahak,
      gas ki mehak,
      cng ki badbu,
      cng ki smell,
      gas nikal rahi,
      gas lik,
      gas risav,
      silender leak,
      sade ande ki badbu,
      dikki me gas,
      dicky se smell,
      cylinder se awaz,
      su su awaz,
      gas ka pipe phat gaya,
    ]
