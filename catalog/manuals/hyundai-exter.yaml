model: hyundai-exter
edition: null
source: >-
  Undated edition with the CNG supplement (pages labelled CNG). Read from a public copy in
  github.com/Sriram-Subramanian-02/bosch_hackathon. Rows are model-labelled.
url: null
fuels: [petrol]
years: { from: 2023, to: 2026 }
# prettier-ignore
rows:
  - { icon: brake-system-handbrake, page: '4-7', pdfPage: 93, action: info }
  - { icon: airbag, page: '4-7', pdfPage: 93, action: caution }
  - { icon: seat-belt, page: '4-7', pdfPage: 93, action: driver }
  - { icon: brake-system, page: '4-8', pdfPage: 94, action: stop }
  - { icon: abs, page: '4-8', pdfPage: 94, action: caution }
  - { icon: battery-charge, page: '4-9', pdfPage: 95, action: stop }
  - { icon: check-engine, page: '4-9', pdfPage: 95, action: caution }
  - { icon: power-steering, page: '4-9', pdfPage: 95, action: caution }
  - { icon: oil-pressure, page: '4-10', pdfPage: 96, action: stop }
  - { icon: coolant-hot, page: '4-10', pdfPage: 96, action: stop, override: hyundai-overheating-idle }
  - { icon: low-fuel, page: '4-11', pdfPage: 97, action: caution }
  - { icon: stability-control, page: '4-11', pdfPage: 97, action: caution }
  - { icon: stability-control-flashing, page: '4-11', pdfPage: 97, action: info }
  - { icon: stability-control-off, page: '4-11', pdfPage: 97, action: info }
  - { icon: immobiliser-parked, page: '4-12', pdfPage: 98, action: info }
  - { icon: immobiliser, page: '4-12', pdfPage: 98, action: caution }
  - { icon: key-not-detected, page: '4-12', pdfPage: 98, action: caution }
  - { icon: master-warning, page: '4-13', pdfPage: 99, action: caution }
  - { icon: cruise-control, page: '4-13', pdfPage: 99, action: info }
  - { icon: high-beam, page: '4-13', pdfPage: 99, action: info }
  - { icon: position-lamps, page: '4-13', pdfPage: 99, action: info }
  - { icon: turn-signal, page: '4-13', pdfPage: 99, action: info }
  - { icon: turn-signal-fast, page: '4-13', pdfPage: 99, action: caution }
  - { icon: tyre-pressure, page: '4-14', pdfPage: 100, action: stop }
  - { icon: tpms-fault, page: '4-14', pdfPage: 100, action: caution, override: hyundai-tpms-fault }
  - { icon: gpf, page: '4-15', pdfPage: 101, action: caution, override: hyundai-gpf-drive }
  - { icon: gpf-flashing, page: '4-15', pdfPage: 101, action: caution }
  - { icon: key-battery-low, page: '4-15', pdfPage: 101, action: info }
  - { icon: door-open, page: '4-17', pdfPage: 103, action: caution }
  - { icon: transmission-hot, page: '6-20', pdfPage: 220, action: stop, override: exter-amt-clutch-hot }
  - { icon: clutch-hot, page: '6-20', pdfPage: 220, action: stop, override: exter-amt-clutch-hot }
  - { icon: cng-low, page: 'CNG 8', pdfPage: 374, action: caution }
  - { icon: cng-fault, page: 'CNG 8', pdfPage: 374, action: caution }
  - { icon: cng-mode-flashing, page: 'CNG 8', pdfPage: 374, action: caution }
  - { icon: cng-mode, page: 'CNG 10', pdfPage: 376, action: info }
  - { icon: cng-leak, page: 'CNG 20', pdfPage: 386, action: stop, override: exter-cng-leak }
