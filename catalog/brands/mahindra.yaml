order: 4
name: Mahindra
aliases: [महिंद्रा]
serviceSearchTerm: Mahindra
helpline:
  number: 1800 102 7006
  kind: roadside
  sources:
    - https://github.com/shubhh00/DashLens/blob/3108c4a6993736eedac4d517ec3e34f49b8af5dc/server/app/manual/helplines.py
serviceLocatorUrl: https://auto.mahindra.com/dealer-locator
manualPortalUrl: https://mvault.mahindra.com/owners_manual
models:
  - id: mahindra-marshal
    name: Marshal
    fuels: [diesel]
    years: { from: 1996, to: 2006 }
  - id: mahindra-bolero
    name: Bolero
    aliases: [Bolero Power Plus, बोलेरो]
    fuels: [diesel]
    years: { from: 2000, to: null }
  - id: mahindra-bolero-camper
    name: Bolero Camper
    fuels: [diesel]
    years: { from: 2002, to: null }
  - id: mahindra-bolero-pik-up
    name: Bolero Pik-Up
    aliases: [Bolero Pickup, Bolero Maxx Pik-Up]
    fuels: [diesel]
    equipment: [cng]
    years: { from: 2003, to: null }
  - id: mahindra-scorpio
    name: Scorpio
    aliases: [Scorpio Getaway, स्कॉर्पियो]
    fuels: [petrol, diesel]
    equipment: [mild-hybrid]
    years: { from: 2002, to: 2022 }
  - id: mahindra-logan
    name: Logan
    aliases: [Mahindra Renault Logan, Renault Logan]
    fuels: [petrol, diesel]
    years: { from: 2007, to: 2011 }
  - id: mahindra-xylo
    name: Xylo
    fuels: [diesel]
    years: { from: 2009, to: 2019 }
  - id: mahindra-thar
    name: Thar
    aliases: [थार]
    fuels: [petrol, diesel]
    years: { from: 2010, to: null }
  - id: mahindra-verito
    name: Verito
    aliases: [Verito Vibe]
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2020 }
  - id: mahindra-xuv500
    name: XUV500
    aliases: [XUV 500]
    fuels: [petrol, diesel]
    years: { from: 2011, to: 2021 }
  - id: mahindra-quanto
    name: Quanto
    fuels: [diesel]
    years: { from: 2012, to: 2016 }
  - id: mahindra-e2o
    name: e2o
    aliases: [e2o Plus, Reva e2o]
    fuels: [ev]
    years: { from: 2013, to: 2019 }
  - id: mahindra-tuv300
    name: TUV300
    aliases: [TUV 300, TUV300 Plus]
    fuels: [diesel]
    years: { from: 2015, to: 2020 }
  - id: mahindra-kuv100
    name: KUV100
    aliases: [KUV 100, KUV100 NXT]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2016, to: 2023 }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/2025/08/26/Owners-Manuals/KUV100/owners-manual-KUV100.html
  - id: mahindra-nuvosport
    name: NuvoSport
    fuels: [diesel]
    years: { from: 2016, to: 2020 }
  - id: mahindra-everito
    name: eVerito
    aliases: [Verito Electric]
    fuels: [ev]
    years: { from: 2016, to: 2023 }
  - id: mahindra-marazzo
    name: Marazzo
    fuels: [diesel]
    years: { from: 2018, to: null }
  - id: mahindra-alturas-g4
    name: Alturas G4
    aliases: [Alturas]
    fuels: [diesel]
    years: { from: 2018, to: 2022 }
  - id: mahindra-xuv300
    name: XUV300
    aliases: [XUV 300]
    fuels: [petrol, diesel]
    years: { from: 2019, to: 2024 }
  - id: mahindra-bolero-neo
    name: Bolero Neo
    aliases: [Bolero Neo Plus]
    fuels: [diesel]
    years: { from: 2021, to: null }
  - id: mahindra-xuv700
    name: XUV700
    aliases: [XUV 700]
    fuels: [petrol, diesel]
    years: { from: 2021, to: 2026 }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/2025/08/26/Owners-Manuals/XUV700/XUV700-Owners-Manual.html
        source: https://github.com/shubhh00/DashLens/blob/9ca499907133009e5d823fd6d1a0d0b136958b54/server/cache/mahindra_xuv700.json
  - id: mahindra-scorpio-n
    name: Scorpio-N
    aliases: [ScorpioN, स्कॉर्पियो एन]
    fuels: [petrol, diesel]
    years: { from: 2022, to: null }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/2025/08/26/Owners-Manuals/Scorpio-N/Scorpio-N-Owners-Manual.html
  - id: mahindra-scorpio-classic
    name: Scorpio Classic
    aliases: [स्कॉर्पियो क्लासिक]
    fuels: [diesel]
    years: { from: 2022, to: null }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/Owner%27s-Manual/Scorpio%20Classic_HTML_01Sep2026/file3Dc405Busers5Bs054995Bdesktop5B-scorpioclassic-om.ditamap.html
        note:
          en: Aug 2026 edition
          hi: अगस्त 2026 एडिशन
  - id: mahindra-xuv400
    name: XUV400
    aliases: [XUV 400, XUV400 EV]
    fuels: [ev]
    years: { from: 2023, to: null }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/2025/08/26/Owners-Manuals/XUV400/xuv400-owners-manual.html
  - id: mahindra-xuv-3xo
    name: XUV 3XO
    aliases: [3XO, XUV3XO]
    fuels: [petrol, diesel]
    years: { from: 2024, to: null }
  - id: mahindra-thar-roxx
    name: Thar Roxx
    aliases: [Roxx, Thar 5-door]
    fuels: [petrol, diesel]
    years: { from: 2024, to: null }
  - id: mahindra-be-6
    name: BE 6
    aliases: [BE6, BE 6e]
    fuels: [ev]
    years: { from: 2025, to: null }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/Owner%27s-Manual/BE%206%20SPORTEQ_HTML_17AUG2026/file3Dc405Busers5B500103205Bdownloads5Bm114-be6ns-vehiclemanual.ditamap.html
        note:
          en: BE 6 SPORTEQ, Aug 2026 edition
          hi: BE 6 SPORTEQ, अगस्त 2026 एडिशन
  - id: mahindra-xev-9e
    name: XEV 9e
    aliases: [XEV9e]
    fuels: [ev]
    years: { from: 2025, to: null }
  - id: mahindra-xev-9s
    name: XEV 9S
    aliases: [XEV9S]
    fuels: [ev]
    years: { from: 2025, to: null }
    manualLinks:
      - url: https://mvault-cloudfront.mahindra.com/Owner%27s-Manual/XEV%209S%20HTML%2013MAY2026/file3D0000794814.html
        note:
          en: May 2026 edition
          hi: मई 2026 एडिशन
  - id: mahindra-xuv-7xo
    name: XUV 7XO
    aliases: [7XO, XUV7XO]
    fuels: [petrol, diesel]
    years: { from: 2026, to: null }
  - id: mahindra-xuv-3xo-ev
    name: XUV 3XO EV
    aliases: [3XO EV]
    fuels: [ev]
    years: { from: 2026, to: null }
