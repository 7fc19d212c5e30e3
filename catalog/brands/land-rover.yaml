order: 30
name: Land Rover
serviceSearchTerm: Land Rover
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: land-rover-range-rover
    name: Range Rover
    aliases: [Range Rover Vogue]
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2009, to: null }
  - id: land-rover-range-rover-sport
    name: Range Rover Sport
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2009, to: null }
  - id: land-rover-discovery
    name: Discovery
    aliases: [Discovery 4]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2009, to: null }
  - id: land-rover-freelander-2
    name: Freelander 2
    aliases: [Freelander]
    fuels: [diesel]
    years: { from: 2009, to: 2015 }
  - id: land-rover-range-rover-evoque
    name: Range Rover Evoque
    aliases: [Evoque]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2011, to: null }
  - id: land-rover-discovery-sport
    name: Discovery Sport
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2015, to: null }
  - id: land-rover-range-rover-velar
    name: Range Rover Velar
    aliases: [Velar]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2017, to: null }
  - id: land-rover-defender
    name: Defender
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2020, to: null }
