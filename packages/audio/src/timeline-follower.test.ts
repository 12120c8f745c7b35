import { describe, expect, it } from 'vitest';
import { TimelineFollower } from './timeline-follower';

const TIMELINE = [
  { atSec: 2, slot: 1 },
  { atSec: 5, slot: 1 },
];

describe('following the timeline', () => {
  it('takes the slot at each change, also one that repeats a slot, and when the loop turns', () => {
    const follower = new TimelineFollower(TIMELINE);
    const slots = [1, 2, 3, 5.1, 6, 0].map((atSec) => follower.advanceTo(atSec));
    expect(slots).toEqual([null, 1, null, 1, null, 0]);
  });

  it('takes the slot on an edit only if the edit changes it at the playhead', () => {
    const follower = new TimelineFollower(TIMELINE);
    follower.jumpTo(3);
    expect(follower.edit([...TIMELINE, { atSec: 9, slot: 4 }])).toBeNull();
    expect(follower.edit([{ atSec: 2, slot: 6 }])).toBe(6);
  });

  it('never takes it when there are no changes', () => {
    const follower = new TimelineFollower();
    expect([follower.jumpTo(3), follower.advanceTo(0)]).toEqual([null, null]);
  });
});
