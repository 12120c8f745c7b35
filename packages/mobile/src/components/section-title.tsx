import { View } from 'react-native';
import { Label } from './label';

/** Tracked capitals with a rule. */
export function SectionTitle({ children }: { children: string }) {
  return (
    <View className="grow flex-row items-center gap-3 py-2">
      <Label role="heading" aria-level={2} size="section" tone="muted" className="shrink">
        {children}
      </Label>
      <View className="h-px flex-1 bg-rule" />
    </View>
  );
}
