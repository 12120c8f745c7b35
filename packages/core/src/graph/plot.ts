import { hzToOctave, octaveToHz, type Viewport } from './viewport';

export interface Point {
  x: number;
  y: number;
}

/** The plot area in points, with what its axes show. */
export interface Plot {
  width: number;
  height: number;
  viewport: Viewport;
  rangeDb: number;
  /** The level at the top of the spectrum's own axis. Absent means the usual one. */
  spectrumTopDb?: number;
}

/** Room above and below the gain range, so that a node at its end shows whole. */
const MARGIN = 20;

/** Room on each side of the plot, so that a node at its edge is whole and clear of a back gesture. */
export const PLOT_GUTTER = 24;

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const pointsPerOctave = (plot: Plot): number => plot.width / plot.viewport.span;

export const keyWidth = (plot: Plot): number => pointsPerOctave(plot) / 12;

export const pointsPerDb = (plot: Plot): number =>
  Math.max(1, plot.height / 2 - MARGIN) / plot.rangeDb;

export const octaveAt = (plot: Plot, x: number): number =>
  plot.viewport.start + x / pointsPerOctave(plot);

export const hzAt = (plot: Plot, x: number): number => octaveToHz(octaveAt(plot, x));

export const xOfHz = (plot: Plot, freqHz: number): number =>
  (hzToOctave(freqHz) - plot.viewport.start) * pointsPerOctave(plot);

export const yOfDb = (plot: Plot, db: number): number => plot.height / 2 - db * pointsPerDb(plot);
