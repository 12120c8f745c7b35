// The app's state layer with no screen, as one browser tab runs it.
import '../../packages/mobile/src/locales/i18n';
import { receive } from '../../packages/mobile/src/services/audio/link';
import { useHostStore } from '../../packages/mobile/src/stores/host-store';

export { restoreAndAutosave } from '../../packages/mobile/src/connect/restore';
export * from '../../packages/mobile/src/stores/eq-actions';
export * from '../../packages/mobile/src/stores/eq-store';
export * from '../../packages/mobile/src/stores/heard-state';
export * from '../../packages/mobile/src/stores/history';
export * from '../../packages/mobile/src/stores/listening-store';
export * from '../../packages/mobile/src/stores/notice-store';
export * from '../../packages/mobile/src/stores/preset-actions';
export * from '../../packages/mobile/src/stores/preset-store';
export * from '../../packages/mobile/src/stores/recent-songs';
export * from '../../packages/mobile/src/stores/song-actions';
export * from '../../packages/mobile/src/stores/song-store';
export * from '../../packages/mobile/src/stores/state-file-actions';
export * from '../../packages/mobile/src/stores/timeline-actions';
export * from '../../packages/mobile/src/stores/track-actions';

/** Connects an audio host that opens every file. */
export function connectHost() {
  const track = { durationSec: 100, sampleRate: 48_000, channels: 2 };
  function reply({ type, id, role }) {
    if (type === 'open') receive({ type: 'opened', id, role, track }, reply);
  }
  receive({ type: 'ready', sampleRate: 48_000 }, reply);
  useHostStore.setState({ phase: 'ready' });
}
