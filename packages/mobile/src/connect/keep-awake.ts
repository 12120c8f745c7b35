import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { isHostBusy, onActivity } from './activity';

/** A debug build holds the default tag for itself. */
const TAG = 'audio-host';

/** Keeps the screen on while the host is busy, since a lock stops its sound and its jobs. */
export function keepAwakeWhileBusy() {
  let awake = false;
  // In turn, since a browser's lock can't be released before it is granted.
  let requests = Promise.resolve();
  function keepAwake(wanted: boolean) {
    if (wanted === awake) return;
    awake = wanted;
    const request = wanted ? activateKeepAwakeAsync : deactivateKeepAwake;
    // A browser may refuse, as it does to save power. The screen then locks as usual.
    requests = requests.then(() => request(TAG)).catch(() => undefined);
  }
  return [...onActivity(() => keepAwake(isHostBusy())), () => keepAwake(false)];
}
