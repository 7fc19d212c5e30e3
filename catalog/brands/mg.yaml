order: 8
name: MG
aliases: [Morris Garages, एमजी]
serviceSearchTerm: MG
helpline:
  number: 1800 100 6464
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/bryanwilfredpinto-ui/sahayai/blob/b62279b8a53d17073b84e1c0860d58ffcd413ccb/chitti-4wheeler/backend/routes/wheels.py
serviceLocatorUrl: https://www.mgmotor.co.in/tools/dealers
manualPortalUrl: null
models:
  - id: mg-hector
    name: Hector
    aliases: [हेक्टर]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2019, to: null }
  - id: mg-hector-plus
    name: Hector Plus
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2020, to: null }
  - id: mg-zs-ev
    name: ZS EV
    aliases: [ZS]
    fuels: [ev]
    years: { from: 2020, to: null }
  - id: mg-gloster
    name: Gloster
    fuels: [diesel]
    years: { from: 2020, to: 2026 }
  - id: mg-astor
    name: Astor
    fuels: [petrol]
    years: { from: 2021, to: null }
  - id: mg-comet-ev
    name: Comet EV
    aliases: [Comet]
    fuels: [ev]
    years: { from: 2023, to: null }
  - id: mg-windsor-ev
    name: Windsor EV
    aliases: [Windsor, Windsor Pro]
    fuels: [ev]
    years: { from: 2024, to: null }
  - id: mg-m9
    name: M9
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: mg-cyberster
    name: Cyberster
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: mg-majestor
    name: Majestor
    fuels: [diesel]
    years: { from: 2026, to: null }
