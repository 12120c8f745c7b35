import { View } from 'react-native';
import { Pill } from './pill';

interface PillChoiceProps<T> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly T[];
  value: T;
  nameOf: (option: T) => string;
  onChange: (option: T) => void;
}

/** One choice among a few. The pills wrap when the row is too narrow. */
export function PillChoice<T extends string | number>(props: PillChoiceProps<T>) {
  const { label, options, value, nameOf, onChange } = props;
  return (
    <View role="group" aria-label={label} className="shrink flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Pill
          key={option}
          label={nameOf(option)}
          on={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
