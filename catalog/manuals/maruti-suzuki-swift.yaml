model: maruti-suzuki-swift
edition: null
source: >-
  Swift and Swift Dzire manual for the K12M petrol and D13A diesel (74L series; no date or part
  number in the text, so the years come from the specifications). Read from extracted text in
  github.com/aarya008/Automotive-Manual-Intelligence-System-using-RAG. Rows are model-labelled.
url: null
fuels: [petrol, diesel]
years: { from: 2011, to: 2017 }
# prettier-ignore
rows:
  - { icon: security-alarm, page: '2-20', pdfPage: null, action: info }
  - { icon: rear-demister, page: '2-26', pdfPage: null, action: info }
  - { icon: brake-system-handbrake, page: '2-47', pdfPage: null, action: info }
  - { icon: brake-system, page: '2-47', pdfPage: null, action: stop }
  - { icon: abs-with-brake, page: '2-47', pdfPage: null, action: stop }
  - { icon: abs, page: '2-48', pdfPage: null, action: caution, override: maruti-abs-restart-check }
  - { icon: oil-pressure, page: '2-48', pdfPage: null, action: stop }
  - { icon: battery-charge, page: '2-48', pdfPage: null, action: caution }
  - { icon: seat-belt, page: '2-49', pdfPage: null, action: driver }
  - { icon: airbag, page: '2-49', pdfPage: null, action: caution }
  - { icon: check-engine, page: '2-49', pdfPage: null, action: caution }
  - { icon: check-engine-flashing, page: '2-49', pdfPage: null, action: caution }
  - { icon: transmission-fault, page: '2-49', pdfPage: null, action: caution }
  - { icon: transmission-fault-checked, page: '2-49', pdfPage: null, action: caution }
  - { icon: immobiliser, page: '2-50', pdfPage: null, action: caution }
  - { icon: door-open, page: '2-50', pdfPage: null, action: caution }
  - { icon: low-fuel, page: '2-50', pdfPage: null, action: caution }
  - { icon: power-steering, page: '2-50', pdfPage: null, action: caution }
  - { icon: power-steering-heavy, page: '2-50', pdfPage: null, action: caution }
  - { icon: turn-signal, page: '2-51', pdfPage: null, action: info }
  - { icon: hazard-lights, page: '2-51', pdfPage: null, action: info }
  - { icon: high-beam, page: '2-51', pdfPage: null, action: info }
  - { icon: glow-plug, page: '2-51', pdfPage: null, action: info }
  - { icon: water-in-fuel, page: '2-51', pdfPage: null, action: caution }
  - { icon: fuel-filter, page: '2-51', pdfPage: null, action: caution }
  - { icon: key-battery-low, page: '2-51', pdfPage: null, action: info }
  - { icon: ignition-mode, page: '2-51', pdfPage: null, action: info }
  - { icon: frost-warning, page: '2-54', pdfPage: null, action: info }
  - { icon: rear-fog, page: '2-62', pdfPage: null, action: info }
  - { icon: front-fog, page: '2-62', pdfPage: null, action: info }
  - { icon: key-not-detected, page: '3-13', pdfPage: null, action: driver, override: maruti-key-backup-start }
  - { icon: press-brake, page: '3-18', pdfPage: null, action: driver }
  - { icon: front-demister, page: '5-7', pdfPage: null, action: info }
  - { icon: coolant-hot, page: '8-7', pdfPage: null, action: stop, override: maruti-overheating-idle }
