import { isDetecting, useDetectionStore } from '../stores/analysis/detection-store';
import { useExportStore } from '../stores/player/export-store';
import { usePlayerStore } from '../stores/player/player-store';

/** True while the host plays, listens, opens a file, detects a key or exports. */
export function isHostBusy(): boolean {
  const { playing, live, opening } = usePlayerStore.getState();
  const opens = opening.main !== null || opening.sidechain !== null;
  const exports = useExportStore.getState().percent !== null;
  return playing || live || opens || exports || isDetecting(useDetectionStore.getState());
}

export const onActivity = (listener: () => void) =>
  [usePlayerStore, useExportStore, useDetectionStore].map((store) => store.subscribe(listener));
