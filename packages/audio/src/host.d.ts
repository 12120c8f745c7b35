import type { AudioHost, HostEvent } from './messages';

/** Starts the audio host in this page. The module is large: load it with `import()`. */
export function startHost(emit: (event: HostEvent) => void): AudioHost;
