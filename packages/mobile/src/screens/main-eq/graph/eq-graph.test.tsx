import { FULL_VIEW, handleOf, PLOT_GUTTER } from '@musical-eq/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../testing/render-app';
import { useEqStore } from '../../../stores/eq/eq-store';
import { changeGraph, currentPlot, useGraphStore } from '../../../stores/view/graph-store';
import { heardState } from '../../../stores/listening/heard-state';
import { useViewStore } from '../../../stores/view/view-store';

const KINDS = { down: 'onTouchesDown', move: 'onTouchesMove', up: 'onTouchesUp' };
const manager = { activate: jest.fn(), end: jest.fn(), fail: jest.fn() };
const band = () => heardState().bands[0];
const node = () => handleOf(currentPlot(), band());
const wait = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

/** Calls the plot's gesture as a phone does. `left` is how many fingers are down afterwards. */
const send = (kind, left, ...points) =>
  getByGestureTestId('plot').handlers[KINDS[kind]](
    {
      numberOfTouches: left,
      changedTouches: points.map(({ x, y }, id) => ({ id, x: x + PLOT_GUTTER, y })),
    },
    manager,
  );

const stroke = (from, to = from) =>
  act(async () => {
    send('down', from.length, ...from);
    send('move', from.length, ...to);
    send('up', 0, ...to);
    await new Promise((resolve) => setTimeout(resolve));
  });

beforeEach(async () => {
  await renderApp();
  const plot = screen.getByTestId('eq-graph');
  act(() => {
    useEqStore.setState(useEqStore.getInitialState());
    changeGraph({ viewport: FULL_VIEW, zoomLayout: false });
  });
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 390, height: 520 } } });
  await stroke([{ x: 195, y: 50 }]);
});

it('adds a band with a tap, and ends the native gesture', () => {
  expect(band()).toMatchObject({ gainDb: 0, freqHz: expect.closeTo(632.5, 0) });
  expect(screen.getByTestId('band-node-0')).toBeTruthy();
  expect(manager.end).toHaveBeenCalled();
});

it('drags a node, as one undo step', async () => {
  await stroke([node()], [{ x: 195, y: 160 }]);
  expect(band().gainDb).toBe(10);
  fireEvent.press(screen.getByLabelText('Undo'));
  expect(band().gainDb).toBe(0);
});

it('widens a node with a pinch', async () => {
  const pair = (half) => [195 - half, 195 + half].map((x) => ({ x, y: 260 }));
  await stroke(pair(30), pair(120));
  expect(band().q).toBeCloseTo(0.125);
});

it('zooms with a two-finger tap', async () => {
  await stroke([
    { x: 100, y: 400 },
    { x: 160, y: 400 },
  ]);
  expect(screen.getByTestId('overview-strip')).toBeTruthy();
  while (useGraphStore.getState().viewport.span > 2) await wait(50);
  expect(heardState().bands).toHaveLength(1);
});

it('opens the Band editor with a long press', async () => {
  await act(async () => send('down', 1, node()));
  while (useGraphStore.getState().grips[0]?.phase !== 'held') await wait(50);
  await act(async () => send('up', 0, node()));
  await wait(0);
  expect(useViewStore.getState().openPanels).toEqual(['band']);
});

it('lets a screen reader select two bands and move them together', async () => {
  await stroke([{ x: 60, y: 50 }]);
  for (const actionName of ['toggleSelected', 'increment']) {
    fireEvent(screen.getByLabelText('Band 1, Bell'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  expect(heardState().bands.map(({ gainDb }) => gainDb)).toEqual([0.5, 0.5]);
  expect(screen.getByLabelText('Band 2, Bell')).toHaveAccessibilityValue({
    text: /one of 2 selected/,
  });
});

it('draws a lasso', async () => {
  await act(async () => {
    send('down', 1, { x: 100, y: 100 });
    send('move', 1, { x: 300, y: 300 });
  });
  await screen.findByTestId('lasso', { includeHiddenElements: true });
  await act(async () => send('up', 0, { x: 300, y: 300 }));
});

it('lets a screen reader hear and adjust a node', () => {
  const slider = () => screen.getByLabelText('Band 1, Bell');
  for (const actionName of ['increment', 'increment', 'higher']) {
    fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(slider()).toHaveAccessibilityValue({
    text: /^E5 \+28¢, 5th · in key, 670.1 Hz, \+1.0 dB/,
  });
});
