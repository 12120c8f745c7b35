import { SNAP_MODES } from '@musical-eq/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';
import { PillChoice } from '../../../components/pill-choice';
import { changeGraph, useGraphStore } from '../../../stores/view/graph-store';
import { useListeningStore } from '../../../stores/listening/listening-store';
import {
  changeSettings,
  GRAPH_RANGES_DB,
  useSettingsStore,
} from '../../../stores/settings/settings-store';
import {
  setSpectrumMode,
  SPECTRUM_MODES,
  useSpectrumStore,
} from '../../../stores/listening/spectrum-store';
import type { BarItem } from '../plan-layout';
import { BarButton } from './bar-button';

export function FineButton() {
  const { t } = useTranslation('bars');
  const fine = useGraphStore((graph) => graph.fine);
  return (
    <BarButton
      icon="crosshair"
      label={t('fine')}
      on={fine}
      onPress={() => changeGraph({ fine: !fine })}
    />
  );
}

export function SelectButton() {
  const { t } = useTranslation('bars');
  const selecting = useGraphStore((graph) => graph.selecting);
  return (
    <BarButton
      icon="maximize"
      label={t('select')}
      on={selecting}
      onPress={() => changeGraph({ selecting: !selecting })}
    />
  );
}

interface Placement {
  /** In a bar, at its own width. In the tray it fills a row. */
  inline?: boolean;
}

function ToolChoice<T extends string | number>({
  inline,
  caption,
  ...choice
}: Placement & { caption?: string } & ComponentProps<typeof PillChoice<T>>) {
  const { t } = useTranslation('bars');
  return (
    <View className={`flex-row items-center ${inline ? 'gap-2 pr-2' : 'gap-1'}`}>
      <Label
        aria-hidden
        size={inline ? 'axis' : 'caption'}
        tone="muted"
        className={inline ? '' : 'w-[72px]'}
      >
        {caption ?? choice.label}
      </Label>
      <PillChoice
        {...choice}
        className={inline ? 'shrink-0 flex-nowrap' : 'grow'}
        labelOf={(option) => t('choice', { tool: choice.label, option: choice.nameOf(option) })}
      />
    </View>
  );
}

export function SnapChoice({ inline }: Placement) {
  const { t } = useTranslation('bars');
  return (
    <ToolChoice
      inline={inline}
      label={t('snap')}
      options={SNAP_MODES}
      value={useGraphStore((graph) => graph.snap)}
      nameOf={(mode) => t(`snapModes.${mode}`)}
      onChange={(snap) => changeGraph({ snap })}
    />
  );
}

export function SpectrumChoice({ inline }: Placement) {
  const { t } = useTranslation('plot');
  return (
    <ToolChoice
      inline={inline}
      label={t('spectrum')}
      options={SPECTRUM_MODES}
      value={useSpectrumStore((spectrum) => spectrum.mode)}
      nameOf={(mode) => t(`spectrumModes.${mode}`)}
      onChange={setSpectrumMode}
    />
  );
}

export function RangeChoice() {
  const { t } = useTranslation('bars');
  return (
    <ToolChoice
      label={t('graphRange')}
      caption={t('range')}
      options={GRAPH_RANGES_DB}
      value={useSettingsStore((settings) => settings.graphRangeDb)}
      nameOf={(db) => t('rangeDb', { db })}
      onChange={(graphRangeDb) => changeSettings({ graphRangeDb })}
    />
  );
}

interface ActiveTool {
  item: BarItem;
  name: string;
}

/** The tools that are not at their usual setting. The range shows on the graph's axis. */
export function useActiveTools(): ActiveTool[] {
  const { t } = useTranslation('bars');
  const delta = useListeningStore((listening) => listening.delta);
  const fine = useGraphStore((graph) => graph.fine);
  const selecting = useGraphStore((graph) => graph.selecting);
  const snap = useGraphStore((graph) => graph.snap);
  const mode = useSpectrumStore((spectrum) => spectrum.mode);
  const tools: (ActiveTool | false)[] = [
    delta && { item: 'delta', name: t('delta') },
    selecting && { item: 'select', name: t('select') },
    fine && { item: 'fine', name: t('fine') },
    snap !== 'off' && { item: 'snap', name: t('snap') },
    mode !== 'live' && { item: 'spectrum', name: t(`spectrumOn.${mode}`) },
  ];
  return tools.filter((tool) => tool !== false);
}
