import fc from 'fast-check';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { keepStored, mergeEntries } from '.';
import { memoryStorage } from './testing/memory-storage';

jest.useFakeTimers();
afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const report = jest.fn();
const problems = () => report.mock.calls.flat();
const merge = (versions) => mergeEntries(versions, String);

/** Keeps a list of numbers under the key `list`. */
async function open(storage, options = {}) {
  const store = createStore(() => ({ list: [] }));
  const set = (list) => store.setState({ list });
  function read(json, lostPart) {
    if (!json.every(Number.isFinite)) lostPart();
    return json.filter(Number.isFinite);
  }
  const keeper = keepStored(
    { key: 'list', report, store, select: ({ list }) => list, read, apply: set, ...options },
    storage,
  );
  await keeper.restored;
  return { ...keeper, set, get: () => store.getState().list };
}

it('restores, and saves 300 ms after the last change', async () => {
  const storage = memoryStorage({ list: '[ 1 ]' });
  const app = await open(storage);
  await wait(1000);
  expect(app.get()).toEqual([1]);
  app.set([2]);
  await wait(200);
  app.set([3]);
  await wait(299);
  expect(storage.contents()).toEqual({ list: '[ 1 ]' });
  await wait(1);
  expect(storage.contents()).toEqual({ list: '[3]' });
  expect(problems()).toEqual([]);
});

it('saves at once when the app leaves the screen', async () => {
  const storage = memoryStorage();
  (await open(storage)).set([1]);
  AppState.addEventListener.mock.calls[0][1]('background');
  await wait(0);
  expect(storage.contents()).toEqual({ list: '[1]' });
});

it('tells of failing autosaves once and of each failed request, and retries until one works', async () => {
  const storage = memoryStorage();
  const app = await open(storage);
  storage.broken.add('set');
  app.set([1]);
  await wait(20_000);
  expect(problems()).toEqual(['writeFailed']);
  expect(await app.saveNow()).toBe(false);
  expect(problems()).toHaveLength(2);
  storage.broken.clear();
  await wait(5000);
  expect(storage.contents()).toEqual({ list: '[1]' });
});

it.each([
  ['[1,', [], 'unreadable'],
  ['{}', [], 'unreadable'],
  ['[1,"x"]', [1], 'partlyRead'],
])('copies %s aside, beside earlier copies', async (text, list, problem) => {
  const storage = memoryStorage({ list: text, 'list.backup.1': 'older' });
  const app = await open(storage);
  await wait(300);
  expect(app.get()).toEqual(list);
  expect(problems()).toEqual([problem]);
  expect(storage.contents()).toEqual({
    list: JSON.stringify(list),
    'list.backup.1': 'older',
    'list.backup.2': text,
  });
});

it('leaves unreadable data in place while there is no room for its copy', async () => {
  const storage = memoryStorage({ list: '[1,' });
  const set = (key, text) =>
    key === 'list' ? storage.set(key, text) : Promise.reject(new Error());
  const app = await open({ ...storage, set });
  app.set([2]);
  expect(await app.saveNow()).toBe(false);
  expect(storage.contents()).toEqual({ list: '[1,' });
});

it.each([
  ['is copied aside', {}, { list: '[2]', 'list.backup.1': '[1]' }],
  ['is merged in', { merge }, { list: '[1,2]' }],
])('after a failed read, what was stored %s', async (_, options, contents) => {
  const storage = memoryStorage({ list: '[1]' });
  storage.broken.add('get');
  const app = await open(storage, options);
  expect(problems()).toEqual(['readFailed']);
  app.set([2]);
  await wait(1000);
  expect(storage.contents()).toEqual({ list: '[1]' });
  storage.broken.clear();
  await wait(5000);
  expect(storage.contents()).toEqual(contents);
});

it('lets an idle tab leave another tab’s work alone', async () => {
  const storage = memoryStorage({ list: '[1]' });
  const [idle, busy] = [await open(storage), await open(storage)];
  busy.set([2]);
  await busy.saveNow();
  await idle.saveNow();
  expect(storage.contents()).toEqual({ list: '[2]' });
});

it('loses no entry and revives none, however two tabs and failing writes interleave', () => {
  const step = fc.tuple(fc.nat(1), fc.constantFrom('add', 'delete', 'save', 'failToSave'));
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const storage = memoryStorage();
      const tabs = [await open(storage, { merge }), await open(storage, { merge })];
      const alive = new Set();
      for (const [n, [which, action]] of steps.entries()) {
        const tab = tabs[which];
        if (action === 'add') {
          alive.add(n);
          tab.set([...tab.get(), n]);
        } else if (action === 'delete') {
          alive.delete(tab.get()[0]);
          tab.set(tab.get().slice(1));
        } else {
          if (action === 'failToSave') storage.broken.add('set');
          await tab.saveNow();
          storage.broken.clear();
        }
      }
      for (const tab of [...tabs, ...tabs]) await tab.saveNow();
      for (const tab of tabs) expect(new Set(tab.get())).toEqual(alive);
    },
  );
  return fc.assert(property, { seed: 440 });
});
