import { PLOT_GUTTER } from '@musical-eq/core';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { OverPlot } from '../../../components/over-plot';
import { useUiFrameWatch } from '../../../hooks/use-ui-frame-watch';
import { changeGraph, useGraphStore } from '../../../stores/view/graph-store';
import { useSpectrumStore } from '../../../stores/listening/spectrum-store';
import { DecibelLabels, FrequencyLabels } from './axes/axis-labels';
import { BandNodes } from './bands/band-nodes';
import { CurveLayer, SelectionShape } from './bands/curve-layer';
import { Stretched, useDrawnView } from './drawn-view';
import { GestureOverlays } from './touch/gesture-overlays';
import { GainLines, NoteLines } from './axes/grid-layer';
import { NoteStrip } from './keyboard/note-strip';
import { OverviewStrip } from './axes/overview-strip';
import { PeakButtons, PeakNames } from './spectrum/peak-labels';
import { EmptyHint } from './captions/empty-hint';
import { PlotLegend } from './captions/plot-legend';
import { PlotNotes } from './captions/plot-notes';
import { StartButtons } from './captions/start-buttons';
import { Readout } from './touch/readout';
import { SecondLine } from './spectrum/second-line';
import { SpectrumLayer } from './spectrum/spectrum-layer';
import { useSpectrumFit } from './spectrum/use-spectrum-fit';
import { useMotionWatch } from './motion';
import { StrayBand } from './bands/stray-band';
import { plotTop, TouchSurface } from './touch/touch-surface';
import { useDesktopInput } from './touch/use-desktop-input';
import { usePlot, type PlotProps } from './use-plot';

const CLIPPED = 'overflow-hidden web:!overflow-clip';
const IN_GUTTERS = { marginHorizontal: PLOT_GUTTER };

function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
  // A screen that is covered by another has no size on the web.
  if (layout.width > 0) changeGraph({ width: layout.width, height: layout.height });
}

const usePeaksNamed = () => useSpectrumStore(({ mode }) => mode !== 'live');

/** From back to front. The drawing ends at the plot's edges, and nodes reach into the gutters. */
const PlotContent = memo(function PlotContent({ plot }: PlotProps) {
  const peaksNamed = usePeaksNamed();
  return (
    <>
      <View pointerEvents="none" className={`absolute inset-0 ${CLIPPED}`}>
        <Stretched>
          <SpectrumLayer plot={plot} />
        </Stretched>
        <GainLines plot={plot} />
        <Stretched>
          <NoteLines plot={plot} />
          <SecondLine plot={plot} />
          <SelectionShape plot={plot} />
          <CurveLayer plot={plot} />
        </Stretched>
        <FrequencyLabels plot={plot} />
        {peaksNamed && <PeakNames plot={plot} />}
      </View>
      <DecibelLabels plot={plot} />
      <PlotLegend plot={plot} />
      <EmptyHint plot={plot} />
      <PlotNotes plot={plot} />
      {peaksNamed && <PeakButtons plot={plot} />}
      <GestureOverlays plot={plot} />
      <BandNodes plot={plot} />
    </>
  );
});

/** The plot, with the overview above it when zoomed and the note strip below. */
export const EqGraph = memo(function EqGraph({ stripHeight }: { stripHeight: number }) {
  const { t } = useTranslation('graph');
  const plot = usePlot();
  const zoomed = useGraphStore((graph) => graph.zoomLayout);
  const gripped = useGraphStore((graph) => graph.grips.length > 0);
  const plotRef = useRef<View>(null);
  useDesktopInput(plotRef);
  useDrawnView();
  useMotionWatch();
  useSpectrumFit();
  useUiFrameWatch();
  const measured = plot.width > 0;

  return (
    <View className="flex-1">
      <TouchSurface>
        <View collapsable={false} className={`flex-1 bg-well ${CLIPPED}`}>
          {zoomed && measured && <OverviewStrip plot={plot} />}
          <View
            ref={plotRef}
            testID="eq-graph"
            role="group"
            aria-label={t('graph')}
            className="flex-1"
            style={IN_GUTTERS}
            onLayout={measure}
          >
            {measured && <PlotContent plot={plot} />}
          </View>
          <View style={[IN_GUTTERS, { height: stripHeight }]}>
            {measured && <NoteStrip plot={plot} height={stripHeight} />}
          </View>
        </View>
      </TouchSurface>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0"
        style={[IN_GUTTERS, { top: plotTop(zoomed), bottom: stripHeight }]}
      >
        <OverPlot value>
          <StartButtons plot={plot} />
          {zoomed && <StrayBand plot={plot} />}
        </OverPlot>
        {gripped && <Readout />}
      </View>
    </View>
  );
});
