import { buildScale, setKey } from '@musical-eq/core';
import { act, screen } from '@testing-library/react-native';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { detectInPlayer } from '../stores/analysis/detect-in-player';
import { heardScale } from '../stores/listening/heard-state';
import { undo } from '../stores/history/history';
import { chooseKey, setLoopRegion } from '../stores/song/song-actions';
import { songHarmony } from '../stores/song/song-harmony';
import { mountPlayer, page, pick, press } from '../testing/phone-player';

const section = (atSec, root, mode = 'major') => ({
  atSec,
  root,
  mode,
  confidence: 0.9,
  noteShares: Array(12).fill(1 / 12),
});
const THREE_SECTIONS = [section(0, 10), section(60, 11), section(120, 10)];

const analysed = (sections, tuningA4Hz = 440.8, input = 'file') =>
  page.say({
    type: 'analysed',
    input,
    summary: { sections, chords: [], tuningA4Hz, durationSec: 180, waveform: Array(400).fill(1) },
  });

async function open(name) {
  await pick('Open file', name);
  await page.finishOpen(180);
}

beforeEach(async () => {
  await mountPlayer();
  await page.start();
  await open('song.wav');
});

it('fills the slots and the timeline, and a key that returns reuses its slot', async () => {
  await analysed(THREE_SECTIONS);
  expect(songHarmony().scaleSlots.map(({ scale }) => scale.root)).toEqual([
    10, 11, 0, 0, 0, 0, 0, 0,
  ]);
  expect(page.last('harmony').harmony.timeline).toEqual([
    { atSec: 60, slot: 1 },
    { atSec: 120, slot: 0 },
  ]);
  expect(heardScale()).toEqual(buildScale(10, 'major'));
  screen.getByText('The key is B♭ major, then B major at 1:00');
});

it('offers the previous key and tuning, which a later analysis then leaves', async () => {
  await analysed([section(0, 2, 'minor')], 432);
  await open('stem.wav');
  await analysed(THREE_SECTIONS);
  expect(heardScale().tuningA4Hz).toBe(440);
  await press('Use D minor');
  await analysed(THREE_SECTIONS);
  expect(heardScale()).toEqual(buildScale(2, 'minor', 432));
  expect(songHarmony().timeline).toEqual([]);
});

it('leaves a key that was chosen meanwhile, until that is undone', async () => {
  act(() => chooseKey(0, (keys) => setKey(keys, 4, 'dorian')));
  await analysed(THREE_SECTIONS);
  expect([heardScale().name, songHarmony().timeline]).toEqual(['dorian', []]);
  act(undo);
  expect(heardScale().root).toBe(10);
});

it('knows a song’s key as it opens again, and gives no song the analysis of another', async () => {
  await analysed([section(0, 7)]);
  await open('other.wav');
  expect(useAnalysisStore.getState()).toMatchObject({ status: 'listening', summary: null });
  expect(songHarmony().sources[0]).toBe('none');
  await open('song.wav');
  expect([heardScale().root, songHarmony().timeline]).toEqual([7, []]);
});

it('takes no key from a sound that has none, nor from live input', async () => {
  await analysed([]);
  await page.status({ input: 'live' });
  await analysed([section(0, 7)], 440, 'live');
  expect([heardScale().root, songHarmony().sources[0]]).toEqual([9, 'none']);
});

it('Detect hears the loop region, or else the section at the playhead', async () => {
  const spanHeard = async () => {
    await act(async () => void detectInPlayer());
    return page.last('detect').span;
  };
  expect(await spanHeard()).toBeUndefined();
  await analysed(THREE_SECTIONS);
  await page.frame(70);
  expect(await spanHeard()).toEqual({ fromSec: 60, toSec: 120 });
  act(() => setLoopRegion({ startSec: 68, endSec: 72 }));
  expect(await spanHeard()).toEqual({ fromSec: 60, toSec: 120 });
  act(() => setLoopRegion({ startSec: 65, endSec: 80 }));
  expect(await spanHeard()).toEqual({ fromSec: 65, toSec: 80 });
});
