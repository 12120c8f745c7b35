import { formatValue, type PluginState } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueDialog } from '../../components/value-dialog';
import { editEq } from '../../stores/eq-store';
import { CONTROLS, nearestLegal, type Field } from './fields';
import { useLiveValue } from './use-live-value';

export interface FieldBinding {
  field: Field;
  /** In place of the field's own name. */
  label?: string;
  /** Always reads the same number: give the control a new key for another. */
  read: (state: PluginState) => number | undefined;
  write: (state: PluginState, value: number) => PluginState;
  /** Shown after the value, as a frequency's note is. */
  remark?: (value: number) => string;
}

/** All that a control needs to show one number of the state, change it and let it be typed. */
export function useField({ field, label: ownLabel, read, write, remark }: FieldBinding) {
  const { t } = useTranslation('panels');
  const [typing, setTyping] = useState(false);
  const { live, settled } = useLiveValue(read);
  const control = CONTROLS[field];
  const label = ownLabel ?? t(`fields.${field}`);
  const textOf = (value: number) =>
    formatValue(value, control.unit) + (remark ? ` · ${remark(value)}` : '');
  const onChange = (value: number) => editEq((state) => write(state, nearestLegal(value, field)));

  return {
    slider: {
      label,
      value: settled,
      liveValue: live,
      valueText: textOf(settled),
      travel: control,
      onChange,
    },
    buttonLabel: `${label}: ${textOf(settled)}`,
    textIn: (state: PluginState) => textOf(read(state) ?? settled),
    startTyping: () => setTyping(true),
    dialog: typing && (
      <ValueDialog
        title={label}
        unit={control.unit}
        range={control}
        choices={control.choices}
        value={settled}
        onChange={onChange}
        onClose={() => setTyping(false)}
      />
    ),
  };
}
