import { buildScale, defaultDynamics } from '../../packages/core/src';
import { expect, stateWith, test } from '../support/fixtures';
import { drivePresets } from '../support/library';
import { openPanel } from '../support/panels';
import { setTool, tapInToolbar } from '../support/tools';

/** Text that is clipped, leaves its button or the screen, or breaks inside a word. */
function findCutText() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const cut = [];
  while (walker.nextNode()) {
    const text = walker.currentNode;
    const label = text.parentElement.closest('[dir]');
    // The graph's labels slide out of view as it pans.
    if (
      !label?.checkVisibility() ||
      label.closest('[data-testid=eq-graph], [data-testid=note-strip]')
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
    if (misplaced || clipped) cut.push(text.data);
  }
  return cut;
}

/** The longest type, key and values. */
const LONGEST = stateWith(
  [
    {
      ...{ type: 'harmonicShelfHigh', freqHz: 12345, inKeyGainDb: -23.5, outKeyGainDb: -12.25 },
      dynamics: { ...defaultDynamics(), source: 'sidechain' },
    },
    { type: 'harmonicResonator', freqHz: 200 },
  ],
  buildScale(6, 'minorPentatonic'),
);
LONGEST.master.bassMono = true;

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
