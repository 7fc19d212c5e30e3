model: maruti-suzuki-ignis
edition: '2025-03'
source: >-
  99011M66R16-74W, March 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System.
  Rows are model-labelled.
url: null
fuels: [petrol]
years: { from: 2020, to: 2026 }
# prettier-ignore
rows:
  - { icon: brake-system-handbrake, page: '2-73', pdfPage: 87, action: info }
  - { icon: brake-system, page: '2-73', pdfPage: 87, action: stop }
  - { icon: abs, page: '2-74', pdfPage: 88, action: caution, override: maruti-abs-restart-check }
  - { icon: abs-with-brake, page: '2-74', pdfPage: 88, action: stop }
  - { icon: oil-pressure, page: '2-74', pdfPage: 88, action: stop }
  - { icon: battery-charge, page: '2-74', pdfPage: 88, action: caution }
  - { icon: check-engine, page: '2-75', pdfPage: 89, action: caution }
  - { icon: check-engine-flashing, page: '2-75', pdfPage: 89, action: caution }
  - { icon: airbag, page: '2-75', pdfPage: 89, action: caution }
  - { icon: seat-belt, page: '2-75', pdfPage: 89, action: driver }
  - { icon: transmission-fault, page: '2-76', pdfPage: 90, action: stop }
  - { icon: transmission-fault-checked, page: '2-76', pdfPage: 90, action: caution }
  - { icon: transmission-hot, page: '2-76', pdfPage: 90, action: stop, override: maruti-amt-clutch-hot }
  - { icon: clutch-hot, page: '2-76', pdfPage: 90, action: stop, override: maruti-amt-clutch-hot }
  - { icon: immobiliser, page: '2-76', pdfPage: 90, action: caution }
  - { icon: low-fuel, page: '2-76', pdfPage: 90, action: caution }
  - { icon: door-open, page: '2-76', pdfPage: 90, action: caution }
  - { icon: coolant-cold, page: '2-77', pdfPage: 91, action: info }
  - { icon: coolant-cold-fault, page: '2-77', pdfPage: 91, action: caution }
  - { icon: power-steering, page: '2-77', pdfPage: 91, action: caution }
  - { icon: power-steering-heavy, page: '2-77', pdfPage: 91, action: caution }
  - { icon: coolant-hot, page: '2-78', pdfPage: 92, action: stop, override: maruti-overheating-idle }
  - { icon: high-beam, page: '2-78', pdfPage: 92, action: info }
  - { icon: front-fog, page: '2-78', pdfPage: 92, action: info }
  - { icon: position-lamps, page: '2-78', pdfPage: 92, action: info }
  - { icon: turn-signal, page: '2-78', pdfPage: 92, action: info }
  - { icon: hazard-lights, page: '2-78', pdfPage: 92, action: info }
  - { icon: turn-signal-fast, page: '2-78', pdfPage: 92, action: caution }
  - { icon: stability-control-flashing, page: '2-79', pdfPage: 93, action: info }
  - { icon: stability-control, page: '2-79', pdfPage: 93, action: caution }
  - { icon: stability-control-off, page: '2-79', pdfPage: 93, action: info }
  - { icon: master-warning, page: '2-79', pdfPage: 93, action: caution }
  - { icon: key-not-detected, page: null, pdfPage: 116, action: driver, override: maruti-key-backup-start }
