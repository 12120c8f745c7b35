import { clampTo, type Range } from '../../math';
import { dot } from '../key/vectors';

const PROBE = 1e-3;
const SWEEPS = 30;
const MAX_DAMPING = 1e3;
/** A step that leaves more than this share of the squared error is the last. */
const SETTLED = 0.99;

export interface Fit {
  values: number[];
  errors: number[];
  /** The sum of the squared errors. */
  cost: number;
}

/**
 * Lowers the sum of the squared errors by Levenberg-Marquardt steps. Each step is solved by
 * projected Gauss-Seidel, which keeps every value in its range.
 */
export function leastSquares(
  errorsOf: (values: number[]) => number[],
  start: number[],
  ranges: Range[],
  maxSteps: number,
): Fit {
  const fitAt = (values: number[]): Fit => {
    const errors = errorsOf(values);
    return { values, errors, cost: dot(errors, errors) };
  };
  let fit = fitAt(start);
  for (let step = 0, damping = 0.1; step < maxSteps; step++) {
    const { values, errors, cost } = fit;
    const slopes = values.map((_, probed) =>
      errorsOf(values.map((value, i) => (i === probed ? value + PROBE : value))).map(
        (error, i) => (error - errors[i]) / PROBE,
      ),
    );
    const gradient = slopes.map((slope) => dot(slope, errors));
    const curvature = slopes.map((a) => slopes.map((b) => dot(a, b)));
    while (fit.cost === cost && damping < MAX_DAMPING) {
      const moves = values.map(() => 0);
      for (let sweep = 0; sweep < SWEEPS; sweep++) {
        curvature.forEach((row, i) => {
          const pull = gradient[i] + dot(row, moves) + damping * moves[i];
          moves[i] =
            clampTo(values[i] + moves[i] - pull / (row[i] + damping), ranges[i]) - values[i];
        });
      }
      const tried = fitAt(values.map((value, i) => value + moves[i]));
      damping *= tried.cost < cost ? 1 / 3 : 5;
      if (tried.cost < cost) fit = tried;
    }
    if (fit.cost >= SETTLED * cost) break;
  }
  return fit;
}
