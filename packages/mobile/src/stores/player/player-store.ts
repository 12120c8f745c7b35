import type { LiveErrorCode, TrackInfo, TrackRole } from '@musical-eq/audio/messages';
import { clamp } from '@musical-eq/core';
import i18next from 'i18next';
import { create } from 'zustand';
import { showPlayhead } from '../../services/audio/frames';
import { send } from '../../services/audio/link';
import type { PickedFile } from '../../services/files';
import { hostReady, USUAL_RATE, useHostStore } from './host-store';
import { waitForState } from '../wait-for-state';

export interface OpenedTrack extends TrackInfo {
  /** Null for the demo loop. */
  file: PickedFile | null;
}

interface PlayerStore {
  /** Its length is 0 until the host has opened it. */
  track: OpenedTrack;
  /** The song's second track, once the host has it open. */
  secondTrack: OpenedTrack | null;
  /** The name of the file that is being opened, for each role. */
  opening: { main: string | null; sidechain: string | null };
  playing: boolean;
  /** Play was pressed while the track was still on its way. */
  playOnceOpen: boolean;
  live: boolean;
  monitoring: boolean;
  /** Why live input did not start, the last time that it was asked for. */
  liveError: LiveErrorCode | null;
}

export const DEMO_TRACK: OpenedTrack = {
  file: null,
  durationSec: 0,
  sampleRate: USUAL_RATE,
  channels: 2,
  audioHash: 'demo',
};

export const usePlayerStore = create<PlayerStore>(() => ({
  track: DEMO_TRACK,
  secondTrack: null,
  opening: { main: null, sidechain: null },
  playing: false,
  playOnceOpen: false,
  live: false,
  monitoring: false,
  liveError: null,
}));

export const trackName = (file: PickedFile | null) => file?.name ?? i18next.t('player:demo');

export const showOpening = (role: TrackRole, name: string | null) =>
  usePlayerStore.setState(({ opening }) => ({ opening: { ...opening, [role]: name } }));

/** Resolves once no main track is being opened. */
export const trackOpened = () =>
  waitForState(usePlayerStore, ({ opening }) => opening.main === null);

export function play() {
  const hostIsReady = useHostStore.getState().phase === 'ready';
  const playOnceOpen = !hostIsReady || usePlayerStore.getState().opening.main !== null;
  // `playing` is set before the host answers, so that the watchdog notices a dead host.
  usePlayerStore.setState({ playing: hostIsReady, playOnceOpen });
  if (hostIsReady) send({ type: 'play' });
  else void hostReady().then((ready) => (ready ? playIfAsked() : pause()));
}

/** Plays if Play was pressed while the track was opening, and it has opened. */
export function playIfAsked() {
  const { playOnceOpen, opening } = usePlayerStore.getState();
  if (playOnceOpen && opening.main === null) play();
}

export function pause() {
  usePlayerStore.setState({ playing: false, playOnceOpen: false });
  send({ type: 'pause' });
}

export function seekTo(wantedSec: number) {
  const positionSec = clamp(wantedSec, 0, usePlayerStore.getState().track.durationSec);
  showPlayhead(positionSec);
  send({ type: 'seek', positionSec });
}
