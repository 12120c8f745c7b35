// The engine's memory of its input dies away. So a worker that starts early enough before its
// segment renders the same sound as one that ran from the track's start.
import { clamp, hasResonator, LIMITS, ringTimeSec, type Band } from '@musical-eq/core';
import type { ExportInput } from './render';
import { loudnessStepFrames } from './segment-meter';

/** In frames. The engine runs from `start - preRoll`, and its output is kept from `start` to `end`. */
export interface Segment {
  start: number;
  /** Infinite for the last segment, which runs to the end of the track and its tail. */
  end: number;
  preRoll: number;
}

type Sound = Pick<ExportInput, 'state' | 'harmony' | 'heldNotes'>;

/** How far the filters' memory of what came before the pre-roll falls during it. */
const SETTLED_DB = 120;
/** The same fall for dynamics, in attack or release times. */
const SETTLED_TIME_CONSTANTS = 14;
/** For what settles quickly: the limiters, Keep attacks and the glide to a new chord. */
const MIN_PRE_ROLL_SEC = 1;
/** A segment is worth a worker if it is this long, and no shorter than its pre-roll. */
export const MIN_SEGMENT_SEC = 10;

/** The band with its dynamics at one end of their range. */
function movedFully(band: Band, direction: number): Band {
  if (!band.dynamics?.enabled) return band;
  const changeDb = direction * band.dynamics.rangeDb;
  const moved = (field: 'gainDb' | 'inKeyGainDb') =>
    clamp(band[field] + changeDb, LIMITS[field].min, LIMITS[field].max);
  return { ...band, gainDb: moved('gainDb'), inKeyGainDb: moved('inKeyGainDb') };
}

function preRollSec({ state, harmony, heldNotes }: Sound, sampleRate: number): number {
  const bands = state.bands.filter((band) => band.enabled);
  // The level of a played resonator follows all that came before.
  if (heldNotes && hasResonator(bands)) return Infinity;

  const timesMs = bands.flatMap(({ dynamics }) =>
    dynamics?.enabled ? [dynamics.attackMs, dynamics.releaseMs] : [],
  );
  const { timeline } = harmony;
  const slots = timeline.length > 0 ? [0, ...timeline.map(({ slot }) => slot)] : [state.activeSlot];
  const ringTimesSec = [...new Set(slots)].flatMap((activeSlot) =>
    (timesMs.length > 0 ? [-1, 1] : [0]).map((direction) => {
      const moved = state.bands.map((band) => movedFully(band, direction));
      return ringTimeSec({ ...state, activeSlot, bands: moved }, sampleRate, SETTLED_DB);
    }),
  );
  const dynamicsSec = (SETTLED_TIME_CONSTANTS * Math.max(0, ...timesMs)) / 1000;
  return MIN_PRE_ROLL_SEC + Math.max(...ringTimesSec) + dynamicsSec;
}

/** Segments that take equally long to render. The first needs no pre-roll, so it keeps more. */
export function planSegments(
  sound: Sound,
  frames: number,
  sampleRate: number,
  maxCount: number,
): Segment[] {
  const preRoll = maxCount > 1 ? Math.ceil(preRollSec(sound, sampleRate) * sampleRate) : frames;
  const shared = Math.max(0, frames - preRoll);
  const shortest = Math.max(preRoll, MIN_SEGMENT_SEC * sampleRate);
  const count = clamp(Math.floor(shared / shortest), 1, maxCount);
  const step = loudnessStepFrames(sampleRate);
  const edge = (index: number) => step * Math.round((preRoll + (index * shared) / count) / step);
  return Array.from({ length: count }, (_, i) => ({
    start: i === 0 ? 0 : edge(i),
    end: i === count - 1 ? Infinity : edge(i + 1),
    preRoll: i === 0 ? 0 : preRoll,
  }));
}
