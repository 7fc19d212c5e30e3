order: 24
name: SsangYong
serviceSearchTerm: SsangYong
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: ssangyong-rexton
    name: Rexton
    aliases: [Mahindra Rexton]
    fuels: [diesel]
    years: { from: 2012, to: 2018 }
