import { activeScale, formatValue, type PluginState } from '@musical-eq/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Label, TextGrowth } from '../../components/label';
import { positionOf, valueAt } from '../../components/slider-range';
import { Tappable } from '../../components/tappable';
import { useSideDrag } from '../../components/use-side-drag';
import { beginGesture, endGesture } from '../../stores/history/history';
import { StateText } from '../parts/state-text';
import { useField } from '../parts/use-field';
import { bindBand, nearestNote, type BandField, type BandProps } from './band-state';

const LINE = { width: '100%', textAlign: 'center' } as const;
const WIDE_TILE = { flex: 1.4, maxWidth: 104 };
const TILE = { flex: 1, minWidth: 44, maxWidth: 84 };

/** The drag, in points, that crosses a field's whole range. */
const dragLength = (field: BandField) => (field === 'slopeDbOct' ? 120 : 480);

interface BarValueProps extends BandProps {
  field: BandField;
  /** Whether there is room for "dB" after a gain. */
  withUnit: boolean;
}

/** A value in the band bar: drag it sideways, or tap it to type. A frequency is under its note. */
export function BarValue({ index, field, withUnit }: BarValueProps) {
  const { t } = useTranslation('bars');
  const binding = bindBand(index, field);
  const { slider, buttonLabel, startTyping, dialog } = useField(binding);
  const { liveValue, range, onChange } = slider;
  const grabbedAt = useRef(0);
  const { gesture, unlessDragged } = useSideDrag({
    onBegin: () => {
      grabbedAt.current = positionOf(liveValue.get(), range);
      beginGesture();
    },
    onMove: (distance, fine) =>
      onChange(valueAt(grabbedAt.current + distance / dragLength(field), range, fine)),
    onEnd: endGesture,
  });

  const valueIn = (state: PluginState) => binding.read(state) ?? slider.value;
  const showsUnit = field === 'freqHz' || (withUnit && field !== 'slopeDbOct');
  function textIn(state: PluginState) {
    const text = formatValue(valueIn(state), range.unit);
    return showsUnit ? text : text.split(' ')[0];
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={field === 'freqHz' ? WIDE_TILE : TILE}>
          <Tappable aria-label={buttonLabel} onPress={unlessDragged(startTyping)}>
            <View className="absolute inset-x-px inset-y-0.5 justify-end rounded-lg border border-edge bg-raised pb-1 web:[contain:strict]">
              <TextGrowth value={1}>
                <StateText size="number" tone={range.tone} box={LINE} of={textIn} />
              </TextGrowth>
            </View>
          </Tappable>
          {/* Outside the button, whose name says the same in full. */}
          <View
            aria-hidden={field !== 'freqHz'}
            pointerEvents="none"
            className="absolute inset-x-0 top-[7px] h-4 items-center web:[contain:strict]"
          >
            {field === 'freqHz' ? (
              <StateText
                size="axis"
                tone="muted"
                box={LINE}
                of={(state) => nearestNote(valueIn(state), activeScale(state))}
              />
            ) : (
              <Label size="axis" tone="muted" numberOfLines={1}>
                {t(`values.${field}`)}
              </Label>
            )}
          </View>
        </View>
      </GestureDetector>
      {dialog}
    </>
  );
}
