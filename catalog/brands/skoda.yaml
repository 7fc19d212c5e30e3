order: 9
name: Skoda
aliases: [स्कोडा]
serviceSearchTerm: Skoda
helpline:
  number: 1800 209 4646
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/victor-rana/pro-test/blob/c436d0e598502f25eee8730b93c4788a2e45e48c/app/src/main/java/blackflame/com/zymepro/ui/breakdown/BreakdownActivity.java
serviceLocatorUrl: https://dealers.skoda-auto.co.in/
manualPortalUrl: https://www.skoda-auto.co.in/apps/manuals/Models
models:
  - id: skoda-octavia
    name: Octavia
    aliases: [Octavia RS, Octavia Combi]
    fuels: [petrol, diesel]
    years: { from: 2001, to: null }
  - id: skoda-superb
    name: Superb
    fuels: [petrol, diesel]
    years: { from: 2004, to: 2025 }
  - id: skoda-laura
    name: Laura
    fuels: [petrol, diesel]
    years: { from: 2005, to: 2013 }
  - id: skoda-fabia
    name: Fabia
    fuels: [petrol, diesel]
    years: { from: 2008, to: 2013 }
  - id: skoda-yeti
    name: Yeti
    fuels: [diesel]
    years: { from: 2010, to: 2017 }
  - id: skoda-rapid
    name: Rapid
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2021 }
  - id: skoda-kodiaq
    name: Kodiaq
    fuels: [petrol, diesel]
    years: { from: 2017, to: null }
  - id: skoda-karoq
    name: Karoq
    fuels: [petrol]
    years: { from: 2020, to: 2021 }
  - id: skoda-kushaq
    name: Kushaq
    fuels: [petrol]
    years: { from: 2021, to: null }
  - id: skoda-slavia
    name: Slavia
    fuels: [petrol]
    years: { from: 2022, to: null }
  - id: skoda-kylaq
    name: Kylaq
    fuels: [petrol]
    years: { from: 2024, to: null }
