// What is said about a state file: first in a user's words, then the technical cause in brackets.
import type * as v from 'valibot';
import { MAX_BANDS } from './limits';

/** The keys that lead from the file's top to one value. */
export type Path = readonly (string | number)[];

const FIELD_NAMES: Partial<Record<string, string>> = {
  version: 'version number',
  bands: 'list of bands',
  scaleSlots: 'list of scale slots',
  activeSlot: 'active slot',
  master: 'master section',
  index: 'number',
  slot: 'number',
  freqHz: 'frequency',
  gainDb: 'gain',
  q: 'Q',
  slopeDbOct: 'slope',
  enabled: 'on/off switch',
  inKeyGainDb: 'in-key gain',
  outKeyGainDb: 'out-of-key gain',
  harmonicWidthCents: 'harmonic width',
  thresholdDb: 'threshold',
  attackMs: 'attack',
  releaseMs: 'release',
  rangeDb: 'range',
  dynamics: 'dynamics section',
  notes: 'set of notes',
  noteAmounts: 'note amount',
  tuningA4Hz: 'tuning',
  inputGainDb: 'input gain',
  outputGainDb: 'output gain',
  inLimiter: 'input limiter',
  outLimiter: 'output limiter',
  ceilingDb: 'limiter ceiling',
  widthPct: 'stereo width',
  bassMono: 'bass mono switch',
  bassMonoHz: 'bass mono crossover',
  autoGain: 'auto gain switch',
  bypass: 'bypass switch',
  solo: 'solo switch',
};

const MAX_QUOTED_LENGTH = 24;

/** "band 2’s Q", "slot 1", "the stereo width". Bands and slots count in the file's order. */
function nameOf(path: Path): string {
  const [list, position] = path;
  const isItem = typeof position === 'number';
  const item = isItem && `${list === 'bands' ? 'band' : 'slot'} ${position + 1}`;
  const field = path
    .slice(isItem ? 2 : 0)
    .filter((key) => typeof key === 'string')
    .at(-1);
  if (!field) return item || 'the file';
  return `${item ? `${item}’s` : 'the'} ${FIELD_NAMES[field] ?? field}`;
}

/** `bands[2].type` */
const placeOf = (path: Path): string =>
  path.join('.').replace(/\.(\d+)/g, '[$1]') || 'the top level';

const capitalized = (text: string) => text[0].toUpperCase() + text.slice(1);

export const pathOf = (issue: v.BaseIssue<unknown>) =>
  (issue.path?.map(({ key }) => key) ?? []) as Path;

/** `bands[2].type should be a known band type, not "comb"` */
function causeOf(issue: v.BaseIssue<unknown>): string {
  const place = placeOf(pathOf(issue));
  if (issue.input === undefined) return `no ${place}`;
  const { message, received } = issue;
  const found =
    received.length > MAX_QUOTED_LENGTH ? `${received.slice(0, MAX_QUOTED_LENGTH)}…` : received;
  return `${place} should be ${message}, not ${found}`;
}

export const otherKindOfFile = (cause: string) => `this is some other kind of file (${cause})`;

/** Why a file is refused. It follows "Not a valid EQ state: ". */
export function describeRefusal(issue: v.BaseIssue<unknown>): string {
  const path = pathOf(issue);
  const cause = causeOf(issue);
  const isMissing = issue.input === undefined;
  const place = path.join();
  if (!place || (isMissing && (place === 'version' || place === 'bands')))
    return otherKindOfFile(cause);
  if (issue.type === 'max_length') return `it has more than ${MAX_BANDS} bands (${cause})`;
  return `${nameOf(path)} ${isMissing ? 'is missing' : 'can’t be read'} (${cause})`;
}

/** What became of a newer file's value that this version can't read. */
export function describeUnknown(issue: v.BaseIssue<unknown>, isItemLeftOut: boolean): string {
  const path = pathOf(issue);
  const name = capitalized(nameOf(isItemLeftOut ? path.slice(0, 2) : path));
  const fate = !isItemLeftOut && issue.input === undefined ? 'is not in the file' : 'was left out';
  return `${name} ${fate} (${causeOf(issue)})`;
}

export const describeClamp = (path: Path, found: number, held: number): string =>
  `${capitalized(nameOf(path))} was out of range, and is now ${held} (${placeOf(path)} was ${found})`;
