import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePalette, type Tone } from '../theme/theme';
import { OWN_LAYER } from './live/live';
import { positionOf, type SliderRange } from './slider-range';

export const THUMB = 18;

function percent(fraction: number) {
  'worklet';
  return `${(100 * fraction).toFixed(2)}%` as `${number}%`;
}

interface SliderTrackProps {
  value: SharedValue<number>;
  range: SliderRange;
  held: boolean;
  marks?: ReactNode;
  tone?: Tone;
}

/** Fill and thumb move by transforms in percent, so a change needs no render and no layout. */
export function SliderTrack({ value, range, held, marks, tone = 'chosen' }: SliderTrackProps) {
  const palette = usePalette();
  const paint = { backgroundColor: palette[tone] };
  const from = positionOf(range.origin ?? range.min, range);
  const fill = useAnimatedStyle(() => {
    const to = positionOf(value.get(), range);
    return {
      transform: [{ translateX: percent((from + to - 1) / 2) }, { scaleX: Math.abs(to - from) }],
    };
  });
  const thumb = useAnimatedStyle(() => ({
    transform: [{ translateX: percent(positionOf(value.get(), range) - 1) }],
  }));
  return (
    <>
      <View style={[styles.rail, { backgroundColor: palette.track }]}>
        <Animated.View style={[StyleSheet.absoluteFill, OWN_LAYER, paint, fill]} />
      </View>
      {marks ? <View style={styles.span}>{marks}</View> : null}
      <Animated.View style={[styles.span, OWN_LAYER, thumb]}>
        <View style={[styles.thumb, paint, held && styles.held]} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { height: 4, borderRadius: 2, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0, left: THUMB / 2, right: THUMB / 2 },
  thumb: {
    position: 'absolute',
    right: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
  },
  held: { transform: [{ scale: 1.25 }] },
});
