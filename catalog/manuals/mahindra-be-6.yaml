model: mahindra-be-6
edition: '2025-02'
source: >-
  Quick Reference Vehicle Manual, February 2025 (022025), which has no lamp table; its charging
  rows describe the charge port light. Read from a public copy in github.com/Harsha447015/car-ai.
  Rows are model-labelled.
url: null
fuels: [ev]
years: { from: 2025, to: null }
# prettier-ignore
rows:
  - { icon: abs, page: '6-4', pdfPage: 72, action: caution }
  - { icon: ev-battery-low, page: '11-4', pdfPage: 98, action: caution, override: be-6-battery-low }
  - { icon: ev-charging, page: '11-4', pdfPage: 98, action: info }
  - { icon: ev-charging-fault, page: '11-4', pdfPage: 98, action: caution, override: be-6-charging-fault }
  - { icon: turn-signal, page: '12-1', pdfPage: 103, action: info }
  - { icon: hazard-lights, page: '12-1', pdfPage: 103, action: info }
