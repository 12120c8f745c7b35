import { test as base, expect } from '@playwright/test';
import { driveApp } from './app';
import { readGraph } from './graph';
import { listen } from './listen';
import { drivePlayer } from './player';
import { serve } from './serve';

export { expect };
export { UNTOUCHED } from './app';
export { stateWith } from '../../packages/core/src/testing/states';

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const { url, close } = await serve();
      await use(url);
      close();
    },
    { scope: 'worker' },
  ],

  /** Without the audio host, which a test of touches alone doesn't need, a page costs half as much. */
  withAudio: [true, { option: true }],

  /** Every test also proves that nothing threw, and that no other origin was asked for anything. */
  app: async ({ page, appUrl, withAudio }, use) => {
    if (!withAudio) await page.route('**/host-*.js', () => {});
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => {
      const url = request.url();
      if (/^(https?|wss?):/.test(url) && !url.startsWith(appUrl)) problems.push(url);
    });
    await use(await driveApp(page, appUrl));
    expect(problems).toEqual([]);
  },

  graph: ({ page, app }, use) => use(readGraph(page, app)),
  player: ({ page, app }, use) => use(drivePlayer(page, app)),
  ear: async ({ page }, use) => use(await listen(page)),
});
