import type { KeyboardEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { stepValue, type SliderRange } from './slider-range';

export interface Adjustable {
  /** What a screen reader calls it. */
  label: string;
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  range: SliderRange;
  onChange: (value: number) => void;
}

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 12,
  PageDown: -12,
  End: 1e6,
  Home: -1e6,
};

/** Makes a view a slider for screen readers and the keyboard. */
export function adjustableProps(
  { label, value, valueText, range, onChange }: Adjustable,
  currentValue = () => value,
) {
  const step = (steps: number) => onChange(stepValue(currentValue(), steps, range));
  const named = { 'aria-label': label, 'aria-valuetext': valueText };
  if (Platform.OS !== 'web') {
    // Phones take only whole numbers as a range, so they get the text alone.
    return {
      ...named,
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1),
    } satisfies ViewProps;
  }
  const onKeyDown = (event: KeyboardEvent) => {
    const steps = KEY_STEPS[event.key];
    if (!steps) return;
    event.preventDefault();
    event.stopPropagation();
    step(steps);
  };
  return {
    ...named,
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    ...({ onKeyDown } as object),
  } satisfies ViewProps;
}
