import type { Command, HostEvent } from '@musical-eq/audio/messages';

export type EventOf<Type extends HostEvent['type']> = Extract<HostEvent, { type: Type }>;

const listeners = new Map<HostEvent['type'], Set<(event: never) => void>>();
let post: ((command: Command) => void) | null = null;

/** Listens to one type of event, from this host and every later one. */
export function onHost<Type extends HostEvent['type']>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
): () => void {
  const ofType = listeners.get(type) ?? new Set();
  listeners.set(type, ofType.add(listener));
  return () => void ofType.delete(listener);
}

/** With no host the command is dropped: the app owns all state, and sends it to the next one. */
export const send = (command: Command) => post?.(command);

/** Hands the app an event. `reply` reaches the host that sent it, and is kept once that is ready. */
export function receive(event: HostEvent, reply: (command: Command) => void) {
  if (event.type === 'ready') post = reply;
  // What a host says after it was given up is out of date.
  if (post === null && event.type !== 'unavailable' && event.type !== 'crashed') return;
  listeners.get(event.type)?.forEach((listener) => listener(event as never));
}

export function disconnect() {
  post = null;
}

export const isConnected = () => post !== null;
