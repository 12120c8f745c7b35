import { defaultState, slotAt, type ScaleSlot } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { keepStored, mergeEntries } from '../services/storage';
import { currentEq, editEq, useEqStore } from './eq-store';
import { readStoredState } from './stored-eq';
import { currentSong, useTimelineStore } from './timeline-store';
import { notify } from './notice-store';

/** A timeline names slots, which every song shares, so a song with one remembers what they held. */
interface SongScales {
  song: string;
  scaleSlots: ScaleSlot[];
}

const store = createStore(() => ({ songs: [] as SongScales[] }));

const entriesSchema = v.array(v.object({ song: v.string(), scaleSlots: v.unknown() }));

const readSongs = (json: unknown, lostPart: () => void): SongScales[] =>
  v.parse(entriesSchema, json).map(({ song, scaleSlots }) => ({
    song,
    scaleSlots: readStoredState({ ...defaultState(), scaleSlots }, lostPart).scaleSlots,
  }));

function remember() {
  const song = currentSong();
  const { songs } = store.getState();
  const others = songs.filter((each) => each.song !== song);
  if (useTimelineStore.getState().changes.length > 0) {
    store.setState({ songs: [...others, { song, scaleSlots: currentEq().scaleSlots }] });
  } else if (others.length < songs.length) {
    store.setState({ songs: others });
  }
}

/** Gives the slots that the current song's timeline uses their scales back, as one undo step. */
export function recallScales() {
  const { changes } = useTimelineStore.getState();
  const kept = store.getState().songs.find(({ song }) => song === currentSong())?.scaleSlots;
  if (!kept) return;
  const used = [slotAt(changes, 0), ...changes.map(({ slot }) => slot)];
  const before = currentEq().scaleSlots;
  const scaleSlots = before.map((each) => (used.includes(each.slot) ? kept[each.slot] : each));
  if (dequal(scaleSlots, before)) return;
  editEq((state) => ({ ...state, scaleSlots }));
  notify(i18next.t('player:scalesRecalled'));
}

/** Call it once the state and the timelines are restored. */
export async function keepSongScales() {
  await keepStored({
    key: 'songScales',
    what: i18next.t('player:stored'),
    store,
    select: ({ songs }) => songs,
    read: readSongs,
    apply: (songs) => store.setState({ songs }),
    merge: (versions) => mergeEntries(versions, ({ song }) => song),
  }).restored;
  useEqStore.subscribe(({ state }, before) => {
    if (state.scaleSlots !== before.state.scaleSlots) remember();
  });
  useTimelineStore.subscribe(({ songs }, before) => {
    if (songs !== before.songs) remember();
  });
}
