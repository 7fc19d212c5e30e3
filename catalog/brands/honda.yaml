order: 7
name: Honda
aliases: [होंडा]
serviceSearchTerm: Honda
helpline:
  number: 1800 113 121
  kind: customer-care
  sources:
    - https://github.com/bryanwilfredpinto-ui/sahayai/blob/b62279b8a53d17073b84e1c0860d58ffcd413ccb/chitti-4wheeler/backend/routes/wheels.py
serviceLocatorUrl: https://www.hondacarindia.com/dealer-locator
manualPortalUrl: https://www.hondacarindia.com/ownersmanual
models:
  - id: honda-city
    name: City
    aliases: [City ZX, City e:HEV, City Hybrid, सिटी]
    fuels: [petrol, diesel]
    equipment: [hybrid]
    years: { from: 1998, to: null }
    manualLinks:
      - url: https://www.hondacarindia.com/ownersmanual/webom/eng/city%20-%205th%20generation/city%205th%20generation%20-%202022.pdf
        note:
          en: 5th generation, 2022 edition
          hi: 5वीं जनरेशन, 2022 एडिशन
      - url: https://www.hondacarindia.com/ownersmanual/webom/eng/cityehev/new-city-ehev-2022.pdf
        note:
          en: City e:HEV hybrid, 2022 edition
          hi: City e:HEV हाइब्रिड, 2022 एडिशन
  - id: honda-accord
    name: Accord
    aliases: [Accord Hybrid]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2001, to: 2020 }
  - id: honda-cr-v
    name: CR-V
    aliases: [CRV]
    fuels: [petrol, diesel]
    years: { from: 2003, to: 2020 }
  - id: honda-civic
    name: Civic
    aliases: [Civic Hybrid]
    fuels: [petrol, diesel]
    equipment: [hybrid]
    years: { from: 2006, to: 2020 }
  - id: honda-jazz
    name: Jazz
    fuels: [petrol, diesel]
    years: { from: 2009, to: 2023 }
    manualLinks:
      - url: https://www.hondacarindia.com/ownersmanual/webom/eng/jazz/2016/
        note:
          en: 2016 edition
          hi: 2016 एडिशन
  - id: honda-brio
    name: Brio
    fuels: [petrol]
    years: { from: 2011, to: 2019 }
  - id: honda-amaze
    name: Amaze
    aliases: [अमेज़]
    fuels: [petrol, diesel]
    equipment: [cng]
    years: { from: 2013, to: null }
  - id: honda-mobilio
    name: Mobilio
    fuels: [petrol, diesel]
    years: { from: 2014, to: 2017 }
  - id: honda-br-v
    name: BR-V
    aliases: [BRV]
    fuels: [petrol, diesel]
    years: { from: 2016, to: 2020 }
  - id: honda-wr-v
    name: WR-V
    aliases: [WRV]
    fuels: [petrol, diesel]
    years: { from: 2017, to: 2023 }
  - id: honda-elevate
    name: Elevate
    fuels: [petrol]
    years: { from: 2023, to: null }
  - id: honda-zr-v
    name: ZR-V
    aliases: [ZRV]
    fuels: [petrol]
    equipment: [hybrid]
    years: { from: 2026, to: null }
