// The host inside a phone's web view: the same messages, as JSON text.
import { startHost } from '../host/index';

declare const ReactNativeWebView: { postMessage(text: string): void };

const host = startHost((event) => ReactNativeWebView.postMessage(JSON.stringify(event)));

// iOS fires messages on the window and Android on the document. Capturing hears each one once.
addEventListener('message', ({ data }) => host.send(JSON.parse(data)), { capture: true });
