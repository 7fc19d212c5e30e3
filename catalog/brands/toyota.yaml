order: 6
name: Toyota
aliases: [टोयोटा]
serviceSearchTerm: Toyota
helpline:
  number: 1800 102 5001
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/victor-rana/pro-test/blob/c436d0e598502f25eee8730b93c4788a2e45e48c/app/src/main/java/blackflame/com/zymepro/ui/breakdown/BreakdownActivity.java
    - https://github.com/EROS0820/TUTV_Frontend/blob/fe36a8878806842ae211e878c9a44f77b1d8f1da/app/src/main/java/com/backstagesupporters/fasttrack/ui/activity/RoadSideAssistanceActivity.java
serviceLocatorUrl: https://www.toyotabharat.com/find-a-dealer/
manualPortalUrl: null
models:
  - id: toyota-qualis
    name: Qualis
    fuels: [petrol, diesel]
    years: { from: 2000, to: 2005 }
  - id: toyota-camry
    name: Camry
    aliases: [Camry Hybrid]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2002, to: null }
  - id: toyota-corolla
    name: Corolla
    fuels: [petrol]
    years: { from: 2003, to: 2008 }
  - id: toyota-land-cruiser-prado
    name: Land Cruiser Prado
    aliases: [Prado]
    fuels: [petrol, diesel]
    years: { from: 2004, to: 2020 }
  - id: toyota-innova
    name: Innova
    aliases: [इनोवा]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2005, to: 2016 }
  - id: toyota-corolla-altis
    name: Corolla Altis
    aliases: [Altis]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2008, to: 2020 }
  - id: toyota-fortuner
    name: Fortuner
    aliases: [Legender, Fortuner Legender, फ़ॉर्च्यूनर]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2009, to: null }
  - id: toyota-land-cruiser
    name: Land Cruiser
    aliases: [LC200, LC300, Land Cruiser 300]
    fuels: [diesel]
    years: { from: 2009, to: null }
  - id: toyota-prius
    name: Prius
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2010, to: 2020 }
  - id: toyota-etios
    name: Etios
    aliases: [Platinum Etios]
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2020 }
  - id: toyota-etios-liva
    name: Etios Liva
    aliases: [Liva]
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2020 }
  - id: toyota-etios-cross
    name: Etios Cross
    fuels: [petrol, diesel]
    years: { from: 2014, to: 2020 }
  - id: toyota-innova-crysta
    name: Innova Crysta
    aliases: [Crysta, इनोवा क्रिस्टा]
    fuels: [petrol, diesel]
    years: { from: 2016, to: null }
  - id: toyota-yaris
    name: Yaris
    fuels: [petrol]
    years: { from: 2018, to: 2021 }
  - id: toyota-glanza
    name: Glanza
    fuels: [petrol]
    equipment: [cng, mild-hybrid]
    years: { from: 2019, to: null }
  - id: toyota-urban-cruiser
    name: Urban Cruiser
    fuels: [petrol]
    equipment: [mild-hybrid]
    years: { from: 2020, to: 2022 }
  - id: toyota-vellfire
    name: Vellfire
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2020, to: null }
  - id: toyota-hilux
    name: Hilux
    fuels: [diesel]
    years: { from: 2022, to: null }
  - id: toyota-urban-cruiser-hyryder
    name: Urban Cruiser Hyryder
    aliases: [Hyryder]
    fuels: [petrol]
    equipment: [cng, hybrid, mild-hybrid]
    years: { from: 2022, to: null }
  - id: toyota-innova-hycross
    name: Innova Hycross
    aliases: [Hycross, इनोवा हाईक्रॉस]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2022, to: null }
  - id: toyota-rumion
    name: Rumion
    fuels: [petrol]
    equipment: [cng, mild-hybrid]
    years: { from: 2023, to: null }
  - id: toyota-urban-cruiser-taisor
    name: Urban Cruiser Taisor
    aliases: [Taisor]
    fuels: [petrol]
    equipment: [cng, mild-hybrid]
    years: { from: 2024, to: null }
  - id: toyota-urban-cruiser-ebella
    name: Urban Cruiser Ebella
    aliases: [Ebella]
    fuels: [ev]
    years: { from: 2026, to: null }
