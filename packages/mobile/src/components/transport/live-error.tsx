import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSystemSettings } from '../../services/audio/microphone';
import { usePlayerStore } from '../../stores/player/player-store';
import { Label } from '../label';
import { Pill } from '../pill';

/** Why live input did not start, and the way to allow it. */
export function LiveError() {
  const { t } = useTranslation('player');
  const error = usePlayerStore((player) => player.liveError);
  if (!error) return null;
  const remedy = openSystemSettings ? (
    <Pill icon="external-link" label={t('live.openSettings')} onPress={openSystemSettings} />
  ) : (
    <Label size="caption" tone="muted">
      {t('live.siteSettings')}
    </Label>
  );
  return (
    <View className="items-start gap-1 pb-2">
      <Label role="alert" tone="alert">
        {t(`live.${error}`)}
      </Label>
      {error === 'denied' && remedy}
    </View>
  );
}
