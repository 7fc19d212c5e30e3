model: maruti-suzuki-invicto
edition: '2025-06'
source: >-
  T0199M9TK67, June 2025. Read from a public copy in github.com/HP-0115/NexaMs-RAG-System. Rows are
  model-labelled.
url: null
fuels: [petrol]
years: { from: 2023, to: null }
# prettier-ignore
rows:
  - { icon: stability-control-off, page: '84', pdfPage: 93, action: info }
  - { icon: brake-system, page: '302', pdfPage: 311, action: stop }
  - { icon: brake-system-amber, page: '302', pdfPage: 311, action: caution }
  - { icon: battery-charge, page: '302', pdfPage: 311, action: stop }
  - { icon: coolant-hot, page: '303', pdfPage: 312, action: stop, override: invicto-overheating }
  - { icon: oil-pressure, page: '303', pdfPage: 312, action: stop }
  - { icon: hybrid-hot, page: '303', pdfPage: 312, action: stop, override: maruti-hybrid-overheating }
  - { icon: check-engine, page: '303', pdfPage: 312, action: caution }
  - { icon: airbag, page: '304', pdfPage: 313, action: caution }
  - { icon: abs, page: '304', pdfPage: 313, action: caution }
  - { icon: power-steering, page: '304', pdfPage: 313, action: caution }
  - { icon: power-steering-heavy, page: '304', pdfPage: 313, action: caution }
  - { icon: cruise-control-fault, page: '304', pdfPage: 313, action: caution }
  - { icon: stability-control, page: '305', pdfPage: 314, action: caution }
  - { icon: pedal-misuse, page: '305', pdfPage: 314, action: caution }
  - { icon: parking-sensor-fault, page: '305', pdfPage: 314, action: caution }
  - { icon: auto-hold-fault, page: '306', pdfPage: 315, action: caution }
  - { icon: parking-brake, page: '306', pdfPage: 315, action: info }
  - { icon: parking-brake-flashing, page: '306', pdfPage: 315, action: caution }
  - { icon: tyre-pressure, page: '306', pdfPage: 315, action: stop }
  - { icon: tpms-fault, page: '306', pdfPage: 315, action: caution }
  - { icon: low-fuel, page: '306', pdfPage: 315, action: caution, override: invicto-low-fuel }
  - { icon: seat-belt, page: '307', pdfPage: 316, action: driver }
  - { icon: abs-with-brake, page: '309', pdfPage: 318, action: stop }
  - { icon: hybrid-system, page: '311', pdfPage: 320, action: caution }
  - { icon: ev-battery-fault, page: '311', pdfPage: 320, action: caution }
