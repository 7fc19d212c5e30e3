summary:
  en: Flashing evenly? Ask the helpline, then drive gently for an oil change.
  hi: बत्ती एक लय में जल-बुझ रही है? हेल्पलाइन से पूछकर, आराम से चलाते हुए ऑयल बदलवाने जाएँ।
stopIf:
  en: the oil lamp stays steadily lit or flickers now and then, you are not sure, or the engine rattles.
  hi: ऑयल की बत्ती लगातार जले या बिना लय के कभी-कभी जले, आपको पक्का पता न हो, या इंजन खड़खड़ाए।
meaning:
  en: The Harrier flashes its oil lamp when the oil is worn. Low oil pressure can look the same, and it can ruin the engine. If you ignore worn oil, the check engine lamp lights and the car cuts its power.
  hi: ऑयल पुराना होने पर Harrier में ऑयल की बत्ती जलती-बुझती है। ऑयल प्रेशर कम होने पर भी बत्ती ऐसी ही दिख सकती है, और उससे इंजन सीज़ हो सकता है। पुराने ऑयल पर ध्यान न दिया, तो चेक इंजन की बत्ती जलती है और गाड़ी अपनी पावर घटा देती है।
steps:
  - en: Park safely, switch off and call the roadside helpline. Tell them how the lamp flashed. Do not top up the oil.
    hi: सुरक्षित जगह गाड़ी खड़ी करें, इंजन बंद करें और रोडसाइड हेल्पलाइन को फ़ोन करें। बताएँ कि बत्ती कैसे जल-बुझ रही थी। ऊपर से ऑयल न डालें।
  - en: Only if they agree, drive straight to the nearest Tata workshop, even if no service is due. Avoid high speed and heavy loads.
    hi: वे हाँ कहें, तभी चलाकर सीधे सबसे पास की Tata वर्कशॉप जाएँ, चाहे सर्विस का समय न हुआ हो। तेज़ रफ़्तार और भारी वज़न से बचें।
  - en: Ask for new oil of the grade in your manual, and a new oil filter.
    hi: मैनुअल में लिखे ग्रेड का नया ऑयल और नया ऑयल फ़िल्टर डलवाएँ।
  - en: Have them reset the oil monitor with Tata's scanner before you drive away.
    hi: गाड़ी ले जाने से पहले Tata के स्कैनर से ऑयल मॉनिटर रीसेट कराएँ।
