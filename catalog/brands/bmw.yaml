order: 26
name: BMW
aliases: [बीएमडब्ल्यू]
serviceSearchTerm: BMW
helpline:
  number: 1800 102 2269
  kind: customer-care
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/ETS-Android5/Velcare/blob/4ab5c0d0a52986f10ed434398d051454639efa73/app/src/main/java/com/prembros/symptomator/phonecall.java
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: bmw-3-series
    name: 3 Series
    aliases: [320d, 330i, 330Li, M340i, 3 Series GT, 3 Series Gran Limousine]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2006, to: null }
  - id: bmw-5-series
    name: 5 Series
    aliases: [520d, 530d, 530Li]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2006, to: null }
  - id: bmw-7-series
    name: 7 Series
    aliases: [730Ld, 740Li]
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2006, to: null }
  - id: bmw-6-series
    name: 6 Series
    aliases: [6 Series GT]
    fuels: [petrol, diesel]
    years: { from: 2007, to: 2024 }
  - id: bmw-x3
    name: X3
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2007, to: null }
  - id: bmw-x5
    name: X5
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2007, to: null }
  - id: bmw-x6
    name: X6
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2023 }
  - id: bmw-z4
    name: Z4
    fuels: [petrol]
    years: { from: 2009, to: null }
  - id: bmw-x1
    name: X1
    fuels: [petrol, diesel]
    years: { from: 2010, to: null }
  - id: bmw-1-series
    name: 1 Series
    aliases: [118d]
    fuels: [petrol, diesel]
    years: { from: 2013, to: 2017 }
  - id: bmw-x4
    name: X4
    fuels: [petrol, diesel]
    years: { from: 2019, to: 2025 }
  - id: bmw-x7
    name: X7
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2019, to: null }
  - id: bmw-2-series
    name: 2 Series
    aliases: [2 Series Gran Coupe]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2020, to: null }
  - id: bmw-ix
    name: iX
    fuels: [ev]
    years: { from: 2021, to: null }
  - id: bmw-i4
    name: i4
    fuels: [ev]
    years: { from: 2022, to: null }
  - id: bmw-i7
    name: i7
    fuels: [ev]
    years: { from: 2023, to: null }
  - id: bmw-ix1
    name: iX1
    aliases: [iX1 LWB]
    fuels: [ev]
    years: { from: 2023, to: null }
  - id: bmw-i5
    name: i5
    fuels: [ev]
    years: { from: 2024, to: null }
