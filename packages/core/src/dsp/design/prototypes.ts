import { FLAT_Q } from '../../state';
import { NEPERS_PER_DB } from '../sections';
import { AnalogSection, AT_DC, AT_INFINITY } from './analog';
import type { Shape } from './shape';

// Each of these writes from the first section on, and returns the number of sections.

/** In radians a sample: about 500 Hz. */
const SLOW_CORNER = 0.07;

const analog = new AnalogSection();
const { zeros, poles } = analog;

/** A Butterworth filter at the frequencies in `analog`. Q scales its highest-Q pole pair. */
function writeButterworth(coefs: Float64Array, order: number, shape: Shape): number {
  if (order === 1) analog.writeFirstOrder(coefs, 0);
  for (let section = 0; section + 1 < order; section += 2) {
    const flat = 0.5 / Math.cos((Math.PI * (section + 1)) / (2 * order));
    poles.q = section === order - 2 ? (flat * shape.q) / FLAT_Q : flat;
    zeros.q = zeros.omega === AT_INFINITY ? 0.5 : poles.q;
    analog.writeSecondOrder(coefs, section);
  }
  return Math.max(2, order);
}

/** A low-pass or a high-pass. Above first order, its gain at the corner is Q. */
export function writePass(
  coefs: Float64Array,
  kind: 'low' | 'high',
  order: number,
  shape: Shape,
): number {
  poles.prewarp(shape);
  zeros.omega = kind === 'low' ? AT_INFINITY : 0;
  const ratio = kind === 'low' ? poles.omega / AT_INFINITY : 1;
  analog.gain = order === 1 ? ratio : ratio * ratio;
  return writeButterworth(coefs, order, shape);
}

/** A shelf that is half way at the corner. With `both`, the highs get half and the lows minus half. */
export function writeShelf(
  coefs: Float64Array,
  kind: 'low' | 'high' | 'both',
  order: number,
  shape: Shape,
): number {
  const nepers = (shape.gainDb * NEPERS_PER_DB) / order;
  const spread = Math.exp(kind === 'low' ? nepers / 2 : -nepers / 2);
  poles.prewarp(shape);
  zeros.omega = poles.omega * spread;
  poles.omega /= spread;
  const topNepers = kind === 'low' ? 0 : kind === 'high' ? nepers : nepers / 2;
  analog.gain = Math.exp(topNepers * Math.min(order, 2));
  // A gain change ahead of low poles makes them thump, so a low corner applies its gain after them.
  const slowness = 1 / (1 + (shape.centre * shape.centre) / (SLOW_CORNER * SLOW_CORNER));
  analog.secondSectionGain = Math.exp(slowness * topNepers * Math.min(order, 2));
  const count = writeButterworth(coefs, order, shape);
  analog.secondSectionGain = 1;
  return count;
}

export function writeNotch(coefs: Float64Array, shape: Shape): number {
  poles.prewarp(shape, true);
  poles.q = shape.q;
  zeros.omega = poles.omega;
  zeros.q = Infinity;
  analog.gain = 1;
  analog.writeSecondOrder(coefs, 0);
  return 2;
}

/** Unity at the centre. Its zeros are s(s + AT_INFINITY): a pair whose frequency and Q tend to 0. */
export function writeBandPass(coefs: Float64Array, shape: Shape): number {
  poles.prewarp(shape, true);
  poles.q = shape.q;
  zeros.omega = AT_DC;
  zeros.q = AT_DC / AT_INFINITY;
  analog.gain = poles.omega / (shape.q * AT_INFINITY);
  analog.writeSecondOrder(coefs, 0);
  return 2;
}
