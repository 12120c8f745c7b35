// Predicts the output limiter's loss over a whole song. The spectrogram gives the level of every
// passage after the bands, and the excerpts nearest to it in level show what a limiter does to it.
import { holdPeaks, limitEnvelope, type PeakEnvelope } from '../../dsp';
import { dbToGain } from '../../math';
import { EXCERPT_STEPS } from './excerpts';
import { MAX_MAKE_UP_DB, solveMakeUp, type MakeUp } from './make-up';
import type { Steps } from './step-powers';

/** The engine holds a peak for 25 ms, and overstays that by an eighth on average. */
const HOLD_SEC = 0.028;
const PASSAGE_STEPS = EXCERPT_STEPS - 1;
/** Where a loop's ends meet there is a click, which this share of an excerpt is left to die away. */
const SEAM_SHARE = 1 / 16;
/** Music this far under the ceiling has no peak that reaches it for long. */
const MAX_CREST_DB = 22;
const LEVELS_PER_DB = 2;
/** A passage is judged by this share of the excerpts. */
const NEAREST_SHARE = 1 / 6;
const MIN_NEAREST = 4;

/** Of the passage that starts at a step. */
function levelDbAt(powers: Float64Array, step: number): number {
  let total = 0;
  for (let i = step; i < step + PASSAGE_STEPS; i++) total += powers[i] ?? 0;
  return 10 * Math.log10(total / PASSAGE_STEPS);
}

/** One excerpt after the bands. Its crest stays about right while a drag changes its level. */
export class Crest {
  private readonly held: PeakEnvelope;
  /** The power that the limiter leaves, by whole dB of headroom. */
  private readonly left = new Map<number, number>();
  private readonly levelDb: number;
  private readonly step: number;

  /** `powers` has the song's steps after the same bands. */
  constructor(envelope: PeakEnvelope, firstStep: number, powers: Float64Array) {
    const { peaks } = envelope;
    // The ticks before the loop's end stand in for those of the seam.
    peaks.copyWithin(0, peaks.length * (1 - SEAM_SHARE));
    this.held = holdPeaks(envelope, HOLD_SEC);
    this.step = firstStep + 1;
    this.levelDb = levelDbAt(powers, this.step);
  }

  levelDbIn(powers: Float64Array): number {
    return levelDbAt(powers, this.step);
  }

  /** The K-weighted power that is left of each unit of power, with the ceiling this far over the level. */
  leftAt(headroomDb: number): number {
    const below = Math.floor(headroomDb);
    const low = this.leftAtWhole(below);
    return low * (this.leftAtWhole(below + 1) / low) ** (headroomDb - below) || 0;
  }

  private leftAtWhole(headroomDb: number): number {
    let left = this.left.get(headroomDb);
    if (left !== undefined) return left;
    const steps = new Float64Array(EXCERPT_STEPS);
    limitEnvelope(this.held, dbToGain(this.levelDb + headroomDb), steps);
    left = 10 ** ((levelDbAt(steps, 1) - this.levelDb) / 10);
    this.left.set(headroomDb, left);
    return left;
  }
}

export const canReach = ({ powers }: Steps, ceilingDb: number): boolean =>
  powers.some((power) => power > 10 ** ((ceilingDb - MAX_CREST_DB) / 10));

export function predictMakeUp(song: Steps, crests: readonly Crest[], ceilingDb: number): MakeUp {
  const { powers, weighted } = song;
  const lowestDb = ceilingDb - MAX_CREST_DB - MAX_MAKE_UP_DB;
  const known = crests
    .map((crest) => ({ crest, db: crest.levelDbIn(powers) }))
    .filter(({ crest }) => crest.leftAt(MAX_CREST_DB) > 0);
  const nearestCount = Math.max(MIN_NEAREST, NEAREST_SHARE * known.length);

  // Passages of one level are judged together.
  const levels = new Map<number, number[]>();
  for (let step = 0; step < powers.length; step += PASSAGE_STEPS) {
    const db = Math.round(LEVELS_PER_DB * levelDbAt(powers, step)) / LEVELS_PER_DB;
    if (db > lowestDb) (levels.get(db) ?? levels.set(db, []).get(db))?.push(step);
  }
  const groups = Array.from(levels, ([db, starts]) => {
    known.sort((a, b) => Math.abs(a.db - db) - Math.abs(b.db - db) || a.db - b.db);
    const nearest = known.slice(0, nearestCount);
    const leftAt = (headroomDb: number) =>
      nearest.reduce((total, { crest }) => total + crest.leftAt(headroomDb), 0);
    return { db, starts, leftAt, whole: leftAt(2 * MAX_CREST_DB) };
  });

  return solveMakeUp(weighted, song.stepSec, (gainDb) => {
    const limited = weighted.slice();
    for (const { db, starts, leftAt, whole } of groups) {
      const share = leftAt(ceilingDb - gainDb - db) / whole || 1;
      for (const start of starts)
        for (let step = start; step < start + PASSAGE_STEPS; step++) limited[step] *= share;
    }
    return limited;
  });
}
