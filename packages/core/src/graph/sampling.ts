import { createCurveGrid, type CurveGrid } from '../dsp';
import { clamp, clampTo } from '../math';
import { hzToMidi, midiToHz } from '../music/pitch';
import { LIMITS } from '../state/limits';
import type { Band } from '../state/types';
import { hzToOctave, viewRangeHz, type Viewport } from './viewport';

/** Where a curve is computed. */
export interface Samples {
  grid: CurveGrid;
  octaves: Float64Array;
  sampleRate: number;
  /** The notes that harmonic bands act on, and the sample that lies on each. */
  notes: { midi: number; sample: number }[];
}

export interface SamplingNeeds {
  viewport: Viewport;
  width: number;
  tuningA4Hz: number;
  sampleRate: number;
}

const MAX_SAMPLES = 530;
const KEPT = 6;
const recent = new Map<string, Samples>();

export function samplesAt(freqsHz: number[], sampleRate: number): Omit<Samples, 'notes'> {
  // A low sample rate has nothing above half of it to draw.
  const audible = freqsHz.filter((freqHz) => freqHz < sampleRate / 2);
  const octaves = new Float64Array(audible.map(hzToOctave));
  return { grid: createCurveGrid(audible, sampleRate), octaves, sampleRate };
}

/** Samples on each side of a note: all that a smooth curve needs, and the most for a comb. */
const SMOOTH_PER_SIDE = 2;
const MOST_PER_SIDE = 16;

/**
 * A sample on every note in view, and more that crowd toward it within `shoulder` semitones. They
 * are tied to the notes, not to the screen or a band, so no peak loses height or shimmers. The same
 * needs give the same object, which is what curves are cached by.
 */
function samplesAround(needs: SamplingNeeds, perSide: number, shoulder: number): Samples {
  const { viewport, tuningA4Hz, sampleRate } = needs;
  const { min, max } = viewRangeHz(viewport);
  const first = Math.floor(hzToMidi(min, tuningA4Hz));
  const last = Math.ceil(hzToMidi(max, tuningA4Hz));
  const key = [first, last, perSide, shoulder, tuningA4Hz, sampleRate].join();
  let samples = recent.get(key);
  if (!samples) {
    const freqsHz: number[] = [];
    const notes: Samples['notes'] = [];
    const stretch = Math.asinh(0.5 / shoulder) / perSide;
    for (let midi = first; midi <= last; midi++) {
      const noteHz = midiToHz(midi, tuningA4Hz);
      if (noteHz === clampTo(noteHz, LIMITS.freqHz) && noteHz < sampleRate / 2) {
        notes.push({ midi, sample: freqsHz.length + perSide - 1 });
      }
      for (let step = 1 - perSide; step <= perSide; step++) {
        freqsHz.push(midiToHz(midi + shoulder * Math.sinh(step * stretch), tuningA4Hz));
      }
    }
    samples = { ...samplesAt(freqsHz, sampleRate), notes };
  }
  recent.delete(key);
  recent.set(key, samples);
  if (recent.size > KEPT) recent.delete([...recent.keys()][0]);
  return samples;
}

/** Evenly spaced samples, for plain bands, envelopes and stems. */
export const smoothSamples = (needs: SamplingNeeds): Samples =>
  samplesAround(needs, Math.max(SMOOTH_PER_SIDE, Math.round(5 / needs.viewport.span)), 1);

/** Samples for the true curves of harmonic bands, as close to each note as the narrowest needs. */
export function combSamples(needs: SamplingNeeds, combs: Band[]): Samples {
  const budget = Math.min(MAX_SAMPLES, needs.width);
  const perSide = Math.floor(budget / (24 * needs.viewport.span));
  const narrowestCents = Math.min(...combs.map((band) => band.harmonicWidthCents));
  // In steps, so that sliding a width does not throw away the other bands' curves at each move.
  const shoulder = 2 ** Math.round(Math.log2(narrowestCents)) / 150;
  return samplesAround(needs, clamp(perSide, SMOOTH_PER_SIDE, MOST_PER_SIDE), shoulder);
}
