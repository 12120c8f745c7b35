// The app's state layer with no screen, as one browser tab runs it.
import '../../packages/mobile/src/locales/i18n';
import { feedAnalysis } from '../../packages/mobile/src/connect/analysis-feed';
import { feedPlayer } from '../../packages/mobile/src/connect/player-feed';
import { recoverHosts } from '../../packages/mobile/src/connect/recovery';
import { feedSecondTrack } from '../../packages/mobile/src/connect/second-track-feed';
import { followTracks } from '../../packages/mobile/src/connect/track-feed';
import { receive } from '../../packages/mobile/src/services/audio/link';
import { hostReady } from '../../packages/mobile/src/stores/player/host-store';

export { restoreAndAutosave } from '../../packages/mobile/src/connect/restore';
export * from '../../packages/mobile/src/screens/chords/recording';
export * from '../../packages/mobile/src/stores/analysis/analysis-store';
export * from '../../packages/mobile/src/stores/analysis/detection-store';
export * from '../../packages/mobile/src/stores/eq/eq-actions';
export * from '../../packages/mobile/src/stores/eq/eq-store';
export * from '../../packages/mobile/src/stores/history/history';
export * from '../../packages/mobile/src/stores/listening/heard-state';
export * from '../../packages/mobile/src/stores/listening/held-notes';
export * from '../../packages/mobile/src/stores/listening/listening-store';
export * from '../../packages/mobile/src/stores/player/export-store';
export * from '../../packages/mobile/src/stores/player/player-store';
export * from '../../packages/mobile/src/stores/player/track-actions';
export * from '../../packages/mobile/src/stores/presets/preset-actions';
export * from '../../packages/mobile/src/stores/presets/preset-store';
export * from '../../packages/mobile/src/stores/presets/state-file-actions';
export * from '../../packages/mobile/src/stores/settings/reset';
export * from '../../packages/mobile/src/stores/settings/settings-store';
export * from '../../packages/mobile/src/stores/song/chord-actions';
export * from '../../packages/mobile/src/stores/song/loop-actions';
export * from '../../packages/mobile/src/stores/song/recent-songs';
export * from '../../packages/mobile/src/stores/song/second-track';
export * from '../../packages/mobile/src/stores/song/song-actions';
export * from '../../packages/mobile/src/stores/song/song-harmony';
export * from '../../packages/mobile/src/stores/song/song-store';
export * from '../../packages/mobile/src/stores/song/timeline-actions';
export * from '../../packages/mobile/src/stores/view/notice-store';

/** What the stand-in for the audio host has been given. Its tracks are audio hashes. */
export const host = { main: null, sidechain: null, harmony: null, loop: null, exported: null };

function reply(command) {
  const { type, id, role, source } = command;
  if (type === 'harmony') host.harmony = command.harmony;
  if (type === 'loop') host.loop = [command.enabled, command.region];
  if (type === 'closeSidechain') host.sidechain = null;
  if (type === 'export') host.exported = host.harmony;
  if (type !== 'open') return;
  const audioHash = (host[role] = source.blob?.audioHash ?? 'demo');
  if (role === 'main') setLive(false);
  const track = { durationSec: 100, sampleRate: 48_000, channels: 2, audioHash };
  receive({ type: 'opened', id, role, track }, reply);
}

/** Connects an audio host that opens every file. */
export function connectHost() {
  for (const connect of [feedAnalysis, feedPlayer, feedSecondTrack, followTracks, recoverHosts])
    connect();
  return startHost();
}

export function startHost() {
  receive({ type: 'ready', sampleRate: 48_000 }, reply);
  return hostReady();
}

export const crashHost = () => receive({ type: 'crashed', detail: 'as the test asked' }, reply);

export const setLive = (live) =>
  receive({ type: 'status', status: { input: live ? 'live' : 'file', playing: false } }, reply);

/** A summary with these major keys, one every 30 s. */
function summaryOf(roots, more) {
  const sections = roots.map((root, n) => ({ atSec: 30 * n, root, mode: 'major', confidence: 1 }));
  return { sections, chords: [], tuningA4Hz: 440, durationSec: 100, ...more };
}

export const finishAnalysis = async (roots, more = {}) =>
  receive({ type: 'analysed', input: 'file', summary: summaryOf(roots, more) }, reply);

export const finishSecondAnalysis = (audioHash, roots, more = {}) =>
  receive({ type: 'secondAnalysed', audioHash, summary: summaryOf(roots, more) }, reply);
