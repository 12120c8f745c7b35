import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScale } from '../../stores/listening/heard-state';
import { ChordFace } from './chord-face';

/** The notes that sound in place of the song's chord. They lie over the lane's far end. */
export function HeldChord({ notes }: { notes: readonly number[] }) {
  const { t } = useTranslation('chords');
  const scale = useScale();
  return (
    <View testID="held-chord" className="absolute inset-y-0 right-0 w-24 bg-screen p-0.5 pl-2">
      <ChordFace isLit notes={notes} scale={scale} caption={t('held')} />
    </View>
  );
}
