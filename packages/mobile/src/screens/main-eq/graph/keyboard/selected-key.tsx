import { findBand, keyWidth, LIMITS, snapHz, xOfHz } from '@musical-eq/core';
import { OWN_LAYER, useSetterRef } from '../../../../components/direct/direct';
import { DirectPlace, type Placement } from '../../../../components/direct/direct-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { anyOf } from '../../../../services/frame-loop';
import { currentPlot } from '../../../../stores/view/graph-store';
import { heardScale, heardState, onHeardChange } from '../../../../stores/listening/heard-state';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import { usePalette } from '../../../../theme/theme';
import { onViewport } from '../drawn-view';

const WIDTH = 16;
const onChange = anyOf(onHeardChange, onViewport);

/** A bar over the key that is nearest to the selected band. */
export function SelectedKey() {
  const index = usePrimaryIndex();
  const place = useSetterRef<Placement>();

  useRedraw(onChange, () => {
    const band = findBand(heardState(), index);
    if (!band) return place.current?.({ x: 0, y: 0, opacity: 0 });
    const plot = currentPlot();
    const x = xOfHz(plot, snapHz(band.freqHz, 'notes', heardScale(), LIMITS.freqHz));
    place.current?.({ x: x - WIDTH / 2, y: 0, scaleX: Math.max(4, keyWidth(plot) - 2) / WIDTH });
  });

  const bar = { width: WIDTH, height: 2, backgroundColor: usePalette().chosen };
  return <DirectPlace ref={place} pointerEvents="none" style={[bar, OWN_LAYER]} />;
}
