import { formatValue, type Eq, type Keys, type PluginState, type Range } from '@musical-eq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueDialog } from '../../components/value-dialog';
import { editEq } from '../../stores/eq/eq-actions';
import { heardSlot } from '../../stores/listening/heard-state';
import { editedSlot } from '../../stores/history/history';
import { editKeys } from '../../stores/song/song-actions';
import { CONTROLS, nearestLegal, type Field } from './fields';
import { useWatchedValue } from './use-watched-value';

interface FieldReader {
  field: Field;
  /** In place of the field's own name. */
  label?: string;
  /** In place of the field's own range. */
  range?: Range;
  /** Always reads the same number: give the control a new key for another. */
  read: (state: PluginState) => number | undefined;
  /** Shown after the value, as a frequency's note is. */
  remark?: (value: number) => string;
}

/** A number belongs to the EQ, or to the scale of the slot that is heard. */
export type FieldBinding = FieldReader &
  ({ write: (eq: Eq, value: number) => Eq } | { writeKeys: (keys: Keys, value: number) => Keys });

/** All that a control needs to show one number of the state, change it and let it be typed. */
export function useField(binding: FieldBinding) {
  const { field, label: ownLabel, read, remark } = binding;
  const { t } = useTranslation('panels');
  // The slot that typing began in, since the timeline may switch slots under the dialog.
  const [typingSlot, setTypingSlot] = useState<number | null>(null);
  const { watched, settled } = useWatchedValue(read);
  const control = binding.range ? { ...CONTROLS[field], ...binding.range } : CONTROLS[field];
  const label = ownLabel ?? t(`fields.${field}`);
  const textOf = (value: number) =>
    formatValue(value, control.unit) + (remark ? ` · ${remark(value)}` : '');

  function onChange(wanted: number) {
    const value = nearestLegal(wanted, field);
    if ('write' in binding) editEq((eq) => binding.write(eq, value));
    else editKeys(typingSlot ?? editedSlot(), (keys) => binding.writeKeys(keys, value));
  }

  return {
    slider: {
      label,
      value: settled,
      watchedValue: watched,
      valueText: textOf(settled),
      range: control,
      onChange,
    },
    buttonLabel: `${label}: ${textOf(settled)}`,
    textIn: (state: PluginState) => textOf(read(state) ?? settled),
    startTyping: () => setTypingSlot(heardSlot()),
    dialog: typingSlot !== null && (
      <ValueDialog
        title={label}
        unit={control.unit}
        range={control}
        choices={control.choices}
        value={settled}
        onChange={onChange}
        onClose={() => setTypingSlot(null)}
      />
    ),
  };
}
