import { toUnits } from '@musical-eq/core';
import { useSetterRef } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { usePalette } from '../../../../theme/theme';
import { Layer } from '../layer';
import type { PlotProps } from '../use-plot';

/** What the spectrum and the lit keys leave of a million. */
const PIXELS = 300_000;

export function LassoOutline({ plot }: PlotProps) {
  const { chosen } = usePalette();
  const outline = useSetterRef<string>();
  useRedraw(useGraphStore.subscribe, () => {
    const points = useGraphStore.getState().lasso?.map(({ x, y }) => `${toUnits(x)} ${toUnits(y)}`);
    if (points) outline.current?.(`M${points.join('L')}Z`);
  });
  return (
    <Layer {...plot} pixels={PIXELS}>
      <DirectPath
        ref={outline}
        testID="lasso"
        fill={chosen}
        fillOpacity={0.08}
        fillRule="evenodd"
        stroke={chosen}
        strokeWidth={toUnits(1)}
        strokeDasharray={[toUnits(4), toUnits(4)]}
      />
    </Layer>
  );
}
