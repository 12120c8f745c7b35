import { useId } from 'react';
import { View } from 'react-native';
import { Label } from './label';
import { Tappable } from './tappable';

interface ToggleRowProps {
  label: string;
  /** A line under the label that says what the switch does. */
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A label and a switch; the whole row takes the tap. */
export function ToggleRow({ label, hint, value, onChange }: ToggleRowProps) {
  const hintId = useId();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-describedby={hint && hintId}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center justify-between gap-3"
    >
      <View className="shrink py-1">
        <Label>{label}</Label>
        {hint && (
          <Label id={hintId} size="caption" tone="muted">
            {hint}
          </Label>
        )}
      </View>
      <View
        className={`h-[22px] w-[38px] justify-center rounded-full px-[3px] ${value ? 'items-end bg-chosen' : 'items-start bg-track'}`}
      >
        <View className={`h-4 w-4 rounded-full ${value ? 'bg-on-chosen' : 'bg-muted'}`} />
      </View>
    </Tappable>
  );
}
