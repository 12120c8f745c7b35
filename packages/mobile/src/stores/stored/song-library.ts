// Every song's record, each under a key of its own, so that one bad record costs no other.
import i18next from 'i18next';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { deviceStorage, type Keeper } from '../../services/storage';
import type { Song } from '../song/song-store';
import { keep } from './keep';
import { fileOfV2Id } from './migrate-v2';
import {
  mergeRecords,
  readSongRecord,
  recordSchema,
  SONG_FIELDS,
  type SongRecord,
} from './song-record';

const PREFIX = 'song.';
/** With the presets' 1.9 MB, this fits a browser's 5 MB and Android's 6 MB. */
const MAX_RECORDS_BYTES = 2_500_000;

interface Entry {
  store: StoreApi<{ record: SongRecord | null }>;
  keeper: Keeper;
  /** The first record that this tab made, which stands for the stored one while there is none. */
  first?: SongRecord;
}

const entries = new Map<string, Entry>();

/** Holds the record that was last read from storage, which may be another tab's change. */
const lastRead = createStore<SongRecord | null>(() => null);

export const onRecordRead = (listener: (record: SongRecord) => void) =>
  lastRead.subscribe((record) => record && listener(record));

function startEntry(id: string, name?: string): Entry {
  const store = createStore(() => ({ record: null as SongRecord | null }));
  const what = name
    ? i18next.t('library:stored.song', { name })
    : i18next.t('library:stored.state');
  const entry: Entry = {
    store,
    keeper: keep(what, {
      key: PREFIX + id,
      store,
      select: ({ record }) => record,
      read: readSongRecord,
      apply(record) {
        store.setState({ record });
        lastRead.setState(record, true);
      },
      merge({ base, ours, theirs }) {
        const known = base ?? entry.first;
        return known && ours && theirs ? mergeRecords({ base: known, ours, theirs }) : theirs;
      },
    }),
  };
  entries.set(id, entry);
  return entry;
}

/** A song's record. Null for a new song, and until `loadRecord` has read it. */
export const loadedRecord = (id: string) => entries.get(id)?.store.getState().record ?? null;

/** Reads a song's record, and keeps it in step with storage from then on. `name` is for messages. */
export async function loadRecord(id: string, name?: string): Promise<SongRecord | null> {
  const known = entries.get(id);
  await (known ? known.keeper.refresh() : startEntry(id, name).keeper.restored);
  return loadedRecord(id);
}

/** Sets a record, which is then autosaved. */
export function setRecord(record: SongRecord): Keeper {
  const entry = entries.get(record.song.id) ?? startEntry(record.song.id, record.song.file?.name);
  entry.first ??= record;
  entry.store.setState({ record });
  return entry.keeper;
}

export async function removeRecord(id: string) {
  const entry = entries.get(id);
  entries.delete(id);
  await entry?.keeper.stop();
  await deviceStorage.remove(PREFIX + id);
}

/** If storage fails, each song's own key reports that. */
const storedTexts = () => deviceStorage.getAll(PREFIX).catch(() => []);

export interface ListedSong extends Pick<Song, 'id' | 'file' | 'secondTrack'> {
  openedAt: number;
  /** Checking a whole record is slow, so it waits until the song is shown. */
  read: () => SongRecord;
}

const listedSchema = v.pipe(v.string(), v.parseJson(), recordSchema);
const filesSchema = v.object({
  id: v.string(),
  file: v.fallback(SONG_FIELDS.file, null),
  secondTrack: v.fallback(SONG_FIELDS.secondTrack, null),
});

/** The last opened first. A record that can't be read is reported when its song is opened. */
export async function listSongs(): Promise<ListedSong[]> {
  const songs = new Map<string, ListedSong>();
  function list({ song, openedAt }: { song: object; openedAt: number }, read: () => SongRecord) {
    const { id, file, secondTrack } = v.parse(filesSchema, song);
    songs.set(id, { id, file: file ?? fileOfV2Id(id), secondTrack, openedAt, read });
  }
  for (const text of await storedTexts()) {
    const { success, output } = v.safeParse(listedSchema, text);
    if (success) list(output, () => readSongRecord(output, () => undefined));
  }
  for (const id of entries.keys()) {
    const record = loadedRecord(id);
    if (record) list(record, () => record);
  }
  return [...songs.values()].sort((a, b) => b.openedAt - a.openedAt);
}

export async function hasRoomForRecord(): Promise<boolean> {
  const texts = await storedTexts();
  return new TextEncoder().encode(texts.join('')).length < MAX_RECORDS_BYTES;
}
