import { describePitch, midiToHz, pitchClassName, toggleNote } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';
import { Tappable } from '../../components/tappable';
import { useScale, heardSlot } from '../../stores/listening/heard-state';
import { editKeys } from '../../stores/song/song-actions';
import { TOUCH } from '../../theme/theme';
import { KEY_COLUMNS, WHITE_KEY_COUNT } from '../parts/piano-layout';
import { Warning } from '../parts/warning';

const MIDDLE_C = 60;

const LOOKS = {
  root: { face: 'border-key-fill bg-key-fill', tone: 'on-key' },
  inKey: { face: 'border-key-soft bg-key-soft', tone: 'ink' },
  outOfKey: { face: 'border-off-key-soft bg-transparent', tone: 'off-key' },
} as const;

/** An octave of toggles. A note of the scale is filled and shows its degree; the root says so. */
export function NoteKeyboard() {
  const { t } = useTranslation(['panels', 'common']);
  const scale = useScale();
  const count = scale.notes.filter(Boolean).length;

  const key = (column: number, pitchClass: number) => {
    const freqHz = midiToHz(MIDDLE_C + pitchClass, scale.tuningA4Hz);
    const { role, degree } = describePitch(freqHz, scale);
    const name = pitchClassName(pitchClass, scale);
    const { face, tone } = LOOKS[role];
    return (
      <Tappable
        key={pitchClass}
        aria-label={role === 'root' ? t('key.rootNote', { name }) : name}
        on={role !== 'outOfKey'}
        className="absolute p-[1.5px]"
        style={{
          left: `${(100 * column) / WHITE_KEY_COUNT}%`,
          top: Number.isInteger(column) ? TOUCH : 0,
          width: `${100 / WHITE_KEY_COUNT}%`,
          minWidth: 0,
        }}
        onPress={() => editKeys(heardSlot(), (keys) => toggleNote(keys, pitchClass))}
      >
        <View className={`grow items-center justify-center rounded-md border ${face}`}>
          <Label size="value" tone={tone}>
            {name}
          </Label>
          {role !== 'outOfKey' && (
            <Label size="axis" tone={tone}>
              {role === 'root'
                ? t('key.rootMark')
                : t('key.degrees', { returnObjects: true })[degree - 1]}
            </Label>
          )}
        </View>
      </Tappable>
    );
  };

  return (
    <View className="py-1">
      <View
        role="group"
        aria-label={t('key.notes', { count })}
        className="-mx-[1.5px]"
        style={{ height: 2 * TOUCH }}
      >
        <TextGrowth value={1.3}>{KEY_COLUMNS.map(key)}</TextGrowth>
      </View>
      {count === 0 && <Warning>{t('common:emptyScale')}</Warning>}
    </View>
  );
}
