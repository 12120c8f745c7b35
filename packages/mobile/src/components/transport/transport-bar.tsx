import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlayerStore } from '../../stores/player-store';
import { chooseTrack } from '../../stores/track-actions';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { TextGrowth } from '../label';
import { OutputMeter } from '../meters/output-meter';
import { Tappable } from '../tappable';
import { LiveButton, MonitorButton } from './live-button';
import { LoopButton } from './loop-button';
import { NowPlaying } from './now-playing';
import { PlayButton } from './play-button';
import { Scrubber } from './scrubber';

/** The bar along the bottom. Where it is not `wide`, seek, loop and live input are in Player. */
export function TransportBar({ wide }: { wide: boolean }) {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const live = usePlayerStore((player) => player.live);
  return (
    <TextGrowth value={1.3}>
      <View className="h-14 flex-row items-center gap-2 border-t border-rule bg-card pl-3 pr-4">
        <PlayButton />
        <Tappable
          accessibilityHint={t('opensPlayer')}
          className={`flex-row items-center gap-1.5 ${wide ? 'w-40' : 'flex-1'}`}
          onPress={() => navigation.navigate('Player')}
        >
          <View className="shrink">
            <NowPlaying />
          </View>
          <Icon name="chevron-right" size={16} tone="muted" />
        </Tappable>
        {wide && (
          <>
            <Scrubber />
            {live ? <MonitorButton /> : <LoopButton />}
            <LiveButton />
          </>
        )}
        <IconButton icon="folder" label={t('openFile')} onPress={chooseTrack} />
        <OutputMeter wide={wide} />
      </View>
    </TextGrowth>
  );
}
