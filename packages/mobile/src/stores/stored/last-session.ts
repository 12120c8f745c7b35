// Three storage keys: `state` and `timeline` hold what is heard, and `lastSong` names the song to
// open at the next start.
import type { PluginState, TimelineChange } from '@musical-eq/core';
import i18next from 'i18next';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { heardState } from '../listening/heard-state';
import { useListeningStore } from '../listening/listening-store';
import { songHarmony } from '../song/song-harmony';
import { currentSong, LIVE_ID, type Song } from '../song/song-store';
import { keep } from './keep';
import { fileOfV2Id } from './migrate-v2';
import { timelineSchema } from './schemas';
import { readStoredState, SONG_FIELDS } from './song-record';

export interface LastSession {
  state: PluginState | null;
  timeline: TimelineChange[];
  /** `editedAt` changes with each edit, so the key names the song of the tab that edited last. */
  lastSong: (Pick<Song, 'id' | 'file'> & { editedAt: number }) | null;
}

const session = createStore<LastSession>(() => ({ state: null, timeline: [], lastSong: null }));

const lastSongSchema = v.pipe(
  v.object({ id: v.string(), file: v.optional(SONG_FIELDS.file), editedAt: v.number() }),
  v.transform((song) => ({ ...song, file: song.file ?? fileOfV2Id(song.id) })),
);

/** What is heard, except that Bypass counts as it was before a finger came down on it. */
function heardNow() {
  const [state, { isBypassHeld }] = [heardState(), useListeningStore.getState()];
  return {
    state: isBypassHeld ? { ...state, bypass: !state.bypass } : state,
    timeline: songHarmony().timeline,
  };
}

const keepField = <K extends keyof LastSession>(
  key: K,
  read: (json: unknown, lostPart: () => void) => LastSession[K],
) =>
  keep(i18next.t(`library:stored.${key as keyof LastSession}`), {
    key,
    store: session,
    select: (fields) => fields[key],
    read,
    apply: (value) => session.setState({ [key]: value }),
  });

/** Reads the three keys, and autosaves them from then on. */
export async function keepLastSession() {
  const state = keepField('state', readStoredState);
  const timeline = keepField('timeline', (json) => v.parse(timelineSchema, json));
  const lastSong = keepField('lastSong', (json) => v.parse(lastSongSchema, json));
  await Promise.all([state.restored, timeline.restored, lastSong.restored]);
  return {
    stored: session.getState(),
    /** Writes `state` and `timeline` at once, and leaves `lastSong` as it is. */
    async saveHeardNow() {
      session.setState(heardNow());
      await Promise.all([state.saveNow(), timeline.saveNow()]);
    },
  };
}

/** Queues the keys for saving. The app never starts on live input, so that is no last song. */
export function rememberSession() {
  const { id, file } = currentSong();
  session.setState(heardNow());
  if (id !== LIVE_ID) session.setState({ lastSong: { id, file, editedAt: Date.now() } });
}
