import { midiToHz } from '../../music';
import type { Band, Scale } from '../../state';
import { writeNoteGains, type ChangeDb } from '../design/note-gains';
import { TONE_OCTAVES, toneDbAt, writeToneLevels } from '../design/tone-floor';
import type { CurveGrid } from './grid';

const lastLevels = new WeakMap<Band, { scale: Scale; levelsDb: Float64Array }>();

function toneLevelsOf(band: Band, scale: Scale): Float64Array {
  const last = lastLevels.get(band);
  if (last?.scale === scale) return last.levelsDb;
  const levelsDb = new Float64Array(TONE_OCTAVES);
  writeToneLevels(levelsDb, band, scale);
  lastLevels.set(band, { scale, levelsDb });
  return levelsDb;
}

/** Keep tone's smooth gain, on which a band's teeth stand. It is 0 where the switch is off. */
export function toneFloorDb(band: Band, scale: Scale, { freqsHz }: CurveGrid): Float64Array {
  if (!band.keepTone) return new Float64Array(freqsHz.length);
  const levelsDb = toneLevelsOf(band, scale);
  return freqsHz.map((freqHz) => toneDbAt(levelsDb, freqHz));
}

/** Keep tone's gain under one note. */
export const noteFloorDb = (band: Band, scale: Scale, midi: number): number =>
  band.keepTone ? toneDbAt(toneLevelsOf(band, scale), midiToHz(midi, scale.tuningA4Hz)) : 0;

const point = new Float64Array(1);

/** A harmonic band's own gain at one note, enabled or not, with Keep tone's floor. */
export function noteGainDb(band: Band, scale: Scale, midi: number, changeDb: ChangeDb = 0): number {
  if (!scale.notes.includes(true)) return 0;
  point[0] = midiToHz(midi, scale.tuningA4Hz);
  writeNoteGains(point, band, scale, point, midi, changeDb);
  return point[0] + noteFloorDb(band, scale, midi);
}
