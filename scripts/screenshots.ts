// Pictures of the built web app for the docs: `corepack pnpm screenshots`.
// SONG names the audio file that they show, and SCENE picks scenes by a pattern.
// FFmpeg takes each down to 256 colours.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { chromium } from '@playwright/test';
import { defaultDynamics, formatClock } from '../packages/core/src';
import { stateWith } from '../packages/core/src/testing/states';
import { driveApp } from '../tests/support/app';
import { launchOptions } from '../tests/support/browser.mjs';
import { readGraph } from '../tests/support/graph';
import { openPanel } from '../tests/support/panels';
import { drivePlayer } from '../tests/support/player';
import { serve } from '../tests/support/serve';
import { testData } from '../tests/support/test-data';
import { centre, offset } from '../tests/support/touch';
import * as recipes from './recipes';

const { SONG = testData('songs', 'on-the-run.opus'), SCENE = '' } = process.env;
const song = { name: basename(SONG), mimeType: '', buffer: readFileSync(SONG) };
const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

function mixWith(harmonic) {
  const dynamics = { ...defaultDynamics(), thresholdDb: -42, ratio: 2, rangeDb: 3 };
  const state = stateWith([
    { type: 'harmonicBell', freqHz: 587.33, inKeyGainDb: 7, outKeyGainDb: -4, q: 0.5, ...harmonic },
    { type: 'lowCut', freqHz: 32, q: 0.71 },
    { freqHz: 98, gainDb: 3, q: 1.2 },
    { freqHz: 3400, gainDb: -1.5, q: 2, dynamics },
    { type: 'magicHighShelf', freqHz: 9000, gainDb: 3.5, q: 0.71 },
  ]);
  Object.assign(state.master, { autoGain: true, outputGainDb: -1.2 });
  return state;
}

async function showKeyPanel({ app, open, picture }) {
  await open(song);
  await app.touch.tap(await centre(app.node(0)));
  await openPanel(app, 'Key');
  await picture({ atSec: 40 });
}

/** Leaves the finger on the tooth, so that the read-out shows. */
async function pullTooth({ app, page, open, picture }) {
  const graph = readGraph(page, app);
  await open(song);
  await app.touch.tap(await centre(app.node(0)));
  await graph.zoom();
  await page.getByTestId('tooth-tips').waitFor({ state: 'attached' });
  const [box, tips] = [await graph.box(), await graph.path('tooth-tips')];
  const tip = offset(box, tips[3].x + 3, tips[3].y);
  async function pose() {
    await app.touch.down(tip);
    await app.touch.move(offset(tip, 0, -50));
  }
  await picture({ atSec: 40, pose });
}

const SCENES = {
  tablet: {
    viewport: TABLET,
    state: mixWith({ follows: 'chords', offChordGainDb: 2.5 }),
    perform: showKeyPanel,
  },
  'tablet-zoomed': { viewport: TABLET, theme: 'light', state: mixWith({}), perform: pullTooth },
  'phone-zoomed': { state: mixWith({}), perform: pullTooth },
  'recipe-harmony': { perform: recipes.harmony },
  'recipe-bass': { theme: 'light', perform: recipes.bass },
  'recipe-voice': { perform: recipes.voice },
  'recipe-match': { theme: 'light', perform: recipes.match },
  'recipe-drums': { graphRangeDb: 24, perform: recipes.drums },
};

function save(png, path) {
  const palette =
    'split[a][b];[a]palettegen=reserve_transparent=0[p];[b][p]paletteuse=dither=bayer:bayer_scale=4';
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', '-', '-vf', palette, path], { input: png });
}

async function shoot(name, { viewport = PHONE, theme = 'dark', graphRangeDb = 12, ...scene }) {
  const page = await browser.newPage({ viewport, hasTouch: true, deviceScaleFactor: 2 });
  page.setDefaultTimeout(90_000);
  const app = await driveApp(page, server.url);
  const player = drivePlayer(page, app);
  const play = async () => (await app.button('Play').isVisible()) && app.button('Play').tap();

  /** Opens a file, waits for its analysis, and plays it. */
  async function open(file) {
    await player.pick(file);
    await player.name.getByText(file.name).waitFor();
    await app.button(/^Key: .*(· detected|unsure|no key found)$/).waitFor();
    await play();
  }

  /** Takes the picture as playback reaches a whole second, once the messages have gone. */
  async function picture({ atSec, pose }) {
    await player.toast(/./).first().waitFor({ state: 'hidden' });
    await player.seek((atSec - 3) / +(await player.seekBar.getAttribute('aria-valuemax')));
    await play();
    await pose?.();
    const shows = ([clock, text]) => clock.textContent.startsWith(text);
    await page.waitForFunction(shows, [await player.clock.elementHandle(), formatClock(atSec)]);
    save(await page.screenshot(), `docs/images/${name}.png`);
  }

  const settings = { theme, graphRangeDb, meterRelease: 'medium', phoneZoomDefault: false };
  await player.start({ settings, ...(scene.state && { state: scene.state }) });
  await scene.perform({ page, app, song, open, picture });
  await page.close();
}

const server = await serve();
const browser = await chromium.launch(launchOptions());
for (const [name, scene] of Object.entries(SCENES)) if (name.match(SCENE)) await shoot(name, scene);
await browser.close();
server.close();
