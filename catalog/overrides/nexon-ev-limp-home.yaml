stopIf:
  en: the charge is 5% or less, the car cannot keep up with traffic, a red or temperature lamp lights, or you smell burning.
  hi: चार्ज 5% या उससे कम हो, गाड़ी ट्रैफ़िक के साथ न चल पाए, कोई लाल बत्ती या टेंपरेचर की बत्ती जले, या जलने की गंध आए।
meaning:
  en: 'The tortoise is limp home mode: power is cut and top speed can drop to 50 km/h. It starts at 10% charge. At 5% it flashes with a chime and the AC stops cooling. With more than 10% charge, the car may have a fault.'
  hi: 'कछुए का मतलब लिम्प होम मोड है: पावर घट जाती है और सबसे ज़्यादा रफ़्तार घटकर 50 km/h रह सकती है। यह 10% चार्ज पर शुरू होता है। 5% पर बत्ती बीप के साथ जलती-बुझती है और AC ठंडा करना बंद कर देता है। चार्ज 10% से ज़्यादा हो, तो गाड़ी में खराबी हो सकती है।'
steps:
  - en: Move to the left lane and avoid steep climbs. Use the hazard lights if you are much slower than traffic.
    hi: बाईं लेन में आएँ और खड़ी चढ़ाई से बचें। ट्रैफ़िक से बहुत धीमे हों तो हैज़र्ड लाइट चालू करें।
  - en: Charge at 6% to 10%? The car may stop soon. Turn off the AC and go to a charger only if it is very near.
    hi: चार्ज 6% से 10% तक है? गाड़ी जल्द रुक सकती है। AC बंद करें, और चार्जर बहुत पास हो तभी वहाँ जाएँ।
  - en: At 5% or less, or with no charger near, do not drive on. Park safely and call the roadside helpline.
    hi: चार्ज 5% या उससे कम हो, या चार्जर पास न हो, तो आगे न चलाएँ। गाड़ी सुरक्षित जगह खड़ी करें और रोडसाइड हेल्पलाइन पर फ़ोन करें।
  - en: Charge above 10%? Park safely and call the roadside helpline before you switch off. After some faults, the car will not start again.
    hi: चार्ज 10% से ज़्यादा है? सुरक्षित जगह रुकें और गाड़ी बंद करने से पहले रोडसाइड हेल्पलाइन को फ़ोन करें। कुछ खराबियों के बाद गाड़ी दोबारा स्टार्ट नहीं होती।
  - en: If they agree and no red lamp is lit, drive slowly, straight to a Tata EV workshop. With a red lamp or a "critical" message, switch off, get everyone out and ask for a flatbed truck.
    hi: वे हाँ कहें और कोई लाल बत्ती न जली हो, तो धीरे-धीरे सीधे Tata EV वर्कशॉप जाएँ। लाल बत्ती या "critical" वाला मैसेज हो, तो गाड़ी बंद करें, सबको बाहर निकालें और फ़्लैटबेड ट्रक मँगाएँ।
