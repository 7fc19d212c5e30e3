powertrains: [petrol, diesel, ev]
prevalence: some
colors: [amber]
manualHint: Automatic headlight levelling warning light
lookAlikes: [headlamp-fault]
states:
  - id: headlamp-levelling
    severity: caution
    color: amber
    name:
      en: Beam level fault
      hi: बीम लेवल में खराबी
    summary:
      en: Drive slowly after dark. Get the headlight aim checked this week.
      hi: अँधेरे में धीरे चलाएँ। इसी हफ़्ते हेडलाइट के फ़ोकस की जाँच कराएँ।
    stopIf:
      en: it is dark and the headlights do not show enough road for you to stop in time.
      hi: अँधेरा हो और हेडलाइट से इतनी सड़क न दिखे कि आप समय पर रुक सकें।
    meaning:
      en: The system that sets the height of the headlight beams has a fault. They may point too low for you to see far, or so high that they dazzle other drivers.
      hi: हेडलाइट की रोशनी को ऊपर-नीचे सेट करने वाले सिस्टम में खराबी है। रोशनी इतनी नीचे हो सकती है कि दूर तक न दिखे, या इतनी ऊपर कि सामने वालों की आँखें चौंधिया जाएँ।
    steps:
      - en: Park on level ground facing a wall, with low beam on. See if either beam is much higher or lower than usual.
        hi: समतल जगह पर दीवार के सामने गाड़ी खड़ी करके लो बीम जलाएँ। देखें कि किसी तरफ़ की रोशनी रोज़ से बहुत ऊपर या नीचे तो नहीं।
      - en: If the beams point high, take heavy loads out of the boot. If the aim is still wrong, avoid driving at night.
        hi: रोशनी ऊपर जा रही हो, तो डिक्की से भारी सामान निकालें। फ़ोकस फिर भी गलत हो, तो रात में चलाने से बचें।
      - en: Within a week, ask the workshop to check the level sensor and headlight motors. Say if it began after a pothole or suspension work.
        hi: एक हफ़्ते के अंदर वर्कशॉप में लेवल सेंसर और हेडलाइट की मोटरों की जाँच कराएँ। यह गड्ढे या सस्पेंशन के काम के बाद शुरू हुआ हो, तो बताएँ।
keywords:
  names:
    [
      headlamp levelling,
      headlight leveling,
      auto levelling,
      headlight leveller,
      headlight range control,
      beam height,
      headlight aim,
      headlight focus,
      headlight alignment,
    ]
  shapes:
    [
      headlight with up down arrow,
      headlamp with arrows,
      D with lines and arrow,
      beam with double arrow,
      torch with arrow,
    ]
  messages:
    [
      headlight levelling malfunction,
      check headlamp levelling,
      headlight range control error,
      auto levelling fault,
    ]
  symptoms:
    [
      headlights pointing down,
      headlights too high,
      beam too low,
      short headlight throw,
      uneven beams,
    ]
  hindi: [हेडलाइट लेवलिंग, हेडलाइट ऊपर नीचे, हेडलाइट का फ़ोकस, हेडलाइट और तीर, रोशनी बहुत नीचे]
  romanHindi:
    [
      headlight upar niche,
      headlight ka focus,
      headlight aur teer,
      roshni bahut neeche,
      focus bigad gaya,
    ]
