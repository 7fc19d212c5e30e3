import * as fc from 'fast-check';

import { createAllGuides, createGuide, getIconIds } from '../../test/guides';
import { assessLights } from './severalLights';
import { compareSeverity } from './severity';

const nexon = createGuide('tata-nexon', 'petrol');

test('adding a lamp never lowers the verdict', () => {
  const selections = fc.constantFrom(...createAllGuides()).chain((guide) => {
    const iconIds = fc.shuffledSubarray(getIconIds(guide), { minLength: 2, maxLength: 5 });
    return fc.tuple(fc.constant(guide), iconIds);
  });
  const property = fc.property(selections, ([guide, iconIds]) => {
    const before = assessLights(guide, iconIds.slice(1)).worstIcon.severity;
    const after = assessLights(guide, iconIds).worstIcon.severity;
    expect(compareSeverity(after, before)).toBeLessThanOrEqual(0);
  });
  fc.assert(property, { seed: 2575, numRuns: 2000 });
});

test('ABS with the red brake lamp is raised to a Stop', () => {
  expect(assessLights(nexon, ['abs', 'brake-system-handbrake']).worstIcon.id).toBe(
    'abs-with-brake',
  );
});

test('a gas leak comes before an open door', () => {
  expect(assessLights(nexon, ['door-open', 'cng-leak']).worstIcon.id).toBe('cng-leak');
});

test('the other lamps are ordered by urgency', () => {
  const { otherIcons } = assessLights(nexon, ['high-beam', 'airbag', 'oil-pressure', 'door-open']);
  expect(otherIcons.map(({ id }) => id)).toEqual(['door-open', 'airbag', 'high-beam']);
});

test.each([
  [['abs', 'airbag', 'check-engine'], true],
  [['abs', 'stability-control', 'hill-hold'], false],
  [['abs', 'high-beam', 'seat-belt'], false],
])('%j suggests one electrical cause: %s', (iconIds, expected) => {
  expect(assessLights(nexon, iconIds).suggestsElectricalCause).toBe(expected);
});

test('gives no verdict when one icon is unknown', () => {
  expect(assessLights(nexon, ['high-beam', 'oil-presure'])).toBeNull();
});
