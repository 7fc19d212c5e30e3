powertrains: [diesel]
prevalence: some
colors: [amber, green, white]
manualHint: DPF regeneration in progress
lookAlikes: [dpf]
states:
  - id: dpf-regenerating
    severity: info
    color: amber
    name:
      en: DPF cleaning
      hi: DPF सफ़ाई चालू
    summary:
      en: Keep driving, if you can, until the cleaning ends.
      hi: हो सके तो सफ़ाई पूरी होने तक चलाते रहें।
    never:
      en: Never stop over dry grass or idle in a closed garage. The exhaust is very hot and poisonous.
      hi: सूखी घास पर कभी न रुकें, न बंद गैराज में इंजन चालू रखें। साइलेंसर का धुआँ बहुत गरम और ज़हरीला होता है।
    meaning:
      en: The car is burning the soot out of its exhaust filter. This is normal. Meanwhile the engine may idle faster, the fan may be loud and the exhaust may smell hot.
      hi: गाड़ी साइलेंसर के फ़िल्टर की कालिख जला रही है। यह आम बात है। इस दौरान खड़ी गाड़ी में इंजन कुछ तेज़ चल सकता है, पंखा शोर कर सकता है और साइलेंसर से गरम गंध आ सकती है।
    steps:
      - en: Drive at a steady speed until the lamp or message goes. Switching off midway, again and again, blocks the filter.
        hi: बत्ती या मैसेज हटने तक एक-सी रफ़्तार से चलाएँ। बार-बार बीच में इंजन बंद करने से फ़िल्टर जाम हो जाता है।
      - en: If you must park, choose bare, open ground. Keep people and animals away from the exhaust pipe.
        hi: रुकना ही पड़े तो खुली, खाली ज़मीन चुनें। लोगों और जानवरों को साइलेंसर से दूर रखें।
      - en: If the filter lamp stays on with no cleaning message, flashes or comes with check engine, the filter needs attention today. See the Soot filter (DPF) lamp.
        hi: फ़िल्टर की बत्ती सफ़ाई के मैसेज के बिना जली रहे, जले-बुझे या चेक इंजन के साथ आए, तो फ़िल्टर पर आज ही ध्यान देना होगा। कालिख फ़िल्टर (DPF) वाली बत्ती देखें।
keywords:
  names:
    [
      DPF regeneration,
      DPF regenerating,
      active regeneration,
      DPF regen,
      filter self cleaning,
      soot burn off,
      high exhaust temperature,
    ]
  shapes:
    [
      exhaust with thermometer,
      pipe with puff and thermometer,
      smoke with thermometer,
      box with dots,
    ]
  messages:
    [
      regeneration in progress,
      DPF regeneration in progress,
      cleaning exhaust filter,
      continue driving,
      regeneration complete,
      HEST,
    ]
  symptoms: [diesel idling high, fan running after switch off, hot exhaust smell, silencer very hot]
  hindi: [डीपीएफ़ सफ़ाई, रीजनरेशन चालू, फ़िल्टर साफ़ हो रहा, साइलेंसर गरम, कालिख जल रही]
  romanHindi: [dpf safai, regen chalu, filter saaf ho raha, silencer garam, kalikh jal rahi]
