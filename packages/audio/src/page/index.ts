// The host inside a phone's web view: the same messages, as JSON text.
import { startHost } from '../host/index';
import { forgetFile } from '../host/kept-files';
import type { Command, HostEvent } from '../messages';
import { createAudioFocus } from './audio-focus';

declare const ReactNativeWebView: { postMessage(text: string): void };

const interrupt = () => host.send({ type: 'interrupt' });
/** iOS interrupts the audio context by itself. */
const wantFocus = /Android/.test(navigator.userAgent) ? createAudioFocus(interrupt) : null;

/** JSON would write the spectrum's typed arrays as objects. */
function toJson(event: HostEvent): string {
  if (event.type !== 'spectrum') return JSON.stringify(event);
  const arrays = Object.entries(event.spectrum).map(([name, levels]) => [name, [...levels]]);
  return JSON.stringify({ ...event, spectrum: Object.fromEntries(arrays) });
}

const host = startHost((event) => {
  if (event.type === 'status') wantFocus?.(event.status.playing || event.status.input === 'live');
  ReactNativeWebView.postMessage(toJson(event));
});

function obey(command: Command): void {
  if (command.type === 'closeSidechain') void forgetFile('sidechain');
  if (command.type === 'open' && command.source.kind === 'demo') void forgetFile('main');
  host.send(command);
}

// iOS fires messages on the window and Android on the document. Capturing hears each one once.
addEventListener('message', ({ data }) => obey(JSON.parse(data)), { capture: true });

// The app can't do this: on Android its messages wait while it is in the background.
document.addEventListener('visibilitychange', () => document.hidden && interrupt());
