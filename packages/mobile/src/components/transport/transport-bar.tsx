import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayerStore } from '../../stores/player/player-store';
import { chooseTrack } from '../../stores/player/track-actions';
import { IconButton } from '../icon-button';
import { TextGrowth } from '../label';
import { OutputMeter } from '../meters/output-meter';
import { Pressable } from '../pressable';
import { Tappable } from '../tappable';
import { LiveButton, MonitorButton } from './live-button';
import { LoopButton } from './loop-button';
import { NowPlaying } from './now-playing';
import { PlayButton } from './play-button';
import { SeekBar } from './seek-bar';

/** From this height the track's name has a line of its own, above the waveform. */
const TWO_LINES = 60;
/** In a narrower bar the meter would leave the waveform no room. Master has one too. */
const FITS_METER = 296;
const FITS_LONGER_NAME = 440;

interface MiddleProps {
  openPlayer: () => void;
}

/** The name's line is too low to be a proper target, so the meter opens the Player as well. */
function TwoLines({ openPlayer }: MiddleProps) {
  const { t } = useTranslation('player');
  return (
    <View className="flex-1 self-stretch">
      <Pressable accessible={false} tabIndex={-1} onPress={openPlayer} style={styles.nameLine}>
        <NowPlaying />
      </Pressable>
      <View className="h-touch flex-row gap-2">
        <SeekBar />
        <View className="justify-center">
          <OutputMeter wide={false} />
          <Tappable
            aria-label={t('opensPlayer')}
            className="absolute inset-0"
            onPress={openPlayer}
          />
        </View>
      </View>
    </View>
  );
}

function OneLine({ wide, width, openPlayer }: MiddleProps & { wide: boolean; width: number }) {
  const { t } = useTranslation('player');
  const live = usePlayerStore((player) => player.live);
  return (
    <>
      <Tappable
        accessibilityHint={t('opensPlayer')}
        className={`justify-center ${wide ? 'w-36' : width >= FITS_LONGER_NAME ? 'w-28' : 'w-20'}`}
        onPress={openPlayer}
      >
        <NowPlaying />
      </Tappable>
      <View className="h-14 max-h-full flex-1">
        <SeekBar />
      </View>
      {wide && (live ? <MonitorButton /> : <LoopButton />)}
      {wide && <LiveButton />}
      {width >= FITS_METER && <OutputMeter wide={wide} />}
    </>
  );
}

/** The bar along the bottom. Where it is not `wide`, Loop and live input are in Player. */
export function TransportBar({ wide }: { wide: boolean }) {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const [{ width, height }, setSize] = useState({ width: Infinity, height: Infinity });
  const openPlayer = () => navigation.navigate('Player');
  return (
    <TextGrowth value={wide ? 1.3 : 1.1}>
      <View
        className={`h-16 max-h-full flex-row items-center border-t border-rule bg-card ${wide ? 'gap-2 px-3' : 'gap-1 pl-2'}`}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      >
        <PlayButton />
        {height >= TWO_LINES && !wide ? (
          <TwoLines openPlayer={openPlayer} />
        ) : (
          <OneLine wide={wide} width={width} openPlayer={openPlayer} />
        )}
        <IconButton icon="folder" label={t('openFile')} onPress={chooseTrack} />
      </View>
    </TextGrowth>
  );
}

const styles = StyleSheet.create({
  nameLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
