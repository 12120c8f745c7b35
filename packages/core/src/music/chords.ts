import { semitones } from '@tonaljs/interval';
import type { Scale } from '../state/types';
import { pitchClassOf } from './pitch';
import { baseScaleType, keyIntervals, scaleTypeOf } from './scales';
import { pitchClassName } from './spelling';

export type ChordQuality = 'major' | 'minor' | 'diminished' | 'augmented';

export interface Triad {
  /** Pitch classes: the root, the third and the fifth. */
  notes: number[];
  quality: ChordQuality;
  /** "F♯°" */
  symbol: string;
  /** "vii°" */
  numeral: string;
}

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const SIGNS = { major: '', minor: '', diminished: '°', augmented: '+' };

function qualityOf([root, third, fifth]: number[]): ChordQuality {
  const fifthSize = pitchClassOf(fifth - root);
  if (fifthSize !== 7) return fifthSize < 7 ? 'diminished' : 'augmented';
  return pitchClassOf(third - root) === 3 ? 'minor' : 'major';
}

/** The triad on each of the key's seven degrees. */
export function diatonicTriads(scale: Scale): Triad[] {
  const degrees = keyIntervals(scale).map((each) => pitchClassOf(scale.root + semitones(each)));
  return NUMERALS.map((numeral, degree) => {
    const notes = [0, 2, 4].map((steps) => degrees[(degree + steps) % 7]);
    const quality = qualityOf(notes);
    const hasMinorThird = quality === 'minor' || quality === 'diminished';
    return {
      notes,
      quality,
      symbol: pitchClassName(notes[0], scale) + (quality === 'minor' ? 'm' : SIGNS[quality]),
      numeral: (hasMinorThird ? numeral.toLowerCase() : numeral) + SIGNS[quality],
    };
  });
}

/** A scale of just these notes. Its root is the first that makes it a listed scale or chord. */
export function scaleOfNotes(pitchClasses: readonly number[], tuningA4Hz: number): Scale {
  const notes = Array.from({ length: 12 }, (_, note) => pitchClasses.includes(note));
  const candidates = pitchClasses.map((root) => ({ root, name: '', notes, tuningA4Hz }));
  const scale = candidates.find(scaleTypeOf) ?? candidates[0];
  return { ...scale, name: baseScaleType(scale) };
}
