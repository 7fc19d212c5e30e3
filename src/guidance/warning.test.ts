import * as fc from 'fast-check';

import { createGuide, getWarning } from '../../test/guides';
import { getGuidance, getVehicleCatalog } from '../services/catalog';
import { createVehicleGuide } from './vehicleGuide';
import { resolveWarning } from './warning';

const STOP_STEP = 'Pull over safely and switch off the engine';
const guidance = getGuidance('en');

/** Any model and fuel, with a manual whose single row overrides any icon. */
const overriddenIconArbitrary = fc
  .record({
    model: fc.constantFrom(...getVehicleCatalog().models),
    fuelType: fc.constantFrom('petrol', 'diesel', 'ev'),
    icon: fc.constantFrom(...guidance.icons),
    override: fc.record({
      meaning: fc.lorem(),
      steps: fc.array(fc.lorem(), { minLength: 1, maxLength: 5 }),
    }),
  })
  .map(({ model, fuelType, icon, override }) => {
    const manual = {
      modelId: model.id,
      fuelTypes: [fuelType],
      rows: [{ iconId: icon.id, overrideId: 'override', manualAction: 'info' }],
    };
    const vehicle = { model, fuelType, year: null };
    const guide = createVehicleGuide({ ...guidance, overrides: { override } }, [manual], vehicle);
    return { icon, override, fuelType, guide, warning: resolveWarning(guide, icon) };
  });

function assertProperty(assertion) {
  fc.assert(fc.property(overriddenIconArbitrary, assertion), { seed: 2575, numRuns: 300 });
}

test('an override replaces the meaning', () => {
  assertProperty(({ warning, override }) => expect(warning.meaning).toBe(override.meaning));
});

test('overridden steps follow the fixed step on a Stop and stand alone otherwise', () => {
  assertProperty(({ warning, icon, override }) => {
    const fixedSteps = icon.severity === 'stop' ? [STOP_STEP] : [];
    expect(warning.steps).toEqual([...fixedSteps, ...override.steps]);
  });
});

test('the verdict follows from severity alone', () => {
  const expected = { stop: 'no', caution: 'limited', info: 'yes' };
  assertProperty(({ warning, icon }) => expect(warning.canDrive).toBe(expected[icon.severity]));
});

test('an icon with a manual row shows exactly when it suits the fuel', () => {
  assertProperty(({ guide, icon, fuelType }) =>
    expect(guide.icons.includes(icon)).toBe(icon.fuelTypes.includes(fuelType)),
  );
});

test('a lamp shows with all of its states or none', () => {
  assertProperty(({ guide, icon }) => {
    const states = guidance.icons.filter(({ lampId }) => lampId === icon.lampId);
    expect(new Set(states.map((state) => guide.icons.includes(state))).size).toBe(1);
  });
});

test('the Nexon gets the filter-cleaning speed from its manual', () => {
  expect(getWarning(createGuide('tata-nexon', 'diesel'), 'dpf').summary).toContain('50 to 80 km/h');
});

test("a Stop is marked as stricter than a manual's Caution", () => {
  const { citation } = getWarning(createGuide('tata-nexon', 'petrol'), 'oil-pressure');
  expect(citation.isStricterThanManual).toBe(true);
});
