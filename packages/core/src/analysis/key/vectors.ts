export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const dot = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((total, value, i) => total + value * b[i], 0);

/** Scales to a length of one. All zeros stay zeros. */
export function unit(values: readonly number[]): number[] {
  const length = Math.sqrt(dot(values, values)) || 1;
  return values.map((value) => value / length);
}

/** Scales to a sum of one. All zeros become equal shares. */
export function normalise(values: readonly number[]): number[] {
  const total = sum(values);
  return values.map((value) => (total > 0 ? value / total : 1 / values.length));
}

/** Zero mean and unit length, so that the dot product of two such vectors is their correlation. */
export function standardise(values: readonly number[]): number[] {
  const mean = sum(values) / values.length;
  return unit(values.map((value) => value - mean));
}

/** The sum of rows of equal length, each times its weight. */
export function weightedSum(
  rows: readonly number[][],
  weightOf: (row: number) => number,
): number[] {
  const total = rows[0].map(() => 0);
  rows.forEach((values, row) => {
    const weight = weightOf(row);
    for (let i = 0; i < total.length; i++) total[i] += weight * values[i];
  });
  return total;
}

/** Turns scores into chances that add up to one. */
export function softmax(scores: readonly number[]): number[] {
  const top = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - top));
  const total = sum(odds);
  return odds.map((value) => value / total);
}

/** The level of the louder frames, which a few clicks or long pauses do not change. */
export const percentile90 = (levels: readonly number[]): number =>
  Float64Array.from(levels).sort()[Math.floor(0.9 * levels.length)];

/** Moves twelve values, one for each pitch class, up by 0 to 11 semitones. */
export const transpose = (values: readonly number[], semitones: number): number[] =>
  values.map((_, note) => values[(note + 12 - semitones) % 12]);
