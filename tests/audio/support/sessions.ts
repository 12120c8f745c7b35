import { buildScale, defaultDynamics } from '../../../packages/core/src';
import { withBands } from './sound';

/** A4 is in C major, the first slot, and not in C minor, the second. */
export const NOTE_HZ = 440;
export const IN_KEY_DB = 6;
export const OUT_OF_KEY_DB = -6;

export function twoKeys(...moreBands) {
  const state = withBands(
    { type: 'harmonicBell', freqHz: NOTE_HZ, inKeyGainDb: IN_KEY_DB, outKeyGainDb: OUT_OF_KEY_DB },
    ...moreBands,
  );
  state.scaleSlots[1].scale = buildScale(0, 'minor');
  return state;
}

/** It drops 9 dB under a sidechain tone of −12 dB at 1 kHz. */
export const DUCKING_BAND = {
  freqHz: 1000,
  dynamics: {
    ...defaultDynamics(),
    thresholdDb: -24,
    ratio: 4,
    releaseMs: 30,
    source: 'sidechain',
  },
};
