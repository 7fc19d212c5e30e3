powertrains: [hybrid]
prevalence: most
colors: [green]
manualHint: EV indicator
lookAlikes: [ev-ready, eco-mode]
states:
  - id: hybrid-ev-mode
    severity: info
    color: green
    name:
      en: EV mode
      hi: EV मोड
    summary:
      en: The car is running on its battery. The engine starts when needed.
      hi: गाड़ी बैटरी पर चल रही है। ज़रूरत पर इंजन खुद चालू होगा।
    meaning:
      en: The petrol engine is resting and the electric motor does the work. The lamp goes off when you speed up or the battery needs charge.
      hi: पेट्रोल इंजन रुका हुआ है और बिजली की मोटर काम कर रही है। रफ़्तार बढ़ाने पर या बैटरी को चार्ज की ज़रूरत होने पर बत्ती बुझ जाती है।
    steps:
      - en: Take care near people, cyclists and animals. They may not hear the car.
        hi: लोगों, साइकिल वालों और जानवरों के पास ध्यान से चलाएँ। हो सकता है उन्हें गाड़ी सुनाई न दे।
      - en: The car is on even when silent. Select P and switch off before you get out.
        hi: आवाज़ न हो तब भी गाड़ी चालू है। उतरने से पहले P में डालें और गाड़ी बंद करें।
keywords:
  names:
    [
      EV mode,
      EV drive mode,
      electric mode,
      battery mode,
      running on battery,
      pure electric,
      silent mode,
      EV button,
    ]
  shapes: [car with EV, EV inside car, letters EV, EV in car outline]
  messages: [EV, EV mode unavailable, EV mode deactivated]
  symptoms: [engine silent while moving, moving without engine, engine goes on and off]
  hindi: [ईवी मोड, बैटरी पर चल रही, इलेक्ट्रिक मोड, गाड़ी में ईवी लिखा]
  romanHindi: [ev likha, battery par chal rahi, battery pe gadi, bina engine chal rahi]
