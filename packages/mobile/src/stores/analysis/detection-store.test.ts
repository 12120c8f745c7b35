import { activeScale } from '@musical-eq/core';
import { act } from '@testing-library/react-native';
import { mountPlayer, page, pick } from '../../testing/phone-player';
import { detectInPlayer } from './detect-in-player';
import {
  applyDetectedTuning,
  applyDetection,
  cancelDetection,
  useDetectionStore,
} from './detection-store';
import { heardState } from '../listening/heard-state';
import { undo } from '../history/history';
import { editSong, setLoop } from '../song/song-actions';
import { songHarmony } from '../song/song-harmony';
import { currentSong } from '../song/song-store';

beforeEach(async () => {
  await mountPlayer();
  await page.start();
});

const start = () => act(async () => void detectInPlayer());
const shown = () => useDetectionStore.getState().state;
const answer = (confidence, root = 4) =>
  page.say({
    type: 'detected',
    id: page.last('detect').id,
    detection: { state: 'done', root, mode: 'minor', confidence, tuningA4Hz: 432 },
  });

it('sets the key only when it is confident, as one undo step, and leaves the tuning', async () => {
  await start();
  await answer(0.49);
  expect([shown(), activeScale(heardState()).root]).toEqual(['done', 9]);
  await start();
  await answer(0.5);
  expect(activeScale(heardState())).toMatchObject({ root: 4, name: 'minor', tuningA4Hz: 440 });
  act(undo);
  expect(activeScale(heardState()).root).toBe(9);
});

it('leaves a song as detected when it finds the same key', async () => {
  const song = currentSong();
  await start();
  await answer(0.9, 9);
  expect(songHarmony().sources[0]).toBe('detected');
  expect(currentSong()).toBe(song);
});

it('takes no result after a cancel', async () => {
  await start();
  act(cancelDetection);
  await answer(0.9);
  expect([shown(), activeScale(heardState()).root]).toEqual(['idle', 9]);
});

it('waits for the file that is being opened, and forgets its key with the next one', async () => {
  await pick('Open file', 'song.wav');
  await start();
  expect(page.sent('detect')).toEqual([]);
  await page.finishOpen();
  await answer(0.9);
  expect(shown()).toBe('done');

  await pick('Open file', 'next.wav');
  await page.finishOpen();
  expect(shown()).toBe('idle');
});

describe('on a song that changes slot at 8 s', () => {
  beforeEach(() => act(() => editSong({ timeline: [{ atSec: 8, slot: 1 }] })));

  it('applies its results to the slot that it was begun for', async () => {
    const other = songHarmony().scaleSlots[1];
    await start();
    await answer(0.3);
    await page.frame(9);
    act(() => applyDetection({ root: 4, mode: 'minor' }));
    act(applyDetectedTuning);
    expect(songHarmony().scaleSlots[0].scale).toMatchObject({ root: 4, tuningA4Hz: 432 });
    expect(songHarmony().scaleSlots[1].scale.notes).toEqual(other.scale.notes);
  });

  it.each([
    [true, 12, { fromSec: 9, toSec: 15 }],
    [false, 12, { fromSec: 8, toSec: 16 }],
    [true, 2, { fromSec: 0, toSec: 8 }],
  ])(
    'with a region in slot 2, Loop %s and the playhead at %d s, hears %o',
    async (on, atSec, span) => {
      act(() => editSong({ loopRegion: { startSec: 9, endSec: 15 } }));
      act(() => setLoop(on));
      await page.frame(atSec);
      await start();
      expect(page.last('detect').span).toEqual(span);
    },
  );
});
