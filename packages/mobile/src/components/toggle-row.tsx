import { View } from 'react-native';
import { Label } from './label';
import { Tappable } from './tappable';

interface ToggleRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A label and a switch; the whole row takes the tap. */
export function ToggleRow({ label, value, onChange }: ToggleRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center justify-between gap-3"
    >
      <Label className="shrink">{label}</Label>
      <View
        className={`h-[22px] w-[38px] justify-center rounded-full px-[3px] ${value ? 'items-end bg-chosen' : 'items-start bg-track'}`}
      >
        <View className={`h-4 w-4 rounded-full ${value ? 'bg-on-chosen' : 'bg-muted'}`} />
      </View>
    </Tappable>
  );
}
