import { readFileSync } from 'node:fs';
import { createTouch } from './touch';

/** What `app.saved` gives for an entry that the test seeded and the app has not written since. */
export const UNTOUCHED = Symbol('the seed, which the app has not written over');

/** Ends each seeded JSON text. The app writes no white space, so its own texts never have it. */
const SEED_MARK = '\n';

/** Runs in the page. Lets the last input take effect, then saves as when the page closes. */
async function saveAndRead(key) {
  const nextTask = () => new Promise((resolve) => setTimeout(resolve));
  await new Promise(requestAnimationFrame);
  await nextTask();
  dispatchEvent(new Event('pagehide'));
  await nextTask();
  return localStorage.getItem(key);
}

/** Drives the built app in a page, as tests, benchmarks and screenshots all do. */
export async function driveApp(page, url) {
  const app = {
    touch: await createTouch(page),
    graph: page.getByTestId('eq-graph'),
    node: (index) => page.getByTestId(`band-node-${index}`),
    button: (name) => page.getByRole('button', { name, exact: true }),

    /** Opens the app with these storage entries; a string is stored as it is. A reload keeps edits. */
    async open(entries = {}) {
      const texts = Object.entries(entries).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value) + SEED_MARK,
      ]);
      await page.addInitScript((seed) => {
        if (sessionStorage.getItem('seeded')) return;
        sessionStorage.setItem('seeded', 'yes');
        for (const [key, text] of seed) localStorage.setItem(key, text);
      }, texts);
      await page.goto(url);
      await app.graph.waitFor();
    },

    /** What the app itself has stored under a key, with no autosave pending. Never the seed. */
    async saved(key = 'state') {
      const text = await page.evaluate(saveAndRead, key);
      return text?.endsWith(SEED_MARK) ? UNTOUCHED : JSON.parse(text);
    },

    /** Taps a button, and returns the file that it hands over. */
    async download(button) {
      const [file] = await Promise.all([page.waitForEvent('download'), app.button(button).tap()]);
      return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
    },
  };
  return app;
}

/** Taps a button that asks for a file. `file` is a path, or Playwright's description of a file. */
export async function chooseFile(button, file) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.tap()]);
  await chooser.setFiles(file);
}
