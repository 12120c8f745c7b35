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
const roots = (tab) => tab.songHarmony().scaleSlots.map(({ scale }) => scale.root);
const chooseRoot = (tab, slot, root) => tab.chooseKey(slot, (keys) => core.setRoot(keys, root));
const leaveAlone = (tab, note) => tab.editKeys(0, (keys) => core.setNoteAmount(keys, note, 0));
const leftAlone = (tab) => tab.heardScale().noteAmounts?.indexOf(0);
const stateFile = (state) => ({ name: 'eq.json', state, warnings: [] });
const inKey = (root) => stateWith([{ freqHz: 777 }], core.buildScale(root, 'major'));
const offers = (tab) => tab.useNoticeStore.getState().notices.flatMap(({ action }) => action ?? []);
const offered = (tab) => offers(tab).map(({ label }) => label);

/** A new song, in the A minor chosen for the last one until it is analysed. */
async function openSong() {
  const browser = createBrowser();
  const tab = await browser.openTab();
  chooseRoot(tab, 0, A);
  await tab.openTrack(SONG);
  return { browser, tab };
}

describe('the analysis', () => {
  it('leaves an amount on the note that it was set for', async () => {
    const { tab } = await openSong();
    leaveAlone(tab, F_SHARP);
    await tab.finishAnalysis([D]);
    expect([tab.heardScale().root, leftAlone(tab)]).toEqual([D, F_SHARP]);
  });

  it('gives a song none of the last song’s amounts', async () => {
    const { tab } = await openSong();
    leaveAlone(tab, F_SHARP);
    await tab.openTrack(audioFile('next.wav'));
    await tab.finishAnalysis([D]);
    expect(tab.heardScale()).toEqual(core.buildScale(D, 'major'));
  });

  it('takes no step out of Undo or Redo, and is never undone with one', async () => {
    const { tab } = await openSong();
    const loopRegion = { startSec: 1, endSec: 5 };
    addBand(tab, 100);
    tab.setLoopRegion(loopRegion);
    chooseRoot(tab, 0, E);
    tab.undo();
    await tab.finishAnalysis([D]);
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
    await tab.finishAnalysis([D]);
    expect(roots(tab)[0]).toBe(D);
    tab.undo();
    expect(roots(tab)[0]).toBe(E);
  });

  it('offers the previous key without taking back what was set since', async () => {
    const { tab } = await openSong();
    await tab.finishAnalysis([D, E]);
    chooseRoot(tab, 4, G);
    leaveAlone(tab, F_SHARP);
    tab.runAction(tab.offer());
    expect([roots(tab).slice(0, 5), leftAlone(tab)]).toEqual([[A, C, C, C, G], F_SHARP]);
  });

  it('leaves an imported key, also one that the song had by default', async () => {
    const { tab } = await openSong();
    tab.importState(stateFile(tab.heardState()), true);
    await tab.finishAnalysis([D]);
    expect(roots(tab)[0]).toBe(A);
  });
});

it('asks before an import replaces a song’s detected key, but not the demo loop’s', async () => {
  const tab = await createBrowser().openTab();
  expect(tab.replacesSongKeys(stateFile(inKey(G)))).toBe(false);
  await tab.openTrack(SONG);
  await tab.finishAnalysis([D]);
  expect([G, D].map((root) => tab.replacesSongKeys(stateFile(inKey(root))))).toEqual([true, false]);
});

describe('a choice made before the analysis', () => {
  it('of a tuning holds in every key that is found', async () => {
    const { tab } = await openSong();
    tab.editKeys(0, (keys) => core.setTuning(keys, 432));
    await tab.finishAnalysis([D, E]);
    tab.seekTo(40);
    expect(tab.heardScale()).toEqual(core.buildScale(E, 'major', 432));
  });

  it('of a root holds for the whole song, at the tuning that is found', async () => {
    const { tab } = await openSong();
    chooseRoot(tab, 0, G);
    await tab.finishAnalysis([D, E], { tuningA4Hz: 432 });
    tab.seekTo(40);
    expect(tab.heardScale()).toEqual(core.buildScale(G, 'minor', 432));
  });

  it.each([
    [0, A],
    [1, C],
  ])('of slot %d holds, with its key', async (slot, root) => {
    const { tab } = await openSong();
    tab.pickSlot(slot);
    await tab.finishAnalysis([D, E]);
    expect([tab.heardSlot(), tab.heardScale().root, tab.host.harmony.timeline]).toEqual([
      slot,
      root,
      [],
    ]);
  });
});

