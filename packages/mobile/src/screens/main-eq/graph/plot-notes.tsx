import { isSoloed } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';
import { inputSummary, useAnalysisStore } from '../../../stores/analysis-store';
import { useHeard, useScale } from '../../../stores/heard-state';
import { useListeningStore } from '../../../stores/listening-store';
import { useSpectrumStore } from '../../../stores/spectrum-store';
import { useViewStore } from '../../../stores/view-store';

/** The empty graph's hint, and whatever makes the sound differ from the curve. */
export const PlotNotes = memo(function PlotNotes() {
  const { t } = useTranslation(['graph', 'common', 'plot']);
  const empty = useHeard((state) => state.bands.length === 0);
  const bypass = useHeard((state) => state.bypass);
  const numbers = useHeard((state) =>
    state.bands.flatMap((band) => (isSoloed(band) ? [band.index + 1] : [])).join(', '),
  );
  const delta = useListeningStore((listening) => listening.delta);
  const wholeSong = useSpectrumStore(({ mode }) => mode === 'song');
  const unanalysed = useAnalysisStore((analysis) => inputSummary(analysis) === null);
  const noNotes = !useScale().notes.includes(true);
  const keyPanelWarns = useViewStore((view) => view.openPanels.includes('key'));
  const notes = [
    bypass && t('bypassed'),
    delta && !bypass && t('plot:delta'),
    numbers !== '' && !bypass && t('soloing', { numbers }),
    wholeSong && unanalysed && t('plot:notAnalysed'),
    noNotes && !keyPanelWarns && t('common:emptyScale'),
  ].filter((note) => note !== false);

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center">
      <View className="absolute inset-x-3 top-8 flex-row flex-wrap justify-center gap-1.5">
        {notes.map((note) => (
          <View key={note} className="rounded-full border border-track bg-raised px-3 py-1">
            <Label size="pill">{note}</Label>
          </View>
        ))}
      </View>
      {empty && (
        <View className="h-1/2 justify-end pb-5">
          <Label size="title" tone="muted">
            {t('hint')}
          </Label>
        </View>
      )}
    </View>
  );
});
