import { onSpectrum } from '../services/audio/frames';
import { usePlayerStore } from '../stores/player/player-store';
import { forgetSpectrum, receiveSpectrum } from '../stores/listening/spectrum-store';

/** Gives the graph the host's spectrum, and tells it when the input changes. */
export const feedSpectrum = () => [
  onSpectrum(receiveSpectrum),
  usePlayerStore.subscribe(({ track, live }, before) => {
    if (track.file !== before.track.file || live !== before.live) forgetSpectrum();
  }),
];
