import { isSoloed } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../../components/label';
import { inputSummary, useAnalysisStore } from '../../../../stores/analysis/analysis-store';
import { useHeard, useScale } from '../../../../stores/listening/heard-state';
import { useListeningStore } from '../../../../stores/listening/listening-store';
import { useSpectrumStore } from '../../../../stores/listening/spectrum-store';
import { useViewStore } from '../../../../stores/view/view-store';
import type { PlotProps } from '../use-plot';
import { LEGEND_HEIGHT } from './plot-legend';

/** The room for a line of notes. */
export const NOTE_HEIGHT = 30;
const HINT_HEIGHT = 34;

/** What makes the sound differ from the curve, and what the whole song's spectrum lacks. */
export function usePlotNotes(): string[] {
  const { t } = useTranslation(['graph', 'common', 'plot']);
  const bypass = useHeard((state) => state.bypass);
  const numbers = useHeard((state) =>
    state.bands.flatMap((band) => (isSoloed(band) ? [band.index + 1] : [])).join(', '),
  );
  const delta = useListeningStore((listening) => listening.delta);
  const wholeSong = useSpectrumStore(({ mode }) => mode === 'song');
  const unanalysed = useAnalysisStore((analysis) => inputSummary(analysis) === null);
  const noRings = useAnalysisStore((analysis) => inputSummary(analysis)?.resonances.length === 0);
  const noNotes = !useScale().notes.includes(true);
  const keyPanelWarns = useViewStore((view) => view.openPanels.includes('key'));
  return [
    bypass && t('bypassed'),
    delta && !bypass && t('plot:delta'),
    numbers !== '' && !bypass && t('soloing', { numbers }),
    wholeSong && unanalysed && t('plot:notAnalysed'),
    wholeSong && noRings && t('plot:noRings'),
    noNotes && !keyPanelWarns && t('common:emptyScale'),
  ].filter((note) => note !== false);
}

/** Those notes, and the empty graph's hint. */
export const PlotNotes = memo(function PlotNotes({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const empty = useHeard((state) => state.bands.length === 0);
  const notes = usePlotNotes();
  const hintFits =
    notes.length === 0 ||
    LEGEND_HEIGHT + notes.length * NOTE_HEIGHT + HINT_HEIGHT <= plot.height / 2;
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center">
      <View
        className="absolute inset-x-3 flex-row flex-wrap justify-center gap-1.5"
        style={{ top: LEGEND_HEIGHT }}
      >
        {notes.map((note) => (
          <View key={note} className="rounded-full border border-track bg-raised px-3 py-1">
            <Label size="pill">{note}</Label>
          </View>
        ))}
      </View>
      {empty && hintFits && (
        <View className="h-1/2 justify-end pb-3">
          <Label size="title" tone="muted">
            {t('hint')}
          </Label>
        </View>
      )}
    </View>
  );
});
