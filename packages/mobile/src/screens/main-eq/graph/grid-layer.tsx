import { gainTicks, keyWidth, noteMarks, yOfDb, type NoteRole } from '@musical-eq/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useLive } from '../../../components/live/live';
import { LivePath } from '../../../components/live/live-path';
import { useRedraw } from '../../../hooks/use-redraw';
import { useScale } from '../../../stores/heard-state';
import { usePalette } from '../../../theme/theme';
import { drawnPlot, onDrawnView } from './drawn-view';
import { Layer, units } from './layer';
import type { PlotProps } from './use-plot';

/** Below this many points a semitone, a line for each note of the key would be a wash. */
const ROOM_FOR_NOTE_LINES = 12;

/** A line at each octave of the root and, where there is room, at each note of the key. */
export const NoteLines = memo(function NoteLines({ plot: { width, height } }: PlotProps) {
  const color = usePalette()['key-fill'];
  const scale = useScale();
  const [roots, others] = [useLive<string>(), useLive<string>()];

  useRedraw(onDrawnView, () => {
    const plot = drawnPlot();
    const marks = noteMarks(plot, scale);
    const uprights = (wanted: NoteRole) =>
      marks
        .map(({ x, role }) =>
          role === wanted ? `M${units(x - 0.5)} 0h10V${units(height)}h-10z` : '',
        )
        .join('');
    roots.current?.(uprights('root'));
    others.current?.(keyWidth(plot) >= ROOM_FOR_NOTE_LINES ? uprights('inKey') : '');
  });

  return (
    <Layer width={width} height={height} upright>
      <LivePath ref={others} fill={color} fillOpacity={0.06} />
      <LivePath ref={roots} fill={color} fillOpacity={0.15} />
    </Layer>
  );
});

export const GainLines = memo(function GainLines({ plot }: PlotProps) {
  return gainTicks(plot).map((db) => (
    <View
      key={db}
      pointerEvents="none"
      className={`absolute inset-x-0 h-px bg-ink ${db === 0 ? 'opacity-20' : 'opacity-[0.07]'}`}
      style={{ top: yOfDb(plot, db) - 0.5 }}
    />
  ));
});
