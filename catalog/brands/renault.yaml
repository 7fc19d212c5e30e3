order: 11
name: Renault
aliases: [रेनो]
serviceSearchTerm: Renault
helpline:
  number: 1800 315 4444
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
serviceLocatorUrl: https://www.renault.co.in/find-a-dealer.html
manualPortalUrl: null
models:
  - id: renault-fluence
    name: Fluence
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2017 }
  - id: renault-koleos
    name: Koleos
    fuels: [diesel]
    years: { from: 2011, to: 2017 }
  - id: renault-pulse
    name: Pulse
    fuels: [petrol, diesel]
    years: { from: 2012, to: 2017 }
  - id: renault-scala
    name: Scala
    fuels: [petrol, diesel]
    years: { from: 2012, to: 2017 }
  - id: renault-duster
    name: Duster
    aliases: [डस्टर]
    fuels: [petrol, diesel]
    equipment: [hybrid]
    years: { from: 2012, to: null }
  - id: renault-lodgy
    name: Lodgy
    fuels: [diesel]
    years: { from: 2015, to: 2020 }
  - id: renault-kwid
    name: Kwid
    aliases: [Kwid Climber, क्विड]
    fuels: [petrol]
    years: { from: 2015, to: null }
  - id: renault-captur
    name: Captur
    fuels: [petrol, diesel]
    years: { from: 2017, to: 2020 }
  - id: renault-triber
    name: Triber
    aliases: [ट्राइबर]
    fuels: [petrol]
    years: { from: 2019, to: null }
  - id: renault-kiger
    name: Kiger
    fuels: [petrol]
    years: { from: 2021, to: null }
