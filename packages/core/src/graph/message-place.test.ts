import { expect, it } from 'vitest';
import { buildScale } from '../music';
import { stateWith } from '../testing/states';
import { acrossPlot, controlAt, curveObstacles, HIDING_COST, placeMessages } from '.';
import { FULL_VIEW, placeNotes, viewAround, visibleTeeth } from '.';

const PLOT = { width: 800, height: 300, viewport: FULL_VIEW, rangeDb: 12 };
const BOX = { width: 400, height: 50 };
const HEADER = acrossPlot(0, 36, HIDING_COST.text);

it('takes the highest clear place, and minds only what is in its column', () => {
  const place = (x) => placeMessages(BOX, PLOT, [HEADER, controlAt({ x, y: 70 })]);
  expect([place(100), place(400)]).toEqual([36, 92]);
});

it('hides text before it hides a control', () => {
  const controls = [80, 160, 240].map((y) => controlAt({ x: 400, y }));
  expect(placeMessages(BOX, PLOT, [HEADER, ...controls])).toBe(0);
});

it('moves notes to a side only when the middle has no clear place', () => {
  const [plot, size] = [
    { ...PLOT, width: 272, height: 100 },
    { width: 80, height: 24 },
  ];
  const place = (...xs) =>
    placeNotes(size, plot, [HEADER, ...xs.map((x) => controlAt({ x, y: 60 }))]);
  expect([place(), place(136), place(136, 230)]).toEqual(
    [96, 192, 0].map((left) => ({ left, top: 36 })),
  );
});

it('leaves a pulled tooth’s tip in reach', () => {
  const comb = { type: 'harmonicBell', freqHz: 640, q: 0.1, inKeyGainDb: 4, outKeyGainDb: -3 };
  const scale = { ...buildScale(0, 'major'), noteAmounts: new Array(12).fill(2) };
  const plot = { ...PLOT, viewport: viewAround(5, 0.5, 2) };
  const curve = { plot, scale, bands: stateWith([comb]).bands };
  const top = placeMessages(BOX, plot, [HEADER, ...curveObstacles(curve, 0)]);
  const tips = visibleTeeth(curve, 0);
  expect(tips.length).toBeGreaterThan(20);
  expect(tips.filter(({ y }) => y > top && y < top + BOX.height)).toEqual([]);
});
