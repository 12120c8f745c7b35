import { SPECTRUM_BINS_PER_OCTAVE, spectrumBinAt } from '../analysis/spectrum';
import { midiToHz, pitchClassOf } from '../music/pitch';
import { noteRole, type NoteRole } from '../music/scales';
import type { Scale } from '../state/types';
import { keySide, type ByKey } from './comb-shapes';
import { toUnits } from './paths';
import { keyWidth, xOfHz, type Plot } from './plot';
import { lowestLevelDb } from './spectrum-scale';
import { pitchClarity } from './spectrum-shape';
import { noteMarks, type NoteMark } from './ticks';

/** The root is tallest and the notes outside the key are lowest, so colour is not the only sign. */
const KEY_TOPS: Record<NoteRole, number> = { root: 4, inKey: 12, outOfKey: 20 };
export const KEY_BOTTOM = 42;

/** The note strip's keys for these notes. */
export function keysPath(marks: NoteMark[], plot: Plot, bottom = KEY_BOTTOM): string {
  const pitch = keyWidth(plot);
  const width = toUnits(pitch - Math.min(2, 0.3 * pitch));
  const r = pitch < 6 ? 0 : Math.round(Math.min(30, width / 4));
  const across = width - 2 * r;
  let path = '';
  for (const { x, role } of marks) {
    const top = toUnits(KEY_TOPS[role]);
    const down = Math.max(0, toUnits(bottom) - top - 2 * r);
    path += `M${toUnits(x) - (across >> 1)} ${top}h${across}`;
    path += r
      ? `q${r} 0 ${r} ${r}v${down}q0 ${r} -${r} ${r}h-${across}q-${r} 0 -${r} -${r}v-${down}q0 -${r} ${r} -${r}z`
      : `v${down}h-${across}z`;
  }
  return path;
}

/** The keys of the chord that sounds, in every octave. They stand as tall as the root's. */
export function chordKeysPath(plot: Plot, scale: Scale, bottom = KEY_BOTTOM): string {
  const marks = noteMarks(plot, scale)
    .filter(({ midi }) => scale.chord?.includes(pitchClassOf(midi)))
    .map((mark) => ({ ...mark, role: 'root' as const }));
  return keysPath(marks, plot, bottom);
}

const SEMITONE_BINS = SPECTRUM_BINS_PER_OCTAVE / 12;
/** A note must stand this far above the dips on both sides of it. */
const PROMINENCE_DB = 6;
/** A note's glow is full at the loudest note's level, and gone this far under it. */
const GLOW_RANGE_DB = 21;
/** Undoes most of the spectrum's tilt, which would leave the bass dark. */
const UNTILT_DB_PER_OCTAVE = 2.5;
const [LOWEST_MIDI, HIGHEST_MIDI] = [24, 111];

/** How strongly each note sounds in a spectrum, from 0 to 1, by MIDI number. */
function noteGlows(
  levelsDb: ArrayLike<number>,
  { tuningA4Hz }: Scale,
  lowestDb: number,
): Map<number, number> {
  const peaks: [midi: number, db: number][] = [];
  const lowestBin = spectrumBinAt(midiToHz(LOWEST_MIDI, tuningA4Hz));
  let loudestDb = -Infinity;
  for (let midi = LOWEST_MIDI; midi <= HIGHEST_MIDI; midi++) {
    const centre = Math.round(lowestBin + (midi - LOWEST_MIDI) * SEMITONE_BINS);
    let top = centre - SEMITONE_BINS / 2;
    for (let bin = top + 1; bin < centre + SEMITONE_BINS / 2; bin++) {
      if (levelsDb[bin] > levelsDb[top]) top = bin;
    }
    const db = levelsDb[top];
    if (!(db > lowestDb) || levelsDb[top - 1] >= db || levelsDb[top + 1] > db) continue;
    let [left, right] = [db, db];
    for (let away = 1; away <= 2 * SEMITONE_BINS; away++) {
      if (levelsDb[top - away] < left) left = levelsDb[top - away];
      if (levelsDb[top + away] < right) right = levelsDb[top + away];
    }
    if (db - Math.max(left, right) < PROMINENCE_DB) continue;
    if (pitchClarity(midiToHz(midi, tuningA4Hz)) === 0) continue;
    const levelDb = db - (UNTILT_DB_PER_OCTAVE * midi) / 12;
    loudestDb = Math.max(loudestDb, levelDb);
    peaks.push([midi, levelDb]);
  }
  return new Map(
    peaks.map(([midi, db]) => [midi, Math.max(0, 1 - (loudestDb - db) / GLOW_RANGE_DB)]),
  );
}

/** The keys whose notes sound in a spectrum, in `steps` groups from faint to full. */
export function litKeyPaths(
  levelsDb: ArrayLike<number>,
  steps: number,
  plot: Plot,
  scale: Scale,
  bottom = KEY_BOTTOM,
): ByKey[] {
  const groups = Array.from({ length: steps }, () => ({ inKey: '', outOfKey: '' }));
  for (const [midi, glow] of noteGlows(levelsDb, scale, lowestLevelDb(plot))) {
    const x = xOfHz(plot, midiToHz(midi, scale.tuningA4Hz));
    if (glow === 0 || x < -keyWidth(plot) || x > plot.width + keyWidth(plot)) continue;
    const key = keysPath([{ midi, x, role: noteRole(midi, scale) }], plot, bottom);
    groups[Math.ceil(glow * steps) - 1][keySide(midi, scale)] += key;
  }
  return groups;
}
