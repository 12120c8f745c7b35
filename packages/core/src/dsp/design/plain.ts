import { dbToGain } from '../../math';
import { FLAT_Q, type Band } from '../../state';
import { FAR, prewarp, writeBandPass, writeFirstOrder, writeSecondOrder } from './analog';
import { writeBell } from './bell';

/**
 * Writes a band's sections and returns their count, which depends only on its type and slope.
 * The centre (in radians a sample), Q and gain are passed apart from the band because they glide.
 */
export type SectionWriter = (
  coefs: Float64Array,
  band: Band,
  centre: number,
  q: number,
  gainDb: number,
) => number;

const DB_PER_OCTAVE_PER_ORDER = 6;
export const orderOf = (band: Band): number => band.slopeDbOct / DB_PER_OCTAVE_PER_ORDER;

/** Butterworth's Q for the pair that starts at `section`. The sharpest pair takes the resonance. */
function pairQ(order: number, section: number, q: number): number {
  const flat = 0.5 / Math.cos((Math.PI * (section + 1)) / (2 * order));
  return section === order - 2 ? (flat * q) / FLAT_Q : flat;
}

/** A low-pass or a high-pass. Above first order, its gain at the corner is Q. */
export function writePass(
  coefs: Float64Array,
  side: 'low' | 'high',
  order: number,
  corner: number,
  q: number,
): number {
  const omega = prewarp(corner);
  const zero = side === 'low' ? FAR : 0;
  if (order === 1) writeFirstOrder(coefs, 0, zero, omega, 1);
  for (let section = 0; section + 1 < order; section += 2) {
    writeSecondOrder(coefs, section, zero, 0.5, omega, pairQ(order, section, q), 1);
  }
  return order;
}

/** A Butterworth shelf from `lowDb` to `highDb`, half way at the corner. */
function writeShelf(
  coefs: Float64Array,
  order: number,
  corner: number,
  q: number,
  lowDb: number,
  highDb: number,
): number {
  const omega = prewarp(corner);
  const spread = dbToGain((lowDb - highDb) / (2 * order));
  if (order === 1) writeFirstOrder(coefs, 0, omega * spread, omega / spread, dbToGain(lowDb));
  const pairGain = dbToGain((2 * lowDb) / order);
  for (let section = 0; section + 1 < order; section += 2) {
    const sharpness = pairQ(order, section, q);
    writeSecondOrder(
      coefs,
      section,
      omega * spread,
      sharpness,
      omega / spread,
      sharpness,
      pairGain,
    );
  }
  return order;
}

/** The Q of a magic shelf's bump and dip: never so wide that they reach the far shelf. */
const contourQ = (q: number): number => 1.2 * q ** 0.35;

/** How far a cut's corner moves so that its stop band changes by `changeDb`. */
const cornerShift = (band: Band, changeDb: number): number => dbToGain(changeDb / orderOf(band));

/**
 * The ten types that know no key. For those with no gain, `gainDb` is the dynamics' change: what
 * the band removes gets that much louder.
 */
export const writePlain: SectionWriter = (coefs, band, centre, q, gainDb) => {
  switch (band.type) {
    case 'lowShelf':
      return writeShelf(coefs, orderOf(band), centre, q, gainDb, 0);
    case 'highShelf':
      return writeShelf(coefs, orderOf(band), centre, q, 0, gainDb);
    case 'tilt':
      return writeShelf(coefs, 2, centre, q / 2, -gainDb / 2, gainDb / 2);
    case 'magicLowShelf':
      writeShelf(coefs, 2, centre, FLAT_Q, gainDb, 0);
      writeBell(coefs, 2, centre / 2, contourQ(q), 0.4 * gainDb);
      writeBell(coefs, 3, centre * 2, contourQ(q), -0.4 * gainDb);
      return 4;
    case 'magicHighShelf':
      writeShelf(coefs, 2, centre, 0.5, 0, gainDb);
      writeBell(coefs, 2, centre / 3, contourQ(q), -0.25 * gainDb);
      return 3;
    case 'lowCut':
      return writePass(coefs, 'high', orderOf(band), centre / cornerShift(band, gainDb), q);
    case 'highCut':
      return writePass(coefs, 'low', orderOf(band), centre * cornerShift(band, gainDb), q);
    case 'notch':
      writeSecondOrder(
        coefs,
        0,
        prewarp(centre),
        Infinity,
        prewarp(centre),
        q * dbToGain(gainDb),
        1,
      );
      return 2;
    case 'bandPass':
      writeBandPass(coefs, 0, prewarp(centre), q / dbToGain(gainDb));
      return 2;
    default:
      writeBell(coefs, 0, centre, q, gainDb);
      return 1;
  }
};
