model: tata-nexon-ev
edition: '2025-07'
source: >-
  Rev 04 / July 2025. Read from extracted text, without symbols, in
  github.com/Aditya20032004/automotive-rag-assistant. Rows are model-labelled.
url: null
fuels: [ev]
years: { from: 2023, to: null }
# prettier-ignore
rows:
  - { icon: passenger-airbag-on, page: '23', pdfPage: 31, action: info }
  - { icon: passenger-airbag-off, page: '23', pdfPage: 31, action: info }
  - { icon: abs-with-brake, page: '35', pdfPage: 43, action: caution }
  - { icon: ev-power-out, page: '68', pdfPage: 76, action: info }
  - { icon: immobiliser-parked, page: '123', pdfPage: 131, action: info }
  - { icon: immobiliser, page: '123', pdfPage: 131, action: caution }
  - { icon: turn-signal, page: '123', pdfPage: 131, action: info }
  - { icon: hazard-lights, page: '123', pdfPage: 131, action: info }
  - { icon: high-beam, page: '124', pdfPage: 132, action: info }
  - { icon: battery-charge, page: '124', pdfPage: 132, action: caution }
  - { icon: airbag, page: '124', pdfPage: 132, action: caution }
  - { icon: brake-system-handbrake, page: '124', pdfPage: 132, action: info }
  - { icon: brake-system, page: '124', pdfPage: 132, action: caution }
  - { icon: cruise-control, page: '124', pdfPage: 132, action: info }
  - { icon: power-steering, page: '124', pdfPage: 132, action: caution }
  - { icon: seat-belt, page: '125', pdfPage: 133, action: driver }
  - { icon: abs, page: '125', pdfPage: 133, action: caution }
  - { icon: key-not-detected, page: '125', pdfPage: 133, action: info, override: tata-key-backup-start }
  - { icon: press-brake, page: '125', pdfPage: 133, action: info }
  - { icon: daytime-lamps, page: '126', pdfPage: 134, action: info }
  - { icon: door-open, page: '126', pdfPage: 134, action: info }
  - { icon: eco-mode, page: '126', pdfPage: 134, action: info }
  - { icon: sport-mode, page: '126', pdfPage: 134, action: info }
  - { icon: overspeed, page: '126', pdfPage: 134, action: driver }
  - { icon: tyre-pressure, page: '127', pdfPage: 135, action: caution, override: tata-tyre-pressure }
  - { icon: tyre-pressure-checked, page: '127', pdfPage: 135, action: caution }
  - { icon: tpms-fault, page: '127', pdfPage: 135, action: caution, override: nexon-ev-tpms-fault }
  - { icon: hill-descent, page: '127', pdfPage: 135, action: info }
  - { icon: hill-descent-fault, page: '127', pdfPage: 135, action: caution }
  - { icon: hill-hold, page: '127', pdfPage: 135, action: caution }
  - { icon: position-lamps, page: '128', pdfPage: 136, action: info }
  - { icon: ev-charging-fault, page: '128', pdfPage: 136, action: caution, override: nexon-ev-charging-fault }
  - { icon: ev-plug-connected, page: '128', pdfPage: 136, action: info }
  - { icon: ev-charging, page: '128', pdfPage: 136, action: info }
  - { icon: ev-motor-hot, page: '128', pdfPage: 136, action: stop }
  - { icon: ev-battery-hot, page: '128', pdfPage: 136, action: caution }
  - { icon: ev-limited-power, page: '129', pdfPage: 137, action: caution, override: nexon-ev-limp-home }
  - { icon: ev-battery-fault, page: '129', pdfPage: 137, action: stop }
  - { icon: ev-ready, page: '129', pdfPage: 137, action: info }
  - { icon: ev-battery-low, page: '129', pdfPage: 137, action: caution, override: nexon-ev-battery-low }
  - { icon: rear-seat-belt, page: '130', pdfPage: 138, action: driver }
  - { icon: epb-fault, page: '130', pdfPage: 138, action: caution }
  - { icon: auto-hold-fault, page: '130', pdfPage: 138, action: caution }
  - { icon: stability-control, page: '130', pdfPage: 138, action: caution }
  - { icon: service-due, page: '133', pdfPage: 141, action: info }
  - { icon: power-steering-heavy, page: '134', pdfPage: 142, action: stop }
  - { icon: steering-lock, page: '134', pdfPage: 142, action: caution }
  - { icon: driver-attention, page: '134', pdfPage: 142, action: driver }
  - { icon: key-battery-low, page: '134', pdfPage: 142, action: driver, override: tata-key-battery-low }
  - { icon: ev-system-fault, page: '152', pdfPage: 160, action: stop, override: nexon-ev-critical-alert }
  - { icon: parking-brake, page: '167', pdfPage: 175, action: info }
  - { icon: parking-brake-released, page: '167', pdfPage: 175, action: caution }
  - { icon: auto-hold, page: '188', pdfPage: 196, action: info }
