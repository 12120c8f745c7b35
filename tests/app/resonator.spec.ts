import { buildScale, resonatorRingSec, tuneResonator } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { toneFile } from '../support/listen';
import { controlsIn, expectSaved, firstBand } from '../support/panels';
import { centre, offset } from '../support/touch';

const RESONATOR = { type: 'harmonicResonator', freqHz: 440, q: 0.1, ...tuneResonator(440, 1) };
const state = stateWith([RESONATOR], buildScale(7, 'major'));

async function openKeys(app, page) {
  await app.button('Keys').tap();
  const panel = controlsIn(app, page.getByRole('region', { name: 'Resonator', exact: true }));
  const pressedKeys = page
    .getByRole('group', { name: 'Resonator keyboard' })
    .getByRole('button', { pressed: true });
  return {
    ...panel,
    /** Near the key's lower end, clear of the black keys. */
    async at(name) {
      const { height } = await panel.button(name).boundingBox();
      return offset(await centre(panel.button(name)), 0, 0.3 * height);
    },
    expectHeld: (names) =>
      expect.poll(async () => (await pressedKeys.allTextContents()).sort().join(' ')).toBe(names),
  };
}

test('keys sound from touch-down under any number of fingers, and edit nothing @both', async ({
  app,
  page,
}) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  await app.touch.down(await keys.at('E'), await keys.at('G'), await keys.at('B'));
  await keys.expectHeld('B E G');
  await expect(keys.button(/E minor chord/)).toHaveAttribute('aria-pressed', 'true');
  await app.touch.down(await keys.at('C♯'));
  await keys.expectHeld('B C♯ E G');
  await app.touch.liftLast();
  await app.touch.move(await keys.at('C'));
  await keys.expectHeld('B C G');
  await app.touch.up();
  await keys.expectHeld('');

  await app.touch.down(await keys.at(/D major chord/), await keys.at('C'));
  await keys.expectHeld('A C D F♯');
  await app.touch.cancel();
  await keys.expectHeld('');
  await expect(app.button('Undo')).toBeDisabled();
  expect(await app.saved()).toEqual(state);
});

test('the graph’s stems rise at the held notes alone', async ({ app, graph, page }) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  const risen = () =>
    Promise.all([392, 440, 466.16].map(async (freqHz) => (await graph.drawnDb(freqHz)) > 0));
  await expect.poll(risen).toEqual([true, true, false]);
  await app.touch.down(await keys.at('G'), await keys.at('A♯'));
  await expect.poll(risen).toEqual([true, false, true]);
  await app.touch.up();
  await expect.poll(risen).toEqual([false, false, false]);
  await app.button('Keys').tap();
  await expect.poll(risen).toEqual([true, true, false]);
});

test('Latch catches a held chord, and Store puts it in a slot', async ({ app, page }) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  await app.touch.down(await keys.at(/A minor chord/));
  await app.touch.down(await centre(keys.button('Latch')));
  await app.touch.liftLast();
  await app.touch.up();
  await expect(keys.button('Latch')).toHaveAttribute('aria-pressed', 'true');
  await keys.expectHeld('A C E');
  await app.touch.tap(await keys.at('G'));
  await keys.expectHeld('A C E G');
  await app.touch.tap(await keys.at(/E minor chord/));
  await keys.expectHeld('B E G');

  await keys.button('Store the latched notes in a slot').tap();
  await keys.dialog.getByRole('button', { name: /^3 / }).tap();
  const kept = { slot: 2, label: 'Em', scale: buildScale(4, 'minorTriad') };
  await expect.poll(app.saved).toEqual({ ...state, scaleSlots: state.scaleSlots.with(2, kept) });
  await keys.expectHeld('B E G');
  await keys.button('Latch').tap();
  await keys.expectHeld('');
  await app.button('Undo').first().tap();
  await expect.poll(app.saved).toEqual(state);
});

test('a slide or a roll changes the chord, and a latched one outlasts the zoom', async ({
  app,
  graph,
  page,
}) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  const [c, d, e] = await Promise.all([/C major/, /D major/, /E minor/].map(keys.at));
  await app.touch.down(c);
  await app.touch.move(d);
  await keys.expectHeld('A D F♯');
  await app.touch.down(e);
  await keys.expectHeld('B E G');
  await app.touch.up();

  await keys.button('Latch').tap();
  await app.touch.down(d);
  await app.touch.down(c);
  await app.touch.up();
  await graph.zoom();
  expect(await graph.drawnDb(440)).toBeLessThan(0);
  await graph.zoom();
  await keys.expectHeld('C E G');
});

test('a press with no touch latches, as from a screen reader @tablet', async ({ app, page }) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  await keys.button(/F♯ diminished chord/).press('Enter');
  await keys.button('E').dispatchEvent('click');
  await keys.expectHeld('A C E F♯');
  await keys.button('E').press('Space');
  await keys.expectHeld('A C F♯');
  await expect(keys.button('Latch')).toHaveAttribute('aria-pressed', 'true');
});

test('Ring is set in seconds, under a held chord too', async ({ app, page }) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  const ringSec = async () => resonatorRingSec(firstBand(await app.saved()));
  await keys.type('Ring', '2,5');
  await expect.poll(ringSec).toBeCloseTo(2.5, 1);
  await expect(keys.value('Ring')).toHaveText('2.5 s');
  await expectSaved(app, ({ master }) => master, { autoGain: true });

  const [pad, slider] = [await keys.at(/C major chord/), await centre(keys.slider('Ring'))];
  await app.touch.down(pad);
  await app.touch.down(slider);
  await app.touch.move([pad, offset(slider, -40)]);
  await app.touch.liftLast();
  await expect.poll(ringSec).toBeLessThan(2);
  await keys.expectHeld('C E G');
});

test('a mild resonator offers to sing', async ({ app, page }) => {
  await app.open({ state: stateWith([{ type: 'harmonicResonator', inKeyGainDb: 6 }]) });
  const keys = await openKeys(app, page);
  await app.touch.tap(await keys.at('C'));
  await app.button('Make it sing').tap();
  await expectSaved(app, firstBand, { q: 0.1, outKeyGainDb: -24 });
});

test('a key is heard, and the scale returns when the panel closes', async ({
  app,
  page,
  player,
  ear,
}) => {
  const { inKeyGainDb, outKeyGainDb } = RESONATOR;
  await player.start({ state });
  await player.open(toneFile('a.wav', { freqHz: 440 }));
  await app.button('Play').tap();
  const keys = await openKeys(app, page);
  await ear.expectLevel(-24 + inKeyGainDb);
  await app.touch.down(await keys.at('A'));
  await ear.expectLevel(-24 - 0.6);
  await app.touch.up();
  await ear.expectLevel(-24 + outKeyGainDb);
  await app.button('Close Resonator').tap();
  await ear.expectLevel(-24 + inKeyGainDb);
});

test('one hand holds a chord while the other drags a node, and Undo keeps the chord', async ({
  app,
  page,
}) => {
  await app.open({ state });
  const keys = await openKeys(app, page);
  const [pad, node] = [await keys.at(/G major chord/), await centre(app.node(0))];
  await app.touch.down(pad);
  await app.touch.down(node);
  await app.touch.move([pad, offset(node, 50)]);
  await app.touch.liftLast();
  await expect.poll(async () => firstBand(await app.saved()).freqHz).toBeGreaterThan(500);
  await app.touch.down(await centre(app.button('Undo')));
  await app.touch.liftLast();
  await expect.poll(app.saved).toEqual(state);
  await keys.expectHeld('B D G');
});
