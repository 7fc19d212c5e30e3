order: 15
name: Force Motors
aliases: [फ़ोर्स]
serviceSearchTerm: Force Motors
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: force-trax
    name: Trax
    aliases: [Trax Cruiser, Trax Toofan]
    fuels: [diesel]
    years: { from: 1998, to: null }
  - id: force-traveller
    name: Traveller
    aliases: [Tempo Traveller]
    fuels: [diesel]
    equipment: [cng]
    years: { from: 1987, to: null }
  - id: force-gurkha
    name: Gurkha
    fuels: [diesel]
    years: { from: 2008, to: null }
  - id: force-one
    name: One
    aliases: [Force One]
    fuels: [diesel]
    years: { from: 2011, to: 2016 }
  - id: force-urbania
    name: Urbania
    fuels: [diesel]
    years: { from: 2022, to: null }
