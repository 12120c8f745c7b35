import type { SongSummary } from '@musical-eq/core';
import { onHost } from '../services/audio/link';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { announceDetectedKeys } from '../stores/analysis/detected-keys';
import { rememberDetected, useDetectedStore } from '../stores/analysis/detected-store';
import { forgetDetection } from '../stores/analysis/detection-store';
import { useHostStore } from '../stores/player/host-store';
import { trackOpened, usePlayerStore } from '../stores/player/player-store';
import { currentSong, useSongStore } from '../stores/song/song-store';

const awaitAnalysis = () => useAnalysisStore.setState({ status: 'listening', summary: null });

async function takeSummary(audioHash: string, summary: SongSummary | null) {
  const isFirst = !useDetectedStore.getState()[audioHash];
  if (summary) rememberDetected(audioHash, summary);
  useAnalysisStore.setState({ status: summary ? 'done' : 'failed', summary });
  // A short file can be analysed before its record has been read.
  await trackOpened();
  const section = summary?.sections.at(0);
  if (isFirst && section && currentSong().id === audioHash)
    announceDetectedKeys(section.confidence);
}

/** Keeps the analysis stores at what the host has heard. */
export function feedAnalysis() {
  /** The hash of the track that the host analyses. */
  let audioHash = currentSong().id;
  awaitAnalysis();
  return [
    onHost('opened', ({ role, track }) => {
      if (role !== 'main' || track.audioHash === audioHash) return;
      audioHash = track.audioHash;
      awaitAnalysis();
    }),
    useSongStore.subscribe(({ id }, before) => id !== before.id && forgetDetection()),
    usePlayerStore.subscribe(({ live }, before) => {
      if (live !== before.live)
        useAnalysisStore.setState({ live: live ? { summary: null } : null });
    }),
    useHostStore.subscribe(({ phase }) => {
      if (useAnalysisStore.getState().summary) return;
      const hasNoHost = phase === 'failed' || phase === 'unavailable';
      useAnalysisStore.setState({ status: hasNoHost ? 'failed' : 'listening' });
    }),
    onHost('ready', () => useAnalysisStore.setState({ effect: null })),
    onHost('effect', ({ effect }) => useAnalysisStore.setState({ effect })),
    onHost('analysed', ({ input, summary }) => {
      if (input === 'live') useAnalysisStore.setState({ live: { summary } });
      else void takeSummary(audioHash, summary);
    }),
  ];
}
