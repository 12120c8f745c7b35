import { arePlayable, followsChords, hasResonator } from '@musical-eq/core';
import { useEffect, useMemo } from 'react';
import { usePlayerParts } from '../../components/player-parts';
import { useGraphStore } from '../../stores/view/graph-store';
import { useHeard } from '../../stores/listening/heard-state';
import { closePanel, useViewStore } from '../../stores/view/view-store';
import type { Size } from '../../theme/device';
import { planLayout } from './plan-layout';

const never = () => false;

export function useLayout(room: Size) {
  const { Transport, ChordLane, useHasSecondTrack = never } = usePlayerParts();
  const hasTransport = Transport !== undefined;
  const hasSecondTrack = useHasSecondTrack();
  const hasChordLane = useHeard(({ bands }) => !!ChordLane && bands.some(followsChords));
  const resonates = useHeard(({ bands }) => hasResonator(bands));
  const playable = useHeard(({ bands }) => arePlayable(bands));
  const panelsOpen = useViewStore(({ openPanels }) =>
    openPanels.some((name) => name !== 'keyboard'),
  );
  const zoomed = useGraphStore((graph) => graph.zoomLayout);
  const keyboard = useViewStore(({ openPanels }) => {
    if (!openPanels.includes('keyboard')) return 'closed';
    return openPanels.at(-1) === 'keyboard' ? 'front' : 'behind';
  });

  useEffect(() => {
    if (!playable && keyboard !== 'closed') closePanel('keyboard');
  }, [playable, keyboard]);

  return useMemo(
    () =>
      planLayout({
        room,
        hasTransport,
        hasResonator: resonates,
        hasChordLane,
        hasSecondTrack,
        panelsOpen,
        keyboard,
        zoomed,
      }),
    [room, hasTransport, resonates, hasChordLane, hasSecondTrack, panelsOpen, keyboard, zoomed],
  );
}
