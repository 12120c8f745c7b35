import { setActiveSlot, slotAt } from '@musical-eq/core';
import fc from 'fast-check';
import { showPlayhead } from '../services/audio/frames';
import { editEq } from './eq-store';
import { DEMO_TRACK, usePlayerStore } from './player-store';
import { addChange, moveChange, setChanges, useTimelineStore } from './timeline-store';

const changes = () => useTimelineStore.getState().changes;

function begin(activeSlot) {
  usePlayerStore.setState({ track: { ...DEMO_TRACK, durationSec: 60 } });
  editEq((state) => setActiveSlot(state, activeSlot));
  setChanges([]);
}

function addAt(atSec, slot) {
  showPlayhead(atSec);
  addChange(slot);
}

it('keeps the slot that is heard for the part before the first change', () => {
  begin(3);
  addAt(20, 5);
  expect(changes()).toEqual([
    { atSec: 0, slot: 3 },
    { atSec: 20, slot: 5 },
  ]);
});

it('holds a moved change on the track, and says where it is in the list', () => {
  begin(0);
  addAt(10, 1);
  addAt(20, 2);
  expect(moveChange(0, 99)).toBe(1);
  expect(changes()).toEqual([
    { atSec: 20, slot: 2 },
    { atSec: 60, slot: 1 },
  ]);
});

it('a new change acts at the playhead, and the list stays in order with one change a time', () => {
  const atSec = fc.integer({ min: 0, max: 420 }).map((step) => step / 7);
  const slot = fc.integer({ min: 0, max: 7 });
  const holds = (activeSlot, additions) => {
    begin(activeSlot);
    for (const [time, target] of additions) {
      addAt(time, target);
      expect(slotAt(changes(), time)).toBe(target);
    }
    const times = changes().map((change) => change.atSec);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  };
  fc.assert(fc.property(slot, fc.array(fc.tuple(atSec, slot)), holds), { seed: 440 });
});
