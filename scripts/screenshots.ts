// Pictures of the built web app for the docs, in both themes: `corepack pnpm screenshots`.
// They show the demo loop, or the audio file that SONG names. SCENE picks scenes by a pattern.
// FFmpeg takes each down to 256 colours.
import { execFileSync } from 'node:child_process';
import { chromium } from '@playwright/test';
import { buildScale, defaultDynamics, isHarmonic, tuneResonator } from '../packages/core/src';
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
const resonator = stateWith(
  [{ type: 'harmonicResonator', freqHz: 600, q: 0.25, ...tuneResonator(600, 1.2) }],
  buildScale(9, 'minor'),
);
for (const { master } of [state, resonator])
  Object.assign(master, { autoGain: true, outputGainDb: -1.2 });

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

async function pullTooth(scene) {
  await scene.graph.zoom();
  await pull(scene, await toothTip(scene), 50);
}

async function holdChord({ app, page }) {
  await openPanel(app, 'Keys');
  await app.touch.down(await centre(page.getByRole('button', { name: /minor chord/ }).last()));
}

/** `arrange` runs once the harmonic band is selected and the song plays. */
const SCENES = {
  tablet: { viewport: TABLET, theme: 'dark', arrange: ({ app }) => openPanel(app, 'Key') },
  'tablet-zoomed': { viewport: TABLET, theme: 'light', arrange: pullTooth },
  phone: { viewport: PHONE, theme: 'dark' },
  'phone-zoomed': { viewport: PHONE, theme: 'dark', arrange: pullTooth },
  'phone-song': {
    viewport: PHONE,
    theme: 'light',
    arrange: ({ app }) => setTool(app, 'Spectrum: Whole song'),
  },
  'phone-band': { viewport: PHONE, theme: 'light', arrange: ({ app }) => openPanel(app, 'Band') },
  'phone-keys': {
    viewport: PHONE,
    theme: 'dark',
    eq: resonator,
    graphRangeDb: 24,
    arrange: holdChord,
  },
  'phone-landscape': { viewport: { width: 844, height: 390 }, theme: 'dark' },
};

function save(png, path) {
  const palette =
    'split[a][b];[a]palettegen=reserve_transparent=0[p];[b][p]paletteuse=dither=bayer:bayer_scale=4';
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', '-', '-vf', palette, path], { input: png });
}

const server = await serve();
const browser = await chromium.launch(launchOptions());
for (const [name, scene] of Object.entries(SCENES)) {
  if (!name.match(SCENE)) continue;
  const { viewport, theme, eq = state, graphRangeDb = 12, arrange } = scene;
  const page = await browser.newPage({ viewport, hasTouch: true, deviceScaleFactor: 2 });
  const app = await driveApp(page, server.url);
  const player = drivePlayer(page, app);
  const settings = { theme, graphRangeDb, meterRelease: 'medium', phoneZoomDefault: false };
  await player.start({ state: eq, settings });
  if (SONG) {
    await player.open(SONG);
    await player.toast(/key/i).waitFor();
  }
  await player.toast(/./).first().waitFor({ state: 'hidden' });
  await player.seek(0.3);
  if (await app.button('Play').isVisible()) await app.button('Play').tap();
  const harmonic = eq.bands.find(({ type }) => isHarmonic(type));
  await app.touch.tap(await centre(app.node(harmonic.index)));
  await page.getByTestId('in-key-share').waitFor();
  await arrange?.({ page, app, graph: readGraph(page, app) });
  await page.waitForTimeout(1500);
  save(await page.screenshot(), `docs/images/${name}.png`);
  await page.close();
}
await browser.close();
server.close();
