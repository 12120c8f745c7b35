import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { PillChoice } from '../../components/pill-choice';

/** A name, and its choices as pills. */
export function ChoiceRow<T extends string | number>(props: ComponentProps<typeof PillChoice<T>>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Label tone="muted">{props.label}</Label>
      <PillChoice {...props} />
    </View>
  );
}
