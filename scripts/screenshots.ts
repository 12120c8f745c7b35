// Pictures of the built web app for the docs. Run `corepack pnpm screenshots`.
import { chromium } from '@playwright/test';
import { buildScale } from '../packages/core/src';
import { stateWith } from '../packages/core/src/testing/states';
import { driveApp } from '../tests/support/app';
import { launchOptions } from '../tests/support/browser.mjs';
import { serve } from '../tests/support/serve';
import { centre, offset } from '../tests/support/touch';
import { openPanel } from '../tests/support/panels';

const state = stateWith(
  [
    { type: 'lowCut', freqHz: 34, q: 0.71 },
    { freqHz: 110, gainDb: 4, q: 1.4 },
    { type: 'harmonicBell', freqHz: 659.26, inKeyGainDb: 8, outKeyGainDb: -6, q: 0.8 },
    { freqHz: 3500, gainDb: -5, q: 2.5 },
    { type: 'magicHighShelf', freqHz: 9000, gainDb: 4, q: 0.71 },
  ],
  buildScale(9, 'minor'),
);

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

const press = async (app, ...names) => {
  for (const name of names) await app.button(name).tap();
};

/** Leaves a finger on the harmonic band, so that the readout shows. */
async function grab(app) {
  const node = await centre(app.node(2));
  await app.touch.down(node);
  await app.touch.move(offset(node, 0, -12));
}

const SCENES = {
  tablet: [
    TABLET,
    'dark',
    (app) =>
      openPanel(app, 'Key')
        .then(() => press(app, 'Band'))
        .then(() => grab(app)),
  ],
  'tablet-zoomed': [TABLET, 'light', (app) => press(app, 'Zoom', 'Spectrum: Frozen')],
  phone: [PHONE, 'dark', () => undefined],
  'phone-band': [PHONE, 'dark', (app) => press(app, 'Band')],
  'phone-zoomed': [
    PHONE,
    'dark',
    async (app) => {
      await press(app, 'Zoom');
      await app.touch.hold();
      await grab(app);
    },
  ],
  'phone-landscape': [{ width: 844, height: 390 }, 'dark', (app) => openPanel(app, 'Key')],
};

const server = await serve();
const browser = await chromium.launch(launchOptions());
for (const [name, [viewport, theme, arrange]] of Object.entries(SCENES)) {
  const page = await browser.newPage({ viewport, hasTouch: true, deviceScaleFactor: 2 });
  const app = await driveApp(page, server.url);
  const settings = { theme, graphRangeDb: 12, meterRelease: 'medium', phoneZoomDefault: false };
  await app.open({ state, settings });
  await press(app, 'Play');
  await app.touch.tap(await centre(app.node(2)));
  await page.waitForTimeout(3000);
  await arrange(app);
  await page.waitForTimeout(600);
  await page.screenshot({ path: `docs/images/${name}.png` });
  await page.close();
}
await browser.close();
server.close();
