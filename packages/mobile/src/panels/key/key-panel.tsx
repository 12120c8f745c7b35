import { activeScale, setTuning } from '@musical-eq/core';
import { View } from 'react-native';
import { ValueRow } from '../parts/value-row';
import { DetectButton, DetectionStatus } from './detection';
import { KeyMenus } from './key-menus';
import { NoteKeyboard } from './note-keyboard';
import { SlotGrid } from './slot-grid';
import { TimelineList } from './timeline-list';

export function KeyPanel() {
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <KeyMenus />
        <DetectButton />
      </View>
      <DetectionStatus />
      <NoteKeyboard />
      <ValueRow
        field="tuningA4Hz"
        read={(state) => activeScale(state).tuningA4Hz}
        write={setTuning}
      />
      <SlotGrid />
      <TimelineList />
    </>
  );
}
