import { toUnits } from '@musical-eq/core';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg from 'react-native-svg';
import { OWN_LAYER } from '../../../components/live/live';

interface LayerProps {
  width: number;
  height: number;
  top?: number;
  /** For a layer that changes on most frames: the most pixels to paint. */
  pixels?: number;
  /** A picture that is the same all the way down, or across, needs only a few rows or columns. */
  uniform?: 'down' | 'across';
  testID?: string;
  children: ReactNode;
}

const FEW = 16;

/**
 * A drawing surface of its own, so that redrawing one layer leaves the others alone. Phones paint
 * it on the CPU, so it may be painted small, and enlarged by a transform.
 */
export function Layer({ width, height, top = 0, pixels, uniform, testID, children }: LayerProps) {
  const density = Math.sqrt((pixels ?? Infinity) / (width * height));
  const shrink = Math.min(1, density / PixelRatio.get());
  // Android gives an SVG whole points, so each side has its own factor.
  const across = uniform === 'across' ? FEW : Math.ceil(width * shrink) || 1;
  const down = uniform === 'down' ? FEW : Math.ceil(height * shrink) || 1;
  const transform = [{ scaleX: width / across }, { scaleY: height / down }];
  const box = { top, width: across, height: down, transformOrigin: 'left top', transform };
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute left-0 web:!block"
      style={[box, pixels !== undefined && OWN_LAYER]}
    >
      <Svg
        testID={testID}
        width={across}
        height={down}
        viewBox={`0 0 ${toUnits(width)} ${toUnits(height)}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}
