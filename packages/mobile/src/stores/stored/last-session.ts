// The keys that say what is heard now: `state`, `timeline`, and `lastSong`, whose they are.
import type { PluginState, TimelineChange } from '@musical-eq/core';
import i18next from 'i18next';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { heardState } from '../listening/heard-state';
import { currentSong } from '../song/song-store';
import { keep } from './keep';
import { readStoredState, timelineSchema } from './song-record';

export interface LastSession {
  state: PluginState | null;
  timeline: TimelineChange[];
  /** The time makes each save write the id again, also after another tab has written its own. */
  lastSong: { id: string; editedAt: number } | null;
}

const session = createStore<LastSession>(() => ({ state: null, timeline: [], lastSong: null }));

const lastSongSchema = v.object({ id: v.string(), editedAt: v.number() });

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
    /** For the start, which is no edit: `lastSong` stays as it is. */
    async saveHeardNow() {
      session.setState({ state: heardState(), timeline: currentSong().timeline });
      await Promise.all([state.saveNow(), timeline.saveNow()]);
    },
  };
}

export function rememberSession() {
  const { id, timeline } = currentSong();
  session.setState({ state: heardState(), timeline, lastSong: { id, editedAt: Date.now() } });
}
