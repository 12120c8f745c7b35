import { formatValue, type PluginState } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Slider } from '../../components/slider';
import { Tappable } from '../../components/tappable';
import { beginGesture, editEq, endGesture, useEqStore } from '../../stores/eq-store';
import { FieldDialog } from './field-dialog';
import { CONTROLS, nearestLegal, type Field } from './fields';

interface ValueRowProps {
  field: Field;
  /** In place of the field's own name. */
  label?: string;
  read: (state: PluginState) => number | undefined;
  write: (state: PluginState, value: number) => PluginState;
  /** Shown after the value, as a frequency's note is. */
  remark?: (value: number) => string;
}

/** One number of the state: a slider, and its value to tap and type. It renders on its own. */
export function ValueRow({ field, label: ownLabel, read, write, remark }: ValueRowProps) {
  const { t } = useTranslation('panels');
  const [typing, setTyping] = useState(false);
  const control = CONTROLS[field];
  const value = useEqStore(({ state }) => read(state)) ?? control.min;
  const label = ownLabel ?? t(`fields.${field}`);
  const text = formatValue(value, control.unit) + (remark ? ` · ${remark(value)}` : '');
  const change = (next: number) => editEq((state) => write(state, nearestLegal(next, field)));

  return (
    <>
      <Slider
        label={label}
        value={value}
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
              className="max-w-[70%] items-end pb-[18px] pt-1.5"
              onPress={unlessDragged(() => setTyping(true))}
            >
              <Label size="value">{text}</Label>
            </Tappable>
          </View>
        )}
      />
      {typing && (
        <FieldDialog
          field={field}
          title={label}
          value={value}
          onChange={change}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
