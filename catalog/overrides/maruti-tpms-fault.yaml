meaning:
  en: Flashing for about 75 seconds at each start and then staying lit means that the tyre pressure monitor has a fault. It needs a check even if the lamp clears. A lamp that comes on steady, with no flashing, means a low tyre.
  hi: हर बार स्टार्ट करने पर बत्ती करीब 75 सेकंड जल-बुझकर लगातार जलने लगे, तो टायर की हवा नापने वाले सिस्टम में खराबी है। बत्ती बुझ जाए तब भी जाँच ज़रूरी है। बिना जले-बुझे सीधे लगातार जले, तो किसी टायर में हवा कम है।
