import { createTouch } from './touch';

/** Drives the built app in a page, as tests, benchmarks and screenshots all do. */
export async function driveApp(page, url) {
  const app = {
    touch: await createTouch(page),
    graph: page.getByTestId('eq-graph'),
    node: (index) => page.getByTestId(`band-node-${index}`),
    button: (name) => page.getByRole('button', { name, exact: true }),

    /** Opens the app with these storage entries; a string is stored as it is. A reload keeps edits. */
    async open(entries = {}) {
      await page.addInitScript((seed) => {
        if (sessionStorage.getItem('seeded')) return;
        sessionStorage.setItem('seeded', 'yes');
        for (const [key, value] of Object.entries(seed)) {
          localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
        }
      }, entries);
      await page.goto(url);
      await app.graph.waitFor();
    },

    /** What autosave last wrote under a key. Poll it. */
    stored: (key = 'state') => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key),

    /** What is stored under a key once autosave has nothing left to write, as when the page closes. */
    async saved(key = 'state') {
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => setTimeout(resolve));
        dispatchEvent(new Event('pagehide'));
      });
      return app.stored(key);
    },
  };
  return app;
}
