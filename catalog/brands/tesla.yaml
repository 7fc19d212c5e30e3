order: 36
name: Tesla
serviceSearchTerm: Tesla
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: tesla-model-y
    name: Model Y
    fuels: [ev]
    years: { from: 2025, to: null }
