import { basename } from 'node:path';
import { expect, test as base } from './fixtures';
import { listen } from './listen';

const OPENING = { timeout: 60_000 };

export function drivePlayer(page, app) {
  // The Main EQ stays in the page, hidden, under the Player screen.
  const shown = (testId) => page.getByTestId(testId).filter({ visible: true });
  const player = {
    name: shown('track-name'),
    clock: shown('clock'),
    marks: shown('timeline-mark'),
    seekBar: page.getByRole('slider', { name: 'Position' }),
    toggle: (name) => page.getByRole('switch', { name, exact: true }),
    toast: (text) => page.getByRole('status').getByText(text),
    showScreen: () => player.name.tap(),

    /** Opens the app, and waits for the demo loop. */
    async start(entries?) {
      await app.open(entries);
      await player.loaded();
    },
    loaded: () => expect(player.clock).toContainText(' / ', OPENING),

    /** `file` is a path, or Playwright's description of a file. */
    async pick(file, button = 'Open file') {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.button(button).tap(),
      ]);
      await chooser.setFiles(file);
    },
    async open(file) {
      await player.pick(file);
      await expect(player.name).toHaveText(file.name ?? basename(file));
      await player.loaded();
    },

    /** The point on the seek bar that is this fraction of the way through the track. */
    async pointAt(fraction) {
      const { x, y, width, height } = await player.seekBar.boundingBox();
      return { x: x + width * fraction, y: y + height / 2 };
    },
    seek: async (fraction) => app.touch.tap(await player.pointAt(fraction)),
  };
  return player;
}

/** Adds `player`, which drives the transport, and `ear`, which measures the app's sound. */
export const test = base.extend({
  ear: [async ({ page }, use) => use(await listen(page)), { auto: true }],
  player: async ({ page, app }, use) => use(drivePlayer(page, app)),
});
