order: 33
name: Porsche
serviceSearchTerm: Porsche
helpline: null
serviceLocatorUrl: null
manualPortalUrl: null
models:
  - id: porsche-911
    name: '911'
    aliases: [Carrera]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2004, to: null }
  - id: porsche-cayenne
    name: Cayenne
    aliases: [Cayenne Coupe]
    fuels: [petrol, diesel]
    equipment: [hybrid]
    years: { from: 2004, to: null }
  - id: porsche-panamera
    name: Panamera
    fuels: [petrol, diesel]
    equipment: [hybrid]
    years: { from: 2009, to: null }
  - id: porsche-macan
    name: Macan
    aliases: [Macan Electric]
    fuels: [petrol, diesel, ev]
    years: { from: 2014, to: null }
  - id: porsche-taycan
    name: Taycan
    fuels: [ev]
    years: { from: 2021, to: null }
