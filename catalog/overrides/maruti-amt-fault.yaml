meaning:
  en: Steady or flashing, the gearbox has a fault. An AGS (AMT) may stop shifting, drop to N below 10 km/h, or stall at a halt and not restart, so roll fully off the road. Flashing can also mean a hot clutch.
  hi: बत्ती लगातार जले या जले-बुझे, गियरबॉक्स में खराबी है। AGS (AMT) में गियर बदलना रुक सकता है, 10 km/h से नीचे N लग सकता है, या रुकते ही इंजन बंद होकर शायद स्टार्ट न हो, इसलिए सड़क से पूरा हटकर ही रुकें। जलने-बुझने का मतलब गरम क्लच भी हो सकता है।
