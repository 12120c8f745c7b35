// A limiter takes loudness away, and more gain into it gives some back: less and less, as it works harder.
import { holdPeaks, limitEnvelope, type PeakEnvelope } from '../../dsp';
import { dbToGain } from '../../math';
import type { MasterSettings } from '../../state';
import { gatedPower, gatingBlocks } from './gating';

export const MAX_MAKE_UP_DB = 12;
/** A loss this small is left. */
const SLACK_LU = 0.02;
/** Where another dB gives less than this, it would only flatten the music. */
const LEAST_LU_PER_DB = 0.04;
const HALVINGS = 9;
const STEP_SEC = 0.1;

/** Master gain that adds up to a boost is meant to drive the limiter. What it costs is not made up. */
export const masterBoostDb = ({ inputGainDb, outputGainDb }: MasterSettings): number =>
  Math.max(0, inputGainDb + outputGainDb);

export interface MakeUp {
  gainDb: number;
  /** What the limiter takes at that gain. */
  lossLu: number;
}

/**
 * The gain that makes a sound as loud after the limiter as it was before. `limitedAt` gives the
 * K-weighted steps that the limiter leaves under a gain, without that gain.
 */
export function solveMakeUp(
  steps: Float64Array,
  stepSec: number,
  limitedAt: (gainDb: number) => Float64Array,
): MakeUp {
  const loudness = (powers: Float64Array) => gatedPower(gatingBlocks(powers, stepSec));
  const before = loudness(steps);
  const lossAt = (gainDb: number) => 10 * Math.log10(before / loudness(limitedAt(gainDb))) || 0;
  let lossLu = lossAt(0);
  if (lossLu < SLACK_LU) return { gainDb: 0, lossLu };
  let [low, high] = [0, MAX_MAKE_UP_DB];
  for (let i = 0; i < HALVINGS; i++) {
    const gainDb = (low + high) / 2;
    lossLu = lossAt(gainDb);
    const isShort = lossLu - gainDb > SLACK_LU;
    if (isShort && 1 - (lossAt(gainDb + 1) - lossLu) > LEAST_LU_PER_DB) low = gainDb;
    else high = gainDb;
  }
  return { gainDb: (low + high) / 2, lossLu };
}

/** The make-up gain for a whole sound whose envelope is known, and a limiter of the given timing. */
export function makeUpDbOf(
  envelope: PeakEnvelope,
  { ceilingDb, holdSec, aheadSec }: Record<'ceilingDb' | 'holdSec' | 'aheadSec', number>,
): number {
  const held = holdPeaks(envelope, holdSec, aheadSec);
  const limitedAt = (gainDb: number) => {
    const steps = new Float64Array(Math.ceil((held.peaks.length * held.tickSec) / STEP_SEC));
    limitEnvelope(held, dbToGain(ceilingDb - gainDb), steps);
    return steps;
  };
  return solveMakeUp(limitedAt(-Infinity), STEP_SEC, limitedAt).gainDb;
}
