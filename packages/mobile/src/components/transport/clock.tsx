import { formatClock } from '@musical-eq/core';
import { useSyncExternalStore } from 'react';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import type { ChangeSource } from '../../services/frame-loop';
import { usePlayerStore } from '../../stores/player/player-store';
import { Label } from '../label';

/** Renders again once a second, when `source` reports it. */
export const useWholeSeconds = (source: ChangeSource = onPlayhead) =>
  useSyncExternalStore(source, () => Math.floor(playheadSec()));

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
