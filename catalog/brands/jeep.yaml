order: 14
name: Jeep
aliases: [जीप]
serviceSearchTerm: Jeep
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: jeep-wrangler
    name: Wrangler
    fuels: [petrol, diesel]
    years: { from: 2016, to: null }
  - id: jeep-grand-cherokee
    name: Grand Cherokee
    fuels: [petrol, diesel]
    years: { from: 2016, to: null }
  - id: jeep-compass
    name: Compass
    aliases: [Compass Trailhawk]
    fuels: [petrol, diesel]
    years: { from: 2017, to: null }
  - id: jeep-meridian
    name: Meridian
    fuels: [diesel]
    years: { from: 2022, to: null }
