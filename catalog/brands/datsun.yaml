order: 20
name: Datsun
aliases: [डैटसन]
serviceSearchTerm: Datsun
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: datsun-go
    name: GO
    fuels: [petrol]
    years: { from: 2014, to: 2022 }
  - id: datsun-go-plus
    name: GO Plus
    aliases: [GO+]
    fuels: [petrol]
    years: { from: 2015, to: 2022 }
  - id: datsun-redi-go
    name: redi-GO
    aliases: [RediGO]
    fuels: [petrol]
    years: { from: 2016, to: 2022 }
