import { SNAP_MODES } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Label } from '../../../components/label';
import { Pill } from '../../../components/pill';
import { setSpectrumMode, useSpectrumStore } from '../../../stores/spectrum-store';
import { changeGraph, useGraphStore } from '../../../stores/graph-store';
import { changeSettings, GRAPH_RANGES_DB, useSettingsStore } from '../../../stores/settings-store';
import { toggleZoom } from '../../../stores/zoom-actions';

const following = <T,>(options: readonly T[], current: T, step: number): T =>
  options[(options.indexOf(current) + step + options.length) % options.length];

/** With room each mode has a pill; without, one pill steps through them. */
export function SnapControl({ roomy }: { roomy: boolean }) {
  const { t } = useTranslation('graph');
  const snap = useGraphStore((graph) => graph.snap);
  const named = (mode: typeof snap) => t('snapIs', { mode: t(`snapModes.${mode}`) });
  if (!roomy) {
    return (
      <Pill
        label={named(snap)}
        primary={snap !== 'off'}
        className="min-w-[88px]"
        onPress={() => changeGraph({ snap: following(SNAP_MODES, snap, 1) })}
      />
    );
  }
  return (
    <View role="group" aria-label={t('snap')} className="flex-row items-center gap-1">
      <Label size="caption" tone="muted" className="pr-1">
        {t('snap')}
      </Label>
      {SNAP_MODES.map((mode) => (
        <Pill
          key={mode}
          label={t(`snapModes.${mode}`)}
          aria-label={named(mode)}
          on={mode === snap}
          onPress={() => changeGraph({ snap: mode })}
        />
      ))}
    </View>
  );
}

export function ViewPills() {
  const { t } = useTranslation('graph');
  const fine = useGraphStore((graph) => graph.fine);
  const frozen = useSpectrumStore(({ mode }) => mode === 'frozen');
  const rangeDb = useSettingsStore((settings) => settings.graphRangeDb);
  const range = t('range', { db: rangeDb });
  return (
    <View className="flex-row gap-1">
      <Pill label={t('fine')} on={fine} onPress={() => changeGraph({ fine: !fine })} />
      <Pill
        label={t('freeze')}
        on={frozen}
        onPress={() => setSpectrumMode(frozen ? 'live' : 'frozen')}
      />
      <Pill
        label={range}
        aria-label={t('rangeIs', { range })}
        onPress={() => changeSettings({ graphRangeDb: following(GRAPH_RANGES_DB, rangeDb, -1) })}
      />
    </View>
  );
}

export function GraphTools({ roomy, fills }: { roomy: boolean; fills: boolean }) {
  return (
    <View
      className={`flex-row items-center justify-between px-1 ${fills ? 'flex-1 gap-1' : 'gap-3'}`}
    >
      <SnapControl roomy={roomy} />
      <ViewPills />
    </View>
  );
}

export function ZoomButton() {
  const { t } = useTranslation('graph');
  const zoomed = useGraphStore((graph) => graph.zoomLayout);
  return (
    <IconButton
      icon={zoomed ? 'zoom-out' : 'zoom-in'}
      label={t('zoom')}
      on={zoomed}
      onPress={() => toggleZoom()}
    />
  );
}
