import {
  placeStarts,
  START_HEIGHT,
  startBand,
  STARTS,
  type Plot,
  type Start,
} from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { Label, TextGrowth } from '../../../../components/label';
import { Tappable } from '../../../../components/tappable';
import { inputSummary, useAnalysisStore } from '../../../../stores/analysis/analysis-store';
import { createBands } from '../../../../stores/eq/band-actions';
import { heardState } from '../../../../stores/listening/heard-state';
import { useSpectrumStore } from '../../../../stores/listening/spectrum-store';
import { useTapAreas } from '../touch/tap-areas';
import type { PlotProps } from '../use-plot';
import { useIsEmpty } from './empty-hint';

function startWith(start: Start) {
  const spectrum = inputSummary(useAnalysisStore.getState())?.spectrum;
  createBands([startBand(start, heardState(), spectrum)], { autoGain: true });
}

/** The starts show on an empty graph, unless peaks are named where they would lie. */
export function useStartPlaces(plot: Plot) {
  const isEmpty = useIsEmpty();
  const namesPeaks = useSpectrumStore(({ mode }) => mode !== 'live');
  return isEmpty && !namesPeaks ? placeStarts(plot, STARTS.length) : [];
}

/** Three ways to start: each adds one harmonic band, set for the song, and turns auto gain on. */
export function StartButtons({ plot }: PlotProps) {
  const { t } = useTranslation('starts');
  const places = useStartPlaces(plot);
  useTapAreas(
    'starts',
    places.map((place) => ({ ...place, height: START_HEIGHT })),
  );
  return places.map(({ x, y, width }, i) => (
    <Tappable
      key={STARTS[i]}
      className="absolute items-center justify-center rounded-full border border-key bg-card px-2"
      style={{ left: x - width / 2, top: y - START_HEIGHT / 2, width }}
      onPress={() => startWith(STARTS[i])}
    >
      <TextGrowth value={1.2}>
        <Label size="number" tone="key" className="text-center">
          {t(STARTS[i])}
        </Label>
      </TextGrowth>
    </Tappable>
  ));
}
