import { useTranslation } from 'react-i18next';
import { pause, play, usePlayerStore } from '../../stores/player/player-store';
import { Icon } from '../icon';
import { Tappable } from '../tappable';
import { View } from 'react-native';

export function PlayButton() {
  const { t } = useTranslation('player');
  const playing = usePlayerStore((player) => player.playing || player.playOnceOpen);
  return (
    <Tappable
      aria-label={t(playing ? 'pause' : 'play')}
      className="items-center justify-center"
      onPress={playing ? pause : play}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full bg-chosen ${playing ? 'pl-0' : 'pl-[3px]'}`}
      >
        <Icon name={playing ? 'pause' : 'play'} tone="on-chosen" />
      </View>
    </Tappable>
  );
}
