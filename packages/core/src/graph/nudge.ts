import type { BandPatch } from '../state/band-edits';
import { widthField } from '../state/band-traits';
import { LIMITS } from '../state/limits';
import type { Band, Scale } from '../state/types';
import { heightDb, widened, withHeight } from './band-axes';
import { snapHz, type SnapMode } from './snap';

/** One step for a keyboard or a screen reader. */
export type Nudge = 'up' | 'down' | 'higher' | 'lower' | 'wider' | 'narrower';

const STEP_DB = 0.5;
const Q_STEP = 2 ** (1 / 4);

/** A semitone on, or with snapping the next note that it allows. */
function stepHz(freqHz: number, semitones: number, snap: SnapMode, scale: Scale): number {
  if (snap === 'off') return freqHz * 2 ** (semitones / 12);
  const past = freqHz * 2 ** (Math.sign(semitones) / 1200);
  const ahead = { ...LIMITS.freqHz, [semitones > 0 ? 'min' : 'max']: past };
  const next = snapHz(past, snap, scale, ahead);
  return next === past ? freqHz : next;
}

/** `size` scales the step: 1, or less for fine moves. */
export function nudged(
  band: Band,
  nudge: Nudge,
  snap: SnapMode,
  scale: Scale,
  size = 1,
): BandPatch {
  const sign = nudge === 'up' || nudge === 'higher' || nudge === 'wider' ? 1 : -1;
  if (nudge === 'up' || nudge === 'down') {
    return withHeight(band, 'node', heightDb(band) + sign * size * STEP_DB);
  }
  if (nudge === 'higher' || nudge === 'lower') {
    return { freqHz: stepHz(band.freqHz, sign * size, snap, scale) };
  }
  return widened(band, widthField(band) === 'q' ? Q_STEP ** (sign * size) : 2 ** sign);
}
