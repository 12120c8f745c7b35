import { noteAmount } from '../../music';
import { isHarmonic, type Band, type Dynamics } from '../../state';
import { hasSlope } from '../design/region';
import type { Setting } from '../design/setting';

const BAND_FIELDS: (keyof Band)[] = [
  'type',
  'channel',
  'slopeDbOct',
  'freqHz',
  'q',
  'gainDb',
  'inKeyGainDb',
  'outKeyGainDb',
  'harmonicWidthCents',
];
const DYNAMICS_FIELDS: (keyof Dynamics)[] = [
  'thresholdDb',
  'ratio',
  'attackMs',
  'releaseMs',
  'source',
  'rangeDb',
];

export function soundsTheSame(a: Setting | null, b: Setting | null): boolean {
  if (!a || !b) return a === b;
  return (
    BAND_FIELDS.every((field) => a.band[field] === b.band[field]) &&
    DYNAMICS_FIELDS.every((field) => a.band.dynamics?.[field] === b.band.dynamics?.[field]) &&
    (!isHarmonic(a.band.type) ||
      (a.scale.tuningA4Hz === b.scale.tuningA4Hz &&
        a.scale.notes.every(
          (isOn, note) =>
            isOn === b.scale.notes[note] && noteAmount(a.scale, note) === noteAmount(b.scale, note),
        )))
  );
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
export const canGlide = (from: Band, to: Band): boolean =>
  from.type === to.type &&
  from.channel === to.channel &&
  (from.slopeDbOct === to.slopeDbOct || !hasSlope(to)) &&
  (isHarmonic(to.type) || !gainJumps(from, to)) &&
  Math.max(from.freqHz / to.freqHz, to.freqHz / from.freqHz) <= FARTHEST_GLIDE;
