import { bandCurveDb, noteGainDb, toneFloorDb, writeWeights, type ChangeDb } from '../dsp';
import { isHarmonic, movesEachNote } from '../state/band-traits';
import type { Band, Scale } from '../state/types';
import type { Samples } from './sampling';

/** What a band's curves depend on, besides the band. */
export interface CurveContext {
  scale: Scale;
  samples: Samples;
  /** How far its dynamics have moved each band, by index. A band with no entry is at rest. */
  gainChangeDb?: ArrayLike<number>;
  /** The same for each note, of the bands with Each note. */
  noteChangesDb?: Partial<Record<number, number[]>>;
  /** The pitch classes that resonators follow in place of the scale, while the keyboard is played. */
  heldNotes?: readonly number[] | null;
}

/** A smaller move would not show, and would cost a new curve. */
const CHANGE_STEP_DB = 0.05;

function changeDbOf(band: Band, { gainChangeDb, noteChangesDb }: CurveContext): ChangeDb {
  if (!band.dynamics?.enabled) return 0;
  const ofNotes = noteChangesDb?.[band.index];
  if (ofNotes && movesEachNote(band)) return ofNotes;
  return Math.round((gainChangeDb?.[band.index] ?? 0) / CHANGE_STEP_DB) * CHANGE_STEP_DB;
}

const heldNotesOf = (band: Band, { heldNotes }: CurveContext) =>
  (band.type === 'harmonicResonator' && heldNotes) || null;

/** The band and scale that give a played resonator's curve: its held notes, on its floor. */
function asPlayed(band: Band, context: CurveContext): [Band, Scale] {
  const held = heldNotesOf(band, context);
  if (!held) return [band, context.scale];
  const notes = context.scale.notes.map((_, note) => held.length === 0 || held.includes(note));
  const inKeyGainDb = held.length === 0 ? band.outKeyGainDb : band.inKeyGainDb;
  return [
    { ...band, inKeyGainDb, keepTone: false },
    { ...context.scale, notes, noteAmounts: undefined, chord: undefined },
  ];
}

/** Keeps each band's last result, at rest and as its dynamics move it. Bands never change in place. */
function cached<T>(compute: (band: Band, context: CurveContext, changeDb: ChangeDb) => T) {
  type Entry = {
    scale: Scale | null;
    held: CurveContext['heldNotes'];
    changeDb: ChangeDb;
    value: T;
  };
  const bySamples = new WeakMap<Samples, WeakMap<Band, Entry[]>>();
  return (band: Band, context: CurveContext): T => {
    let byBand = bySamples.get(context.samples);
    if (!byBand) bySamples.set(context.samples, (byBand = new WeakMap()));
    let entries = byBand.get(band);
    if (!entries) byBand.set(band, (entries = []));
    const scale = isHarmonic(band.type) ? context.scale : null;
    const changeDb = changeDbOf(band, context);
    const place = changeDb === 0 ? 0 : 1;
    const held = heldNotesOf(band, context);
    const last = entries[place];
    if (last?.scale !== scale || last.held !== held || last.changeDb !== changeDb) {
      entries[place] = { scale, held, changeDb, value: compute(band, context, changeDb) };
    }
    return entries[place].value;
  };
}

/** A band's true curve at the samples. */
export const curveOf = cached((band, context, changeDb) =>
  bandCurveDb(...asPlayed(band, context), context.samples.grid, changeDb),
);

const SHARP_DB = 0.3;
const TIP_SAMPLES = 12;

/** The frequencies between the samples that a plain band needs to keep its sharp tips. */
export const tipsOf = cached((band, context, changeDb) => {
  const db = curveOf(band, context);
  const { freqsHz } = context.samples.grid;
  const tipsHz: number[] = [];
  for (let i = 1; i < db.length - 1; i++) {
    const rise = db[i] - db[i - 1];
    const fall = db[i] - db[i + 1];
    if (rise * fall < 0 || Math.abs(rise + fall) < SHARP_DB) continue;
    const [low, high] = [freqsHz[i - 1], freqsHz[i + 1]];
    for (let k = 1; k < TIP_SAMPLES; k++) tipsHz.push(low + ((high - low) * k) / TIP_SAMPLES);
    if (band.freqHz > low && band.freqHz < high) tipsHz.push(band.freqHz);
  }
  return { tipsHz, changeDb };
});

const restingFloorOf = cached((band, context) =>
  toneFloorDb(...asPlayed(band, context), context.samples.grid),
);

/** Keep tone's smooth gain under a harmonic band's teeth, at the samples. Dynamics don't move it. */
export const floorOf = (band: Band, { scale, samples, heldNotes }: CurveContext): Float64Array =>
  restingFloorOf(band, { scale, samples, heldNotes });

/**
 * How far from its floor a harmonic band's notes reach at an amount of 100%, at the samples. With
 * Each note the lines stay, and show where the teeth have moved from.
 */
export const envelopesOf = cached((band, { samples }, changeDb) => {
  const inKey = new Float64Array(samples.octaves.length);
  const outOfKey = new Float64Array(inKey.length);
  const sharedDb = typeof changeDb === 'number' ? changeDb : 0;
  const [inKeyDb, outOfKeyDb] = [band.inKeyGainDb + sharedDb, band.outKeyGainDb];
  writeWeights(inKey, band, samples.grid.freqsHz);
  for (let i = 0; i < inKey.length; i++) {
    outOfKey[i] = inKey[i] * outOfKeyDb;
    inKey[i] *= inKeyDb;
  }
  return { inKey, outOfKey };
});

/** A harmonic band's gain at each of the samples' notes, with its floor. */
export const noteGainsOf = cached((band, context, changeDb) => {
  const [played, scale] = asPlayed(band, context);
  return Float64Array.from(context.samples.notes, ({ midi }) =>
    noteGainDb(played, scale, midi, changeDb),
  );
});
