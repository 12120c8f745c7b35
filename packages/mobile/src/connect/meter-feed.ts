import type { MeterReading } from '@musical-eq/core';
import { onHost } from '../services/audio/link';
import { advanceMeters, isAtRest, isSilent, silentReading } from '../services/audio/meter-model';
import { useMeterStore } from '../stores/listening/meter-store';
import { useSettingsStore, type AppSettings } from '../stores/settings/settings-store';

const FALL_DB_PER_SEC: Record<AppSettings['meterRelease'], number> = {
  fast: 40,
  medium: 20,
  slow: 8,
};
/** Frames end with the sound, when a slow meter is still falling. It then goes on at this pace. */
const FALL_STEP_MS = 40;
/** In the middle of sound, a frame may only be late. */
const LATE_FRAME_MS = 500;

/** Runs the meter model on the host's frames, and on one timer after the last of them. */
export function feedMeters() {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advance(reading: MeterReading, loudness = useMeterStore.getState().loudness) {
    const before = useMeterStore.getState();
    const speed = FALL_DB_PER_SEC[useSettingsStore.getState().meterRelease];
    const meters = advanceMeters(before, reading, performance.now(), speed);
    const clipped = {
      input: before.clipped.input || reading.input.clipped,
      output: before.clipped.output || reading.output.clipped,
    };
    useMeterStore.setState({ ...meters, loudness, clipped });

    clearTimeout(timer);
    const hasEnded = isSilent(reading.input) && isSilent(reading.output);
    if (hasEnded && isAtRest(meters)) return;
    timer = setTimeout(
      () => advance(silentReading(meters)),
      hasEnded ? FALL_STEP_MS : LATE_FRAME_MS,
    );
  }

  return [
    onHost('frame', ({ meters, loudness }) => advance(meters, loudness)),
    () => clearTimeout(timer),
  ];
}
