import {
  keyWidth,
  MIN_KEY_WIDTH,
  noteMarks,
  noteName,
  pitchClassName,
  type NoteRole,
} from '@musical-eq/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { keyName } from '../../../locales/key-name';
import { useScale } from '../../../stores/heard-state';
import { TOUCH, usePalette, type Tone } from '../../../theme/theme';
import { AxisLabel } from './axis-label';
import { Layer, units } from './layer';
import { SelectedKey } from './selected-key';
import type { PlotProps } from './use-plot';

/** The root is tallest and the notes outside the key are lowest, so colour is not the only sign. */
const KEYS: Record<NoteRole, { top: number; fill: Tone; text: Tone }> = {
  root: { top: 3, fill: 'key', text: 'on-key' },
  inKey: { top: 11, fill: 'key-soft', text: 'ink' },
  outOfKey: { top: 22, fill: 'raised', text: 'muted' },
};
const BOTTOM = TOUCH - 2;
const ROOM_FOR_OCTAVES = 30;

/** A key for each note, under its place on the frequency axis. */
export const NoteStrip = memo(function NoteStrip({ plot }: PlotProps) {
  const { t } = useTranslation('graph');
  const palette = usePalette();
  const scale = useScale();
  const marks = noteMarks(plot, scale);
  const pitch = keyWidth(plot);
  const half = (pitch - Math.min(2, pitch / 4)) / 2;
  const radius = Math.min(3, half / 2);
  const keysPath = (wanted: NoteRole) =>
    marks
      .filter(({ role }) => role === wanted)
      .map(({ x }) => {
        const [left, right] = [units(x - half + radius), units(x + half - radius)];
        return `M${left} ${units(KEYS[wanted].top + radius)}H${right}V${units(BOTTOM - radius)}H${left}Z`;
      })
      .join('');
  const nameOf = (midi: number) =>
    pitch >= ROOM_FOR_OCTAVES || /^C\d$/.test(noteName(midi, scale))
      ? noteName(midi, scale)
      : pitchClassName(midi, scale);

  return (
    <View
      testID="note-strip"
      accessible
      role="img"
      aria-label={t('noteStrip', { key: keyName(scale) })}
      className="h-touch overflow-hidden web:cursor-pointer"
    >
      <Layer width={plot.width} height={TOUCH}>
        {(Object.keys(KEYS) as NoteRole[]).map((role) => (
          <Path
            key={role}
            testID={`keys-${role}`}
            d={keysPath(role)}
            fill={palette[KEYS[role].fill]}
            stroke={palette[KEYS[role].fill]}
            strokeWidth={units(2 * radius)}
            strokeLinejoin="round"
          />
        ))}
      </Layer>
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        {pitch >= MIN_KEY_WIDTH &&
          marks.map(({ midi, x, role }) => (
            <AxisLabel key={midi} x={x} y={BOTTOM - 17} tone={KEYS[role].text}>
              {nameOf(midi)}
            </AxisLabel>
          ))}
      </View>
      <SelectedKey plot={plot} />
    </View>
  );
});
