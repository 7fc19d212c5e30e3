powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber, white]
manualHint: System message indicator
lookAlikes: [master-warning, brake-system]
states:
  - id: message-waiting
    severity: info
    color: amber
    name:
      en: Message waiting
      hi: डिस्प्ले पर मैसेज
    summary:
      en: Read the message on the display at the next safe place to park.
      hi: रुकने की अगली सुरक्षित जगह पर डिस्प्ले का मैसेज पढ़ें।
    stopIf:
      en: a red warning is also lit, or the message tells you to stop.
      hi: साथ में कोई लाल चेतावनी जली हो, या मैसेज रुकने को कहे।
    meaning:
      en: The car has stored a message for you. It may be a simple reminder or a fault. This lamp does not say which.
      hi: गाड़ी में आपके लिए एक मैसेज है। वह मामूली रिमाइंडर भी हो सकता है और खराबी भी। यह बत्ती नहीं बताती कि क्या है।
    steps:
      - en: Once parked, use the display or steering buttons to open the messages. There may be more than one.
        hi: गाड़ी खड़ी करके डिस्प्ले या स्टीयरिंग के बटनों से मैसेज खोलें। एक से ज़्यादा भी हो सकते हैं।
      - en: Do what the message says. If another lamp is lit, look it up here and follow its steps.
        hi: मैसेज जो कहे वह करें। कोई और बत्ती जली हो, तो उसे यहाँ खोजें और उसकी सलाह मानें।
      - en: If the message names a fault, take a photo of it and call the workshop today.
        hi: मैसेज कोई खराबी बताए, तो उसकी फ़ोटो लें और आज ही वर्कशॉप को फ़ोन करें।
keywords:
  names:
    [
      system message,
      information,
      info,
      unread message,
      stored message,
      message indicator,
      notification,
    ]
  shapes: [i in circle, letter i, small i, circle with i, book with i, open book]
  messages: [(i), ⓘ, see owners manual, refer to manual, check messages]
  symptoms: [message disappeared, missed the message]
  hindi: [मैसेज, संदेश, सूचना, गोले में आई, खुली किताब]
  romanHindi: [sandesh, suchna, gole me i, chhota i, khuli kitab, kitaab]
