// A change is named by its time, which no other change shares.
import { clamp, formatValue, tidyTimeline } from '@musical-eq/core';
import i18next from 'i18next';
import { playheadSec } from '../../services/audio/frames';
import { heardSlot } from '../listening/heard-state';
import { notify } from '../view/notice-store';
import { usePlayerStore } from '../player/player-store';
import { setTimeline } from './song-actions';
import { songHarmony } from './song-harmony';

const changeAt = (atSec: number) => songHarmony().timeline.find((each) => each.atSec === atSec);

const without = (atSec: number) => songHarmony().timeline.filter((each) => each.atSec !== atSec);

/** Rounded down to a hundredth, so that a change made at a paused playhead already acts there. */
const onTrack = (atSec: number) =>
  Math.floor(clamp(atSec, 0, usePlayerStore.getState().track.durationSec) * 100 + 1e-6) / 100;

export const setChangeSlot = (atSec: number, slot: number) =>
  setTimeline(tidyTimeline([...without(atSec), { atSec, slot }]));

/** Adds a change at the playhead, in place of one that is already there. */
export function addChange(slot = heardSlot()) {
  setChangeSlot(onTrack(playheadSec()), slot);
}

/** Returns the change's time afterwards. It stays where it is if another change has that time. */
export function setChangeTime(fromSec: number, atSec: number): number {
  const change = changeAt(fromSec);
  if (!change || atSec === fromSec) return fromSec;
  if (changeAt(atSec)) {
    notify(i18next.t('player:timeTaken', { time: formatValue(atSec, 'clock') }), 'error');
    return fromSec;
  }
  setTimeline(tidyTimeline([...without(fromSec), { ...change, atSec }]));
  return atSec;
}

/** For a time that comes from a finger or the playhead, and so needs rounding. */
export const moveChange = (fromSec: number, nearSec: number) =>
  setChangeTime(fromSec, onTrack(nearSec));

export const removeChange = (atSec: number) => setTimeline(without(atSec));
