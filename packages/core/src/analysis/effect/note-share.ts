import { clamp } from '../../math';
import { hzToMidi, pitchClassOf } from '../../music';
import type { Scale } from '../../state';
import type { Spectrogram, Spectrum } from '../song/spectrogram';
import type { Gains } from '../song/step-powers';

/** Pitched energy is what lies this near to a note, within this range. */
const PITCHED = { cents: 25, minHz: 100, maxHz: 4000 };

/** The points of a spectrogram that are near a note, with the part of each that is. */
export type PitchMap = { point: number; pitchClass: number; part: number }[];

export const pitchMap = ({ freqsHz, widthsHz }: Spectrogram, tuningA4Hz: number): PitchMap =>
  Array.from(freqsHz).flatMap((freqHz, point) => {
    if (freqHz < PITCHED.minHz || freqHz > PITCHED.maxHz) return [];
    const pitch = hzToMidi(freqHz, tuningA4Hz);
    const offCents = 100 * Math.abs(pitch - Math.round(pitch));
    const widthCents = 1200 * Math.log2(1 + widthsHz[point] / freqHz);
    const part = clamp((PITCHED.cents - offCents) / widthCents + 0.5, 0, 1);
    return part > 0 ? { point, pitchClass: pitchClassOf(Math.round(pitch)), part } : [];
  });

/** The pitched energy of each pitch class, after the gains if there are any. */
export function noteEnergies({ mid, side }: Spectrum, map: PitchMap, gains?: Gains): Float64Array {
  const energies = new Float64Array(12);
  for (const { point, pitchClass, part } of map) {
    energies[pitchClass] +=
      part * (mid[point] * (gains?.mid[point] ?? 1) + side[point] * (gains?.side[point] ?? 1));
  }
  return energies;
}

/** Adds up note energies under changing scales. A share is NaN while it has no energy to go by. */
export class ShareTally {
  private readonly key = { on: 0, all: 0 };
  private readonly chord = { on: 0, all: 0 };

  add(energies: Float64Array, { notes, chord }: Scale): void {
    energies.forEach((energy, pitchClass) => {
      this.key.all += energy;
      if (notes[pitchClass]) this.key.on += energy;
      if (chord) this.chord.all += energy;
      if (chord?.includes(pitchClass)) this.chord.on += energy;
    });
  }

  get inKey(): number {
    return this.key.on / this.key.all;
  }

  get inChord(): number {
    return this.chord.on / this.chord.all;
  }
}
