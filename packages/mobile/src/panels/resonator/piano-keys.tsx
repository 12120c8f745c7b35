import { pitchClassName } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { useScale } from '../../stores/listening/heard-state';
import { useListeningStore } from '../../stores/listening/listening-store';
import { KEY_COLUMNS, WHITE_KEY_COUNT } from '../parts/piano-layout';
import { NoteSurface, type NoteZone } from './note-surface';

const BLACK_KEY_HEIGHT = 0.54;

const LOOKS = {
  inKey: {
    held: { face: 'border-key-fill bg-key-fill', tone: 'on-key' },
    free: { face: 'border-key-soft bg-key-soft', tone: 'ink' },
  },
  outOfKey: {
    held: { face: 'border-off-key-fill bg-off-key-fill', tone: 'on-key' },
    free: { face: 'border-edge bg-raised', tone: 'muted' },
  },
} as const;

/** One octave, since a note rings in every octave. */
export function PianoKeys() {
  const { t } = useTranslation('notes');
  const scale = useScale();
  const heldNotes = useListeningStore((listening) => listening.heldNotes);

  const keys = KEY_COLUMNS.map((column, pitchClass): NoteZone => {
    const isBlack = !Number.isInteger(column);
    const isOn = heldNotes?.includes(pitchClass) ?? false;
    const name = pitchClassName(pitchClass, scale);
    const { face, tone } =
      LOOKS[scale.notes[pitchClass] ? 'inKey' : 'outOfKey'][isOn ? 'held' : 'free'];
    return {
      left: column / WHITE_KEY_COUNT,
      top: 0,
      width: 1 / WHITE_KEY_COUNT,
      height: isBlack ? BLACK_KEY_HEIGHT : 1,
      notes: [pitchClass],
      label: name,
      isOn,
      face: (
        <View className={isBlack ? '-m-0.5 flex-1 rounded-b-xl bg-screen p-0.5 pb-1' : 'flex-1'}>
          <View className={`flex-1 items-center justify-end rounded-lg border pb-2 ${face}`}>
            <Label size="value" tone={tone}>
              {name}
            </Label>
          </View>
        </View>
      ),
    };
  });

  // The black keys go last, to lie on top.
  const zones = keys.sort((a, b) => b.height - a.height);
  return <NoteSurface name="keys" label={t('play.keyboard')} zones={zones} />;
}
