import { buildScale, defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { drivePresets } from '../support/library';
import { openPanel } from '../support/panels';
import { setTool, tapInToolbar } from '../support/tools';

/** Text that is under 11 pt, is clipped, leaves its button or the screen, or breaks inside a word. */
function findCutText() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const cut = [];
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const label = text.parentElement.closest('[dir]');
    // The graph's labels slide out of view as it pans, and the chords as they pass.
    if (
      !label?.checkVisibility() ||
      label.closest('[data-testid=eq-graph], [data-testid=note-strip], [data-testid=chord-lane]')
    )
      continue;
    const button = label.closest('[role=button], [role=switch]')?.getBoundingClientRect();
    const room = button ?? { left: 0, right: innerWidth, top: -Infinity, bottom: Infinity };
    const misplaced = [...text.data.matchAll(/[^\s\-–/\ue000-\uf8ff]+/g)].some((word) => {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const { left, right, top, bottom } = range.getBoundingClientRect();
      const outside = Math.max(
        room.left - left,
        right - room.right,
        room.top - top,
        bottom - room.bottom,
      );
      return range.getClientRects().length > 1 || outside > 1 || left < 0 || right > innerWidth;
    });
    const clipped =
      getComputedStyle(label).overflowX !== 'visible' &&
      (label.scrollWidth > label.clientWidth || label.scrollHeight > label.clientHeight + 2);
    const small = /\w/.test(text.data) && parseFloat(getComputedStyle(label).fontSize) < 11;
    if (misplaced || clipped || small) cut.push(text.data);
  }
  return cut;
}

/** Pairs of texts on the main screen that lie on each other, and texts under 11 pt. */
function findOverlaps() {
  const root = document.querySelector('[data-testid=main-screen]');
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const shared = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const hasArea = ({ left, right, top, bottom }) => right - left > 0.5 && bottom - top > 1.5;
  const [texts, faults] = [[], []];
  while (walker.nextNode()) {
    const { data, parentElement: label } = walker.currentNode;
    // A node goes wherever the user drags it.
    const onNode = label.closest('[data-testid^=band-node]');
    if (!data.trim() || onNode || !label.checkVisibility({ opacityProperty: true })) continue;
    const range = new Range();
    range.selectNode(walker.currentNode);
    let box = range.getBoundingClientRect();
    for (let frame = label; frame !== root; frame = frame.parentElement) {
      if (getComputedStyle(frame).overflowX !== 'visible')
        box = shared(box, frame.getBoundingClientRect());
    }
    if (/\w/.test(data) && parseFloat(getComputedStyle(label).fontSize) < 11) faults.push(data);
    for (const other of texts)
      if (hasArea(shared(box, other.box))) faults.push(`${other.data} under ${data}`);
    texts.push({ data, box });
  }
  return faults;
}

/** The longest type, key and values. */
const LONGEST = stateWith(
  [
    {
      ...{ type: 'harmonicShelfHigh', freqHz: 12345, inKeyGainDb: -23.5, outKeyGainDb: -12.25 },
      ...{ follows: 'chords', offChordGainDb: -12.5 },
      dynamics: { ...defaultDynamics(), source: 'sidechain' },
    },
    { type: 'harmonicResonator', freqHz: 200 },
  ],
  buildScale(6, 'minorPentatonic'),
);
LONGEST.master.bassMono = true;

for (const [theme, scale] of [
  ['dark', 1],
  ['light', 2],
]) {
  test(`no texts overlap at any size in the ${theme} theme, with text at ${100 * scale}%`, async ({
    app,
    graph,
    page,
  }) => {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    const settings = { theme, graphRangeDb: 24, meterRelease: 'medium', phoneZoomDefault: false };
    const bands = [LONGEST.bands[0], { ...LONGEST.bands[1], channel: 'side' }];
    await app.open({ state: { ...LONGEST, bands, bypass: true }, settings });
    await page.getByTestId('in-key-share').waitFor();
    await app.touch.tap(await graph.node());
    const faults = {};
    for (const button of [null, 'Zoom', 'Band']) {
      if (button) await app.button(button).tap();
      for (const size of ['320×568', '568×320', '667×375', '390×844', '1180×820']) {
        const [width, height] = size.split('×').map(Number);
        await page.setViewportSize({ width, height });
        await graph.rest();
        const found = await page.evaluate(findOverlaps);
        if (found.length > 0) faults[`${size}, after ${button}`] = found;
      }
    }
    expect(faults).toEqual({});
  });
}

for (const [width, height, scale] of [
  [320, 568, 1],
  [320, 568, 2],
  [390, 844, 2],
  [568, 320, 2],
  [744, 1133, 2],
  [1180, 820, 2],
]) {
  test(`no text is cut at ${width}×${height} with text at ${100 * scale}%`, async ({
    app,
    graph,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    await app.open({ state: LONGEST });
    const cut = {};
    async function look(place) {
      await graph.rest();
      const texts = await page.evaluate(findCutText);
      if (texts.length > 0) cut[place] = texts;
    }
    async function lookInDialog(place, opener) {
      await opener.tap();
      await look(place);
      await page.keyboard.press('Escape');
    }

    await app.touch.tap(await graph.node());
    await app.button('Auto gain').tap();
    await setTool(app, 'Select');
    await look('main screen');
    await graph.zoom();
    await app.button('Tools').tap();
    await look('zoomed, with Tools');
    await tapInToolbar(app, 'Keys');
    await look('keyboard');
    await openPanel(app, 'Master');
    const key = await openPanel(app, 'Key');
    await lookInDialog('scales', key.value('Scale'));
    const editor = await openPanel(app, 'Band');
    await expect(editor.root.getByText('Frequency', { exact: true })).toHaveCSS(
      'font-size',
      `${14 * scale}px`,
    );
    await look('panels');
    await lookInDialog('types', editor.value('Type'));
    await lookInDialog('typing', editor.value('Out-of-key gain'));
    await app.button('More').tap();
    await look('More');
    await lookInDialog('guide', app.button('Gesture guide'));

    for (const screen of ['Settings', 'Player', 'Presets']) {
      await (screen === 'Presets' ? drivePresets(page).open() : tapInToolbar(app, screen));
      await page.getByRole('heading', { name: screen, level: 1 }).waitFor();
      const texts = await page.evaluate(findCutText);
      if (texts.length > 0) cut[screen] = texts;
      await app.button('Back').tap();
    }
    expect(cut).toEqual({});
  });
}
