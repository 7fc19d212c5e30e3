meaning:
  en: 'The big battery that drives the car is nearly empty. A steady red light at the charge port means less than 10%. Running down to 0% can damage parts such as the 12 V battery, and the warranty does not cover that. A battery symbol with ! or with + and − is a different lamp: stop for that.'
  hi: 'गाड़ी चलाने वाली बड़ी बैटरी लगभग खाली है। चार्जिंग पोर्ट पर लाल बत्ती लगातार जले, तो चार्ज 10% से कम है। 0% तक चलाने से 12 V बैटरी जैसे पुर्ज़े खराब हो सकते हैं, और यह वारंटी में नहीं आता। ! या + और − वाली बैटरी का निशान अलग बत्ती है: वह जले तो रुकें।'
