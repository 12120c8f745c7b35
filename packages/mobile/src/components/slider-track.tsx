import type { ElementType, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePalette } from '../theme/theme';
import { positionOf, type Travel } from './travel';

export const THUMB = 18;

// Both parts move by transforms in percent, so that a change needs no layout and no measuring.
function fillStyle(value: number, travel: Travel): ViewStyle {
  'worklet';
  const from = positionOf(travel.origin ?? travel.min, travel);
  const to = positionOf(value, travel);
  return {
    transform: [{ translateX: `${(from + to - 1) * 50}%` }, { scaleX: Math.abs(to - from) }],
  };
}

function thumbStyle(value: number, travel: Travel): ViewStyle {
  'worklet';
  return { transform: [{ translateX: `${(positionOf(value, travel) - 1) * 100}%` }] };
}

interface TrackProps<Value> {
  value: Value;
  travel: Travel;
  held: boolean;
  marks?: ReactNode;
}

interface PartsProps extends Pick<TrackProps<never>, 'held' | 'marks'> {
  Layer: ElementType;
  fill: object;
  thumb: object;
}

function Parts({ Layer, fill, thumb, held, marks }: PartsProps) {
  const { track, chosen } = usePalette();
  const paint = { backgroundColor: chosen };
  return (
    <>
      <View style={[styles.rail, { backgroundColor: track }]}>
        <Layer style={[StyleSheet.absoluteFill, paint, fill]} />
      </View>
      {marks ? <View style={styles.span}>{marks}</View> : null}
      <Layer style={[styles.span, thumb]}>
        <View style={[styles.thumb, paint, held && styles.held]} />
      </Layer>
    </>
  );
}

export function Track({ value, travel, ...rest }: TrackProps<number>) {
  return (
    <Parts
      Layer={View}
      fill={fillStyle(value, travel)}
      thumb={thumbStyle(value, travel)}
      {...rest}
    />
  );
}

/** Follows a shared value, with no render. */
export function LiveTrack({ value, travel, ...rest }: TrackProps<SharedValue<number>>) {
  const fill = useAnimatedStyle(() => fillStyle(value.value, travel), [value, travel]);
  const thumb = useAnimatedStyle(() => thumbStyle(value.value, travel), [value, travel]);
  return <Parts Layer={Animated.View} fill={fill} thumb={thumb} {...rest} />;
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
