import { useTranslation } from 'react-i18next';
import { setLoop } from '../../stores/song/song-actions';
import { useSongStore } from '../../stores/song/song-store';
import { IconButton } from '../icon-button';

export function LoopButton() {
  const { t } = useTranslation('player');
  const loop = useSongStore((song) => song.loop);
  return <IconButton icon="repeat" label={t('loop')} on={loop} onPress={() => setLoop(!loop)} />;
}
