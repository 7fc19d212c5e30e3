order: 10
name: Volkswagen
aliases: [VW, फ़ॉक्सवैगन]
serviceSearchTerm: Volkswagen
helpline:
  number: 1800 102 1155
  kind: roadside
  sources:
    - https://www.volkswagen.co.in/en/volkswagen-service/service-care-products/volkswagen-roadside-assistance.html
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/victor-rana/pro-test/blob/c436d0e598502f25eee8730b93c4788a2e45e48c/app/src/main/java/blackflame/com/zymepro/ui/breakdown/BreakdownActivity.java
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: volkswagen-passat
    name: Passat
    fuels: [petrol, diesel]
    years: { from: 2007, to: 2020 }
  - id: volkswagen-jetta
    name: Jetta
    fuels: [petrol, diesel]
    years: { from: 2008, to: 2018 }
  - id: volkswagen-beetle
    name: Beetle
    fuels: [petrol]
    years: { from: 2009, to: 2018 }
  - id: volkswagen-touareg
    name: Touareg
    fuels: [diesel]
    years: { from: 2009, to: 2014 }
  - id: volkswagen-polo
    name: Polo
    aliases: [Polo GT, Cross Polo, Polo GTI, पोलो]
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2022 }
  - id: volkswagen-vento
    name: Vento
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2022 }
  - id: volkswagen-ameo
    name: Ameo
    fuels: [petrol, diesel]
    years: { from: 2016, to: 2020 }
  - id: volkswagen-tiguan
    name: Tiguan
    aliases: [Tiguan Allspace, Tiguan R-Line]
    fuels: [petrol, diesel]
    years: { from: 2017, to: null }
  - id: volkswagen-t-roc
    name: T-Roc
    aliases: [TRoc]
    fuels: [petrol]
    years: { from: 2020, to: 2021 }
  - id: volkswagen-taigun
    name: Taigun
    fuels: [petrol]
    years: { from: 2021, to: null }
  - id: volkswagen-virtus
    name: Virtus
    fuels: [petrol]
    years: { from: 2022, to: null }
  - id: volkswagen-golf-gti
    name: Golf GTI
    aliases: [Golf]
    fuels: [petrol]
    years: { from: 2025, to: null }
  - id: volkswagen-tayron
    name: Tayron
    aliases: [Tayron R-Line]
    fuels: [petrol]
    years: { from: 2026, to: null }
