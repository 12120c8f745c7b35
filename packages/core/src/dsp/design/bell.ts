import { NEPERS_PER_DB, SECTION_SIZE } from '../sections';
import type { Shape } from './shape';

/*
 * A bell that keeps its analog shape up to Nyquist, in one section.
 *
 * The analog bell's power is (U + A²) / (U + 1/A²), with U = Q²(ω/ω₀ − ω₀/ω)². One digital section
 * can have U = Q²(x − x₀)² / (x·y), with x = sin²(ω/2) and y any straight line in x. The bilinear
 * transform takes a line that ends at zero, which is why it cramps. This one follows the y that
 * would make U exact: through its value at the centre, along a chord of its upper range.
 */

/** Past this angle, the centre leaves the unit circle and only the bell's lower skirt remains. */
const LAST_CENTRE = 2.95;

/** Where the exact y is taken: at the two ends of the chord, and at the centre. */
const angles = Float64Array.of(0, 2.7, 0);
const xs = angles.map((angle) => Math.sin(angle / 2) ** 2);
const ys = new Float64Array(3);

export function writeBell(coefs: Float64Array, section: number, shape: Shape): void {
  const { centre, q } = shape;
  const anchor = Math.min(centre, LAST_CENTRE);
  const halfSine = Math.sin(anchor / 2);
  const anchorX = halfSine * halfSine;
  // The slope of x against log ω, halved: (x − x₀) / (ω/ω₀ − ω₀/ω) tends to this at the centre.
  const rise = (anchor * Math.sqrt(anchorX - anchorX * anchorX)) / 2;
  const centreX = anchorX + rise * (1 - (anchor * anchor) / (centre * centre));
  // The chord that gives the least error at worst, found by search.
  angles[0] = 1.24 + 0.24 * anchor;
  xs[0] = (1 - Math.cos(angles[0])) / 2;
  angles[2] = anchor;
  xs[2] = anchorX;
  for (let i = 0; i < 3; i++) {
    const detune = angles[i] / centre - centre / angles[i];
    const ratio = Math.abs(detune) < 1e-7 ? rise : (xs[i] - centreX) / detune;
    ys[i] = (ratio * ratio) / xs[i];
  }
  const anchorY = ys[2];
  const chord = (ys[1] - ys[0]) / (xs[1] - xs[0]);
  const slope = Math.max(chord, (-0.9 * anchorY) / (1 - anchorX));
  const nyquistY = anchorY + slope * (1 - anchorX);

  // The minimum-phase factors of (x − x₀)² + k·x·y, for the numerator's k and the denominator's.
  const gain = Math.exp(shape.gainDb * NEPERS_PER_DB);
  const numK = gain / (q * q);
  const denK = 1 / (gain * q * q);
  const pastCentre = (1 - centreX) * (1 - centreX);
  const numSum = (centreX + Math.sqrt(pastCentre + numK * nyquistY)) / 2;
  const denSum = (centreX + Math.sqrt(pastCentre + denK * nyquistY)) / 2;
  const numOdd = Math.sqrt(numSum * numSum - (1 + numK * slope) / 4);
  const denOdd = Math.sqrt(denSum * denSum - (1 + denK * slope) / 4);

  const a0 = denSum + denOdd;
  const at = section * SECTION_SIZE;
  coefs[at] = (numSum + numOdd) / a0;
  coefs[at + 1] = (2 * (centreX - numSum)) / a0;
  coefs[at + 2] = (numSum - numOdd) / a0;
  coefs[at + 3] = (2 * (centreX - denSum)) / a0;
  coefs[at + 4] = (denSum - denOdd) / a0;
}
