import { readdirSync, readFileSync } from 'node:fs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import * as core from '../../packages/core/src';
import { audioFile, createBrowser, settle } from './browser';

vi.useFakeTimers();
afterEach(() => vi.clearAllTimers());

function samples(version) {
  const folder = `tests/stored-samples/${version}`;
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      decodeURIComponent(file.replace(/\.json$/, '')),
      JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')),
    ]),
  );
}

const MY_SONG = audioFile('My song.wav', 1764044);

const addBand = (tab, freqHz) => tab.editEq((eq) => core.addBand(eq, { freqHz }));
const freqs = (tab) => tab.heardState().bands.map(({ freqHz }) => freqHz);
const chooseRoot = (tab, slot, root) => tab.chooseKey(slot, (keys) => core.setRoot(keys, root));
const presetNames = (tab) => tab.usePresetStore.getState().presets.map(({ name }) => name);

describe('what version 1 stored', () => {
  const v1 = samples('v1');

  async function expectWhole(tab) {
    const { otherState, preset, otherPreset } = v1.comparison;
    expect(tab.heardState()).toEqual({ ...v1.state, version: 3, activeSlot: 0 });
    expect(tab.songHarmony()).toMatchObject({ timeline: v1.timeline });
    expect(tab.useEqStore.getState()).toEqual({
      side: 'B',
      A: { eq: core.splitState(otherState).eq, origin: { presetId: otherPreset.id } },
      B: { eq: core.splitState(v1.state).eq, origin: { presetId: preset.id } },
    });
    expect(tab.usePresetStore.getState().presets.slice(0, v1.presets.length)).toEqual(
      v1.presets.map((each) => ({ ...each, state: { ...each.state, version: 3 } })),
    );
    await tab.openTrack(MY_SONG);
    expect(tab.songHarmony()).toMatchObject({
      scaleSlots: v1.songScales[0].scaleSlots,
      timeline: v1.timelines[0].changes,
    });
    expect([tab.heardState().bands.length, tab.messages()]).toEqual([v1.state.bands.length, []]);
  }

  it('opens whole, and its old keys go', async () => {
    const browser = createBrowser(v1);
    await (await browser.openTab()).close();
    expect(browser.stored('comparison') ?? browser.stored('timelines')).toBeNull();
    await expectWhole(await browser.openTab());
  });

  it('keeps the other side as a preset where its scales differ, once', async () => {
    const otherState = core.setKey(v1.comparison.otherState, 3, 'lydian');
    const browser = createBrowser({ ...v1, comparison: { ...v1.comparison, otherState } });
    browser.isFull = (key) => key.startsWith('song.');
    await (await browser.openTab()).close();
    browser.isFull = () => false;
    const { presets } = (await browser.openTab()).usePresetStore.getState();
    expect(presets.slice(v1.presets.length)).toMatchObject([
      { name: 'Side A with its scales', state: { ...otherState, version: 3 } },
    ]);
  });

  it('gives the demo loop its own scales, and keeps those last heard as a preset', async () => {
    const { scaleSlots } = core.setKey(core.defaultState(), 2, 'minor');
    const { state, timelines } = v1;
    const tab = await createBrowser({
      state,
      timelines: [timelines[1]],
      songScales: [{ song: 'demo', scaleSlots }],
    }).openTab();
    expect(tab.songHarmony().scaleSlots).toEqual(scaleSlots);
    expect(presetNames(tab)).toEqual(['Side A with its scales']);
  });

  it('stays in place while storage is full, and opens whole later', async () => {
    const browser = createBrowser(v1);
    browser.isFull = () => true;
    const tab = await browser.openTab();
    expect(tab.useEqStore.getState().side).toBe('B');
    await tab.close();
    expect(browser.stored('timelines')).toEqual(v1.timelines);
    browser.isFull = () => false;
    await expectWhole(await browser.openTab());
  });

  it('loses only the bad entry of a list, and keeps a copy of it', async () => {
    const timelines = [{ song: '5 bad.wav', changes: 'none' }, ...v1.timelines];
    const browser = createBrowser({ ...v1, timelines });
    expect((await browser.openTab()).songHarmony().timeline).toEqual(v1.timeline);
    expect(browser.stored('timelines.backup.1')).toEqual(timelines);
  });
});

