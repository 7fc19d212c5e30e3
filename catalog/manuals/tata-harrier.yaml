model: tata-harrier
edition: '2025-07'
source: >-
  Rev 02 / July 2025. Read from a public copy in
  github.com/erajamurugan-s1011/AutoMind-Vehicle-Copilot. Rows are model-labelled.
url: null
fuels: [diesel]
years: { from: 2023, to: null }
# prettier-ignore
rows:
  - { icon: power-steering-heavy, page: '77', pdfPage: 85, action: stop }
  - { icon: key-battery-low, page: '94', pdfPage: 102, action: driver, override: harrier-key-battery-low }
  - { icon: check-engine, page: '98', pdfPage: 106, action: caution }
  - { icon: powertrain-fault, page: '98', pdfPage: 106, action: caution }
  - { icon: immobiliser-parked, page: '98', pdfPage: 106, action: info }
  - { icon: immobiliser, page: '98', pdfPage: 106, action: caution }
  - { icon: glow-plug, page: '98', pdfPage: 106, action: info }
  - { icon: turn-signal, page: '99', pdfPage: 107, action: info }
  - { icon: hazard-lights, page: '99', pdfPage: 107, action: info }
  - { icon: high-beam, page: '99', pdfPage: 107, action: info }
  - { icon: oil-pressure, page: '99', pdfPage: 107, action: caution, override: harrier-oil-pressure }
  - { icon: battery-charge, page: '99', pdfPage: 107, action: caution }
  - { icon: hill-hold, page: '100', pdfPage: 108, action: caution }
  - { icon: airbag, page: '100', pdfPage: 108, action: caution }
  - { icon: brake-system, page: '100', pdfPage: 108, action: caution }
  - { icon: seat-belt, page: '100', pdfPage: 108, action: driver }
  - { icon: rear-seat-belt, page: '100', pdfPage: 108, action: driver }
  - { icon: brake-system-handbrake, page: '100', pdfPage: 108, action: info }
  - { icon: coolant-hot, page: '101', pdfPage: 109, action: stop, override: tata-overheating-no-restart }
  - { icon: abs, page: '101', pdfPage: 109, action: caution }
  - { icon: low-fuel, page: '101', pdfPage: 109, action: caution, override: tata-low-fuel }
  - { icon: cruise-control, page: '101', pdfPage: 109, action: info }
  - { icon: press-clutch, page: '102', pdfPage: 110, action: info }
  - { icon: water-in-fuel, page: '102', pdfPage: 110, action: caution }
  - { icon: door-open, page: '102', pdfPage: 110, action: info }
  - { icon: hill-descent, page: '102', pdfPage: 110, action: info }
  - { icon: rear-fog, page: '102', pdfPage: 110, action: info }
  - { icon: front-fog, page: '103', pdfPage: 111, action: info }
  - { icon: key-not-detected, page: '103', pdfPage: 111, action: info, override: harrier-key-backup-start }
  - { icon: hill-descent-fault, page: '103', pdfPage: 111, action: caution }
  - { icon: stability-control, page: '103', pdfPage: 111, action: caution }
  - { icon: parking-brake, page: '103', pdfPage: 111, action: info }
  - { icon: overspeed, page: '103', pdfPage: 111, action: info }
  - { icon: dpf, page: '104', pdfPage: 112, action: caution, override: harrier-dpf-drive }
  - { icon: tyre-pressure, page: '105', pdfPage: 113, action: caution, override: tata-tyre-pressure }
  - { icon: tyre-pressure-checked, page: '105', pdfPage: 113, action: caution }
  - { icon: tpms-fault, page: '105', pdfPage: 113, action: caution, override: tata-tpms-fault }
  - { icon: epb-fault, page: '105', pdfPage: 113, action: caution }
  - { icon: scr-fault, page: '105', pdfPage: 113, action: caution }
  - { icon: def-low, page: '106', pdfPage: 114, action: caution, override: harrier-def-refill }
  - { icon: power-steering, page: '106', pdfPage: 114, action: caution }
  - { icon: transmission-fault, page: '106', pdfPage: 114, action: caution }
  - { icon: transmission-fault-checked, page: '106', pdfPage: 114, action: caution }
  - { icon: stability-control-off, page: '106', pdfPage: 114, action: info }
  - { icon: transmission-hot, page: '106', pdfPage: 114, action: caution }
  - { icon: auto-hold, page: '107', pdfPage: 115, action: info }
  - { icon: auto-hold-fault, page: '107', pdfPage: 115, action: caution, override: harrier-auto-hold-fault }
  - { icon: cruise-control-fault, page: '111', pdfPage: 119, action: caution }
  - { icon: service-due, page: '112', pdfPage: 120, action: info }
  - { icon: oil-change, page: '299', pdfPage: 307, action: caution, override: harrier-oil-change }
  - { icon: dpf-with-engine, page: '310', pdfPage: 318, action: caution }
  - { icon: def-quality, page: '317', pdfPage: 325, action: caution }
  - { icon: def-low-empty, page: '317', pdfPage: 325, action: caution, override: harrier-def-empty }
