import { buildScale, defaultState, splitState } from '../../packages/core/src';
import { toneFile } from './listen';

/** One tone, in which no key can be found. */
export const songFile = (name, seconds = 100) =>
  toneFile(name, { freqHz: 440, seconds, rate: 8000 });

const songId = ({ buffer, name }) => `${buffer.length} ${name}`;

const recordKey = (file) => `song.${songId(file)}`;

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

const songRecord = (file, keys, state) => ({
  version: 2,
  openedAt: 1,
  song: { id: songId(file), activeSlot: 0, loopRegion: null, keySource: 'chosen', ...keys },
  sides: { side: 'A', A: { eq: splitState(state).eq, origin: null }, B: null },
});

/** Entries for `app.open`: a song as release 0.2.0 stored it, with these chosen keys and this EQ. */
export const knownSong = (file, keys, state = defaultState()) => ({
  [recordKey(file)]: songRecord(file, keys, state),
});

/** Entries for `app.open`: this known song was open when the app was closed. */
export const lastSong = (file) => ({ lastSong: { id: songId(file), editedAt: 1 } });

/** Entries for `app.open`: the demo loop has these key changes. */
export const demoTimeline = (timeline) => ({ timeline });

/** The open song's key changes, as the app has saved them. */
export const savedTimeline = (app) => app.saved('timeline');

/** A song's saved EQs as `{ A, B }`, or null if the app doesn't know the song. */
export async function savedEqs(app, file) {
  await app.saved();
  const entries = await app.graph.page().evaluate(() => Object.entries(localStorage));
  const isItsRecord = ([key, text]) =>
    key === recordKey(file) ||
    (key.startsWith('song.') && JSON.parse(text).song.file?.name === file.name);
  const record = await app.saved(entries.find(isItsRecord)?.[0] ?? recordKey(file));
  return record && { A: record.sides.A?.eq, B: record.sides.B?.eq };
}

export const countCopies = (page) =>
  page.evaluate(async () => (await (await caches.open('musical-eq-songs')).keys()).length);
