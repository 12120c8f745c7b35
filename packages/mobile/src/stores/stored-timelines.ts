import { SLOT_COUNT, type TimelineChange } from '@musical-eq/core';
import i18next from 'i18next';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { keepStored, mergeEntries } from '../services/storage';
import { deviceStorage } from '../services/storage/storage';
import { inTimeOrder, setChanges, showTimeline, useTimelineStore } from './timeline-store';

const SONGS_KEY = 'timelines';

const changeSchema = v.object({
  atSec: v.pipe(v.number(), v.finite(), v.minValue(0)),
  slot: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(SLOT_COUNT - 1)),
});
const changesSchema = v.pipe(v.array(changeSchema), v.transform(inTimeOrder));
const songSchema = v.object({ song: v.string(), changes: changesSchema });

/** One bad list doesn't cost the other songs theirs. */
const readSongs = (json: unknown, lostPart: () => void) =>
  v.parse(v.array(v.unknown()), json).flatMap((entry) => {
    const { success, output } = v.safeParse(songSchema, entry);
    if (!success) lostPart();
    return success ? [output] : [];
  });

/**
 * `timelines` holds every file's list. `timeline` is a copy of the current file's. It doesn't say
 * whose it is, so it is read back, for the demo loop, only when there is no `timelines`.
 */
export function keepTimelines() {
  const what = i18next.t('player:stored');
  const copy = createStore(() => ({ changes: [] as TimelineChange[] }));
  const songs = keepStored({
    key: SONGS_KEY,
    what,
    store: useTimelineStore,
    select: (store) => store.songs,
    read: readSongs,
    apply: showTimeline,
    merge: (versions) => mergeEntries(versions, ({ song }) => song),
  });
  const current = keepStored({
    key: 'timeline',
    what,
    store: copy,
    select: ({ changes }) => changes,
    read: (json) => v.parse(changesSchema, json),
    apply: (changes) => copy.setState({ changes }),
  });
  const standsAlone = deviceStorage.get(SONGS_KEY).then(
    (text) => text === null,
    () => false,
  );

  const restored = Promise.all([standsAlone, songs.restored, current.restored]).then(([alone]) => {
    if (alone) setChanges(copy.getState().changes);
    const updateCopy = () => copy.setState({ changes: useTimelineStore.getState().changes });
    useTimelineStore.subscribe(updateCopy);
    updateCopy();
  });
  return { restored };
}
