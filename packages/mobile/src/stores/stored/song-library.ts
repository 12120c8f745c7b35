// Every song's record, each under a key of its own, so that one bad record costs no other.
import i18next from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { deviceStorage, type Keeper } from '../../services/storage';
import { fileOfSong } from '../song-store';
import { keep } from './keep';
import { mergeRecords, readSongRecord, type SongRecord } from './song-record';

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

function startEntry(id: string): Entry {
  const store = createStore(() => ({ record: null as SongRecord | null }));
  const name = fileOfSong(id)?.name;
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

/** Reads a song's record, and keeps it in step with storage from then on. */
export async function loadRecord(id: string): Promise<SongRecord | null> {
  const known = entries.get(id);
  await (known ? known.keeper.refresh() : startEntry(id).keeper.restored);
  return loadedRecord(id);
}

/** Sets a record, which is then autosaved. */
export function setRecord(record: SongRecord): Keeper {
  const entry = entries.get(record.song.id) ?? startEntry(record.song.id);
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

/** A record that can't be read is left out here, and reported when its song is opened. */
function readQuietly(text: string): SongRecord[] {
  try {
    return [readSongRecord(JSON.parse(text), () => undefined)];
  } catch {
    return [];
  }
}

/** Every record, the last opened first. */
export async function listRecords(): Promise<SongRecord[]> {
  const stored = (await storedTexts()).flatMap(readQuietly);
  const loaded = [...entries.keys()].flatMap((id) => loadedRecord(id) ?? []);
  const byId = new Map([...stored, ...loaded].map((record) => [record.song.id, record]));
  return [...byId.values()].sort((a, b) => b.openedAt - a.openedAt);
}

export async function hasRoomForRecord(): Promise<boolean> {
  const texts = await storedTexts();
  return new TextEncoder().encode(texts.join('')).length < MAX_RECORDS_BYTES;
}
