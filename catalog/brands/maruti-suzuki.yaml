order: 1
name: Maruti Suzuki
aliases: [Maruti, Suzuki, Nexa, मारुति, सुज़ुकी]
serviceSearchTerm: Maruti
helpline:
  number: 1800 102 1800
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/victor-rana/pro-test/blob/c436d0e598502f25eee8730b93c4788a2e45e48c/app/src/main/java/blackflame/com/zymepro/ui/breakdown/BreakdownActivity.java
    - https://github.com/EROS0820/TUTV_Frontend/blob/fe36a8878806842ae211e878c9a44f77b1d8f1da/app/src/main/java/com/backstagesupporters/fasttrack/ui/activity/RoadSideAssistanceActivity.java
    - https://github.com/bryanwilfredpinto-ui/sahayai/blob/b62279b8a53d17073b84e1c0860d58ffcd413ccb/chitti-4wheeler/backend/routes/wheels.py
serviceLocatorUrl: https://www.marutisuzuki.com/dealer-showrooms
manualPortalUrl: https://www.marutisuzuki.com/arena/car-manuals
models:
  - id: maruti-suzuki-800
    name: '800'
    aliases: [Maruti 800, M800]
    fuels: [petrol]
    years: { from: 1983, to: 2014 }
  - id: maruti-suzuki-omni
    name: Omni
    aliases: [Maruti Van, ओमनी]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 1984, to: 2019 }
  - id: maruti-suzuki-gypsy
    name: Gypsy
    aliases: [Gypsy King]
    fuels: [petrol]
    years: { from: 1985, to: 2019 }
  - id: maruti-suzuki-zen
    name: Zen
    fuels: [petrol, diesel]
    years: { from: 1993, to: 2006 }
  - id: maruti-suzuki-esteem
    name: Esteem
    fuels: [petrol, diesel]
    years: { from: 1994, to: 2008 }
  - id: maruti-suzuki-alto
    name: Alto
    aliases: [ऑल्टो]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2000, to: 2012 }
  - id: maruti-suzuki-alto-800
    name: Alto 800
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2012, to: 2023 }
  - id: maruti-suzuki-alto-k10
    name: Alto K10
    aliases: [K10, Tour H1, ऑल्टो K10]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2010, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/alto-k10/manuals/Alto_99011M53T09-74W.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_altok10.json
  - id: maruti-suzuki-wagon-r
    name: Wagon R
    aliases: [WagonR, Wagon R Stingray, Stingray, Tour H3, वैगन आर]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 1999, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/wagonr/manuals/WagonR-99011M69R13-74W.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_wagonr.json
  - id: maruti-suzuki-versa
    name: Versa
    fuels: [petrol]
    years: { from: 2001, to: 2010 }
  - id: maruti-suzuki-swift
    name: Swift
    aliases: [स्विफ्ट]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2005, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/swift/manuals/Swift_99011M75T08-74W.pdf
        note:
          en: 2024 onwards
          hi: 2024 से
        years: { from: 2024, to: null }
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_swift.json
  - id: maruti-suzuki-zen-estilo
    name: Zen Estilo
    aliases: [Estilo]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2006, to: 2013 }
  - id: maruti-suzuki-sx4
    name: SX4
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2007, to: 2014 }
  - id: maruti-suzuki-dzire
    name: Dzire
    aliases: [Swift Dzire, Dzire Tour, Tour S, Desire, डिज़ायर]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2008, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/dzire/manuals/Dzire-99011M55U06-74W.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_dzire.json
  - id: maruti-suzuki-a-star
    name: A-Star
    aliases: [AStar]
    fuels: [petrol]
    years: { from: 2008, to: 2014 }
  - id: maruti-suzuki-ritz
    name: Ritz
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2017 }
  - id: maruti-suzuki-eeco
    name: Eeco
    aliases: [Tour V, ईको]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2010, to: null }
  - id: maruti-suzuki-kizashi
    name: Kizashi
    fuels: [petrol]
    years: { from: 2011, to: 2014 }
  - id: maruti-suzuki-ertiga
    name: Ertiga
    aliases: [Tour M, अर्टिगा]
    fuels: [petrol, diesel]
    equipment: [cng, mild-hybrid]
    years: { from: 2012, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/ertiga/manuals/ERTIGA_99011M75UD1-74E.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_ertiga.json
  - id: maruti-suzuki-celerio
    name: Celerio
    aliases: [Celerio X, Tour H2, सेलेरियो]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2014, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/celerio/manuals/CELERIO_99011M81R09-74W.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_celerio.json
  - id: maruti-suzuki-ciaz
    name: Ciaz
    aliases: [सियाज़]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2014, to: 2025 }
  - id: maruti-suzuki-s-cross
    name: S-Cross
    aliases: [SCross, SX4 S-Cross]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2015, to: 2022 }
  - id: maruti-suzuki-baleno
    name: Baleno
    aliases: [Baleno RS, Baleno Altura, बलेनो]
    fuels: [petrol, diesel]
    equipment: [cng, mild-hybrid]
    years: { from: 1999, to: null }
    manualLinks:
      - url: https://www.nexaexperience.com/content/dam/msil/nexa/in/en/assets/cars/newbaleno/car-manuals/Baleno_99011M55T12-74W.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_baleno.json
  - id: maruti-suzuki-vitara-brezza
    name: Vitara Brezza
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2016, to: 2022 }
  - id: maruti-suzuki-ignis
    name: Ignis
    aliases: [इग्निस]
    fuels: [petrol, diesel]
    years: { from: 2017, to: 2026 }
  - id: maruti-suzuki-xl6
    name: XL6
    fuels: [petrol]
    equipment: [cng, mild-hybrid]
    years: { from: 2019, to: null }
  - id: maruti-suzuki-s-presso
    name: S-Presso
    aliases: [SPresso]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2019, to: null }
  - id: maruti-suzuki-brezza
    name: Brezza
    aliases: [ब्रेज़ा]
    fuels: [petrol]
    equipment: [cng, mild-hybrid]
    years: { from: 2022, to: null }
    manualLinks:
      - url: https://www.marutisuzuki.com/content/dam/msil/arena/in/en/assets/cars/brezza/manuals/Brezza_Petrol.pdf
        note:
          en: Petrol
          hi: पेट्रोल
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_brezza.json
  - id: maruti-suzuki-grand-vitara
    name: Grand Vitara
    aliases: [Grand Vitara XL-7, ग्रैंड विटारा]
    fuels: [petrol]
    equipment: [cng, hybrid, mild-hybrid]
    years: { from: 2003, to: null }
    manualLinks:
      - url: https://www.nexaexperience.com/content/dam/msil/nexa/in/en/assets/cars/grand-vitara/sigma/documents/Grand%20Vitara%20New%20Manual.pdf
        source: https://github.com/shubhh00/DashLens/blob/3affad5b798e44c806ec377b0a0c1d3d3b02d8bf/server/cache/maruti_grandvitara.json
  - id: maruti-suzuki-fronx
    name: Fronx
    aliases: [फ्रॉन्क्स]
    fuels: [petrol]
    equipment: [cng, mild-hybrid]
    years: { from: 2023, to: null }
  - id: maruti-suzuki-jimny
    name: Jimny
    aliases: [जिम्नी]
    fuels: [petrol]
    years: { from: 2023, to: null }
  - id: maruti-suzuki-invicto
    name: Invicto
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2023, to: null }
  - id: maruti-suzuki-victoris
    name: Victoris
    fuels: [petrol]
    equipment: [cng, hybrid, mild-hybrid]
    years: { from: 2025, to: null }
  - id: maruti-suzuki-e-vitara
    name: e Vitara
    aliases: [eVitara]
    fuels: [ev]
    years: { from: 2026, to: null }
