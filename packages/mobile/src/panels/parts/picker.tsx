import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { DialogCard } from '../../components/dialog-card';
import { Label } from '../../components/label';
import { SectionTitle } from '../../components/section-title';
import { Tappable } from '../../components/tappable';
import { columnsForText } from '../../theme/text-scale';

interface PickerProps<T> {
  title: string;
  /** Along the bottom, so that the graph stays in view. */
  sheet?: boolean;
  groups: { title?: string; options: readonly T[] }[];
  columns: number;
  value: T | null;
  nameOf: (option: T) => string;
  glyphOf?: (option: T, chosen: boolean) => ReactNode;
  onPick: (option: T) => void;
  onClose: () => void;
}

/** A dialog of choices in a grid. One tap picks and closes. */
export function Picker<T extends string | number>(props: PickerProps<T>) {
  const { title, sheet, groups, columns, value, nameOf, glyphOf, onPick, onClose } = props;
  const width: DimensionValue = `${Math.floor(1000 / columnsForText(columns)) / 10}%`;

  const cell = (option: T) => {
    const chosen = option === value;
    return (
      <View key={option} className="p-[3px]" style={{ width }}>
        <Tappable
          on={chosen}
          className={`grow flex-row items-center gap-2.5 rounded-lg px-2.5 py-1 ${chosen ? 'bg-chosen' : 'bg-raised'} ${columns > 2 ? 'justify-center' : ''}`}
          onPress={() => {
            onClose();
            onPick(option);
          }}
        >
          {glyphOf?.(option, chosen)}
          <Label size="value" tone={chosen ? 'on-chosen' : 'ink'} className="shrink">
            {nameOf(option)}
          </Label>
        </Tappable>
      </View>
    );
  };

  return (
    <DialogCard sheet={sheet} title={title} onClose={onClose}>
      {groups.map((group, position) => (
        <View key={position} className="pb-1">
          {group.title ? <SectionTitle>{group.title}</SectionTitle> : null}
          <View className="-mx-[3px] flex-row flex-wrap">{group.options.map(cell)}</View>
        </View>
      ))}
    </DialogCard>
  );
}
