powertrains: [petrol, diesel]
prevalence: some
colors: [amber]
manualHint: Check engine lamp or service vehicle soon (SVS)
lookAlikes: [service-due, ev-system-fault, check-engine]
states:
  - id: powertrain-fault
    severity: caution
    color: amber
    name:
      en: Engine control fault
      hi: इंजन कंट्रोल खराबी
    summary:
      en: Drive gently and get it scanned today. Power may drop.
      hi: आराम से चलाएँ और आज ही स्कैन कराएँ। पावर घट सकती है।
    stopIf:
      en: the engine shakes or cuts out, the check engine lamp flashes, a red warning joins it, or you cannot keep up with traffic.
      hi: इंजन काँपे या बंद हो जाए, चेक इंजन की बत्ती जले-बुझे, साथ में कोई लाल चेतावनी जले, या गाड़ी ट्रैफ़िक के साथ न चल पाए।
    meaning:
      en: The computer that runs the engine has found a fault in a sensor, the wiring or the fuel supply. Despite the spanner, on most cars this is not a routine service reminder. Some manuals call it the check engine lamp.
      hi: इंजन चलाने वाले कंप्यूटर ने किसी सेंसर, वायरिंग या पेट्रोल-डीज़ल की सप्लाई में खराबी पकड़ी है। पाना बना होने पर भी ज़्यादातर गाड़ियों में यह आम सर्विस का रिमाइंडर नहीं है। कुछ मैनुअल इसे चेक इंजन लैंप कहते हैं।
    steps:
      - en: Keep a moderate speed and avoid overtaking. The accelerator may respond less than usual.
        hi: रफ़्तार मध्यम रखें और ओवरटेक से बचें। एक्सेलरेटर रोज़ से कम असर कर सकता है।
      - en: Park somewhere safe and take a photo of the dashboard, with any message.
        hi: सुरक्षित जगह गाड़ी खड़ी करें और मीटर की फ़ोटो लें, कोई मैसेज हो तो उसके साथ।
      - en: Have a workshop read the fault code today. Go even if a restart clears the lamp, since that repairs nothing.
        hi: आज ही वर्कशॉप में फ़ॉल्ट कोड पढ़वाएँ। दोबारा स्टार्ट करने से बत्ती बुझ जाए तब भी जाएँ, क्योंकि उससे कुछ ठीक नहीं होता।
      - en: Mention any recent engine wash, waterlogged road, new accessory or signs of rats under the bonnet.
        hi: हाल में इंजन धुलवाया हो, भरे पानी से निकले हों, नई एक्सेसरी लगवाई हो या बोनट में चूहों के निशान हों, तो बताएँ।
      - en: If the car stalled in water, do not try to start it. If it will not start for another reason, try the spare key once. Still stuck? Call the roadside helpline.
        hi: गाड़ी पानी में बंद हुई हो, तो स्टार्ट करने की कोशिश न करें। किसी और वजह से स्टार्ट न हो, तो एक बार दूसरी चाबी आज़माएँ। अब भी फँसे हैं? रोडसाइड हेल्पलाइन को फ़ोन करें।
keywords:
  names:
    [
      service vehicle soon,
      SVS,
      powertrain fault,
      engine electronics,
      engine management,
      check engine,
      EMS fault,
      ECU fault,
      engine sensor fault,
    ]
  shapes:
    [
      car with spanner,
      car with wrench,
      car and spanner,
      spanner through car,
      spanner inside car,
      wrench on car,
      car with tool,
      car repair,
    ]
  messages:
    [S V S, powertrain malfunction, engine system fault, contact service centre, engine service now]
  symptoms:
    [
      no pickup,
      limp mode,
      power loss,
      accelerator not responding,
      hard starting,
      rat cut wires,
      after engine wash,
    ]
  hindi:
    [
      गाड़ी और पाना,
      गाड़ी पर पाना,
      कार में पाना,
      कार और रिंच,
      गाड़ी में स्पैनर,
      एसवीएस,
      इंजन सेंसर खराब,
      पिकअप कम,
    ]
  romanHindi:
    [
      gadi aur pana,
      gaadi par paana,
      car me pana,
      gadi ke andar pana,
      car aur rinch,
      gadi me spanner,
      engine sensor kharab,
      pickup kam,
    ]
