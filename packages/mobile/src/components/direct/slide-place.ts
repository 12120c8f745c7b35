/** How a view that fills its parent is moved and stretched to end a fraction of the way across. */
export function slidePlace(fraction: number, from?: number) {
  'worklet';
  const shift = from === undefined ? fraction - 1 : (from + fraction - 1) / 2;
  return {
    translateX: `${(100 * shift).toFixed(2)}%` as `${number}%`,
    scaleX: from === undefined ? 1 : Math.abs(fraction - from),
  };
}
