import { findBand, keyWidth, LIMITS, snapHz, xOfHz, type Point } from '@musical-eq/core';
import { OWN_LAYER, useLive } from '../../../components/live/live';
import { LivePlace } from '../../../components/live/live-place';
import { useRedraw } from '../../../hooks/use-redraw';
import { heardState, onHeardChange, useScale } from '../../../stores/heard-state';
import { useViewStore } from '../../../stores/view-store';
import { usePalette } from '../../../theme/theme';
import type { PlotProps } from './use-plot';

/** A bar over the key that is nearest to the selected band. */
export function SelectedKey({ plot }: PlotProps) {
  const scale = useScale();
  const index = useViewStore((view) => view.selection.primary);
  const place = useLive<Point>();
  const width = Math.max(4, keyWidth(plot) - 2);

  useRedraw(onHeardChange, () => {
    const band = findBand(heardState(), index);
    const x = band ? xOfHz(plot, snapHz(band.freqHz, 'notes', scale, LIMITS.freqHz)) : -width;
    place.current?.({ x: x - width / 2, y: 0 });
  });

  const bar = { width, height: 2, backgroundColor: usePalette().chosen };
  return <LivePlace ref={place} pointerEvents="none" style={[bar, OWN_LAYER]} />;
}
