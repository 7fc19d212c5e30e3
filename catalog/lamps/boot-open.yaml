powertrains: [petrol, diesel, ev]
prevalence: some
colors: [red, amber]
manualHint: Boot (tailgate) open warning
lookAlikes: [bonnet-open, door-open]
sources:
  - "Stop to shut the tailgate: Maruti Suzuki Baleno owner's manual, pages 4-31 and 4-49."
states:
  - id: boot-open
    severity: stop
    color: red
    name:
      en: Boot open
      hi: डिक्की खुली है
    summary:
      en: Slow down gently, stop and shut the boot.
      hi: आराम से रफ़्तार घटाएँ, रुकें और डिक्की बंद करें।
    never:
      en: Never drive with the boot open for a long load. Poisonous exhaust gas gets drawn in.
      hi: लंबे सामान के लिए डिक्की खुली रखकर गाड़ी कभी न चलाएँ। साइलेंसर की ज़हरीली गैस अंदर खिंच आती है।
    meaning:
      en: The boot (dicky) is not fully shut. It can swing open, block your rear view and drop luggage in front of other traffic.
      hi: डिक्की पूरी बंद नहीं है। वह खुल सकती है, जिससे पीछे दिखना बंद हो सकता है और सामान दूसरी गाड़ियों के आगे गिर सकता है।
    steps:
      - en: Turn on the hazard lights and apply the handbrake. Watch the traffic all the time you are behind the car.
        hi: हैज़र्ड लाइट चालू करें और हैंडब्रेक लगाएँ। जब तक गाड़ी के पीछे रहें, ट्रैफ़िक पर नज़र रखें।
      - en: Open the boot slowly, as luggage may have shifted. Move bags and straps away from the latch.
        hi: डिक्की धीरे खोलें, सामान खिसका हो सकता है। बैग और फ़ीते लॉक से दूर करें।
      - en: Keep the key with you and shut the boot firmly. Pull on its edge to see that it holds.
        hi: चाबी अपने पास रखें और डिक्की ठीक से बंद करें। किनारा खींचकर देख लें कि वह लॉक है।
      - en: 'If it holds, drive on. If the lamp stays lit even so, have its switch checked in a day or two: it can drain the battery.'
        hi: 'लॉक हो तो आगे बढ़ें। बत्ती फिर भी जले तो एक-दो दिन में उसका स्विच जँचवाएँ: इससे बैटरी उतर सकती है।'
      - en: If it will not latch, call the roadside helpline.
        hi: डिक्की लॉक ही न हो तो रोडसाइड हेल्पलाइन को फ़ोन करें।
    ev:
      never:
        en: Never drive with the boot open to carry a long load or extra people.
        hi: लंबा सामान या ज़्यादा लोग ले जाने के लिए डिक्की खुली रखकर गाड़ी कभी न चलाएँ।
keywords:
  names:
    [
      boot open,
      dicky open,
      dickey,
      trunk open,
      tailgate open,
      boot,
      trunk,
      boot ajar,
      liftgate,
      rear hatch,
      back door open,
    ]
  shapes:
    [
      car with boot up,
      car with back open,
      car with rear lid raised,
      car with tail up,
      car side view with line at back,
    ]
  messages: [boot lid open, tailgate ajar, trunk ajar, close tailgate, luggage compartment open]
  symptoms: [boot not closing, dicky not locking, rattle from boot, boot opens by itself]
  hindi: [डिक्की, डिक्की खुली, डिग्गी खुली, डिक्की बंद नहीं, पीछे का दरवाज़ा खुला, बूट खुला]
  romanHindi:
    [
      dikki khuli,
      diggi khuli,
      dicky khula,
      diki,
      dikki band nahi,
      peeche ka gate khula,
      piche ka darwaza,
    ]
