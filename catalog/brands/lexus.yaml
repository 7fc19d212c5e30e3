order: 31
name: Lexus
serviceSearchTerm: Lexus
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: lexus-es
    name: ES
    aliases: [ES 300h]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2017, to: null }
  - id: lexus-rx
    name: RX
    aliases: [RX 350h, RX 450h]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2017, to: null }
  - id: lexus-lx
    name: LX
    aliases: [LX 500d, LX 570]
    fuels: [petrol, diesel]
    years: { from: 2017, to: null }
  - id: lexus-nx
    name: NX
    aliases: [NX 300h, NX 350h]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2018, to: null }
  - id: lexus-lm
    name: LM
    aliases: [LM 350h]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2024, to: null }
