import { clamp, roundTo } from '../../math';
import { LIMITS } from '../../state/limits';
import type { Band } from '../../state/types';
import { heightDb, withHeight } from '../band-axes';
import { moveGroup } from '../group-move';
import type { Handle } from '../handles';
import { distance, pointsPerDb, pointsPerOctave, type Plot, type Point } from '../plot';
import { snapHz } from '../snap';
import { hzToOctave, octaveToHz, viewRangeHz } from '../viewport';
import { TAP_SLOP, type GraphDelegate } from './delegate';

/** Turns one finger's path into edits of what it holds. */
export interface FingerDrag {
  follow(finger: Point, plot: Plot, speed: number): void;
  /** Makes the edit for the path so far. */
  apply(): void;
  movesSideways?(): boolean;
  /** The view scrolled under the finger. */
  scroll?(octaves: number): void;
  /** Another finger took this band, so it follows no longer. */
  dropFollower?(index: number): void;
}

/** How far a vertical drag may stray before it counts as moving sideways: points, plus a share. */
const STRAY = 20;
const STRAY_PER_RISE = 0.08;
/** Gains are rounded to 0.1 dB while a decibel is at most this many points high. */
const TENTHS_POINTS_PER_DB = 30;

/**
 * Drags a handle, and the `group` of bands that follow it. It adds up movements instead of reading
 * positions, so the handle never jumps: not at the grab, and not when the speed changes.
 */
export function dragHandle(
  delegate: GraphDelegate,
  { band, kind }: Handle,
  origin: Point,
  group: Band[],
): FingerDrag {
  const { rangeDb } = delegate.scene().plot;
  const startDb = heightDb(band, kind);
  // A gain outside the range shown is drawn at the edge. Out there it changes as fast as it would
  // on a ±24 dB graph, so that a short drag brings it back.
  const beyondSpeed = LIMITS.gainDb.max / rangeDb;
  const scaleExcess = (db: number, factor: number) => {
    const shown = clamp(db, -rangeDb, rangeDb);
    return shown + (db - shown) * factor;
  };

  let followers = group;
  let last = origin;
  let axis: 'undecided' | 'vertical' | 'free' = kind === 'node' ? 'undecided' : 'vertical';
  let octaves = 0;
  let risenDb = 0;
  let hasRisen = false;
  let inTenths = true;
  /** Sideways movement ignored while the drag was vertical. The node then catches up at double speed. */
  let lagOctaves = 0;

  function decideAxis(finger: Point) {
    const across = Math.abs(finger.x - origin.x);
    const along = Math.abs(finger.y - origin.y);
    if (axis === 'undecided' && across >= 3 && across > along / 2) {
      axis = 'free';
      octaves = lagOctaves;
      lagOctaves = 0;
    } else if (axis === 'undecided') {
      if (distance(finger, origin) >= TAP_SLOP) axis = 'vertical';
    } else if (kind === 'node' && across > STRAY + along * STRAY_PER_RISE) {
      axis = 'free';
    }
  }

  return {
    movesSideways: () => axis === 'free',

    follow(finger, plot, speed) {
      decideAxis(finger);
      const step = (speed * (finger.x - last.x)) / pointsPerOctave(plot);
      const applied =
        axis === 'free' ? step + clamp(lagOctaves, -Math.abs(step), Math.abs(step)) : 0;
      octaves += applied;
      lagOctaves += step - applied;
      risenDb += (speed * (last.y - finger.y)) / pointsPerDb(plot);
      if (finger.y !== last.y) inTenths = speed === 1 && pointsPerDb(plot) <= TENTHS_POINTS_PER_DB;
      hasRisen ||= risenDb !== 0;
      last = finger;
    },

    scroll(scrolledOctaves) {
      octaves += scrolledOctaves;
    },

    dropFollower(index) {
      followers = followers.filter((each) => each.index !== index);
    },

    apply() {
      const { plot, bands, snap, scale } = delegate.scene();
      // The other hand may have changed the band's dynamics since the grab.
      const current = bands.find(({ index }) => index === band.index) ?? band;
      const db = scaleExcess(scaleExcess(startDb, 1 / beyondSpeed) + risenDb, beyondSpeed);
      const held = clamp(db, Math.min(startDb, -rangeDb), Math.max(startDb, rangeDb));
      const move = hasRisen ? withHeight(current, kind, inTenths ? roundTo(held, 1) : held) : {};
      if (axis === 'free') {
        const freqHz = octaveToHz(hzToOctave(band.freqHz) + octaves);
        move.freqHz = snapHz(freqHz, snap, scale, viewRangeHz(plot.viewport));
      }
      delegate.edit(moveGroup(band, followers, move));
    },
  };
}
