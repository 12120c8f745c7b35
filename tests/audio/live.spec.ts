import { writeFileSync } from 'node:fs';
import { chromium, expect, test } from '@playwright/test';
import { renderDemoLoop } from '../../packages/audio/src/demo';
import { spectrumBinAt } from '../../packages/core/src';
import { launchOptions } from '../support/browser.mjs';
import { peakDb, sineDb, tone, wav, withBands } from './support/sound';
import { loadWebView, WEB_VIEW_FLAG } from './support/web-view';

const LIVE = { type: 'live', enabled: true };
const MONITOR = { type: 'monitor', enabled: true };
const SINE = wav(48_000, tone(1000, -20, 10, 48_000));

let browser;
test.afterEach(() => browser?.close());

/** A browser whose microphone plays a file in a loop. */
async function withMicrophone(file, answer = '') {
  const path = test.info().outputPath('microphone.wav');
  writeFileSync(path, file);
  browser = await chromium.launch(
    launchOptions(
      WEB_VIEW_FLAG,
      '--use-fake-device-for-media-stream',
      `--use-fake-ui-for-media-stream${answer}`,
      `--use-file-for-fake-audio-capture=${path}`,
    ),
  );
  const page = await browser.newPage();
  return { page, host: await loadWebView(page) };
}

const expectOutput = (host, db) =>
  expect.poll(async () => sineDb((await host.listen(0.2))[0])).toBeCloseTo(db, 0);

test('live input starts muted with its spectrum, and is processed when monitored', async () => {
  const { host, page } = await withMicrophone(SINE);
  host.setState(withBands({ freqHz: 1000, gainDb: 6 }));
  expect((await host.next('status', LIVE)).status).toEqual({
    input: 'live',
    playing: false,
    monitoring: false,
  });
  await host.until(
    () => host.last('spectrum')?.spectrum.after[Math.round(spectrumBinAt(1000))] > -15,
  );
  expect(peakDb(host.output[0])).toBe(-Infinity);

  host.send(MONITOR);
  await expectOutput(host, -14);

  await host.next('status', { type: 'live', enabled: false });
  expect(await page.evaluate('hostStream.active')).toBe(false);
  expect((await host.next('status', LIVE)).status.monitoring).toBe(false);
  await host.listen(0.5);
  expect(peakDb((await host.listen(0.5))[0])).toBe(-Infinity);
});

test('live input pauses the file, and play ends live input with none of it heard', async () => {
  const { host } = await withMicrophone(SINE);
  await host.open(wav(8000, tone(300, -50, 60, 8000)));
  await host.next('status', { type: 'play' });
  await expectOutput(host, -50);
  await host.next('status', LIVE);
  await host.until(() => host.last('frame').meters.input.peakDb[0] > -21);
  expect((await host.next('status', { type: 'play' })).status.input).toBe('file');
  await expectOutput(host, -50);
  expect(peakDb(host.output[0])).toBeLessThan(-48);
});

test('Detect hears live input while it is muted', async () => {
  const { host } = await withMicrophone(wav(48_000, ...renderDemoLoop(48_000)));
  await host.next('status', LIVE);
  const { detection } = await host.job({ type: 'detect' });
  expect(detection).toMatchObject({ state: 'done', root: 9, mode: 'minor' });
  expect(peakDb(host.output[0])).toBe(-Infinity);
});

test('Detect gives up on a silent microphone', async () => {
  const { host } = await withMicrophone(wav(48_000, new Float64Array(48_000)));
  await host.next('status', LIVE);
  expect((await host.job({ type: 'detect' })).detection.state).toBe('failed');
});

test('a microphone that goes away stops live input and its Detect', async () => {
  const { host, page } = await withMicrophone(SINE);
  await host.next('status', LIVE);
  const job = host.job({ type: 'detect' });
  await host.until(() => host.last('progress'));
  await page.evaluate(`hostStream.getTracks()[0].dispatchEvent(new Event('ended'))`);
  expect((await job).code).toBe('cancelled');
  await host.until(() => host.last('stopped')?.reason === 'microphoneLost');

  await host.next('status', LIVE);
  host.send(MONITOR);
  await expectOutput(host, -20);
});

test('a refusal is told from no microphone, and a file still plays', async () => {
  const { host, page } = await withMicrophone(SINE, '=deny');
  expect((await host.next('liveFailed', LIVE)).code).toBe('denied');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'));
  });
  expect((await host.next('liveFailed', LIVE)).code).toBe('noMicrophone');

  await host.open(SINE);
  host.send({ type: 'play' });
  await expectOutput(host, -20);
});

test('auto gain settles on live input, and the file keeps its own', async () => {
  const { host } = await withMicrophone(SINE);
  const state = withBands({ freqHz: 1000, gainDb: 6, q: 4 });
  const gainDb = () => host.last('effect')?.effect?.autoGainDb;
  await host.open(wav(48_000, tone(100, -20, 2, 48_000)));
  host.setState({ ...state, master: { ...state.master, autoGain: true } });
  await host.next('status', LIVE);
  host.send(MONITOR);
  await expect.poll(gainDb).toBeCloseTo(-6, 0);
  expect(host.last('analysed').input).toBe('live');
  await expectOutput(host, -20);

  host.send({ type: 'live', enabled: false });
  await expect.poll(gainDb).toBeCloseTo(0, 1);
});

test('a resonator with auto gain is not loud before the input is known', async () => {
  const { host } = await withMicrophone(wav(48_000, tone(440, -30, 10, 48_000)));
  const state = withBands({ type: 'harmonicResonator', freqHz: 440, q: 0.3, inKeyGainDb: 18 });
  host.setState({ ...state, master: { ...state.master, autoGain: true } });
  await host.next('status', LIVE);
  host.send(MONITOR);
  await host.until(() => host.last('effect')?.effect);
  await expectOutput(host, -30);
  // A sine on a peak is the worst case. With no gain it would start 18 dB up.
  expect(peakDb(host.output[0])).toBeLessThan(-30 + 7);
});
