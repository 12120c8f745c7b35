import { bandCurveDb, createCurveGrid } from '../dsp';
import type { Band, Channel, Scale } from '../state/types';

/** Near enough to any rate for finding the curve under a finger. */
const SAMPLE_RATE = 48_000;

/** The bands that add up to the curve on which a channel is drawn. Stereo is on the mid's. */
export const bandsOnCurve = (bands: Band[], channel: Channel): Band[] =>
  bands.filter((band) => band.enabled && band.channel !== (channel === 'side' ? 'mid' : 'side'));

/** The sum of these bands' curves, at ascending frequencies. */
export function curveHeightsDb(bands: Band[], scale: Scale, freqsHz: number[]): number[] {
  const grid = createCurveGrid(freqsHz, SAMPLE_RATE);
  const curves = bands.map((band) => bandCurveDb(band, scale, grid));
  return freqsHz.map((_, at) => curves.reduce((sum, curve) => sum + curve[at], 0));
}
