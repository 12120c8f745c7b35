// Pictures of the built web app for the docs, in both themes: `corepack pnpm screenshots`.
// They show the demo loop, or the audio file that SONG names. SCENE picks scenes by a pattern.
import { chromium } from '@playwright/test';
import { buildScale, defaultDynamics } from '../packages/core/src';
import { stateWith } from '../packages/core/src/testing/states';
import { driveApp } from '../tests/support/app';
import { launchOptions } from '../tests/support/browser.mjs';
import { readGraph } from '../tests/support/graph';
import { openPanel } from '../tests/support/panels';
import { drivePlayer } from '../tests/support/player';
import { serve } from '../tests/support/serve';
import { setTool } from '../tests/support/tools';
import { centre, offset } from '../tests/support/touch';

const { SONG, SCENE = '' } = process.env;
const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };
const HARMONIC = 2;

const dynamics = { ...defaultDynamics(), thresholdDb: -42, ratio: 2, rangeDb: 3 };
const state = stateWith(
  [
    { type: 'lowCut', freqHz: 32, q: 0.71 },
    { freqHz: 98, gainDb: 3, q: 1.2 },
    { type: 'harmonicBell', freqHz: 587.33, inKeyGainDb: 7, outKeyGainDb: -4, q: 0.7 },
    { freqHz: 3400, gainDb: -1.5, q: 2, dynamics },
    { type: 'magicHighShelf', freqHz: 9000, gainDb: 3.5, q: 0.71 },
  ],
  buildScale(9, 'minor'),
);
state.master.autoGain = true;

/** Leaves a finger on a point after pulling it up, so that the read-out shows. */
async function pull({ app }, point, points) {
  await app.touch.down(point);
  await app.touch.move(offset(point, 0, -points));
}

/** The tip of an in-key tooth, a few notes under the harmonic band. */
async function toothTip({ page, graph }) {
  await page.getByTestId('tooth-tips').waitFor({ state: 'attached' });
  const [box, tips] = [await graph.box(), await graph.path('tooth-tips')];
  return offset(box, tips[3].x + 3, tips[3].y);
}

/** The size, the theme, and what to do once the harmonic band is selected and the song plays. */
const SCENES = {
  tablet: [TABLET, 'dark', ({ app }) => openPanel(app, 'Key')],
  'tablet-light': [TABLET, 'light', ({ app }) => setTool(app, 'Spectrum: Whole song')],
  'tablet-zoomed': [
    TABLET,
    'light',
    async (scene) => {
      await scene.graph.zoom();
      await pull(scene, await toothTip(scene), 70);
    },
  ],
  phone: [PHONE, 'dark', () => undefined],
  'phone-light': [
    PHONE,
    'light',
    async (scene) => pull(scene, await scene.graph.node(HARMONIC), 12),
  ],
  'phone-band': [PHONE, 'light', ({ app }) => openPanel(app, 'Band')],
  'phone-zoomed': [
    PHONE,
    'dark',
    async (scene) => {
      await scene.graph.zoom();
      await pull(scene, await toothTip(scene), 70);
    },
  ],
  'phone-landscape': [{ width: 844, height: 390 }, 'dark', () => undefined],
};

const server = await serve();
const browser = await chromium.launch(launchOptions());
for (const [name, [viewport, theme, arrange]] of Object.entries(SCENES)) {
  if (!name.match(SCENE)) continue;
  const page = await browser.newPage({ viewport, hasTouch: true, deviceScaleFactor: 2 });
  const app = await driveApp(page, server.url);
  const player = drivePlayer(page, app);
  const settings = { theme, graphRangeDb: 12, meterRelease: 'medium', phoneZoomDefault: false };
  await player.start({ state, settings });
  if (SONG) {
    await player.open(SONG);
    await player.toast(/key/i).waitFor();
  }
  await player.seek(0.3);
  if (await app.button('Play').isVisible()) await app.button('Play').tap();
  await player.toast(/./).first().waitFor({ state: 'hidden' });
  await app.touch.tap(await centre(app.node(HARMONIC)));
  await page.getByTestId('in-key-share').waitFor();
  await arrange({ page, app, graph: readGraph(page, app) });
  await page.waitForTimeout(1500);
  await page.screenshot({ path: `docs/images/${name}.png` });
  await page.close();
}
await browser.close();
server.close();
