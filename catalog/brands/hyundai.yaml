order: 2
name: Hyundai
aliases: [Hundai, हुंडई, ह्युंडई]
serviceSearchTerm: Hyundai
helpline:
  number: 1800 102 4645
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
    - https://github.com/victor-rana/pro-test/blob/c436d0e598502f25eee8730b93c4788a2e45e48c/app/src/main/java/blackflame/com/zymepro/ui/breakdown/BreakdownActivity.java
    - https://github.com/EROS0820/TUTV_Frontend/blob/fe36a8878806842ae211e878c9a44f77b1d8f1da/app/src/main/java/com/backstagesupporters/fasttrack/ui/activity/RoadSideAssistanceActivity.java
    - https://github.com/bryanwilfredpinto-ui/sahayai/blob/b62279b8a53d17073b84e1c0860d58ffcd413ccb/chitti-4wheeler/backend/routes/wheels.py
serviceLocatorUrl: https://www.hyundai.com/in/en/click-to-buy/find-a-dealer-and-website
manualPortalUrl: https://www.hyundai.com/in/en/connect-to-service/hyundai-service/owners-manual
models:
  - id: hyundai-santro
    name: Santro
    aliases: [Santro Xing, Santro Zip, सैंट्रो]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 1998, to: 2022 }
  - id: hyundai-accent
    name: Accent
    aliases: [Accent Viva]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 1999, to: 2013 }
  - id: hyundai-sonata
    name: Sonata
    aliases: [Sonata Embera, Sonata Transform]
    fuels: [petrol, diesel]
    years: { from: 2001, to: 2015 }
  - id: hyundai-terracan
    name: Terracan
    fuels: [diesel]
    years: { from: 2003, to: 2007 }
  - id: hyundai-getz
    name: Getz
    aliases: [Getz Prime]
    fuels: [petrol, diesel]
    years: { from: 2004, to: 2010 }
  - id: hyundai-elantra
    name: Elantra
    fuels: [petrol, diesel]
    years: { from: 2004, to: 2022 }
  - id: hyundai-tucson
    name: Tucson
    fuels: [petrol, diesel]
    years: { from: 2005, to: 2025 }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/tucson-form-aug-2022-to-present.pdf
        note:
          en: Aug 2022 onwards
          hi: अगस्त 2022 से
        years: { from: 2022, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/tucsonSep2020-Aug2022.pdf
        note:
          en: Sep 2020 to Aug 2022
          hi: सितंबर 2020 से अगस्त 2022 तक
        years: { from: 2020, to: 2022 }
  - id: hyundai-verna
    name: Verna
    aliases: [Fluidic Verna, Verna Transform, वरना]
    fuels: [petrol, diesel]
    years: { from: 2006, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/verna-from-mar-2026-to-present.pdf
        note:
          en: Mar 2026 onwards
          hi: मार्च 2026 से
        years: { from: 2026, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/verna-from-mar-2023-to-mar-2026.pdf
        note:
          en: Mar 2023 to Mar 2026
          hi: मार्च 2023 से मार्च 2026 तक
        years: { from: 2023, to: 2026 }
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/vernafeb2019-mar2023.pdf
        note:
          en: Feb 2019 to Mar 2023
          hi: फ़रवरी 2019 से मार्च 2023 तक
        years: { from: 2019, to: 2023 }
  - id: hyundai-i10
    name: i10
    fuels: [petrol]
    years: { from: 2007, to: 2016 }
  - id: hyundai-i20
    name: i20
    aliases: [Elite i20, i20 Active, i20 N Line]
    fuels: [petrol, diesel]
    years: { from: 2008, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/i20-i20nline-from-oct-2023-to-present.pdf
        note:
          en: Oct 2023 onwards
          hi: अक्टूबर 2023 से
        years: { from: 2023, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/i20&i20nlinenov2020-Oct2023.pdf
        note:
          en: Nov 2020 to Oct 2023
          hi: नवंबर 2020 से अक्टूबर 2023 तक
        years: { from: 2020, to: 2023 }
  - id: hyundai-santa-fe
    name: Santa Fe
    fuels: [diesel]
    years: { from: 2010, to: 2017 }
  - id: hyundai-eon
    name: Eon
    fuels: [petrol]
    years: { from: 2011, to: 2019 }
  - id: hyundai-grand-i10
    name: Grand i10
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2013, to: 2021 }
  - id: hyundai-xcent
    name: Xcent
    aliases: [Xcent Prime]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2014, to: 2020 }
  - id: hyundai-creta
    name: Creta
    aliases: [Creta N Line, क्रेटा]
    fuels: [petrol, diesel]
    years: { from: 2015, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/creta-cretanline-jan-2024-to-present.pdf
        note:
          en: Jan 2024 onwards
          hi: जनवरी 2024 से
        years: { from: 2024, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/creta-sep2020-Jan2024.pdf
        note:
          en: Sep 2020 to Jan 2024
          hi: सितंबर 2020 से जनवरी 2024 तक
        years: { from: 2020, to: 2024 }
  - id: hyundai-venue
    name: Venue
    aliases: [Venue N Line, वेन्यू]
    fuels: [petrol, diesel]
    years: { from: 2019, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/venue-venue-n-line-nov-2025-to-present.pdf
        note:
          en: Nov 2025 onwards
          hi: नवंबर 2025 से
        years: { from: 2025, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/venue-from-june-2019-to-june-2022.pdf
        note:
          en: Jun 2019 to Jun 2022
          hi: जून 2019 से जून 2022 तक
        years: { from: 2019, to: 2022 }
  - id: hyundai-kona-electric
    name: Kona Electric
    aliases: [Kona, Kona EV]
    fuels: [ev]
    years: { from: 2019, to: 2024 }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/konaevJun2022-present.pdf
        note:
          en: Jun 2022 onwards
          hi: जून 2022 से
        years: { from: 2022, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
  - id: hyundai-grand-i10-nios
    name: Grand i10 Nios
    aliases: [Nios, i10 Nios]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2019, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/grand-i10-nios-from-jan-2026-to-present.pdf
        note:
          en: Jan 2026 onwards
          hi: जनवरी 2026 से
        years: { from: 2026, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/grandi10niosaug2023-present.pdf
        note:
          en: Aug 2023 to Dec 2025
          hi: अगस्त 2023 से दिसंबर 2025 तक
        years: { from: 2023, to: 2025 }
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/grandi10niosaug2019-aug2023.pdf
        note:
          en: Aug 2019 to Aug 2023
          hi: अगस्त 2019 से अगस्त 2023 तक
        years: { from: 2019, to: 2023 }
  - id: hyundai-aura
    name: Aura
    aliases: [ऑरा]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2020, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/aura-from-jan-2026-to-present.pdf
        note:
          en: Jan 2026 onwards
          hi: जनवरी 2026 से
        years: { from: 2026, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/auraaug2023-present.pdf
        note:
          en: Aug 2023 to Dec 2025
          hi: अगस्त 2023 से दिसंबर 2025 तक
        years: { from: 2023, to: 2025 }
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/auraJan2020-Jan2023.pdf
        note:
          en: Jan 2020 to Jan 2023
          hi: जनवरी 2020 से जनवरी 2023 तक
        years: { from: 2020, to: 2023 }
  - id: hyundai-alcazar
    name: Alcazar
    fuels: [petrol, diesel]
    years: { from: 2021, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/alcazar-from-june-2024-to-present.pdf
        note:
          en: Jun 2024 onwards
          hi: जून 2024 से
        years: { from: 2024, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/AlcazarMar2021June2024.pdf
        note:
          en: May 2021 to Jun 2024
          hi: मई 2021 से जून 2024 तक
        years: { from: 2021, to: 2024 }
  - id: hyundai-ioniq-5
    name: Ioniq 5
    fuels: [ev]
    years: { from: 2023, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/ioniqmay2026-present.pdf
        note:
          en: May 2026 onwards
          hi: मई 2026 से
        years: { from: 2026, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/ioniq5Oct2022-present.pdf
        note:
          en: Oct 2022 to Apr 2026
          hi: अक्टूबर 2022 से अप्रैल 2026 तक
        years: { from: 2022, to: 2026 }
  - id: hyundai-exter
    name: Exter
    aliases: [एक्सटर]
    fuels: [petrol]
    equipment: [cng]
    years: { from: 2023, to: null }
    manualLinks:
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2026/exter-from-mar-2026-to-present.pdf
        note:
          en: Mar 2026 onwards
          hi: मार्च 2026 से
        years: { from: 2026, to: null }
        source: https://github.com/Nishannt-X/Amazon_Bharat_build_2/blob/263661ad98085f2a1e78c1b15c614689f7894887/src/data/vehicle-physical-evidence.json
      - url: https://www.hyundai.com/content/dam/hyundai/in/en/data/connect-to-service/owners-manual/2025/exterjuly2023-present.pdf
        note:
          en: Jul 2023 to Mar 2026
          hi: जुलाई 2023 से मार्च 2026 तक
        years: { from: 2023, to: 2026 }
  - id: hyundai-creta-electric
    name: Creta Electric
    aliases: [Creta EV]
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: hyundai-bayon
    name: Bayon
    fuels: [petrol]
    years: { from: 2026, to: null }
