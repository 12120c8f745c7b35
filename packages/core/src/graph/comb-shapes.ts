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

/** The teeth of a curve. Where a band follows a chord, `inKey` has the chord's notes. */
export interface TeethPaths extends ByKey {
  /** The key's other notes, under a chord that is followed. */
  offChord: string;
}

export const NO_TEETH: TeethPaths = { inKey: '', offChord: '', outOfKey: '' };

/** What the harmonic bands add at a note, on top of the plain bands and their own floors. */
export interface Stem {
  kind: keyof TeethPaths;
  octave: number;
  baseDb: number;
  gainDb: number;
}

/** A stem's share of its key's width. In-key stems are wider, so colour is not the only sign. */
const STEM_SHARE = { inKey: 0.5, offChord: 0.42, outOfKey: 0.34 };
const WIDEST_STEM = { inKey: 4, offChord: 3, outOfKey: 2.5 };

/** A stem that is shorter than this many decibels is left out. */
export const shortestStemDb = (plot: Plot): number => 1.2 / pointsPerDb(plot);

/** A bar for each note. Where mid and side both have one, `half` sets them left (−1) and right (1). */
export function stemPaths(
  stems: Stem[],
  plot: Plot,
  half: (note: number) => -1 | 0 | 1,
): TeethPaths {
  const paths = { ...NO_TEETH };
  const [perOctave, key] = [pointsPerOctave(plot), keyWidth(plot)];
  const [perDb, shortestDb] = [pointsPerDb(plot), shortestStemDb(plot)];
  for (let note = 0; note < stems.length; note++) {
    const { kind, octave, baseDb, gainDb } = stems[note];
    const x = (octave - plot.viewport.start) * perOctave;
    if (Math.abs(gainDb) < shortestDb || x < -key || x > plot.width + key) continue;
    const shift = half(note);
    const width = Math.min(key * STEM_SHARE[kind], WIDEST_STEM[kind]) * (shift ? 0.7 : 1);
    const from = (plot.height / 2 - baseDb * perDb) * PATH_UNITS;
    const left = (x + (width * (1.3 * shift - 1)) / 2) * PATH_UNITS;
    paths[kind] += barPath(left, width * PATH_UNITS, from, from - gainDb * perDb * PATH_UNITS);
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
  plot: Plot,
): TeethPaths & { line: string } {
  const paths = { ...NO_TEETH, line: 'M' + pointAt(curve, 0) };
  const key = keyWidth(plot) * PATH_UNITS;
  const firstX = (stems[0].octave - plot.viewport.start) * 12 * key;
  const kinds = stems.map(({ kind }) => kind);
  const gainsDb = stems.map(({ gainDb }) => gainDb);
  const last = stems.length - 1;
  const { xs, ys } = curve;
  const baseYs = base.ys;
  let from = 0;
  let kind: keyof TeethPaths | null = null;
  for (let i = 0, end = xs.length - 1; i <= end; i++) {
    const position = (xs[i] - firstX) / key;
    let note = position < 0 ? 0 : position > last ? last : (position + 0.5) | 0;
    const rise = baseYs[i] - ys[i];
    if (rise * gainsDb[note] <= 0) {
      const neighbour = position < note ? note - 1 : note + 1;
      if (rise * gainsDb[neighbour] > 0) note = neighbour;
    }
    if (kinds[note] === kind && i < end) continue;
    if (kind) {
      const edge = lineThrough(curve, from, i);
      let foot = '';
      for (let at = i; at > from; at -= BASE_STRIDE) foot += 'L' + pointAt(base, at);
      paths.line += edge;
      paths[kind] += `M${pointAt(curve, from)}${edge}${foot}L${pointAt(base, from)}Z`;
    }
    from = i;
    kind = kinds[note];
  }
  return paths;
}
