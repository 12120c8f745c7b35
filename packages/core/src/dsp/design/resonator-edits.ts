import {
  findBand,
  isResonator,
  LIMITS,
  updateBand,
  updateMaster,
  type Band,
  type Eq,
} from '../../state';
import { tuneResonator } from './resonator-ring';

/** Peaks that stand less than this over their floor colour the sound, but don't replace it. */
const LEAST_SINGING_DEPTH_DB = 18;
const SINGING_RING_SEC = 1.5;

/**
 * Sets a resonator's gains and width for a ring time, and lets attacks strike it. It also turns auto
 * gain on, because such peaks make music in the same key up to 17 LU louder.
 */
export function setRingTime<S extends Eq>(eq: S, index: number, ringSec: number): S {
  const band = findBand(eq, index);
  if (!band) return eq;
  const tuned = updateBand(eq, index, {
    ...tuneResonator(band.freqHz, ringSec),
    ...(band.keepAttacks && { keepAttacks: false }),
  });
  return updateMaster(tuned, { autoGain: true });
}

export const isTooMildToSing = ({ inKeyGainDb, outKeyGainDb }: Band): boolean =>
  inKeyGainDb - outKeyGainDb < LEAST_SINGING_DEPTH_DB;

/** Gives a resonator a clear ring, over as wide a range as it can have. Other types stay. */
export function makeResonatorSing<S extends Eq>(eq: S, index: number): S {
  const band = findBand(eq, index);
  if (!band || !isResonator(band)) return eq;
  return setRingTime(updateBand(eq, index, { q: LIMITS.q.min }), index, SINGING_RING_SEC);
}
