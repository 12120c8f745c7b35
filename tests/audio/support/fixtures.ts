import { test as base, expect } from '@playwright/test';
import { launchOptions } from '../../support/browser.mjs';
import { loadWebView, WEB_VIEW_FLAG } from './web-view';

export const test = base.extend({
  launchOptions: [launchOptions(WEB_VIEW_FLAG), { scope: 'worker' }],

  host: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    const host = await loadWebView(page);
    await use(host);
    expect([...errors, ...host.all('crashed')]).toEqual([]);
  },
});

export { expect };
