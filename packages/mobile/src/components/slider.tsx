import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOUCH, type Tone } from '../theme/theme';
import { adjustableProps, type Adjustable } from './adjustable';
import { SliderTrack, THUMB, type WatchedNumber } from './slider-track';
import { positionOf, valueAt } from './slider-range';
import { useSidewaysDrag } from './use-sideways-drag';

interface SliderProps extends Adjustable {
  /** A drag begins. `onEnd` always follows, also on cancel and unmount. */
  onBegin?: () => void;
  onEnd?: () => void;
  /** Moves the thumb, with no render. `value` serves screen readers, and may lag behind. */
  watchedValue: WatchedNumber;
  /** Drawn over the track, in a box from the lowest value (left: 0%) to the highest (100%). */
  marks?: ReactNode;
  /** The colour of the fill and the thumb. */
  tone?: Tone;
  /** A line above the track. A drag may start on it, so its buttons press through `unlessDragged`. */
  heading?: (unlessDragged: (press: () => void) => () => void) => ReactNode;
}

/** A drag anywhere on it moves the value from where it is, so a touch never makes it jump. */
export function Slider({
  onBegin,
  onEnd,
  watchedValue,
  marks,
  tone,
  heading,
  ...adjustable
}: SliderProps) {
  const { range, onChange } = adjustable;
  const [held, setHeld] = useState(false);
  const grab = useRef({ length: 1, position: 0 }).current;
  const { gesture, unlessDragged } = useSidewaysDrag({
    onBegin: () => {
      grab.position = positionOf(watchedValue.get(), range);
      setHeld(true);
      onBegin?.();
    },
    onMove: (distance, fine) =>
      onChange(valueAt(grab.position + distance / grab.length, range, fine)),
    onEnd: () => {
      setHeld(false);
      onEnd?.();
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={heading ? styles.headed : styles.bare}>
        <View
          {...adjustableProps(adjustable, () => watchedValue.get())}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => {
            grab.length = Math.max(1, nativeEvent.layout.width - THUMB);
          }}
        />
        {heading?.(unlessDragged)}
        <View style={styles.track}>
          <SliderTrack value={watchedValue} range={range} held={held} marks={marks} tone={tone} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bare: { minHeight: TOUCH, justifyContent: 'center' },
  headed: { minHeight: TOUCH + 4, justifyContent: 'space-between', paddingBottom: 4 },
  track: { height: THUMB, justifyContent: 'center', pointerEvents: 'none' },
});
