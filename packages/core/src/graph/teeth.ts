import { noteGainDb } from '../dsp';
import { midiToHz, notesBetween } from '../music/pitch';
import { isHarmonic } from '../state/band-traits';
import type { Band, Scale } from '../state/types';
import { bandsOnCurve, curveHeightsDb } from './curve-height';
import { pointOnPlot } from './handles';
import { keyWidth, pointsPerDb, type Plot, type Point } from './plot';
import { isZoomed, MIN_KEY_WIDTH, viewRangeHz } from './viewport';

/** The tip of a harmonic band's peak or dip at one note. */
export interface Tooth extends Point {
  kind: 'tooth';
  band: Band;
  midi: number;
  /** The curve's height at the tip. */
  gainDb: number;
  /** The chord that gave it this height. */
  chord: Scale['chord'];
}

export interface Curve {
  plot: Plot;
  bands: Band[];
  scale: Scale;
}

/** A tooth that is shorter than this at 100%, in points, can't be seen, so it is not offered. */
const MIN_HEIGHT = 2;

/** The length of a harmonic band's tooth, from its floor, at a note whose amount is 1. */
export const fullNoteGainDb = (band: Band, scale: Scale, midi: number): number =>
  noteGainDb({ ...band, keepTone: false }, { ...scale, noteAmounts: undefined }, midi);

/** The tips at these ascending notes, on the summed curve that the band is part of. */
export function teethAt({ plot, bands, scale }: Curve, band: Band, midis: number[]): Tooth[] {
  const { chord, tuningA4Hz } = scale;
  const freqsHz = midis.map((midi) => midiToHz(midi, tuningA4Hz));
  const onCurve = bandsOnCurve(bands, band.channel);
  const harmonic = onCurve.filter(({ type }) => isHarmonic(type));
  const plainDb = curveHeightsDb(
    onCurve.filter(({ type }) => !isHarmonic(type)),
    scale,
    freqsHz,
  );
  return midis.map((midi, at) => {
    const gainDb = harmonic.reduce((sum, each) => sum + noteGainDb(each, scale, midi), plainDb[at]);
    return { ...pointOnPlot(plot, freqsHz[at], gainDb), kind: 'tooth', band, midi, gainDb, chord };
  });
}

/** The teeth that can be pulled: the selected harmonic band's, when zoomed in to single keys. */
export function visibleTeeth(curve: Curve, selectedIndex: number | null): Tooth[] {
  const { plot, bands, scale } = curve;
  const band = bands.find(({ index }) => index === selectedIndex);
  if (!band?.enabled || !isHarmonic(band.type)) return [];
  if (!isZoomed(plot.viewport) || keyWidth(plot) < MIN_KEY_WIDTH) return [];
  const { min, max } = viewRangeHz(plot.viewport);
  const midis = notesBetween(min, max, scale.tuningA4Hz).filter(
    (midi) => Math.abs(fullNoteGainDb(band, scale, midi)) * pointsPerDb(plot) >= MIN_HEIGHT,
  );
  return teethAt(curve, band, midis);
}
