import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  `${process.env.PROGRAMFILES}\\Google\\Chrome\\Application\\chrome.exe`,
];

export const findHeadlessShell = () => which.sync('chromium-headless-shell', { nothrow: true });

export const findBrowser = () =>
  process.env.CHROME_PATH ??
  ON_PATH.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
  [...INSTALLED, chromium.executablePath()].find((path) => existsSync(path)) ??
  findHeadlessShell() ??
  undefined;

export const launchOptions = (...args) => ({
  executablePath: findBrowser(),
  args: ['--disable-quic', '--disable-background-networking', ...args],
});
