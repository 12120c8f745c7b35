import { MAX_RING_SEC, type ExportReport } from '@musical-eq/audio/messages';
import { isSoloed } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { PillChoice } from '../../components/pill-choice';
import { ProgressLine } from '../../components/progress-line';
import { ToggleRow } from '../../components/toggle-row';
import {
  cancelExport,
  chooseLetRing,
  exportFigures,
  ringsByDefault,
  startExport,
  useExportStore,
} from '../../stores/player/export-store';
import { useHeard } from '../../stores/listening/heard-state';
import { usePlayerStore } from '../../stores/player/player-store';
import {
  changeSettings,
  EXPORT_BITS,
  useSettingsStore,
} from '../../stores/settings/settings-store';
import { useListeningStore } from '../../stores/listening/listening-store';
import { useMissingSecondTrack } from '../../stores/song/second-track';
import { Actions, Note, Section } from './parts';

function Options() {
  const { t } = useTranslation('player');
  const bits = useSettingsStore((settings) => settings.exportBits);
  const byDefault = useHeard(ringsByDefault);
  const letRing = useExportStore((store) => store.letRing) ?? byDefault;
  return (
    <>
      <PillChoice
        label={t('export.bitDepth')}
        options={EXPORT_BITS}
        value={bits}
        nameOf={(option) => t(`export.bits.${option}`)}
        onChange={(exportBits) => changeSettings({ exportBits })}
      />
      <ToggleRow label={t('export.letRing')} value={letRing} onChange={chooseLetRing} />
      <Note>{t(letRing ? 'export.rings' : 'export.keepsLength', { seconds: MAX_RING_SEC })}</Note>
    </>
  );
}

function Progress({ percent }: { percent: number }) {
  const { t } = useTranslation('player');
  return (
    <View className="flex-row items-center gap-3">
      <ProgressLine label={t('export.progress')} percent={percent} />
      <Label size="value">{t('export.percent', { percent })}</Label>
      <Pill label={t('export.cancel')} onPress={cancelExport} />
    </View>
  );
}

function Report({ report }: { report: ExportReport }) {
  const { t } = useTranslation('player');
  return (
    <View testID="export-report" aria-live="polite" className="gap-1 pt-1.5">
      <Label size="caption" tone="muted">
        {t('export.last')}
      </Label>
      <Label size="value">{exportFigures(report)}</Label>
      {report.bits === 32 && <Label size="caption">{t('export.becameFloat')}</Label>}
    </View>
  );
}

export function ExportSection() {
  const { t } = useTranslation('player');
  const { track, opening, live } = usePlayerStore();
  const percent = useExportStore((store) => store.percent);
  const report = useExportStore((store) => store.report);
  const warning = useHeard((state) => {
    if (state.bypass) return 'bypassed';
    return state.bands.some(isSoloed) ? 'soloed' : null;
  });
  const missing = useMissingSecondTrack();
  const isLatched = useListeningStore(({ latchedNotes }) => latchedNotes !== null);
  const caption = live ? 'live' : (warning ?? (isLatched ? 'latched' : missing && 'noSecondTrack'));
  return (
    <Section title={t('export.title')}>
      <Note>{t('export.about', { kilohertz: track.sampleRate / 1000 })}</Note>
      <Options />
      {percent === null ? (
        <Actions>
          <Pill
            icon="share"
            label={t('export.start')}
            disabled={live || opening.main !== null || opening.sidechain !== null}
            onPress={startExport}
          />
        </Actions>
      ) : (
        <Progress percent={percent} />
      )}
      {caption && <Label size="caption">{t(`export.${caption}`)}</Label>}
      {report && <Report report={report} />}
    </Section>
  );
}
