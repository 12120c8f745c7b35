import {
  createCurveDrawer,
  formatHz,
  FULL_VIEW,
  handleOf,
  viewAround,
  viewRangeHz,
  type Band,
} from '@musical-eq/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { adjustableProps } from '../../../components/adjustable';
import { useSettled } from '../../../hooks/use-settled';
import { useHeard, useScale } from '../../../stores/heard-state';
import { setViewport } from '../../../stores/zoom-actions';
import { TOUCH, usePalette } from '../../../theme/theme';
import { Layer, units } from './layer';
import { useSamples, type PlotProps } from './use-plot';

interface MiniatureProps {
  width: number;
  rangeDb: number;
}

/** The curve is drawn into a plot that reaches past the strip by that plot's own margins. */
const BLEED = 17;

const Miniature = memo(function Miniature(props: MiniatureProps & { bands: Band[] }) {
  const { width, rangeDb, bands } = props;
  const palette = usePalette();
  const plot = { width, height: TOUCH + 2 * BLEED, viewport: FULL_VIEW, rangeDb };
  const [draw] = useState(createCurveDrawer);
  const { mid } = draw(bands, undefined, useScale(), useSamples(width), plot);
  return (
    <View pointerEvents="none" style={{ marginTop: -BLEED }}>
      <Layer {...plot}>
        <Path d={mid} fill="none" stroke={palette.muted} strokeWidth={units(1)} />
        {bands.map((band) => {
          const { x, y } = handleOf(plot, band);
          return (
            <Circle key={band.id} cx={units(x)} cy={units(y)} r={units(2)} fill={palette.ink} />
          );
        })}
      </Layer>
    </View>
  );
});

/** Waits for a drag to pause, so that each step computes one curve and not two. */
const RestingMiniature = memo(function RestingMiniature(props: MiniatureProps) {
  return <Miniature {...props} bands={useSettled(useHeard((state) => state.bands))} />;
});

/** The whole axis in small, with a window on the part in view. */
export function OverviewStrip({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const { width, viewport, rangeDb } = plot;
  const { min, max } = viewRangeHz(viewport);
  const points = (octaves: number) => (octaves / FULL_VIEW.span) * width;
  return (
    <View
      testID="overview-strip"
      className="h-touch overflow-hidden bg-card web:cursor-grab"
      {...adjustableProps({
        label: t('overview'),
        value: viewport.start,
        valueText: t('viewRange', { low: formatHz(min), high: formatHz(max) }),
        range: { min: 0, max: FULL_VIEW.span - viewport.span, step: 0.25 },
        onChange: (start) => setViewport(viewAround(start, 0, viewport.span)),
      })}
    >
      <RestingMiniature width={width} rangeDb={rangeDb} />
      <View
        pointerEvents="none"
        className="absolute inset-y-0.5 left-0 overflow-hidden rounded-md border border-chosen"
        style={{
          width: points(viewport.span),
          transform: [{ translateX: points(viewport.start) }],
        }}
      >
        <View className="flex-1 bg-chosen opacity-10" />
      </View>
    </View>
  );
}
