import { currentEq, followTimeline, useEqStore } from '../../stores/eq-store';
import { onHost, send } from './link';

/** A drag edits on every touch event; the engine glides, so it needs only the latest state. */
const GATHER_MS = 16;

let slotSerial = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Sends the EQ at once. */
export function sendEq() {
  clearTimeout(timer);
  timer = undefined;
  send({ type: 'state', state: currentEq(), slotSerial });
}

/** Keeps the engine at the app's state, and the app at the timeline's slot. */
export const feedEq = () => [
  useEqStore.subscribe(({ state }, before) => {
    if (state !== before.state) timer ??= setTimeout(sendEq, GATHER_MS);
  }),
  onHost('ready', () => {
    slotSerial = 0;
    sendEq();
  }),
  onHost('slot', ({ slot, serial }) => {
    slotSerial = serial;
    followTimeline(slot);
  }),
];
