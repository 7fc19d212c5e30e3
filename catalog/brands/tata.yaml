order: 3
name: Tata
aliases: [Tata Motors, टाटा]
serviceSearchTerm: Tata
helpline:
  number: 1800 209 8282
  kind: roadside
  sources:
    - https://cars.tatamotors.com/service/service-products/24-x-7-on-road-assistance
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/bryanwilfredpinto-ui/sahayai/blob/b62279b8a53d17073b84e1c0860d58ffcd413ccb/chitti-4wheeler/backend/routes/wheels.py
serviceLocatorUrl: https://dealer-locator.cars.tatamotors.com/
manualPortalUrl: https://cars.tatamotors.com/service/owners/owners-manual
evManualPortalUrl: https://ev.tata.cars/support.html
models:
  - id: tata-sumo
    name: Sumo
    aliases: [Sumo Gold, Sumo Victa, Spacio]
    fuels: [petrol, diesel]
    years: { from: 1994, to: 2019 }
  - id: tata-indica
    name: Indica
    aliases: [Indica V2, Indica eV2, Indica Xeta, इंडिका]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 1998, to: 2018 }
  - id: tata-safari
    name: Safari
    aliases: [Safari Dicor, सफ़ारी]
    fuels: [petrol, diesel]
    years: { from: 1998, to: null }
  - id: tata-indigo
    name: Indigo
    aliases: [Indigo CS, Indigo eCS, Indigo Marina, Indigo XL]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2002, to: 2018 }
  - id: tata-indica-vista
    name: Indica Vista
    aliases: [Vista]
    fuels: [petrol, diesel]
    years: { from: 2008, to: 2015 }
  - id: tata-sumo-grande
    name: Sumo Grande
    aliases: [Grande, Movus]
    fuels: [diesel]
    years: { from: 2008, to: 2016 }
  - id: tata-manza
    name: Manza
    aliases: [Indigo Manza]
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2015 }
  - id: tata-nano
    name: Nano
    aliases: [GenX Nano, Nano Twist, नैनो]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2009, to: 2018 }
  - id: tata-xenon
    name: Xenon
    aliases: [Xenon XT]
    fuels: [diesel]
    years: { from: 2009, to: 2018 }
  - id: tata-aria
    name: Aria
    fuels: [diesel]
    years: { from: 2010, to: 2017 }
  - id: tata-venture
    name: Venture
    fuels: [diesel]
    years: { from: 2010, to: 2017 }
  - id: tata-safari-storme
    name: Safari Storme
    aliases: [Storme]
    fuels: [diesel]
    years: { from: 2012, to: 2019 }
  - id: tata-zest
    name: Zest
    fuels: [petrol, diesel]
    years: { from: 2014, to: 2019 }
  - id: tata-bolt
    name: Bolt
    fuels: [petrol, diesel]
    years: { from: 2015, to: 2019 }
  - id: tata-tiago
    name: Tiago
    aliases: [Tiago NRG, Tiago JTP, Tiago iCNG, टियागो]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2016, to: null }
  - id: tata-hexa
    name: Hexa
    fuels: [diesel]
    years: { from: 2017, to: 2020 }
  - id: tata-tigor
    name: Tigor
    aliases: [Tigor JTP, Tigor iCNG, टिगोर]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2017, to: null }
  - id: tata-nexon
    name: Nexon
    aliases: [Nexon iCNG, नेक्सन]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2017, to: null }
  - id: tata-harrier
    name: Harrier
    aliases: [हैरियर]
    fuels: [petrol, diesel]
    years: { from: 2019, to: null }
  - id: tata-tigor-ev
    name: Tigor EV
    aliases: [Xpres-T EV]
    fuels: [ev]
    years: { from: 2019, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/tigor-ev/tigor-owners-manual.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-altroz
    name: Altroz
    aliases: [Altroz Racer, Altroz iCNG, अल्ट्रोज़]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2020, to: null }
  - id: tata-nexon-ev
    name: Nexon EV
    aliases: [Nexon.ev, Nexon EV Max, Nexon EV Prime, नेक्सन ईवी]
    fuels: [ev]
    years: { from: 2020, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/nexon-ev/nexon-ev-new-owners-manual.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-punch
    name: Punch
    aliases: [Punch iCNG, पंच]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2021, to: null }
  - id: tata-tiago-ev
    name: Tiago EV
    aliases: [Tiago.ev, टियागो ईवी]
    fuels: [ev]
    years: { from: 2022, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/tiago-ev/tiago-ev-mce-2.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-punch-ev
    name: Punch EV
    aliases: [Punch.ev, पंच ईवी]
    fuels: [ev]
    years: { from: 2024, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/punch-ev/april/punch-ev-mce-rev00-07-04-26.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-curvv
    name: Curvv
    fuels: [petrol, diesel]
    years: { from: 2024, to: null }
  - id: tata-curvv-ev
    name: Curvv EV
    aliases: [Curvv.ev]
    fuels: [ev]
    years: { from: 2024, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/curvv-ev/curvv-ev-owners-manual.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-harrier-ev
    name: Harrier EV
    aliases: [Harrier.ev]
    fuels: [ev]
    years: { from: 2025, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/harrier-ev-onwers-manual.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-sierra
    name: Sierra
    fuels: [petrol, diesel]
    years: { from: 2025, to: null }
  - id: tata-sierra-ev
    name: Sierra EV
    aliases: [Sierra.ev]
    fuels: [ev]
    years: { from: 2026, to: null }
    manualLinks:
      - url: https://ev.tata.cars/content/dam/tml/ev/pdf/owners-manual/sierra-ev/sierra-ev.pdf
        source: https://github.com/voltu-energy/india-ev-battery-warranty/blob/361e025fc26532e0344cb423c589e67489fa0b3e/data/sources.csv
  - id: tata-aeris
    name: Aeris
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2026, to: null }
