import { formatValue, type PluginState } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Slider } from '../../components/slider';
import { Tappable } from '../../components/tappable';
import { beginGesture, editEq, endGesture } from '../../stores/eq-store';
import { FieldDialog } from './field-dialog';
import { CONTROLS, nearestLegal, type Field } from './fields';
import { StateText } from './state-text';
import { useLiveValue } from './use-live-value';

/** In a box of its own, a changing number does not make the browser lay the panel out again. */
const OWN_LAYOUT =
  'text-right web:absolute web:h-[18px] web:w-full web:whitespace-nowrap web:[contain:size_layout]';

interface ValueRowProps {
  field: Field;
  /** In place of the field's own name. */
  label?: string;
  /** Always reads the same field: give the row a new key for another. */
  read: (state: PluginState) => number | undefined;
  write: (state: PluginState, value: number) => PluginState;
  /** Shown after the value, as a frequency's note is. */
  remark?: (value: number) => string;
}

/** One number of the state: a slider, and its value to tap and type. */
export function ValueRow({ field, label: ownLabel, read, write, remark }: ValueRowProps) {
  const { t } = useTranslation('panels');
  const [typing, setTyping] = useState(false);
  const control = CONTROLS[field];
  const { live, settled } = useLiveValue(read);
  const label = ownLabel ?? t(`fields.${field}`);
  const textOf = (value: number) =>
    formatValue(value, control.unit) + (remark ? ` · ${remark(value)}` : '');
  const text = textOf(settled);
  const change = (next: number) => editEq((state) => write(state, nearestLegal(next, field)));

  return (
    <>
      <Slider
        label={label}
        value={settled}
        liveValue={live}
        valueText={text}
        travel={control}
        onChange={change}
        onBegin={beginGesture}
        onEnd={endGesture}
        heading={(unlessDragged) => (
          <View pointerEvents="box-none" className="-mb-[18px] flex-row justify-between gap-2">
            <Label aria-hidden tone="muted" className="shrink pb-[18px] pt-1.5">
              {label}
            </Label>
            <Tappable
              aria-label={`${label}: ${text}`}
              className={`max-w-[70%] items-end pb-[18px] pt-1.5 ${remark ? 'web:w-[144px]' : 'web:w-[72px]'}`}
              onPress={unlessDragged(() => setTyping(true))}
            >
              <StateText
                size="value"
                className={OWN_LAYOUT}
                of={(state) => textOf(read(state) ?? settled)}
              />
            </Tappable>
          </View>
        )}
      />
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
