import { findBand, formatValue, type PluginState, type ShapeField } from '@musical-eq/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Label } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { positionOf, valueAt } from '../../components/travel';
import { useSideDrag } from '../../components/use-side-drag';
import { beginGesture, endGesture } from '../../stores/eq-store';
import { FieldDialog } from '../parts/field-dialog';
import { CONTROLS, nearestLegal } from '../parts/fields';
import { StateText } from '../parts/state-text';
import { useLiveValue } from '../parts/use-live-value';
import { editBand, type BandProps } from './band-state';

export const BAR_VALUE_WIDTH = 72;

type BarField = 'freqHz' | ShapeField;

/** The drag, in points, that crosses a field's whole range. */
const dragLength = (field: BarField) => (field === 'slopeDbOct' ? 120 : 480);

/** A value in the band bar: drag it sideways, or tap it to type. */
export function BarValue({ index, field }: BandProps & { field: BarField }) {
  const { t } = useTranslation('panels');
  const [typing, setTyping] = useState(false);
  const control = CONTROLS[field];
  const read = (state: PluginState) => findBand(state, index)?.[field];
  const { live, settled } = useLiveValue(read);
  const change = (next: number) => editBand(index, { [field]: nearestLegal(next, field) });

  const grabbedAt = useRef(0);
  const { gesture, unlessDragged } = useSideDrag({
    onBegin: () => {
      grabbedAt.current = positionOf(live.get(), control);
      beginGesture();
    },
    onMove: (distance) =>
      change(valueAt(grabbedAt.current + distance / dragLength(field), control)),
    onEnd: endGesture,
  });
  const label = t(`fields.${field}`);
  const textOf = (value: number) => formatValue(value, control.unit);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ width: BAR_VALUE_WIDTH }}>
          <Tappable
            aria-label={`${label}: ${textOf(settled)}`}
            className="px-0.5 py-1"
            onPress={unlessDragged(() => setTyping(true))}
          >
            <View className="grow items-center justify-center rounded-lg bg-raised">
              <Label size="axis" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Label>
              <StateText
                size="pill"
                numberOfLines={1}
                adjustsFontSizeToFit
                of={(state) => textOf(read(state) ?? settled)}
              />
            </View>
          </Tappable>
        </View>
      </GestureDetector>
      {typing && (
        <FieldDialog
          field={field}
          title={label}
          value={settled}
          onChange={change}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
