import { createCurveDrawer, FULL_VIEW, isHarmonic, keyWidth } from '@musical-eq/core';
import { memo, useState } from 'react';
import { Path } from 'react-native-svg';
import { useSettled } from '../../../hooks/use-settled';
import { useEqStore, useScale } from '../../../stores/eq-store';
import { useSelectedBand } from '../../../stores/view-store';
import { usePalette } from '../../../theme/theme';
import { ChannelLegend } from './channel-legend';
import { CombFill, COMB_FILL } from './comb-fill';
import { DynamicsLayer } from './dynamics-layer';
import { Layer, units } from './layer';
import { useSamples, type PlotProps } from './use-plot';

/** With fewer points a semitone than this, a comb in the usual line would run together. */
const CROWDED = 5;
const ENVELOPE = { fill: 'none', strokeWidth: units(1), strokeDasharray: [units(3), units(4)] };

export const CurveLayer = memo(function CurveLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const bands = useEqStore(({ state }) => state.bands);
  const bypass = useEqStore(({ state }) => state.bypass);
  const scale = useScale();
  const selected = useSelectedBand();
  // A moving view reuses the curves of the whole axis, and gets finer ones when it comes to rest.
  const resting = useSettled(plot.viewport) === plot.viewport;
  const samples = useSamples(plot.width, resting ? plot.viewport : FULL_VIEW);
  const [draw] = useState(createCurveDrawer);
  const { mid, side, shape, envelopes } = draw(bands, selected, scale, samples, plot);

  const comb = selected?.enabled && isHarmonic(selected.type) ? selected : null;
  const crowded = keyWidth(plot) < CROWDED && bands.some((band) => isHarmonic(band.type));
  const line = {
    fill: 'none',
    strokeWidth: units(crowded ? 1 : 1.5),
    strokeLinejoin: 'bevel',
    strokeOpacity: bypass || bands.some((band) => band.solo && band.enabled) ? 0.3 : 1,
  } as const;

  return (
    <>
      <Layer {...plot}>
        {comb && <CombFill height={plot.height} inKeyAbove={comb.inKeyGainDb >= 0} />}
        {shape && (
          <Path
            testID="band-shape"
            d={shape}
            fill={comb ? COMB_FILL : palette.ink}
            fillOpacity={comb ? 1 : 0.13}
          />
        )}
        {envelopes && (
          <>
            <Path testID="in-key-envelope" d={envelopes.inKey} stroke={palette.key} {...ENVELOPE} />
            <Path d={envelopes.outOfKey} stroke={palette.muted} {...ENVELOPE} />
          </>
        )}
        {side && <Path testID="side-curve" d={side} stroke={palette.side} {...line} />}
        <Path testID="response-curve" d={mid} stroke={palette.chosen} {...line} />
      </Layer>
      {side && <ChannelLegend />}
      {!bypass && bands.some((band) => band.enabled && band.dynamics?.enabled) && (
        <DynamicsLayer plot={plot} samples={samples} />
      )}
    </>
  );
});
