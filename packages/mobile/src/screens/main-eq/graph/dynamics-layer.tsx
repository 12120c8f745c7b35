import { activeScale, dynamicsPaths, type Plot, type Samples } from '@musical-eq/core';
import { memo, useEffect } from 'react';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { onMeters } from '../../../services/audio/frames';
import { currentEq } from '../../../stores/eq-store';
import { useViewStore } from '../../../stores/view-store';
import { usePalette } from '../../../theme/theme';
import { AnimatedPath, Layer, units } from './layer';

interface DynamicsLayerProps {
  plot: Plot;
  samples: Samples;
}

/** Where the dynamics have moved each band, and the selected band's shape as it is now heard. */
export const DynamicsLayer = memo(function DynamicsLayer({ plot, samples }: DynamicsLayerProps) {
  const { fine } = usePalette();
  const markers = useSharedValue('');
  const shape = useSharedValue('');

  useEffect(
    () =>
      onMeters(({ gainChangeDb }) => {
        const state = currentEq();
        const { selectedIndex } = useViewStore.getState();
        const scene = { plot, bands: state.bands, scale: activeScale(state), selectedIndex };
        const paths = dynamicsPaths(scene, gainChangeDb, samples);
        markers.value = paths.markers;
        shape.value = paths.shape;
      }),
    [plot, samples, markers, shape],
  );

  return (
    <Layer {...plot}>
      <AnimatedPath
        testID="dynamic-shape"
        animatedProps={useAnimatedProps(() => ({ d: shape.value }))}
        fill="none"
        stroke={fine}
        strokeWidth={units(1)}
        strokeLinejoin="bevel"
      />
      <AnimatedPath
        testID="dynamic-markers"
        animatedProps={useAnimatedProps(() => ({ d: markers.value }))}
        fill="none"
        stroke={fine}
        strokeWidth={units(2)}
        strokeLinecap="round"
      />
    </Layer>
  );
});
