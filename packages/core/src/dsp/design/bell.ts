import { dbToPower, SECTION_SIZE } from '../sections';

/*
 * A bell that keeps its analog shape up to Nyquist, in one section.
 *
 * The analog bell's power is (U + A²) / (U + 1/A²), with U = Q²(ω/ω₀ − ω₀/ω)². One digital section
 * can have U = Q²(x − x₀)² / (x·y), with x = sin²(ω/2) and y any straight line in x. The bilinear
 * transform takes a line that ends at zero, which is why it cramps. This one follows the y that
 * would make U exact: through its value at the centre, along its chord over the audible range.
 */

const CHORD_LOW = 1.0;
const CHORD_HIGH = 2.6;
/** Past this angle, the centre leaves the unit circle and only the bell's lower skirt remains. */
const LAST_CENTRE = 2.95;

const xAt = (omega: number): number => Math.sin(omega / 2) ** 2;

function exactY(omega: number, centre: number, centreX: number): number {
  const angle = Math.abs(omega - centre) < 1e-6 * centre ? centre * (1 - 1e-6) : omega;
  const x = xAt(angle);
  return ((x - centreX) / (angle / centre - centre / angle)) ** 2 / x;
}

/** Writes the bell as section number `section`. `centre` is in radians a sample. */
export function writeBell(
  coefs: Float64Array,
  section: number,
  centre: number,
  q: number,
  gainDb: number,
): void {
  const anchor = Math.min(centre, LAST_CENTRE);
  const anchorX = xAt(anchor);
  const centreX = anchorX + (Math.sin(anchor) * anchor * (1 - (anchor / centre) ** 2)) / 4;
  const anchorY = exactY(anchor, centre, centreX);
  const chord =
    (exactY(CHORD_HIGH, centre, centreX) - exactY(CHORD_LOW, centre, centreX)) /
    (xAt(CHORD_HIGH) - xAt(CHORD_LOW));
  const slope = Math.max(chord, (-0.9 * anchorY) / (1 - anchorX));
  const nyquistY = anchorY + slope * (1 - anchorX);

  // The minimum-phase factors of (x − x₀)² + k·x·y, for the numerator's k and the denominator's.
  const gain = dbToPower(gainDb / 2);
  const numK = gain / (q * q);
  const denK = 1 / (gain * q * q);
  const numSum = (centreX + Math.sqrt((1 - centreX) ** 2 + numK * nyquistY)) / 2;
  const denSum = (centreX + Math.sqrt((1 - centreX) ** 2 + denK * nyquistY)) / 2;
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
