import {
  chordKeysPath,
  followsChords,
  KEY_BOTTOM,
  keysPath,
  keyWidth,
  litKeyPaths,
  MIN_KEY_WIDTH,
  noteMarks,
  noteName,
  pitchClassName,
  withMargins,
  type ByKey,
  type NoteMark,
  type NoteRole,
  type Plot,
} from '@musical-eq/core';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetterRef, type Setter } from '../../../../components/direct/direct';
import { DirectPath } from '../../../../components/direct/direct-path';
import { useRedraw } from '../../../../hooks/use-redraw';
import { keyName } from '../../../../locales/key-name';
import { anyOf } from '../../../../services/frame-loop';
import { yielding } from '../../../../services/frame-throttle';
import {
  onSoundingScale,
  soundingScale,
  useHeard,
  useScale,
} from '../../../../stores/listening/heard-state';
import { latestSpectrum, useSpectrumStore } from '../../../../stores/listening/spectrum-store';
import { TOUCH, usePalette } from '../../../../theme/theme';
import { AxisLabel } from '../axes/axis-label';
import { drawnPlot, onDrawnView, Sliding, Stretched } from '../drawn-view';
import { KeyPaths } from './key-paths';
import { Layer } from '../layer';
import { usePixels } from '../motion';
import { SelectedKey } from './selected-key';
import type { PlotProps } from '../use-plot';

const ROOM_FOR_OCTAVES = 30;
/** Narrower keys have room for only some of the names that have two characters. */
const ROOM_FOR_ALL_NAMES = 19;
const UNLIT: Record<NoteRole, number> = { root: 0.9, inKey: 0.6, outOfKey: 0.5 };
/** A lit key's brightness, from a quiet note to the loudest. */
const GLOWS = [0.35, 0.7, 1];
/** A key with a name lights only above it, so that the name keeps its contrast. */
const NAME_TOP = KEY_BOTTOM - 15;
const KEYS_ASPECT = 3;

const litBottom = (plot: Plot) => (keyWidth(plot) >= MIN_KEY_WIDTH ? NAME_TOP : KEY_BOTTOM);

function Keys({ width }: { width: number }) {
  const palette = usePalette();
  const scale = useScale();
  const setters = {
    root: useSetterRef<string>(),
    inKey: useSetterRef<string>(),
    outOfKey: useSetterRef<string>(),
  };
  const roles = Object.keys(setters) as NoteRole[];

  useRedraw(onDrawnView, () => {
    const plot = drawnPlot();
    const marks = noteMarks(plot, scale);
    for (const role of roles) {
      const keys = marks.filter((mark) => mark.role === role);
      setters[role].current?.(keysPath(keys, plot));
    }
  });

  return (
    <Layer width={width} height={TOUCH} pixels={usePixels('keys')} aspect={KEYS_ASPECT}>
      {roles.map((role) => (
        <DirectPath
          key={role}
          ref={setters[role]}
          testID={`keys-${role}`}
          fill={palette[role === 'outOfKey' ? 'off-key-soft' : 'key-soft']}
          fillOpacity={UNLIT[role]}
        />
      ))}
    </Layer>
  );
}

const onChord = anyOf(onSoundingScale, onDrawnView);

function ChordKeys() {
  const keys = useSetterRef<string>();
  useRedraw(onChord, () => {
    const plot = drawnPlot();
    keys.current?.(chordKeysPath(plot, soundingScale(), litBottom(plot)));
  });
  return (
    <DirectPath ref={keys} testID="keys-chord" fill={usePalette()['key-fill']} fillOpacity={0.7} />
  );
}

const onNotes = anyOf(yielding(latestSpectrum.subscribe), useSpectrumStore.subscribe, onDrawnView);

function LitKeys({ width }: { width: number }) {
  const scale = useScale();
  const marksChord = useHeard(({ bands }) => bands.some(followsChords));
  const glows = useRef<(Setter<ByKey> | null)[]>([]);

  useRedraw(onNotes, () => {
    const frame = useSpectrumStore.getState().frozen ?? latestSpectrum.getState();
    const plot = drawnPlot();
    litKeyPaths(frame?.after ?? [], GLOWS.length, plot, scale, litBottom(plot)).forEach(
      (paths, step) => glows.current[step]?.(paths),
    );
  });

  return (
    <Layer
      width={width}
      height={TOUCH}
      testID="lit-keys"
      pixels={usePixels('litKeys')}
      aspect={KEYS_ASPECT}
    >
      {marksChord && <ChordKeys />}
      {GLOWS.map((opacity, step) => (
        <KeyPaths
          key={step}
          ref={(show) => void (glows.current[step] = show)}
          name={`lit-${step}`}
          opacity={opacity}
        />
      ))}
    </Layer>
  );
}

/** A key for each note, under its place on the frequency axis. It lights while its note sounds. */
export const NoteStrip = memo(function NoteStrip({ plot, height }: PlotProps & { height: number }) {
  const { t } = useTranslation('graph');
  const scale = useScale();
  const pitch = keyWidth(plot);
  const nameOf = (midi: number) =>
    pitch >= ROOM_FOR_OCTAVES || /^C\d$/.test(noteName(midi, scale))
      ? noteName(midi, scale)
      : pitchClassName(midi, scale);
  const isNamed = ({ midi, x, role }: NoteMark) =>
    [plot.width, 2 * plot.width].every(
      (edge) => Math.abs(x - edge) >= Math.min(pitch, ROOM_FOR_OCTAVES) / 2,
    ) &&
    (pitch >= ROOM_FOR_ALL_NAMES || role !== 'outOfKey' || nameOf(midi).length === 1);

  return (
    <View
      testID="note-strip"
      accessible
      role="img"
      aria-label={t('noteStrip', { key: keyName(scale) })}
      className="h-touch overflow-hidden web:cursor-pointer web:!overflow-clip"
      style={{ transformOrigin: 'top', transform: [{ scaleY: height / TOUCH }] }}
    >
      <Stretched>
        <Keys width={plot.width} />
        <LitKeys width={plot.width} />
      </Stretched>
      {pitch >= MIN_KEY_WIDTH && height === TOUCH && (
        <Sliding plot={plot}>
          {noteMarks(withMargins(plot), scale)
            .filter(isNamed)
            .map(({ midi, x, role }) => (
              <AxisLabel
                key={midi}
                x={x - plot.width}
                y={NAME_TOP}
                tone={role === 'outOfKey' ? 'off-key' : 'ink'}
              >
                {nameOf(midi)}
              </AxisLabel>
            ))}
        </Sliding>
      )}
      <SelectedKey />
    </View>
  );
});
