order: 32
name: MINI
serviceSearchTerm: MINI
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: mini-cooper
    name: Cooper
    aliases: [Cooper S, Cooper D, Cooper Convertible]
    fuels: [petrol, diesel]
    years: { from: 2012, to: null }
  - id: mini-countryman
    name: Countryman
    aliases: [Cooper Countryman, Countryman Electric]
    fuels: [petrol, diesel, ev]
    years: { from: 2012, to: null }
  - id: mini-clubman
    name: Clubman
    aliases: [Cooper Clubman]
    fuels: [petrol]
    years: { from: 2016, to: 2020 }
  - id: mini-cooper-se
    name: Cooper SE
    aliases: [MINI Electric]
    fuels: [ev]
    years: { from: 2022, to: 2024 }
