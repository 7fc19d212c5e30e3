order: 18
name: Chevrolet
aliases: [Chevy, शेवरले]
serviceSearchTerm: Chevrolet
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: chevrolet-optra
    name: Optra
    aliases: [Optra Magnum, Optra SRV]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2003, to: 2012 }
  - id: chevrolet-tavera
    name: Tavera
    aliases: [Tavera Neo]
    fuels: [diesel]
    years: { from: 2004, to: 2017 }
  - id: chevrolet-aveo
    name: Aveo
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2006, to: 2012 }
  - id: chevrolet-aveo-u-va
    name: Aveo U-VA
    aliases: [U-VA]
    fuels: [petrol]
    years: { from: 2006, to: 2012 }
  - id: chevrolet-spark
    name: Spark
    fuels: [petrol]
    years: { from: 2007, to: 2017 }
  - id: chevrolet-captiva
    name: Captiva
    fuels: [diesel]
    years: { from: 2008, to: 2016 }
  - id: chevrolet-cruze
    name: Cruze
    fuels: [diesel]
    years: { from: 2009, to: 2017 }
  - id: chevrolet-beat
    name: Beat
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2017 }
  - id: chevrolet-sail
    name: Sail
    aliases: [Sail U-VA, Sail Hatchback]
    fuels: [petrol, diesel]
    years: { from: 2012, to: 2017 }
  - id: chevrolet-enjoy
    name: Enjoy
    fuels: [petrol, diesel]
    years: { from: 2013, to: 2017 }
  - id: chevrolet-trailblazer
    name: Trailblazer
    fuels: [diesel]
    years: { from: 2015, to: 2017 }
