import { expect, test } from '@playwright/test';
import { launchOptions } from '../support/browser.mjs';
import { twoKeys, NOTE_HZ, OUT_OF_KEY_DB } from './support/sessions';
import { sineDb, tone, wav } from './support/sound';
import { loadWebView, WEB_VIEW_FLAG } from './support/web-view';

const PLAY = { type: 'play' };
const LIVE = { type: 'live', enabled: true };
const KEYS = { type: 'lowLatency', enabled: true };
const SONG = wav(8000, tone(NOTE_HZ, -20, 120, 8000));

test.use({
  userAgent: 'Mozilla/5.0 (Linux; Android 15; wv) AppleWebKit/537.36 Chrome/140.0 Mobile',
  launchOptions: launchOptions(
    WEB_VIEW_FLAG,
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ),
});

/** Android's web view: no `devicechange`, and a context takes the rate of the route of its time. */
function imitateAndroid(deviceRate) {
  Object.assign(window, { deviceRate, devices: ['speaker', 'headset'], clockSpeed: 1 });
  navigator.mediaDevices.enumerateDevices = async () =>
    window.devices.map((deviceId) => ({ kind: 'audioinput', deviceId }));
  window.Audio = class extends Audio {
    constructor(url) {
      super(url);
      window.focusHolder = this;
    }
  };
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super({ sampleRate: window.deviceRate, ...options });
      Object.assign(this, { hint: options.latencyHint, routeRate: window.deviceRate });
    }
    // A steady clock, whatever the load on this machine, until a test slows it.
    get currentTime() {
      return (performance.now() / 1000) * window.clockSpeed;
    }
  };
}

async function start(page, deviceRate = 48_000) {
  await page.addInitScript(imitateAndroid, deviceRate);
  const host = await loadWebView(page, { platform: 'android' });
  await host.open(SONG);
  return host;
}

const expectHint = (page, hint) => expect.poll(() => page.evaluate('hostContext.hint')).toBe(hint);
const expectOutput = (host, db) =>
  expect.poll(async () => sineDb((await host.listen(0.2))[0])).toBeCloseTo(db, 0);

const INTERRUPTIONS = {
  Home: `Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'))`,
  'a call': 'focusHolder.pause()',
  'unplugged headphones': 'devices.pop()',
};

for (const [cause, script] of Object.entries(INTERRUPTIONS)) {
  for (const [sound, commands] of Object.entries({
    'a song': [PLAY],
    monitoring: [LIVE, { type: 'monitor', enabled: true }],
  })) {
    test(`the page itself stops ${sound} for ${cause}`, async ({ page }) => {
      const host = await start(page);
      for (const command of commands) await host.next('status', command);
      await expect
        .poll(() => page.evaluate('focusHolder.duration > 5 && focusHolder.currentTime > 0.3'))
        .toBe(true);
      expect(host.last('stopped')).toBeUndefined();

      await page.evaluate(script);
      await host.until(() => host.last('stopped')?.reason === 'interrupted');
      expect(host.last('status').status).toMatchObject({ input: 'file', playing: false });
      expect(await page.evaluate('focusHolder.paused && !window.hostStream?.active')).toBe(true);
    });
  }
}

test('headphones that are plugged in, and a quick pause and play, stop nothing', async ({
  page,
}) => {
  const host = await start(page);
  await host.next('status', PLAY);
  host.send({ type: 'pause' }, PLAY);
  await host.listen(0.3);
  await page.evaluate(`devices.push('usb')`);
  await host.listen(0.8);
  expect(host.last('stopped')).toBeUndefined();
});

test('keys get low latency, and the song goes on from its place with its EQ and timeline', async ({
  page,
}) => {
  const host = await start(page);
  host.setState(twoKeys());
  host.send({
    type: 'harmony',
    harmony: {
      timeline: [
        { atSec: 0, slot: 0 },
        { atSec: 30, slot: 1 },
      ],
      chords: [],
    },
  });
  host.send({ type: 'seek', positionSec: 40 }, PLAY);
  await expectOutput(host, -20 + OUT_OF_KEY_DB);
  await expectHint(page, 'playback');

  const seen = host.all('frame').length;
  host.send(KEYS);
  await expectHint(page, 'interactive');
  await expectOutput(host, -20 + OUT_OF_KEY_DB);
  const positions = host
    .all('frame')
    .slice(seen)
    .map((frame) => frame.positionSec);
  expect(Math.min(...positions)).toBeGreaterThan(40);
  expect(host.all('status')).toHaveLength(1);

  host.send({ ...KEYS, enabled: false }, { type: 'pause' }, PLAY);
  await expectHint(page, 'playback');
  await expectOutput(host, -20 + OUT_OF_KEY_DB);
});

test('live input has low latency until it drops out, and then goes on without', async ({
  page,
}) => {
  const host = await start(page);
  await host.next('status', LIVE);
  await host.next('status', { type: 'monitor', enabled: true });
  await expectHint(page, 'interactive');

  await page.evaluate('clockSpeed = 0.9');
  await expectHint(page, 'playback');
  const from = host.output[0].length;
  await host.until(() => host.output[0].slice(from).some((sample) => Math.abs(sample) > 0.01));

  await host.next('status', { type: 'live', enabled: false });
  await host.next('status', LIVE);
  await host.listen(0.2);
  await expectHint(page, 'playback');
});

test('a start during a Bluetooth call keeps neither its rate nor its route', async ({ page }) => {
  const host = await start(page, 16_000);
  expect(host.sampleRate).toBe(48_000);
  await page.evaluate('deviceRate = 44100');
  host.send(PLAY);
  await expectOutput(host, -20);
  expect(await page.evaluate('[hostContext.routeRate, hostContext.sampleRate]')).toEqual([
    44_100, 48_000,
  ]);
});
