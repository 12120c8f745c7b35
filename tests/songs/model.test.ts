// Runs random sessions against a plain model: for each song, a flat table of what the user chose.
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import * as core from '../../packages/core/src';
import { stateWith } from '../../packages/core/src/testing/states';
import { audioFile, createBrowser, settle } from './browser';

vi.useFakeTimers();

const FILES = [
  null,
  audioFile('one.wav'),
  audioFile('renamed.wav', 12, '#one.wav'),
  audioFile('one.wav', 10, '#new bounce'),
];
const FLAT = core.splitState(core.defaultState()).eq;
const OTHER = { A: 'B', B: 'A' };

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const idOf = (file) => file?.blob.audioHash ?? 'demo';
const emptyHistory = () => ({ A: { past: [], future: [] }, B: { past: [], future: [] } });
const harmonicState = (n) =>
  stateWith([{ type: 'harmonicBell', freqHz: 100 + n }], core.buildScale(n % 12, 'lydian'));

/** How each row of the table is read from the app. A row's name is a kind and its numbers. */
const scaleIn = (tab, slot) => tab.heardState().scaleSlots[slot].scale;
const READERS = {
  A: (tab) => tab.useEqStore.getState().A.eq,
  B: (tab) => tab.useEqStore.getState().B.eq,
  side: (tab) => tab.useEqStore.getState().side,
  root: (tab, slot) => scaleIn(tab, slot).root,
  tuning: (tab, slot) => scaleIn(tab, slot).tuningA4Hz,
  amount: (tab, slot, note) => core.noteAmount(scaleIn(tab, slot), note),
  change: (tab, sec) => tab.host.harmony.timeline.find(({ atSec }) => atSec === sec)?.slot,
  chord: (tab, sec) => core.harmonyAt(tab.host.harmony, sec + 0.5).chord,
  loop: (tab) => tab.host.loop[1],
  second: (tab) => tab.host.sidechain,
};

