import {
  formatSigned,
  frequencyTicks,
  FULL_VIEW,
  gainTicks,
  levelTicks,
  midiToHz,
  noteMarks,
  noteName,
  PLOT_GUTTER,
  pointsPerOctave,
  START_HEIGHT,
  xOfHz,
  yOfDb,
  yOfLevel,
  type Scale,
} from '@musical-eq/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useSetterRef } from '../../../../components/direct/direct';
import { DirectPlace, type Placement } from '../../../../components/direct/direct-place';
import { useRedraw } from '../../../../hooks/use-redraw';
import { currentPlot } from '../../../../stores/view/graph-store';
import { useScale } from '../../../../stores/listening/heard-state';
import { AxisLabel } from './axis-label';
import { useStartPlaces } from '../captions/start-buttons';
import { onViewport, Sliding } from '../drawn-view';
import type { PlotProps } from '../use-plot';

const LINE = 14;
const ROOT_LABEL_WIDTH = 28;
/** In a lower plot the roots' names would hide most of the spectrum. */
const ROOM_FOR_ROOTS = 220;
export const AXIS_LABELS_HEIGHT = 36;

/** It keeps to its line through a pinch, which hides the other labels. */
function RootLabel({ midi, scale }: { midi: number; scale: Scale }) {
  const place = useSetterRef<Placement>();
  useRedraw(onViewport, () => {
    const plot = currentPlot();
    const x = xOfHz(plot, midiToHz(midi, scale.tuningA4Hz));
    const isThinnedOut = pointsPerOctave(plot) < ROOT_LABEL_WIDTH && midi % 24 < 12;
    const fits = !isThinnedOut && x >= 0 && x < plot.width - ROOT_LABEL_WIDTH;
    place.current?.(
      fits ? { x, y: yOfDb(plot, -plot.rangeDb) - LINE } : { x: 0, y: 0, opacity: 0 },
    );
  });
  return (
    <DirectPlace ref={place} style={{ position: 'absolute' }}>
      <AxisLabel x={3} y={0} align="left" tone="key">
        {noteName(midi, scale)}
      </AxisLabel>
    </DirectPlace>
  );
}

/** The root's octaves, and hertz under them, along the plot's floor. */
export const FrequencyLabels = memo(function FrequencyLabels({ plot }: PlotProps) {
  const scale = useScale();
  const underStarts = useStartPlaces(plot).some(
    ({ y }) => y + START_HEIGHT / 2 > plot.height - LINE - 2,
  );
  const ticks = underStarts ? [] : frequencyTicks(plot);
  const marks =
    plot.height < ROOM_FOR_ROOTS ? [] : noteMarks({ ...plot, viewport: FULL_VIEW }, scale);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {marks.map(
        ({ midi, role }) => role === 'root' && <RootLabel key={midi} midi={midi} scale={scale} />,
      )}
      <Sliding plot={plot}>
        {ticks.map(({ freqHz, x }) => (
          <AxisLabel key={freqHz} x={x} y={plot.height - LINE - 2}>
            {freqHz < 1000 ? `${freqHz}` : `${freqHz / 1000}k`}
          </AxisLabel>
        ))}
      </Sliding>
    </View>
  );
});

/** Decibels: the curve's in the gutter at the plot's right, and the spectrum's at its left. */
export const DecibelLabels = memo(function DecibelLabels({ plot }: PlotProps) {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {gainTicks(plot).map((db) => (
        <AxisLabel key={db} x={plot.width + PLOT_GUTTER - 2} y={yOfDb(plot, db) - 7} align="right">
          {formatSigned(db)}
        </AxisLabel>
      ))}
      <View testID="spectrum-scale">
        {levelTicks(plot).map((db) => (
          <AxisLabel key={db} x={2 - PLOT_GUTTER} y={yOfLevel(plot, db) - 7} align="left">
            {formatSigned(db)}
          </AxisLabel>
        ))}
      </View>
    </View>
  );
});
