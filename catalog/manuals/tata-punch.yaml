model: tata-punch
edition: '2021-09'
source: >-
  Rev 00 / Sept 2021. Read from a public copy in github.com/DikshantK2004/BoschDocBOt-RAG and
  github.com/Sriram-Subramanian-02/bosch_hackathon. Rows are model-labelled.
url: null
fuels: [petrol]
years: { from: 2021, to: 2025 }
# prettier-ignore
rows:
  - { icon: power-steering-heavy, page: '52', pdfPage: 60, action: stop }
  - { icon: check-engine, page: '68', pdfPage: 76, action: caution }
  - { icon: powertrain-fault, page: '68', pdfPage: 76, action: caution }
  - { icon: immobiliser-parked, page: '68', pdfPage: 76, action: info }
  - { icon: immobiliser, page: '68', pdfPage: 76, action: caution }
  - { icon: turn-signal, page: '68', pdfPage: 76, action: info }
  - { icon: hazard-lights, page: '68', pdfPage: 76, action: info }
  - { icon: high-beam, page: '69', pdfPage: 77, action: info }
  - { icon: oil-pressure, page: '69', pdfPage: 77, action: caution }
  - { icon: battery-charge, page: '69', pdfPage: 77, action: caution, override: tata-battery-recharge }
  - { icon: airbag, page: '69', pdfPage: 77, action: caution }
  - { icon: brake-system-handbrake, page: '69', pdfPage: 77, action: info }
  - { icon: brake-system, page: '69', pdfPage: 77, action: caution }
  - { icon: cruise-control, page: '70', pdfPage: 78, action: info }
  - { icon: coolant-hot, page: '70', pdfPage: 78, action: stop, override: tata-overheating-no-restart }
  - { icon: abs, page: '70', pdfPage: 78, action: caution }
  - { icon: low-fuel, page: '71', pdfPage: 79, action: caution, override: tata-low-fuel }
  - { icon: seat-belt, page: '71', pdfPage: 79, action: driver }
  - { icon: key-not-detected, page: '71', pdfPage: 79, action: info, override: tata-key-backup-start }
  - { icon: press-clutch, page: '71', pdfPage: 79, action: info }
  - { icon: water-in-fuel, page: '71', pdfPage: 79, action: caution }
  - { icon: door-open, page: '72', pdfPage: 80, action: info }
  - { icon: overspeed, page: '73', pdfPage: 81, action: driver }
  - { icon: dpf, page: '73', pdfPage: 81, action: caution }
  - { icon: power-steering, page: '74', pdfPage: 82, action: caution }
  - { icon: transmission-fault, page: '74', pdfPage: 82, action: caution }
  - { icon: transmission-fault-checked, page: '74', pdfPage: 82, action: caution }
  - { icon: key-battery-low, page: '120', pdfPage: 128, action: driver, override: tata-key-battery-low }
