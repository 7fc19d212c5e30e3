steps:
  - en: Check that the key is in the car. If it is at home or with someone who got out, drive back for it without switching off.
    hi: देखें कि चाबी गाड़ी में है। वह घर पर या उतर चुकी किसी सवारी के पास रह गई हो तो गाड़ी बंद किए बिना, उसी से चाबी लेने जाएँ।
  - en: Move the key away from phones, chargers, laptops and metal boxes.
    hi: चाबी को फ़ोन, चार्जर, लैपटॉप और मेटल के डिब्बों से दूर करें।
  - en: To start with a flat key cell, set the handbrake and select P or neutral. Hold down the brake, and the clutch if there is one. Press the start button.
    hi: चाबी का सेल खत्म हो तो हैंडब्रेक लगाएँ और गियर P या न्यूट्रल में रखें। ब्रेक दबाए रखें, और क्लच हो तो उसे भी। स्टार्ट बटन दबाएँ।
  - en: Within about 10 seconds, touch the start button with the lock-button end of the key. Hold it there for about 2 seconds.
    hi: करीब 10 सेकंड के अंदर चाबी का लॉक बटन वाला सिरा स्टार्ट बटन से छुआएँ। करीब 2 सेकंड वहीं लगाए रखें।
  - en: Still no start? Try the spare key, or call the roadside helpline.
    hi: अब भी स्टार्ट नहीं हुई? दूसरी चाबी आज़माएँ, या रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: If the key was in the car all along, change its cell today. You need a workshop only if the warning returns with a new cell.
    hi: चाबी शुरू से गाड़ी में ही थी तो आज उसका सेल बदलें। वर्कशॉप तभी जाना है जब नए सेल के बाद भी चेतावनी आए।
