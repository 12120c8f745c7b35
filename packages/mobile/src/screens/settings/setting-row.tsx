import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { PillChoice } from '../../components/pill-choice';

/** A label with its control beside it, or below it where there is no room. */
export function SettingRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Label className="py-2">{label}</Label>
      {children}
    </View>
  );
}

export function SettingChoice<T extends string | number>(
  choice: ComponentProps<typeof PillChoice<T>>,
) {
  return (
    <SettingRow label={choice.label}>
      <PillChoice {...choice} />
    </SettingRow>
  );
}
