summary:
  en: Let the engine cool. Do not restart it until a mechanic has checked it.
  hi: इंजन ठंडा होने दें। मैकेनिक के जाँचने तक दोबारा स्टार्ट न करें।
steps:
  - en: Switch on the hazard lights. Wait with everyone away from traffic and the bonnet. If you see flames or dark smoke, move far away and call 112.
    hi: हैज़र्ड लाइट जलाएँ। सबको लेकर ट्रैफ़िक और बोनट से दूर रुकें। लपटें या काला धुआँ दिखे, तो काफ़ी दूर जाकर 112 पर फ़ोन करें।
  - en: Keep the bonnet shut while you see or hear steam. Let the engine cool fully. Do not pour water over it.
    hi: जब तक भाप दिखे या उसकी आवाज़ आए, बोनट बंद रखें। इंजन पूरा ठंडा होने दें। उस पर पानी न डालें।
  - en: Call the roadside helpline now for a mechanic or a tow. Say whether the lamp flashed with a buzzer.
    hi: मैकेनिक या टो के लिए अभी रोडसाइड हेल्पलाइन को फ़ोन करें। बताएँ कि बत्ती बज़र के साथ जल-बुझ रही थी या नहीं।
  - en: Once cool, look for a leak, low coolant or a broken belt, and tell the mechanic. Keep hands off the fan, as it can start by itself.
    hi: ठंडा होने पर देखें कि कहीं लीक, कूलेंट कम या बेल्ट टूटी तो नहीं, और मैकेनिक को बताएँ। पंखे से हाथ दूर रखें, वह अपने आप चल सकता है।
  - en: Leave the engine off until the cause is repaired, even after it has cooled.
    hi: खराबी ठीक होने तक इंजन बंद ही रखें, चाहे वह ठंडा हो चुका हो।
