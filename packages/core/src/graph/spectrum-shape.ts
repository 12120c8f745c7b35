import { SPECTRUM_BINS, SPECTRUM_BINS_PER_OCTAVE, spectrumBinHz } from '../analysis/spectrum';
import { midiToHz } from '../music/pitch';
import type { Band, Scale } from '../state/types';
import { curveOf } from './band-curves';
import { keySide, type ByKey } from './comb-shapes';
import { createRunningSum } from './curve-sum';
import { barPath, PATH_UNITS, toUnits } from './paths';
import { keyWidth, pointsPerOctave, type Plot } from './plot';
import { samplesAt } from './sampling';
import { lowestLevelDb, spectrumHeight, spectrumLevel } from './spectrum-scale';
import { noteMarks } from './ticks';

/** The least distance between two points of the outline. */
const MIN_STEP = 2.5;
const ROUGH_POINTS = 144;
/** Where points are further apart than this, the outline is rounded. */
const CURVED_STEP = 4;
/** The outline's ends lie this far outside its box, in path units. */
const OUTSIDE = 2 * PATH_UNITS;

/**
 * A spectrum's line, or the area above or below it, in a box of the spectrum's height. Where bins
 * crowd, the highest of each group stands for it. A `rough` outline is quicker to paint.
 */
export function spectrumPath(
  levelsDb: ArrayLike<number>,
  plot: Plot,
  shape: 'above' | 'below' | 'line',
  rough = false,
): string {
  const { start, span } = plot.viewport;
  const step = pointsPerOctave(plot) / SPECTRUM_BINS_PER_OCTAVE;
  const group = Math.max(1, Math.round((rough ? plot.width / ROUGH_POINTS : MIN_STEP) / step));
  const origin = start * SPECTRUM_BINS_PER_OCTAVE;
  const last = Math.min(levelsDb.length - 1, (start + span) * SPECTRUM_BINS_PER_OCTAVE + group);
  const floor = toUnits(spectrumHeight(plot));
  const lowestDb = lowestLevelDb(plot);
  const xScale = step * PATH_UNITS;

  let path = '';
  let [lastX, lastY] = [0, 0];
  for (let bin = Math.floor(origin / group) * group; bin <= last; bin += group) {
    let top = bin;
    for (let i = bin + 1; i < bin + group && i <= last; i++) {
      if (levelsDb[i] > levelsDb[top]) top = i;
    }
    const db = levelsDb[top];
    const y = db > lowestDb ? (floor * (1 - spectrumLevel(plot, db))) | 0 : floor + OUTSIDE;
    const x = ((top - origin) * xScale) | 0;
    if (!path) path = `M${-OUTSIDE} ${y}`;
    else if (rough || step < CURVED_STEP) path += 'L' + x + ' ' + y;
    else path += `Q${lastX} ${lastY} ${(lastX + x) >> 1} ${(lastY + y) >> 1}`;
    lastX = x;
    lastY = y;
  }
  if (shape === 'line') return `${path}H${toUnits(plot.width) + OUTSIDE}`;
  const edge = shape === 'above' ? -OUTSIDE : floor + OUTSIDE;
  return `${path}H${toUnits(plot.width) + OUTSIDE}V${edge}H${-OUTSIDE}Z`;
}

export const TINT_STEPS = 4;

/**
 * How clearly a frequency is heard as a note, from 0 to 1. In the deep bass the analyser can't
 * tell semitones apart, and in the treble the overtones of every note lie on every other.
 */
export function pitchClarity(freqHz: number): number {
  const fadeIn = Math.log2(freqHz / 36) / 0.8;
  const fadeOut = Math.log2(6500 / freqHz) / 1.2;
  return Math.max(0, Math.min(1, fadeIn, fadeOut));
}

/** A stripe behind each note of the spectrum, in `TINT_STEPS` groups from faint to full. */
export function tintPaths(plot: Plot, scale: Scale): ByKey[] {
  const steps = Array.from({ length: TINT_STEPS }, () => ({ inKey: '', outOfKey: '' }));
  const [half, floor] = [keyWidth(plot) / 2, toUnits(spectrumHeight(plot))];
  for (const { midi, x } of noteMarks(plot, scale)) {
    const step = Math.round(TINT_STEPS * pitchClarity(midiToHz(midi, scale.tuningA4Hz))) - 1;
    const [left, right] = [toUnits(x - half), toUnits(x + half)];
    if (step >= 0) steps[step][keySide(midi, scale)] += barPath(left, right - left, 0, floor);
  }
  return steps;
}

/** Gives a function that works out what some bands make of a spectrum's mid channel. */
export function createSpectrumFilter(sampleRate: number) {
  const freqsHz = Array.from({ length: SPECTRUM_BINS }, (_, bin) => spectrumBinHz(bin));
  const samples = { ...samplesAt(freqsHz, sampleRate), notes: [] };
  const add = createRunningSum();
  return (levelsDb: number[], bands: Band[], scale: Scale): number[] => {
    const curves = bands
      .filter(({ enabled, channel }) => enabled && channel !== 'side')
      .map((band) => curveOf(band, { scale, samples }));
    const gainsDb = add(curves, samples.octaves.length);
    return levelsDb.map((db, bin) => db + (gainsDb[bin] ?? 0));
  };
}
