import { harmonicWeight } from '../dsp';
import type { Band } from '../state/types';
import { pointsPerDb, pointsPerOctave, type Plot } from './plot';
import type { Trace } from './curve-sum';
import { hzToOctave, octaveToHz } from './viewport';

/** Paths are in whole tenths of a point, since integers turn into text much faster. */
export const PATH_UNITS = 10;

/** An SVG path along the part of a trace that is in view. */
export function tracePath({ octaves, db }: Trace, plot: Plot): string {
  const { start, span } = plot.viewport;
  const xScale = pointsPerOctave(plot) * PATH_UNITS;
  const yScale = pointsPerDb(plot) * PATH_UNITS;
  const zero = (plot.height * PATH_UNITS) / 2;
  const lowest = 3 * zero;
  const highest = -zero;

  let first = 0;
  let last = octaves.length - 1;
  while (first < last && octaves[first + 1] <= start) first++;
  while (last > first && octaves[last - 1] >= start + span) last--;

  let path = '';
  for (let i = first; i <= last; i++) {
    const exact = zero + 0.5 - db[i] * yScale;
    const y = (exact > lowest ? lowest : exact < highest ? highest : exact) | 0;
    path += (i === first ? 'M' : 'L') + (((octaves[i] - start) * xScale + 0.5) | 0) + ' ' + y;
  }
  return path;
}

/** An area's sides lie this far outside the plot, so that an outline does not show them. */
export const OUTSIDE = 2 * PATH_UNITS;

/** Closes a path against a height, given in points. */
export const areaPath = (path: string, plot: Plot, y: number): string =>
  path &&
  `${path}H${Math.ceil(plot.width * PATH_UNITS) + OUTSIDE}V${Math.round(y * PATH_UNITS)}H${-OUTSIDE}Z`;

/** Samples on each side of a band's centre. They travel with it, and crowd at its tip. */
const ENVELOPE_OFFSETS = Array.from({ length: 65 }, (_, i) => Math.sinh((i - 32) / 4.4) / 70);

/** The lines that a harmonic band's in-key peaks and out-of-key dips reach. */
export function envelopePaths(band: Band, plot: Plot) {
  const centre = hzToOctave(band.freqHz);
  const octaves = ENVELOPE_OFFSETS.map((offset) => centre + offset);
  const weights = octaves.map((octave) => harmonicWeight(band, octaveToHz(octave)));
  const path = (gainDb: number) =>
    tracePath({ octaves, db: weights.map((weight) => weight * gainDb) }, plot);
  return { inKey: path(band.inKeyGainDb), outOfKey: path(band.outKeyGainDb) };
}
