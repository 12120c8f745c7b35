import { sameEq, splitState } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { heardSide, onlySide, useEqStore } from '../stores/eq/eq-store';
import { onHarmonyChange, onHeardChange } from '../stores/listening/heard-state';
import { changeListening, useListeningStore } from '../stores/listening/listening-store';
import { followRecord, prepareSong, rememberOpenSong, showRecord } from '../stores/song/open-song';
import { DEMO_TRACK, usePlayerStore } from '../stores/player/player-store';
import { askForFile } from '../stores/song/recent-songs';
import { keepSettings } from '../stores/settings/settings-store';
import { cachedFile } from '../stores/song/song-cache';
import { choicesFor, layKeys } from '../stores/song/key-choices';
import { DEMO_ID, LIVE_ID, newSong, useSongStore, type Song } from '../stores/song/song-store';
import { reportProblem } from '../stores/stored/keep';
import { keepLastSession, type LastSession } from '../stores/stored/last-session';
import { migrateV1 } from '../stores/stored/migrate-v1';
import { loadedRecord, loadRecord, onRecordRead } from '../stores/stored/song-library';
import { recordOf } from '../stores/stored/song-record';

/** Makes a record of `state` and `timeline`, for a song that has none. Keys go only to their own song. */
function recordFromSession(song: Song, { state, timeline, lastSong }: LastSession) {
  if (!state) return recordOf(song, null);
  const { eq, keys } = splitState(state);
  const choices = choicesFor(keys, timeline);
  const areDefault = dequal(choices, choicesFor(layKeys(song), []));
  const takesKeys = song.id === (lastSong?.id ?? DEMO_ID) && !areDefault;
  return recordOf(takesKeys ? { ...song, ...choices } : song, onlySide({ eq, origin: null }));
}

/** Opens the last song, paused. If its copy is gone, it opens the demo loop and asks for the file. */
async function reopenLastSong(session: LastSession) {
  const last = session.lastSong ?? newSong(DEMO_ID);
  // The demo loop and live input can open at any moment, so their records are always at hand.
  const [file] = await Promise.all([
    cachedFile(last.file),
    prepareSong(last),
    loadRecord(DEMO_ID),
    loadRecord(LIVE_ID),
  ]);
  const song = file ? newSong(last.id, { file: last.file }) : newSong(DEMO_ID);
  showRecord(loadedRecord(song.id) ?? recordFromSession(song, session));
  usePlayerStore.setState({ track: { ...DEMO_TRACK, file, audioHash: song.id } });
  if (song.id === last.id && session.state) {
    // If the app closed on live input, `state` is that EQ, and its solos name other bands.
    const { eq, listening } = splitState(session.state);
    changeListening(sameEq(eq, heardSide().eq) ? listening : { ...listening, soloed: [] });
  }
  if (!file && last.file && loadedRecord(last.id)) askForFile(last.file);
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
  const save = () => rememberOpenSong();
  for (const store of [useEqStore, useSongStore, useListeningStore]) store.subscribe(save);
  // The analysis and the playhead also change what `state` and `timeline` must hold.
  onHeardChange(save);
  onHarmonyChange(({ timeline }, before) => timeline !== before.timeline && save());
  onRecordRead(followRecord);
}
