import { isHarmonic } from '@musical-eq/core';
import { useHeard } from '../../stores/heard-state';
import { useViewStore } from '../../stores/view-store';

/** Whether to point to the harmonic types: at a first, plain band, until the picker has been seen. */
export function useHarmonicHint(): boolean {
  const selected = useViewStore((view) => (view.typesSeen ? null : view.selection.primary));
  return useHeard(
    ({ bands }) => bands.length === 1 && bands[0].index === selected && !isHarmonic(bands[0].type),
  );
}
