summary:
  en: First stop and have low oil pressure ruled out. Then go for an oil change.
  hi: पहले रुककर जाँच कराएँ कि ऑयल प्रेशर कम तो नहीं। ठीक निकले, तब ऑयल बदलवाने जाएँ।
stopIf:
  en: no mechanic has checked the oil pressure, the oil lamp stays steadily lit or flickers, or the engine rattles.
  hi: मैकेनिक ने ऑयल प्रेशर न जाँचा हो, ऑयल की बत्ती लगातार जले या टिमटिमाए, या इंजन खड़खड़ाए।
meaning:
  en: The Harrier flashes its oil lamp when the oil is worn. Low oil pressure can look the same, and it can ruin the engine. If you ignore worn oil, the check engine lamp lights and the car cuts its power.
  hi: ऑयल पुराना होने पर Harrier में ऑयल की बत्ती जलती-बुझती है। ऑयल प्रेशर कम होने पर भी बत्ती ऐसी ही दिख सकती है, और उससे इंजन सीज़ हो सकता है। पुराने ऑयल पर ध्यान न दिया, तो चेक इंजन की बत्ती जलती है और गाड़ी अपनी पावर घटा देती है।
steps:
  - en: Stop safely and switch off, even if the lamp flashes evenly. Do not top up the oil. Call the roadside helpline for a mechanic or a tow.
    hi: सुरक्षित जगह रुकें और इंजन बंद करें, चाहे बत्ती एक लय में जल-बुझ रही हो। ऊपर से ऑयल न डालें। मैकेनिक या टो के लिए रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: Only if the mechanic finds the oil pressure normal, drive straight to the nearest Tata workshop, even if no service is due. Avoid high speed and heavy loads.
    hi: मैकेनिक ऑयल प्रेशर ठीक बताए, तभी चलाकर सीधे सबसे पास की Tata वर्कशॉप जाएँ, चाहे सर्विस का समय न हुआ हो। तेज़ रफ़्तार और भारी वज़न से बचें।
  - en: Ask for new oil of the grade in your manual, and a new oil filter.
    hi: मैनुअल में लिखे ग्रेड का नया ऑयल और नया ऑयल फ़िल्टर डलवाएँ।
  - en: Have them reset the oil monitor with Tata's scanner before you drive away.
    hi: गाड़ी ले जाने से पहले Tata के स्कैनर से ऑयल मॉनिटर रीसेट कराएँ।
