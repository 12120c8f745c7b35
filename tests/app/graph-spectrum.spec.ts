import { defaultDynamics } from '../../packages/core/src';
import { noise, tone, wav } from '../audio/support/sound';
import { expect, stateWith, test } from '../support/fixtures';
import { setTool } from '../support/tools';
import { centre, offset } from '../support/touch';

const RATE = 48_000;
/** Too short to be given a key, so the scale stays C major. */
const SECONDS = 4;
const [A4, B_FLAT4, E5] = [440, 466.16, 659.26];

function chordFile(freqsHz, name = 'chord.wav', levelDb = -24) {
  const parts = freqsHz.map((freqHz) => tone(freqHz, levelDb, SECONDS, RATE));
  const sum = noise(SECONDS, RATE).map((hiss, i) =>
    parts.reduce((total, part) => total + part[i], hiss * 10 ** ((levelDb - 16) / 20)),
  );
  return { name, mimeType: '', buffer: wav(RATE, sum) };
}

async function play({ app, player }, bands, freqsHz) {
  await player.start({ state: stateWith(bands) });
  await player.open(chordFile(freqsHz));
  if (await app.button('Play').isVisible()) await app.button('Play').tap();
}

/** How far the spectrum after the EQ lies under the one before it, in points. */
const cutAt = async (graph, freqHz) =>
  (await graph.yAt(freqHz, 'spectrum-after')) - (await graph.yAt(freqHz, 'spectrum-before'));

const peakButton = (page, name) => page.getByRole('button', { name: `narrow band at ${name}` });

test('the spectrum shows before and after, and the keys of its notes light', async ({
  app,
  graph,
  player,
}) => {
  await play({ app, player }, [{ freqHz: B_FLAT4, gainDb: -9, q: 4 }], [110, B_FLAT4]);
  await expect.poll(() => cutAt(graph, B_FLAT4)).toBeGreaterThan(15);
  await expect.poll(() => cutAt(graph, 110)).toBeCloseTo(0, -0.7);
  const lit = async (side) => {
    const keys = await Promise.all([0, 1, 2].map((step) => graph.path(`lit-${step}-${side}`)));
    return keys.flat().map(({ x }) => x);
  };
  const keyAt = async (freqHz) =>
    expect.closeTo((await graph.xOf(freqHz)) - (await graph.box()).x, -0.8);
  await expect.poll(() => lit('inKey')).toEqual([await keyAt(110)]);
  await expect.poll(() => lit('outOfKey')).toEqual([await keyAt(B_FLAT4)]);
  await app.button('Pause').tap();
  await expect.poll(() => lit('inKey')).toEqual([]);
});

test('Frozen works after Pause, and a name adds one band however often it is tapped', async ({
  app,
  graph,
  page,
  player,
}) => {
  await play({ app, player }, [], [110, B_FLAT4]);
  const floor = 0.55 * (await graph.box()).height;
  await expect.poll(() => graph.yAt(110, 'spectrum-after')).toBeLessThan(0.6 * floor);
  await app.button('Pause').tap();
  await expect.poll(() => graph.yAt(110, 'spectrum-after')).toBeGreaterThan(floor);
  await setTool(app, 'Spectrum: Frozen');
  await expect(peakButton(page, 'A2, 6th · in key')).toBeVisible();

  const name = peakButton(page, 'A♯4, out of key');
  await name.tap();
  await graph.expectBands().toMatchObject([{ freqHz: expect.closeTo(466, -0.7), q: 16 }]);
  await peakButton(page, 'A2').tap();
  await expect(name).toHaveAccessibleName(/^Select/);
  await name.tap();
  await expect(page.getByRole('group', { name: 'Selected band 1' })).toBeVisible();
  await graph.expectBands().toHaveLength(2);

  await player.open(chordFile([200], 'other.wav'));
  await expect(name).toBeHidden();
});

test('Whole song works without playing, follows a drag, and keeps its names off the nodes', async ({
  app,
  graph,
  page,
  player,
}) => {
  await player.start({ state: stateWith([{ freqHz: B_FLAT4, q: 2 }]) });
  await player.open(chordFile([110, B_FLAT4]));
  if (await app.button('Pause').isVisible()) await app.button('Pause').tap();
  await setTool(app, 'Spectrum: Whole song');
  const name = peakButton(page, 'A♯4');
  await expect(name).toBeVisible();
  expect(await cutAt(graph, B_FLAT4)).toBeCloseTo(0);

  const node = await graph.node();
  await app.touch.drag(node, { x: node.x, y: Math.max(node.y + 40, (await centre(name)).y) });
  await expect.poll(() => cutAt(graph, B_FLAT4)).toBeGreaterThan(5);
  const gap = async () => {
    const [box, { y }] = [await name.boundingBox(), await graph.node()];
    return Math.max(box.y - y, y - box.y - box.height);
  };
  await expect.poll(gap).toBeGreaterThanOrEqual(22);
});

