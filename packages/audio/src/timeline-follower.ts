import { slotAt, type TimelineChange } from '@musical-eq/core';

/** Says when the timeline takes the slot, for playback and export alike. Null leaves it as it is. */
export class TimelineFollower {
  private atSec = 0;

  constructor(private timeline: readonly TimelineChange[] = []) {}

  /** An edit takes the slot only if it changes what the timeline asks for at the playhead. */
  edit(timeline: readonly TimelineChange[]): number | null {
    const before = slotAt(this.timeline, this.atSec);
    this.timeline = timeline;
    const after = slotAt(timeline, this.atSec);
    return after === before ? null : after;
  }

  /** On play and seek. */
  jumpTo(atSec: number): number | null {
    this.atSec = atSec;
    return slotAt(this.timeline, atSec);
  }

  /** Before each block. It takes the slot when a change has been passed, or the loop has turned. */
  advanceTo(atSec: number): number | null {
    let due = atSec < this.atSec;
    for (let i = 0; i < this.timeline.length && !due; i++) {
      due = this.timeline[i].atSec > this.atSec && this.timeline[i].atSec <= atSec;
    }
    this.atSec = atSec;
    return due ? slotAt(this.timeline, atSec) : null;
  }
}
