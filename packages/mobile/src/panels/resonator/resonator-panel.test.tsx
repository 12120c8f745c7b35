import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addBand, makeResonatorSing } from '@musical-eq/core';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import '../../locales/i18n';
import { editEq } from '../../stores/eq/eq-actions';
import { useListeningStore } from '../../stores/listening/listening-store';
import { useMeterStore } from '../../stores/listening/meter-store';
import { useNoticeStore } from '../../stores/view/notice-store';
import { press, release } from '../../stores/listening/held-notes';
import { ResonatorPanel } from './resonator-panel';

jest.useFakeTimers();

const held = () => useListeningStore.getState().heldNotes;
const manager = { activate() {}, end() {}, fail() {} };

/** Fingers on the keyboard's white keys, which are 50 points wide. */
function touch(handler, xs, numberOfTouches) {
  const changedTouches = xs.map((x) => ({ id: x, x, y: 90 }));
  const { handlers } = getByGestureTestId('keys');
  return act(async () => {
    handlers[handler]({ changedTouches, numberOfTouches }, manager);
    await jest.advanceTimersByTimeAsync(0);
  });
}

beforeAll(() => editEq((eq) => addBand(eq, { type: 'harmonicResonator' })));

beforeEach(() => {
  render(<ResonatorPanel />);
  const layout = { width: 350, height: 100 };
  fireEvent(screen.getByLabelText('Resonator keyboard'), 'layout', { nativeEvent: { layout } });
});

it('holds a note for each finger, until it lifts or the system takes the touch', async () => {
  await touch('onTouchesDown', [25, 125, 225], 3);
  expect(held()).toEqual([0, 4, 7]);
  await touch('onTouchesUp', [125], 2);
  expect(held()).toEqual([0, 7]);
  await touch('onTouchesCancelled', [], 0);
  expect(held()).toEqual([]);
});

it('leaves no gap when a pad lifts just before the next lands', () => {
  const heard = [];
  const stop = useListeningStore.subscribe(() => heard.push(`${held()}`));
  act(() => {
    press('first', [0, 4, 7]);
    release('first');
    jest.advanceTimersByTime(100);
    press('second', [2, 5, 9]);
    release('second');
    jest.advanceTimersByTime(200);
  });
  stop();
  expect(heard).toEqual(['0,4,7', '2,5,9', '']);
});

it('gives the resonator back to the scale when it closes under a finger', async () => {
  await touch('onTouchesDown', [25], 1);
  screen.unmount();
  expect(held()).toBeNull();
});

it('latches what a screen reader presses', () => {
  const pad = () => screen.getByRole('button', { name: /F major chord/ });
  const activate = () =>
    fireEvent(pad(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  activate();
  expect(held()).toEqual([5, 9, 0]);
  expect(pad()).toBeSelected();
  activate();
  expect(held()).toEqual([]);
});

it.each([
  [-20, []],
  [-60, [expect.stringMatching(/nothing is playing/)]],
])('judges the first note by the sound from before it opened, at %d dB', async (heldDb, told) => {
  await act(async () => editEq((eq) => makeResonatorSing(eq, 0)));
  useMeterStore.setState(({ input }) => ({ input: { ...input, peaks: [{ heldDb }] } }));
  useNoticeStore.setState({ notices: [] });
  await touch('onTouchesDown', [25], 1);
  expect(useNoticeStore.getState().notices.map(({ text }) => text)).toEqual(told);
});
