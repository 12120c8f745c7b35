import type { PluginState } from '@musical-eq/core';
import { send } from './link';

/** A drag edits on every touch event; the engine glides, so it needs only the latest state. */
const GATHER_MS = 16;

let waiting: PluginState | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let slotSerial = 0;

/** Later states tell the host which of its slot switches the app has applied. */
export function acknowledgeSlot(serial: number) {
  slotSerial = serial;
}

/** Sends the state that is waiting, if there is one. */
export function flushState() {
  clearTimeout(timer);
  timer = undefined;
  if (waiting) send({ type: 'state', state: waiting, slotSerial });
  waiting = null;
}

export function queueState(state: PluginState) {
  waiting = state;
  timer ??= setTimeout(flushState, GATHER_MS);
}
