import {
  activeScale,
  formatValue,
  parseValue,
  type Range,
  type Unit,
  valueExamples,
} from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { heardState } from '../stores/listening/heard-state';
import { EntryDialog } from './entry-dialog';

interface ValueDialogProps {
  title: string;
  unit: Unit;
  range: Range;
  /** The only values that are allowed, if they are few. */
  choices?: readonly number[];
  value: number;
  onChange: (value: number) => void;
  onClose: () => void;
}

/** Takes a typed value. Text that is no legal value gets a message, and changes nothing. */
export function ValueDialog({
  unit,
  range,
  choices,
  value,
  onChange,
  ...dialog
}: ValueDialogProps) {
  const { t } = useTranslation('panels');
  const spansNotes = unit === 'hz' && range.max >= 2 * range.min;
  const words = {
    min: formatValue(range.min, unit),
    max: formatValue(range.max, unit),
    examples: valueExamples(unit, range).join(t('typing.or')),
  };

  const apply = (text: string) => {
    const parsed = parseValue(text, unit, range, activeScale(heardState()).tuningA4Hz);
    if (choices && !('value' in parsed && choices.includes(parsed.value))) {
      return t('typing.notAChoice', { choices: choices.join(', ') });
    }
    if ('problem' in parsed) return t(`typing.${parsed.problem}`, words);
    onChange(parsed.value);
    return null;
  };

  return (
    <EntryDialog
      {...dialog}
      initialText={formatValue(value, unit)}
      apply={apply}
      field={{
        label: t(spansNotes ? 'typing.rangeOrNote' : 'typing.range', words),
        placeholder: words.examples,
        autoCapitalize: 'none',
        // The number pads lack the minus, the colon and the letters of a note.
        keyboardType: spansNotes ? 'default' : 'numbers-and-punctuation',
      }}
    />
  );
}
