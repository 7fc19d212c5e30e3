meaning:
  en: 'Steady or flickering: oil may not be reaching the engine. Flashing evenly all the time: the Harrier is asking for an oil change. If you are not sure which it is, treat it as steady.'
  hi: 'लगातार जले या टिमटिमाए: हो सकता है इंजन तक ऑयल न पहुँच रहा हो। हर समय एक लय में जले-बुझे: Harrier ऑयल बदलने को कह रही है। पक्का पता न हो, तो इसे लगातार जलना मानें।'
steps:
  - en: Switch on the hazard lights. Stand clear of traffic and wait a few minutes for the oil to settle.
    hi: हैज़र्ड लाइट जलाएँ। ट्रैफ़िक से दूर खड़े हों और ऑयल नीचे बैठने के लिए कुछ मिनट रुकें।
  - en: From the side away from traffic, look under the car for dripping oil. If it is leaking, do not start the engine. Call the roadside helpline for a tow.
    hi: जिस तरफ़ ट्रैफ़िक न हो, उधर से देखें कि गाड़ी के नीचे ऑयल तो नहीं टपक रहा। लीक हो तो इंजन स्टार्ट न करें। टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: No leak? Open the bonnet and keep your hands away from hot parts and the fan. Pull out the dipstick, the rod with a ring handle. Wipe it, push it fully in, pull it out and read the level.
    hi: लीक नहीं है? बोनट खोलें और हाथ गरम हिस्सों और पंखे से दूर रखें। छल्ले वाली छड़ (डिपस्टिक) निकालें। पोंछें, पूरी अंदर डालें, फिर निकालकर लेवल देखें।
  - en: Was the lamp steady or flickering, did the engine rattle, or is the level outside the marks? Do not start. Tell the roadside helpline the level, and ask for a mechanic or a tow.
    hi: बत्ती लगातार जली या टिमटिमाई, इंजन खड़खड़ाया, या लेवल निशानों के बाहर है? स्टार्ट न करें। रोडसाइड हेल्पलाइन को लेवल बताएँ और मैकेनिक या टो माँगें।
  - en: Only even flashing, with the level fine? The oil is worn, so add none. Phone a Tata workshop. If they agree, drive there gently now for an oil change. Stop if the lamp turns steady.
    hi: बत्ती सिर्फ़ एक लय में जल-बुझ रही थी और लेवल ठीक है? ऑयल पुराना हो गया है, इसलिए और न डालें। Tata वर्कशॉप को फ़ोन करें। वे हाँ कहें तो आराम से चलाकर अभी वहाँ जाएँ और ऑयल बदलवाएँ। बत्ती लगातार जलने लगे तो रुकें।
