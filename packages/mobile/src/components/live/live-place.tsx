import type { Point } from '@musical-eq/core';
import { useImperativeHandle } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { LiveProps } from './live';

export type LivePlaceProps = Omit<ViewProps, 'className'> & LiveProps<Point>;

/** Out of sight until it is first placed. */
const NOWHERE = { x: -9999, y: 0 };

/** A view that is moved from where its style puts it. */
export function LivePlace({ ref, style, ...view }: LivePlaceProps) {
  const place = useSharedValue(NOWHERE);
  useImperativeHandle(
    ref,
    () =>
      ({ x, y }: Point) =>
        place.set({ x, y }),
    [place],
  );
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: place.get().x }, { translateY: place.get().y }],
  }));
  return <Animated.View style={[style, moved]} {...view} />;
}