it('opens what version 2 stored, whole', async () => {
  const v2 = samples('v2');
  const browser = createBrowser(v2);
  const tab = await browser.openTab();
  expect(tab.heardState()).toEqual({ ...v2.state, version: 3 });
  expect(tab.usePresetStore.getState().presets).toEqual(
    v2.presets.map((each) => ({ ...each, state: { ...each.state, version: 3 } })),
  );
  for (const [file, id] of [
    [MY_SONG, '1764044 My song.wav'],
    [null, 'demo'],
  ]) {
    await tab.openTrack(file);
    await tab.finishAnalysis([1, 3, 5, 6], { tuningA4Hz: 450 });
    const { song, sides } = v2[`song.${id}`];
    const { scaleSlots, activeSlot, timeline } = tab.songHarmony();
    const { loopRegion } = tab.currentSong();
    expect({ ...song, scaleSlots, activeSlot, timeline, loopRegion }).toEqual(song);
    expect(tab.useEqStore.getState()).toEqual(sides);
  }
  await settle();
  expect([...browser.storage.keys()].filter((key) => !(key in v2))).toEqual(['song.#My song.wav']);
});

describe('a song of version 2', () => {
  const KEY = 'song.1764044 My song.wav';
  const record = samples('v2')[KEY];
  const withSource = (keySource) => ({ [KEY]: { ...record, song: { ...record.song, keySource } } });

  it('keeps its detected keys, whatever is detected now', async () => {
    const tab = await createBrowser(withSource('detected')).openTab();
    await tab.openTrack(MY_SONG);
    await tab.finishAnalysis([1]);
    const { scaleSlots, timeline, sources } = tab.songHarmony();
    expect([scaleSlots, timeline, sources[1]]).toEqual([
      record.song.scaleSlots,
      record.song.timeline,
      'detected',
    ]);
  });

  it('that had no key keeps its scale until one is found', async () => {
    const tab = await createBrowser(withSource('default')).openTab();
    await tab.openTrack(MY_SONG);
    expect(tab.heardScale()).toEqual(record.song.scaleSlots[0].scale);
    await tab.finishAnalysis([1]);
    expect(tab.heardScale().root).toBe(1);
  });

  it('opens from its old copy at the start, and is adopted only once', async () => {
    const browser = createBrowser({ [KEY]: record, lastSong: { id: record.song.id, editedAt: 1 } });
    browser.copies.set('/song?name=My+song.wav&size=1764044', { blob: async () => MY_SONG.blob });
    for (let starts = 0; starts < 2; starts++) {
      const tab = await browser.openTab();
      expect([tab.currentSong().id, tab.useEqStore.getState()]).toEqual([
        '#My song.wav',
        record.sides,
      ]);
      await settle();
      await tab.close();
    }
    const tab = await browser.openTab();
    await tab.openTrack(audioFile(MY_SONG.name, MY_SONG.sizeBytes, 'new bounce'));
    expect([browser.stored(KEY), tab.songHarmony().timeline]).toEqual([null, []]);
  });

  it('with the sound of a song that is already known offers its EQ and keys', async () => {
    const tab = await createBrowser({ [KEY]: record }).openTab();
    await tab.openTrack(audioFile('copy.wav', 10, MY_SONG.blob.audioHash));
    await tab.openTrack(MY_SONG);
    tab.runAction(tab.offer());
    expect(tab.heardState()).toMatchObject({
      ...record.sides.B.eq,
      scaleSlots: record.song.scaleSlots,
    });
  });

  it('stays under its old key while the new one can’t be written', async () => {
    const browser = createBrowser({ [KEY]: record });
    browser.isFull = () => true;
    await (await browser.openTab()).openTrack(MY_SONG);
    await settle();
    expect(browser.stored(KEY)).toEqual(record);
  });
});

it('opens what version 3 stored, unchanged', async () => {
  const v3 = samples('v3');
  const browser = createBrowser(v3);
  const tab = await browser.openTab();
  expect([tab.heardState(), tab.useSettingsStore.getState()]).toEqual([v3.state, v3.settings]);
  const expectRecord = ({ song, sides }) =>
    expect([tab.currentSong(), tab.useEqStore.getState()]).toEqual([song, sides]);
  tab.setLive(true);
  expectRecord(v3['song.live']);
  await tab.openTrack(audioFile(MY_SONG.name, MY_SONG.sizeBytes, '5f1c09a7d2e4b836'));
  expectRecord(v3['song.5f1c09a7d2e4b836']);
  await settle();
  expect([...browser.storage.keys()]).toEqual(Object.keys(v3));
});

it.each(['v1', 'v2', 'v3'])(
  'plays a `state` of %s that is stored alone, whatever is detected',
  async (version) => {
    const { state } = samples(version);
    const tab = await createBrowser({ state }).openTab();
    await tab.finishAnalysis([1, 3, 5, 6], { tuningA4Hz: 450 });
    expect([tab.heardState(), tab.host.harmony.timeline]).toEqual([{ ...state, version: 3 }, []]);
  },
);

