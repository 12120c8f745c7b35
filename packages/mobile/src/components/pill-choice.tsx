import { View } from 'react-native';
import { Label } from './label';
import { Tappable } from './tappable';

interface PillChoiceProps<T> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly T[];
  /** Null when none is chosen, as for several bands that differ. */
  value: T | null;
  nameOf: (option: T) => string;
  /** What a screen reader calls an option, where its name alone says too little. */
  labelOf?: (option: T) => string;
  className?: string;
  onChange: (option: T) => void;
}

/** One choice among a few, as pills on one track. They wrap when the row is too narrow. */
export function PillChoice<T extends string | number>(props: PillChoiceProps<T>) {
  const { label, options, value, nameOf, labelOf, className = '', onChange } = props;
  return (
    <View
      role="group"
      aria-label={label}
      className={`shrink flex-row flex-wrap px-0.5 ${className}`}
    >
      <View className="absolute inset-x-0 inset-y-1 rounded-[18px] border border-edge bg-raised" />
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Tappable
            key={option}
            aria-label={labelOf?.(option)}
            on={chosen}
            className="grow py-1.5"
            onPress={() => onChange(option)}
          >
            <View
              className={`grow items-center justify-center rounded-2xl px-2.5 ${chosen ? 'bg-chosen' : 'bg-transparent'}`}
            >
              <Label size="pill" tone={chosen ? 'on-chosen' : 'ink'} numberOfLines={1}>
                {nameOf(option)}
              </Label>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
