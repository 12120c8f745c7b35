// The stored form of a song: how it is read, and how two tabs' versions are merged.
import {
  defaultState,
  NOTE_AMOUNT_RANGE,
  readState,
  SLOT_COUNT,
  splitState,
  type PluginState,
} from '@musical-eq/core';
import * as v from 'valibot';
import type { Versions } from '../../services/storage';
import { FLAT_SIDE, type AbSides } from '../eq/eq-store';
import { mergeEdits } from '../song/merge-edits';
import { newSong, type Song } from '../song/song-store';
import { choicesFromV2, fileOfV2Id } from './migrate-v2';
import { pitchClass, seconds, slotNumber, timelineSchema, tuning, within } from './schemas';

export interface SongRecord {
  version: 3;
  /** Milliseconds since 1970. */
  openedAt: number;
  song: Song;
  /** Null for a song that has no EQ of its own yet. */
  sides: AbSides | null;
}

export const recordOf = (song: Song, sides: AbSides | null, openedAt = Date.now()): SongRecord => ({
  version: 3,
  openedAt,
  song,
  sides,
});

/** A state that was not read just as it was stored counts as partly lost. */
export function readStoredState(json: unknown, lostPart: () => void): PluginState {
  const { state, warnings } = readState(json);
  if (warnings.length > 0) lostPart();
  return state;
}

/** Checks some fields of a state as a state file's are checked. */
export const readParts = (fields: object, lostPart: () => void) =>
  splitState(readStoredState({ ...defaultState(), ...fields }, lostPart));

const file = { name: v.string(), sizeBytes: v.number() };
const key = {
  root: pitchClass,
  name: v.string(),
  notes: v.pipe(v.array(v.boolean()), v.length(12)),
};
const slotChoice = v.object({
  slot: slotNumber,
  key: v.optional(v.object({ ...key, wasDetected: v.optional(v.boolean()) })),
  tuningA4Hz: v.optional(tuning),
  label: v.optional(v.string()),
  amounts: v.record(v.string(), within(NOTE_AMOUNT_RANGE)),
});

const keyChoices = {
  slots: v.pipe(
    v.array(slotChoice),
    v.length(SLOT_COUNT),
    v.everyItem(({ slot }, i) => slot === i),
  ),
  activeSlot: slotNumber,
  timeline: v.nullable(timelineSchema),
};

export const SONG_FIELDS = {
  file: v.nullable(v.object({ ...file, audioHash: v.optional(v.string()) })),
  ...keyChoices,
  inherited: v.nullable(v.object({ ...key, tuningA4Hz: tuning })),
  chords: v.array(v.object({ fromSec: seconds, toSec: seconds, notes: v.array(pitchClass) })),
  loop: v.boolean(),
  loopRegion: v.nullable(v.object({ startSec: seconds, endSec: seconds })),
  secondTrack: v.nullable(v.object({ ...file, audioHash: v.string() })),
  usesSecondHarmony: v.boolean(),
  shelvedKeys: v.nullable(v.object(keyChoices)),
} satisfies { [Field in Exclude<keyof Song, 'id'>]: v.GenericSchema<Song[Field]> };

export const recordSchema = v.object({
  version: v.number(),
  openedAt: v.fallback(v.number(), 0),
  song: v.looseObject({ id: v.string() }),
  sides: v.optional(v.unknown()),
});

/** Reads version 2 or 3. A part that can't be read takes its default, and costs no other part. */
export function readSongRecord(json: unknown, lostPart: () => void): SongRecord {
  function orElse<T, F>(read: () => T, fallback: F): T | F {
    try {
      return read();
    } catch {
      lostPart();
      return fallback;
    }
  }
  const part = <S extends v.GenericSchema, F>(schema: S, fallback: F) =>
    v.pipe(
      v.optional(v.unknown(), null),
      v.transform((value) => orElse(() => v.parse(schema, value), fallback)),
    );
  const eq = v.pipe(
    v.object({ bands: v.unknown(), master: v.unknown() }),
    v.transform((fields) => readParts(fields, lostPart).eq),
  );
  const origin = v.union([
    v.object({ presetId: v.string() }),
    v.object({ fileName: v.string(), eq }),
  ]);
  const side = v.object({ eq, origin: part(v.nullable(origin), null) });
  const sides = v.object({
    side: part(v.picklist(['A', 'B']), 'A' as const),
    A: part(side, FLAT_SIDE),
    B: part(v.nullable(side), null),
  });

  const record = v.parse(recordSchema, json);
  const stored = record.song;
  const song = newSong(stored.id, { file: fileOfV2Id(stored.id) });
  const take = (read: () => Partial<Song>) => Object.assign(song, orElse(read, {}));
  for (const [field, schema] of Object.entries(SONG_FIELDS)) {
    if (field in stored) take(() => ({ [field]: v.parse(schema, stored[field]) }));
  }
  if (record.version === 2) {
    const keys = { scaleSlots: stored.scaleSlots, activeSlot: song.activeSlot };
    take(() =>
      choicesFromV2(readParts(keys, lostPart).keys, song.timeline ?? [], stored.keySource),
    );
  } else if (record.version !== 3) lostPart();
  return recordOf(song, v.parse(part(v.nullable(sides), null), record.sides), record.openedAt);
}

/** Another tab's record, with what this tab has changed. */
export function mergeRecords({ base, ours, theirs }: Versions<SongRecord>): SongRecord {
  // Where both tabs have begun side B, each began it as a copy of A, and that is no change.
  const { sides } = base;
  const bothBeganB = sides && !sides.B && ours.sides?.B && theirs.sides?.B;
  return mergeEdits({
    base: bothBeganB ? { ...base, sides: { ...sides, B: sides.A } } : base,
    ours,
    theirs,
  });
}
