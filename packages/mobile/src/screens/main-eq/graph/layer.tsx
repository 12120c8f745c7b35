import { PATH_UNITS } from '@musical-eq/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface LayerProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** A length in points, in the units that a layer's paths use. */
export const units = (points: number): number => Math.round(points * PATH_UNITS);

/** A drawing surface of its own, so that redrawing one layer leaves the others alone. */
export function Layer({ width, height, children }: LayerProps) {
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute left-0 top-0 web:!block web:will-change-transform"
    >
      <Svg width={width} height={height} viewBox={`0 0 ${units(width)} ${units(height)}`}>
        {children}
      </Svg>
    </View>
  );
}
