import type { Point } from '@musical-eq/core';
import { useImperativeHandle } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { DirectProps } from './direct';

export interface Placement extends Point {
  /** Stretches the view about its centre. */
  scaleX?: number;
  opacity?: number;
}

export type DirectPlaceProps = Omit<ViewProps, 'className'> & DirectProps<Placement>;

/** Out of sight until it is first placed. */
const NOWHERE = { x: -9999, y: 0, scaleX: 1, opacity: 1 };

/** A view that is moved from where its style puts it. */
export function DirectPlace({ ref, style, ...view }: DirectPlaceProps) {
  const place = useSharedValue(NOWHERE);
  useImperativeHandle(
    ref,
    () =>
      ({ x, y, scaleX = 1, opacity = 1 }: Placement) =>
        place.set({ x, y, scaleX, opacity }),
    [place],
  );
  const moved = useAnimatedStyle(() => {
    const { x, y, scaleX, opacity } = place.get();
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { scaleX }] };
  });
  return <Animated.View style={[style, moved]} {...view} />;
}
