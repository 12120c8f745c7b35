import { useImperativeHandle } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { DirectProps } from './direct';
import { slidePlace } from './slide-place';

export interface DirectSlideProps extends Omit<ViewProps, 'className'>, DirectProps<number> {
  /** With this fraction, the view's other edge stays there, and it stretches. */
  from?: number;
}

/** Fills its parent, and slides in from the left until its right edge is a fraction of the way across. */
export function DirectSlide({ ref, from, style, ...view }: DirectSlideProps) {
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
