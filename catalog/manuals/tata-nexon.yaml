model: tata-nexon
edition: '2022-09'
source: >-
  Rev 06 / Sept 2022 (BSVI). Read from a public copy in github.com/DikshantK2004/BoschDocBOt-RAG
  and github.com/Sriram-Subramanian-02/bosch_hackathon. Rows are model-labelled.
url: null
fuels: [petrol, diesel]
years: { from: 2020, to: 2023 }
# prettier-ignore
rows:
  - { icon: check-engine, page: '61', pdfPage: 70, action: caution }
  - { icon: powertrain-fault, page: '61', pdfPage: 70, action: caution }
  - { icon: immobiliser-parked, page: '61', pdfPage: 70, action: info }
  - { icon: immobiliser, page: '61', pdfPage: 70, action: caution }
  - { icon: glow-plug, page: '61', pdfPage: 70, action: info }
  - { icon: turn-signal, page: '61', pdfPage: 70, action: info }
  - { icon: hazard-lights, page: '61', pdfPage: 70, action: info }
  - { icon: high-beam, page: '62', pdfPage: 71, action: info }
  - { icon: oil-pressure, page: '62', pdfPage: 71, action: caution }
  - { icon: battery-charge, page: '62', pdfPage: 71, action: caution, override: tata-battery-recharge }
  - { icon: airbag, page: '62', pdfPage: 71, action: caution }
  - { icon: brake-system-handbrake, page: '63', pdfPage: 72, action: info }
  - { icon: brake-system, page: '63', pdfPage: 72, action: caution }
  - { icon: cruise-control, page: '63', pdfPage: 72, action: info }
  - { icon: power-steering, page: '63', pdfPage: 72, action: caution }
  - { icon: coolant-hot, page: '63', pdfPage: 72, action: stop, override: tata-overheating-no-restart }
  - { icon: dpf, page: '63', pdfPage: 72, action: caution, override: nexon-dpf-drive }
  - { icon: dpf-with-engine, page: '64', pdfPage: 73, action: caution }
  - { icon: low-fuel, page: '64', pdfPage: 73, action: caution, override: tata-low-fuel }
  - { icon: abs, page: '64', pdfPage: 73, action: caution }
  - { icon: seat-belt, page: '65', pdfPage: 74, action: driver }
  - { icon: key-not-detected, page: '65', pdfPage: 74, action: info, override: tata-key-backup-start }
  - { icon: press-clutch, page: '65', pdfPage: 74, action: info }
  - { icon: water-in-fuel, page: '65', pdfPage: 74, action: caution }
  - { icon: door-open, page: '66', pdfPage: 75, action: info }
  - { icon: overspeed, page: '67', pdfPage: 76, action: driver }
  - { icon: transmission-fault, page: '67', pdfPage: 76, action: caution }
  - { icon: transmission-fault-checked, page: '67', pdfPage: 76, action: caution }
  - { icon: tyre-pressure, page: '67', pdfPage: 76, action: caution, override: tata-tyre-pressure }
  - { icon: tyre-pressure-checked, page: '67', pdfPage: 76, action: caution }
  - { icon: tpms-fault, page: '67', pdfPage: 76, action: caution, override: tata-tpms-fault }
  - { icon: hill-descent, page: '68', pdfPage: 77, action: info }
  - { icon: hill-descent-fault, page: '68', pdfPage: 77, action: caution }
  - { icon: hill-hold, page: '68', pdfPage: 77, action: caution }
  - { icon: stability-control, page: '68', pdfPage: 77, action: caution }
  - { icon: key-battery-low, page: '138', pdfPage: 147, action: driver, override: tata-key-battery-low }
