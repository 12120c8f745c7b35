import { clamp } from '../math';
import { isHarmonic } from '../state/band-traits';
import type { Band } from '../state/types';
import { curveOf, noteGainsOf } from './band-curves';
import { withSamples, type CurveScene } from './drawing';
import { PLOT_GUTTER, pointsPerOctave, yOfDb, type Plot, type Point } from './plot';

export const READOUT = { width: 232, height: 48 };

/** An upright stretch of the plot. */
export interface Column {
  x: number;
  top: number;
  bottom: number;
}

/** A band that moves a note by less than this has no peak there. */
const LEAST_PEAK_DB = 1;

/** What a band adds to the drawn curve at each note in view. */
export function peakColumns(band: Band, unsampled: CurveScene): Column[] {
  const scene = withSamples(unsampled);
  const { plot, samples } = scene;
  const { notes } = samples;
  const levelsOf = (each: Band): ((note: number) => number) => {
    const harmonic = isHarmonic(each.type);
    const db = harmonic ? noteGainsOf(each, scene) : curveOf(each, scene);
    return harmonic ? (note) => db[note] : (note) => db[notes[note].sample];
  };
  const unheard = band.channel === 'side' ? 'mid' : 'side';
  const own = levelsOf(band);
  const others = scene.bands
    .filter((each) => each.index !== band.index && each.enabled && each.channel !== unheard)
    .map(levelsOf);
  const columns: Column[] = [];
  for (let note = 0; note < notes.length; note++) {
    const ownDb = own(note);
    if (Math.abs(ownDb) < LEAST_PEAK_DB) continue;
    let baseDb = 0;
    for (const levelAt of others) baseDb += levelAt(note);
    const x = (samples.octaves[notes[note].sample] - plot.viewport.start) * pointsPerOctave(plot);
    const [from, to] = [yOfDb(plot, baseDb), yOfDb(plot, baseDb + ownDb)];
    columns.push({ x, top: Math.min(from, to), bottom: Math.max(from, to) });
  }
  return columns;
}

/** The distance kept from a finger or a handle: the usual one, and the least. */
const GAP = 48;
const LEAST_GAP = 22;
const PEAK_GAP = 6;
/** The in-key share is written above this line, and the axis's labels below `FOOT`. */
const TOP = 28;
const FOOT = 36;

/**
 * The read-out's top left corner. It is above the first of `held` (the fingers and their handles),
 * where the hand does not hide it; else beside it, over the bar above the plot, or at the foot.
 * It covers nothing that is held, and as few of `peaks` as it can.
 */
export function placeReadout(held: Point[], peaks: Column[], plot: Plot): Point {
  const { width, height } = READOUT;
  const [leftmost, rightmost] = [4 - PLOT_GUTTER, plot.width + PLOT_GUTTER - width - 4];
  const within = (x: number) => clamp(x, leftmost, rightmost);
  const spans = (left: number, x: number, gap: number) => x > left - gap && x < left + width + gap;
  const covers = (place: Point, x: number, top: number, bottom: number, gap: number) =>
    spans(place.x, x, gap) && bottom > place.y - gap && top < place.y + height + gap;

  const [{ x, y }] = held;
  const centred = within(x - width / 2);
  let ceiling = y - GAP;
  for (const it of held) if (spans(centred, it.x, GAP)) ceiling = Math.min(ceiling, it.y - GAP);
  for (const it of peaks) {
    if (spans(centred, it.x, PEAK_GAP)) ceiling = Math.min(ceiling, it.top - PEAK_GAP);
  }
  if (ceiling - height >= TOP) return { x: centred, y: ceiling - height };

  const across = [within(x + GAP), within(x - GAP - width), rightmost, leftmost];
  const places = [
    { x: centred, y: Math.max(-height, ceiling - height), hides: 0.5 },
    ...[centred, ...across].map((left) => ({ x: left, y: TOP, hides: 0 })),
    ...[centred, ...across].flatMap((left) => [
      { x: left, y: -height, hides: 0.6 },
      { x: left, y: plot.height - FOOT - height, hides: 0.7 },
    ]),
  ];
  const costs = places.map((place) => {
    let cost = place.hides;
    for (const it of held) if (covers(place, it.x, it.y, it.y, LEAST_GAP)) cost += 1000;
    for (const it of peaks) if (covers(place, it.x, it.top, it.bottom, PEAK_GAP - 1)) cost++;
    return cost;
  });
  const best = places[costs.indexOf(Math.min(...costs))];
  return { x: best.x, y: best.y };
}
