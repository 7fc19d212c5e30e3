order: 28
name: Volvo
serviceSearchTerm: Volvo
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: volvo-s80
    name: S80
    fuels: [petrol, diesel]
    years: { from: 2007, to: 2016 }
  - id: volvo-xc90
    name: XC90
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2007, to: null }
  - id: volvo-xc60
    name: XC60
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2010, to: null }
  - id: volvo-s60
    name: S60
    aliases: [S60 Cross Country]
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2022 }
  - id: volvo-v40
    name: V40
    aliases: [V40 Cross Country]
    fuels: [petrol, diesel]
    years: { from: 2013, to: 2019 }
  - id: volvo-s90
    name: S90
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2016, to: 2025 }
  - id: volvo-xc40
    name: XC40
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2018, to: 2023 }
  - id: volvo-xc40-recharge
    name: XC40 Recharge
    aliases: [EX40]
    fuels: [ev]
    years: { from: 2022, to: null }
  - id: volvo-c40-recharge
    name: C40 Recharge
    aliases: [EC40]
    fuels: [ev]
    years: { from: 2023, to: null }
  - id: volvo-ex30
    name: EX30
    fuels: [ev]
    years: { from: 2025, to: null }
