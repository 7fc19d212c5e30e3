import { normalizeText } from '../../places/normalizeText';
import { PLACE_KINDS, type Coordinates, type PlaceKind } from '../../src/types/place';
import { findBrandId, type BrandIndex } from './brands';
import type { Column, CsvTable } from './csvTable';
import { RowError } from './errors';
import { assertOpenToCars } from './exclusions';
import type { SourcePlace, SourceRow } from './sourceRow';

const MISSING_VALUE = /^(-+|–|—|\?|#?n\/?a|nan|null|none|unknown)$/i;
const OSM_URL = /openstreetmap\.org\/((?:node|way|relation)\/\d+)/;

function parseKind(text: string): PlaceKind {
  const kind = PLACE_KINDS.find((placeKind) => placeKind === text.toLowerCase());
  if (!kind) throw new RowError(`kind "${text}" is not one of ${PLACE_KINDS.join(', ')}`);
  return kind;
}

function parseBrandId(text: string, brandIndex: BrandIndex): string {
  if (text === '') throw new RowError('kind "service" requires a brand');
  const brandId = findBrandId(brandIndex, text);
  if (!brandId) throw new RowError(`brand "${text}" is not in catalog/brands`);
  return brandId;
}

function parseDegrees(column: Column, text: string): number {
  // Degrees have no thousands separator, so a comma can only be the decimal mark.
  const decimalText = text.normalize('NFKC').replace(',', '.');
  if (!/^[+-]?\d{1,3}(\.\d+)?(e\+?0?[01])?$/i.test(decimalText)) {
    throw new RowError(`${column} "${text}" is not in decimal degrees, such as 18.5204`);
  }
  return Number(decimalText);
}

function parseCoordinates(lat: string, lon: string): Coordinates | null {
  if (lat === '' && lon === '') return null;
  if (lat === '' || lon === '') throw new RowError('only one of lat and lon has a value');
  return { lat: parseDegrees('lat', lat), lon: parseDegrees('lon', lon) };
}

function parseCells(cells: string[], { columns }: CsvTable, brandIndex: BrandIndex): SourcePlace {
  if (cells.slice(columns.length).some((cell) => cell !== '')) {
    throw new RowError(
      `${cells.length} cells for ${columns.length} columns; quote values that contain the delimiter`,
    );
  }

  function getCell(column: Column): string {
    const text = cells[columns.indexOf(column)]?.trim() ?? '';
    return MISSING_VALUE.test(text) ? '' : text;
  }

  const kind = parseKind(getCell('kind'));
  assertOpenToCars({ name: getCell('name'), brand: getCell('brand'), access: getCell('access') });
  return {
    osmId: OSM_URL.exec(getCell('source'))?.[1] ?? null,
    name: getCell('name'),
    kind,
    brandId: kind === 'service' ? parseBrandId(getCell('brand'), brandIndex) : null,
    coordinates: parseCoordinates(getCell('lat'), getCell('lon')),
    street: getCell('address'),
    city: getCell('city'),
    state: getCell('state'),
    pin: getCell('pin'),
    isPinEstimated: !['', 'source'].includes(normalizeText(getCell('pinFrom'))),
    phone: getCell('phone'),
    asOf: getCell('asOf'),
  };
}

export function getCsvRows(table: CsvTable, brandIndex: BrandIndex): SourceRow[] {
  return table.records.map(({ lineNumber, cells }) => ({
    label: `line ${lineNumber}`,
    parse: () => parseCells(cells, table, brandIndex),
  }));
}
