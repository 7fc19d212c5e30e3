steps:
  - en: Buy a cell with the same number as the old one, and fit it the same way up. A watch shop or workshop can do it for you.
    hi: पुराने सेल वाले नंबर का ही सेल लें और उसी तरफ़ से लगाएँ। घड़ी की दुकान या वर्कशॉप पर भी बदलवा सकते हैं।
  - en: If the doors will not unlock, use the metal key in the driver's door. Your remote may have one inside it.
    hi: दरवाज़े न खुलें तो ड्राइवर के दरवाज़े में मेटल की चाबी लगाएँ। यह चाबी रिमोट के अंदर हो सकती है।
  - en: To start with a flat key cell, put the key in the centre console, between the front seats. If there is a key symbol, put it on that.
    hi: चाबी का सेल खत्म हो तो चाबी आगे की सीटों के बीच वाले कंसोल में रखें। वहाँ चाबी का निशान हो, तो उसी पर रखें।
  - en: Hold down the pedal you always press to start. Press the start button, wait 2.5 seconds, then press it again.
    hi: वही पेडल दबाए रखें जो स्टार्ट करते समय दबाते हैं। स्टार्ट बटन दबाएँ, 2.5 सेकंड रुकें, फिर दोबारा दबाएँ।
