// The stored form of a song: how it is read, and how two tabs' versions are merged.
import {
  defaultState,
  readState,
  SLOT_COUNT,
  splitState,
  tidyTimeline,
  type PluginState,
} from '@musical-eq/core';
import * as v from 'valibot';
import { mergeChanges, type MergeRules, type Versions } from '../../services/storage';
import type { Sides } from '../eq/eq-store';
import { KEY_SOURCES, type Song } from '../song/song-store';

export interface SongRecord {
  version: 2;
  /** Milliseconds since 1970. */
  openedAt: number;
  song: Song;
  /** Null for a song that has no EQ of its own yet. */
  sides: Sides | null;
}

export const recordOf = (song: Song, sides: Sides | null, openedAt = Date.now()): SongRecord => ({
  version: 2,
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

const seconds = v.pipe(v.number(), v.finite(), v.minValue(0));
const slot = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(SLOT_COUNT - 1));

export const timelineSchema = v.pipe(
  v.array(v.object({ atSec: seconds, slot })),
  v.transform((changes) => tidyTimeline(changes)),
);

/** A part that can't be read takes its default, and costs no other part. */
export function readSongRecord(json: unknown, lostPart: () => void): SongRecord {
  function orElse<T>(read: () => T, fallback: T): T {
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
      v.transform((value) => orElse<v.InferOutput<S> | F>(() => v.parse(schema, value), fallback)),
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
  const flat = { eq: readParts({}, lostPart).eq, origin: null };
  const { version, openedAt, song, sides } = v.parse(
    v.object({
      version: v.number(),
      openedAt: part(v.number(), 0),
      song: v.object({
        id: v.string(),
        scaleSlots: v.unknown(),
        activeSlot: part(slot, 0),
        timeline: part(timelineSchema, []),
        loopRegion: part(v.nullable(v.object({ startSec: seconds, endSec: seconds })), null),
        keySource: part(v.picklist(KEY_SOURCES), 'chosen' as const),
      }),
      sides: part(
        v.nullable(
          v.object({
            side: part(v.picklist(['A', 'B']), 'A' as const),
            A: part(side, flat),
            B: part(v.nullable(side), null),
          }),
        ),
        null,
      ),
    }),
    json,
  );
  if (version !== 2) lostPart();
  const keys = orElse<Pick<Song, 'scaleSlots'> & Partial<Song>>(
    () => ({ scaleSlots: readParts({ scaleSlots: song.scaleSlots }, lostPart).keys.scaleSlots }),
    { scaleSlots: defaultState().scaleSlots, keySource: 'default' },
  );
  return recordOf({ ...song, ...keys }, sides, openedAt);
}

const MERGE_RULES: MergeRules = {
  whole: ['origin', 'loopRegion'],
  together: ['root', 'name', 'notes'],
  lists: { bands: 'index', scaleSlots: 'slot', timeline: 'atSec' },
};

/** Keys that this tab has just detected count as no change, where the other tab has chosen some. */
function baseSong({ base, ours, theirs }: Versions<SongRecord>): Song {
  const { scaleSlots, timeline, keySource } = ours.song;
  const justDetected = base.song.keySource === 'default' && keySource === 'detected';
  if (!justDetected || theirs.song.keySource !== 'chosen') return base.song;
  return { ...base.song, scaleSlots, timeline, keySource };
}

/** Where both tabs have begun side B, each began it as a copy of A, and that is no change. */
function baseSides({ base: { sides }, ours, theirs }: Versions<SongRecord>): Sides | null {
  return sides && !sides.B && ours.sides?.B && theirs.sides?.B ? { ...sides, B: sides.A } : sides;
}

/** Another tab's record, with what this tab has changed. */
export function mergeRecords(versions: Versions<SongRecord>): SongRecord {
  const base = { ...versions.base, song: baseSong(versions), sides: baseSides(versions) };
  return mergeChanges({ ...versions, base }, MERGE_RULES);
}
