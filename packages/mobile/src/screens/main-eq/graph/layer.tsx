import { toUnits } from '@musical-eq/core';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg from 'react-native-svg';

interface LayerProps {
  width: number;
  height: number;
  top?: number;
  /** The most pixels to paint. Phones paint on the CPU, and enlarge on the GPU. */
  pixels?: number;
  /** All its edges are upright, so a few rows are painted, and drawn out to its height. */
  upright?: boolean;
  testID?: string;
  children: ReactNode;
}

const ROWS = 16;

/** A length in points, in the units that a layer's paths use. */
export const units = toUnits;

/** A drawing surface of its own, so that redrawing one layer leaves the others alone. */
export function Layer(props: LayerProps) {
  const { width, height, top = 0, pixels = Infinity, upright, testID, children } = props;
  const shrink = Math.min(1, Math.sqrt(pixels / (width * height)) / PixelRatio.get());
  // Android gives an SVG whole points, so each side has its own factor.
  const across = Math.round(width * shrink);
  const down = Math.max(ROWS, upright ? 0 : Math.round(height * shrink));
  const transform = [{ scaleX: width / across }, { scaleY: height / down }];
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute left-0 web:!block web:will-change-transform"
      style={{ top, width: across, height: down, transformOrigin: 'left top', transform }}
    >
      <Svg
        testID={testID}
        width={across}
        height={down}
        viewBox={`0 0 ${units(width)} ${units(height)}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}
