import { basename } from 'node:path';
import { expect } from '@playwright/test';
import { readWav } from '../audio/support/sound';
import { chooseFile } from './app';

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

    pick: (file, button = 'Open file') => chooseFile(app.button(button), file),
    async open(file) {
      await player.pick(file);
      await expect(player.name).toHaveText(file.name ?? basename(file));
      await player.loaded();
    },

    /** Exports from the Player screen, and returns the file's name, format and samples. */
    async exportWav() {
      const { name, bytes } = await app.download('Export WAV');
      return { name, ...readWav(bytes) };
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
