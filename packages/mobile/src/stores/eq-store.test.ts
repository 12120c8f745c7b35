import { addBand, defaultState, setActiveSlot, setBypass, updateBand } from '@musical-eq/core';
import * as eq from './eq-store';
import { redo, switchSide, undo } from './history-actions';

const setGain = (gainDb, run?) => eq.editEq((state) => updateBand(state, 0, { gainDb }), run);
const gain = () => eq.currentEq().bands[0].gainDb;
const steps = () => eq.useEqStore.getState().past.length;

beforeEach(() => {
  const state = addBand(defaultState(), {});
  eq.useEqStore.setState({
    ...eq.freshSide({ state, preset: null }),
    side: 'A',
    other: null,
    hasTimeline: false,
  });
});

it('undoes and redoes 200 steps', () => {
  for (let step = 1; step <= 200; step++) setGain(step / 10);
  for (let step = 0; step < 200; step++) undo();
  expect(gain()).toBe(0);
  for (let step = 0; step < 200; step++) redo();
  expect(gain()).toBe(20);
});

it('makes one step of a gesture, even with two hands, and none of an idle one', () => {
  eq.beginGesture();
  eq.endGesture();
  eq.beginGesture();
  setGain(1);
  eq.beginGesture();
  eq.endGesture();
  setGain(2);
  undo();
  eq.endGesture();
  expect([gain(), steps()]).toEqual([2, 1]);
});

it("joins a wheel's turns until it pauses", () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  setGain(1, 'wheel');
  setGain(2, 'wheel');
  now.mockReturnValue(2000);
  setGain(3, 'wheel');
  now.mockRestore();
  undo();
  expect([gain(), steps()]).toEqual([2, 1]);
});

it("leaves the timeline's slot alone on undo, but takes back a slot that was tapped", () => {
  setGain(5);
  eq.beginGesture();
  eq.followTimeline(3);
  eq.endGesture();
  undo();
  expect([gain(), eq.currentEq().activeSlot]).toEqual([0, 3]);
  eq.editEq((state) => setActiveSlot(state, 6));
  undo();
  expect(eq.currentEq().activeSlot).toBe(3);
});

it('keeps bypass and solo out of the history, and through undo and redo', () => {
  setGain(5);
  undo();
  eq.changeListening((state) => updateBand(setBypass(state, true), 0, { solo: true }));
  redo();
  expect(eq.currentEq()).toMatchObject({ bypass: true, bands: [{ gainDb: 5, solo: true }] });
  undo();
  expect(eq.currentEq()).toMatchObject({ bypass: true, bands: [{ gainDb: 0, solo: true }] });
});

it("keeps a timeline's slot through A/B and a loaded state", () => {
  eq.useEqStore.setState({ hasTimeline: true });
  switchSide();
  eq.followTimeline(4);
  switchSide();
  expect(eq.currentEq().activeSlot).toBe(4);
  eq.loadEq({ state: defaultState(), preset: null });
  expect(eq.currentEq().activeSlot).toBe(4);
});
