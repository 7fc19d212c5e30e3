version: 2

stopStep:
  en: Pull over safely and switch off the engine
  hi: गाड़ी सुरक्षित जगह किनारे लगाएँ और इंजन बंद करें

# The first tiles of each severity group, commonest first. The rest follow by prevalence.
leadingIcons:
  - oil-pressure
  - coolant-hot
  - ev-battery-fault
  - ev-system-fault
  - brake-system
  - battery-charge
  - check-engine-flashing
  - tyre-pressure
  - abs-with-brake
  - power-steering-heavy
  - door-open
  - ev-battery-hot
  - transmission-fault
  - transmission-hot
  - cng-leak
  - check-engine
  - ev-battery-low
  - ev-limited-power
  - abs
  - airbag
  - tyre-pressure-checked
  - low-fuel
  - power-steering
  - dpf
  - stability-control
  - master-warning
  - immobiliser
  - powertrain-fault
  - water-in-fuel
  - glow-plug-flashing
  - def-low
  - key-not-detected
  - brake-system-handbrake
  - seat-belt
  - ev-ready
  - high-beam
  - coolant-cold
  - glow-plug
  - stability-control-flashing
  - parking-brake
  - service-due
  - idle-stop

# With several lights of one severity, the steps shown are those of the first icon listed here.
urgentIcons:
  - cng-leak
  - ev-battery-hot
  - ev-insulation-fault
  - ev-battery-fault
  - fuel-cut-off
  - oil-pressure
  - coolant-hot
  - abs-with-brake
  - brake-system
  - brake-fluid
  - parking-brake-released
  - brake-hot
  - coolant-level
  - oil-level
  - ev-system-fault
  - ev-motor-fault
  - ev-motor-hot
  - hybrid-system-power-loss
  - hybrid-hot
  - check-engine-flashing
  - steering-lock-red
  - battery-charge
  - power-steering-heavy
  - transmission-hot
  - clutch-hot
  - transmission-fault
  - def-low-empty
  - brake-system-amber
  - abs
  - power-steering
  - water-in-fuel
  - dpf-with-engine

# Lamps that one fault commonly lights together. Each group counts as a single system.
relatedLamps:
  - [
      abs,
      brake-system,
      brake-fluid,
      parking-brake,
      epb-fault,
      auto-hold,
      stability-control,
      hill-hold,
      hill-descent,
      regen-limited,
    ]
  - [
      check-engine,
      epc,
      powertrain-fault,
      engine-reduced-power,
      glow-plug,
      dpf,
      gpf,
      def-low,
      def-quality,
      scr-fault,
      idle-stop,
      idle-stop-off,
      master-warning,
    ]
  - [oil-pressure, oil-level, oil-change]
  - [coolant-hot, coolant-level]
  - [door-open, boot-open, bonnet-open]
  - [transmission-fault, transmission-hot, clutch-hot]
  - [
      forward-collision,
      forward-collision-off,
      lane-assist,
      adaptive-cruise,
      cruise-control,
      blind-spot,
      rear-cross-traffic,
      driver-attention,
      sensor-blocked,
    ]
  - [
      ev-system-fault,
      ev-battery-fault,
      ev-battery-low,
      ev-battery-hot,
      ev-limited-power,
      ev-motor-fault,
      ev-motor-hot,
      ev-insulation-fault,
      hybrid-system,
    ]

# Known pairs. One lit icon from each group adds the `result` icon to the answer.
combinations:
  - icons: [[abs], [brake-system, brake-system-handbrake, parking-brake-released]]
    result: abs-with-brake
    explanation:
      en: ABS together with the red brake light is more serious than either alone. If the handbrake is on, hold the foot brake, release it and look again.
      hi: ABS और लाल ब्रेक बत्ती का साथ जलना किसी एक से ज़्यादा गंभीर है। हैंडब्रेक लगा हो तो पैर का ब्रेक दबाकर उसे हटाएँ और फिर देखें।
  - icons: [[dpf], [check-engine]]
    result: dpf-with-engine
    explanation:
      en: With the check engine light on too, a long drive will not clear the diesel filter. It needs a workshop.
      hi: चेक इंजन की बत्ती भी जली हो तो लंबी ड्राइव से डीज़ल फ़िल्टर साफ़ नहीं होगा। वर्कशॉप जाना होगा।
  - icons: [[battery-charge], [power-steering]]
    result: power-steering-heavy
    explanation:
      en: The battery and steering lights together mean that the steering can turn very heavy at any moment.
      hi: बैटरी और स्टीयरिंग की बत्तियाँ साथ जलने का मतलब है कि स्टीयरिंग कभी भी बहुत भारी हो सकती है।
