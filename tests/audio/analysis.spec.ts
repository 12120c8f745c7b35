import { measureLoudness } from '../../packages/core/src';
import { atLevel, join, piece, RATE } from '../../packages/core/src/analysis/key/testing/sounds';
import { expect, test } from './support/fixtures';
import { DUCKING_BAND, twoKeys } from './support/sessions';
import { peakDb, readWav, sineDb, tone, wav, withBands } from './support/sound';

const withAutoGain = (state) => ({ ...state, master: { ...state.master, autoGain: true } });
const lufs = (samples) => measureLoudness([Float32Array.from(samples)], RATE).integratedLufs;

test('a track is analysed unasked, and each state is measured on it', async ({ host }) => {
  await host.openDemo();
  await host.until(() => host.last('effect')?.effect);
  const { input, summary } = host.last('analysed');
  expect([input, summary.sections]).toMatchObject(['file', [{ root: 9, mode: 'minor' }]]);
  expect(JSON.stringify(summary).length).toBeLessThan(15_000);

  const { effect } = await host.next('effect', { type: 'state', state: twoKeys(), seenSerial: 0 });
  expect(effect.autoGainDb).toBeLessThan(-0.5);
  expect(effect.inKey.after).toBeGreaterThan(effect.inKey.before);
});

test('opening another track mid-analysis leaves no result and no worker', async ({
  host,
  page,
}) => {
  await host.open(wav(RATE, piece(2, 'major', 60)));
  await host.open(wav(RATE, piece(10, 'major', 1)));
  const opened = host.events.indexOf(host.last('opened'));
  await host.until(() => host.last('analysed')?.summary.durationSec === 8);
  // The stream worker, and the one that keeps the new analysis.
  await expect.poll(() => page.workers().length).toBe(2);
  expect(host.events.slice(opened).filter(({ type }) => type === 'analysed')).toHaveLength(1);
});

test('an export that starts before the analysis ends has the auto gain', async ({ host }) => {
  const song = atLevel(join(piece(0, 'major', 2), piece(0, 'minor', 2)), -26);
  host.setState(withAutoGain(twoKeys()));
  await host.open(wav(RATE, song));
  host.send({ type: 'harmony', harmony: { timeline: [{ atSec: 16, slot: 1 }], chords: [] } });
  const [exported] = readWav(await host.export()).channels;
  expect(host.last('effect').effect.autoGainDb).toBeLessThan(-2);
  expect(Math.abs(lufs(exported) - lufs(song))).toBeLessThan(0.1);
});

test('auto gain holds the level through a jump between curves', async ({ host }) => {
  const bell = (gainDb) => withAutoGain(withBands({ freqHz: 1000, gainDb, q: 0.5 }));
  await host.open(wav(48_000, tone(1000, -30, 30, 48_000)));
  host.setState(bell(-18));
  await host.until(() => host.last('effect')?.effect?.autoGainDb > 17);
  host.send({ type: 'play' });
  await expect.poll(async () => sineDb((await host.listen(0.2))[0])).toBeCloseTo(-30, 0);

  host.setState(bell(12));
  const [across] = await host.listen(1);
  expect(peakDb(across)).toBeLessThan(-24);
  expect(sineDb((await host.listen(0.2))[0])).toBeCloseTo(-30, 0);
});

test('auto gain hears the sidechain, in playback and in the export', async ({ host }) => {
  const song = tone(1000, -40, 6, RATE);
  await host.open(wav(RATE, song));
  host.setState(withAutoGain(withBands(DUCKING_BAND)));
  await host.open(wav(11_025, tone(1000, -12, 6, 11_025)), 'sidechain');
  const gainDb = () => host.last('effect')?.effect?.autoGainDb;
  await expect.poll(gainDb).toBeCloseTo(9, 0);
  const [exported] = readWav(await host.export()).channels;
  expect(Math.abs(lufs(exported) - lufs(song))).toBeLessThan(0.1);
  host.send({ type: 'closeSidechain' });
  await expect.poll(gainDb).toBe(0);
});
