import {
  createCurveDrawer,
  findBand,
  FULL_VIEW,
  isHarmonic,
  isSoloed,
  keyWidth,
  MIN_KEY_WIDTH,
  type PluginState,
} from '@musical-eq/core';
import { memo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useLive } from '../../../components/live/live';
import { LivePath } from '../../../components/live/live-path';
import { useRedraw } from '../../../hooks/use-redraw';
import { useSettled } from '../../../hooks/use-settled';
import { heardState, onHeardChange, useHeard, useScale } from '../../../stores/heard-state';
import { useViewStore } from '../../../stores/view-store';
import { usePalette } from '../../../theme/theme';
import { ChannelLegend } from './channel-legend';
import { COMB_FILL, CombFill } from './comb-fill';
import { DynamicsLayer } from './dynamics-layer';
import { Layer, units } from './layer';
import { useSamples, type PlotProps } from './use-plot';

const ENVELOPE = { fill: 'none', strokeWidth: units(1), strokeDasharray: [units(3), units(4)] };

/** What decides the paint, which a drag seldom changes. */
function paintFacts(state: PluginState, selectedIndex: number | null) {
  const heard = state.bands.filter((band) => band.enabled);
  const selected = findBand(state, selectedIndex);
  return {
    dimmed: state.bypass || state.bands.some(isSoloed),
    dynamic: !state.bypass && heard.some((band) => band.dynamics?.enabled),
    anyComb: heard.some((band) => isHarmonic(band.type)),
    combSelected: selected?.enabled === true && isHarmonic(selected.type),
    inKeyAbove: (selected?.inKeyGainDb ?? 0) >= 0,
  };
}

export const CurveLayer = memo(function CurveLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const scale = useScale();
  const selectedIndex = useViewStore((view) => view.selection.primary);
  const facts = useHeard(useShallow((state) => paintFacts(state, selectedIndex)));
  // A moving view reuses the curves of the whole axis, and gets finer ones when it comes to rest.
  const resting = useSettled(plot.viewport) === plot.viewport;
  const samples = useSamples(plot.width, resting ? plot.viewport : FULL_VIEW);
  const [draw] = useState(createCurveDrawer);
  const [sideDiffers, setSideDiffers] = useState(false);
  const live = {
    mid: useLive<string>(),
    side: useLive<string>(),
    shape: useLive<string>(),
    inKey: useLive<string>(),
    outOfKey: useLive<string>(),
  };

  useRedraw(onHeardChange, () => {
    const state = heardState();
    const paths = draw(state.bands, findBand(state, selectedIndex), scale, samples, plot);
    for (const name of Object.keys(live) as (keyof typeof live)[])
      live[name].current?.(paths[name]);
    if (sideDiffers !== (paths.side !== '')) setSideDiffers(!sideDiffers);
  });

  const line = {
    fill: 'none',
    // A crowded comb would run together in the usual line.
    strokeWidth: units(facts.anyComb && keyWidth(plot) < MIN_KEY_WIDTH ? 1 : 1.5),
    strokeLinejoin: 'bevel',
    strokeOpacity: facts.dimmed ? 0.3 : 1,
  } as const;

  return (
    <>
      <Layer {...plot}>
        <CombFill height={plot.height} inKeyAbove={facts.inKeyAbove} />
        <LivePath
          ref={live.shape}
          testID="band-shape"
          fill={facts.combSelected ? COMB_FILL : palette.ink}
          fillOpacity={facts.combSelected ? 1 : 0.13}
        />
        <LivePath ref={live.inKey} testID="in-key-envelope" stroke={palette.key} {...ENVELOPE} />
        <LivePath ref={live.outOfKey} stroke={palette.muted} {...ENVELOPE} />
        <LivePath ref={live.side} testID="side-curve" stroke={palette.side} {...line} />
        <LivePath ref={live.mid} testID="response-curve" stroke={palette.chosen} {...line} />
      </Layer>
      {sideDiffers && <ChannelLegend />}
      {facts.dynamic && <DynamicsLayer plot={plot} samples={samples} />}
    </>
  );
});
