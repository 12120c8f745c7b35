import { splitState, type PluginState } from '@musical-eq/core';
import i18next from 'i18next';
import { onlySide } from '../stores/eq-store';
import { onOwnerChange } from '../stores/heard-state';
import { changeListening } from '../stores/listening-store';
import { followRecord, rememberOpenSong, showRecord } from '../stores/open-song';
import { DEMO_TRACK, usePlayerStore } from '../stores/player-store';
import { askForFile } from '../stores/recent-songs';
import { keepSettings } from '../stores/settings-store';
import { cachedFile } from '../stores/song-cache';
import { DEMO_ID, songIdOf, songWithKeys } from '../stores/song-store';
import { reportProblem } from '../stores/stored/keep';
import { keepLastSession, type LastSession } from '../stores/stored/last-session';
import { migrateV1 } from '../stores/stored/migrate-v1';
import { loadRecord, onRecordRead } from '../stores/stored/song-library';
import { recordOf } from '../stores/stored/song-record';

/** For a song with no readable record, the `state` key is all that is known. */
function recordFromState(id: string, state: PluginState) {
  const { eq, keys } = splitState(state);
  return recordOf(songWithKeys(id, keys), onlySide({ eq, origin: null }));
}

/** Opens the last song, paused. If its copy is gone, it opens the demo loop and asks for the file. */
async function reopenLastSong({ state, lastSong }: LastSession) {
  const lastId = lastSong?.id ?? DEMO_ID;
  const file = await cachedFile(lastId);
  const id = songIdOf(file);
  // The demo loop is what opens when a song can't, so its record is always at hand.
  const [stored] = await Promise.all([id, DEMO_ID].map(loadRecord));
  const record = stored ?? (state && recordFromState(id, state));
  if (record) showRecord(record);
  usePlayerStore.setState({ track: { ...DEMO_TRACK, file } });
  if (id !== lastId) askForFile(lastId);
  else if (state) changeListening(splitState(state).listening);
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
