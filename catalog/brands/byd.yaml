order: 34
name: BYD
serviceSearchTerm: BYD
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: byd-e6
    name: e6
    fuels: [ev]
    years: { from: 2021, to: 2024 }
  - id: byd-atto-3
    name: Atto 3
    fuels: [ev]
    years: { from: 2022, to: null }
  - id: byd-seal
    name: Seal
    fuels: [ev]
    years: { from: 2024, to: null }
  - id: byd-emax-7
    name: eMax 7
    fuels: [ev]
    years: { from: 2024, to: null }
  - id: byd-sealion-7
    name: Sealion 7
    fuels: [ev]
    years: { from: 2025, to: null }
