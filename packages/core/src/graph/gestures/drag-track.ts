import { clamp } from '../../math';
import type { BandPatch } from '../../state/band-edits';
import { LIMITS } from '../../state/limits';
import { heightDb, withHeight } from '../band-axes';
import type { Handle } from '../handles';
import { distance, pointsPerDb, pointsPerOctave, type Plot, type Point } from '../plot';
import { snapHz } from '../snap';
import { hzToOctave, octaveToHz, viewRangeHz } from '../viewport';
import { TAP_SLOP, type GraphScene } from './port';

/** How far a vertical drag may stray before it counts as moving sideways: points, plus a share. */
const STRAY = 20;
const STRAY_PER_RISE = 0.08;

/**
 * Turns a finger's path into edits of one handle. It adds up movements instead of reading
 * positions, so the handle never jumps: not at the grab, and not when the speed changes.
 */
export function trackDrag({ band, kind }: Handle, origin: Point, { rangeDb }: Plot) {
  const startDb = heightDb(band, kind);
  // Beyond the range shown the node waits at the edge, so that stretch passes at full-range speed.
  const beyondSpeed = LIMITS.gainDb.max / rangeDb;
  const stretch = (db: number, factor: number) => {
    const shown = clamp(db, -rangeDb, rangeDb);
    return shown + (db - shown) * factor;
  };

  let last = origin;
  let axis: 'undecided' | 'vertical' | 'free' = kind === 'node' ? 'undecided' : 'vertical';
  let octaves = 0;
  let risenDb = 0;
  let hasRisen = false;
  /** Sideways travel that was held back, and is paid out as the finger goes on. */
  let owedOctaves = 0;

  function decideAxis(finger: Point) {
    const across = Math.abs(finger.x - origin.x);
    const along = Math.abs(finger.y - origin.y);
    if (axis === 'undecided' && across >= 3 && across > along / 2) {
      axis = 'free';
      octaves = owedOctaves;
      owedOctaves = 0;
    } else if (axis === 'undecided') {
      if (distance(finger, origin) >= TAP_SLOP) axis = 'vertical';
    } else if (kind === 'node' && across > STRAY + along * STRAY_PER_RISE) {
      axis = 'free';
    }
  }

  return {
    movesSideways: () => axis === 'free',

    follow(finger: Point, plot: Plot, speed: number) {
      decideAxis(finger);
      const step = (speed * (finger.x - last.x)) / pointsPerOctave(plot);
      const paid = axis === 'free' ? step + clamp(owedOctaves, -Math.abs(step), Math.abs(step)) : 0;
      octaves += paid;
      owedOctaves += step - paid;
      risenDb += (speed * (last.y - finger.y)) / pointsPerDb(plot);
      hasRisen ||= risenDb !== 0;
      last = finger;
    },

    /** The view scrolled under the finger. */
    carry(scrolledOctaves: number) {
      octaves += scrolledOctaves;
    },

    patch({ plot, snap, scale }: GraphScene): BandPatch {
      const db = stretch(stretch(startDb, 1 / beyondSpeed) + risenDb, beyondSpeed);
      const held = clamp(db, Math.min(startDb, -rangeDb), Math.max(startDb, rangeDb));
      const vertical = hasRisen ? withHeight(band, kind, held) : {};
      if (axis !== 'free') return vertical;
      const freqHz = octaveToHz(hzToOctave(band.freqHz) + octaves);
      return { ...vertical, freqHz: snapHz(freqHz, snap, scale, viewRangeHz(plot.viewport)) };
    },
  };
}
