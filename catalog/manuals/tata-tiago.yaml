model: tata-tiago
edition: '2016'
source: >-
  2016 (copyright year; no revision printed). Read from a public copy in
  github.com/syedmdhussain/car-manual-qa. Rows are model-labelled.
url: null
fuels: [petrol, diesel]
years: { from: 2016, to: 2019 }
# prettier-ignore
rows:
  - { icon: check-engine, page: '41', pdfPage: 42, action: caution }
  - { icon: powertrain-fault, page: '41', pdfPage: 42, action: caution }
  - { icon: immobiliser-parked, page: '41', pdfPage: 42, action: info }
  - { icon: immobiliser, page: '41', pdfPage: 42, action: caution }
  - { icon: water-in-fuel, page: '41', pdfPage: 42, action: caution }
  - { icon: glow-plug, page: '42', pdfPage: 43, action: info }
  - { icon: turn-signal, page: '42', pdfPage: 43, action: info }
  - { icon: high-beam, page: '42', pdfPage: 43, action: info }
  - { icon: oil-pressure, page: '42', pdfPage: 43, action: stop }
  - { icon: battery-charge, page: '42', pdfPage: 43, action: caution }
  - { icon: brake-system-handbrake, page: '43', pdfPage: 44, action: info }
  - { icon: brake-system, page: '43', pdfPage: 44, action: caution }
  - { icon: seat-belt, page: '43', pdfPage: 44, action: driver }
  - { icon: airbag, page: '43', pdfPage: 44, action: caution }
  - { icon: power-steering, page: '43', pdfPage: 44, action: caution }
  - { icon: coolant-cold, page: '43', pdfPage: 44, action: info }
  - { icon: coolant-hot, page: '44', pdfPage: 45, action: stop }
  - { icon: abs, page: '44', pdfPage: 45, action: caution }
  - { icon: low-fuel, page: '44', pdfPage: 45, action: caution, override: tata-low-fuel }
