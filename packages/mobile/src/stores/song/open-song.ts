// Moves a song's EQ and choices between its record and the stores.
import { sameEq } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { endDrags } from '../../services/drags';
import { loadDetected } from '../analysis/detected-store';
import { heardSide, useEqStore } from '../eq/eq-store';
import { forgetHistory } from '../history/history';
import { heardScale, heardSlot } from '../listening/heard-state';
import { stopPlaying } from '../listening/held-notes';
import { changeListening } from '../listening/listening-store';
import { rememberSession } from '../stored/last-session';
import { v2IdOf } from '../stored/migrate-v2';
import {
  hasRoomForRecord,
  loadedRecord,
  loadRecord,
  removeRecord,
  setRecord,
} from '../stored/song-library';
import { recordOf, type SongRecord } from '../stored/song-record';
import { notify, withdrawActions } from '../view/notice-store';
import { offerEq, offerNamesakeEq, offerV2Record } from './eq-offers';
import { DEFAULT_SCALE, keyOf } from './key-choices';
import { songHarmony } from './song-harmony';
import { currentSong, LIVE_ID, newSong, useSongStore, type Song } from './song-store';

type SongIdentity = Pick<Song, 'id' | 'file'>;

/** True while a record is put into the stores, which is no edit and so saves nothing. */
let showing = false;
/** The new songs that storage had no room for. Their records last until the app closes. */
const unrecorded = new Map<string, SongRecord | null>();

export const isRecorded = (id: string) => !unrecorded.has(id);

/** A record with no EQ of its own leaves the one that is playing. */
export function showRecord({ song, sides }: SongRecord) {
  showing = true;
  changeListening({ audition: null });
  useSongStore.setState(song, true);
  if (sides) useEqStore.setState(sides, true);
  showing = false;
  forgetHistory();
}

/** Takes over what another tab has changed in the open song. */
export function followRecord(record: SongRecord) {
  const { song, sides } = record;
  const same = dequal(song, currentSong()) && dequal(sides, useEqStore.getState());
  if (song.id === currentSong().id && !same) showRecord(record);
}

/** Queues what is open for saving. */
export function rememberOpenSong(openedAt = loadedRecord(currentSong().id)?.openedAt) {
  if (showing) return;
  const record = recordOf(currentSong(), useEqStore.getState(), openedAt);
  if (isRecorded(record.song.id)) setRecord(record);
  else unrecorded.set(record.song.id, record);
  rememberSession();
}

/** Reads all that `openSong` needs from storage and the cache. */
export async function prepareSong({ id, file }: SongIdentity) {
  const [own, old] = await Promise.all([
    loadRecord(id, file?.name),
    file && loadRecord(v2IdOf(file), file.name),
    loadDetected(id),
  ]);
  const record = own ?? old;
  if (record?.song.secondTrack) await loadDetected(record.song.secondTrack.audioHash);
  if (record || !file || (await hasRoomForRecord())) unrecorded.delete(id);
  else if (isRecorded(id)) unrecorded.set(id, null);
}

/** Moves a record of an earlier release to its song's hash. The old key goes once that is saved. */
function adoptV2Record({ id, file }: SongIdentity): SongRecord | null {
  const old = file && loadedRecord(v2IdOf(file));
  if (!old) return null;
  const record = { ...old, song: { ...old.song, id, file } };
  setRecord(record)
    .saveNow()
    .then((saved) => (saved ? removeRecord(old.song.id) : undefined))
    .catch((error) => console.warn('An old record was not removed:', error));
  return record;
}

/** The key that is heard, unless it is only the app's default. */
function keyToInherit() {
  const scale = { ...keyOf(heardScale()), tuningA4Hz: heardScale().tuningA4Hz };
  const source = songHarmony().sources[heardSlot()];
  const isOwn = source === 'chosen' || (source === 'detected' && currentSong().file);
  return isOwn || !dequal(scale, DEFAULT_SCALE) ? scale : null;
}

/** A known song comes back as it was left. A new one starts with the EQ, key and Loop of now. */
export function openSong({ id, file }: SongIdentity) {
  const { t } = i18next;
  const hadRecord = loadedRecord(id) !== null;
  if (id !== currentSong().id) {
    // A drag, a recording or a latched chord belongs to the song that is left.
    endDrags();
    stopPlaying();
    rememberOpenSong();
    const previous = heardSide();
    const known = loadedRecord(id) ?? unrecorded.get(id) ?? adoptV2Record({ id, file });
    const { loop } = currentSong();
    showRecord(known ?? recordOf(newSong(id, { file, loop, inherited: keyToInherit() }), null));
    withdrawActions();
    if (!sameEq(previous.eq, heardSide().eq)) changeListening({ soloed: [] });
    offerEq(
      previous,
      t(id === LIVE_ID ? 'player:live.restored' : 'player:songs.restored'),
      t('player:songs.carryOver'),
    );
    if (!known && file) void offerNamesakeEq(id, file.name);
  }
  if (hadRecord && file) offerV2Record(file);
  if (!dequal(file, currentSong().file)) useSongStore.setState({ file });
  rememberOpenSong(Date.now());
  if (!isRecorded(id)) notify(t('player:songs.full', { name: file?.name }), 'error');
}
