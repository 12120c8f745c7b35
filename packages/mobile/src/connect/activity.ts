import { useExportStore } from '../stores/export-store';
import { usePlayerStore } from '../stores/player-store';

/** True while the host plays, listens, opens a file or exports. */
export function isHostBusy(): boolean {
  const { playing, live, opening } = usePlayerStore.getState();
  const opens = opening.main !== null || opening.sidechain !== null;
  return playing || live || opens || useExportStore.getState().percent !== null;
}

export const onActivity = (listener: () => void) =>
  [usePlayerStore, useExportStore].map((store) => store.subscribe(listener));
