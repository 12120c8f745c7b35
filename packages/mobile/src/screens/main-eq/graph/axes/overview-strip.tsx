import {
  createCurveDrawer,
  formatHz,
  FULL_VIEW,
  handleOf,
  PLOT_GUTTER,
  stretchBetween,
  toUnits,
  viewAround,
  viewRangeHz,
} from '@musical-eq/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { adjustableProps } from '../../../../components/adjustable';
import { OWN_LAYER, useSetterRef } from '../../../../components/direct/direct';
import { DirectPlace, type Placement } from '../../../../components/direct/direct-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { currentPlot } from '../../../../stores/view/graph-store';
import { useScale } from '../../../../stores/listening/heard-state';
import { setViewport } from '../../../../stores/view/zoom-actions';
import { TOUCH, usePalette } from '../../../../theme/theme';
import { curveScene, onViewport } from '../drawn-view';
import { Layer } from '../layer';
import { useRestingBands, type PlotProps } from '../use-plot';

/** The curve is drawn into a plot that reaches past the strip by that plot's own margins. */
const BLEED = 17;

/** Waits for a drag to pause, so that each step computes one curve and not two. */
const Miniature = memo(function Miniature({ width, rangeDb }: { width: number; rangeDb: number }) {
  const palette = usePalette();
  const [bands, scale] = [useRestingBands(), useScale()];
  const plot = { width, height: TOUCH + 2 * BLEED, viewport: FULL_VIEW, rangeDb };
  const [draw] = useState(createCurveDrawer);
  const { mid } = draw({ ...curveScene(plot), bands, scale, heldNotes: null });
  return (
    <Layer {...plot} top={-BLEED}>
      <Path d={mid.inKey} fill={palette['key-fill']} />
      <Path d={mid.outOfKey} fill={palette['off-key-fill']} />
      <Path d={mid.line} fill="none" stroke={palette.muted} strokeWidth={toUnits(1)} />
      {bands.map((band) => {
        const { x, y } = handleOf(plot, band);
        return (
          <Circle key={band.id} cx={toUnits(x)} cy={toUnits(y)} r={toUnits(2)} fill={palette.ink} />
        );
      })}
    </Layer>
  );
});

/** The whole axis in small, with a window on the part in view. */
export function OverviewStrip({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const { width, viewport, rangeDb } = plot;
  const { min, max } = viewRangeHz(viewport);
  const windowWidth = (viewport.span / FULL_VIEW.span) * width;
  const place = useSetterRef<Placement>();

  useRedraw(onViewport, () => {
    const shown = currentPlot().viewport;
    const { x } = stretchBetween(shown, FULL_VIEW, width);
    place.current?.({ x: x + (width - windowWidth) / 2, y: 0, scaleX: shown.span / viewport.span });
  });

  return (
    <View className="h-touch overflow-hidden bg-card" style={{ paddingHorizontal: PLOT_GUTTER }}>
      <View
        testID="overview-strip"
        className="flex-1 web:cursor-grab"
        {...adjustableProps({
          label: t('overview'),
          value: viewport.start,
          valueText: t('viewRange', { low: formatHz(min), high: formatHz(max) }),
          range: { min: 0, max: FULL_VIEW.span - viewport.span, step: 0.25 },
          onChange: (start) => setViewport(viewAround(start, 0, viewport.span)),
        })}
      >
        <Miniature width={width} rangeDb={rangeDb} />
        <DirectPlace
          ref={place}
          testID="overview-window"
          pointerEvents="none"
          style={[styles.window, { width: windowWidth }]}
        >
          <View className="flex-1 overflow-hidden rounded-md border border-chosen">
            <View className="flex-1 bg-chosen opacity-10" />
          </View>
        </DirectPlace>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', left: 0, top: 2, bottom: 2, ...OWN_LAYER },
});
