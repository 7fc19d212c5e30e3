order: 27
name: Audi
aliases: [ऑडी]
serviceSearchTerm: Audi
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: audi-a6
    name: A6
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2007, to: null }
  - id: audi-a8
    name: A8
    aliases: [A8 L]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2007, to: null }
  - id: audi-q7
    name: Q7
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2007, to: null }
  - id: audi-a4
    name: A4
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2008, to: null }
  - id: audi-q5
    name: Q5
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2009, to: null }
  - id: audi-q3
    name: Q3
    aliases: [Q3 Sportback]
    fuels: [petrol, diesel]
    years: { from: 2012, to: null }
  - id: audi-a3
    name: A3
    aliases: [A3 Cabriolet]
    fuels: [petrol, diesel]
    years: { from: 2014, to: 2020 }
  - id: audi-a5
    name: A5
    aliases: [S5 Sportback]
    fuels: [petrol, diesel]
    years: { from: 2017, to: 2025 }
  - id: audi-q2
    name: Q2
    fuels: [petrol]
    years: { from: 2020, to: 2022 }
  - id: audi-q8
    name: Q8
    fuels: [petrol]
    equipment: [mild-hybrid]
    years: { from: 2020, to: null }
  - id: audi-e-tron
    name: e-tron
    aliases: [Q8 e-tron, e-tron Sportback]
    fuels: [ev]
    years: { from: 2021, to: null }
  - id: audi-e-tron-gt
    name: e-tron GT
    aliases: [RS e-tron GT]
    fuels: [ev]
    years: { from: 2021, to: null }
