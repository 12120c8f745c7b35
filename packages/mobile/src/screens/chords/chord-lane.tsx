import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label, TextGrowth } from '../../components/label';
import { useAnalysisStore } from '../../stores/analysis/analysis-store';
import { usePlayerStore } from '../../stores/player/player-store';
import { layChords } from '../../stores/song/chord-choices';
import { useSongHarmony } from '../../stores/song/song-harmony';
import { useSongStore } from '../../stores/song/song-store';
import { ChordSheet, type TappedChord } from './chord-sheet';
import { ChordStrip } from './chord-strip';
import { layCells } from './lane-layout';
import { useRecordingStore } from './recording';

/** The song's chords around the playhead. It fills its box. */
export function ChordLane() {
  const { t } = useTranslation('chords');
  const [width, setWidth] = useState(0);
  const songId = useSongStore((song) => song.id);
  return (
    <View
      testID="chord-lane"
      role="group"
      aria-label={t('lane')}
      className="mx-0.5 flex-1 justify-center overflow-hidden web:!overflow-clip"
      // A screen that is covered by another has no size on the web.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && <SongChords key={songId} width={width} />}
    </View>
  );
}

function SongChords({ width }: { width: number }) {
  const { t } = useTranslation('chords');
  const [tapped, setTapped] = useState<TappedChord | null>(null);
  const chords = useSongHarmony((harmony) => harmony.chords);
  const take = useRecordingStore((recording) => recording.take);
  const durationSec = usePlayerStore(({ track }) => track.durationSec);
  const isLive = usePlayerStore((player) => player.live);
  const isListening = useAnalysisStore(({ status }) => status === 'listening');
  const cells = useMemo(
    () => layCells(layChords(take, chords), durationSec, width),
    [take, chords, durationSec, width],
  );

  if (isLive || cells.length === 0 || (isListening && chords.length + take.length === 0)) {
    return (
      <Label size="caption" tone="muted" className="px-2 text-center">
        {t(isLive ? 'live' : 'listening')}
      </Label>
    );
  }
  return (
    <>
      <TextGrowth value={1.1}>
        <ChordStrip cells={cells} width={width} onOpen={setTapped} />
      </TextGrowth>
      {tapped && <ChordSheet {...tapped} onClose={() => setTapped(null)} />}
    </>
  );
}
