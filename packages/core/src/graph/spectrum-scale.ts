// The spectrum's own dB axis, which is fitted to the sound and has nothing to do with the gain axis.
import { SPECTRUM_FLOOR_DB } from '../analysis/spectrum';
import { clamp } from '../math';
import type { Plot } from './plot';

/** The top of the axis until a sound has been analysed. It suits a finished song. */
export const USUAL_SPECTRUM_TOP_DB = -20;
/** The axis covers this many decibels, and its top is `TOP_SHARE` of the way up the spectrum's box. */
const SPAN_DB = 60;
const TOP_SHARE = 0.86;
/** How far the loud moments of music rise above the highest point of its mean spectrum. */
const HEADROOM_DB = 12;
const FIT_STEP_DB = 5;

/** The top of the axis that suits a mean spectrum, or null for silence. */
export function fitSpectrumTopDb(meanDb: readonly number[]): number | null {
  const highestDb = Math.max(...meanDb);
  if (!(highestDb > SPECTRUM_FLOOR_DB)) return null;
  const topDb = FIT_STEP_DB * Math.round((highestDb + HEADROOM_DB) / FIT_STEP_DB);
  return clamp(topDb, SPECTRUM_FLOOR_DB + SPAN_DB, SPAN_DB);
}

/** The spectrum keeps to the foot of the plot, which leaves music mostly under the 0 dB line. */
export const spectrumHeight = (plot: Plot): number => Math.round(0.55 * plot.height);

/** The level at the plot's floor. */
export const lowestLevelDb = ({ spectrumTopDb = USUAL_SPECTRUM_TOP_DB }: Plot): number =>
  spectrumTopDb - SPAN_DB;

/** The share of the spectrum's height that a level reaches. Levels over the axis's top are squeezed in. */
export function spectrumLevel(plot: Plot, db: number): number {
  const share = (TOP_SHARE * (db - lowestLevelDb(plot))) / SPAN_DB;
  const room = 0.98 - TOP_SHARE;
  return share <= TOP_SHARE ? share : TOP_SHARE + room * Math.tanh((share - TOP_SHARE) / room);
}

export const yOfLevel = (plot: Plot, db: number): number =>
  plot.height - spectrumHeight(plot) * spectrumLevel(plot, db);

/** In points: between two labels, and from a label's middle to the floor. */
const LABEL_SPACING = 28;
const LABEL_FOOT = 22;

/** The levels that get a label, from the highest. */
export function levelTicks(plot: Plot): number[] {
  const pointsPerDb = (TOP_SHARE * spectrumHeight(plot)) / SPAN_DB;
  const stepDb = [10, 20].find((db) => db * pointsPerDb >= LABEL_SPACING) ?? 30;
  const highestDb = 10 * Math.floor((lowestLevelDb(plot) + SPAN_DB - FIT_STEP_DB) / 10);
  return Array.from({ length: SPAN_DB / stepDb }, (_, step) => highestDb - step * stepDb).filter(
    (db) => yOfLevel(plot, db) <= plot.height - LABEL_FOOT,
  );
}
