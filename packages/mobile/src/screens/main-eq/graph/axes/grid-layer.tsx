import {
  gainTicks,
  keyWidth,
  noteMarks,
  spectrumHeight,
  toUnits,
  yOfDb,
  type NoteRole,
} from '@musical-eq/core';
import { memo } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useSetterRef } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { useScale } from '../../../../stores/listening/heard-state';
import { usePalette } from '../../../../theme/theme';
import { drawnPlot, onDrawnView } from '../drawn-view';
import { Layer } from '../layer';
import type { PlotProps } from '../use-plot';

/** Below this many points a semitone, a line for each note of the key would be a wash. */
const ROOM_FOR_NOTE_LINES = 12;

/** A line at each octave of the root and, where there is room, at each note of the key. */
export const NoteLines = memo(function NoteLines({ plot: { width, height } }: PlotProps) {
  const color = usePalette()['key-fill'];
  const scale = useScale();
  const [roots, others] = [useSetterRef<string>(), useSetterRef<string>()];

  useRedraw(onDrawnView, () => {
    const plot = drawnPlot();
    const marks = noteMarks(plot, scale);
    const uprights = (wanted: NoteRole) =>
      marks
        .map(({ x, role }) =>
          role === wanted
            ? `M${toUnits(x - 0.5)} 0h${toUnits(1)}V${toUnits(height)}h-${toUnits(1)}z`
            : '',
        )
        .join('');
    roots.current?.(uprights('root'));
    others.current?.(keyWidth(plot) >= ROOM_FOR_NOTE_LINES ? uprights('inKey') : '');
  });

  return (
    <Layer width={width} height={height} uniform="down">
      <DirectPath ref={others} fill={color} fillOpacity={0.06} />
      <DirectPath ref={roots} fill={color} fillOpacity={0.15} />
    </Layer>
  );
});

/** The gain axis's lines, and a fade that takes the spectrum from under the labels at the floor. */
export const GainLines = memo(function GainLines({ plot }: PlotProps) {
  const { well, ink } = usePalette();
  const [width, fadeHeight] = [toUnits(plot.width), toUnits(0.6 * spectrumHeight(plot))];
  const line = (db: number) =>
    `M0 ${toUnits(Math.floor(yOfDb(plot, db)))}H${width}v${toUnits(1)}H0z`;
  return (
    <Layer {...plot} uniform="across">
      <Defs>
        <LinearGradient id="fade" x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={well} stopOpacity={0} />
          <Stop offset={1} stopColor={well} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Rect
        y={toUnits(plot.height) - fadeHeight}
        width={width}
        height={fadeHeight}
        fill="url(#fade)"
      />
      <Path d={gainTicks(plot).map(line).join('')} fill={ink} fillOpacity={0.07} />
      <Path d={line(0)} fill={ink} fillOpacity={0.14} />
    </Layer>
  );
});
