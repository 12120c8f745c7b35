import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { usePlayerStore } from '../../stores/player/player-store';
import { chooseSecondTrack } from '../../stores/song/second-track';
import { NoSidechain } from '../../panels/parts/no-sidechain';

/** The file that a band set to Sidechain listens to, and a way to load one. */
export function SidechainRow() {
  const { t } = useTranslation('panels');
  const name = usePlayerStore(
    ({ opening, secondTrack }) => opening.sidechain ?? secondTrack?.file?.name,
  );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      {name ? (
        <Label numberOfLines={1} className="shrink">
          {name}
        </Label>
      ) : (
        <NoSidechain />
      )}
      <Pill
        icon="folder"
        label={t(name ? 'dynamics.replace' : 'dynamics.load')}
        onPress={chooseSecondTrack}
      />
    </View>
  );
}
