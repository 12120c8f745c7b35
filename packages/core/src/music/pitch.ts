import { mod } from '../math';

export const CONCERT_A4_HZ = 440;
const A4_MIDI = 69;

/** Takes fractions of a note too. */
export const midiToHz = (midi: number, tuningA4Hz: number): number =>
  tuningA4Hz * 2 ** ((midi - A4_MIDI) / 12);

/** The note number with its fraction: 69.5 is 50 cents above A4. */
export const hzToMidi = (freqHz: number, tuningA4Hz: number): number =>
  A4_MIDI + 12 * Math.log2(freqHz / tuningA4Hz);

export const pitchClassOf = (midi: number): number => mod(midi, 12);

/** The whole notes from `lowHz` to `highHz`, both included. */
export function notesBetween(lowHz: number, highHz: number, tuningA4Hz: number): number[] {
  const first = Math.ceil(hzToMidi(lowHz, tuningA4Hz) - 1e-9);
  const last = Math.floor(hzToMidi(highHz, tuningA4Hz) + 1e-9);
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, i) => first + i);
}
