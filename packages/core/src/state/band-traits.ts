import type { Band, BandType } from './types';

export type ShapeField =
  'gainDb' | 'inKeyGainDb' | 'outKeyGainDb' | 'harmonicWidthCents' | 'q' | 'slopeDbOct';

const COMB: ShapeField[] = ['inKeyGainDb', 'outKeyGainDb', 'harmonicWidthCents'];

const FIELDS: Record<BandType, ShapeField[]> = {
  bell: ['gainDb', 'q'],
  lowShelf: ['gainDb', 'q', 'slopeDbOct'],
  highShelf: ['gainDb', 'q', 'slopeDbOct'],
  lowCut: ['q', 'slopeDbOct'],
  highCut: ['q', 'slopeDbOct'],
  notch: ['q'],
  bandPass: ['q'],
  tilt: ['gainDb', 'q'],
  magicLowShelf: ['gainDb', 'q'],
  magicHighShelf: ['gainDb', 'q'],
  harmonicBell: [...COMB, 'q'],
  harmonicShelfLow: [...COMB, 'slopeDbOct'],
  harmonicShelfHigh: [...COMB, 'slopeDbOct'],
  harmonicResonator: [...COMB, 'q'],
};

export const isHarmonic = (type: BandType): boolean => FIELDS[type][0] === 'inKeyGainDb';

/** A band that is switched off is not soloed, whatever its flag says. */
export const isSoloed = (band: Band): boolean => band.solo && band.enabled;

export const isCut = (type: BandType): boolean => type === 'lowCut' || type === 'highCut';

/** The field that holds a type's main gain. Cuts, the notch and the band-pass have none. */
export function gainField(type: BandType): 'gainDb' | 'inKeyGainDb' | null {
  const [first] = FIELDS[type];
  return first === 'gainDb' || first === 'inKeyGainDb' ? first : null;
}

/** The fields that act on this band, besides its frequency. A 6 dB slope has no resonance. */
export function shapeFields({ type, slopeDbOct }: Band): ShapeField[] {
  const fields = FIELDS[type];
  const firstOrder = slopeDbOct === 6 && fields.includes('slopeDbOct');
  return firstOrder ? fields.filter((field) => field !== 'q') : fields;
}

/** The field that a pinch or the wheel changes. */
export const widthField = (band: Band): 'q' | 'slopeDbOct' =>
  !isCut(band.type) && shapeFields(band).includes('q') ? 'q' : 'slopeDbOct';

export const isResonator = (band: Band): boolean => band.type === 'harmonicResonator';

export const hasResonator = (bands: readonly Band[]): boolean => bands.some(isResonator);
