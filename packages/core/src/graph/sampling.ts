import { createCurveGrid, type CurveGrid } from '../dsp';
import { clamp } from '../math';
import { hzToMidi, midiToHz } from '../music/pitch';
import { isHarmonic } from '../state/band-traits';
import { LIMITS } from '../state/limits';
import type { Band } from '../state/types';
import { hzToOctave, viewRangeHz, type Viewport } from './viewport';

/** Where a curve is computed. */
export interface Samples {
  grid: CurveGrid;
  octaves: Float64Array;
  sampleRate: number;
}

export interface SamplingNeeds {
  viewport: Viewport;
  width: number;
  tuningA4Hz: number;
  narrowestCents: number;
  sampleRate: number;
}

const MAX_SAMPLES = 740;
const KEPT = 4;
const recent = new Map<string, Samples>();

export const narrowestPeakCents = (bands: Band[]): number =>
  Math.min(
    LIMITS.harmonicWidthCents.max,
    ...bands.filter(({ type }) => isHarmonic(type)).map((band) => band.harmonicWidthCents),
  );

export function samplesAt(freqsHz: number[], sampleRate: number): Samples {
  // A low sample rate has nothing above half of it to draw.
  const audible = freqsHz.filter((freqHz) => freqHz < sampleRate / 2);
  const octaves = new Float64Array(audible.map(hzToOctave));
  return { grid: createCurveGrid(audible, sampleRate), octaves, sampleRate };
}

/**
 * A sample on every note in view, and more that crowd toward it as far as the narrowest peak needs.
 * They are tied to the notes, not to the screen or a band, so no peak loses height or shimmers.
 * The same needs give the same object, which is what curves are cached by.
 */
export function samplesFor(needs: SamplingNeeds): Samples {
  const { viewport, width, tuningA4Hz, sampleRate } = needs;
  const { min, max } = viewRangeHz(viewport);
  const first = Math.floor(hzToMidi(min, tuningA4Hz));
  const last = Math.ceil(hzToMidi(max, tuningA4Hz));
  const budget = Math.min(MAX_SAMPLES, width);
  const perSide = clamp(Math.floor(budget / (24 * viewport.span)), 2, 16);
  // In steps, so that sliding a width does not throw away the other bands' curves at each move.
  const shoulder = 2 ** Math.round(Math.log2(needs.narrowestCents)) / 150;

  const key = [first, last, perSide, shoulder, tuningA4Hz, sampleRate].join();
  let samples = recent.get(key);
  if (!samples) {
    const freqsHz: number[] = [];
    const stretch = Math.asinh(0.5 / shoulder) / perSide;
    for (let midi = first; midi <= last; midi++) {
      for (let step = 1 - perSide; step <= perSide; step++) {
        freqsHz.push(midiToHz(midi + shoulder * Math.sinh(step * stretch), tuningA4Hz));
      }
    }
    samples = samplesAt(freqsHz, sampleRate);
  }
  recent.delete(key);
  recent.set(key, samples);
  if (recent.size > KEPT) recent.delete([...recent.keys()][0]);
  return samples;
}
