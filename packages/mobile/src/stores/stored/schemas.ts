// Checks for the values that several stored formats share.
import { LIMITS, SLOT_COUNT, tidyTimeline } from '@musical-eq/core';
import * as v from 'valibot';

export const within = ({ min, max }: { min: number; max: number }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const seconds = within({ min: 0, max: Number.MAX_VALUE });
export const slotNumber = v.pipe(within({ min: 0, max: SLOT_COUNT - 1 }), v.integer());
export const pitchClass = v.pipe(within({ min: 0, max: 11 }), v.integer());
export const tuning = within(LIMITS.tuningA4Hz);

export const timelineSchema = v.pipe(
  v.array(v.object({ atSec: seconds, slot: slotNumber })),
  v.transform((changes) => tidyTimeline(changes)),
);
