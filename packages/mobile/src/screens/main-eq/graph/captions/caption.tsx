import { visibleHandles, type TapArea } from '@musical-eq/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSize } from '../../../../hooks/use-size';
import { usePrimaryIndex } from '../../../../stores/view/selected-bands';
import type { Size } from '../../../../theme/device';
import { TOUCH } from '../../../../theme/theme';
import { areaOf, tapAreas, useTapAreaStore } from '../touch/tap-areas';
import { useRestingBands, type PlotProps } from '../use-plot';

interface CaptionProps extends PlotProps {
  corner: (size: Size) => { left: number; top: number };
  children: ReactNode;
}

const overlap = (a: TapArea, b: TapArea) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Text on the plot that shows whole or not at all: it hides while anything rests on it. */
export function Caption({ plot, corner, children }: CaptionProps) {
  const [size, onLayout] = useSize();
  const place = corner(size);
  const area = areaOf({ ...place, ...size });
  const handles = visibleHandles(plot, useRestingBands(), usePrimaryIndex()).map(({ x, y }) => ({
    x,
    y,
    width: TOUCH,
    height: TOUCH,
  }));
  const isClear = useTapAreaStore((layers) =>
    [...handles, ...tapAreas(layers)].every((other) => !overlap(area, other)),
  );
  return (
    <View
      pointerEvents="none"
      className="absolute w-full items-start"
      style={{ ...place, opacity: isClear && size.width > 0 ? 1 : 0 }}
    >
      <View onLayout={onLayout}>{children}</View>
    </View>
  );
}
