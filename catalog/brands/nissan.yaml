order: 12
name: Nissan
aliases: [निसान]
serviceSearchTerm: Nissan
helpline:
  number: 1800 209 3456
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/victor-rana/pro-test/blob/c436d0e598502f25eee8730b93c4788a2e45e48c/app/src/main/java/blackflame/com/zymepro/ui/breakdown/BreakdownActivity.java
    - https://github.com/EROS0820/TUTV_Frontend/blob/fe36a8878806842ae211e878c9a44f77b1d8f1da/app/src/main/java/com/backstagesupporters/fasttrack/ui/activity/RoadSideAssistanceActivity.java
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: nissan-x-trail
    name: X-Trail
    aliases: [XTrail]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2004, to: null }
  - id: nissan-teana
    name: Teana
    fuels: [petrol]
    years: { from: 2007, to: 2014 }
  - id: nissan-micra
    name: Micra
    aliases: [Micra Active]
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2020 }
  - id: nissan-sunny
    name: Sunny
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2020 }
  - id: nissan-evalia
    name: Evalia
    fuels: [diesel]
    years: { from: 2012, to: 2015 }
  - id: nissan-terrano
    name: Terrano
    fuels: [petrol, diesel]
    years: { from: 2013, to: 2020 }
  - id: nissan-kicks
    name: Kicks
    fuels: [petrol, diesel]
    years: { from: 2019, to: 2023 }
  - id: nissan-magnite
    name: Magnite
    aliases: [मैग्नाइट]
    fuels: [petrol]
    years: { from: 2020, to: null }
  - id: nissan-gravite
    name: Gravite
    fuels: [petrol]
    years: { from: 2026, to: null }
  - id: nissan-tekton
    name: Tekton
    fuels: [petrol]
    years: { from: 2026, to: null }
