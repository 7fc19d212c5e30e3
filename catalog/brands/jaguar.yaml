order: 29
name: Jaguar
serviceSearchTerm: Jaguar
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: jaguar-xf
    name: XF
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2023 }
  - id: jaguar-xj
    name: XJ
    aliases: [XJ L]
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2020 }
  - id: jaguar-f-type
    name: F-Type
    fuels: [petrol]
    years: { from: 2013, to: 2024 }
  - id: jaguar-xe
    name: XE
    fuels: [petrol, diesel]
    years: { from: 2016, to: 2022 }
  - id: jaguar-f-pace
    name: F-Pace
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2016, to: null }
  - id: jaguar-i-pace
    name: I-Pace
    fuels: [ev]
    years: { from: 2021, to: 2024 }
