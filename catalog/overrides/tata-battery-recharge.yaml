meaning:
  en: The battery is low or is not being charged. The alternator, which charges it, or its belt may have failed. A broken belt can also overheat the engine. The lamp is normal only before you start.
  hi: बैटरी कमज़ोर है या चार्ज नहीं हो रही। उसे चार्ज करने वाला अल्टरनेटर या उसकी बेल्ट खराब हो सकती है। बेल्ट टूटने से इंजन ओवरहीट भी हो सकता है। यह बत्ती सिर्फ़ स्टार्ट करने से पहले सामान्य है।
steps:
  - en: Switch on the hazard lights. Switch off the AC, music and chargers. Get out on the side away from traffic. If you see smoke, keep the bonnet shut, move far away and call 112.
    hi: हैज़र्ड लाइट जलाएँ। AC, म्यूज़िक और चार्जर बंद करें। जिस तरफ़ ट्रैफ़िक न हो, उधर से उतरें। धुआँ दिखे तो बोनट बंद रखें, काफ़ी दूर जाएँ और 112 पर फ़ोन करें।
  - en: 'If it is safe, look at the battery and the rubber belt beside the engine. Touch nothing: parts are hot, and the fan can start by itself.'
    hi: 'सुरक्षित हो तो बैटरी और इंजन के बगल की रबर बेल्ट देखें। कुछ न छुएँ: पुर्ज़े गरम हैं, और पंखा अपने आप चल सकता है।'
  - en: Belt broken or loose, battery swollen or leaking, a gas, fuel or burning smell, or not sure? Do not restart or jump start. Call the roadside helpline and tell them what you saw.
    hi: बेल्ट टूटी या ढीली है, बैटरी फूली है या रिस रही है, गैस, पेट्रोल-डीज़ल या जलने की गंध है, या पक्का पता नहीं? स्टार्ट या जंप स्टार्ट न करें। रोडसाइड हेल्पलाइन को फ़ोन करें और जो देखा वह बताएँ।
  - en: Belt and battery fine, no smell? Start outdoors, off dry grass, in neutral with the handbrake on. Hold 3000 rpm for 15 minutes. Switch off at once for a smell or any heat or oil warning.
    hi: बेल्ट और बैटरी ठीक हैं, कोई गंध नहीं? खुले में, सूखी घास से दूर, हैंडब्रेक लगाकर न्यूट्रल में स्टार्ट करें। 15 मिनट तक 3000 rpm पर रखें। कोई गंध आए, या टेंपरेचर या ऑयल की चेतावनी दिखे, तो तुरंत इंजन बंद करें।
  - en: Then switch off and start again. Lamp out? Have the battery and alternator tested today. If it stays lit or returns, or the car will not start, do not drive. Call the roadside helpline.
    hi: फिर इंजन बंद करके दोबारा स्टार्ट करें। बत्ती बुझ गई? आज ही बैटरी और अल्टरनेटर की जाँच कराएँ। बत्ती जली रहे या लौट आए, या गाड़ी स्टार्ट न हो, तो गाड़ी न चलाएँ। रोडसाइड हेल्पलाइन को फ़ोन करें।
