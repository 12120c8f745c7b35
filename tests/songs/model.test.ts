// Runs random sessions against a plain model of what each song should hold.
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import * as core from '../../packages/core/src';
import { stateWith } from '../../packages/core/src/testing/states';
import { audioFile, createBrowser, settle } from './browser';

vi.useFakeTimers();

const FILES = [null, audioFile('one.wav'), audioFile('two.wav'), audioFile('two.wav', 11)];
const FLAT = core.splitState(core.defaultState()).eq;
const OTHER = { A: 'B', B: 'A' };

const keysWith = (scale) => ({
  scaleSlots: core.setScale(core.defaultState(), 0, scale).scaleSlots,
  timeline: [],
  chosen: false,
});

const withKey = ({ scaleSlots }, activeSlot, root, type) =>
  core.setKey({ scaleSlots, activeSlot }, root, type).scaleSlots;

const harmonicState = (n) => ({
  ...stateWith(
    [{ type: 'harmonicBell', freqHz: 100 + n, solo: true }],
    core.buildScale(n % 12, 'lydian'),
  ),
  bypass: true,
});

async function startSession() {
  const browser = createBrowser();
  const demo = { keys: keysWith(core.buildScale(9, 'minor')), detected: true };
  const songs = { demo: { ...demo, side: 'A', A: FLAT, B: null } };
  let tab = await browser.openTab();
  let second = null;
  let id = 'demo';
  /** Undo steps, as what each owner held before. */
  let steps = [];
  /** Makes every value that is set a new one. */
  let count = 0;

  const song = () => songs[id];
  const heardSlot = () => tab.heardState().activeSlot;

  function edit(changes) {
    const changed = Object.keys(changes).filter(
      (owner) => JSON.stringify(changes[owner]) !== JSON.stringify(song()[owner]),
    );
    const owners = Object.keys(changes).filter((each) => each !== 'keys' || changed.includes(each));
    const before = owners.filter((owner) => song()[owner]).map((owner) => [owner, song()[owner]]);
    if (before.length > 0) steps.push(Object.fromEntries(before));
    Object.assign(song(), changes);
  }
  const editEq = (eq) => edit({ [song().side]: eq });
  const editKeys = (change) => edit({ keys: { ...song().keys, chosen: true, ...change } });

  const actions = {
    async open(n, accept) {
      const file = FILES[n % FILES.length];
      const [previous, scale] = [song(), tab.heardScale()];
      const offered = tab.offer();
      await tab.openTrack('main', file);
      if (tab.songIdOf(file) === id) return;
      [id, steps] = [tab.songIdOf(file), []];
      songs[id] ??= { ...previous, keys: keysWith(scale), detected: false };
      const differs = !core.sameEq(previous[previous.side], song()[song().side]);
      expect(Boolean(tab.offer()) && tab.offer() !== offered).toBe(differs);
      if (!differs || !accept) return;
      tab.runAction(tab.offer());
      editEq(previous[previous.side]);
    },
    analysisEnds(n) {
      const root = n % 12;
      const timeline = [{ atSec: 30, slot: 1 }];
      const keys = [root, (root + 1) % 12].map((each) => ({ root: each, type: 'major' }));
      const { tuningA4Hz } = song().keys.scaleSlots[0].scale;
      tab.setDetectedKeys(id, { keys, tuningA4Hz, timeline });
      if (song().detected || song().keys.chosen) return;
      const scaleSlots = keys.reduce(
        (slots, key, activeSlot) =>
          core.setTuning(
            {
              scaleSlots: withKey({ scaleSlots: slots }, activeSlot, key.root, key.type),
              activeSlot,
            },
            tuningA4Hz,
          ).scaleSlots,
        song().keys.scaleSlots,
      );
      Object.assign(song(), { detected: true, keys: { scaleSlots, timeline, chosen: false } });
    },
    addBand() {
      const patch = { freqHz: 100 + ++count };
      tab.editEq((eq) => core.addBand(eq, patch));
      if (song()[song().side].bands.length < 16) editEq(core.addBand(song()[song().side], patch));
    },
    chooseKey(n) {
      const [slot, root] = [n % 3, n % 12];
      tab.chooseKey(slot, (keys) => core.setKey(keys, root, 'dorian'));
      editKeys({ scaleSlots: withKey(song().keys, slot, root, 'dorian') });
    },
    addChange(n) {
      const change = { atSec: 40 + ++count, slot: n % 3 };
      tab.setChangeSlot(change.atSec, change.slot);
      editKeys({ timeline: [...song().keys.timeline, change] });
    },
    loadOwnPreset(n, accept) {
      const [state, slot] = [harmonicState(++count + n), heardSlot()];
      const { bypass } = tab.heardState();
      tab.loadPreset(core.createPreset('Mine', state));
      editEq(core.splitState(state).eq);
      expect(tab.heardState()).toMatchObject({ bypass, bands: [{ solo: false }] });
      if (!accept || !tab.offer()) return;
      tab.runAction(tab.offer());
      const { scaleSlots } = core.setScale(song().keys, slot, core.activeScale(state));
      editKeys({ scaleSlots });
    },
    loadFactoryPreset(n) {
      const preset = core.FACTORY_PRESETS[n % core.FACTORY_PRESETS.length];
      tab.loadPreset(preset);
      editEq(core.factoryEq(preset));
    },
    importFile(n, accept) {
      const state = core.setTuning(harmonicState(n), 415 + ++count / 10);
      const file = { name: 'eq.json', state, warnings: [] };
      const asks = tab.replacesSongKeys(file);
      if (song().keys.chosen) expect(asks).toBe(true);
      tab.importState(file, !asks || accept);
      const keys = { ...song().keys, scaleSlots: state.scaleSlots, chosen: true };
      edit({ [song().side]: core.splitState(state).eq, ...((!asks || accept) && { keys }) });
    },
    switchSide() {
      tab.switchSide();
      Object.assign(song(), { B: song().B ?? song().A, side: OTHER[song().side] });
    },
    undo() {
      const listening = tab.useListeningStore.getState();
      tab.undo();
      expect(tab.useListeningStore.getState()).toBe(listening);
      const owners = ['keys', song().side];
      const step = steps.findLast((each) => owners.some((owner) => owner in each)) ?? {};
      for (const owner of owners.filter((each) => each in step)) {
        song()[owner] = step[owner];
        Reflect.deleteProperty(step, owner);
      }
    },
    listen: (n, bypass) =>
      tab.changeListening({ bypass, soloed: [n % 2], audition: { atSec: 0, slot: n % 3 } }),
    async restart() {
      await vi.advanceTimersByTimeAsync(0);
      tab.changeListening({});
      await tab.close();
      [tab, steps] = [await browser.openTab(), []];
    },
    async openSecondTab() {
      tab.changeListening({});
      await settle();
      await second?.close();
      second = await browser.openTab({ stale: true });
    },
    async secondTabListens(_, bypass) {
      await settle();
      second?.changeListening({ bypass });
      await settle();
    },
    async secondTabEdits() {
      if (!second) return;
      await settle();
      const patch = { outputGainDb: ++count / 100 };
      const { side } = second.useEqStore.getState();
      const theirs = songs[second.currentSong().id];
      second.editEq((eq) => core.updateMaster(eq, patch));
      theirs[side] = core.updateMaster(theirs[side], patch);
      if (theirs === song()) steps = [];
      await settle();
    },
  };

  function expectOpenSong() {
    const { side, A, B } = tab.useEqStore.getState();
    const { scaleSlots, timeline, keySource } = tab.currentSong();
    const { detected, ...wanted } = song();
    const keys = { scaleSlots, timeline, chosen: keySource === 'chosen' };
    expect(tab.currentSong().id).toBe(id);
    expect({ side, A: A.eq, B: B?.eq ?? null, keys }).toEqual(wanted);
    expect(keySource === 'default').toBe(!detected && !keys.chosen);
  }

  async function expectEverySong() {
    await actions.restart();
    for (const [n, file] of FILES.entries()) {
      if (songs[tab.songIdOf(file)]) await actions.open(n, false);
      expectOpenSong();
    }
    await settle();
    expect(browser.stored('state')).toEqual(tab.heardState());
    expect([...browser.storage.keys()].filter((key) => key.includes('backup'))).toEqual([]);
  }

  return { actions, expectOpenSong, expectEverySong };
}

it('changes a song’s keys only by its first analysis or by hand, and loses nothing set', async () => {
  const names = Object.keys((await startSession()).actions);
  const step = fc.tuple(fc.constantFrom(...names, 'open', 'undo'), fc.nat(100), fc.boolean());
  const session = fc.array(step, { maxLength: 40, size: 'max' });
  const holds = fc.asyncProperty(session, async (steps) => {
    const { actions, expectOpenSong, expectEverySong } = await startSession();
    for (const [name, n, accept] of steps) {
      await actions[name](n, accept);
      expectOpenSong();
    }
    await expectEverySong();
    vi.clearAllTimers();
  });
  await fc.assert(holds, { numRuns: 120 });
});
