import { playedLufs } from '@musical-eq/audio/messages';
import { onHost, send } from '../services/audio/link';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { rememberDetected } from '../stores/analysis/detected-store';
import { requireComparable, secondTrackName } from '../stores/analysis/second-analysis';
import { changeListening, useListeningStore } from '../stores/listening/listening-store';
import { secondSpectrum } from '../stores/listening/second-spectrum';
import { usePlayerStore } from '../stores/player/player-store';

/** Puts the second track's spectrum on the graph, at the song's loudness. */
function showSecondSpectrum() {
  const { track, secondTrack } = usePlayerStore.getState();
  const { summary, second } = useAnalysisStore.getState();
  const secondLufs = secondTrack && playedLufs(second?.summary?.loudnessLufs ?? null, secondTrack);
  if (!second?.summary || secondLufs === null) return secondSpectrum.setState(null, true);
  const gainDb = (playedLufs(summary?.loudnessLufs ?? null, track) ?? secondLufs) - secondLufs;
  secondSpectrum.setState(
    second.summary.spectrum.map((db) => db + gainDb),
    true,
  );
}

function forgetSecondTrack() {
  // Any change of listening is saved as this tab's edit, and an idle tab must save nothing.
  if (useListeningStore.getState().mix !== 'song') changeListening({ mix: 'song' });
  useAnalysisStore.setState({ second: null });
}

/** Keeps the second track's analysis, its line on the graph and what is heard in step with the host. */
export const feedSecondTrack = () => [
  onHost('opened', ({ role }) => role === 'sidechain' && forgetSecondTrack()),
  usePlayerStore.subscribe(({ secondTrack }, before) => {
    if (secondTrack === before.secondTrack) return;
    if (secondTrack) showSecondSpectrum();
    else forgetSecondTrack();
  }),
  onHost('secondAnalysed', ({ audioHash, summary }) => {
    if (summary) rememberDetected(audioHash, summary);
    if (audioHash !== usePlayerStore.getState().secondTrack?.audioHash) return;
    useAnalysisStore.setState({ second: { summary } });
    requireComparable(secondTrackName(), summary);
  }),
  useAnalysisStore.subscribe(({ summary, second }, before) => {
    if (summary !== before.summary || second !== before.second) showSecondSpectrum();
  }),
  useListeningStore.subscribe(
    ({ mix }, before) => mix !== before.mix && send({ type: 'mix', mix }),
  ),
];
