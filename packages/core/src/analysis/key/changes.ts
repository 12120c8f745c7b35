import type { Chromagram } from './chroma';
import { FRAMES_PER_SEC } from './partial-tracker';
import { dot, standardise } from './vectors';

const DIATONIC = standardise([1, 0, 1, 0, 1, 1, 0, 1, 0, 1, 0, 1]);
const SETS = DIATONIC.map((_, root) =>
  DIATONIC.map((_, note) => DIATONIC[(note + 12 - root) % 12]),
);
const SWITCH_COST = 2.5 * FRAMES_PER_SEC;

/** The frames at which the key changes: a Viterbi path over the twelve diatonic sets. */
export function findChanges({ harmonies, weights }: Chromagram): number[] {
  let paths = SETS.map(() => ({ score: 0, changes: [] as number[] }));
  const bestPath = () => paths.reduce((a, b) => (b.score > a.score ? b : a));
  harmonies.forEach((harmony, frame) => {
    const best = bestPath();
    const switched = { score: best.score - SWITCH_COST, changes: [...best.changes, frame] };
    paths = paths.map((path, set) => {
      const { score, changes } = switched.score > path.score ? switched : path;
      return { score: score + weights[frame] * dot(harmony, SETS[set]), changes };
    });
  });
  return bestPath().changes;
}
