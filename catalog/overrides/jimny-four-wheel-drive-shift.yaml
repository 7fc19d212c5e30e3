meaning:
  en: The shift between 2H and 4H has not finished. The lamp flashes if you shifted at 100 km/h or more, or moved the lever again too soon. It also flashes in 4WD with the ignition on and the engine off. Flashing that does not end can be a fault.
  hi: 2H और 4H के बीच बदलाव पूरा नहीं हुआ है। 100 km/h या उससे ऊपर बदलने पर, या लीवर बहुत जल्दी दोबारा हिलाने पर बत्ती जलती-बुझती है। 4WD में इग्निशन ऑन और इंजन बंद हो, तब भी ऐसा होता है। जलना-बुझना बंद न हो, तो खराबी हो सकती है।
