import { isSoloed, placeNotes } from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../../components/label';
import { UnsavedMark } from '../../../../components/unsaved-mark';
import { useSize } from '../../../../hooks/use-size';
import { inputSummary, useAnalysisStore } from '../../../../stores/analysis/analysis-store';
import { useHeard, useScale } from '../../../../stores/listening/heard-state';
import { useListeningStore } from '../../../../stores/listening/listening-store';
import { useSpectrumStore } from '../../../../stores/listening/spectrum-store';
import { useViewStore } from '../../../../stores/view/view-store';
import { areaOf, useTapAreas } from '../touch/tap-areas';
import type { PlotProps } from '../use-plot';
import { useObstacles } from './use-obstacles';

const UNMEASURED = { opacity: 0 };

/** What makes the sound differ from the curve, and what the whole song's spectrum lacks. */
function usePlotNotes(): string[] {
  const { t } = useTranslation(['graph', 'common', 'plot']);
  const bypass = useHeard((state) => state.bypass);
  const numbers = useHeard((state) =>
    state.bands.flatMap((band) => (isSoloed(band) ? [band.index + 1] : [])).join(', '),
  );
  const delta = useListeningStore((listening) => listening.delta);
  const second = useListeningStore((listening) => listening.mix === 'second');
  const skipsEq = bypass || second;
  const wholeSong = useSpectrumStore(({ mode }) => mode === 'song');
  const unanalysed = useAnalysisStore((analysis) => inputSummary(analysis) === null);
  const noRings = useAnalysisStore((analysis) => inputSummary(analysis)?.resonances.length === 0);
  const noNotes = !useScale().notes.includes(true);
  const keyPanelWarns = useViewStore((view) => view.openPanels.includes('key'));
  return [
    skipsEq && t(second ? 'plot:second' : 'bypassed'),
    delta && !skipsEq && t('plot:delta'),
    numbers !== '' && !skipsEq && t('soloing', { numbers }),
    wholeSong && unanalysed && t('plot:notAnalysed'),
    wholeSong && noRings && t('plot:noRings'),
    noNotes && !keyPanelWarns && t('common:emptyScale'),
  ].filter((note) => note !== false);
}

/** Those notes and the mark of a failed save, where they hide least. */
export const PlotNotes = memo(function PlotNotes({ plot }: PlotProps) {
  const notes = usePlotNotes();
  const obstacles = useObstacles(plot);
  const [size, onLayout] = useSize();
  const place = size.height > 0 ? placeNotes(size, plot, obstacles()) : null;
  useTapAreas('notes', place ? [areaOf({ ...place, ...size })] : []);
  return (
    <View pointerEvents="none" className="absolute w-full items-start" style={place ?? UNMEASURED}>
      <View className="max-w-full items-center gap-1.5" onLayout={onLayout}>
        <UnsavedMark />
        {notes.map((note) => (
          <View
            key={note}
            className="max-w-full rounded-xl border border-track bg-raised px-3 py-1"
          >
            <Label size="pill">{note}</Label>
          </View>
        ))}
      </View>
    </View>
  );
});
