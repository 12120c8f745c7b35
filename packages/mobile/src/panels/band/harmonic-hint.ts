import { isHarmonic } from '@musical-eq/core';
import { useHeard } from '../../stores/listening/heard-state';
import { useViewStore } from '../../stores/view/view-store';
import { usePrimaryIndex } from '../../stores/view/selected-bands';

/** Whether to point to the harmonic types: at a first, plain band, until the picker has been seen. */
export function useHarmonicHint(): boolean {
  const primary = usePrimaryIndex();
  const selected = useViewStore((view) => (view.typesSeen ? null : primary));
  return useHeard(
    ({ bands }) => bands.length === 1 && bands[0].index === selected && !isHarmonic(bands[0].type),
  );
}
