import { useEffect } from 'react';
import { useHostStore } from '../stores/player/host-store';
import { feedAnalysis } from './analysis-feed';
import { feedEq } from './eq-feed';
import { HostView } from '../services/audio/host-view';
import { feedMeters } from './meter-feed';
import { feedPlayer } from './player-feed';
import { recoverHosts, replaceLostHost } from './recovery';
import { feedSecondTrack } from './second-track-feed';
import { feedSpectrum } from './spectrum-feed';
import { keepAwakeWhileBusy } from './keep-awake';
import { renewAfterBackground } from './renew-after-background';
import { followTracks } from './track-feed';
import { watchHost } from './watchdog';

/** Runs the audio host for as long as it is mounted: once, at the app's root. */
export function AudioRoot() {
  const { phase, generation } = useHostStore();
  useEffect(() => {
    const subscriptions = [
      ...feedEq(),
      ...feedPlayer(),
      ...feedSecondTrack(),
      ...followTracks(),
      ...feedAnalysis(),
      ...recoverHosts(),
      ...watchHost(),
      ...renewAfterBackground(),
      ...keepAwakeWhileBusy(),
      ...feedMeters(),
      ...feedSpectrum(),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);
  return phase === 'failed' ? null : <HostView key={generation} onLost={replaceLostHost} />;
}
