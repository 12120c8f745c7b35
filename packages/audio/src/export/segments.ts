// A filter's past input dies away. So a worker that starts early enough before its segment renders
// the same samples as one that ran from the track's start, and several can share a long export.
import { ringTimeSec, stateAt, type Harmony, type PluginState } from '@musical-eq/core';

/** In frames. The engine runs from `start - preRoll`, and its output is kept from `start` to `end`. */
export interface Segment {
  start: number;
  end: number;
  preRoll: number;
}

/** What came before the pre-roll has fallen this far by its end, which is under the 24th bit. */
const SETTLED_DB = 150;
/** A margin, since filters in a row ring a little longer than each alone. */
const MIN_PRE_ROLL_SEC = 1;
/** A segment is worth a worker if it is this many times as long as its pre-roll, and this long. */
const MIN_SEGMENT_PRE_ROLLS = 3;
const MIN_SEGMENT_SEC = 20;

/** Infinite unless the engine is a fixed filter: dynamics, a limiter and a glide remember more. */
function preRollSec(state: PluginState, harmony: Harmony, sampleRate: number): number {
  const hasDynamics = state.bands.some((band) => band.enabled && band.dynamics?.enabled);
  const followsChords = state.bands.some((band) => band.enabled && band.follows === 'chords');
  const changes = [...harmony.timeline, ...(followsChords ? harmony.chords : [])];
  const changesScale = changes.some(({ atSec }) => atSec > 0);
  if (hasDynamics || changesScale || state.master.inLimiter.enabled) return Infinity;
  return MIN_PRE_ROLL_SEC + ringTimeSec(stateAt(state, harmony, 0), sampleRate, SETTLED_DB);
}

export function planSegments(
  { state, harmony }: { state: PluginState; harmony: Harmony },
  frames: number,
  sampleRate: number,
  maxCount: number,
): Segment[] {
  const preRoll = Math.ceil(preRollSec(state, harmony, sampleRate) * sampleRate);
  const shortest = Math.max(MIN_SEGMENT_PRE_ROLLS * preRoll, MIN_SEGMENT_SEC * sampleRate);
  const count = Math.max(1, Math.min(maxCount, Math.floor(frames / shortest)));
  const edge = (index: number) => Math.round((index * frames) / count);
  return Array.from({ length: count }, (_, i) => ({
    start: edge(i),
    end: edge(i + 1),
    preRoll: i === 0 ? 0 : preRoll,
  }));
}
