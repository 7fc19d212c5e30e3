import type { Emergency, WarningIcon } from '../../types/guidance';
import { memoize } from '../../utils/memoize';
import { compareSeverity } from '../severity';
import type { VehicleGuide } from '../vehicleGuide';
import type { ParsedQuery } from './analyzer';
import { matchDocuments } from './matchDocuments';
import type { SearchIndex } from './searchIndex';

/** Lets a close second lamp come before the less likely states of the first. */
const SECONDARY_STATE_WEIGHT = 0.75;
/** Puts a lamp that always means Stop ahead of a milder lamp that matches about as well. */
const STOP_LAMP_WEIGHT = 1.12;

export type SearchMatch = WarningIcon | Emergency;

interface RankedMatch {
  match: SearchMatch;
  score: number;
  stateScore: number;
}

/** Counts the ways in which `query` singles out this state: by a state keyword, and by color. */
function scoreState(index: SearchIndex, icon: WarningIcon, query: ParsedQuery): number {
  const phrases = index.documents.get(icon.lampId)?.stateKeywords[icon.id] ?? [];
  // Adjacent terms are also joined, so that "hand brake" matches the keyword "handbrake".
  const queryTerms = query.terms.flatMap((term, i) => [term, term + (query.terms[i + 1] ?? '')]);
  const hasKeyword = phrases.some((phrase) =>
    phrase.split(' ').every((word) => queryTerms.includes(index.analyzer.getTerm(word))),
  );
  return Number(hasKeyword) + Number(query.colors.includes(icon.litColor));
}

/** `states` are one lamp's icons, most urgent first. All are returned, so none shows alone. */
function rankStates(
  index: SearchIndex,
  states: WarningIcon[],
  lampScore: number,
  query: ParsedQuery,
): RankedMatch[] {
  const stateScores = states.map((icon) => scoreState(index, icon, query));
  const isStopLamp = states.every(({ severity }) => severity === 'stop');
  const lampWeight = isStopLamp ? STOP_LAMP_WEIGHT : 1;
  const bestIndex = stateScores.indexOf(Math.max(...stateScores));
  return states.map((icon, stateIndex) => {
    const isPrimary =
      stateIndex === bestIndex || icon.id === icon.lampId || icon.severity === 'stop';
    const score = lampScore * lampWeight * (isPrimary ? 1 : SECONDARY_STATE_WEIGHT);
    return { match: icon, score, stateScore: stateScores[stateIndex] };
  });
}

/** For a query such as "red" or "yellow blinking": those states, then their more urgent states. */
function searchByAppearance(
  index: SearchIndex,
  icons: WarningIcon[],
  query: ParsedQuery,
): WarningIcon[] {
  const stateScores = icons.map((icon) => scoreState(index, icon, query));
  const bestScore = Math.max(1, ...stateScores);
  const matches = icons.filter((_, iconIndex) => stateScores[iconIndex] === bestScore);
  const sameColorIcons = icons.filter(({ litColor }) => query.colors.includes(litColor));
  const listedIcons = [...matches, ...sameColorIcons];
  const worseStates = icons.filter((icon) =>
    listedIcons.some(
      ({ lampId, severity }) =>
        lampId === icon.lampId && compareSeverity(icon.severity, severity) < 0,
    ),
  );
  return [...new Set([...listedIcons, ...worseStates])];
}

function compareUrgency(first: SearchMatch, second: SearchMatch): number {
  return 'severity' in first && 'severity' in second
    ? compareSeverity(first.severity, second.severity)
    : Number('severity' in first) - Number('severity' in second);
}

const getDocumentIds = memoize(
  ({ icons, emergencies }: VehicleGuide) =>
    new Set([...icons.map(({ lampId }) => lampId), ...emergencies.map(({ id }) => id)]),
);

function searchByWords(index: SearchIndex, guide: VehicleGuide, query: ParsedQuery): SearchMatch[] {
  const { icons, emergencies } = guide;
  const documentIds = getDocumentIds(guide);
  const documents = [...index.documents.values()].filter(({ id }) => documentIds.has(id));
  return matchDocuments(index, documents, query)
    .flatMap(({ document, score }): RankedMatch[] => {
      const emergency = emergencies.find(({ id }) => id === document.id);
      const states = icons.filter(({ lampId }) => lampId === document.id);
      return emergency
        ? [{ match: emergency, score, stateScore: 0 }]
        : rankStates(index, states, score, query);
    })
    .sort(
      (a, b) =>
        b.score - a.score || b.stateScore - a.stateScore || compareUrgency(a.match, b.match),
    )
    .map(({ match }) => match);
}

/** Returns the matches for `text`, best first, or null when it has nothing to search for. */
export function searchGuide(
  index: SearchIndex,
  guide: VehicleGuide,
  text: string,
): SearchMatch[] | null {
  const query = index.analyzer.parseQuery(text);
  const matches =
    query.words.length > 0 || query.prefix !== null
      ? searchByWords(index, guide, query)
      : searchByAppearance(index, guide.icons, query);
  return query.isEmpty && matches.length === 0 ? null : matches;
}
