import type { Band } from '../state/types';
import { hzToOctave, isZoomed, octaveToHz, type Viewport } from './viewport';

const USUAL_HZ = 1000;
/** Places to try, in tenths of the view from the first. */
const TRIES = [0, 1, -1, 2, -2, 3, -3, 4, -4];

/** Where a band that is added by a button goes: in view, and not on top of another if there is room. */
export function freeSpotHz(viewport: Viewport, bands: Band[]): number {
  const firstHz = isZoomed(viewport) ? octaveToHz(viewport.start + viewport.span / 2) : USUAL_HZ;
  const step = viewport.span / 10;
  const isFree = (freqHz: number) =>
    bands.every((band) => Math.abs(hzToOctave(band.freqHz) - hzToOctave(freqHz)) > 0.7 * step);
  return TRIES.map((steps) => firstHz * 2 ** (steps * step)).find(isFree) ?? firstHz;
}