describe('two tabs on one song', () => {
  async function twoTabs() {
    const browser = createBrowser();
    const busy = await browser.openTab();
    await busy.openTrack(audioFile('song.wav'));
    addBand(busy, 100);
    await settle();
    return { browser, busy, stale: await browser.openTab({ stale: true }) };
  }

  it('keeps what each changed, down to a slot and a band', async () => {
    const { browser, busy, stale } = await twoTabs();
    chooseRoot(busy, 0, 2);
    busy.switchSide();
    addBand(busy, 200);
    await settle();
    chooseRoot(stale, 1, 5);
    stale.switchSide();
    stale.editEq((eq) => core.updateBand(eq, 0, { gainDb: 3 }));
    await settle();
    for (const tab of [busy, stale, await browser.openTab()]) {
      const { bands, scaleSlots } = tab.heardState();
      expect(bands).toMatchObject([{ gainDb: 3 }, { freqHz: 200 }]);
      expect(scaleSlots.slice(0, 2).map(({ scale }) => scale.root)).toEqual([2, 5]);
    }
  });

  it('lets a key that was chosen win over the other tab’s analysis', async () => {
    const { browser, busy, stale } = await twoTabs();
    chooseRoot(busy, 0, 2);
    await settle();
    await stale.finishAnalysis([7, 9]);
    await settle();
    for (const tab of [busy, await browser.openTab()]) {
      expect([tab.heardScale().root, tab.songHarmony().timeline]).toEqual([2, []]);
    }
  });

  it('writes nothing from a tab that only follows', async () => {
    const { browser, busy } = await twoTabs();
    const idle = await browser.openTab();
    await settle();
    browser.writes.length = 0;
    addBand(busy, 200);
    await settle();
    await idle.close();
    expect(freqs(idle)).toEqual([100, 200]);
    expect(browser.writes.sort()).toEqual(['lastSong', 'song.#song.wav', 'state']);
  });
});

describe('records', () => {
  async function withSongs(...files) {
    const browser = createBrowser();
    const tab = await browser.openTab();
    for (const [n, file] of files.entries()) {
      await tab.openTrack(file);
      addBand(tab, 100 * (n + 1));
      chooseRoot(tab, 0, n + 1);
      await settle();
    }
    return { browser, tab };
  }

  it('costs no other song when one is damaged, and no other part of that one', async () => {
    const files = ['a', 'b', 'c'].map((name) => audioFile(name));
    const { browser, tab } = await withSongs(...files);
    await tab.close();
    browser.storage.set('song.#a', '{"version":');
    const record = browser.stored('song.#b');
    record.sides.A.eq.bands = 7;
    browser.storage.set('song.#b', JSON.stringify(record));

    const next = await browser.openTab();
    expect(freqs(next)).toEqual([100, 200, 300]);
    await next.openTrack(files[1]);
    expect([freqs(next), next.heardScale().root]).toEqual([[], 2]);
    await next.openTrack(files[0]);
    expect(next.messages()).toContainEqual(expect.stringMatching(/for “a” could not be read/));
    await settle();
    expect(browser.storage.get('song.#a.backup.1')).toBe('{"version":');
    expect(browser.stored('song.#b.backup.1')).toEqual(record);
  });

  it('keeps copies of the last 500 MB, and a song without one asks for its file', async () => {
    const files = ['a', 'b', 'c'].map((name) => audioFile(name, 200e6));
    const { browser, tab } = await withSongs(...files);
    expect([...browser.copies.keys()].map((address) => address.match(/name=(\w)/)[1])).toEqual([
      'b',
      'c',
    ]);
    await tab.openRecent(browser.stored('song.#a').song.file);
    expect(tab.offer().text).toMatch(/“a” needs its file/);
    await tab.openTrack(files[0]);
    expect(freqs(tab)).toEqual([100]);
  });

  it('says so when there is no room for a new song, drops no old one, and takes it once there is', async () => {
    const { browser, tab } = await withSongs(audioFile('old'));
    const old = browser.storage.get('song.#old');
    browser.storage.set('song.#old', old.padEnd(2_500_000));
    await tab.openTrack(audioFile('new'));
    expect(tab.messages()).toContainEqual(expect.stringMatching(/no room to remember “new”/));
    await settle();
    expect([browser.stored('song.#old'), browser.stored('song.#new')]).toEqual([
      JSON.parse(old),
      null,
    ]);
    await tab.removeSong('#old');
    await settle();
    expect([browser.stored('song.#old'), browser.stored('song.#new').song.id]).toEqual([
      null,
      '#new',
    ]);
  });

  it('forgets the open song for good when it is removed', async () => {
    const { browser, tab } = await withSongs(audioFile('a'));
    await tab.removeSong('#a');
    await settle();
    await tab.close();
    expect([tab.currentSong().id, browser.stored('song.#a'), browser.copies.size]).toEqual([
      'demo',
      null,
      0,
    ]);
  });
});
