order: 21
name: Mitsubishi
serviceSearchTerm: Mitsubishi
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: mitsubishi-lancer
    name: Lancer
    fuels: [petrol, diesel]
    years: { from: 1998, to: 2012 }
  - id: mitsubishi-pajero
    name: Pajero
    aliases: [Pajero SFX]
    fuels: [diesel]
    years: { from: 2002, to: 2012 }
  - id: mitsubishi-cedia
    name: Cedia
    aliases: [Lancer Cedia]
    fuels: [petrol]
    years: { from: 2006, to: 2013 }
  - id: mitsubishi-montero
    name: Montero
    fuels: [diesel]
    years: { from: 2007, to: 2018 }
  - id: mitsubishi-outlander
    name: Outlander
    fuels: [petrol]
    years: { from: 2008, to: 2020 }
  - id: mitsubishi-pajero-sport
    name: Pajero Sport
    fuels: [diesel]
    years: { from: 2012, to: 2020 }
