meaning:
  en: The battery is low or is not being charged. The alternator, which charges it, or its belt may have failed. A broken belt can also overheat the engine. The lamp is normal only before you start.
  hi: बैटरी कमज़ोर है या चार्ज नहीं हो रही। उसे चार्ज करने वाला अल्टरनेटर या उसकी बेल्ट खराब हो सकती है। बेल्ट टूटने से इंजन ओवरहीट भी हो सकता है। यह बत्ती सिर्फ़ स्टार्ट करने से पहले सामान्य है।
steps:
  - en: Switch on the hazard lights. Switch off the AC, music and chargers. Get out on the side away from traffic. If you see smoke, keep the bonnet shut, move far away and call 112.
    hi: हैज़र्ड लाइट जलाएँ। AC, म्यूज़िक और चार्जर बंद करें। जिस तरफ़ ट्रैफ़िक न हो, उधर से उतरें। धुआँ दिखे तो बोनट बंद रखें, काफ़ी दूर जाएँ और 112 पर फ़ोन करें।
  - en: If it is safe, look at the rubber belt beside the engine. Touch nothing. Belt broken or loose, battery swollen, a gas or burning smell, or not sure? Do not restart. Go to the last step.
    hi: सुरक्षित हो तो इंजन के बगल की रबर बेल्ट देखें। कुछ न छुएँ। बेल्ट टूटी या ढीली है, बैटरी फूली है, गैस या जलने की गंध है, या पक्का पता नहीं? स्टार्ट न करें। आखिरी स्टेप पर जाएँ।
  - en: Otherwise restart outdoors, off dry grass, in neutral with the handbrake on. Hold 3000 rpm for 15 minutes to charge the battery. Switch off at once for a smell or any heat or oil warning.
    hi: इनमें से कुछ न हो तो खुले में, सूखी घास से दूर, हैंडब्रेक लगाकर न्यूट्रल में स्टार्ट करें। बैटरी चार्ज करने के लिए 15 मिनट तक 3000 rpm पर रखें। कोई गंध आए, या टेंपरेचर या ऑयल की चेतावनी दिखे, तो तुरंत इंजन बंद करें।
  - en: Then switch off and start again. If the lamp is out, drive to a workshop today to have the battery and alternator tested. Stop if it returns.
    hi: फिर इंजन बंद करके दोबारा स्टार्ट करें। बत्ती बुझ गई हो, तो आज ही वर्कशॉप जाकर बैटरी और अल्टरनेटर की जाँच कराएँ। बत्ती लौट आए तो रुकें।
  - en: Still lit, will not start, or unsafe to restart? Do not drive. Call the roadside helpline for a mechanic or a tow, and tell them what you saw.
    hi: बत्ती अब भी जल रही है, गाड़ी स्टार्ट नहीं होती, या स्टार्ट करना सुरक्षित नहीं? गाड़ी न चलाएँ। मैकेनिक या टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें और जो देखा वह बताएँ।
