import { noteAmount, pitchClassOf } from '../../music';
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
  const { inKeyGainDb, offChordGainDb = 0, outKeyGainDb } = band;
  const { min, max } = LIMITS.gainDb;
  writeWeights(gainsDb, band, freqsHz);
  for (let note = 0; note < freqsHz.length; note++) {
    const pitchClass = pitchClassOf(firstMidi + note);
    const field = noteGainField(band, scale, pitchClass);
    const amount = noteAmount(scale, pitchClass);
    const weight = gainsDb[note];
    let movedDb = 0;
    if (typeof changeDb !== 'number') movedDb = changeDb[firstMidi + note - LOWEST_MIDI] ?? 0;
    else if (field === 'inKeyGainDb') movedDb = changeDb;
    const otherDb = field === 'outKeyGainDb' ? outKeyGainDb : offChordGainDb;
    const restingDb = weight * amount * (field === 'inKeyGainDb' ? inKeyGainDb : otherDb);
    gainsDb[note] =
      Math.min(max, Math.max(min, restingDb)) + weight * Math.min(1, amount) * movedDb;
  }
}
