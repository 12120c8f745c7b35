import { FLAT_Q, shapeFields, type Band, type BandType } from '../../state';
import { prewarp, writeBandPass } from './analog';
import { orderOf, writePass, type SectionWriter } from './plain';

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

export const hasSlope = (band: Band): boolean => shapeFields(band).includes('slopeDbOct');

/** The filter that passes what a band acts on: what solo plays, and what its detector hears. */
export const writeRegion: SectionWriter = (coefs, band, centre, q) => {
  const region = REGIONS[band.type];
  if (region === 'all') return 0;
  if (region === 'around') {
    writeBandPass(coefs, 0, prewarp(centre), q);
    return 2;
  }
  const order = band.slopeDbOct > 12 && hasSlope(band) ? orderOf(band) : 2;
  return writePass(coefs, region, order, centre, FLAT_Q);
};

/** Below this, a tone is too far outside the region to count. */
export function regionFloorHz(band: Band): number {
  const region = REGIONS[band.type];
  if (region === 'low' || region === 'all') return 0;
  return (band.freqHz / 4) * (region === 'around' ? Math.min(1, band.q) : 1);
}
