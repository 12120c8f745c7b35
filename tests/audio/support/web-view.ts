import { AUDIO_PAGE_HTML } from '../../../packages/audio/dist/page.js';
import { PAGE_BASE_URL } from '../../../packages/audio/src/messages';
import { bridgeScript } from './bridge';
import { Driver } from './driver';

/** A web view is set up to play without a tap. */
export const WEB_VIEW_FLAG = '--autoplay-policy=no-user-gesture-required';

/** Makes a Chromium page act as the web view. `load` starts a new audio page in it. */
export async function connectWebView(page, onText, { platform = 'ios', record = true } = {}) {
  const target = platform === 'ios' ? 'window' : 'document';
  let posted = Promise.resolve();
  function post(text) {
    const script = `${target}.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(text)} }))`;
    posted = posted
      .then(() => page.evaluate(script))
      .catch((error) => page.isClosed() || console.warn(error.message));
  }
  await page.exposeFunction('toApp', onText);
  await page.addInitScript(bridgeScript(record));
  await page.route('**/*', (route) =>
    route.request().url() === PAGE_BASE_URL
      ? route.fulfill({ contentType: 'text/html', body: AUDIO_PAGE_HTML })
      : route.abort(),
  );
  return { post, load: () => page.goto(PAGE_BASE_URL) };
}

/** Loads the phones' audio page in Chromium as the web view does, and returns its driver. */
export async function loadWebView(page, options?) {
  const view = await connectWebView(page, (text) => driver.receive(text), options);
  const driver = new Driver(view.post);
  await view.load();
  await driver.until(() => driver.events.length > 0);
  return driver;
}
