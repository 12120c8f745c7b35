import { useImperativeHandle } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { LiveProps } from './live';

export type LiveSlideProps = Omit<ViewProps, 'className'> & LiveProps<number>;

/** Fills its parent, and slides in from the left until its right edge is a fraction of the way across. */
export function LiveSlide({ ref, style, ...view }: LiveSlideProps) {
  const shown = useSharedValue(0);
  useImperativeHandle(ref, () => (fraction: number) => shown.set(fraction), [shown]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(shown.get() * 100 - 100).toFixed(2)}%` as `${number}%` }],
  }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, style, slide]} {...view} />
  );
}
