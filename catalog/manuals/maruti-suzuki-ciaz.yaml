model: maruti-suzuki-ciaz
edition: '2024-07'
source: >-
  99011M79M28-74W, July 2024. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System. Rows
  are model-labelled.
url: null
fuels: [petrol]
years: { from: 2018, to: 2025 }
# prettier-ignore
rows:
  - { icon: coolant-hot, page: '2-57', pdfPage: 76, action: stop, override: maruti-overheating-idle }
  - { icon: brake-system-handbrake, page: '2-81', pdfPage: 100, action: info }
  - { icon: brake-system, page: '2-81', pdfPage: 100, action: stop }
  - { icon: abs, page: '2-82', pdfPage: 101, action: caution, override: maruti-abs-restart-check }
  - { icon: abs-with-brake, page: '2-82', pdfPage: 101, action: stop }
  - { icon: stability-control-flashing, page: '2-82', pdfPage: 101, action: info }
  - { icon: stability-control, page: '2-82', pdfPage: 101, action: caution }
  - { icon: oil-pressure, page: '2-83', pdfPage: 102, action: stop }
  - { icon: battery-charge, page: '2-83', pdfPage: 102, action: caution }
  - { icon: stability-control-off, page: '2-83', pdfPage: 102, action: info }
  - { icon: door-open, page: '2-83', pdfPage: 102, action: caution }
  - { icon: check-engine, page: '2-84', pdfPage: 103, action: caution }
  - { icon: check-engine-flashing, page: '2-84', pdfPage: 103, action: caution }
  - { icon: airbag, page: '2-84', pdfPage: 103, action: caution }
  - { icon: seat-belt, page: '2-84', pdfPage: 103, action: driver }
  - { icon: rear-seat-belt, page: '2-84', pdfPage: 103, action: driver }
  - { icon: transmission-fault, page: '2-85', pdfPage: 104, action: caution }
  - { icon: transmission-fault-checked, page: '2-85', pdfPage: 104, action: caution }
  - { icon: immobiliser, page: '2-85', pdfPage: 104, action: caution }
  - { icon: low-fuel, page: '2-85', pdfPage: 104, action: caution }
  - { icon: power-steering, page: '2-86', pdfPage: 105, action: caution }
  - { icon: power-steering-heavy, page: '2-86', pdfPage: 105, action: caution }
  - { icon: idle-stop, page: '2-87', pdfPage: 106, action: info }
  - { icon: idle-stop-off, page: '2-87', pdfPage: 106, action: info }
  - { icon: idle-stop-off-flashing, page: '2-87', pdfPage: 106, action: caution }
  - { icon: master-warning, page: '2-88', pdfPage: 107, action: caution }
  - { icon: cruise-control, page: '2-88', pdfPage: 107, action: info }
  - { icon: high-beam, page: '2-88', pdfPage: 107, action: info }
  - { icon: position-lamps, page: '2-88', pdfPage: 107, action: info }
  - { icon: turn-signal, page: '2-88', pdfPage: 107, action: info }
  - { icon: hazard-lights, page: '2-88', pdfPage: 107, action: info }
  - { icon: turn-signal-fast, page: '2-88', pdfPage: 107, action: caution }
  - { icon: key-not-detected, page: null, pdfPage: 130, action: driver, override: maruti-key-backup-start }
