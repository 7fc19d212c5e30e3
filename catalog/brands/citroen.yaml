order: 13
name: Citroën
aliases: [Citroen, सिट्रोएन]
serviceSearchTerm: Citroen
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: citroen-c5-aircross
    name: C5 Aircross
    aliases: [C5]
    fuels: [diesel]
    years: { from: 2021, to: null }
  - id: citroen-c3
    name: C3
    fuels: [petrol]
    years: { from: 2022, to: null }
  - id: citroen-ec3
    name: eC3
    aliases: [ë-C3, C3 Electric]
    fuels: [ev]
    years: { from: 2023, to: null }
  - id: citroen-aircross
    name: Aircross
    aliases: [C3 Aircross]
    fuels: [petrol]
    years: { from: 2023, to: null }
  - id: citroen-basalt
    name: Basalt
    fuels: [petrol]
    years: { from: 2024, to: null }
