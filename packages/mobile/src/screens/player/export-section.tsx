import { isSoloed } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { ProgressLine } from '../../components/progress-line';
import { cancelExport, startExport, useExportStore } from '../../stores/export-store';
import { useHeard } from '../../stores/heard-state';
import { usePlayerStore } from '../../stores/player-store';
import { Actions, Note, Section } from './parts';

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

export function ExportSection() {
  const { t } = useTranslation('player');
  const { track, opening } = usePlayerStore();
  const percent = useExportStore((store) => store.percent);
  const warning = useHeard((state) => {
    if (state.bypass) return 'bypassed';
    return state.bands.some(isSoloed) ? 'soloed' : null;
  });
  return (
    <Section title={t('export.title')}>
      {percent === null ? (
        <Actions>
          <Pill
            icon="share"
            label={t('export.start')}
            disabled={opening.main !== null || opening.sidechain !== null}
            onPress={startExport}
          />
        </Actions>
      ) : (
        <Progress percent={percent} />
      )}
      {warning && <Label size="caption">{t(`export.${warning}`)}</Label>}
      <Note>{t('export.about', { kilohertz: track.sampleRate / 1000 })}</Note>
    </Section>
  );
}
