import { useTranslation } from 'react-i18next';
import { setLoop, usePlayerStore } from '../../stores/player/player-store';
import { IconButton } from '../icon-button';

export function LoopButton() {
  const { t } = useTranslation('player');
  const loop = usePlayerStore((player) => player.loop);
  return <IconButton icon="repeat" label={t('loop')} on={loop} onPress={() => setLoop(!loop)} />;
}
