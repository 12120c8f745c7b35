import { clampTo } from '../../math';
import { midiToHz, noteAmount, pitchClassOf } from '../../music';
import { LIMITS, type Band, type Scale } from '../../state';
import { writeWeights } from './envelope';

/**
 * A harmonic band's law, for consecutive notes from `firstMidi` that lie at `freqsHz`:
 * w(f) × amount × (in-key or out-of-key gain), held within ±24 dB. Dynamics (`changeDb`) then move
 * the in-key notes. An amount under 1 lessens that, but none takes it past the dynamics' range.
 */
export function writeNoteGains(
  gainsDb: Float64Array,
  band: Band,
  scale: Scale,
  freqsHz: Float64Array,
  firstMidi: number,
  changeDb: number,
): void {
  writeWeights(gainsDb, band, freqsHz);
  for (let note = 0; note < freqsHz.length; note++) {
    const pitchClass = pitchClassOf(firstMidi + note);
    const isInKey = scale.notes[pitchClass];
    const amount = noteAmount(scale, pitchClass);
    const weight = gainsDb[note];
    const restingDb = weight * amount * (isInKey ? band.inKeyGainDb : band.outKeyGainDb);
    gainsDb[note] = clampTo(restingDb, LIMITS.gainDb);
    if (isInKey) gainsDb[note] += weight * Math.min(1, amount) * changeDb;
  }
}

const point = new Float64Array(1);

/** A harmonic band's own gain at one note, enabled or not. `changeDb` is its dynamics' change. */
export function noteGainDb(band: Band, scale: Scale, midi: number, changeDb = 0): number {
  if (!scale.notes.includes(true)) return 0;
  point[0] = midiToHz(midi, scale.tuningA4Hz);
  writeNoteGains(point, band, scale, point, midi, changeDb);
  return point[0];
}
