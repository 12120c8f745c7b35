import { buildScale, defaultState, splitState } from '../../packages/core/src';
import { toneFile } from './listen';

/** One tone, in which no key can be found. */
export const songFile = (name, seconds = 100) =>
  toneFile(name, { freqHz: 440, seconds, rate: 8000 });

const songId = ({ buffer, name }) => `${buffer.length} ${name}`;

export const recordKey = (file) => `song.${songId(file)}`;

const [verse, chorus, ...unused] = defaultState().scaleSlots;

/** C major, and from 0:50 D♭ major. */
export const TWO_KEYS = {
  scaleSlots: [
    { ...verse, label: 'Verse' },
    { ...chorus, label: 'Chorus', scale: buildScale(1, 'major') },
    ...unused,
  ],
  timeline: [{ atSec: 50, slot: 1 }],
};

/** What the app stores for a song whose keys were chosen. Store it under `recordKey`. */
export const songRecord = (file, keys, state = defaultState()) => ({
  version: 2,
  openedAt: 1,
  song: { id: songId(file), activeSlot: 0, loopRegion: null, keySource: 'chosen', ...keys },
  sides: { side: 'A', A: { eq: splitState(state).eq, origin: null }, B: null },
});

export const countCopies = (page) =>
  page.evaluate(async () => (await (await caches.open('musical-eq-songs')).keys()).length);
