import { readFileSync } from 'node:fs';

import { compareSeverity, getManualSeverity } from '../src/guidance/severity';
import { resolveWarning } from '../src/guidance/warning';
import { getGuidance, getManuals, getVehicleCatalog } from '../src/services/catalog';
import { createAllGuides } from '../test/guides';

const FIXED_SEVERITIES = {
  stop: `oil-pressure coolant-hot battery-charge brake-system abs-with-brake check-engine-flashing
    tyre-pressure power-steering-heavy transmission-hot door-open cng-leak ev-battery-fault
    ev-battery-hot ev-insulation-fault`,
  caution: `check-engine abs airbag power-steering tyre-pressure-checked stability-control dpf
    def-low def-low-empty water-in-fuel glow-plug-flashing ev-battery-low ev-limited-power`,
  info: `brake-system-handbrake seat-belt coolant-cold glow-plug stability-control-flashing
    high-beam ev-ready`,
};

const ENGINE_PART_PATTERNS = {
  en: /\b(oil|exhaust|alternator|(?<!seat )belts?)\b/i,
  hi: /ऑयल|साइलेंसर|एग्ज़ॉस्ट|अल्टरनेटर|(?<!सीट )बेल्ट/,
};

const JUMP_OR_PUSH_START_PATTERNS = {
  en: { mention: /(jump|push)[ -]start/i, prohibition: /(never|do not) (jump|push)[ -]start/i },
  hi: { mention: /जंप|धक्क/, prohibition: /स्टार्ट (कभी )?न करें/ },
};

function getSeverity(iconId) {
  return getGuidance('en').icons.find(({ id }) => id === iconId).severity;
}

function joinAdvice({ summary, stopIf, never, meaning, steps = [] }) {
  return [summary, stopIf, never, meaning, ...steps].join(' ');
}

describe.each(['en', 'hi'])('every model, fuel and icon in %s', (language) => {
  const { stopStep } = getGuidance(language);
  const guides = createAllGuides(language);
  const warnings = guides.flatMap((guide) =>
    guide.icons.map((icon) => ({ ...resolveWarning(guide, icon), ...guide.vehicle })),
  );

  function findViolations(isViolation) {
    return [...new Set(warnings.filter(isViolation).map(({ icon }) => icon.id))];
  }

  test('each vehicle has icons of all three severities', () => {
    const counts = guides.map(({ icons }) => new Set(icons.map(({ severity }) => severity)).size);
    expect(new Set(counts)).toEqual(new Set([3]));
  });

  test('a Stop has the fixed step first and only once', () => {
    expect(
      findViolations(
        ({ canDrive, steps }) => canDrive === 'no' && steps.lastIndexOf(stopStep) !== 0,
      ),
    ).toEqual([]);
  });

  test('no icon has more than six steps', () => {
    expect(findViolations(({ steps }) => steps.length > 6)).toEqual([]);
  });

  test('no icon shows for the wrong fuel', () => {
    expect(findViolations(({ icon, fuelType }) => !icon.fuelTypes.includes(fuelType))).toEqual([]);
  });

  test('no electric car is told about oil, belts or exhaust', () => {
    const pattern = ENGINE_PART_PATTERNS[language];
    expect(
      findViolations((warning) => warning.fuelType === 'ev' && pattern.test(joinAdvice(warning))),
    ).toEqual([]);
  });

  test('advice for an electric car mentions a jump or push start only to forbid it', () => {
    const { mention, prohibition } = JUMP_OR_PUSH_START_PATTERNS[language];
    const evWarnings = warnings.filter(({ fuelType }) => fuelType === 'ev');
    const evEmergencies = guides
      .filter(({ vehicle }) => vehicle.fuelType === 'ev')
      .flatMap(({ emergencies }) => emergencies);
    const violations = [...evWarnings, ...evEmergencies]
      .flatMap((advice) => joinAdvice(advice).split(/[.?।]/))
      .filter((sentence) => mention.test(sentence) && !prohibition.test(sentence));
    expect([...new Set(violations)]).toEqual([]);
  });
});

test.each(Object.entries(FIXED_SEVERITIES))('the fixed %s severities hold', (severity, iconIds) => {
  expect(iconIds.split(/\s+/).filter((id) => getSeverity(id) !== severity)).toEqual([]);
});

test.each(getManuals())('no state is milder than the $modelId manual', ({ rows }) => {
  const milderRows = rows.filter(
    ({ iconId, manualAction }) =>
      compareSeverity(getSeverity(iconId), getManualSeverity(manualAction)) > 0,
  );
  expect(milderRows).toEqual([]);
});

test('Hindi guidance has the same figures as English', () => {
  function listFigures(language) {
    const { icons, emergencies, overrides } = getGuidance(language);
    const records = [...icons, ...emergencies].flatMap((record) => [
      [record.id, record],
      [`${record.id} (ev)`, record.evOverride ?? {}],
    ]);
    return [...records, ...Object.entries(overrides)].map(
      ([id, advice]) => `${id}: ${[...new Set(joinAdvice(advice).match(/\d+/g))].sort()}`,
    );
  }
  expect(listFigures('hi')).toEqual(listFigures('en'));
});

test('every released brand and model id still exists', () => {
  const releasedIds = readFileSync('test/fixtures/releasedModelIds.txt', 'utf8')
    .trim()
    .split(/\r?\n/);
  const currentIds = getVehicleCatalog().models.map(({ brandId, id }) => `${brandId} ${id}`);
  expect(currentIds).toEqual(expect.arrayContaining(releasedIds));
});
