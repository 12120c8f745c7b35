import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/pill';
import { useDetectedStore } from '../../stores/analysis/detected-store';
import { hasChosenKeys } from '../../stores/song/key-choices';
import { editSong, withoutChosenKeys } from '../../stores/song/song-actions';
import { detectedFor } from '../../stores/song/song-harmony';
import { useSongStore } from '../../stores/song/song-store';

/** Takes away the chosen keys, tunings and key changes. It shows only where they hide detected ones. */
export function BackToDetected() {
  const { t } = useTranslation('analysis');
  const song = useSongStore();
  const hasDetected = useDetectedStore(() => Boolean(detectedFor(song)?.keys.length));
  if (!hasDetected || !hasChosenKeys(song)) return null;
  return (
    <View className="flex-row">
      <Pill label={t('backToDetected')} onPress={() => editSong(withoutChosenKeys())} />
    </View>
  );
}
