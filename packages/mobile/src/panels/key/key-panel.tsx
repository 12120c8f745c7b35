import { activeScale, setTuning } from '@musical-eq/core';
import { View } from 'react-native';
import { ValueRow } from '../parts/value-row';
import { KeyMenus } from './key-menus';
import { NoteKeyboard } from './note-keyboard';
import { SlotGrid } from './slot-grid';

export function KeyPanel() {
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <KeyMenus />
      </View>
      <NoteKeyboard />
      <ValueRow
        field="tuningA4Hz"
        read={(state) => activeScale(state).tuningA4Hz}
        write={setTuning}
      />
      <SlotGrid />
    </>
  );
}
