import type { PlayerParts } from '../components/player-parts';
import { TransportBar } from '../components/transport/transport-bar';
import { ChordLane } from '../screens/chords/chord-lane';
import { RecordButton } from '../screens/chords/record-button';
import {
  SecondTrackMenuItems,
  SecondTrackRow,
  useHasSecondTrack,
} from '../screens/player/second-track-row';
import { SidechainRow } from '../screens/player/sidechain-row';
import { TimelineList } from '../screens/player/timeline-list';
import { detectInPlayer } from '../stores/analysis/detect-in-player';
import { pause, play, usePlayerStore } from '../stores/player/player-store';

export const PLAYER_PARTS: PlayerParts = {
  Transport: TransportBar,
  ChordLane,
  RecordButton,
  SecondTrackRow,
  SecondTrackMenuItems,
  useHasSecondTrack,
  Timeline: TimelineList,
  SidechainSource: SidechainRow,
  detectKey: () => void detectInPlayer(),
  togglePlayback: () => (usePlayerStore.getState().playing ? pause() : play()),
};
