import { pitchClassOf } from '../music/pitch';
import type { Scale } from '../state/types';
import { barPath, lineThrough, PATH_UNITS, pointAt, type Polyline } from './paths';
import { keyWidth, pointsPerDb, pointsPerOctave, type Plot } from './plot';

/** Two paths, which take the colours of the notes in the key and of those outside it. */
export interface ByKey {
  inKey: string;
  outOfKey: string;
}

export const keySide = (midi: number, scale: Scale): keyof ByKey =>
  scale.notes[pitchClassOf(midi)] ? 'inKey' : 'outOfKey';

/** What the harmonic bands add at a note, on top of the plain ones. */
export interface Stem {
  midi: number;
  octave: number;
  baseDb: number;
  gainDb: number;
}

/** A stem's share of its key's width. In-key stems are wider, so colour is not the only sign. */
const STEM_SHARE = { inKey: 0.5, outOfKey: 0.34 };
const WIDEST_STEM = { inKey: 4, outOfKey: 2.5 };

/** A stem that is shorter than this many decibels is left out. */
export const shortestStemDb = (plot: Plot): number => 1.2 / pointsPerDb(plot);

/** A bar for each note. Where mid and side both have one, `half` sets them left (−1) and right (1). */
export function stemPaths(
  stems: Stem[],
  scale: Scale,
  plot: Plot,
  half: (note: number) => -1 | 0 | 1,
): ByKey {
  const paths = { inKey: '', outOfKey: '' };
  const [perOctave, key] = [pointsPerOctave(plot), keyWidth(plot)];
  const [perDb, shortestDb] = [pointsPerDb(plot), shortestStemDb(plot)];
  for (let note = 0; note < stems.length; note++) {
    const { midi, octave, baseDb, gainDb } = stems[note];
    const x = (octave - plot.viewport.start) * perOctave;
    if (Math.abs(gainDb) < shortestDb || x < -key || x > plot.width + key) continue;
    const side = keySide(midi, scale);
    const shift = half(note);
    const width = Math.min(key * STEM_SHARE[side], WIDEST_STEM[side]) * (shift ? 0.7 : 1);
    const from = (plot.height / 2 - baseDb * perDb) * PATH_UNITS;
    const left = (x + (width * (1.3 * shift - 1)) / 2) * PATH_UNITS;
    paths[side] += barPath(left, width * PATH_UNITS, from, from - gainDb * perDb * PATH_UNITS);
  }
  return paths;
}

/** A tooth is closed through every so many points of the plain bands' line. */
const BASE_STRIDE = 6;

/**
 * The true curve, and the areas between it and the plain bands' line, by note. A point takes its
 * nearest note's colour, unless it lies on the flank of a neighbour that points the other way.
 */
export function toothPaths(
  curve: Polyline,
  base: Polyline,
  stems: Stem[],
  scale: Scale,
  plot: Plot,
): ByKey & { line: string } {
  const paths = { inKey: '', outOfKey: '', line: 'M' + pointAt(curve, 0) };
  const key = keyWidth(plot) * PATH_UNITS;
  const firstX = (stems[0].octave - plot.viewport.start) * 12 * key;
  const sides = stems.map(({ midi }) => keySide(midi, scale));
  const gainsDb = stems.map(({ gainDb }) => gainDb);
  const last = stems.length - 1;
  const { xs, ys } = curve;
  const baseYs = base.ys;
  let from = 0;
  let side: keyof ByKey | null = null;
  for (let i = 0, end = xs.length - 1; i <= end; i++) {
    const position = (xs[i] - firstX) / key;
    let note = position < 0 ? 0 : position > last ? last : (position + 0.5) | 0;
    const rise = baseYs[i] - ys[i];
    if (rise * gainsDb[note] <= 0) {
      const neighbour = position < note ? note - 1 : note + 1;
      if (rise * gainsDb[neighbour] > 0) note = neighbour;
    }
    if (sides[note] === side && i < end) continue;
    if (side) {
      const edge = lineThrough(curve, from, i);
      let foot = '';
      for (let at = i; at > from; at -= BASE_STRIDE) foot += 'L' + pointAt(base, at);
      paths.line += edge;
      paths[side] += `M${pointAt(curve, from)}${edge}${foot}L${pointAt(base, from)}Z`;
    }
    from = i;
    side = sides[note];
  }
  return paths;
}
