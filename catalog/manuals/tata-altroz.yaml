model: tata-altroz
edition: '2024-03'
source: >-
  Rev 07 / March 2024 (BS VI), read from extracted text in
  github.com/Aditya20032004/automotive-rag-assistant. Pages labelled CNG are in the iCNG supplement
  5442 5840 9909, Rev 00 / June 2023, read from a public copy in
  github.com/AsutoshPati/Vehicle-Assistant-LLM. Rows are model-labelled.
url: null
fuels: [petrol, diesel]
years: { from: 2020, to: 2024 }
# prettier-ignore
rows:
  - { icon: passenger-airbag-on, page: '12', pdfPage: 21, action: info }
  - { icon: passenger-airbag-off, page: '12', pdfPage: 21, action: info }
  - { icon: stability-control, page: '25', pdfPage: 34, action: caution }
  - { icon: service-due, page: '49', pdfPage: 58, action: info }
  - { icon: gear-shift, page: '50', pdfPage: 59, action: info }
  - { icon: power-steering-heavy, page: '56', pdfPage: 65, action: stop }
  - { icon: key-battery-low, page: '56', pdfPage: 65, action: driver, override: tata-key-battery-low }
  - { icon: steering-lock, page: '56', pdfPage: 65, action: caution }
  - { icon: driver-attention, page: '56', pdfPage: 65, action: driver }
  - { icon: press-brake, page: '57', pdfPage: 66, action: info }
  - { icon: check-engine, page: '92', pdfPage: 101, action: caution }
  - { icon: powertrain-fault, page: '92', pdfPage: 101, action: caution }
  - { icon: immobiliser-parked, page: '92', pdfPage: 101, action: info }
  - { icon: immobiliser, page: '92', pdfPage: 101, action: caution }
  - { icon: glow-plug, page: '92', pdfPage: 101, action: info }
  - { icon: turn-signal, page: '93', pdfPage: 102, action: info }
  - { icon: hazard-lights, page: '93', pdfPage: 102, action: info }
  - { icon: high-beam, page: '93', pdfPage: 102, action: info }
  - { icon: oil-pressure, page: '93', pdfPage: 102, action: caution }
  - { icon: battery-charge, page: '93', pdfPage: 102, action: caution }
  - { icon: airbag, page: '94', pdfPage: 103, action: caution }
  - { icon: brake-system-handbrake, page: '94', pdfPage: 103, action: info }
  - { icon: brake-system, page: '94', pdfPage: 103, action: caution }
  - { icon: cruise-control, page: '94', pdfPage: 103, action: info }
  - { icon: coolant-hot, page: '94', pdfPage: 103, action: stop, override: tata-overheating-no-restart }
  - { icon: abs, page: '95', pdfPage: 104, action: caution }
  - { icon: sport-mode, page: '95', pdfPage: 104, action: info }
  - { icon: low-fuel, page: '95', pdfPage: 104, action: caution, override: tata-low-fuel }
  - { icon: seat-belt, page: '95', pdfPage: 104, action: driver }
  - { icon: key-not-detected, page: '96', pdfPage: 105, action: info, override: tata-key-backup-start }
  - { icon: press-clutch, page: '96', pdfPage: 105, action: info }
  - { icon: water-in-fuel, page: '96', pdfPage: 105, action: caution }
  - { icon: daytime-lamps, page: '96', pdfPage: 105, action: info }
  - { icon: door-open, page: '96', pdfPage: 105, action: info }
  - { icon: rear-seat-belt, page: '97', pdfPage: 106, action: driver }
  - { icon: overspeed, page: '97', pdfPage: 106, action: driver }
  - { icon: eco-mode, page: '98', pdfPage: 107, action: info }
  - { icon: dpf, page: '98', pdfPage: 107, action: caution, override: altroz-dpf-drive }
  - { icon: dpf-with-engine, page: '99', pdfPage: 108, action: caution }
  - { icon: transmission-fault, page: '99', pdfPage: 108, action: caution }
  - { icon: transmission-fault-checked, page: '99', pdfPage: 108, action: caution }
  - { icon: transmission-hot, page: '99', pdfPage: 108, action: caution }
  - { icon: front-fog, page: '106', pdfPage: 115, action: info }
  - { icon: power-steering, page: '159', pdfPage: 168, action: caution }
  - { icon: idle-stop, page: '179', pdfPage: 188, action: info }
  - { icon: cng-leak, page: 'CNG 1', pdfPage: null, action: stop, override: altroz-cng-leak }
  - { icon: cng-mode, page: 'CNG 4', pdfPage: null, action: info }
  - { icon: cng-mode-flashing, page: 'CNG 4', pdfPage: null, action: caution, override: altroz-cng-flashing }
  - { icon: cng-low, page: 'CNG 6', pdfPage: null, action: caution }
  - { icon: cng-fault, page: 'CNG 6', pdfPage: null, action: caution }
