model: maruti-suzuki-jimny
edition: '2025-02'
source: >-
  99011M80T05-74W, February 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System.
  Rows are model-labelled.
url: null
fuels: [petrol]
years: { from: 2023, to: null }
# prettier-ignore
rows:
  - { icon: key-not-detected, page: '4-16', pdfPage: 144, action: caution, override: maruti-key-backup-start }
  - { icon: hill-hold, page: '4-19', pdfPage: 147, action: caution }
  - { icon: brake-system-handbrake, page: '4-25', pdfPage: 153, action: info }
  - { icon: brake-system, page: '4-25', pdfPage: 153, action: stop }
  - { icon: abs, page: '4-26', pdfPage: 154, action: caution, override: maruti-abs-restart-check }
  - { icon: abs-with-brake, page: '4-26', pdfPage: 154, action: stop }
  - { icon: stability-control-flashing, page: '4-26', pdfPage: 154, action: info }
  - { icon: stability-control, page: '4-26', pdfPage: 154, action: caution }
  - { icon: oil-pressure, page: '4-27', pdfPage: 155, action: stop }
  - { icon: stability-control-off, page: '4-27', pdfPage: 155, action: info, override: jimny-stability-control-off }
  - { icon: hill-descent, page: '4-27', pdfPage: 155, action: info }
  - { icon: battery-charge, page: '4-28', pdfPage: 156, action: caution }
  - { icon: airbag, page: '4-28', pdfPage: 156, action: caution }
  - { icon: seat-belt, page: '4-28', pdfPage: 156, action: driver }
  - { icon: check-engine, page: '4-29', pdfPage: 157, action: caution }
  - { icon: check-engine-flashing, page: '4-29', pdfPage: 157, action: caution }
  - { icon: transmission-fault, page: '4-29', pdfPage: 157, action: stop }
  - { icon: immobiliser, page: '4-30', pdfPage: 158, action: caution }
  - { icon: low-fuel, page: '4-30', pdfPage: 158, action: caution }
  - { icon: door-open, page: '4-30', pdfPage: 158, action: caution }
  - { icon: coolant-cold, page: '4-31', pdfPage: 159, action: info }
  - { icon: coolant-cold-fault, page: '4-31', pdfPage: 159, action: caution }
  - { icon: power-steering, page: '4-31', pdfPage: 159, action: caution }
  - { icon: power-steering-heavy, page: '4-31', pdfPage: 159, action: caution }
  - { icon: coolant-hot, page: '4-32', pdfPage: 160, action: stop, override: maruti-overheating-idle }
  - { icon: high-beam, page: '4-32', pdfPage: 160, action: info }
  - { icon: turn-signal, page: '4-32', pdfPage: 160, action: info }
  - { icon: hazard-lights, page: '4-32', pdfPage: 160, action: info }
  - { icon: turn-signal-fast, page: '4-32', pdfPage: 160, action: caution }
  - { icon: front-fog, page: '4-33', pdfPage: 161, action: info }
  - { icon: position-lamps, page: '4-33', pdfPage: 161, action: info }
  - { icon: four-wheel-drive, page: '4-33', pdfPage: 161, action: info }
  - { icon: four-wheel-drive-shifting, page: '4-33', pdfPage: 161, action: caution, override: jimny-four-wheel-drive-shift }
  - { icon: idle-stop, page: '4-34', pdfPage: 162, action: info }
  - { icon: idle-stop-off, page: '4-34', pdfPage: 162, action: info }
  - { icon: idle-stop-off-flashing, page: '4-34', pdfPage: 162, action: caution }
