import {
  formatSigned,
  frequencyTicks,
  gainTicks,
  noteMarks,
  noteName,
  yOfDb,
} from '@musical-eq/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useScale } from '../../../stores/heard-state';
import { AxisLabel } from './axis-label';
import type { PlotProps } from './use-plot';

const LINE = 15;
const ROOT_LABEL_WIDTH = 22;

/** The root's octaves along the top, hertz along the bottom and decibels at the right. */
export const AxisLabels = memo(function AxisLabels({ plot }: PlotProps) {
  const scale = useScale();
  const roots = noteMarks(plot, scale).filter(
    ({ role, x }) => role === 'root' && x >= 0 && x < plot.width - ROOT_LABEL_WIDTH,
  );
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {roots.map(({ midi, x }) => (
        <AxisLabel key={midi} x={x + 3} y={3} align="left" tone="key">
          {noteName(midi, scale)}
        </AxisLabel>
      ))}
      {frequencyTicks(plot).map(({ freqHz, x }) => (
        <AxisLabel key={`${freqHz} Hz`} x={x} y={plot.height - LINE}>
          {freqHz < 1000 ? `${freqHz}` : `${freqHz / 1000}k`}
        </AxisLabel>
      ))}
      {gainTicks(plot).map((db, line) => (
        <AxisLabel
          key={`${db} dB`}
          x={plot.width - 4}
          y={yOfDb(plot, db) + (line === 0 ? 2 : -LINE)}
          align="right"
        >
          {formatSigned(db)}
        </AxisLabel>
      ))}
    </View>
  );
});