/** The power of a steady tone, by its correlation with a sine and a cosine. */
function powerAt(samples, freqHz) {
  const along = (wave) =>
    samples.reduce((sum, x, i) => sum + x * wave((2 * Math.PI * freqHz * i) / RATE), 0);
  return along(Math.sin) ** 2 + along(Math.cos) ** 2;
}

test('the in-key share follows a drag, and agrees with the export', async ({
  app,
  graph,
  page,
  player,
}) => {
  const comb = { type: 'harmonicBell', freqHz: 520, inKeyGainDb: 0, outKeyGainDb: 0, q: 0.5 };
  await player.start({ state: stateWith([comb]) });
  await player.open(chordFile([A4, B_FLAT4, E5]));
  const share = page.getByTestId('in-key-share');
  await expect(share).toHaveText('In key 67% → 67%');
  const node = await graph.node();
  await app.touch.down(node);
  await app.touch.move(offset(node, 0, -6 * (await graph.pointsPerDb())));
  await expect(share).toHaveText(/67% → 8[6-9]%/);
  await app.touch.up();

  await player.showScreen();
  const [samples] = (await player.exportWav()).channels;
  const [a, bFlat, e] = [A4, B_FLAT4, E5].map((hz) => powerAt(samples.slice(RATE, 3 * RATE), hz));
  const shown = +(await share.textContent()).match(/→ (\d+)/)[1];
  expect(Math.abs(shown - (100 * (a + e)) / (a + bFlat + e))).toBeLessThan(2);
});

test('the curve moves with a dynamic band, and comes back when the sound stops', async ({
  app,
  graph,
  player,
}) => {
  const dynamics = { ...defaultDynamics(), thresholdDb: -36, ratio: 4 };
  await play({ app, player }, [{ dynamics }], [1000]);
  await expect.poll(() => graph.drawnDb(1000)).toBeCloseTo(-9, 0);
  await app.button('Pause').tap();
  await expect.poll(() => graph.drawnDb(1000)).toBeCloseTo(0, 1);
});

test('with Each note, only the tooth of the loud note falls', async ({ app, graph, player }) => {
  const dynamics = { ...defaultDynamics(), thresholdDb: -36, ratio: 4, eachNote: true };
  const band = { type: 'harmonicBell', freqHz: A4, q: 0.2, inKeyGainDb: 3, dynamics };
  await play({ app, player }, [band], [A4]);
  await expect.poll(() => graph.drawnDb(A4)).toBeCloseTo(-6, -0.3);
  expect(await graph.drawnDb(E5)).toBeCloseTo(3, 0);
});

test('the teeth, the keys and the share follow the chords', async ({ graph, page, player }) => {
  const band = { type: 'harmonicBell', freqHz: 620, inKeyGainDb: 9, offChordGainDb: 3, q: 0.2 };
  await player.start({ state: stateWith([{ ...band, follows: 'chords' }]) });
  await expect(page.getByTestId('in-key-share')).toHaveText(/^In chord/);
  const D5 = 587.33;
  async function look(freqHz) {
    const x = (await graph.xOf(freqHz)) - (await graph.box()).x;
    const keyWidth = (await graph.box()).width / (12 * (await graph.view()).span);
    const isMarked = (await graph.path('keys-chord')).some(
      (key) => Math.abs(key.x - x) < keyWidth / 2,
    );
    return [Math.round(await graph.drawnDb(freqHz)), isMarked];
  }
  const both = async () => [await look(D5), await look(E5)];
  const [inChord, inKey] = [
    [9, true],
    [3, false],
  ];
  for (const zoomed of [false, true]) {
    if (zoomed) await graph.zoom();
    // The demo loop's fifth bar of eight is A minor, and its sixth D minor.
    await player.seek(4.5 / 8);
    await expect.poll(both).toEqual([inKey, inChord]);
    await player.seek(5.5 / 8);
    await expect.poll(both).toEqual([inChord, inKey]);
  }
});

test('the spectrum fits a loud and a quiet song, and its scale reads their levels', async ({
  app,
  graph,
  page,
  player,
}) => {
  await player.start();
  await setTool(app, 'Spectrum: Whole song');
  for (const levelDb of [-10, -60]) {
    await player.open(chordFile([1000], `tone${levelDb}.wav`, levelDb));
    const label = page.getByTestId('spectrum-scale').getByText(`−${-levelDb}`, { exact: true });
    await expect(async () => {
      const { y, height } = await graph.box();
      const tip = Math.min(...(await graph.path('spectrum-before')).map((point) => point.y));
      expect(tip / (0.55 * height)).toBeCloseTo(0.3, 0.9);
      expect(y + 0.45 * height + tip).toBeCloseTo((await centre(label)).y, -1.5);
    }).toPass();
  }
});
