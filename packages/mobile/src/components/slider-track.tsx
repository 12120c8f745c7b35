import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRedraw } from '../hooks/use-redraw';
import type { ChangeSource } from '../services/frame-loop';
import { usePalette, type Tone } from '../theme/theme';
import { useSetterRef } from './direct/direct';
import { DirectSlide } from './direct/direct-slide';
import { positionOf, type SliderRange } from './slider-range';

export const THUMB = 18;

/** A number that may change on every frame. */
export interface WatchedNumber {
  get: () => number;
  onChange: ChangeSource;
}

interface SliderTrackProps {
  value: WatchedNumber;
  range: SliderRange;
  held: boolean;
  marks?: ReactNode;
  tone?: Tone;
}

/** Fill and thumb move by transforms in percent, so a change needs no render and no layout. */
export function SliderTrack({ value, range, held, marks, tone = 'chosen' }: SliderTrackProps) {
  const palette = usePalette();
  const paint = { backgroundColor: palette[tone] };
  const [fill, thumb] = [useSetterRef<number>(), useSetterRef<number>()];
  let shown: number | undefined;
  useRedraw(value.onChange, () => {
    const position = positionOf(value.get(), range);
    if (position === shown) return;
    shown = position;
    fill.current?.(position);
    thumb.current?.(position);
  });
  return (
    <>
      <View style={[styles.rail, { backgroundColor: palette.track }]}>
        <DirectSlide
          ref={fill}
          from={positionOf(range.origin ?? range.min, range)}
          style={[styles.rail, paint]}
        />
      </View>
      {marks ? <View style={styles.span}>{marks}</View> : null}
      <DirectSlide ref={thumb} style={styles.span}>
        <View style={[styles.thumb, paint, held && styles.held]} />
      </DirectSlide>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { height: 4, borderRadius: 2 },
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
