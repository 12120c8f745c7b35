import { useSettingsStore, type AppSettings } from './settings-store';
import { onMeters } from '../services/audio/frames';

export type MeterStage = 'input' | 'output';

export const METER_FLOOR_DB = -60;

const FALL_DB_PER_SEC: Record<AppSettings['meterRelease'], number> = {
  fast: 40,
  medium: 20,
  slow: 8,
};
/** Frames end with the sound, and a slow meter is still falling then. */
const NO_FRAME_MS = 60;

/** Follows one side's level as a meter shows it: up at once, and a peak down at the set speed. */
export function onLevel(
  stage: MeterStage,
  side: 0 | 1,
  kind: 'peakDb' | 'rmsDb',
  listener: (levelDb: number) => void,
): () => void {
  let shownDb = METER_FLOOR_DB;
  let shownAtMs = 0;
  let hadFrame = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function show(levelDb: number, falls: boolean) {
    const nowMs = performance.now();
    const speed = FALL_DB_PER_SEC[useSettingsStore.getState().meterRelease];
    const fallenDb = falls ? shownDb - (speed * (nowMs - shownAtMs)) / 1000 : METER_FLOOR_DB;
    const nextDb = Math.max(levelDb, fallenDb, METER_FLOOR_DB);
    shownAtMs = nowMs;
    if (nextDb !== shownDb) listener((shownDb = nextDb));
    if (shownDb > METER_FLOOR_DB) timer ??= setTimeout(keepFalling, NO_FRAME_MS);
  }

  function keepFalling() {
    timer = undefined;
    if (hadFrame) timer = setTimeout(keepFalling, NO_FRAME_MS);
    else show(METER_FLOOR_DB, true);
    hadFrame = false;
  }

  const unsubscribe = onMeters((meters) => {
    hadFrame = true;
    show(meters[stage][kind][side], kind === 'peakDb');
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
