import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { usePlayerStore } from '../../stores/player/player-store';
import {
  chooseSecondTrack,
  removeSecondTrack,
  useMissingSecondTrack,
} from '../../stores/song/second-track';
import { useSongStore } from '../../stores/song/song-store';
import { Actions, Note, Section } from './parts';

export function SidechainSection() {
  const { t } = useTranslation('player');
  const isOpening = usePlayerStore(({ opening }) => opening.sidechain !== null);
  const name = useSongStore((song) => song.secondTrack?.name);
  const isMissing = useMissingSecondTrack() !== undefined;
  return (
    <Section title={t('sidechain.title')}>
      <View className="min-h-touch flex-row items-center gap-3">
        <Label numberOfLines={1} className="flex-1">
          {isOpening ? t('opening') : (name ?? t('sidechain.none'))}
        </Label>
        {name !== undefined && (
          <IconButton icon="x" label={t('sidechain.remove')} onPress={removeSecondTrack} />
        )}
      </View>
      {isMissing && <Label tone="alert">{t('sidechain.needsFile', { name })}</Label>}
      <Actions>
        <Pill icon="folder" label={t('sidechain.choose')} onPress={chooseSecondTrack} />
      </Actions>
      <Note>{t('sidechain.about')}</Note>
    </Section>
  );
}
