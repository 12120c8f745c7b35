/** Android fires no `devicechange`, so the list is polled. */
const POLL_MS = 250;

/** The audio devices that the page may know of. Android names them once the microphone is allowed. */
async function audioDevices(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices().catch(() => []);
  return devices
    .filter(({ kind, deviceId }) => kind !== 'videoinput' && deviceId !== '')
    .map(({ kind, deviceId }) => `${kind} ${deviceId}`);
}

/** Calls back when an audio device goes away, as headphones do. Returns the way to stop. */
export function onUnplugged(listener: () => void): () => void {
  let stopped = false;
  async function poll(before: string[]) {
    const devices = await audioDevices();
    if (stopped) return;
    // An empty list means that the browser has stopped telling, not that all are gone.
    if (devices.length > 0 && before.some((device) => !devices.includes(device))) listener();
    setTimeout(() => stopped || poll(devices), POLL_MS);
  }
  void poll([]);
  return () => void (stopped = true);
}
