import type { ComponentType } from 'react';
import { View } from 'react-native';
import { KeyChip } from '../../../panels/key/key-chip';
import type { Bar, BarItem, Layout } from '../plan-layout';
import { ButtonWidth } from './bar-button';
import {
  AutoGainButton,
  BypassButton,
  CompareButton,
  CopyButton,
  DeltaButton,
} from './compare-buttons';
import { RedoButton, UndoButton } from './history-buttons';
import { ExportButton, MoreButton, SettingsButton } from './more-menu';
import { PresetButton } from './preset-button';
import { FineButton, SelectButton, SnapChoice, SpectrumChoice } from './tools';
import { ToolsButton } from './tools-tray';
import { PanelButton, ZoomButton } from './view-buttons';

function KeyPlace() {
  return (
    <View className="h-touch w-[140px] min-w-[94px] shrink-[2] px-0.5">
      <KeyChip />
    </View>
  );
}

const CONTROLS: Record<BarItem, ComponentType<{ layout: Layout }>> = {
  preset: PresetButton,
  undo: UndoButton,
  redo: RedoButton,
  compare: CompareButton,
  copy: CopyButton,
  autoGain: AutoGainButton,
  delta: DeltaButton,
  bypass: BypassButton,
  key: KeyPlace,
  keyboard: () => <PanelButton name="keyboard" />,
  band: () => <PanelButton name="band" />,
  master: () => <PanelButton name="master" />,
  zoom: ZoomButton,
  export: ExportButton,
  settings: SettingsButton,
  more: MoreButton,
  fine: FineButton,
  select: SelectButton,
  snap: () => <SnapChoice inline />,
  spectrum: () => <SpectrumChoice inline />,
  tools: ToolsButton,
  rule: () => <View className="mx-2 h-6 w-px bg-edge" />,
};

export function ButtonBar({ bar, layout }: { bar: Bar; layout: Layout }) {
  return (
    <ButtonWidth value={bar.buttonWidth}>
      <View className="flex-1 flex-row items-center justify-end px-0.5">
        {bar.items.map((item, place) => {
          const Control = CONTROLS[item];
          return <Control key={item === 'rule' ? place : item} layout={layout} />;
        })}
      </View>
    </ButtonWidth>
  );
}
