import { FLAT_Q, type Band } from '../../state';
import { NEPERS_PER_DB } from '../sections';
import { writeBell } from './bell';
import { writeBandPass, writeNotch, writePass, writeShelf } from './prototypes';
import { Shape } from './shape';

/**
 * Writes a band's sections and returns their count, which depends only on its type and slope. It
 * may change `shape`.
 */
export type SectionWriter = (coefs: Float64Array, band: Band, shape: Shape) => number;

const DB_PER_OCTAVE_PER_ORDER = 6;
export const orderOf = (band: Band): number => band.slopeDbOct / DB_PER_OCTAVE_PER_ORDER;

/** A magic shelf is a shelf, and bells at these multiples of its corner with these shares of its gain. */
const MAGIC = {
  low: {
    q: FLAT_Q,
    bells: [
      { ratio: 1 / 2, share: 0.4 },
      { ratio: 2, share: -0.4 },
    ],
  },
  high: { q: 0.5, bells: [{ ratio: 1 / 3, share: -0.25 }] },
};

const bell = new Shape();

function writeMagicShelf(coefs: Float64Array, kind: 'low' | 'high', shape: Shape): number {
  const { q, bells } = MAGIC[kind];
  // Q acts gently, so that the bells never get wide enough to reach the far end of the shelf.
  bell.q = 1.2 * Math.cbrt(shape.q);
  shape.q = q;
  const shelfCount = writeShelf(coefs, kind, 2, shape);
  for (let i = 0; i < bells.length; i++) {
    bell.centre = shape.centre * bells[i].ratio;
    bell.gainDb = shape.gainDb * bells[i].share;
    writeBell(coefs, shelfCount + i, bell);
  }
  return shelfCount + bells.length;
}

/**
 * The ten non-harmonic types. For those with no gain, `shape.gainDb` is the dynamics' change: the
 * corner or Q moves so that the stop band changes by that many decibels.
 */
export const writePlain: SectionWriter = (coefs, band, shape) => {
  const nepers = shape.gainDb * NEPERS_PER_DB;
  const order = orderOf(band);
  switch (band.type) {
    case 'lowShelf':
      return writeShelf(coefs, 'low', order, shape);
    case 'highShelf':
      return writeShelf(coefs, 'high', order, shape);
    case 'tilt':
      shape.q /= 2;
      return writeShelf(coefs, 'both', 2, shape);
    case 'magicLowShelf':
      return writeMagicShelf(coefs, 'low', shape);
    case 'magicHighShelf':
      return writeMagicShelf(coefs, 'high', shape);
    case 'lowCut':
      shape.centre /= Math.exp(nepers / order);
      return writePass(coefs, 'high', order, shape);
    case 'highCut':
      shape.centre *= Math.exp(nepers / order);
      return writePass(coefs, 'low', order, shape);
    case 'notch':
      shape.q *= Math.exp(nepers);
      return writeNotch(coefs, shape);
    case 'bandPass':
      shape.q /= Math.exp(nepers);
      return writeBandPass(coefs, shape);
    default:
      writeBell(coefs, 0, shape);
      return 1;
  }
};
