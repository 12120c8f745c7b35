// Release 0.1.0 kept one EQ for all songs, in `state` and `comparison`, and each song's timeline
// and scales in `timelines` and `songScales`. This turns them into song records.
import {
  createPreset,
  defaultState,
  splitState,
  withDistinctNames,
  type PluginState,
  type ScaleSlot,
  type TimelineChange,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import * as v from 'valibot';
import { retireKey } from '../../services/storage';
import { otherSideName, type AbSide, type AbSideName, type AbSides } from '../eq/eq-store';
import { keepPresets, usePresetStore } from '../presets/preset-store';
import { choicesFor } from '../song/key-choices';
import { DEMO_ID, newSong } from '../song/song-store';
import { reportProblem } from './keep';
import type { LastSession } from './last-session';
import { fileOfV2Id } from './migrate-v2';
import { timelineSchema } from './schemas';
import { loadRecord, setRecord } from './song-library';
import { readParts, readStoredState, recordOf } from './song-record';

type Read<T> = (json: unknown, lostPart: () => void) => T;

function readComparison(json: unknown, lostPart: () => void) {
  const state = v.pipe(
    v.unknown(),
    v.transform((value) => readStoredState(value, lostPart)),
  );
  const preset = v.nullable(v.object({ id: v.string() }));
  const side = v.picklist(['A', 'B']);
  return v.parse(
    v.object({ side, preset, otherState: v.nullable(state), otherPreset: preset }),
    json,
  );
}

/** A list of `{ song, … }` as a map by song. One bad entry costs no other. */
const bySong =
  <T>(readEntry: Read<T>): Read<Map<string, T>> =>
  (json, lostPart) => {
    const songs = new Map<string, T>();
    for (const entry of v.parse(v.array(v.unknown()), json)) {
      try {
        songs.set(v.parse(v.object({ song: v.string() }), entry).song, readEntry(entry, lostPart));
      } catch {
        lostPart();
      }
    }
    return songs;
  };

const readTimelines = bySong<TimelineChange[]>(
  (entry) => v.parse(v.object({ changes: timelineSchema }), entry).changes,
);

const readSongScales = bySong<ScaleSlot[]>(
  (entry, lostPart) =>
    readParts(v.parse(v.object({ scaleSlots: v.unknown() }), entry), lostPart).keys.scaleSlots,
);

const sideFrom = (state: PluginState, preset?: { id: string } | null): AbSide => ({
  eq: splitState(state).eq,
  origin: preset ? { presetId: preset.id } : null,
});

function sidesFrom(state: PluginState, comparison?: ReturnType<typeof readComparison>): AbSides {
  const heard = sideFrom(state, comparison?.preset);
  if (!comparison?.otherState) return { side: 'A', A: heard, B: null };
  const { side, otherState, otherPreset } = comparison;
  const other = sideFrom(otherState, otherPreset);
  return side === 'A' ? { side, A: heard, B: other } : { side, A: other, B: heard };
}

/** The ids are fixed, so a migration that is cut short and run again adds no second copy. */
async function keepAsPresets(sides: [AbSideName, PluginState][]): Promise<boolean> {
  if (sides.length === 0) return true;
  const { restored, saveNow } = keepPresets();
  await restored;
  const { presets } = usePresetStore.getState();
  const added = sides
    .map(([side, state]) => ({
      ...createPreset(i18next.t('library:presets.migratedSide', { side }), state),
      id: `user-side-${side}`,
    }))
    .filter(({ id }) => !presets.some((preset) => preset.id === id));
  usePresetStore.setState({ presets: withDistinctNames([...presets, ...added]) });
  return saveNow();
}

/** The old keys are removed only once all that they held is saved in its new place. */
export async function migrateV1({ state: stored, timeline, lastSong }: LastSession) {
  const retire = <T>(key: 'comparison' | 'timelines' | 'songScales', read: Read<T>) =>
    retireKey(key, read, reportProblem(i18next.t(`library:stored.${key}`)));
  const old = await Promise.all([
    retire('comparison', readComparison),
    retire('timelines', readTimelines),
    retire('songScales', readSongScales),
  ]);
  const [comparison, storedTimelines, songScales] = old;
  // `timeline` doesn't say whose it is, so it counts only where there is no `timelines`.
  const loneTimeline = !lastSong && !storedTimelines && timeline.length > 0;
  if (!loneTimeline && !old.some(Boolean)) return;

  const state = stored ?? defaultState();
  const timelines = loneTimeline ? new Map([[DEMO_ID, timeline]]) : storedTimelines?.value;
  const scales = songScales?.value ?? new Map<string, ScaleSlot[]>();
  const sides = sidesFrom(state, comparison?.value);
  const ids = new Set([DEMO_ID, ...(timelines?.keys() ?? []), ...scales.keys()]);
  const saves = [...ids].map(async (id) => {
    const keys = { scaleSlots: scales.get(id) ?? state.scaleSlots, activeSlot: state.activeSlot };
    const song = newSong(id, {
      file: fileOfV2Id(id),
      ...choicesFor(keys, timelines?.get(id) ?? []),
    });
    const record = (await loadRecord(id)) ?? recordOf(song, id === DEMO_ID ? sides : null, 0);
    return setRecord(record).saveNow();
  });

  // Both sides now share the song's scales, so a side whose scales would be lost becomes a preset.
  const other = comparison?.value?.otherState;
  const heardIsKept = [...ids].some((id) =>
    dequal(scales.get(id) ?? state.scaleSlots, state.scaleSlots),
  );
  const orphans: [AbSideName, PluginState][] = heardIsKept ? [] : [[sides.side, state]];
  if (other && !dequal(other.scaleSlots, state.scaleSlots)) {
    orphans.push([otherSideName(sides.side), other]);
  }

  const saved = await Promise.all([...saves, keepAsPresets(orphans)]);
  if (saved.every(Boolean)) await Promise.all(old.map((key) => key?.remove()));
}
