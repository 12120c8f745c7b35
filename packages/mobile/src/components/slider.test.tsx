import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Slider } from './slider';
import { THUMB } from './slider-track';

const GAIN = { min: -24, max: 24, step: 0.5, decimals: 1, origin: 0 };
const FREQUENCY = { min: 20, max: 20000, step: 2, decimals: 1, log: true };

/** A slider with 240 points of track. */
function mount(value, range) {
  const calls = [];
  render(
    <Slider
      label="Level"
      value={value}
      watchedValue={{ get: () => value, onChange: () => () => undefined }}
      valueText="Loud"
      range={range}
      onBegin={() => calls.push('begin')}
      onChange={(next) => calls.push(next)}
      onEnd={() => calls.push('end')}
    />,
  );
  const slider = screen.getByRole('adjustable', { name: 'Level', value: { text: 'Loud' } });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 240 + THUMB } } });
  return { calls, slider, gesture: screen.UNSAFE_getByType(GestureDetector).props.gesture };
}

const drag = (gesture, distance, ending = State.END) =>
  act(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, absoluteX: 10 },
      { state: State.ACTIVE, absoluteX: 15 },
      { state: State.ACTIVE, absoluteX: 15 + distance },
      { state: ending, absoluteX: 15 + distance },
    ]),
  );

it.each([
  ['from its value, wherever it is grabbed', 6, GAIN, 50, 16],
  ['by equal ratios on a log scale', 100, FREQUENCY, 80, 1000],
  ['into its neutral value', 6, GAIN, -29, 0],
])('moves %s', (_, value, range, distance, expected) => {
  const { calls, gesture } = mount(value, range);
  drag(gesture, distance);
  expect(calls).toEqual(['begin', expected, 'end']);
});

it('ends a drag that is cancelled', () => {
  const { calls, gesture } = mount(6, GAIN);
  drag(gesture, 50, State.CANCELLED);
  expect(calls).toEqual(['begin', 16, 'end']);
});

it('ends a drag when it unmounts', () => {
  const { calls, gesture } = mount(6, GAIN);
  act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag: gesture.handlerTag,
      oldState: State.BEGAN,
      state: State.ACTIVE,
      absoluteX: 0,
    }),
  );
  screen.unmount();
  expect(calls).toEqual(['begin', 'end']);
});

it('steps for a screen reader, within its range', () => {
  const { calls, slider } = mount(23.8, GAIN);
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(calls).toEqual([24, 23.3]);
});
