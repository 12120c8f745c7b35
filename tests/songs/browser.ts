import { setMaxListeners } from 'node:events';
import { build } from 'esbuild';
import { vi } from 'vitest';

// Each stored key listens for the page to close.
setMaxListeners(100);

/** React Native and Expo do nothing here, but for the storage that the tab is given. */
const standIns = {
  name: 'stand-ins',
  setup(bundler) {
    const filter = /^(react-native|expo|@react-native|@expo|nativewind)/;
    bundler.onResolve({ filter }, ({ path }) => ({ path, namespace: 'stand-in' }));
    bundler.onLoad({ filter: /./, namespace: 'stand-in' }, ({ path }) => ({
      contents: path.includes('async-storage')
        ? 'export default asyncStorage'
        : 'const any = new Proxy(() => ({ remove() {} }), { get: () => any }); module.exports = Object.create(any)',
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
const globals = ['asyncStorage', 'window', 'document', 'caches', 'setTimeout', 'Response', 'File'];
const runTab = new Function(...globals, `${outputFiles[0].text}; return tab;`);

/** Lets autosave run. It needs fake timers. */
export const settle = () => vi.advanceTimersByTimeAsync(1000);

// A file's content is only its hash. Unlike the real classes, these need no real timers.
function Response(body) {
  return { blob: async () => body, text: async () => body };
}
function File([blob], name) {
  return { ...blob, name };
}

export const audioFile = (name, sizeBytes = 10, audioHash = `#${name}`) => ({
  name,
  sizeBytes,
  blob: { audioHash, size: sizeBytes },
  release: () => undefined,
});

/** One origin's storage, and the tabs that share it. A value that is no string is stored as JSON. */
export function createBrowser(initial = {}) {
  const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  const storage = new Map(Object.entries(initial).map(([key, value]) => [key, asText(value)]));
  const copies = new Map();
  const analyses = new Map();
  const listening = new Set();
  const cacheOf = (entries) => ({
    put: async (address, response) => void entries.set(address, response),
    match: async (address) => entries.get(address),
    keys: async () => [...entries.keys()].map((address) => ({ address, url: `app:${address}` })),
    delete: async ({ address }) => entries.delete(address),
  });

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
    const caches = { open: async (name) => cacheOf(name.endsWith('songs') ? copies : analyses) };
    const tab = runTab(asyncStorage, window, new EventTarget(), caches, timeout, Response, File);
    if (!stale) listening.add(window);
    await tab.restoreAndAutosave();
    await tab.keepPresets().restored;
    await tab.connectHost();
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
    analyses,
    openTab,
    writes: [],
    isFull: () => false,
    stored: (key) => JSON.parse(storage.get(key) ?? 'null'),
  };
  return browser;
}
