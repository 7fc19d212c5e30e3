meaning:
  en: Flashing for about a minute and then staying lit, or flashing every 3 seconds, means a tyre monitor fault. The stepney has no sensor, so it sets this off after about 10 minutes above 25 km/h. A lamp that comes on steady means a low tyre.
  hi: बत्ती करीब एक मिनट जल-बुझकर लगातार जलने लगे, या हर 3 सेकंड में जले-बुझे, तो टायर की हवा नापने वाले सिस्टम में खराबी है। स्टेपनी में सेंसर नहीं होता, इसलिए उसे लगाकर 25 km/h से ऊपर करीब 10 मिनट चलने पर भी ऐसा होता है। बत्ती सीधे लगातार जले, तो किसी टायर में हवा कम है।
