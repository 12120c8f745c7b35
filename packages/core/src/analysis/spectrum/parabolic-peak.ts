/** The top of the parabola through a local maximum and its two neighbours. */
export function parabolicPeak(
  levelsDb: ArrayLike<number>,
  index: number,
): { at: number; db: number } {
  const slope = (levelsDb[index + 1] - levelsDb[index - 1]) / 2;
  const bend = levelsDb[index + 1] + levelsDb[index - 1] - 2 * levelsDb[index];
  const offset = -slope / bend;
  return { at: index + offset, db: levelsDb[index] + (slope * offset) / 2 };
}
