import { toUnits } from '@musical-eq/core';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { OWN_LAYER } from '../../../components/direct/direct';

interface LayerProps {
  width: number;
  height: number;
  top?: number;
  /** For a layer that changes on most frames: the most pixels to paint. */
  pixels?: number;
  /** How many times sharper to keep it across than down, for a picture of upright edges. */
  aspect?: number;
  /** Only these rows of the picture have anything to paint. */
  rows?: { top: number; bottom: number };
  /** A picture that is the same all the way down, or across, needs only a few rows or columns. */
  uniform?: 'down' | 'across';
  testID?: string;
  children: ReactNode;
}

const FEW = 16;

/** Keeps a picture's bounds constant. When they change, Chromium sorts the page into layers again. */
const FIXED_BOUNDS = Platform.OS === 'web' && (
  <Rect x={-1e5} y={-1e5} width={3e5} height={3e5} fillOpacity={0} />
);

/**
 * A drawing surface of its own, so that redrawing one layer leaves the others alone. Phones paint
 * it on the CPU, so it may be painted small, and enlarged by a transform.
 */
export function Layer(props: LayerProps) {
  const { width, pixels, aspect = 1, uniform, testID, children } = props;
  const rows = props.rows ?? { top: 0, bottom: props.height };
  const [top, height] = [(props.top ?? 0) + rows.top, rows.bottom - rows.top];
  const share = Math.min(1, (pixels ?? Infinity) / (width * height * PixelRatio.get() ** 2));
  const shrinkAcross = Math.min(1, Math.sqrt(share * aspect));
  // Android gives an SVG whole points, so each side has its own factor.
  const across = uniform === 'across' ? FEW : Math.ceil(width * shrinkAcross) || 1;
  const down = uniform === 'down' ? FEW : Math.ceil((height * share) / shrinkAcross) || 1;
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
        viewBox={`0 ${toUnits(rows.top)} ${toUnits(width)} ${toUnits(height)}`}
        preserveAspectRatio="none"
      >
        {pixels !== undefined && FIXED_BOUNDS}
        {children}
      </Svg>
    </View>
  );
}
