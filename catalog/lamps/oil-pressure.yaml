powertrains: [petrol, diesel]
prevalence: every-car
colors: [red]
manualHint: Engine oil pressure warning light
lookAlikes: [oil-level, oil-change, check-engine, driver-attention]
states:
  - id: oil-pressure
    severity: stop
    color: red
    name:
      en: Low oil pressure
      hi: ऑयल प्रेशर कम
    summary:
      en: Do not drive on. Even a short distance can ruin the engine.
      hi: आगे न चलाएँ। थोड़ी दूर चलाने से भी इंजन सीज़ हो सकता है।
    never:
      en: Never drive with this lamp lit, even if the oil level is full.
      hi: यह बत्ती जली हो तो गाड़ी कभी न चलाएँ, चाहे ऑयल पूरा हो।
    meaning:
      en: Oil may not be reaching the moving parts of the engine. The oil may be low or leaking, or its pump may have failed. The lamp is normal only before the engine starts.
      hi: हो सकता है इंजन के पुर्ज़ों तक ऑयल नहीं पहुँच रहा। ऑयल कम या लीक हो सकता है, या उसका पंप खराब। यह बत्ती सिर्फ़ इंजन स्टार्ट होने से पहले जले तो ठीक है।
    steps:
      - en: Switch on the hazard lights. Stand clear of traffic and wait a few minutes for the oil to settle.
        hi: हैज़र्ड लाइट जलाएँ। ट्रैफ़िक से दूर खड़े हों और ऑयल नीचे बैठने के लिए कुछ मिनट रुकें।
      - en: From the side away from traffic, look under the car for dripping oil. If it is leaking, do not start the engine. Call the roadside helpline for a tow.
        hi: जिस तरफ़ ट्रैफ़िक न हो, उधर से देखें कि गाड़ी के नीचे ऑयल तो नहीं टपक रहा। लीक हो तो इंजन स्टार्ट न करें। टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: No leak? Open the bonnet and keep your hands away from hot parts and the fan. Pull out the dipstick, the rod with a ring handle. Wipe it, push it fully in, pull it out and read the level.
        hi: लीक नहीं है? बोनट खोलें और हाथ गरम हिस्सों और पंखे से दूर रखें। छल्ले वाली छड़ (डिपस्टिक) निकालें। पोंछें, पूरी अंदर डालें, फिर निकालकर लेवल देखें।
      - en: Low? Add the oil your manual names, a little at a time, not above the top mark. If the level was fine or you have no oil, do not start. Call the helpline for a tow.
        hi: ऑयल कम है? मैनुअल में लिखा ऑयल थोड़ा-थोड़ा डालें, ऊपर के निशान से ज़्यादा नहीं। लेवल पहले से ठीक था या ऑयल पास नहीं है, तो स्टार्ट न करें। हेल्पलाइन से टो मँगाएँ।
      - en: Topped up? Start only if the helpline agrees. Lamp still on or engine rattling? Switch off at once and get a tow. Lamp out and no rattle? Drive gently to the nearest workshop.
        hi: ऑयल डाल दिया? हेल्पलाइन हाँ कहे, तभी स्टार्ट करें। बत्ती जली रहे या इंजन खड़खड़ाए, तो तुरंत बंद करके टो कराएँ। बत्ती बुझ जाए और इंजन न खड़खड़ाए, तो आराम से सबसे पास की वर्कशॉप जाएँ।
keywords:
  names:
    [
      oil,
      engine oil,
      oil pressure,
      low oil pressure,
      low oil,
      no oil,
      oil pump,
      lubrication,
      lube oil,
      mobil,
      mobil oil,
      oil pressure switch,
    ]
  shapes:
    [
      oil can,
      genie lamp,
      aladdin lamp,
      magic lamp,
      chirag,
      diya,
      teapot,
      tea pot,
      kettle,
      gravy boat,
      watering can,
      oil lamp,
      jug with drop,
      can with drop,
      dripping can,
      dripping kettle,
      pot with spout,
      long spout,
      oil drop,
      neti pot,
      sauce boat,
      oil dispenser,
      alladin,
      deepak,
      pouring jug,
    ]
  messages:
    [
      low engine oil pressure,
      oil pressure low,
      oil pressure stop engine,
      oil pressure switch off engine,
      check oil pressure,
      oil pressure fault,
      insufficient oil pressure,
    ]
  symptoms:
    [
      oil leak,
      oil under car,
      engine knocking,
      engine ticking,
      tappet noise,
      engine rattling,
      stone hit underneath,
      sump cracked,
      oil chamber broken,
      engine seized,
      dipstick dry,
      flickers at idle,
      oil leaking after speed breaker,
      burning oil smell,
    ]
  hindi:
    [
      इंजन ऑयल,
      ऑयल प्रेशर,
      चिराग,
      अलादीन का चिराग,
      जादुई चिराग,
      जिन्न का चिराग,
      दीया,
      दीपक,
      केतली,
      चायदानी,
      तेल की कुप्पी,
      तेल का डिब्बा,
      तेल की बूँद,
      इंजन का तेल,
      मोबिल,
      ऑयल कम,
      ऑयल लीक,
      तेल टपक रहा,
      चैंबर फूट गया,
      इंजन सीज़,
      इंजन में खटखट,
      दीये,
    ]
  romanHindi:
    [
      chirag,
      chiraag,
      chirag se boond,
      aladin ka chirag,
      jadui chirag,
      jinn ka chirag,
      deeya,
      dipak,
      ketli,
      chai ki ketli,
      tel ki kuppi,
      tel ka dabba,
      tel ki boond,
      engine ka tel,
      oil kam,
      mobil kam,
      oil khatam,
      tel tapak,
      chamber phoot gaya,
      engine seez,
      engine me khat khat,
      diye,
    ]
