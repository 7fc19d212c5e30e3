import { getCsvRows } from './csvRows';
import { parseCsvTable } from './csvTable';
import type { SourcePlace, SourceRow } from './sourceRow';

const HEADER = 'name,kind,brand,pin,lat,lon';
const ROW = '"Test, Baner",service,kia,411045,18.56,73.78';

function getRows(text: string): SourceRow[] {
  return getCsvRows(parseCsvTable(text), new Map([['kia', 'kia']]));
}

function parsePlaces(text: string): SourcePlace[] {
  return getRows(text).map((row) => row.parse());
}

describe('CSV rows', () => {
  it.each([
    ['clean input', `${HEADER}\n${ROW}\n`],
    ['CRLF line endings', `${HEADER}\r\n${ROW}\r\n`],
    ['title rows', `"Workshops, 2026\n,,,,,\n${HEADER}\n${ROW}`],
    ['blank rows', `\n${HEADER}\n\n,,,,,\n${ROW}\n \n`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['empty trailing columns', `${HEADER},,\n${ROW},,`],
    ['decimal commas', 'name;kind;brand;pin;lat;lon\nTest, Baner;service;kia;411045;18,56;73,78'],
    [
      'tabs',
      'name\tkind\tcity\tbrand\tpin\tlat\tlon\nTest, Baner\tservice\t\tkia\t411045\t18.56\t73.78',
    ],
    ['exponent notation', `${HEADER}\n"Test, Baner",service,kia,411045,1.856E+01,7.378E+01`],
    ['header synonyms', `NAME,Type,Make,PIN Code,Latitude,Longitude\n${ROW}`],
    ['padded cells', `${HEADER}\n "Test, Baner" , Service , KIA , 411045 , 18.56 , 73.78 `],
  ])('parses %s', (_description, text) => {
    expect(parsePlaces(text)).toMatchObject([
      {
        name: 'Test, Baner',
        kind: 'service',
        brandId: 'kia',
        pin: '411045',
        coordinates: { lat: 18.56, lon: 73.78 },
      },
    ]);
  });

  it('labels each row with its first line', () => {
    const text = ['Title', HEADER, '', '"Two', 'lines",garage,,411045,,', ROW].join('\r\n');
    expect(getRows(text).map((row) => row.label)).toEqual(['line 4', 'line 6']);
  });

  it('treats N/A as a missing value', () => {
    expect(parsePlaces(`${HEADER}\nN/A,garage,,411045,-,-`)).toMatchObject([
      { name: '', coordinates: null },
    ]);
  });

  it('reads the OpenStreetMap id from the source URL', () => {
    const text = 'name,kind,pin,source\nA,garage,411045,https://www.openstreetmap.org/way/7';
    expect(parsePlaces(text)).toMatchObject([{ osmId: 'way/7' }]);
  });

  it.each([
    ['A,showroom,,411045,,', 'kind "showroom" is not one of service, garage, charger'],
    ['A,service,,411045,,', 'requires a brand'],
    ['A,service,lada,411045,,', 'brand "lada" is not in catalog/brands'],
    ['A,garage,,411045,18.56,', 'only one of lat and lon'],
    ['A,garage,,411045,#REF!,73.78', 'lat "#REF!" is not in decimal degrees'],
    ['A,garage,,411045,18,56,73,78', '8 cells for 6 columns'],
  ])('refuses the row %s', (row, expected) => {
    expect(() => parsePlaces(`${HEADER}\n${row}`)).toThrow(expected);
  });

  it.each([
    ['no header', ROW, 'no header row'],
    ['a repeated column', 'name,kind,pin,PIN code', 'more than one "pin" column'],
    ['no location column', 'name,kind,city', 'needs a "pin" column'],
    ['an unclosed quote', `${HEADER}\n${ROW}\n"A,garage`, 'after line 2'],
    ['an overlong line', `${HEADER}\n${'a'.repeat(20_001)}`, 'line 2 exceeds'],
  ])('rejects a file with %s', (_description, text, expected) => {
    expect(() => getRows(text)).toThrow(expected);
  });
});
