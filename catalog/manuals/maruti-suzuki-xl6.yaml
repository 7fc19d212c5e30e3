model: maruti-suzuki-xl6
edition: '2025-07'
source: >-
  99011M76UD0-74W, July 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System. Rows
  are model-labelled.
url: null
fuels: [petrol]
years: { from: 2022, to: null }
# prettier-ignore
rows:
  - { icon: brake-system-handbrake, page: '2-49', pdfPage: 101, action: info }
  - { icon: brake-system, page: '2-49', pdfPage: 101, action: stop }
  - { icon: abs, page: '2-50', pdfPage: 102, action: caution, override: maruti-abs-restart-check }
  - { icon: abs-with-brake, page: '2-50', pdfPage: 102, action: stop }
  - { icon: oil-pressure, page: '2-50', pdfPage: 102, action: stop }
  - { icon: stability-control-flashing, page: '2-50', pdfPage: 102, action: info }
  - { icon: stability-control, page: '2-50', pdfPage: 102, action: caution }
  - { icon: battery-charge, page: '2-51', pdfPage: 103, action: caution }
  - { icon: stability-control-off, page: '2-51', pdfPage: 103, action: info }
  - { icon: seat-belt, page: '2-51', pdfPage: 103, action: driver }
  - { icon: check-engine, page: '2-52', pdfPage: 104, action: caution }
  - { icon: check-engine-flashing, page: '2-52', pdfPage: 104, action: stop }
  - { icon: airbag, page: '2-52', pdfPage: 104, action: caution }
  - { icon: transmission-fault, page: '2-52', pdfPage: 104, action: caution }
  - { icon: transmission-fault-checked, page: '2-52', pdfPage: 104, action: caution }
  - { icon: immobiliser, page: '2-53', pdfPage: 105, action: caution }
  - { icon: low-fuel, page: '2-53', pdfPage: 105, action: caution }
  - { icon: door-open, page: '2-53', pdfPage: 105, action: caution }
  - { icon: high-beam, page: '2-53', pdfPage: 105, action: info }
  - { icon: power-steering, page: '2-54', pdfPage: 106, action: caution }
  - { icon: power-steering-heavy, page: '2-54', pdfPage: 106, action: caution }
  - { icon: position-lamps, page: '2-54', pdfPage: 106, action: info }
  - { icon: turn-signal, page: '2-54', pdfPage: 106, action: info }
  - { icon: hazard-lights, page: '2-54', pdfPage: 106, action: info }
  - { icon: turn-signal-fast, page: '2-54', pdfPage: 106, action: caution }
  - { icon: idle-stop, page: '2-55', pdfPage: 107, action: info }
  - { icon: idle-stop-off, page: '2-55', pdfPage: 107, action: info }
  - { icon: idle-stop-off-flashing, page: '2-55', pdfPage: 107, action: caution }
  - { icon: master-warning, page: '2-55', pdfPage: 107, action: caution }
  - { icon: front-fog, page: '2-55', pdfPage: 107, action: info }
  - { icon: coolant-hot, page: '2-56', pdfPage: 108, action: stop, override: maruti-overheating-idle }
  - { icon: coolant-cold, page: '2-56', pdfPage: 108, action: info }
  - { icon: coolant-cold-fault, page: '2-56', pdfPage: 108, action: caution }
  - { icon: tyre-pressure, page: '2-56', pdfPage: 108, action: stop }
  - { icon: tpms-fault, page: '2-57', pdfPage: 109, action: caution, override: maruti-tpms-fault }
  - { icon: key-not-detected, page: null, pdfPage: 136, action: driver, override: maruti-key-backup-start }
