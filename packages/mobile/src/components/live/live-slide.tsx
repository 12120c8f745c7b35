import { useImperativeHandle } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { LiveProps } from './live';
import { slidePlace } from './slide-place';

export interface LiveSlideProps extends Omit<ViewProps, 'className'>, LiveProps<number> {
  /** With this fraction, the view's other edge stays there, and it stretches. */
  from?: number;
}

/** Fills its parent, and slides in from the left until its right edge is a fraction of the way across. */
export function LiveSlide({ ref, from, style, ...view }: LiveSlideProps) {
  const shown = useSharedValue(0);
  useImperativeHandle(ref, () => (fraction: number) => shown.set(fraction), [shown]);
  const slide = useAnimatedStyle(() => {
    const { translateX, scaleX } = slidePlace(shown.get(), from);
    return { transform: [{ translateX }, { scaleX }] };
  });
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, style, slide]} {...view} />
  );
}
