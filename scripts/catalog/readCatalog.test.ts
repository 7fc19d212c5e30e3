import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse, stringify } from 'yaml';

import { readCatalog } from './readCatalog';

const directory = mkdtempSync(path.join(tmpdir(), 'batti-catalog-'));
const lampFile = path.join(directory, 'lamps/airbag.yaml');
const text = { en: 'Text', hi: 'पाठ' };

beforeAll(() => cpSync('catalog', directory, { recursive: true }));
afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  ['a meaning over 400 characters', { meaning: { ...text, en: 'x'.repeat(401) } }, 'meaning.en'],
  ['more than six steps', { steps: Array(7).fill(text) }, 'steps'],
  ['a missing translation', { summary: { en: 'Text' } }, 'summary.hi'],
])('rejects %s and names the file and field', (_, changes, field) => {
  const lamp = parse(readFileSync('catalog/lamps/airbag.yaml', 'utf8'));
  writeFileSync(lampFile, stringify({ ...lamp, states: [{ ...lamp.states[0], ...changes }] }));
  expect(() => readCatalog(directory)).toThrow(`lamps/airbag.yaml: states.0.${field}:`);
});

test('names the file that has a YAML syntax error', () => {
  writeFileSync(lampFile, 'states: [');
  expect(() => readCatalog(directory)).toThrow('lamps/airbag.yaml:');
});
