import { afterEach, describe, expect, it, vi } from 'vitest';
import * as core from '../../packages/core/src';
import { stateWith } from '../../packages/core/src/testing/states';
import { audioFile, createBrowser, settle } from './browser';

vi.useFakeTimers();
afterEach(() => vi.clearAllTimers());

const SONG = audioFile('song.wav');
const [C, D, E, F_SHARP, G, A] = [0, 2, 4, 6, 7, 9];

const addBand = (tab, freqHz) => tab.editEq((eq) => core.addBand(eq, { freqHz }));
const freqs = (tab) => tab.heardState().bands.map(({ freqHz }) => freqHz);
const roots = (tab) => tab.currentSong().scaleSlots.map(({ scale }) => scale.root);
const chooseRoot = (tab, slot, root) => tab.chooseKey(slot, (keys) => core.setRoot(keys, root));
const leaveAlone = (tab, note) => tab.editKeys(0, (keys) => core.setNoteAmount(keys, note, 0));
const leftAlone = (tab) => tab.heardScale().noteAmounts?.indexOf(0);
const stateFile = (state) => ({ name: 'eq.json', state, warnings: [] });
const inKey = (root) => stateWith([{ freqHz: 777 }], core.buildScale(root, 'major'));
const offers = (tab) => tab.useNoticeStore.getState().notices.flatMap(({ action }) => action ?? []);
const offered = (tab) => offers(tab).map(({ label }) => label);

/** A new song, in the demo loop's A minor until it is analysed. */
async function openSong() {
  const browser = createBrowser();
  const tab = await browser.openTab();
  await tab.openTrack('main', SONG);
  return { browser, tab };
}

describe('the analysis', () => {
  it('leaves an amount on the note that it was set for', async () => {
    const { tab } = await openSong();
    leaveAlone(tab, F_SHARP);
    tab.finishAnalysis(D);
    expect([tab.heardScale().root, leftAlone(tab)]).toEqual([D, F_SHARP]);
  });

  it('gives a song none of the last song’s amounts', async () => {
    const { tab } = await openSong();
    leaveAlone(tab, F_SHARP);
    await tab.openTrack('main', audioFile('next.wav'));
    tab.finishAnalysis(D);
    expect(tab.heardScale()).toEqual(core.buildScale(D, 'major'));
  });

  it('takes no step out of Undo or Redo, and is never undone with one', async () => {
    const { tab } = await openSong();
    const loopRegion = { startSec: 1, endSec: 5 };
    addBand(tab, 100);
    tab.setLoopRegion(loopRegion);
    chooseRoot(tab, 0, E);
    tab.undo();
    tab.finishAnalysis(D);
    tab.undo();
    expect([freqs(tab), tab.currentSong().loopRegion, roots(tab)[0]]).toEqual([[100], null, D]);
    tab.redo();
    expect([tab.currentSong().loopRegion, roots(tab)[0]]).toEqual([loopRegion, D]);
    tab.redo();
    expect(roots(tab)[0]).toBe(E);
  });

  it('lets Undo bring back the keys of a Reset that came before it', async () => {
    const { tab } = await openSong();
    chooseRoot(tab, 0, E);
    tab.resetApp();
    tab.finishAnalysis(D);
    expect(roots(tab)[0]).toBe(D);
    tab.undo();
    expect(roots(tab)[0]).toBe(E);
  });

  it('offers the previous key without taking back what was set since', async () => {
    const { tab } = await openSong();
    tab.finishAnalysis(D, E);
    chooseRoot(tab, 4, G);
    leaveAlone(tab, F_SHARP);
    tab.runAction(tab.offer());
    expect([roots(tab).slice(0, 5), leftAlone(tab)]).toEqual([[A, C, C, C, G], F_SHARP]);
  });

  it('leaves an imported key, also one that the song had by default', async () => {
    const { tab } = await openSong();
    tab.importState(stateFile(tab.heardState()), true);
    tab.finishAnalysis(D);
    expect(roots(tab)[0]).toBe(A);
  });
});

