order: 3
fuels: [petrol, diesel]
name:
  en: Smell of petrol or diesel
  hi: पेट्रोल या डीज़ल की गंध
summary:
  en: Stop, switch off and get everyone out. No smoking or flames.
  hi: रुकें, गाड़ी बंद करें और सबको बाहर निकालें। बीड़ी-सिगरेट या आग न जलाएँ।
never:
  en: Never drive with a fuel leak, or tape up a fuel pipe to go on.
  hi: फ़्यूल लीक हो तो गाड़ी कभी न चलाएँ, पाइप पर टेप लगाकर भी नहीं।
steps:
  - en: Stop in the open, away from dry grass. Switch off and take everyone away from the car and from traffic.
    hi: सूखी घास से दूर, खुली जगह में रुकें। गाड़ी बंद करें और सबको गाड़ी और ट्रैफ़िक से दूर ले जाएँ।
  - en: 'Let no one smoke or light a match nearby. Keep the bonnet shut: fuel on a hot engine can catch fire.'
    hi: 'आसपास किसी को बीड़ी-सिगरेट या माचिस न जलाने दें। बोनट बंद रखें: गरम इंजन पर गिरा फ़्यूल आग पकड़ सकता है।'
  - en: From a distance, look for drips, a puddle or a wet trail. If fuel is flowing, there is smoke or anyone feels faint, call 112.
    hi: दूर से देखें कि कहीं बूँदें, जमा फ़्यूल या गीली लकीर तो नहीं है। फ़्यूल बह रहा हो, धुआँ हो या किसी को चक्कर आए तो 112 पर फ़ोन करें।
  - en: Just filled up, and nothing drips? Check that the fuel cap is tight. Drive on only if the smell goes away fully, and stop if it returns.
    hi: अभी फ़्यूल भरवाया है और कुछ टपक नहीं रहा? देखें कि टंकी का ढक्कन कसा है। गंध पूरी तरह चली जाए तभी चलाएँ, और लौट आए तो रुकें।
  - en: If fuel drips, or the smell stays or has no clear cause, do not start the car. Call the roadside helpline for a tow.
    hi: फ़्यूल टपके, या गंध बनी रहे या उसकी वजह साफ़ न हो, तो गाड़ी स्टार्ट न करें। टो के लिए रोडसाइड हेल्पलाइन पर फ़ोन करें।
  - en: Ask the workshop to check the tank and fuel pipes. Mention any rats, a hit under the car or a recent fuel filter change.
    hi: वर्कशॉप से टंकी और फ़्यूल के पाइप चेक कराएँ। चूहे हों, गाड़ी नीचे से टकराई हो या हाल में फ़्यूल फ़िल्टर बदला हो तो बताएँ।
keywords:
  names:
    [
      petrol smell,
      diesel smell,
      fuel smell,
      smell of petrol,
      smell of diesel,
      fuel leak,
      petrol leak,
      diesel leak,
      fuel leakage,
      petrol leakage,
      diesel leakage,
      tank leak,
      fuel pipe leak,
      fuel line leak,
      injector leak,
      petrol fumes,
      gasoline smell,
      fuel spill,
    ]
  shapes: []
  messages: []
  symptoms:
    [
      petrol smell in cabin,
      petrol smell from AC,
      diesel smell from bonnet,
      smell after refuelling,
      petrol dripping,
      diesel dripping,
      fuel under car,
      puddle of petrol,
      wet trail behind car,
      fuel gauge dropping fast,
      rat chewed fuel pipe,
      hole in tank,
      tank hit a stone,
      kerosene smell,
      tank overflowing,
    ]
  hindi:
    [
      पेट्रोल की गंध,
      पेट्रोल की बदबू,
      पेट्रोल की महक,
      डीज़ल की गंध,
      डीज़ल की बदबू,
      पेट्रोल लीक,
      डीज़ल लीक,
      पेट्रोल टपक रहा,
      डीज़ल टपक रहा,
      तेल की बदबू,
      टंकी लीक,
      टंकी में छेद,
      पेट्रोल का पाइप कटा,
      चूहे ने पाइप काटा,
    ]
  romanHindi:
    [
      petrol ki badbu,
      petrol ki badboo,
      petrol ki smell,
      petrol ki mahak,
      petrol ki gandh,
      patrol smell,
      diesel ki badbu,
      diesel ki smell,
      dijal leak,
      petrol tapak raha,
      diesel tapak raha,
      petrol gir raha,
      tel ki badbu,
      tanki leak,
      tanki me ched,
      petrol ka pipe kata,
      chuhe ne pipe kata,
    ]
