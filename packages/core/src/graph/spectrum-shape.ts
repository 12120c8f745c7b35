import { SPECTRUM_BINS_PER_OCTAVE, strongestPeaks } from '../analysis/spectrum';
import { clamp } from '../math';
import { areaPath, OUTSIDE, PATH_UNITS } from './paths';
import { pointsPerOctave, xOfHz, type Plot, type Point } from './plot';
import { viewRangeHz } from './viewport';

/** The spectrum's own axis runs from this level at the plot's floor. */
export const SPECTRUM_SHOWN_FROM_DB = -84;
/** The plot is this many dB high, which keeps music mostly under the 0 dB line and the curve. */
const SPAN_DB = 110;
const MIN_STEP = 2.5;

const heightOf = (plot: Plot, db: number): number =>
  plot.height * (1 - (db - SPECTRUM_SHOWN_FROM_DB) / SPAN_DB);

/** The area under a spectrum. Where bins crowd, the highest of each group stands for it. */
export function spectrumPath(levelsDb: ArrayLike<number>, plot: Plot): string {
  const { start, span } = plot.viewport;
  const step = pointsPerOctave(plot) / SPECTRUM_BINS_PER_OCTAVE;
  const group = Math.max(1, Math.round(MIN_STEP / step));
  const origin = start * SPECTRUM_BINS_PER_OCTAVE;
  const last = Math.min(levelsDb.length - 1, (start + span) * SPECTRUM_BINS_PER_OCTAVE + group);
  const yScale = (plot.height * PATH_UNITS) / SPAN_DB;
  const yOfZero = heightOf(plot, 0) * PATH_UNITS;
  const xScale = step * PATH_UNITS;

  let path = '';
  for (let bin = Math.floor(origin / group) * group; bin <= last; bin += group) {
    let top = bin;
    for (let i = bin + 1; i < bin + group && i <= last; i++) {
      if (levelsDb[i] > levelsDb[top]) top = i;
    }
    const db =
      levelsDb[top] < SPECTRUM_SHOWN_FROM_DB - 1 ? SPECTRUM_SHOWN_FROM_DB - 1 : levelsDb[top];
    const y = (yOfZero - db * yScale) | 0;
    path += (path ? '' : `M${-OUTSIDE} ${y}`) + 'L' + (((top - origin) * xScale) | 0) + ' ' + y;
  }
  return areaPath(path, plot, plot.height + 2);
}

export interface PeakLabel extends Point {
  freqHz: number;
  /** Where the peak's tip is; the label's centre is `x`, `y`. */
  tip: Point;
}

export const PEAK_LABEL_SIZE = 44;

/** Where a label tries to go, in half labels above its first place. Peaks have room beneath too. */
const SHIFTS = [0, -2, 2, -3, 3, -4, 4, -5, 5, 6];

/** Labels for the strongest peaks in view, each near its tip, clear of `handles` and the others. */
export function peakLabels(levelsDb: ArrayLike<number>, plot: Plot, handles: Point[]): PeakLabel[] {
  const { min, max } = viewRangeHz(plot.viewport);
  const half = PEAK_LABEL_SIZE / 2;
  const lowest = plot.height - 1.5 * half;
  const wanted = clamp(Math.floor(plot.width / 90), 5, 10);
  const labels: PeakLabel[] = [];
  const isClear = ({ x, y }: Point) =>
    y >= half &&
    y <= lowest &&
    [...handles, ...labels].every(
      (it) => Math.max(Math.abs(it.x - x), Math.abs(it.y - y)) >= 2 * half,
    );

  for (const { freqHz, db } of strongestPeaks(levelsDb, min, max, wanted)) {
    const tip = { x: xOfHz(plot, freqHz), y: heightOf(plot, db) };
    const x = clamp(tip.x, half, plot.width - half);
    const first = clamp(tip.y - half, half, lowest);
    const place = SHIFTS.map((shift) => ({ x, y: first - shift * (half + 0.5) })).find(isClear);
    if (place && db > SPECTRUM_SHOWN_FROM_DB) labels.push({ ...place, freqHz, tip });
  }
  return labels;
}
