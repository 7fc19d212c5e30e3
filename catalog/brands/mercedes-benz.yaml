order: 25
name: Mercedes-Benz
aliases: [Mercedes, Benz, Merc, मर्सिडीज़]
serviceSearchTerm: Mercedes
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: mercedes-benz-e-class
    name: E-Class
    aliases: [E 200, E 220d, E 350d]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 1995, to: null }
  - id: mercedes-benz-s-class
    name: S-Class
    aliases: [S 350d, S 450, Maybach S-Class]
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2000, to: null }
  - id: mercedes-benz-c-class
    name: C-Class
    aliases: [C 200, C 220d]
    fuels: [petrol, diesel]
    equipment: [hybrid, mild-hybrid]
    years: { from: 2001, to: null }
  - id: mercedes-benz-m-class
    name: M-Class
    aliases: [ML, ML 250, ML 350]
    fuels: [petrol, diesel]
    years: { from: 2002, to: 2015 }
  - id: mercedes-benz-cls
    name: CLS
    aliases: [CLS-Class]
    fuels: [petrol, diesel]
    years: { from: 2006, to: 2021 }
  - id: mercedes-benz-gl-class
    name: GL-Class
    aliases: [GL, GL 350]
    fuels: [petrol, diesel]
    years: { from: 2010, to: 2016 }
  - id: mercedes-benz-g-class
    name: G-Class
    aliases: [G-Wagon, G 63, G 580]
    fuels: [petrol, diesel, ev]
    equipment: [mild-hybrid]
    years: { from: 2011, to: null }
  - id: mercedes-benz-b-class
    name: B-Class
    aliases: [B 180]
    fuels: [petrol, diesel]
    years: { from: 2012, to: 2019 }
  - id: mercedes-benz-a-class
    name: A-Class
    aliases: [A-Class Limousine, A 180, A 200]
    fuels: [petrol, diesel]
    years: { from: 2013, to: null }
  - id: mercedes-benz-gla
    name: GLA
    aliases: [GLA-Class]
    fuels: [petrol, diesel]
    years: { from: 2014, to: null }
  - id: mercedes-benz-cla
    name: CLA
    aliases: [CLA-Class]
    fuels: [petrol, diesel]
    years: { from: 2015, to: 2020 }
  - id: mercedes-benz-gle
    name: GLE
    aliases: [GLE Coupe]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2015, to: null }
  - id: mercedes-benz-glc
    name: GLC
    aliases: [GLC Coupe]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2016, to: null }
  - id: mercedes-benz-gls
    name: GLS
    aliases: [Maybach GLS]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2016, to: null }
  - id: mercedes-benz-v-class
    name: V-Class
    fuels: [diesel]
    years: { from: 2019, to: 2022 }
  - id: mercedes-benz-eqc
    name: EQC
    fuels: [ev]
    years: { from: 2020, to: 2023 }
  - id: mercedes-benz-glb
    name: GLB
    fuels: [petrol, diesel]
    years: { from: 2022, to: 2025 }
  - id: mercedes-benz-eqb
    name: EQB
    fuels: [ev]
    years: { from: 2022, to: null }
  - id: mercedes-benz-eqs
    name: EQS
    aliases: [EQS 580]
    fuels: [ev]
    years: { from: 2022, to: null }
  - id: mercedes-benz-eqe-suv
    name: EQE SUV
    aliases: [EQE]
    fuels: [ev]
    years: { from: 2023, to: null }
  - id: mercedes-benz-eqs-suv
    name: EQS SUV
    fuels: [ev]
    years: { from: 2024, to: null }
  - id: mercedes-benz-eqa
    name: EQA
    fuels: [ev]
    years: { from: 2024, to: null }
