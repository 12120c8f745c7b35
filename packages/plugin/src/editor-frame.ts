import { keepFitted, PREFERRED_PX, SMALLEST_PX } from './fit-frame';
import type { Instance } from './instance';

const STYLE = `display:block;border:0;width:${PREFERRED_PX.width}px;height:${PREFERRED_PX.height}px;min-width:${SMALLEST_PX.width}px;min-height:${SMALLEST_PX.height}px`;

/** Gives the host the keys that the editor has no use for, such as Space for its transport. */
function passKeysOn(frame: HTMLIFrameElement, page: Window) {
  const passOn = (event: KeyboardEvent) => {
    const target = event.target as Element;
    const pressesControl =
      target.closest('[tabindex], button') && [' ', 'Enter'].includes(event.key);
    if (event.defaultPrevented || pressesControl || target.closest('input, [aria-modal]')) return;
    if (!frame.dispatchEvent(new KeyboardEvent(event.type, event))) event.preventDefault();
  };
  page.addEventListener('keydown', passOn);
  page.addEventListener('keyup', passOn);
}

/** The editor in a frame, which keeps its stores and styles from the host and other instances. */
export function createEditorFrame(html: string, title: string, instance: Instance): HTMLElement {
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html });
  frame.style.cssText = STYLE;
  // It loads again each time that the host moves it in the document.
  frame.onload = () => {
    const page = frame.contentWindow as Window;
    const { port1, port2 } = new MessageChannel();
    page.addEventListener('pagehide', instance.openEditor(port1));
    page.addEventListener('pagehide', keepFitted(frame));
    page.postMessage('connect', '*', [port2]);
    passKeysOn(frame, page);
  };
  return frame;
}
