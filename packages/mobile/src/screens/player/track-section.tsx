import { MAX_TRACK_MINUTES } from '@musical-eq/audio/messages';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Label } from '../../components/label';
import { Pill } from '../../components/pill';
import { LoopButton } from '../../components/transport/loop-button';
import { NowPlaying } from '../../components/transport/now-playing';
import { PlayButton } from '../../components/transport/play-button';
import { SeekBar } from '../../components/transport/seek-bar';
import { useHostStore } from '../../stores/player/host-store';
import { loopRecent, RECENT_LOOP_SEC } from '../../stores/song/loop-actions';
import { usePlayerStore } from '../../stores/player/player-store';
import { setLoopRegion } from '../../stores/song/song-actions';
import { useSongStore } from '../../stores/song/song-store';
import { chooseTrack, openTrack } from '../../stores/player/track-actions';
import { Actions, Note, Section } from './parts';

function LoopActions() {
  const { t } = useTranslation('seek');
  const disabled = usePlayerStore(({ live, track }) => live || track.durationSec === 0);
  const hasRegion = useSongStore((song) => song.loopRegion !== null);
  return (
    <Actions>
      <Pill
        label={t('loopLast', { seconds: RECENT_LOOP_SEC })}
        disabled={disabled}
        onPress={loopRecent}
      />
      <Pill
        label={t('clearLoop')}
        disabled={disabled || !hasRegion}
        onPress={() => setLoopRegion(null)}
      />
    </Actions>
  );
}

export function TrackSection() {
  const { t } = useTranslation('player');
  const { file, sampleRate, channels } = usePlayerStore((player) => player.track);
  const phase = useHostStore((host) => host.phase);
  const layout = channels === 1 ? 'mono' : channels === 2 ? 'stereo' : 'mixed';
  return (
    <Section title={t('track.title')}>
      <View className="flex-row items-center gap-3 pt-1">
        <PlayButton />
        <View className="flex-1">
          <NowPlaying />
        </View>
        <LoopButton />
      </View>
      <View className="mx-2 mb-11 mt-8 h-20">
        <SeekBar editable />
      </View>
      <LoopActions />
      {(phase === 'unavailable' || phase === 'failed') && (
        <Label tone="alert">{t(`host.${phase}`)}</Label>
      )}
      {file && <Note>{t(`track.${layout}`, { kilohertz: sampleRate / 1000, channels })}</Note>}
      <Actions>
        <Pill icon="folder" label={t('openFile')} onPress={chooseTrack} />
        {file && <Pill label={t('track.useDemo')} onPress={() => openTrack(null)} />}
      </Actions>
      <Note>
        {t(Platform.OS === 'web' ? 'track.formatsAndDrop' : 'track.formats', {
          minutes: MAX_TRACK_MINUTES,
        })}
      </Note>
    </Section>
  );
}
