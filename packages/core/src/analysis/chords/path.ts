/** The frames from `from` up to `to`, which stay in one state. */
export interface Segment {
  state: number;
  from: number;
  to: number;
}

/** The sequence of states with the highest total score, less a cost for each change (Viterbi). */
export function bestPath(scores: readonly number[][], changeCost: number): Segment[] {
  const totals = new Float64Array(scores[0].length);
  const starts = new Int32Array(totals.length);
  let bestTotal = 0;
  const lastSpans = scores.map((row, frame) => {
    const changed = bestTotal - changeCost;
    let best = 0;
    for (let state = 0; state < totals.length; state++) {
      if (changed > totals[state]) {
        totals[state] = changed;
        starts[state] = frame;
      }
      totals[state] += row[state];
      if (totals[state] > totals[best]) best = state;
    }
    bestTotal = totals[best];
    return { state: best, from: starts[best], to: frame + 1 };
  });

  const path: Segment[] = [];
  for (let to = scores.length; to > 0; to = lastSpans[to - 1].from) path.push(lastSpans[to - 1]);
  return path.reverse();
}
