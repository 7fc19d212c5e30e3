order: 16
name: Isuzu
serviceSearchTerm: Isuzu
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: isuzu-mu-7
    name: MU-7
    aliases: [MU7]
    fuels: [diesel]
    years: { from: 2013, to: 2017 }
  - id: isuzu-d-max
    name: D-Max
    aliases: [V-Cross, D-Max V-Cross, Hi-Lander, S-Cab]
    fuels: [diesel]
    years: { from: 2013, to: null }
  - id: isuzu-mu-x
    name: MU-X
    aliases: [MUX]
    fuels: [diesel]
    years: { from: 2017, to: null }
