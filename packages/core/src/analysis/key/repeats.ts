// How well one stretch of music repeats another, transposed. Songs that change key mostly go on
// with the same chords, so this tells a change from a bridge, and places it, where a profile can't.

/** Steps from `from` up to, but not including, `to`. */
export interface Stretch {
  from: number;
  to: number;
}

/**
 * For each step of `stretch`, the correlation of the phrase around it with the most similar phrase
 * of `model` raised by `semitones`. A phrase reaches `reach` steps to each side. `harmonies` are
 * standardised, twelve values a step.
 */
export function matchPhrases(
  harmonies: Float32Array,
  stretch: Stretch,
  model: Stretch,
  semitones: number,
  reach: number,
): Float32Array {
  const rows = stretch.to - stretch.from;
  const columns = model.to - model.from;
  const raised = new Float32Array(12 * columns).map(
    (_, i) => harmonies[12 * model.from + i - (i % 12) + ((i + 12 - semitones) % 12)],
  );
  const best = new Float32Array(rows).fill(-1);
  const sums = new Float32Array(rows + 1);

  // Each diagonal of the similarity matrix is one alignment of the two.
  for (let lag = 1 - rows; lag < columns; lag++) {
    const first = Math.max(0, -lag);
    const end = Math.min(rows, columns - lag);
    sums[first] = 0;
    for (let row = first; row < end; row++) {
      const a = 12 * (stretch.from + row);
      const b = 12 * (row + lag);
      let similarity = 0;
      for (let note = 0; note < 12; note++) similarity += harmonies[a + note] * raised[b + note];
      sums[row + 1] = sums[row] + similarity;
    }
    for (let row = first; row < end; row++) {
      const total = sums[Math.min(end, row + reach + 1)] - sums[Math.max(first, row - reach)];
      const length = Math.min(rows, row + reach + 1) - Math.max(0, row - reach);
      best[row] = Math.max(best[row], total / length);
    }
  }
  return best;
}
