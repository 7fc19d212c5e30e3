order: 19
name: Fiat
aliases: [फ़िएट]
serviceSearchTerm: Fiat
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: fiat-palio
    name: Palio
    aliases: [Palio Stile, Palio NV, Palio Adventure]
    fuels: [petrol, diesel]
    years: { from: 2001, to: 2010 }
  - id: fiat-petra
    name: Petra
    fuels: [petrol, diesel]
    years: { from: 2004, to: 2008 }
  - id: fiat-linea
    name: Linea
    aliases: [Linea Classic, Linea T-Jet]
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2019 }
  - id: fiat-punto
    name: Punto
    aliases: [Grande Punto, Punto Evo, Punto Pure, Abarth Punto]
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2019 }
  - id: fiat-avventura
    name: Avventura
    aliases: [Urban Cross]
    fuels: [petrol, diesel]
    years: { from: 2014, to: 2019 }
