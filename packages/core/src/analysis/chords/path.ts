/** The frames from `from` up to `to`, which hold one of `DETECTED_CHORDS`. */
export interface ChordSpan {
  chord: number;
  from: number;
  to: number;
}

/** The sequence of chords with the highest total score, less a cost for each change (Viterbi). */
export function bestPath(scores: readonly Float32Array[], changeCost: number): ChordSpan[] {
  const totals = new Float64Array(scores[0].length);
  const starts = new Int32Array(totals.length);
  let bestTotal = 0;
  const lastSpans = scores.map((row, frame) => {
    const changed = bestTotal - changeCost;
    let best = 0;
    for (let chord = 0; chord < totals.length; chord++) {
      if (changed > totals[chord]) {
        totals[chord] = changed;
        starts[chord] = frame;
      }
      totals[chord] += row[chord];
      if (totals[chord] > totals[best]) best = chord;
    }
    bestTotal = totals[best];
    return { chord: best, from: starts[best], to: frame + 1 };
  });

  const path: ChordSpan[] = [];
  for (let to = scores.length; to > 0; to = lastSpans[to - 1].from) path.push(lastSpans[to - 1]);
  return path.reverse();
}
