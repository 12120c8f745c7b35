import { clamp } from '../../math';
import type { Chromagram } from './chroma';
import type { TimedPartials } from './partial-tracker';
import { normalise, sum, weightedSum } from './vectors';

const STEP_SEC = 2;

/** For each two seconds of a song, how much each pitch class from C sounds, in whole numbers. */
export type NoteLevels = number[][];

const noLevels = (): number[] => new Array<number>(12).fill(0);

export function toNoteLevels(frames: readonly TimedPartials[], chromagram: Chromagram): NoteLevels {
  const levels: NoteLevels = [];
  chromagram.harmonies.forEach((harmony, frame) => {
    const step = Math.max(0, Math.floor(frames[frame].atSec / STEP_SEC));
    while (levels.length <= step) levels.push(noLevels());
    const gain = (20 * chromagram.weights[frame]) / (sum(harmony) || 1);
    harmony.forEach((level, note) => (levels[step][note] += gain * level));
  });
  return levels.map((step) => step.map(Math.round));
}

/** Twelve shares from C, which add up to 1, of the notes heard between two times. */
export function noteSharesIn(
  song: { noteLevels: NoteLevels },
  fromSec: number,
  toSec: number,
): number[] {
  const partBefore = (sec: number, step: number) => clamp(sec / STEP_SEC - step, 0, 1);
  const overlap = (step: number) => partBefore(toSec, step) - partBefore(fromSec, step);
  return normalise(weightedSum([...song.noteLevels, noLevels()], overlap));
}
