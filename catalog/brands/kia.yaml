order: 5
name: Kia
aliases: [किआ]
serviceSearchTerm: Kia
helpline:
  number: 1800 108 5000
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/bryanwilfredpinto-ui/sahayai/blob/b62279b8a53d17073b84e1c0860d58ffcd413ccb/chitti-4wheeler/backend/routes/wheels.py
serviceLocatorUrl: https://www.kia.com/in/buy/find-a-dealer.html
manualPortalUrl: null
models:
  - id: kia-seltos
    name: Seltos
    aliases: [सेल्टोस]
    fuels: [petrol, diesel]
    years: { from: 2019, to: null }
    manualLinks:
      - url: https://www.kia.com/content/dam/kia2/in/en/images/service/service-and-maintenance/owners-manual/2026/KiaNewSeltos_2026.pdf
        note:
          en: 2026 edition
          hi: 2026 एडिशन
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/kia_seltos.json
      - url: https://www.kia.com/content/dam/kia2/in/en/images/service/service-and-maintenance/owners-manual/Owners_Manual_Seltos_Apr2021.pdf
        note:
          en: Apr 2021 edition
          hi: अप्रैल 2021 एडिशन
  - id: kia-carnival
    name: Carnival
    fuels: [diesel]
    years: { from: 2020, to: null }
  - id: kia-sonet
    name: Sonet
    aliases: [सोनेट]
    fuels: [petrol, diesel]
    years: { from: 2020, to: null }
    manualLinks:
      - url: https://www.kia.com/content/dam/kia2/in/en/images/service/service-and-maintenance/owners-manual/Sonet_Latest_Manual_2026.pdf
        note:
          en: 2026 edition
          hi: 2026 एडिशन
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/kia_sonet.json
  - id: kia-carens
    name: Carens
    aliases: [कैरेंस]
    fuels: [petrol, diesel]
    years: { from: 2022, to: null }
    manualLinks:
      - url: https://www.kia.com/content/dam/kia2/in/en/images/service/service-and-maintenance/owners-manual/Carens_Latest_Manual.pdf
        note:
          en: 2024 edition
          hi: 2024 एडिशन
  - id: kia-ev6
    name: EV6
    fuels: [ev]
    years: { from: 2022, to: null }
    manualLinks:
      - url: https://www.kia.com/content/dam/kia2/in/en/images/service/service-and-maintenance/owners-manual/New_EV6_Owners_manual.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: kia-ev9
    name: EV9
    fuels: [ev]
    years: { from: 2024, to: null }
  - id: kia-syros
    name: Syros
    fuels: [petrol, diesel]
    years: { from: 2025, to: null }
  - id: kia-carens-clavis
    name: Carens Clavis
    aliases: [Clavis]
    fuels: [petrol, diesel]
    years: { from: 2025, to: null }
  - id: kia-carens-clavis-ev
    name: Carens Clavis EV
    aliases: [Clavis EV]
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: kia-syros-ev
    name: Syros EV
    fuels: [ev]
    years: { from: 2026, to: null }
  - id: kia-sorento
    name: Sorento
    fuels: [petrol, diesel]
    equipment: [hybrid]
    years: { from: 2026, to: null }
