import { noteAmount } from '../../music';
import { isHarmonic, type Band, type Dynamics, type Scale } from '../../state';
import { hasSlope } from '../design/region';
import { hasEmptyScale, type Setting } from '../design/setting';

/**
 * How a change of each field is noticed: by its value, by a test of its own, or not at all. Every
 * field must be listed, so a new one is a type error until it is.
 */
type Comparisons<T> = Record<keyof T, 'value' | 'ignored' | ((a: T, b: T) => boolean)>;

function comparing<T>(comparisons: Comparisons<T>): (a: T, b: T) => boolean {
  const fields = Object.keys(comparisons) as (keyof T)[];
  return (a, b) => {
    for (let i = 0; i < fields.length && a !== b; i++) {
      const how: Comparisons<T>[keyof T] = comparisons[fields[i]];
      if (how === 'ignored') continue;
      if (typeof how === 'function' ? !how(a, b) : a[fields[i]] !== b[fields[i]]) return false;
    }
    return true;
  };
}

// `planOf` has dealt with `index`, `enabled` and `solo` by the time that settings are compared.
const sameDynamics = comparing<Dynamics>({
  enabled: 'ignored',
  thresholdDb: 'value',
  ratio: 'value',
  attackMs: 'value',
  releaseMs: 'value',
  source: 'value',
  rangeDb: 'value',
  eachNote: 'value',
});

const sameBand = comparing<Band>({
  id: 'ignored',
  index: 'ignored',
  enabled: 'ignored',
  solo: 'ignored',
  type: 'value',
  channel: 'value',
  slopeDbOct: 'value',
  freqHz: 'value',
  q: 'value',
  gainDb: 'value',
  inKeyGainDb: 'value',
  outKeyGainDb: 'value',
  harmonicWidthCents: 'value',
  follows: 'value',
  offChordGainDb: 'value',
  keepAttacks: 'value',
  keepTone: 'value',
  dynamics: ({ dynamics: a }, { dynamics: b }) => (a && b ? sameDynamics(a, b) : a === b),
});

const comparingNotes =
  (read: (scale: Scale, pitchClass: number) => unknown) => (a: Scale, b: Scale) => {
    for (let note = 0; note < 12; note++) if (read(a, note) !== read(b, note)) return false;
    return true;
  };

const sameScale = comparing<Scale>({
  root: 'ignored',
  name: 'ignored',
  tuningA4Hz: (a, b) => a.tuningA4Hz === b.tuningA4Hz,
  chord: comparingNotes((scale, note) => scale.chord?.includes(note)),
  notes: comparingNotes((scale, note) => scale.notes[note]),
  noteAmounts: comparingNotes(noteAmount),
});

export function soundsTheSame(a: Setting | null, b: Setting | null): boolean {
  if (!a || !b) return a === b;
  return sameBand(a.band, b.band) && (!isHarmonic(a.band.type) || sameScale(a.scale, b.scale));
}

/** The largest frequency ratio to glide over. A longer sweep would turn the ringing into a chirp. */
const FARTHEST_GLIDE = 2;
/** A shelf's poles move with its gain, so the same goes for a large jump in that. */
const LARGEST_GLIDE_DB = 12;

/** Switching the detector's source counts as a jump, because it can attack at once. */
const gainJumps = (from: Band, to: Band): boolean =>
  Math.abs(from.gainDb - to.gainDb) > LARGEST_GLIDE_DB ||
  (to.dynamics !== null && from.dynamics?.source !== to.dynamics.source);

/** Whether one running filter can move from one band to the other. If not, two crossfade. */
export const canGlide = (from: Setting, to: Setting): boolean =>
  // A resonator that is cut down to its floor must lose what rings in it at once.
  hasEmptyScale(from) === hasEmptyScale(to) && canBandGlide(from.band, to.band);

const canBandGlide = (from: Band, to: Band): boolean =>
  from.type === to.type &&
  from.channel === to.channel &&
  from.keepTone === to.keepTone &&
  (from.slopeDbOct === to.slopeDbOct || !hasSlope(to)) &&
  (isHarmonic(to.type) || !gainJumps(from, to)) &&
  Math.max(from.freqHz / to.freqHz, to.freqHz / from.freqHz) <= FARTHEST_GLIDE;
