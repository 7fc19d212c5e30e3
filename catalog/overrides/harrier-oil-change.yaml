summary:
  en: Drive gently to a Tata workshop now for an oil change. Do not top up.
  hi: आराम से चलाकर अभी Tata वर्कशॉप जाएँ और ऑयल बदलवाएँ। ऊपर से ऑयल न डालें।
stopIf:
  en: the oil lamp stays steadily lit or only flickers now and then, or the engine rattles.
  hi: ऑयल की बत्ती लगातार जले या बस कभी-कभी टिमटिमाए, या इंजन खड़खड़ाए।
meaning:
  en: On the Harrier, an oil lamp that keeps flashing evenly means that the oil is worn, not low. Slow city driving and short trips wear it sooner. If you ignore it, the check engine lamp lights and the car cuts its power.
  hi: Harrier में ऑयल की बत्ती एक लय में जलती-बुझती रहे, तो ऑयल पुराना हो गया है, कम नहीं हुआ। शहर में धीरे चलाने और छोटे सफ़र से यह जल्दी खराब होता है। ध्यान न दिया, तो चेक इंजन की बत्ती जलती है और गाड़ी अपनी पावर घटा देती है।
steps:
  - en: Make sure that the lamp flashes evenly. If it is steady or you are not sure, stop, switch off and call the roadside helpline.
    hi: पक्का करें कि बत्ती एक लय में जल-बुझ रही है। लगातार जले या पक्का पता न हो, तो रुकें, इंजन बंद करें और रोडसाइड हेल्पलाइन को फ़ोन करें।
  - en: Drive to the nearest Tata workshop now, even if no service is due. Avoid high speed and heavy loads.
    hi: अभी सबसे पास की Tata वर्कशॉप जाएँ, चाहे सर्विस का समय न हुआ हो। तेज़ रफ़्तार और भारी वज़न से बचें।
  - en: Ask for new oil of the grade in your manual, and a new oil filter.
    hi: मैनुअल में लिखे ग्रेड का नया ऑयल और नया ऑयल फ़िल्टर डलवाएँ।
  - en: Have them reset the oil monitor with Tata's scanner before you drive away.
    hi: गाड़ी ले जाने से पहले Tata के स्कैनर से ऑयल मॉनिटर रीसेट कराएँ।
