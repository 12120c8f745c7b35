import { AUDIO_PAGE_HTML } from '../../../packages/audio/dist/page.js';
import { PAGE_BASE_URL } from '../../../packages/audio/src/messages';
import { bridgeScript } from './bridge';
import { Driver } from './driver';

/** A web view is set up to play without a tap. */
export const WEB_VIEW_FLAG = '--autoplay-policy=no-user-gesture-required';

/** Loads the phones' audio page in Chromium as the web view does, and returns its driver. */
export async function loadWebView(page, { platform = 'ios', record = true } = {}) {
  const target = platform === 'ios' ? 'window' : 'document';
  let posted = Promise.resolve();
  const driver = new Driver((text) => {
    const script = `${target}.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(text)} }))`;
    posted = posted
      .then(() => page.evaluate(script))
      .catch((error) => page.isClosed() || console.warn(error.message));
  });
  await page.exposeFunction('toApp', (text) => driver.receive(text));
  await page.addInitScript(bridgeScript(record));
  await page.route('**/*', (route) =>
    route.request().url() === PAGE_BASE_URL
      ? route.fulfill({ contentType: 'text/html', body: AUDIO_PAGE_HTML })
      : route.abort(),
  );
  await page.goto(PAGE_BASE_URL);
  await driver.until(() => driver.events.length > 0);
  return driver;
}