describe('keys', () => {
  const sources = (tab) => tab.songHarmony().sources.slice(0, 3);

  it('are chosen or detected slot by slot, and show the analysis again once a choice is gone', async () => {
    const { tab } = await openSong();
    await tab.finishAnalysis([D, E]);
    tab.moveChange(30, 35);
    chooseRoot(tab, 1, E);
    await tab.finishAnalysis([G]);
    expect([sources(tab), roots(tab).slice(0, 2)]).toEqual([
      ['detected', 'chosen', 'none'],
      [D, E],
    ]);
    tab.editSong(tab.withoutChosenKeys());
    expect([sources(tab), roots(tab)[0]]).toEqual([['detected', 'none', 'none'], G]);
  });

  it.each([[[D]], [[D, E]]])(
    'go with the change that is deleted, in a song in %j',
    async (found) => {
      const { tab } = await openSong();
      await tab.finishAnalysis(found);
      tab.seekTo(30);
      tab.pickSlot(1);
      tab.addChange();
      tab.removeChange(30);
      expect([tab.heardScale().root, tab.host.harmony.timeline]).toEqual([D, []]);
    },
  );

  it('are auditioned in one section, until the playhead leaves it', async () => {
    const { tab } = await openSong();
    await tab.finishAnalysis([D, E]);
    tab.pickSlot(1);
    expect([tab.heardScale().root, core.harmonyAt(tab.host.harmony, 5).slot]).toEqual([E, 1]);
    [40, 5].forEach(tab.seekTo);
    expect([tab.heardScale().root, core.harmonyAt(tab.host.harmony, 5).slot]).toEqual([D, 0]);
  });

  it('set by Detect leave each amount on its note', async () => {
    const { tab } = await openSong();
    leaveAlone(tab, F_SHARP);
    tab.finishDetection({ state: 'done', root: D, mode: 'major', confidence: 1 });
    expect([roots(tab)[0], leftAlone(tab)]).toEqual([D, F_SHARP]);
    tab.applyDetection({ root: G, mode: 'major' });
    expect([roots(tab)[0], leftAlone(tab)]).toEqual([G, F_SHARP]);
  });
});

describe('Undo', () => {
  it('keeps the name that the EQ was saved under, until it changes the EQ', async () => {
    const { tab } = await openSong();
    addBand(tab, 100);
    chooseRoot(tab, 0, E);
    tab.savePresetAs('Mine');
    const { origin } = tab.heardSide();
    tab.undo();
    expect(tab.heardSide().origin).toEqual(origin);
    tab.undo();
    expect(tab.heardSide().origin).toBeNull();
  });

  it('on one side leaves what was done on the other', async () => {
    const { tab } = await openSong();
    leaveAlone(tab, F_SHARP);
    tab.switchSide();
    tab.undo();
    expect(leftAlone(tab)).toBe(F_SHARP);
    leaveAlone(tab, G);
    tab.switchSide();
    tab.undo();
    expect(leftAlone(tab)).toBe(G);
  });

  it('and Redo bring a loop back as it was', async () => {
    const { tab } = await openSong();
    const region = { startSec: 1, endSec: 5 };
    tab.setLoop(false);
    tab.loopRegion(region);
    tab.undo();
    expect(tab.host.loop).toEqual([false, null]);
    tab.redo();
    expect(tab.host.loop).toEqual([true, region]);
  });

  it('takes back a Reset, which leaves the other side', async () => {
    const { tab } = await openSong();
    addBand(tab, 100);
    tab.switchSide();
    addBand(tab, 200);
    tab.switchSide();
    const sides = tab.useEqStore.getState();
    tab.resetApp();
    expect([freqs(tab), tab.useEqStore.getState().B]).toEqual([[], sides.B]);
    tab.undo();
    expect(tab.useEqStore.getState()).toEqual(sides);
  });
});

describe('an offer', () => {
  it('of the previous key is not made for the first song', async () => {
    const tab = await createBrowser().openTab();
    await tab.openTrack(SONG);
    await tab.finishAnalysis([D]);
    expect([tab.messages(), offered(tab)]).toEqual([['The key is D major'], []]);
  });

  it('of the previous key outlasts a preset, and other messages', async () => {
    const { tab } = await openSong();
    await tab.finishAnalysis([D]);
    tab.loadPreset(core.FACTORY_PRESETS[0]);
    for (const text of ['one', 'two', 'three']) tab.notify(text);
    expect([offered(tab), tab.messages().slice(1)]).toEqual([['Use A minor'], ['two', 'three']]);
  });

  it('of the previous EQ outlasts the analysis, but not another EQ', async () => {
    const { tab } = await openSong();
    await tab.openTrack(null);
    addBand(tab, 100);
    await tab.openTrack(SONG);
    await tab.finishAnalysis([D]);
    expect(offered(tab)).toEqual(['Carry over the previous EQ', 'Use A minor']);
    tab.importState(stateFile(inKey(G)), false);
    expect(offered(tab)).toEqual(['Use A minor']);
  });
});

describe('two tabs that edit one slot', () => {
  /** The scale after one tab has chosen G major, and a stale one has then made its own edit. */
  async function scaleAfter(staleEdit) {
    const { browser, tab } = await openSong();
    await tab.finishAnalysis([D]);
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
    await tab.finishAnalysis([D, E]);
    await settle();
    await tab.close();
    const { scaleSlots, timeline } = tab.songHarmony();
    expect((await browser.openTab()).songHarmony()).toMatchObject({ scaleSlots, timeline });
  });

  it('gives the demo loop the last EQ but not its keys, and promises nothing', async () => {
    const { browser, tab } = await openSong();
    browser.isFull = (key) => key.startsWith('song.');
    await tab.finishAnalysis([D]);
    addBand(tab, 100);
    await settle();
    await tab.close();
    browser.copies.clear();
    const next = await browser.openTab();
    expect([freqs(next), roots(next)[0], offered(next)]).toEqual([[100], A, []]);
  });
});
