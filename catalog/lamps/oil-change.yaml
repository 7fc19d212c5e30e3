powertrains: [petrol, diesel]
prevalence: some
colors: [amber, red]
manualHint: Engine oil quality or oil change indicator
lookAlikes: [oil-pressure, oil-level, service-due]
states:
  - id: oil-change
    severity: caution
    color: amber
    name:
      en: Oil change due
      hi: ऑयल बदलवाएँ
    summary:
      en: Drive gently and get the engine oil changed today.
      hi: आराम से चलाएँ और आज ही इंजन ऑयल बदलवाएँ।
    stopIf:
      en: the red oil lamp stays lit, or flashes with no oil change message, or the engine rattles.
      hi: ऑयल की लाल बत्ती लगातार जले, या ऑयल बदलने के मैसेज के बिना जले-बुझे, या इंजन खड़खड़ाए।
    never:
      en: Never add oil just to clear this lamp. The old oil must be drained.
      hi: सिर्फ़ यह बत्ती बुझाने के लिए ऑयल कभी न डालें। पुराना ऑयल निकलवाना ज़रूरी है।
    meaning:
      en: The car has worked out that its engine oil is worn. Short trips and city traffic can bring this on before the service date. Some diesels show it by flashing the ordinary oil lamp. If you ignore it, the car may cut its power.
      hi: गाड़ी के हिसाब से इंजन ऑयल पुराना हो चुका है। छोटे सफ़र और शहर के ट्रैफ़िक में यह सर्विस की तारीख से पहले भी हो सकता है। कुछ डीज़ल गाड़ियों में इसके लिए ऑयल की आम बत्ती ही जलती-बुझती है। टालने पर गाड़ी पावर घटा सकती है।
    steps:
      - en: A flashing red oil lamp means low oil pressure on many cars. Unless your display or manual says it means an oil change, stop, switch off and call the roadside helpline.
        hi: कई गाड़ियों में ऑयल की जलती-बुझती लाल बत्ती का मतलब ऑयल प्रेशर कम होना है। डिस्प्ले या मैनुअल में यह न लिखा हो कि यह ऑयल बदलने का रिमाइंडर है, तो रुकें, इंजन बंद करें और रोडसाइड हेल्पलाइन को फ़ोन करें।
      - en: If it is the oil change reminder, drive to a workshop today. Avoid high speed and heavy loads on the way.
        hi: यह ऑयल बदलने का रिमाइंडर ही है, तो आज वर्कशॉप जाएँ। रास्ते में तेज़ रफ़्तार और भारी वज़न से बचें।
      - en: Ask for new oil of the grade in your manual, and a new oil filter.
        hi: मैनुअल में लिखे ग्रेड का नया ऑयल और नया ऑयल फ़िल्टर डलवाएँ।
      - en: Have the reminder reset after the change, or the lamp will stay on.
        hi: ऑयल बदलने के बाद रिमाइंडर रीसेट कराएँ, वरना बत्ती जलती रहेगी।
keywords:
  names:
    [
      oil change,
      oil life,
      oil quality,
      oil service,
      oil change reminder,
      degraded oil,
      old engine oil,
      oil reset,
    ]
  shapes:
    [
      oil can with spanner,
      oil can with wrench,
      oil can,
      genie lamp with spanner,
      chirag with spanner,
      kettle with spanner,
    ]
  messages:
    [
      change engine oil,
      change engine oil soon,
      oil change required,
      oil change now,
      oil maintenance required,
      oil deteriorated,
    ]
  symptoms: [oil change overdue, oil is dirty, still on after oil change, oil not changed]
  hindi: [ऑयल बदलना, ऑयल चेंज, पुराना ऑयल, मोबिल बदलना, ऑयल गंदा, कुप्पी और पाना]
  romanHindi:
    [oil badalna, oil badli, oil badalwana, purana oil, mobil badalna, oil ganda, kuppi aur pana]
