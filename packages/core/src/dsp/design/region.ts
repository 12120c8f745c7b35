import {
  BAND_TYPES,
  defaultBand,
  FLAT_Q,
  shapeFields,
  type Band,
  type BandType,
} from '../../state';
import { writeBellRegion } from './bell';
import { orderOf, type SectionWriter } from './plain';
import { writePass } from './prototypes';

const REGIONS: Record<BandType, 'around' | 'low' | 'high' | 'all'> = {
  bell: 'around',
  lowShelf: 'low',
  highShelf: 'high',
  lowCut: 'low',
  highCut: 'high',
  notch: 'around',
  bandPass: 'around',
  tilt: 'all',
  magicLowShelf: 'low',
  magicHighShelf: 'high',
  harmonicBell: 'around',
  harmonicShelfLow: 'low',
  harmonicShelfHigh: 'high',
  harmonicResonator: 'around',
};

const SLOPED = BAND_TYPES.filter((type) =>
  shapeFields({ ...defaultBand(0), type }).includes('slopeDbOct'),
);

export const hasSlope = (band: Band): boolean => SLOPED.includes(band.type);

/** The filter that passes what a band acts on: what solo plays, and what its detector hears. */
export const writeRegion: SectionWriter = (coefs, band, shape) => {
  const region = REGIONS[band.type];
  if (region === 'all') return 0;
  if (region === 'around') return writeBellRegion(coefs, shape);
  shape.q = FLAT_Q;
  return writePass(coefs, region, hasSlope(band) ? Math.max(2, orderOf(band)) : 2, shape);
};

/** Below this, a tone is too far outside the region to count. */
export function regionFloorHz(band: Band): number {
  const region = REGIONS[band.type];
  if (region === 'low' || region === 'all') return 0;
  return (band.freqHz / 4) * (region === 'around' ? Math.min(1, band.q) : 1);
}
