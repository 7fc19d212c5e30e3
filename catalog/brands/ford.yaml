order: 17
name: Ford
aliases: [फ़ोर्ड]
serviceSearchTerm: Ford
helpline: null
serviceLocatorUrl: null
manualPortalUrl: https://www.india.ford.com/owner/owner-manual/
models:
  - id: ford-ikon
    name: Ikon
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 1999, to: 2011 }
  - id: ford-mondeo
    name: Mondeo
    fuels: [petrol, diesel]
    years: { from: 2001, to: 2006 }
  - id: ford-endeavour
    name: Endeavour
    aliases: [Endeavor]
    fuels: [diesel]
    years: { from: 2003, to: 2021 }
  - id: ford-fusion
    name: Fusion
    fuels: [petrol, diesel]
    years: { from: 2004, to: 2010 }
  - id: ford-fiesta
    name: Fiesta
    fuels: [petrol, diesel]
    years: { from: 2005, to: 2015 }
  - id: ford-fiesta-classic
    name: Fiesta Classic
    aliases: [Classic]
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2015 }
  - id: ford-figo
    name: Figo
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2021 }
  - id: ford-ecosport
    name: EcoSport
    fuels: [petrol, diesel]
    years: { from: 2013, to: 2021 }
  - id: ford-aspire
    name: Aspire
    aliases: [Figo Aspire]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2015, to: 2021 }
  - id: ford-mustang
    name: Mustang
    fuels: [petrol]
    years: { from: 2016, to: 2020 }
  - id: ford-freestyle
    name: Freestyle
    fuels: [petrol, diesel]
    years: { from: 2018, to: 2021 }
