model: hyundai-verna
edition: null
source: >-
  Undated edition for the generation launched in 2023. Read from a public copy in
  github.com/Sriram-Subramanian-02/bosch_hackathon. Rows are model-labelled.
url: null
fuels: [petrol]
years: { from: 2023, to: 2026 }
# prettier-ignore
rows:
  - { icon: airbag, page: '4-11', pdfPage: 95, action: caution }
  - { icon: seat-belt, page: '4-11', pdfPage: 95, action: driver }
  - { icon: brake-system-handbrake, page: '4-12', pdfPage: 96, action: info }
  - { icon: brake-system, page: '4-12', pdfPage: 96, action: stop }
  - { icon: abs, page: '4-13', pdfPage: 97, action: caution }
  - { icon: abs-with-brake, page: '4-13', pdfPage: 97, action: caution }
  - { icon: oil-pressure, page: '4-14', pdfPage: 98, action: stop }
  - { icon: battery-charge, page: '4-14', pdfPage: 98, action: stop }
  - { icon: power-steering, page: '4-14', pdfPage: 98, action: caution }
  - { icon: coolant-hot, page: '4-15', pdfPage: 99, action: stop, override: hyundai-overheating-idle }
  - { icon: low-fuel, page: '4-15', pdfPage: 99, action: caution }
  - { icon: oil-level, page: '4-15', pdfPage: 99, action: stop }
  - { icon: check-engine, page: '4-16', pdfPage: 100, action: caution }
  - { icon: gpf, page: '4-17', pdfPage: 101, action: caution, override: hyundai-gpf-drive }
  - { icon: gpf-flashing, page: '4-17', pdfPage: 101, action: caution }
  - { icon: epb-fault, page: '4-17', pdfPage: 101, action: caution }
  - { icon: auto-hold, page: '4-17', pdfPage: 101, action: info }
  - { icon: auto-hold-fault, page: '4-17', pdfPage: 101, action: caution }
  - { icon: tyre-pressure, page: '4-18', pdfPage: 102, action: stop }
  - { icon: tpms-fault, page: '4-18', pdfPage: 102, action: caution, override: hyundai-tpms-fault }
  - { icon: forward-collision-fault, page: '4-18', pdfPage: 102, action: caution }
  - { icon: forward-collision-off, page: '4-18', pdfPage: 102, action: caution }
  - { icon: forward-collision, page: '4-18', pdfPage: 102, action: caution }
  - { icon: lane-assist, page: '4-19', pdfPage: 103, action: info }
  - { icon: lane-assist-fault, page: '4-19', pdfPage: 103, action: caution }
  - { icon: driver-attention-fault, page: '4-19', pdfPage: 103, action: caution }
  - { icon: driver-attention, page: '4-19', pdfPage: 103, action: caution }
  - { icon: overspeed, page: '4-19', pdfPage: 103, action: driver }
  - { icon: stability-control, page: '4-20', pdfPage: 104, action: caution }
  - { icon: stability-control-flashing, page: '4-20', pdfPage: 104, action: info }
  - { icon: stability-control-off, page: '4-20', pdfPage: 104, action: info }
  - { icon: headlamp-fault, page: '4-20', pdfPage: 104, action: caution }
  - { icon: immobiliser-parked, page: '4-21', pdfPage: 105, action: info }
  - { icon: immobiliser, page: '4-21', pdfPage: 105, action: caution }
  - { icon: key-not-detected, page: '4-21', pdfPage: 105, action: caution }
  - { icon: high-beam, page: '4-22', pdfPage: 106, action: info }
  - { icon: position-lamps, page: '4-22', pdfPage: 106, action: info }
  - { icon: turn-signal, page: '4-22', pdfPage: 106, action: info }
  - { icon: turn-signal-fast, page: '4-22', pdfPage: 106, action: caution }
  - { icon: idle-stop, page: '4-22', pdfPage: 106, action: info }
  - { icon: master-warning, page: '4-23', pdfPage: 107, action: caution }
  - { icon: cruise-control, page: '4-23', pdfPage: 107, action: info }
  - { icon: frost-warning, page: '4-24', pdfPage: 108, action: info }
  - { icon: door-open, page: '4-26', pdfPage: 110, action: caution }
  - { icon: transmission-hot, page: '6-23', pdfPage: 253, action: stop, override: verna-transmission-hot }
  - { icon: clutch-hot, page: '6-23', pdfPage: 253, action: stop, override: verna-transmission-hot }
  - { icon: transmission-fault, page: '6-28', pdfPage: 258, action: stop, override: verna-transmission-fault }
  - { icon: idle-stop-fault, page: '6-55', pdfPage: 285, action: caution }
