model: maruti-suzuki-grand-vitara
edition: '2025-04'
source: >-
  99011M76T10-74W, April 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System.
  Rows are model-labelled.
url: null
fuels: [petrol]
years: { from: 2022, to: null }
# prettier-ignore
rows:
  - { icon: cng-low, page: '4-28', pdfPage: 178, action: caution }
  - { icon: key-not-detected, page: '4-31', pdfPage: 181, action: caution, override: maruti-key-backup-start }
  - { icon: hill-hold, page: '4-36', pdfPage: 186, action: caution }
  - { icon: transmission-hot, page: '4-70', pdfPage: 220, action: stop }
  - { icon: tyre-pressure, page: '4-75', pdfPage: 225, action: stop }
  - { icon: tpms-fault, page: '4-75', pdfPage: 225, action: caution, override: maruti-tpms-fault }
  - { icon: brake-system-handbrake, page: '4-77', pdfPage: 227, action: info }
  - { icon: brake-system, page: '4-77', pdfPage: 227, action: stop }
  - { icon: seat-belt, page: '4-78', pdfPage: 228, action: driver }
  - { icon: abs, page: '4-79', pdfPage: 229, action: caution, override: maruti-abs-restart-check }
  - { icon: airbag, page: '4-79', pdfPage: 229, action: caution }
  - { icon: low-fuel, page: '4-79', pdfPage: 229, action: caution, override: maruti-low-fuel-5-litres }
  - { icon: abs-with-brake, page: '4-80', pdfPage: 230, action: stop }
  - { icon: coolant-hot, page: '4-80', pdfPage: 230, action: stop, override: maruti-overheating-idle }
  - { icon: check-engine, page: '4-80', pdfPage: 230, action: caution }
  - { icon: check-engine-flashing, page: '4-81', pdfPage: 231, action: stop }
  - { icon: power-steering, page: '4-81', pdfPage: 231, action: caution }
  - { icon: power-steering-heavy, page: '4-81', pdfPage: 231, action: caution }
  - { icon: oil-pressure, page: '4-82', pdfPage: 232, action: stop }
  - { icon: battery-charge, page: '4-82', pdfPage: 232, action: caution }
  - { icon: cruise-control, page: '4-82', pdfPage: 232, action: info }
  - { icon: transmission-fault, page: '4-83', pdfPage: 233, action: stop }
  - { icon: immobiliser, page: '4-83', pdfPage: 233, action: caution }
  - { icon: door-open, page: '4-83', pdfPage: 233, action: caution }
  - { icon: high-beam, page: '4-84', pdfPage: 234, action: info }
  - { icon: position-lamps, page: '4-84', pdfPage: 234, action: info }
  - { icon: turn-signal, page: '4-84', pdfPage: 234, action: info }
  - { icon: hazard-lights, page: '4-84', pdfPage: 234, action: info }
  - { icon: turn-signal-fast, page: '4-84', pdfPage: 234, action: caution }
  - { icon: stability-control-flashing, page: '4-85', pdfPage: 235, action: info }
  - { icon: stability-control, page: '4-85', pdfPage: 235, action: caution }
  - { icon: stability-control-off, page: '4-85', pdfPage: 235, action: info }
  - { icon: idle-stop, page: '4-86', pdfPage: 236, action: info }
  - { icon: idle-stop-off-flashing, page: '4-86', pdfPage: 236, action: caution }
  - { icon: master-warning, page: '4-86', pdfPage: 236, action: caution }
  - { icon: hybrid-system, page: '4-87', pdfPage: 237, action: caution }
  - { icon: hybrid-ev-mode, page: '4-87', pdfPage: 237, action: info }
  - { icon: four-wheel-drive-hot, page: '4-87', pdfPage: 237, action: stop }
  - { icon: four-wheel-fault-flashing, page: '4-87', pdfPage: 237, action: stop }
  - { icon: four-wheel-drive-amber, page: '4-87', pdfPage: 237, action: caution }
  - { icon: four-wheel-fault, page: '4-87', pdfPage: 237, action: caution }
  - { icon: hill-descent, page: '4-87', pdfPage: 237, action: info }
  - { icon: ev-pedestrian-sound, page: '4-88', pdfPage: 238, action: caution }
  - { icon: brake-system-amber, page: '4-89', pdfPage: 239, action: caution }
  - { icon: regen-limited, page: '4-89', pdfPage: 239, action: caution }
  - { icon: parking-brake, page: '4-89', pdfPage: 239, action: info }
  - { icon: parking-brake-flashing, page: '4-89', pdfPage: 239, action: caution }
  - { icon: ev-ready, page: '4-89', pdfPage: 239, action: info }
  - { icon: auto-hold, page: '4-90', pdfPage: 240, action: info }
  - { icon: hybrid-hot, page: '10-23', pdfPage: 520, action: stop, override: maruti-hybrid-overheating }
