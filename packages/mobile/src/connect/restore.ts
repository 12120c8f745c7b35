import { splitState } from '@musical-eq/core';
import i18next from 'i18next';
import { onlySide } from '../stores/eq/eq-store';
import { onOwnerChange } from '../stores/listening/heard-state';
import { changeListening } from '../stores/listening/listening-store';
import { followRecord, rememberOpenSong, showRecord } from '../stores/song/open-song';
import { DEMO_TRACK, usePlayerStore } from '../stores/player/player-store';
import { askForFile } from '../stores/song/recent-songs';
import { keepSettings } from '../stores/settings/settings-store';
import { cachedFile } from '../stores/song/song-cache';
import { DEMO_ID, newSong, songIdOf, songWithKeys } from '../stores/song/song-store';
import { reportProblem } from '../stores/stored/keep';
import { keepLastSession, type LastSession } from '../stores/stored/last-session';
import { migrateV1 } from '../stores/stored/migrate-v1';
import { loadedRecord, loadRecord, onRecordRead } from '../stores/stored/song-library';
import { recordOf } from '../stores/stored/song-record';

/**
 * For a song with no readable record, the last session is all that is known. Its EQ goes to any
 * song, and its keys only to the one whose they are.
 */
function recordFromSession(id: string, { state, timeline, lastSong }: LastSession) {
  if (!state) return null;
  const { eq, keys } = splitState(state);
  const areItsKeys = id === (lastSong?.id ?? DEMO_ID);
  const song = areItsKeys ? songWithKeys(id, { ...keys, timeline }) : newSong(id);
  return recordOf(song, onlySide({ eq, origin: null }));
}

/** Opens the last song, paused. If its copy is gone, it opens the demo loop and asks for the file. */
async function reopenLastSong(session: LastSession) {
  const lastId = session.lastSong?.id ?? DEMO_ID;
  // The demo loop is what opens when a song can't, so its record is always at hand.
  const [file] = await Promise.all([cachedFile(lastId), loadRecord(lastId), loadRecord(DEMO_ID)]);
  const id = songIdOf(file);
  const record = loadedRecord(id) ?? recordFromSession(id, session);
  if (record) showRecord(record);
  usePlayerStore.setState({ track: { ...DEMO_TRACK, file } });
  if (id === lastId && session.state) changeListening(splitState(session.state).listening);
  if (id !== lastId && loadedRecord(lastId)) askForFile(lastId);
}

/** Fills the stores from storage, and autosaves them from then on. */
export async function restoreAndAutosave() {
  const [{ stored, saveHeardNow }] = await Promise.all([
    keepLastSession(),
    keepSettings().restored,
  ]);
  await migrateV1(stored).catch(() =>
    reportProblem(i18next.t('library:stored.state'))('readFailed'),
  );
  await reopenLastSong(stored);
  void saveHeardNow();
  onOwnerChange(() => rememberOpenSong());
  onRecordRead(followRecord);
}
