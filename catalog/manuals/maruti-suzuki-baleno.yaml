model: maruti-suzuki-baleno
edition: '2025-06'
source: >-
  99011M55T08-74W, June 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System. Rows
  are model-labelled.
url: null
fuels: [petrol]
years: { from: 2022, to: null }
# prettier-ignore
rows:
  - { icon: master-warning, page: '4-31', pdfPage: 169, action: caution }
  - { icon: cng-low, page: '4-33', pdfPage: 171, action: caution }
  - { icon: key-not-detected, page: '4-36', pdfPage: 174, action: caution, override: maruti-key-backup-start }
  - { icon: hill-hold, page: '4-41', pdfPage: 179, action: caution }
  - { icon: brake-system-handbrake, page: '4-42', pdfPage: 180, action: info }
  - { icon: brake-system, page: '4-42', pdfPage: 180, action: stop }
  - { icon: seat-belt, page: '4-43', pdfPage: 181, action: driver }
  - { icon: abs, page: '4-44', pdfPage: 182, action: caution, override: maruti-abs-restart-check }
  - { icon: airbag, page: '4-44', pdfPage: 182, action: caution }
  - { icon: low-fuel, page: '4-44', pdfPage: 182, action: caution, override: maruti-low-fuel-5-litres }
  - { icon: abs-with-brake, page: '4-45', pdfPage: 183, action: stop }
  - { icon: coolant-hot, page: '4-45', pdfPage: 183, action: stop, override: maruti-overheating-idle }
  - { icon: check-engine, page: '4-45', pdfPage: 183, action: caution }
  - { icon: check-engine-flashing, page: '4-46', pdfPage: 184, action: stop }
  - { icon: power-steering, page: '4-46', pdfPage: 184, action: caution }
  - { icon: power-steering-heavy, page: '4-46', pdfPage: 184, action: caution }
  - { icon: oil-pressure, page: '4-47', pdfPage: 185, action: stop }
  - { icon: battery-charge, page: '4-47', pdfPage: 185, action: caution }
  - { icon: cruise-control, page: '4-47', pdfPage: 185, action: info }
  - { icon: transmission-fault, page: '4-48', pdfPage: 186, action: stop, override: maruti-amt-fault }
  - { icon: transmission-hot, page: '4-48', pdfPage: 186, action: stop, override: maruti-amt-clutch-hot }
  - { icon: clutch-hot, page: '4-48', pdfPage: 186, action: stop, override: maruti-amt-clutch-hot }
  - { icon: immobiliser, page: '4-48', pdfPage: 186, action: caution }
  - { icon: door-open, page: '4-49', pdfPage: 187, action: caution }
  - { icon: high-beam, page: '4-49', pdfPage: 187, action: info }
  - { icon: front-fog, page: '4-49', pdfPage: 187, action: info }
  - { icon: position-lamps, page: '4-49', pdfPage: 187, action: info }
  - { icon: turn-signal, page: '4-49', pdfPage: 187, action: info }
  - { icon: hazard-lights, page: '4-49', pdfPage: 187, action: info }
  - { icon: turn-signal-fast, page: '4-49', pdfPage: 187, action: caution }
  - { icon: coolant-cold, page: '4-50', pdfPage: 188, action: info }
  - { icon: coolant-cold-fault, page: '4-50', pdfPage: 188, action: caution }
  - { icon: stability-control-flashing, page: '4-50', pdfPage: 188, action: info }
  - { icon: stability-control, page: '4-50', pdfPage: 188, action: caution }
  - { icon: stability-control-off, page: '4-50', pdfPage: 188, action: info }
  - { icon: idle-stop, page: '4-51', pdfPage: 189, action: info }
  - { icon: idle-stop-off, page: '4-51', pdfPage: 189, action: info }
  - { icon: idle-stop-off-flashing, page: '4-51', pdfPage: 189, action: caution }
