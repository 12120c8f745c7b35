/** Matches a number, inside `toMatchObject` and the like. */
export const near = (value, within) => ({
  asymmetricMatch: (other) => Math.abs(other - value) <= within,
  toString: () => `${value} ± ${within}`,
});