async function startSession() {
  const browser = createBrowser();
  const songs = { demo: { side: 'A', A: FLAT } };
  let tab = await browser.openTab();
  let second = null;
  let [id, trackId] = ['demo', 'demo'];
  let history = emptyHistory();
  /** Makes every edit set a new value, so that each is an undo step. */
  let count = 0;

  const song = () => songs[id];
  const everything = () => [tab.currentSong(), tab.useEqStore.getState(), tab.songHarmony()];

  function chose(rows) {
    const steps = history[song().side];
    steps.past.push({ before: song(), after: (songs[id] = { ...song(), ...rows }) });
    steps.future = [];
  }

  function enter(next) {
    if (next === id) return;
    const { side, A, B } = song();
    [id, history] = [next, emptyHistory()];
    songs[id] ??= { side, A, B };
  }

  /** Takes back the rows that a step changed, unless the other side has changed them since. */
  function travel(from, to, go, goBack) {
    const steps = history[song().side];
    const step = steps[from].pop();
    const start = everything();
    go();
    if (step) goBack();
    expect(everything()).toEqual(start);
    if (!step) return;
    go();
    const rows = Object.keys({ ...step.before, ...step.after })
      .filter((row) => same(song()[row], step.after[row]))
      .map((row) => [row, step.before[row]]);
    steps[to].push({
      before: song(),
      after: (songs[id] = { ...song(), ...Object.fromEntries(rows) }),
    });
  }

  const actions = {
    async open(n) {
      await tab.openTrack(FILES[n % FILES.length]);
      enter(trackId);
      enter((trackId = idOf(FILES[n % FILES.length])));
    },
    live(_, on) {
      tab.setLive(on);
      enter(on ? 'live' : trackId);
    },
    async analysisEnds(n, retuned) {
      const roots = [n, n + 1, n + 2].slice(0, n % 4).map((root) => root % 12);
      const chords = [0, 3.2, 7.7].map((atSec) => ({ atSec, notes: [n % 12] }));
      const choices = tab.currentSong();
      await tab.finishAnalysis(roots, { chords, tuningA4Hz: retuned ? 450 : 440 });
      expect(tab.currentSong()).toBe(choices);
      const isShown = id === trackId && roots.length > 0 && !choices.slots[0].key;
      if (isShown) expect(scaleIn(tab, 0).root).toBe(roots[0]);
    },
    addBand() {
      const patch = { freqHz: 100 + ++count };
      const eq = song()[song().side];
      tab.editEq((each) => core.addBand(each, patch));
      if (eq.bands.length < 16) chose({ [song().side]: core.addBand(eq, patch) });
    },
    chooseKey(n) {
      const [slot, root] = [n % 3, (scaleIn(tab, n % 3).root + 1 + (n % 11)) % 12];
      tab.chooseKey(slot, tab.toKey(core.buildScale(root, 'lydian')));
      chose({ [`root ${slot}`]: root });
    },
    tune(n) {
      const hz = 415 + ++count / 10;
      tab.editKeys(n % 3, (keys) => core.setTuning(keys, hz));
      chose({ [`tuning ${n % 3}`]: hz });
    },
    pullTooth(n) {
      const amount = ++count / 1000;
      tab.editKeys(n % 3, (keys) => core.setNoteAmount(keys, n % 2, amount));
      chose({ [`amount ${n % 3} ${n % 2}`]: amount });
    },
    addChange(n) {
      const atSec = ++count + 0.5;
      tab.setChangeSlot(atSec, n % 3);
      chose({ [`change ${atSec}`]: n % 3 });
    },
    chooseChord(n) {
      const [fromSec, notes] = [n % 10, [++count % 12, Math.floor(count / 12) % 12]];
      tab.chooseChords([{ fromSec, toSec: fromSec + 2, notes }]);
      chose({ [`chord ${fromSec}`]: notes, [`chord ${fromSec + 1}`]: notes });
    },
    loopRegion() {
      const loop = { startSec: ++count / 10, endSec: 50 };
      tab.loopRegion(loop);
      chose({ loop });
    },
    async chooseSecondTrack() {
      const file = audioFile(`kick ${++count}.wav`);
      await tab.openSecondTrack(file);
      if (id !== 'live') chose({ second: idOf(file) });
    },
    loadPreset() {
      const state = harmonicState(++count);
      tab.loadPreset(core.createPreset('Mine', state));
      chose({ [song().side]: core.splitState(state).eq });
    },
    importFile(_, withKeys) {
      const state = harmonicState(++count);
      const file = { name: 'eq.json', state, warnings: [] };
      const keyRows = Object.keys(song()).filter((row) => /^(root|tuning|amount)/.test(row));
      tab.importState(file, withKeys);
      const keys = {
        ...Object.fromEntries(keyRows.map((row) => [row])),
        'root 0': count % 12,
        'tuning 0': 440,
      };
      chose({ [song().side]: core.splitState(state).eq, ...(withKeys && keys) });
    },
    switchSide() {
      tab.switchSide();
      songs[id] = { ...song(), B: song().B ?? song().A, side: OTHER[song().side] };
    },
    undo: () => travel('past', 'future', tab.undo, tab.redo),
    redo: () => travel('future', 'past', tab.redo, tab.undo),
    listen(n, bypass) {
      tab.changeListening({ bypass, soloed: [n % 2] });
      tab.seekTo(n);
    },
    async restart(_, losesCache) {
      await tab.close();
      if (losesCache) browser.analyses.clear();
      [tab, id, history] = [await browser.openTab(), trackId, emptyHistory()];
    },
    async openSecondTab() {
      tab.changeListening({});
      await settle();
      await second?.close();
      second = await browser.openTab({ stale: true });
    },
    async secondTabEdits() {
      if (!second || id === 'live') return;
      await settle();
      const patch = { outputGainDb: ++count / 100 };
      const [{ side }, theirs] = [second.useEqStore.getState(), second.currentSong().id];
      second.editEq((eq) => core.updateMaster(eq, patch));
      songs[theirs] = { ...songs[theirs], [side]: core.updateMaster(songs[theirs][side], patch) };
      if (theirs === id) history = emptyHistory();
      await settle();
      // Makes this tab's song the one that the next start opens.
      tab.changeListening({});
    },
  };

  async function expectChoices() {
    await vi.advanceTimersByTimeAsync(1);
    const rows = Object.entries(song()).filter(([, value]) => value !== undefined);
    const heard = rows.map(([row]) => {
      const [kind, ...numbers] = row.split(' ');
      return [row, READERS[kind](tab, ...numbers.map(Number))];
    });
    expect([tab.currentSong().id, tab.host.sidechain, heard]).toEqual([
      id,
      song().second ?? null,
      rows,
    ]);
  }

  async function expectEverySong() {
    await actions.restart(0, true);
    for (const n of FILES.keys()) {
      await actions.open(n);
      await expectChoices();
    }
    await settle();
    expect(browser.stored('state')).toEqual(tab.heardState());
    expect([...browser.storage.keys()].filter((key) => key.includes('backup'))).toEqual([]);
  }

  return { actions, expectChoices, expectEverySong };
}

it('loses no choice except by undoing it, and Undo then Redo changes nothing', async () => {
  const names = [
    ...Object.keys((await startSession()).actions),
    'undo',
    'undo',
    'redo',
    'switchSide',
  ];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(100), fc.boolean());
  const session = fc.array(step, { maxLength: 50, size: 'max' });
  const holds = fc.asyncProperty(session, async (steps) => {
    const { actions, expectChoices, expectEverySong } = await startSession();
    for (const [name, n, flag] of steps) {
      await actions[name](n, flag);
      await expectChoices();
    }
    await expectEverySong();
    vi.clearAllTimers();
  });
  await fc.assert(holds, { numRuns: 150 });
});
