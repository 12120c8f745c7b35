import { activeScale, setTuning } from '@musical-eq/core';
import { View } from 'react-native';
import { usePlayerParts } from '../../components/player-parts';
import { ValueRow } from '../parts/value-row';
import { BackToDetected } from './back-to-detected';
import { DetectButton, DetectionStatus } from './detection';
import { KeyMenus } from './key-menus';
import { KeyOrigin } from './key-origin';
import { NoteAmounts } from './note-amounts';
import { NoteKeyboard } from './note-keyboard';
import { NotesHeard } from './notes-heard';
import { SlotGrid } from './slot-grid';

export function KeyPanel() {
  const { Timeline } = usePlayerParts();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <KeyMenus />
        <DetectButton />
      </View>
      <KeyOrigin />
      <DetectionStatus />
      <NoteKeyboard />
      <NotesHeard />
      <ValueRow
        field="tuningA4Hz"
        read={(state) => activeScale(state).tuningA4Hz}
        writeKeys={setTuning}
      />
      <NoteAmounts />
      <SlotGrid />
      {Timeline && <Timeline />}
      <BackToDetected />
    </>
  );
}
