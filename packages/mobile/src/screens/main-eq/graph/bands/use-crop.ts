import type { Plot } from '@musical-eq/core';
import { useState } from 'react';

interface Rows {
  top: number;
  bottom: number;
}

/** In points: what a line's width and a tooth's dot need, and the room added so that it seldom grows. */
const CLEARANCE = 7;
const SLACK = 24;

/**
 * The rows of the plot that a layer has needed so far. They grow with each call of `include`, and
 * start again when `epoch` changes. Until the first call there are none.
 */
export function useCrop({ height }: Plot, epoch: unknown) {
  const [crop, setCrop] = useState<Rows & { epoch: unknown }>();
  const rows = crop?.epoch === epoch ? crop : undefined;

  function include(heights: number[]) {
    const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
    const widened = (by: number) => ({
      top: Math.max(0, Math.min(rows?.top ?? height / 2, Math.floor(top - by))),
      bottom: Math.min(height, Math.max(rows?.bottom ?? height / 2, Math.ceil(bottom + by))),
    });
    const needed = widened(CLEARANCE);
    if (needed.top !== rows?.top || needed.bottom !== rows.bottom)
      setCrop({ ...widened(SLACK), epoch });
  }

  return { rows, include };
}
