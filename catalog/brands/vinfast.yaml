order: 35
name: VinFast
serviceSearchTerm: VinFast
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: vinfast-vf-6
    name: VF 6
    aliases: [VF6]
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: vinfast-vf-7
    name: VF 7
    aliases: [VF7]
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: vinfast-vf-mpv-7
    name: VF MPV 7
    aliases: [MPV 7]
    fuels: [ev]
    years: { from: 2026, to: null }
