import { addBand, setKey, updateBand } from '@musical-eq/core';
import { deleteBand } from '../eq/band-actions';
import { copyToOtherSide, editEq, switchSide } from '../eq/eq-actions';
import { FLAT_SIDE, onlySide, useEqStore } from '../eq/eq-store';
import { heardScale, heardState } from '../listening/heard-state';
import {
  beginGesture,
  editedSlot,
  endGesture,
  forgetHistory,
  redo,
  revertGesture,
  undo,
} from './history';
import { changeListening, setSolo, useListeningStore } from '../listening/listening-store';
import { editKeys, editSong, pickSlot } from '../song/song-actions';
import { currentSong, newSong, useSongStore } from '../song/song-store';

const SONG = '1 song.wav';
const setGain = (gainDb, run?) => editEq((eq) => updateBand(eq, 0, { gainDb }), run);
const gain = () => heardState().bands[0].gainDb;
const setRoot = (root) => editKeys(0, (keys) => setKey(keys, root, 'major'));

beforeEach(() => {
  useEqStore.setState(onlySide({ eq: addBand(FLAT_SIDE.eq, {}), origin: null }));
  useSongStore.setState(newSong(SONG));
  useListeningStore.setState(useListeningStore.getInitialState());
  forgetHistory();
});

it('undoes and redoes 200 steps', () => {
  for (let step = 1; step <= 200; step++) setGain(step / 10);
  for (let step = 0; step < 200; step++) undo();
  expect(gain()).toBe(0);
  for (let step = 0; step < 200; step++) redo();
  expect(gain()).toBe(20);
});

it('makes one step of a gesture, even with two hands, and none of one that is taken back', () => {
  beginGesture();
  setGain(1);
  beginGesture();
  setRoot(5);
  endGesture();
  setGain(2);
  undo();
  endGesture();
  beginGesture();
  setGain(7);
  setRoot(1);
  revertGesture();
  endGesture();
  expect(gain()).toBe(2);
  undo();
  expect([gain(), heardScale().root]).toEqual([0, 9]);
});

it("joins a wheel's turns until it pauses", () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  setGain(1, 'wheel');
  setGain(2, 'wheel');
  now.mockReturnValue(2000);
  setGain(3, 'wheel');
  now.mockRestore();
  undo();
  expect(gain()).toBe(2);
  undo();
  expect(gain()).toBe(0);
});

it('keeps a history for each side, and shares the keys between them', () => {
  setGain(1);
  switchSide();
  setGain(2);
  setRoot(7);
  switchSide();
  expect([gain(), heardScale().root]).toEqual([1, 7]);
  undo();
  undo();
  switchSide();
  expect([gain(), heardScale().root]).toEqual([2, 7]);
  copyToOtherSide();
  switchSide();
  expect(gain()).toBe(2);
  undo();
  expect(gain()).toBe(0);
});

it('keeps a drag on the side and the slot that it began on', () => {
  editSong({ timeline: [{ atSec: 5, slot: 1 }] });
  beginGesture();
  setGain(1);
  switchSide();
  changeListening({ audition: { atSec: 0, slot: 1 } });
  setGain(2);
  expect([gain(), editedSlot()]).toEqual([1, 0]);
  endGesture();
  switchSide();
  expect(gain()).toBe(2);
});

it('ends a drag’s edits when another song opens under it', () => {
  beginGesture();
  useSongStore.setState(newSong('2 next.wav'));
  forgetHistory();
  setGain(9);
  endGesture();
  undo();
  expect([gain(), currentSong().id]).toEqual([0, '2 next.wav']);
});

it('takes back a slot that was tapped, but not one that the timeline plays', () => {
  pickSlot(6);
  undo();
  expect(heardState().activeSlot).toBe(0);
  editSong({ timeline: [{ atSec: 5, slot: 3 }] });
  setGain(5);
  changeListening({ audition: { atSec: 0, slot: 3 } });
  undo();
  switchSide();
  expect([gain(), heardState().activeSlot]).toEqual([0, 3]);
});

it('leaves bypass and solo as set through undo, redo and A/B', () => {
  setGain(5);
  changeListening({ bypass: true });
  setSolo([0], true);
  for (const action of [undo, redo, switchSide]) {
    action();
    expect(heardState()).toMatchObject({ bypass: true, bands: [{ solo: true }] });
  }
  deleteBand(0);
  undo();
  expect(heardState().bands[0].solo).toBe(false);
});
