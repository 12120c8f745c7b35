import { formatValue, type PluginState } from '@musical-eq/core';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { positionOf, valueAt } from '../../components/slider-range';
import { useSidewaysDrag } from '../../components/use-sideways-drag';
import { beginGesture, endGesture } from '../../stores/history/history';
import { TOUCH } from '../../theme/theme';
import { StateText } from '../parts/state-text';
import { useField, type FieldBinding } from '../parts/use-field';
import { BarTile, TileCaption, tileWidth } from './bar-tile';

const LINE = { width: '100%', textAlign: 'center' } as const;

/** The drags, in points, that cross a whole range and a few choices. */
const DRAG_LENGTH = { range: 480, choices: 120 };

interface BarValueProps {
  binding: FieldBinding;
  /** A function makes a caption that follows the state, as a frequency's note does. */
  caption: string | ((state: PluginState) => string);
  withUnit: boolean;
  leastWidth?: number;
}

/** A number in the band bar: drag it sideways, or tap it to type. */
export function BarValue({ binding, caption, withUnit, leastWidth = TOUCH }: BarValueProps) {
  const { slider, buttonLabel, startTyping, dialog } = useField(binding);
  const { watchedValue, range, onChange } = slider;
  const dragLength = DRAG_LENGTH[range.choices ? 'choices' : 'range'];
  const digitsThatFit = range.unit === 'hz' ? 5 : 4;
  const grabbedAt = useRef(0);
  const { gesture, unlessDragged } = useSidewaysDrag({
    onBegin: () => {
      grabbedAt.current = positionOf(watchedValue.get(), range);
      beginGesture();
    },
    onMove: (distance, fine) =>
      onChange(valueAt(grabbedAt.current + distance / dragLength, range, fine)),
    onEnd: endGesture,
  });

  function textIn(state: PluginState) {
    const text = formatValue(binding.read(state) ?? slider.value, range.unit, digitsThatFit);
    return withUnit ? text : text.split(' ')[0];
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={tileWidth(leastWidth)}>
          <BarTile
            label={buttonLabel}
            caption={
              typeof caption === 'string' ? (
                <TileCaption>{caption}</TileCaption>
              ) : (
                <StateText size="axis" tone="muted" box={LINE} of={caption} />
              )
            }
            onPress={unlessDragged(startTyping)}
          >
            <StateText size="number" tone={range.tone} box={LINE} of={textIn} />
          </BarTile>
        </View>
      </GestureDetector>
      {dialog}
    </>
  );
}
