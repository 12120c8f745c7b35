import { clampTo } from '../../math';
import { midiToHz, noteAmount, pitchClassOf } from '../../music';
import { LIMITS, noteGainField, type Band, type Scale } from '../../state';
import { writeWeights } from './envelope';
import { LOWEST_MIDI } from './note-table';

/** What a band's dynamics add: one number, or with Each note one for every note from `LOWEST_MIDI`. */
export type ChangeDb = number | ArrayLike<number>;

/**
 * A harmonic band's law, for consecutive notes from `firstMidi` that lie at `freqsHz`:
 * w(f) × amount × the note's gain, held within ±24 dB. Dynamics then move the notes that have the
 * in-key gain, or each note by itself. An amount under 1 lessens that, and one over 1 adds nothing.
 */
export function writeNoteGains(
  gainsDb: Float64Array,
  band: Band,
  scale: Scale,
  freqsHz: Float64Array,
  firstMidi: number,
  changeDb: ChangeDb,
): void {
  writeWeights(gainsDb, band, freqsHz);
  for (let note = 0; note < freqsHz.length; note++) {
    const pitchClass = pitchClassOf(firstMidi + note);
    const field = noteGainField(band, scale, pitchClass);
    const amount = noteAmount(scale, pitchClass);
    const weight = gainsDb[note];
    let movedDb = 0;
    if (typeof changeDb !== 'number') movedDb = changeDb[firstMidi + note - LOWEST_MIDI] ?? 0;
    else if (field === 'inKeyGainDb') movedDb = changeDb;
    gainsDb[note] =
      clampTo(weight * amount * (band[field] ?? 0), LIMITS.gainDb) +
      weight * Math.min(1, amount) * movedDb;
  }
}

const point = new Float64Array(1);

/** A harmonic band's own gain at one note, enabled or not. */
export function noteGainDb(band: Band, scale: Scale, midi: number, changeDb: ChangeDb = 0): number {
  if (!scale.notes.includes(true)) return 0;
  point[0] = midiToHz(midi, scale.tuningA4Hz);
  writeNoteGains(point, band, scale, point, midi, changeDb);
  return point[0];
}
