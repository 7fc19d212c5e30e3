stopIf:
  en: it came on steady, flashed for only 4 seconds or you are not sure, a tyre looks low, or the car pulls, wobbles or thumps.
  hi: बत्ती शुरू से लगातार जली हो, सिर्फ़ 4 सेकंड जली-बुझी हो या पक्का पता न हो, कोई टायर दबा दिखे, या गाड़ी एक तरफ़ खिंचे, डगमगाए या धप-धप करे।
meaning:
  en: Flashing for 20 seconds and then staying lit means that the tyre pressure monitor has a fault, or a sensor is dead or missing. Flashing for only 4 seconds means a real tyre problem.
  hi: बत्ती 20 सेकंड जल-बुझकर लगातार जलने लगे, तो टायर की हवा नापने वाले सिस्टम में खराबी है, या कोई सेंसर खराब है या लगा नहीं है। सिर्फ़ 4 सेकंड जले-बुझे, तो टायर में सचमुच दिक्कत है।
