import { spectrumBinAt, SPECTRUM_FLOOR_DB } from '../../packages/core/src';
import { expect, test } from './support/fixtures';
import {
  clickDb,
  differenceDb,
  noise,
  peakDb,
  sineDb,
  tone,
  wav,
  withBands,
} from './support/sound';
import { loadWebView } from './support/web-view';

const PLAY = { type: 'play' };
const PAUSE = { type: 'pause' };
const LOOP = { type: 'loop', enabled: true };
const seek = (positionSec) => ({ type: 'seek', positionSec });

/** After one turn the worklet holds the whole loop, and no longer waits for a slow worker. */
const firstTurn = (host) =>
  host.until(() =>
    host.all('frame').some(({ positionSec }, i, all) => positionSec < all[i - 1]?.positionSec),
  );

for (const platform of ['ios', 'android']) {
  test(`the inline page plays and processes a file, driven by strings as on ${platform}`, async ({
    page,
  }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    const host = await loadWebView(page, { platform });
    const { track } = await host.open(wav(44_100, tone(1000, -20, 6, 44_100)));
    expect(track).toMatchObject({ durationSec: 6, sampleRate: 44_100, channels: 1 });

    host.send(LOOP, PLAY);
    await host.until(() => host.last('frame')?.positionSec > 0.5);
    for (const side of await host.listen(0.2)) expect(sineDb(side)).toBeCloseTo(-20, 1);

    host.setState(withBands({ freqHz: 1000, gainDb: 9 }));
    await expect.poll(async () => sineDb((await host.listen(0.2))[0])).toBeCloseTo(-11, 1);
    expect(requests.filter((url) => !url.startsWith('blob:'))).toEqual(['https://localhost/']);
  });
}

test('plays every sample once, then stops and returns to the start', async ({ host }) => {
  const sides = [noise(1.01, host.sampleRate, 1), noise(1.01, host.sampleRate, 2)];
  await host.open(wav(host.sampleRate, ...sides));
  const heard = await host.playThrough();
  sides.forEach((side, i) => expect(differenceDb(side, heard[i])).toBeLessThan(-140));
  expect(peakDb(heard[0].slice(sides[0].length))).toBe(-Infinity);
  expect(host.last('stopped').reason).toBe('ended');
  expect(host.last('status').status.playing).toBe(false);
  expect(host.last('frame').positionSec).toBe(0);
});

for (const rate of [44_100, 48_000, 8000]) {
  test(`a loop at ${rate} Hz has no gap and no click`, async ({ host }) => {
    await host.open(wav(rate, tone(100, -20, 0.53, rate)));
    await host.next('frame', LOOP, PLAY);
    await firstTurn(host);
    const [heard] = await host.listen(2);
    expect(sineDb(heard)).toBeCloseTo(-20, 1);
    expect(clickDb(heard)).toBeLessThan(-100);
  });
}

test('a loop region turns in mid-cycle with no click', async ({ host }) => {
  await host.open(wav(44_100, tone(100, -20, 30, 44_100)));
  host.send({ ...LOOP, region: { startSec: 20, endSec: 20.4025 } }, seek(20), PLAY);
  await firstTurn(host);
  const [heard] = await host.listen(2);
  expect(sineDb(heard)).toBeCloseTo(-20, 0);
  expect(clickDb(heard)).toBeLessThan(-100);
  expect(host.last('frame').positionSec).toBeLessThan(20.4025);
});

test('pause, play, seek and a new track make no click', async ({ host }) => {
  const file = wav(48_000, tone(100, -20, 30, 48_000));
  await host.open(file);
  host.send(seek(1.0003));
  for (const command of [PLAY, PAUSE, PLAY, seek(20.0031), seek(3.3337), PAUSE, PLAY]) {
    host.send(command);
    await host.listen(0.25);
  }
  await host.open(file);
  await host.listen(0.25);
  expect(peakDb(host.output[0])).toBeCloseTo(-20, 1);
  expect(clickDb(host.output[0])).toBeLessThan(-90);
});

test('a seek is reported at once while paused, and playback goes on from there', async ({
  host,
}) => {
  const rate = host.sampleRate;
  await host.open(wav(rate, tone(500, -40, 30, rate).fill(0, 0, 20 * rate)));
  await host.until(() => host.last('frame'));
  expect((await host.next('frame', seek(1000))).positionSec).toBeCloseTo(30, 2);
  expect((await host.next('frame', seek(20))).positionSec).toBe(20);
  host.send(PLAY);
  await host.until(() => host.last('frame').positionSec > 20.3);
  expect(sineDb((await host.listen(0.2))[0])).toBeCloseTo(-40, 1);
});

test('frames come 30 times a second with meters and spectrum, and stop in silence', async ({
  host,
  page,
}) => {
  await host.open(wav(48_000, tone(1000, -20, 3, 48_000)));
  host.setState(withBands({ freqHz: 1000, gainDb: -12 }));
  await host.next('stopped', PLAY);

  const within = host.all('frame').filter(({ positionSec }) => positionSec > 1 && positionSec <= 2);
  expect(within.length).toBeGreaterThanOrEqual(30);
  expect(within[0].meters.input.peakDb[0]).toBeCloseTo(-20, 1);
  expect(within[0].meters.output.peakDb[1]).toBeCloseTo(-32, 1);

  await expect.poll(() => page.evaluate('hostContext.state')).toBe('suspended');
  await host.until(() => Math.max(...host.last('spectrum').spectrum.before) === SPECTRUM_FLOOR_DB);
  expect(host.last('frame').meters.output.rmsDb[0]).toBeLessThan(-90);
  await host.until(() => host.all('spectrum').length >= 3 * 30);
  const bin = Math.round(spectrumBinAt(1000));
  const { before, after } = host
    .all('spectrum')
    .filter(({ spectrum }) => spectrum.before[bin] > -21)[30].spectrum;
  expect(before[bin]).toBeCloseTo(-20, 0);
  expect(after[bin]).toBeCloseTo(-32, 0);

  expect(sineDb((await host.playThrough())[0].slice(4800, 52_800))).toBeCloseTo(-32, 1);
});

test('an interruption stops playback cleanly, and it starts again where it was', async ({
  host,
  page,
}) => {
  await host.open(wav(48_000, tone(1000, -20, 30, 48_000)));
  host.setState(withBands({ freqHz: 1000, gainDb: 6 }));
  host.send(PLAY);
  await host.until(() => host.last('frame')?.positionSec > 1);
  await page.evaluate('hostContext.suspend()');
  await host.until(() => host.last('stopped'));
  expect(host.last('stopped').reason).toBe('interrupted');
  expect(host.last('status').status.playing).toBe(false);

  const stoppedAt = host.last('frame').positionSec;
  expect(stoppedAt).toBeGreaterThan(1);
  host.send(PLAY);
  await host.until(() => host.last('frame').positionSec > stoppedAt + 0.5);
  expect(sineDb((await host.listen(0.2))[0])).toBeCloseTo(-14, 1);
});

test('a device that will not start asks for a new host', async ({ page }) => {
  // Not the fixture's host, which must never crash.
  const host = await loadWebView(page);
  await host.open(wav(8000, tone(100, -20, 1, 8000)));
  await page.evaluate('void (hostContext.resume = () => new Promise(() => {}))');
  expect((await host.next('crashed', PLAY)).detail).toContain('suspended');
});

test('says so when there is no Web Audio', async ({ page }) => {
  await page.addInitScript('delete window.AudioContext; delete window.AudioWorkletNode;');
  expect((await loadWebView(page)).events).toEqual([{ type: 'unavailable' }]);
});
