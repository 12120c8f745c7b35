import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { changeGraph, useGraphStore } from '../../../stores/graph-store';
import { useSpectrumStore } from '../../../stores/spectrum-store';
import { AxisLabels } from './axis-labels';
import { BandNodes } from './band-nodes';
import { CurveLayer } from './curve-layer';
import { GestureOverlays } from './gesture-overlays';
import { GridLayer } from './grid-layer';
import { NoteStrip } from './note-strip';
import { OverviewStrip } from './overview-strip';
import { PeakLabels, PeakStems } from './peak-labels';
import { PlotNotes } from './plot-notes';
import { Readout } from './readout';
import { SpectrumLayer } from './spectrum-layer';
import { StrayBand } from './stray-band';
import { plotTop, TouchSurface } from './touch-surface';
import { useDesktopInput } from './use-desktop-input';
import { usePlot } from './use-plot';

function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
  // A screen that is covered by another has no size on the web.
  if (layout.width > 0) changeGraph({ width: layout.width, height: layout.height });
}

/** The plot, with the overview above it when zoomed and the note strip below. */
export function EqGraph() {
  const { t } = useTranslation('graph');
  const plot = usePlot();
  const zoomed = useGraphStore((graph) => graph.zoomLayout);
  const frozen = useSpectrumStore((spectrum) => spectrum.frozen);
  const gripped = useGraphStore((graph) => graph.grips.length > 0);
  const plotRef = useRef<View>(null);
  useDesktopInput(plotRef);
  const measured = plot.width > 0;

  return (
    <View className="flex-1">
      <TouchSurface>
        <View collapsable={false} className="flex-1">
          {zoomed && measured && <OverviewStrip plot={plot} />}
          <View
            ref={plotRef}
            testID="eq-graph"
            role="group"
            aria-label={t('graph')}
            className="flex-1 overflow-hidden bg-well web:!overflow-clip"
            onLayout={measure}
          >
            {measured && (
              <>
                <GridLayer plot={plot} />
                <SpectrumLayer plot={plot} />
                <AxisLabels plot={plot} />
                <CurveLayer plot={plot} />
                {frozen && <PeakStems plot={plot} frozen={frozen} />}
                <PlotNotes />
                <GestureOverlays plot={plot} />
                <BandNodes />
              </>
            )}
          </View>
          {measured ? <NoteStrip plot={plot} /> : <View className="h-touch" />}
        </View>
      </TouchSurface>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-touch"
        style={{ top: plotTop(zoomed) }}
      >
        {frozen && <PeakLabels plot={plot} frozen={frozen} />}
        {zoomed && <StrayBand plot={plot} />}
        {gripped && <Readout plot={plot} />}
      </View>
    </View>
  );
}
