import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { trackName, usePlayerStore } from '../../stores/player/player-store';
import { chooseSidechain, clearSidechain } from '../../stores/player/track-actions';
import { Actions, Note, Section } from './parts';

export function SidechainSection() {
  const { t } = useTranslation('player');
  const { sidechain, opening } = usePlayerStore();
  const loaded = sidechain ? trackName(sidechain.file) : t('sidechain.none');
  return (
    <Section title={t('sidechain.title')}>
      <View className="min-h-touch flex-row items-center gap-3">
        <Label numberOfLines={1} className="flex-1">
          {opening.sidechain === null ? loaded : t('opening')}
        </Label>
        {sidechain && (
          <IconButton icon="x" label={t('sidechain.remove')} onPress={clearSidechain} />
        )}
      </View>
      <Actions>
        <Pill icon="folder" label={t('sidechain.choose')} onPress={chooseSidechain} />
      </Actions>
      <Note>{t('sidechain.about')}</Note>
    </Section>
  );
}
