model: maruti-suzuki-fronx
edition: '2025-07'
source: >-
  99011M74T06-74W, July 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System. Rows
  are model-labelled.
url: null
fuels: [petrol]
years: { from: 2023, to: null }
# prettier-ignore
rows:
  - { icon: key-not-detected, page: '4-36', pdfPage: 159, action: caution, override: maruti-key-backup-start }
  - { icon: hill-hold, page: '4-40', pdfPage: 163, action: caution }
  - { icon: gpf-flashing, page: '4-41', pdfPage: 164, action: caution }
  - { icon: brake-system-handbrake, page: '4-42', pdfPage: 165, action: info }
  - { icon: brake-system, page: '4-42', pdfPage: 165, action: stop }
  - { icon: airbag, page: '4-43', pdfPage: 166, action: caution }
  - { icon: seat-belt, page: '4-43', pdfPage: 166, action: driver }
  - { icon: abs, page: '4-44', pdfPage: 167, action: caution, override: maruti-abs-restart-check }
  - { icon: abs-with-brake, page: '4-44', pdfPage: 167, action: stop }
  - { icon: low-fuel, page: '4-44', pdfPage: 167, action: caution }
  - { icon: coolant-hot, page: '4-45', pdfPage: 168, action: stop, override: maruti-overheating-idle }
  - { icon: check-engine, page: '4-45', pdfPage: 168, action: caution }
  - { icon: check-engine-flashing, page: '4-45', pdfPage: 168, action: stop }
  - { icon: oil-pressure, page: '4-46', pdfPage: 169, action: stop }
  - { icon: power-steering, page: '4-46', pdfPage: 169, action: caution }
  - { icon: power-steering-heavy, page: '4-46', pdfPage: 169, action: caution }
  - { icon: battery-charge, page: '4-47', pdfPage: 170, action: caution }
  - { icon: transmission-fault, page: '4-47', pdfPage: 170, action: stop, override: maruti-amt-fault }
  - { icon: cruise-control, page: '4-47', pdfPage: 170, action: info }
  - { icon: transmission-hot, page: '4-48', pdfPage: 171, action: stop, override: maruti-amt-clutch-hot }
  - { icon: clutch-hot, page: '4-48', pdfPage: 171, action: stop, override: maruti-amt-clutch-hot }
  - { icon: immobiliser, page: '4-48', pdfPage: 171, action: caution }
  - { icon: door-open, page: '4-48', pdfPage: 171, action: caution }
  - { icon: high-beam, page: '4-49', pdfPage: 172, action: info }
  - { icon: position-lamps, page: '4-49', pdfPage: 172, action: info }
  - { icon: turn-signal, page: '4-49', pdfPage: 172, action: info }
  - { icon: hazard-lights, page: '4-49', pdfPage: 172, action: info }
  - { icon: turn-signal-fast, page: '4-49', pdfPage: 172, action: caution }
  - { icon: coolant-cold, page: '4-50', pdfPage: 173, action: info }
  - { icon: coolant-cold-fault, page: '4-50', pdfPage: 173, action: caution }
  - { icon: stability-control-flashing, page: '4-50', pdfPage: 173, action: info }
  - { icon: stability-control, page: '4-50', pdfPage: 173, action: caution }
  - { icon: stability-control-off, page: '4-50', pdfPage: 173, action: info }
  - { icon: idle-stop, page: '4-51', pdfPage: 174, action: info }
  - { icon: idle-stop-off, page: '4-51', pdfPage: 174, action: info }
  - { icon: idle-stop-off-flashing, page: '4-51', pdfPage: 174, action: caution }
  - { icon: gpf, page: '4-51', pdfPage: 174, action: caution, override: fronx-gpf-drive }
  - { icon: master-warning, page: '4-52', pdfPage: 175, action: caution }
