import { gainTicks, keyWidth, noteMarks, yOfDb, type NoteRole } from '@musical-eq/core';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { useScale } from '../../../stores/heard-state';
import { usePalette } from '../../../theme/theme';
import { Layer, units } from './layer';
import type { PlotProps } from './use-plot';

/** Below this many points a semitone, a line for each note of the key would be a grey wash. */
const ROOM_FOR_NOTE_LINES = 5;

export const GridLayer = memo(function GridLayer({ plot }: PlotProps) {
  const palette = usePalette();
  const marks = noteMarks(plot, useScale());
  const uprights = (wanted: NoteRole) =>
    marks
      .filter(({ role }) => role === wanted)
      .map(({ x }) => `M${units(x)} 0V${units(plot.height)}`)
      .join('');
  const level = (db: number) => `M0 ${units(yOfDb(plot, db))}H${units(plot.width)}`;
  const hairline = { strokeWidth: units(1), fill: 'none' };

  return (
    <Layer {...plot}>
      <Path d={gainTicks(plot).map(level).join('')} stroke={palette.rule} {...hairline} />
      {keyWidth(plot) >= ROOM_FOR_NOTE_LINES && (
        <Path d={uprights('inKey')} stroke={palette.key} opacity={0.1} {...hairline} />
      )}
      <Path d={uprights('root')} stroke={palette.key} opacity={0.32} {...hairline} />
      <Path d={level(0)} stroke={palette.track} {...hairline} />
    </Layer>
  );
});
