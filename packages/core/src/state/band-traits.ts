import type { Band, BandType, Scale } from './types';

export type NoteGainField = 'inKeyGainDb' | 'offChordGainDb' | 'outKeyGainDb';
export type ShapeField = 'gainDb' | NoteGainField | 'harmonicWidthCents' | 'q' | 'slopeDbOct';

interface Traits {
  /** The fields that act on the type, besides its frequency. */
  fields: ShapeField[];
  /** The field that holds its main gain. */
  gain: 'gainDb' | 'inKeyGainDb' | null;
  /** It acts on the scale's notes. */
  harmonic: boolean;
  /** What Q sets: a bandwidth, or the bump at the corner of a shelf or a cut. */
  q: 'bandwidth' | 'shelfCorner' | 'cutCorner' | null;
}

const COMB: ShapeField[] = ['inKeyGainDb', 'offChordGainDb', 'outKeyGainDb', 'harmonicWidthCents'];

// prettier-ignore
const TRAITS: Record<BandType, Traits> = {
  bell:              { harmonic: false, gain: 'gainDb',      q: 'bandwidth',   fields: ['gainDb', 'q'] },
  lowShelf:          { harmonic: false, gain: 'gainDb',      q: 'shelfCorner', fields: ['gainDb', 'q', 'slopeDbOct'] },
  highShelf:         { harmonic: false, gain: 'gainDb',      q: 'shelfCorner', fields: ['gainDb', 'q', 'slopeDbOct'] },
  lowCut:            { harmonic: false, gain: null,          q: 'cutCorner',   fields: ['q', 'slopeDbOct'] },
  highCut:           { harmonic: false, gain: null,          q: 'cutCorner',   fields: ['q', 'slopeDbOct'] },
  notch:             { harmonic: false, gain: null,          q: 'bandwidth',   fields: ['q'] },
  bandPass:          { harmonic: false, gain: null,          q: 'bandwidth',   fields: ['q'] },
  tilt:              { harmonic: false, gain: 'gainDb',      q: 'shelfCorner', fields: ['gainDb', 'q'] },
  magicLowShelf:     { harmonic: false, gain: 'gainDb',      q: 'shelfCorner', fields: ['gainDb', 'q'] },
  magicHighShelf:    { harmonic: false, gain: 'gainDb',      q: 'shelfCorner', fields: ['gainDb', 'q'] },
  harmonicBell:      { harmonic: true,  gain: 'inKeyGainDb', q: 'bandwidth',   fields: [...COMB, 'q'] },
  harmonicShelfLow:  { harmonic: true,  gain: 'inKeyGainDb', q: null,          fields: [...COMB, 'slopeDbOct'] },
  harmonicShelfHigh: { harmonic: true,  gain: 'inKeyGainDb', q: null,          fields: [...COMB, 'slopeDbOct'] },
  harmonicResonator: { harmonic: true,  gain: 'inKeyGainDb', q: 'bandwidth',   fields: [...COMB, 'q'] },
};

export const isHarmonic = (type: BandType): boolean => TRAITS[type].harmonic;

export const isCut = (type: BandType): boolean => TRAITS[type].q === 'cutCorner';

export const gainField = (type: BandType): Traits['gain'] => TRAITS[type].gain;

export const meaningOfQ = (type: BandType): Traits['q'] => TRAITS[type].q;

/** A band that is switched off is not soloed, whatever its flag says. */
export const isSoloed = (band: Band): boolean => band.solo && band.enabled;

/** The fields that act on this band, besides its frequency. A 6 dB slope has no resonance. */
export function shapeFields({ type, slopeDbOct, follows }: Band): ShapeField[] {
  const { fields } = TRAITS[type];
  const firstOrder = slopeDbOct === 6 && fields.includes('slopeDbOct');
  return fields.filter(
    (field) =>
      (field !== 'q' || !firstOrder) && (field !== 'offChordGainDb' || follows === 'chords'),
  );
}

/** The field that a pinch or the wheel changes. */
export const widthField = (band: Band): 'q' | 'slopeDbOct' =>
  !isCut(band.type) && shapeFields(band).includes('q') ? 'q' : 'slopeDbOct';

export const isResonator = (band: Band): boolean => band.type === 'harmonicResonator';

export const hasResonator = (bands: readonly Band[]): boolean => bands.some(isResonator);

export const followsChords = (band: Band): boolean =>
  band.follows === 'chords' && isHarmonic(band.type);

/** Whether held notes change any of these bands. */
export const arePlayable = (bands: readonly Band[]): boolean =>
  hasResonator(bands) || bands.some(followsChords);

/** Whether the band's dynamics are on, and move each note by itself. */
export const movesEachNote = ({ type, dynamics }: Band): boolean =>
  dynamics?.eachNote === true && dynamics.enabled && isHarmonic(type);

/** Which of a harmonic band's gains a pitch class gets. With no chord, the band follows the key. */
export function noteGainField(
  band: Band,
  scale: Scale,
  pitchClass: number,
  chord = scale.chord,
): NoteGainField {
  const hasChord = band.follows === 'chords' && chord !== undefined && chord.length > 0;
  if (hasChord && chord.includes(pitchClass)) return 'inKeyGainDb';
  if (!scale.notes[pitchClass]) return 'outKeyGainDb';
  return hasChord ? 'offChordGainDb' : 'inKeyGainDb';
}