it('asks before an import replaces the slots that a detected timeline plays', async () => {
  const { tab } = await openSong();
  tab.finishAnalysis(D, E);
  expect(tab.replacesSongKeys(stateFile(inKey(G)))).toBe(true);
});

describe('a step that changed the EQ and the keys', () => {
  it('is redone in order after the other side has undone half of it', async () => {
    const { tab } = await openSong();
    chooseRoot(tab, 0, D);
    tab.importState(stateFile(inKey(G)), true);
    [tab.switchSide, tab.undo, tab.undo, tab.switchSide, tab.undo].forEach((run) => run());
    for (let n = 0; n < 3; n++) tab.redo();
    expect([freqs(tab), roots(tab)[0]]).toEqual([[777], G]);
  });

  it('is undone in order after the other side has redone half of it', async () => {
    const { tab } = await openSong();
    tab.importState(stateFile(inKey(G)), true);
    addBand(tab, 100);
    [tab.switchSide, tab.undo, tab.redo, tab.switchSide].forEach((run) => run());
    for (let n = 0; n < 3; n++) tab.undo();
    expect([freqs(tab), roots(tab)[0]]).toEqual([[], A]);
  });
});

describe('an offer', () => {
  it('of the previous key outlasts a preset, and other messages', async () => {
    const { tab } = await openSong();
    tab.finishAnalysis(D);
    tab.loadPreset(core.FACTORY_PRESETS[0]);
    for (const text of ['one', 'two', 'three']) tab.notify(text);
    expect([offered(tab), tab.messages().slice(1)]).toEqual([['Keep A minor'], ['two', 'three']]);
  });

  it('of the previous EQ outlasts the analysis, but not another EQ', async () => {
    const { tab } = await openSong();
    await tab.openTrack('main', null);
    addBand(tab, 100);
    await tab.openTrack('main', SONG);
    tab.finishAnalysis(D);
    expect(offered(tab)).toEqual(['Keep the previous EQ', 'Keep A minor']);
    tab.importState(stateFile(inKey(G)), false);
    expect(offered(tab)).toEqual(['Keep A minor']);
  });
});

describe('two tabs that edit one slot', () => {
  /** The scale after one tab has chosen G major, and a stale one has then made its own edit. */
  async function scaleAfter(staleEdit) {
    const { browser, tab } = await openSong();
    tab.finishAnalysis(D);
    await settle();
    const stale = await browser.openTab({ stale: true });
    chooseRoot(tab, 0, G);
    await settle();
    staleEdit(stale);
    await settle();
    return (await browser.openTab()).heardScale();
  }

  it('keep one’s key and the other’s amount', async () => {
    const scale = await scaleAfter((tab) => leaveAlone(tab, F_SHARP));
    expect(scale).toMatchObject(core.buildScale(G, 'major'));
    expect(scale.noteAmounts?.indexOf(0)).toBe(F_SHARP);
  });

  it('never mix one’s root with the other’s notes', async () => {
    const toDorian = (tab) => tab.chooseKey(0, (keys) => core.setKey(keys, D, 'dorian'));
    expect(await scaleAfter(toDorian)).toEqual(core.buildScale(D, 'dorian'));
  });
});

describe('a restart without a record', () => {
  it('keeps the timeline of a song that storage had no room for', async () => {
    const { browser, tab } = await openSong();
    browser.isFull = (key) => key.startsWith('song.');
    tab.finishAnalysis(D, E);
    await settle();
    await tab.close();
    const { scaleSlots, timeline } = tab.currentSong();
    expect((await browser.openTab()).currentSong()).toMatchObject({ scaleSlots, timeline });
  });

  it('gives the demo loop the last EQ but not its keys, and promises nothing', async () => {
    const { browser, tab } = await openSong();
    browser.isFull = (key) => key.startsWith('song.');
    tab.finishAnalysis(D);
    addBand(tab, 100);
    await settle();
    await tab.close();
    browser.copies.clear();
    const next = await browser.openTab();
    expect([freqs(next), roots(next)[0], offered(next)]).toEqual([[100], A, []]);
  });
});
