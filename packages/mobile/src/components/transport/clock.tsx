import { formatClock } from '@musical-eq/core';
import { useSyncExternalStore } from 'react';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { usePlayerStore } from '../../stores/player/player-store';
import { Label } from '../label';

/** Renders again once a second. */
export const useWholeSeconds = () =>
  useSyncExternalStore(onPlayhead, () => Math.floor(playheadSec()));

/** "0:02 / 0:16". */
export function Clock() {
  const durationSec = usePlayerStore(({ track }) => track.durationSec);
  const elapsed = formatClock(useWholeSeconds());
  return (
    <Label testID="clock" size="caption" tone="muted" numberOfLines={1} className="shrink-0">
      {durationSec > 0 ? `${elapsed} / ${formatClock(durationSec)}` : elapsed}
    </Label>
  );
}
