order: 23
name: Opel
serviceSearchTerm: Opel
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: opel-astra
    name: Astra
    fuels: [petrol, diesel]
    years: { from: 1996, to: 2003 }
  - id: opel-corsa
    name: Corsa
    aliases: [Corsa Sail, Corsa Swing]
    fuels: [petrol]
    years: { from: 2000, to: 2006 }
