import type { AudioHost, HostEvent } from '../messages';

/** Starts the audio host in this page. */
export function startHost(emit: (event: HostEvent) => void): AudioHost {
  queueMicrotask(() => emit({ type: 'unavailable' }));
  return { send: () => undefined, close: () => undefined };
}
