meaning:
  en: Auto hold has a fault, so the car may roll when you lift your foot. The electric parking brake may need a check too.
  hi: ऑटो होल्ड में खराबी है, इसलिए पैर हटाने पर गाड़ी लुढ़क सकती है। इलेक्ट्रिक पार्किंग ब्रेक की भी जाँच करानी पड़ सकती है।
steps:
  - en: Press the brake pedal and switch auto hold off with its button.
    hi: ब्रेक पेडल दबाएँ और ऑटो होल्ड को उसके बटन से बंद करें।
  - en: Park on level ground and switch off. Wait 30 seconds, then restart with your door shut and seat belt fastened.
    hi: समतल जगह गाड़ी खड़ी करके बंद करें। 30 सेकंड रुकें, फिर दरवाज़ा बंद करके और सीट बेल्ट लगाकर दोबारा स्टार्ट करें।
  - en: If the warning stays or comes back, go to a workshop today. Ask them to check the electric parking brake too.
    hi: चेतावनी बनी रहे या फिर आए तो आज ही वर्कशॉप जाएँ। इलेक्ट्रिक पार्किंग ब्रेक भी जाँचने को कहें।
  - en: Until then, park in P or first gear with the parking brake on. See that the car stays still before you get out.
    hi: तब तक गाड़ी P या पहले गियर में, पार्किंग ब्रेक लगाकर खड़ी करें। उतरने से पहले देख लें कि गाड़ी खिसक नहीं रही।
