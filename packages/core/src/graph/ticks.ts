import { midiToHz, notesBetween } from '../music/pitch';
import { noteRole, type NoteRole } from '../music/scales';
import type { Scale } from '../state/types';
import { pointsPerDb, xOfHz, type Plot } from './plot';
import { viewRangeHz } from './viewport';

export interface NoteMark {
  midi: number;
  x: number;
  role: NoteRole;
}

const HALF_SEMITONE = 2 ** (1 / 24);

/** Every note whose key shows in the view, wholly or in part. */
export function noteMarks(plot: Plot, scale: Scale): NoteMark[] {
  const { min, max } = viewRangeHz(plot.viewport);
  return notesBetween(min / HALF_SEMITONE, max * HALF_SEMITONE, scale.tuningA4Hz).map((midi) => ({
    midi,
    x: xOfHz(plot, midiToHz(midi, scale.tuningA4Hz)),
    role: noteRole(midi, scale),
  }));
}

/** The roundest numbers come first, and so win where labels compete for room. */
const ROUND_HZ = [1, 5, 2, 3, 7, 4, 1.5, 6, 8, 2.5, 1.2, 9].flatMap((digits) =>
  [10, 100, 1000, 10000].map((decade) => digits * decade),
);
const LABEL_SPACING = 36;
const LABEL_HALF_WIDTH = 12;

export function frequencyTicks(plot: Plot): { freqHz: number; x: number }[] {
  const spacing = Math.max(LABEL_SPACING, plot.width / 18);
  const ticks: { freqHz: number; x: number }[] = [];
  for (const freqHz of ROUND_HZ) {
    const x = xOfHz(plot, freqHz);
    if (ticks.every((tick) => Math.abs(tick.x - x) >= spacing)) ticks.push({ freqHz, x });
  }
  return ticks.filter(({ x }) => x >= LABEL_HALF_WIDTH && x <= plot.width - LABEL_HALF_WIDTH);
}

/** The gains that get a line: whole decibels, and more of them in a taller plot. */
export function gainTicks(plot: Plot): number[] {
  const halfHeight = plot.rangeDb * pointsPerDb(plot);
  const parts = halfHeight < 70 ? 1 : halfHeight < 224 ? 2 : plot.rangeDb === 6 ? 3 : 4;
  return Array.from({ length: 2 * parts + 1 }, (_, i) => (plot.rangeDb * (parts - i)) / parts);
}
