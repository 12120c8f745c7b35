import { View } from 'react-native';

/** `percent` is a whole number: phones take no other. */
export function ProgressLine({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1 grow overflow-hidden rounded-full bg-track"
    >
      <View className="h-1 bg-chosen" style={{ width: `${percent}%` }} />
    </View>
  );
}
