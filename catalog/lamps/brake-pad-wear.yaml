powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Brake pad wear indicator
lookAlikes: [brake-system, bulb-failure]
sources:
  - General guidance. No manual in the catalog describes this lamp.
states:
  - id: brake-pad-wear
    severity: caution
    color: amber
    name:
      en: Brake pads worn
      hi: ब्रेक पैड घिसे
    summary:
      en: Brake early and gently. Have the pads checked today or tomorrow.
      hi: ब्रेक पहले से और आराम से लगाएँ। आज या कल पैड जँचवाएँ।
    stopIf:
      en: you hear metal grinding, the brakes feel weak, or the red (!) is lit with the handbrake off.
      hi: लोहा रगड़ने की आवाज़ आए, ब्रेक कमज़ोर लगें, या हैंडब्रेक हटा होने पर भी लाल (!) जले।
    meaning:
      en: The brake pads are nearly used up. They still work for now. Once they wear through, the car takes longer to stop and the costly discs are ruined.
      hi: ब्रेक पैड लगभग ख़त्म हैं। अभी वे काम कर रहे हैं। पूरे घिस गए तो गाड़ी देर से रुकेगी और महँगी डिस्क खराब हो जाएँगी।
    steps:
      - en: Leave a longer gap, so that you need less braking.
        hi: आगे ज़्यादा दूरी रखें, ताकि ब्रेक कम लगाने पड़ें।
      - en: Put off ghat roads, highway trips and heavy loads until the pads are checked.
        hi: पैड की जाँच होने तक पहाड़ी रास्ते, हाईवे का सफ़र और भारी सामान टाल दें।
      - en: Ask the workshop to measure the brakes on all four wheels. Left and right pads are changed together.
        hi: वर्कशॉप से चारों पहियों के ब्रेक नपवाएँ। दाएँ और बाएँ पैड एक साथ बदले जाते हैं।
      - en: If the pads are still thick, ask them to check the wear sensor's wire. A stone or a rat can cut it.
        hi: पैड अभी मोटे हों तो उनके सेंसर का तार जँचवाएँ। वह पत्थर लगने या चूहे से कट सकता है।
keywords:
  names:
    [
      brake pads,
      brake pad wear,
      worn brake pads,
      brake lining,
      brake shoe,
      disc pads,
      break pad,
      pad sensor,
      brake wear,
      brake leather,
    ]
  shapes:
    [
      circle with dashed lines,
      circle with dotted brackets,
      circle with broken brackets,
      dashes around circle,
      empty circle with dashes,
      dotted circle,
      ring with six dashes,
    ]
  messages: [check brake pads, brake pads worn, replace brake pads, check brake pad wear, (O)]
  symptoms:
    [
      brakes squealing,
      brakes squeaking,
      grinding when braking,
      brake noise,
      screeching brakes,
      metal sound when braking,
    ]
  hindi: [ब्रेक पैड, ब्रेक पैड घिस गए, ब्रेक शू, ब्रेक से आवाज़, ब्रेक में चीं चीं, गोले के बाहर टूटी लाइन]
  romanHindi:
    [
      brake pad ghis gaye,
      brake ghis gaya,
      pad khatam,
      brake se awaz,
      brake me aawaj,
      brake chi chi,
      gola tuti line,
    ]
