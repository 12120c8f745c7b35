// A song is known by its sound, and keeps all that is its own.
import { afterEach, describe, expect, it, vi } from 'vitest';
import * as core from '../../packages/core/src';
import { audioFile, createBrowser, settle } from './browser';

vi.useFakeTimers();
afterEach(() => vi.clearAllTimers());

const [SONG, KICK] = [audioFile('song.wav'), audioFile('kick.wav')];
const [D, E, G] = [2, 4, 7];
const CHORDS = [0, 4, 8, 12].map((atSec, root) => ({ atSec, notes: [root] }));

const addBand = (tab, freqHz) => tab.editEq((eq) => core.addBand(eq, { freqHz }));
const heard = (tab) => [tab.heardState().bands.map(({ freqHz }) => freqHz), tab.heardScale().root];
const chords = (tab) =>
  tab.host.harmony.chords.map(({ atSec, notes }) => `${atSec}:${notes}`).join(' ');

/** A song with one band, found to be in D major. */
async function openSong() {
  const browser = createBrowser();
  const tab = await browser.openTab();
  await tab.openTrack(SONG);
  await tab.finishAnalysis([D], { chords: CHORDS });
  addBand(tab, 100);
  await settle();
  const restart = () =>
    settle()
      .then(tab.close)
      .then(() => browser.openTab());
  return { browser, tab, restart };
}

it('a renamed and retagged file is the same song, and is listed by its new name', async () => {
  const { browser, tab, restart } = await openSong();
  await tab.openTrack(null);
  await tab.openTrack(audioFile('final.wav', 99, SONG.blob.audioHash));
  const next = await restart();
  expect([heard(next), next.currentSong().file.name, browser.copies.size]).toEqual([
    [[100], D],
    'final.wav',
    1,
  ]);
});

it('a new bounce of the same name and size is analysed afresh, and offers the old one’s EQ', async () => {
  const { browser, tab } = await openSong();
  tab.chooseKey(0, (keys) => core.setRoot(keys, E));
  await tab.openTrack(null);
  await tab.openTrack(audioFile(SONG.name, SONG.sizeBytes, 'new bounce'));
  await tab.finishAnalysis([G]);
  await settle();
  expect(heard(tab)).toEqual([[], G]);
  tab.runAction(tab.offer());
  expect(heard(tab)).toEqual([[100], G]);
  await tab.openRecent(browser.stored('song.#song.wav').song.file);
  expect([tab.host.main, heard(tab)]).toEqual(['#song.wav', [[100], E]]);
});

it('the analysis is there at the next start, and takes no room in storage', async () => {
  const { browser, tab, restart } = await openSong();
  const record = browser.storage.get('song.#song.wav');
  const keys = [...browser.storage.keys()];
  await tab.finishAnalysis([G], { chords: CHORDS.slice(0, 2) });
  const next = await restart();
  expect([heard(next), chords(next)]).toEqual([[[100], G], '0:0 4:1']);
  expect([browser.storage.get('song.#song.wav'), [...browser.storage.keys()]]).toEqual([
    record,
    keys,
  ]);
});

it('live input keeps an EQ and a key of its own, and a restart opens the song', async () => {
  const { browser, tab, restart } = await openSong();
  tab.setLive(true);
  addBand(tab, 200);
  tab.chooseKey(0, (keys) => core.setRoot(keys, G));
  await settle();
  expect([browser.stored('state'), chords(tab)]).toEqual([tab.heardState(), '']);
  const next = await restart();
  expect(heard(next)).toEqual([[100], D]);
  next.setLive(true);
  expect(heard(next)).toEqual([[100, 200], G]);
});

it('Loop and the bit depth are remembered, and a held Bypass is not', async () => {
  const { tab, restart } = await openSong();
  tab.setLoop(false);
  tab.changeSettings({ exportBits: 16 });
  tab.changeListening({ bypass: true, isBypassHeld: true });
  const next = await restart();
  const { exportBits } = next.useSettingsStore.getState();
  expect([next.host.loop[0], exportBits, next.heardState().bypass]).toEqual([false, 16, false]);
});

