meaning:
  en: Oil may not be reaching the engine. The Harrier also flashes this lamp for an overdue oil change, but you cannot safely tell which it is. Stop whether it is steady, flickering or flashing.
  hi: हो सकता है इंजन तक ऑयल न पहुँच रहा हो। Harrier में ऑयल बदलने का समय होने पर भी यह बत्ती जलती-बुझती है, पर देखकर पक्का पता नहीं चलता। लगातार जले, टिमटिमाए या जले-बुझे, हर हाल में रुकें।
steps:
  - en: Switch on the hazard lights. Stand clear of traffic and wait a few minutes for the oil to settle.
    hi: हैज़र्ड लाइट जलाएँ। ट्रैफ़िक से दूर खड़े हों और ऑयल नीचे बैठने के लिए कुछ मिनट रुकें।
  - en: From the side away from traffic, look under the car for dripping oil. If it is leaking, do not start the engine. Call the roadside helpline for a tow.
    hi: जिस तरफ़ ट्रैफ़िक न हो, उधर से देखें कि गाड़ी के नीचे ऑयल तो नहीं टपक रहा। लीक हो तो इंजन स्टार्ट न करें। टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: No leak? Open the bonnet and keep your hands away from hot parts and the fan. Pull out the dipstick, the rod with a ring handle. Wipe it, push it fully in, pull it out and read the level.
    hi: लीक नहीं है? बोनट खोलें और हाथ गरम हिस्सों और पंखे से दूर रखें। छल्ले वाली छड़ (डिपस्टिक) निकालें। पोंछें, पूरी अंदर डालें, फिर निकालकर लेवल देखें।
  - en: Do not start the engine, even if the level is fine. Call the roadside helpline for a mechanic or a tow.
    hi: इंजन स्टार्ट न करें, चाहे लेवल ठीक हो। मैकेनिक या टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: Tell them the oil level, and whether the lamp flashed or the engine rattled. Add no oil unless they ask you to.
    hi: उन्हें ऑयल का लेवल बताएँ, और बत्ती जली-बुझी हो या इंजन खड़खड़ाया हो तो वह भी। उनके कहे बिना ऑयल न डालें।
