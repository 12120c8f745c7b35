import type { Command } from '@musical-eq/audio/messages';
import { dequal } from 'dequal/lite';
import { onHost, send } from '../services/audio/link';

/** Sends a setting to each new host, and again whenever it changes. */
export function keepHostAt(
  subscribe: (listener: () => void) => () => void,
  setting: () => Command,
) {
  let sent = setting();
  const sendNow = () => send((sent = setting()));
  return [subscribe(() => dequal(setting(), sent) || sendNow()), onHost('ready', sendNow)];
}
