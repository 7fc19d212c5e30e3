order: 22
name: Hindustan Motors
aliases: [HM]
serviceSearchTerm: Hindustan Motors
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: hindustan-motors-ambassador
    name: Ambassador
    aliases: [Amby, Avigo]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 1958, to: 2014 }
  - id: hindustan-motors-contessa
    name: Contessa
    fuels: [petrol, diesel]
    years: { from: 1984, to: 2002 }