describe('the second track', () => {
  it('goes and comes with its song, and is back after a restart', async () => {
    const { tab, restart } = await openSong();
    await tab.openSecondTrack(KICK);
    await tab.openTrack(audioFile('other.wav'));
    expect(tab.host.sidechain).toBeNull();
    await tab.openTrack(SONG);
    expect((await restart()).host.sidechain).toBe('#kick.wav');
  });

  it('asks for its file when its copy is gone, and stays the song’s', async () => {
    const { browser, tab, restart } = await openSong();
    await tab.openSecondTrack(KICK);
    await settle();
    browser.copies.delete([...browser.copies.keys()].find((address) => address.includes('kick')));
    const next = await restart();
    expect(next.offer().text).toMatch(/“kick.wav”, needs its file/);
    expect(next.currentSong().secondTrack.name).toBe(KICK.name);
  });

  it('is refused on live input, which can’t play it', async () => {
    const { tab } = await openSong();
    tab.setLive(true);
    await tab.openSecondTrack(KICK);
    expect([tab.currentSong().secondTrack, tab.host.sidechain]).toEqual([null, null]);
    expect(tab.messages().join()).toMatch(/Live input has no second track/);
  });

  it('leaves no analysis behind, if that arrives after it was removed', async () => {
    const { tab } = await openSong();
    await tab.openSecondTrack(KICK);
    tab.undo();
    tab.finishSecondAnalysis('#kick.wav', [G]);
    expect(tab.useAnalysisStore.getState().second).toBeNull();
  });

  it.each([
    ['declined', (tab) => tab.setUsesSecondHarmony(false)],
    ['removed', (tab) => tab.removeSecondTrack()],
    ['replaced', (tab) => tab.openSecondTrack(audioFile('bass.wav'))],
  ])('gives back the chosen keys once its own are %s', async (_, end) => {
    const { tab, restart } = await openSong();
    const timeline = [{ atSec: 50, slot: 1 }];
    tab.chooseKey(0, (keys) => core.setRoot(keys, E));
    tab.setTimeline(timeline);
    await tab.openSecondTrack(KICK);
    tab.finishSecondAnalysis('#kick.wav', [G]);
    tab.setUsesSecondHarmony(true);
    tab.editKeys(0, (keys) => core.setNoteAmount(keys, D, 0));
    const next = await restart();
    expect(next.heardScale().root).toBe(G);
    await end(next);
    const { root, noteAmounts } = next.heardScale();
    expect([root, noteAmounts[D], next.host.harmony.timeline]).toEqual([E, 0, timeline]);
  });

  it('gives an export its chords, also when the cache has lost them', async () => {
    const { browser, tab, restart } = await openSong();
    const ofSecond = { chords: [{ atSec: 0, notes: [G] }] };
    await tab.openSecondTrack(KICK);
    tab.finishSecondAnalysis('#kick.wav', [G], ofSecond);
    tab.setUsesSecondHarmony(true);
    tab.editEq((eq) => core.addBand(eq, { type: 'harmonicBell', follows: 'chords' }));
    await settle();
    browser.analyses.clear();

    const next = await restart();
    await next.finishAnalysis([D], { chords: CHORDS });
    void next.startExport();
    await settle();
    next.finishSecondAnalysis('#kick.wav', [G], ofSecond);
    await settle();
    expect(next.host.exported.chords).toEqual(ofSecond.chords);
  });

  it.each([
    [50, '0:7 50:', [30]],
    [100, '0:7', [30, 60, 90]],
    [150, '0:7', [30, 60, 90]],
  ])(
    'of %d s lends only what lies within both tracks',
    async (durationSec, expected, keysAtSec) => {
      const { tab, restart } = await openSong();
      await tab.openSecondTrack(KICK);
      tab.finishSecondAnalysis('#kick.wav', [G, E, G, E, G].slice(0, Math.ceil(durationSec / 30)), {
        chords: [0, 120].flatMap((atSec) => (atSec < durationSec ? { atSec, notes: [G] } : [])),
        durationSec,
      });
      tab.setUsesSecondHarmony(true);
      const next = await restart();
      expect(chords(next)).toBe(expected);
      expect(next.host.harmony.timeline.map(({ atSec }) => atSec)).toEqual(keysAtSec);
    },
  );

  it.each([
    [false, 'demo'],
    [true, '#song.wav'],
  ])('analysed before each of three crashes: %s, leaves %s open', async (isAnalysed, id) => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { tab } = await openSong();
    await tab.openSecondTrack(KICK);
    for (let crashes = 0; crashes < 3; crashes++) {
      if (crashes > 0) await tab.startHost();
      await tab.finishAnalysis([D]);
      if (isAnalysed) tab.finishSecondAnalysis('#kick.wav', [G]);
      tab.crashHost();
    }
    await settle();
    expect(tab.currentSong().id).toBe(id);
  });
});

