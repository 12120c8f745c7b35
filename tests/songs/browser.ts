import { build } from 'esbuild';
import { vi } from 'vitest';

/** React Native and Expo do nothing here, but for the storage that the tab is given. */
const standIns = {
  name: 'stand-ins',
  setup(bundler) {
    const filter = /^(react-native|expo|@react-native|@expo|nativewind)/;
    bundler.onResolve({ filter }, ({ path }) => ({ path, namespace: 'stand-in' }));
    bundler.onLoad({ filter: /./, namespace: 'stand-in' }, ({ path }) => ({
      contents: path.includes('async-storage')
        ? 'export default asyncStorage'
        : 'const any = new Proxy(() => {}, { get: () => any }); module.exports = Object.create(any)',
    }));
  },
};

const { outputFiles } = await build({
  entryPoints: ['tests/songs/tab-entry.ts'],
  bundle: true,
  write: false,
  globalName: 'tab',
  resolveExtensions: ['.web.ts', '.web.tsx', '.ts', '.tsx', '.js', '.json'],
  define: { 'process.env.NODE_ENV': '"production"' },
  plugins: [standIns],
});
const globals = ['asyncStorage', 'window', 'document', 'caches', 'setTimeout'];
const runTab = new Function(...globals, `${outputFiles[0].text}; return tab;`);

/** Lets autosave run. It needs fake timers. */
export const settle = () => vi.advanceTimersByTimeAsync(1000);

export const audioFile = (name, sizeBytes = 10) => ({
  name,
  sizeBytes,
  blob: new Blob([name]),
  release: () => undefined,
});

/** One origin's storage, and the tabs that share it. A value that is no string is stored as JSON. */
export function createBrowser(initial = {}) {
  const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  const storage = new Map(Object.entries(initial).map(([key, value]) => [key, asText(value)]));
  const copies = new Map();
  const listening = new Set();
  const cache = {
    put: async (address) => void copies.set(address, { blob: async () => copySized(address) }),
    match: async (address) => copies.get(address),
    keys: async () => [...copies.keys()].map((address) => ({ address, url: `app:${address}` })),
    delete: async ({ address }) => copies.delete(address),
  };
  const copySized = (address) => new Uint8Array(Number(address.match(/size=(\d+)/)[1]));

  /** A `stale` tab is never told of the other tabs' writes. */
  async function openTab({ stale = false } = {}) {
    const window = new EventTarget();
    let closed = false;
    const asyncStorage = {
      getItem: async (key) => storage.get(key) ?? null,
      getAllKeys: async () => [...storage.keys()],
      multiGet: async (keys) => keys.map((key) => [key, storage.get(key)]),
      removeItem: async (key) => void storage.delete(key),
      async setItem(key, text) {
        if (browser.isFull(key)) throw new Error('Storage is full');
        storage.set(key, text);
        browser.writes.push(key);
        for (const other of listening) {
          if (other !== window) other.dispatchEvent(Object.assign(new Event('storage'), { key }));
        }
      },
    };
    const timeout = (run, ms) => setTimeout(() => closed || run(), ms);
    const caches = { open: async () => cache };
    const tab = runTab(asyncStorage, window, new EventTarget(), caches, timeout);
    if (!stale) listening.add(window);
    await tab.restoreAndAutosave();
    await tab.keepPresets().restored;
    tab.connectHost();
    return {
      ...tab,
      messages: () => tab.useNoticeStore.getState().notices.map(({ text }) => text),
      offer: () => tab.useNoticeStore.getState().notices.find(({ action }) => action),
      /** Closes at once, before autosave's delay is over. */
      async close() {
        window.dispatchEvent(new Event('pagehide'));
        closed = true;
        listening.delete(window);
        await vi.advanceTimersByTimeAsync(0);
      },
    };
  }

  const browser = {
    storage,
    copies,
    openTab,
    writes: [],
    isFull: () => false,
    stored: (key) => JSON.parse(storage.get(key) ?? 'null'),
  };
  return browser;
}
