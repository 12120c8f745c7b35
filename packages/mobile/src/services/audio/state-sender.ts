import type { PluginState } from '@musical-eq/core';
import { isShortOfTime } from '../frame-throttle';
import { send } from './link';

/** A drag edits on every touch event; the engine glides, so it needs only the latest state. */
const GATHER_MS = { usual: 16, shortOfTime: 33 };

let waiting: PluginState | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let seenSerial = 0;

/** Later states tell the plugin the last automation that the editor has applied. */
export function acknowledge(serial: number) {
  seenSerial = serial;
}

/** Sends the state that is waiting, if there is one. */
export function flushState() {
  clearTimeout(timer);
  timer = undefined;
  if (waiting) send({ type: 'state', state: waiting, seenSerial });
  waiting = null;
}

export function queueState(state: PluginState) {
  waiting = state;
  timer ??= setTimeout(flushState, isShortOfTime() ? GATHER_MS.shortOfTime : GATHER_MS.usual);
}
