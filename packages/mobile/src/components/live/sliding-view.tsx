import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

export interface SlidingViewProps {
  /** Starts calling `slideTo` with fractions from 0 to 1, and returns a way to stop. */
  follow: (slideTo: (fraction: number) => void) => () => void;
  style?: ViewStyle;
  children?: ReactNode;
}

/**
 * Fills its parent, and slides in from the left until its right edge is a fraction of the way
 * across. It moves with no render and no layout, so it can follow audio frames.
 */
export function SlidingView({ follow, style, children }: SlidingViewProps) {
  const shown = useSharedValue(0);
  useEffect(() => follow((fraction) => shown.set(fraction)), [follow, shown]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(shown.get() * 100 - 100).toFixed(2)}%` as `${number}%` }],
  }));
  return (
    <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, style, slide]}>
      {children}
    </Animated.View>
  );
}
