import { onHost } from '../services/audio/link';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { announceDetectedKeys, applyDetectedKeys } from '../stores/analysis/detected-keys';
import { forgetDetection } from '../stores/analysis/detection-store';
import { useHostStore } from '../stores/player/host-store';
import { usePlayerStore } from '../stores/player/player-store';
import { useSongStore } from '../stores/song/song-store';

function awaitAnalysis() {
  useAnalysisStore.setState({ status: 'listening', summary: null });
  forgetDetection();
}

/** Keeps the analysis store at what the host has heard, and gives a new song its keys. */
export function feedAnalysis() {
  awaitAnalysis();
  return [
    // Undo and Reset can take a song back to having no keys of its own.
    useSongStore.subscribe(({ id }, before) =>
      id === before.id ? applyDetectedKeys() : awaitAnalysis(),
    ),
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
      if (input === 'live') return useAnalysisStore.setState({ live: { summary } });
      useAnalysisStore.setState({ status: summary ? 'done' : 'failed', summary });
      announceDetectedKeys();
    }),
  ];
}
