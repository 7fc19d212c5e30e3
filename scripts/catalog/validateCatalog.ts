import { compareSeverity, getManualSeverity } from '../../src/guidance/severity';
import { MAX_STEP_COUNT } from '../../src/types/guidance';
import type { AdviceSource, CatalogSource, LampSource, ManualSource, StateSource } from './schema';

type Errors = Generator<string>;

function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function getStates(source: CatalogSource): StateSource[] {
  return source.lamps.flatMap((lamp) => lamp.states);
}

function* prefixErrors(prefix: string, errors: Errors): Errors {
  for (const error of errors) {
    yield `${prefix}: ${error}`;
  }
}

function* checkReferences(kind: string, ids: string[], knownIds: string[]): Errors {
  for (const id of ids.filter((candidate) => !knownIds.includes(candidate))) {
    yield `unknown ${kind} "${id}"`;
  }
}

function* checkUnique(kind: string, ids: string[]): Errors {
  for (const id of ids.filter((candidate, index) => ids.indexOf(candidate) !== index)) {
    yield `duplicate ${kind} "${id}"`;
  }
}

function* checkAdvice(state: StateSource, advice: AdviceSource): Errors {
  if (state.severity !== 'stop') {
    return;
  }
  if (advice.steps && advice.steps.length + 1 > MAX_STEP_COUNT) {
    yield `has more than ${MAX_STEP_COUNT} steps, counting the fixed first step`;
  }
  if (advice.stopIf) {
    yield 'a Stop must not have stopIf';
  }
}

function* checkState(state: StateSource, lamp: LampSource): Errors {
  const hasStopState = lamp.states.some(({ severity }) => severity === 'stop');
  const needsStopIf = state.severity === 'caution' || (state.severity === 'info' && hasStopState);
  if (needsStopIf && !state.stopIf) {
    yield 'stopIf is required on a Caution and on any state beside a Stop';
  }
  if (lamp.states.length > 1 && !(lamp.question && state.badge && state.answer)) {
    yield 'question, badge and answer are required when a lamp has several states';
  }
  if (!lamp.colors.includes(state.color)) {
    yield `color "${state.color}" is not among the lamp's colors`;
  }
  yield* checkAdvice(state, state);
  yield* prefixErrors('ev', checkAdvice(state, state.ev ?? {}));
}

function* checkLamp(lamp: LampSource, source: CatalogSource, artworkIds: string[]): Errors {
  if (!getIds(lamp.states).includes(lamp.id)) {
    yield `no state has the lamp's id "${lamp.id}"`;
  }
  yield* checkReferences('artwork', [lamp.id], artworkIds);
  yield* checkReferences('look-alike lamp', lamp.lookAlikes, getIds(source.lamps));
  yield* checkReferences('brand', lamp.brands, getIds(source.brands));
  for (const state of lamp.states) {
    yield* prefixErrors(state.id, checkState(state, lamp));
  }
}

function* checkManualRow(row: ManualSource['rows'][number], source: CatalogSource): Errors {
  const state = getStates(source).find(({ id }) => id === row.icon);
  if (!state) {
    yield 'unknown icon';
    return;
  }
  if (compareSeverity(state.severity, getManualSeverity(row.action)) > 0) {
    yield `severity "${state.severity}" is milder than the manual's action "${row.action}"`;
  }
  if (row.override) {
    yield* checkReferences('override', [row.override], getIds(source.overrides));
    const override = source.overrides.find(({ id }) => id === row.override);
    yield* prefixErrors(row.override, checkAdvice(state, override ?? {}));
  }
}

function* checkManual(manual: ManualSource, source: CatalogSource): Errors {
  const model = source.brands.flatMap(({ models }) => models).find(({ id }) => id === manual.model);
  if (!model) {
    yield `unknown model "${manual.model}"`;
    return;
  }
  const iconIds = manual.rows.map((row) => row.icon);
  yield* checkReferences('fuel', manual.fuels, model.fuels);
  yield* checkUnique('row', iconIds);
  for (const row of manual.rows) {
    yield* prefixErrors(row.icon, checkManualRow(row, source));
  }
}

function* checkIndex(source: CatalogSource): Errors {
  const { leadingIcons, urgentIcons, relatedLamps, combinations } = source.index;
  const combinedIcons = combinations.flatMap(({ icons, result }) => [...icons.flat(), result]);
  const iconIds = [...leadingIcons, ...urgentIcons, ...combinedIcons];
  yield* checkReferences('icon', iconIds, getIds(getStates(source)));
  yield* checkReferences('lamp', relatedLamps.flat(), getIds(source.lamps));
}

/** Checks the rules that span fields or files. Each returned message names its record. */
export function validateCatalog(source: CatalogSource, artworkIds: string[]): string[] {
  return [
    ...checkUnique('icon id', getIds(getStates(source))),
    ...checkUnique('lamp or emergency id', getIds([...source.lamps, ...source.emergencies])),
    ...checkUnique('model id', getIds(source.brands.flatMap(({ models }) => models))),
    ...prefixErrors('index.yaml', checkIndex(source)),
    ...source.lamps.flatMap((lamp) => [
      ...prefixErrors(`lamps/${lamp.id}.yaml`, checkLamp(lamp, source, artworkIds)),
    ]),
    ...source.emergencies.flatMap(({ id }) => [
      ...prefixErrors(`emergencies/${id}.yaml`, checkReferences('artwork', [id], artworkIds)),
    ]),
    ...source.manuals.flatMap((manual) => [
      ...prefixErrors(`manuals/${manual.id}.yaml`, checkManual(manual, source)),
    ]),
  ];
}
