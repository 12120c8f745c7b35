import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Label } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { positionOf, valueAt } from '../../components/slider-range';
import { useSideDrag } from '../../components/use-side-drag';
import { beginGesture, endGesture } from '../../stores/history';
import { StateText } from '../parts/state-text';
import { useField } from '../parts/use-field';
import { bindBand, type BandField, type BandProps } from './band-state';

export const BAR_VALUE_WIDTH = 72;
/** The out-of-key gain has the longest name. */
export const OUT_OF_KEY_WIDTH = 88;

/** The drag, in points, that crosses a field's whole range. */
const dragLength = (field: BandField) => (field === 'slopeDbOct' ? 120 : 480);

/** A value in the band bar: drag it sideways, or tap it to type. */
export function BarValue({ index, field }: BandProps & { field: BandField }) {
  const { slider, buttonLabel, textIn, startTyping, dialog } = useField(bindBand(index, field));
  const { label, liveValue, range, onChange } = slider;
  const grabbedAt = useRef(0);
  const { gesture, unlessDragged } = useSideDrag({
    onBegin: () => {
      grabbedAt.current = positionOf(liveValue.get(), range);
      beginGesture();
    },
    onMove: (distance) =>
      onChange(valueAt(grabbedAt.current + distance / dragLength(field), range)),
    onEnd: endGesture,
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={{ width: field === 'outKeyGainDb' ? OUT_OF_KEY_WIDTH : BAR_VALUE_WIDTH }}
        >
          <Tappable aria-label={buttonLabel} onPress={unlessDragged(startTyping)}>
            <View className="absolute inset-x-0.5 inset-y-1 items-center justify-center rounded-lg bg-raised web:[contain:strict]">
              <Label size="axis" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Label>
              <StateText size="pill" numberOfLines={1} adjustsFontSizeToFit of={textIn} />
            </View>
          </Tappable>
        </View>
      </GestureDetector>
      {dialog}
    </>
  );
}
