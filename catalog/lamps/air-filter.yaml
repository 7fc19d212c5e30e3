powertrains: [petrol, diesel]
prevalence: some
colors: [amber]
manualHint: Air filter clog indicator
lookAlikes: [dpf, gpf]
states:
  - id: air-filter
    severity: caution
    color: amber
    name:
      en: Air filter blocked
      hi: एयर फ़िल्टर जाम
    summary:
      en: Drive gently. Get the air filter checked in a day or two.
      hi: आराम से चलाएँ। एक-दो दिन में एयर फ़िल्टर दिखवाएँ।
    stopIf:
      en: it lit after deep water, or the engine loses much power or gives thick black smoke.
      hi: बत्ती गहरे पानी से निकलने के बाद जली हो, या इंजन की पावर बहुत घटे या गाढ़ा काला धुआँ निकले।
    never:
      en: Never drive with the air filter removed. Dust wears out the engine.
      hi: एयर फ़िल्टर निकालकर गाड़ी कभी न चलाएँ। धूल से इंजन घिस जाता है।
    meaning:
      en: The engine is not getting enough air through its filter. Dusty roads, leaves or a rat nest can block it. A filter soaked in flood water can mean that water is reaching the engine.
      hi: इंजन को फ़िल्टर से पूरी हवा नहीं मिल रही। धूल भरी सड़कों, पत्तों या चूहे के घोंसले से यह जाम हो सकता है। फ़िल्टर सड़क पर भरे पानी में भीगा हो, तो हो सकता है पानी इंजन तक जा रहा हो।
    steps:
      - en: If it lit after deep water, switch off once you are clear of the water. Do not restart. Call the roadside helpline.
        hi: बत्ती गहरे पानी के बाद जली हो, तो पानी से बाहर आते ही इंजन बंद करें। दोबारा स्टार्ट न करें। रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: Not been through deep water? Drive on with a light foot, and stay back from the dust of trucks.
        hi: गहरे पानी से नहीं निकले हैं? एक्सेलरेटर हल्का रखकर चलते रहें, और ट्रकों की धूल से दूर रहें।
      - en: Ask a workshop to check the engine air filter and its pipe, and to replace a wet or choked filter. This is not the AC filter.
        hi: वर्कशॉप में इंजन का एयर फ़िल्टर और उसका पाइप दिखवाएँ, और गीला या जाम फ़िल्टर बदलवाएँ। यह AC वाला फ़िल्टर नहीं है।
keywords:
  names:
    [
      air filter,
      air cleaner,
      engine air filter,
      air filter clogged,
      air filter choked,
      air intake blocked,
    ]
  shapes:
    [
      filter with arrows,
      zigzag with arrows,
      arrows through box,
      rectangle with zigzag,
      mesh with arrows,
      pleated filter,
    ]
  messages: [check air filter, replace air filter, clean air filter, air filter restriction]
  symptoms:
    [dirty air filter, wet air filter, after dusty road, engine not getting air, black smoke]
  hindi: [एयर फ़िल्टर, हवा का फ़िल्टर, एयर क्लीनर, फ़िल्टर में धूल, जाली और तीर]
  romanHindi: [hawa ka filter, air filter jam, air filter ganda, filter me dhool, jali aur teer]
