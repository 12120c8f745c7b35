import {
  formatSigned,
  frequencyTicks,
  FULL_VIEW,
  gainTicks,
  midiToHz,
  noteMarks,
  noteName,
  PLOT_GUTTER,
  xOfHz,
  yOfDb,
  type Scale,
} from '@musical-eq/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useLive } from '../../../../components/live/live';
import { LivePlace, type Placement } from '../../../../components/live/live-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { currentPlot } from '../../../../stores/view/graph-store';
import { useScale } from '../../../../stores/listening/heard-state';
import { AxisLabel } from './axis-label';
import { onViewport, Sliding } from '../drawn-view';
import type { PlotProps } from '../use-plot';

const LINE = 14;
const ROOT_LABEL_WIDTH = 20;
export const AXIS_LABELS_HEIGHT = 36;

/** It keeps to its line through a pinch, which hides the other labels. */
function RootLabel({ midi, scale }: { midi: number; scale: Scale }) {
  const place = useLive<Placement>();
  useRedraw(onViewport, () => {
    const plot = currentPlot();
    const x = xOfHz(plot, midiToHz(midi, scale.tuningA4Hz));
    const fits = x >= 0 && x < plot.width - ROOT_LABEL_WIDTH;
    place.current?.(
      fits ? { x, y: yOfDb(plot, -plot.rangeDb) - LINE } : { x: 0, y: 0, opacity: 0 },
    );
  });
  return (
    <LivePlace ref={place} style={{ position: 'absolute' }}>
      <AxisLabel x={3} y={0} align="left" tone="key">
        {noteName(midi, scale)}
      </AxisLabel>
    </LivePlace>
  );
}

/** The root's octaves, and hertz under them, along the plot's floor. */
export const FrequencyLabels = memo(function FrequencyLabels({ plot }: PlotProps) {
  const scale = useScale();
  const marks = noteMarks({ ...plot, viewport: FULL_VIEW }, scale);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {marks.map(
        ({ midi, role }) => role === 'root' && <RootLabel key={midi} midi={midi} scale={scale} />,
      )}
      <Sliding plot={plot}>
        {frequencyTicks(plot).map(({ freqHz, x }) => (
          <AxisLabel key={freqHz} x={x} y={plot.height - LINE - 2}>
            {freqHz < 1000 ? `${freqHz}` : `${freqHz / 1000}k`}
          </AxisLabel>
        ))}
      </Sliding>
    </View>
  );
});

/** Decibels, in the gutter at the plot's right. */
export const GainLabels = memo(function GainLabels({ plot }: PlotProps) {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {gainTicks(plot).map((db) => (
        <AxisLabel key={db} x={plot.width + PLOT_GUTTER - 3} y={yOfDb(plot, db) - 7} align="right">
          {formatSigned(db)}
        </AxisLabel>
      ))}
    </View>
  );
});
