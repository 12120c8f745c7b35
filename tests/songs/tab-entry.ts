// The app's state layer with no screen, as one browser tab runs it.
import '../../packages/mobile/src/locales/i18n';
import { feedAnalysis } from '../../packages/mobile/src/connect/analysis-feed';
import { receive } from '../../packages/mobile/src/services/audio/link';
import { useHostStore } from '../../packages/mobile/src/stores/player/host-store';

export { restoreAndAutosave } from '../../packages/mobile/src/connect/restore';
export * from '../../packages/mobile/src/stores/eq/eq-actions';
export * from '../../packages/mobile/src/stores/eq/eq-store';
export * from '../../packages/mobile/src/stores/listening/heard-state';
export * from '../../packages/mobile/src/stores/history/history';
export * from '../../packages/mobile/src/stores/listening/listening-store';
export * from '../../packages/mobile/src/stores/view/notice-store';
export * from '../../packages/mobile/src/stores/presets/preset-actions';
export * from '../../packages/mobile/src/stores/presets/preset-store';
export * from '../../packages/mobile/src/stores/song/recent-songs';
export * from '../../packages/mobile/src/stores/settings/reset';
export * from '../../packages/mobile/src/stores/song/song-actions';
export * from '../../packages/mobile/src/stores/song/song-store';
export * from '../../packages/mobile/src/stores/presets/state-file-actions';
export * from '../../packages/mobile/src/stores/song/timeline-actions';
export * from '../../packages/mobile/src/stores/player/track-actions';

function reply({ type, id, role }) {
  const track = { durationSec: 100, sampleRate: 48_000, channels: 2 };
  if (type === 'open') receive({ type: 'opened', id, role, track }, reply);
}

/** Connects an audio host that opens every file. */
export function connectHost() {
  feedAnalysis();
  receive({ type: 'ready', sampleRate: 48_000 }, reply);
  useHostStore.setState({ phase: 'ready' });
}

/** The host has analysed the open song, and found these major keys, one every 30 s. */
export function finishAnalysis(...roots) {
  const sections = roots.map((root, n) => ({ atSec: 30 * n, root, mode: 'major', confidence: 1 }));
  const summary = { sections, tuningA4Hz: 440, durationSec: 100, waveform: Array(400).fill(1) };
  receive({ type: 'analysed', input: 'file', summary }, reply);
}
