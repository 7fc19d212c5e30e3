summary:
  en: Find the key before switching off. No start? Put it in the front cup holder.
  hi: गाड़ी बंद करने से पहले चाबी ढूँढें। स्टार्ट न हो तो उसे आगे के कप होल्डर में रखें।
steps:
  - en: Check that the key is in the car. If it is at home or with someone who got out, drive back for it without switching off.
    hi: देखें कि चाबी गाड़ी में है। वह घर पर या उतर चुकी किसी सवारी के पास रह गई हो तो गाड़ी बंद किए बिना, उसी से चाबी लेने जाएँ।
  - en: Move the key away from phones, chargers, laptops and metal boxes.
    hi: चाबी को फ़ोन, चार्जर, लैपटॉप और मेटल के डिब्बों से दूर करें।
  - en: To start with a flat key cell, put the key at the bottom of the front cup holder. The key reader is under it.
    hi: चाबी का सेल खत्म हो तो चाबी आगे के कप होल्डर की तली में रखें। चाबी पढ़ने वाला सेंसर उसी के नीचे है।
  - en: Hold down the pedal you always press to start. Press the start button, wait 2.5 seconds, then press it again.
    hi: वही पेडल दबाए रखें जो स्टार्ट करते समय दबाते हैं। स्टार्ट बटन दबाएँ, 2.5 सेकंड रुकें, फिर दोबारा दबाएँ।
  - en: Still no start? Try the spare key, or call the roadside helpline.
    hi: अब भी स्टार्ट नहीं हुई? दूसरी चाबी आज़माएँ, या रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: If the key was in the car all along, change its cell today. You need a workshop only if the warning returns with a new cell.
    hi: चाबी शुरू से गाड़ी में ही थी तो आज उसका सेल बदलें। वर्कशॉप तभी जाना है जब नए सेल के बाद भी चेतावनी आए।