describe('going live', () => {
  it('leaves the chords that were being recorded with their song', async () => {
    const { tab } = await openSong();
    tab.startRecording();
    tab.press('finger', [G]);
    tab.seekTo(0.4);
    tab.setLive(true);
    expect(tab.currentSong().chords).toEqual([]);
    tab.setLive(false);
    expect(tab.currentSong().chords).toEqual([{ fromSec: 0, toSec: 0.4, notes: [G] }]);
  });

  it('and soloing a band solos none of the song’s after a restart', async () => {
    const { tab, restart } = await openSong();
    tab.setLive(true);
    tab.editEq((eq) => core.updateBands(eq, { 0: { freqHz: 5000 } }));
    tab.setSolo([0], true);
    const { bands } = (await restart()).heardState();
    expect(bands).toMatchObject([{ freqHz: 100, solo: false }]);
  });
});

describe('chosen chords', () => {
  it.each([
    ['inside it', [[2, 9, 9]], [5, 6, 7], '0:0 4:1 5:7 6:1 8:2 12:3'],
    [
      'beside it',
      [
        [2, 9, 9],
        [5, 6, 5],
      ],
      [7, 8, 7],
      '0:0 2:9 7:7 8:9 9:2 12:3',
    ],
    [
      'across it',
      [
        [2, 9, 9],
        [5, 6, 5],
      ],
      [4, 5.5, 7],
      '0:0 2:9 4:7 5.5:9 9:2 12:3',
    ],
    [
      'as a split',
      [
        [2, 9, 9],
        [10, 11, 5],
      ],
      [5, 9, 9],
      '0:0 2:9 5:9 9:2 12:3',
    ],
  ])('are undone on A, and one chosen on B %s stays', async (_, onA, onB, expected) => {
    const { tab } = await openSong();
    const choose = ([fromSec, toSec, root]) =>
      tab.chooseChords([{ fromSec, toSec, notes: [root] }]);
    onA.forEach(choose);
    tab.switchSide();
    choose(onB);
    tab.switchSide();
    const before = tab.currentSong().chords;
    tab.undo();
    expect(chords(tab)).toBe(expected);
    tab.redo();
    expect(tab.currentSong().chords).toEqual(before);
  });

  it('hide the detected ones in their span, outlast a new analysis, and can be dropped', async () => {
    const { tab } = await openSong();
    tab.chooseChords([{ fromSec: 2, toSec: 9, notes: [9] }]);
    tab.chooseChords([{ fromSec: 5, toSec: 6, notes: [] }]);
    expect(chords(tab)).toBe('0:0 2:9 5: 6:9 9:2 12:3');
    await tab.finishAnalysis([D], { chords: [{ atSec: 3, notes: [7] }] });
    expect(chords(tab)).toBe('2:9 5: 6:9 9:7');
    tab.dropChordChoices({ fromSec: 0, toSec: 7 });
    expect(chords(tab)).toBe('3:7 7:9 9:7');
  });

  it('reach the graph as they pass, with no new state and no save', async () => {
    const { browser, tab } = await openSong();
    const state = tab.heardState();
    browser.writes.length = 0;
    tab.seekTo(9);
    await settle();
    expect([tab.soundingScale().chord, browser.writes]).toEqual([[2], []]);
    expect(tab.heardState()).toBe(state);
  });

  it('give way to a latched chord, which auto gain is then measured with', async () => {
    const { tab } = await openSong();
    tab.press('finger', [G]);
    expect(chords(tab)).toBe('0:0 4:1 8:2 12:3');
    tab.toggleLatch();
    expect(chords(tab)).toBe('0:7');
    tab.stopPlaying();
    expect(chords(tab)).toBe('0:0 4:1 8:2 12:3');
  });

  it('are not hidden by a chord that was latched in another song', async () => {
    const { tab } = await openSong();
    await tab.openTrack(KICK);
    tab.toggleLatched([G]);
    await tab.openTrack(SONG);
    expect(chords(tab)).toBe('0:0 4:1 8:2 12:3');
  });

  it('are offered to a preset’s resonator, which follows the key', async () => {
    const { tab } = await openSong();
    const preset = core.FACTORY_PRESETS.find(({ name }) => name === 'Singing Drums');
    tab.loadPreset(preset);
    expect(tab.offer()).toBeUndefined();
    tab.chooseChords([{ fromSec: 2, toSec: 9, notes: [9] }]);
    tab.loadPreset(preset);
    tab.runAction(tab.offer());
    expect(tab.heardState().bands).toMatchObject([{ follows: 'chords' }]);
  });

  it('are not sent again for an edit of a band or a note', async () => {
    const { tab } = await openSong();
    tab.chooseChords([{ fromSec: 2, toSec: 9, notes: [9] }]);
    const { harmony } = tab.host;
    addBand(tab, 200);
    tab.editKeys(0, (keys) => core.setNoteAmount(keys, 1, 0));
    expect(tab.host.harmony).toBe(harmony);
  });
});
