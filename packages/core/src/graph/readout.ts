import { clamp } from '../math';
import type { Point } from './plot';

export const READOUT = { width: 236, height: 52 };

const GAP = 52;
const LEAST_GAP = 22;
/** It may rise this far above the plot, over the toolbar. */
const HEADROOM = 48;
const INSET = 4;

/** The readout's top left corner: above finger and handle, where the hand does not hide it. */
export function placeReadout(finger: Point, handle: Point, plotWidth: number): Point {
  const within = (x: number) => clamp(x, INSET, plotWidth - READOUT.width - INSET);
  const centred = within(handle.x - READOUT.width / 2);
  const highest = Math.min(finger.y, handle.y);
  const above = highest - GAP - READOUT.height;
  if (above >= 0) return { x: centred, y: above };

  const left = Math.min(finger.x, handle.x) - GAP - READOUT.width;
  const right = Math.max(finger.x, handle.x) + GAP;
  const beside = [left, right].find((x) => within(x) === x);
  if (beside !== undefined) return { x: beside, y: INSET };

  if (above + GAP - LEAST_GAP >= -HEADROOM) return { x: centred, y: Math.max(above, -HEADROOM) };
  return { x: centred, y: Math.max(finger.y, handle.y) + GAP };
}
