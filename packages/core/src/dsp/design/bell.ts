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

/** x₀, and the line y by its slope and its value at Nyquist. */
const fit = { centreX: 0.5, slope: 0.5, nyquistY: 0.5 };

function fitLine({ centre }: Shape): void {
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
  fit.centreX = centreX;
  fit.slope = slope;
  fit.nyquistY = anchorY + slope * (1 - anchorX);
}

/** The minimum-phase factor of w·(x − x₀)² + k·x·y, as c₀, c₁, c₂. Set w (0 or 1) and k first. */
class Factor {
  w = 1;
  k = 0.5;
  c0 = 0.5;
  c1 = 0.5;
  c2 = 0.5;

  solve(): void {
    const { w, k } = this;
    const centreX = w * fit.centreX;
    const sum = (centreX + Math.sqrt((w - centreX) * (w - centreX) + k * fit.nyquistY)) / 2;
    const odd = Math.sqrt(sum * sum - (w + k * fit.slope) / 4);
    this.c0 = sum + odd;
    this.c1 = 2 * (centreX - sum);
    this.c2 = sum - odd;
  }
}

const num = new Factor();
const den = new Factor();

function writeSection(coefs: Float64Array, section: number, shape: Shape): void {
  fitLine(shape);
  num.solve();
  den.solve();
  const at = section * SECTION_SIZE;
  coefs[at] = num.c0 / den.c0;
  coefs[at + 1] = num.c1 / den.c0;
  coefs[at + 2] = num.c2 / den.c0;
  coefs[at + 3] = den.c1 / den.c0;
  coefs[at + 4] = den.c2 / den.c0;
}

export function writeBell(coefs: Float64Array, section: number, shape: Shape): void {
  const gain = Math.exp(shape.gainDb * NEPERS_PER_DB);
  num.w = 1;
  num.k = gain / (shape.q * shape.q);
  den.k = 1 / (gain * shape.q * shape.q);
  writeSection(coefs, section, shape);
}

/** The band-pass of power 1 / (U + 1), in the first section. Returns the number of sections. */
export function writeBellRegion(coefs: Float64Array, shape: Shape): number {
  num.w = 0;
  num.k = den.k = 1 / (shape.q * shape.q);
  writeSection(coefs, 0, shape);
  return 1;
}
