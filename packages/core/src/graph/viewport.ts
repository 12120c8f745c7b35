import { clamp } from '../math';
import { LIMITS } from '../state/limits';

/** The part of the frequency axis in view, in octaves above 20 Hz. */
export interface Viewport {
  readonly start: number;
  readonly span: number;
}

export const hzToOctave = (freqHz: number): number => Math.log2(freqHz / LIMITS.freqHz.min);
export const octaveToHz = (octave: number): number => LIMITS.freqHz.min * 2 ** octave;

export const FULL_VIEW: Viewport = { start: 0, span: hzToOctave(LIMITS.freqHz.max) };

/** Narrower keys than this, in points, can't be told apart by a finger or carry a name. */
export const MIN_KEY_WIDTH = 15;
const MIN_SPAN = 1;
const CLOSE_SEMITONES = 24;

export const isZoomed = (viewport: Viewport): boolean => viewport.span < FULL_VIEW.span - 1e-6;

export const viewRangeHz = ({ start, span }: Viewport) => ({
  min: octaveToHz(start),
  max: Math.min(LIMITS.freqHz.max, octaveToHz(start + span)),
});

/** The view of this span that has `octave` at `fraction` of its width, as far as the axis allows. */
export function viewAround(octave: number, fraction: number, wantedSpan: number): Viewport {
  const span = Math.max(MIN_SPAN, wantedSpan);
  if (!isZoomed({ start: 0, span })) return FULL_VIEW;
  return { start: clamp(octave - fraction * span, 0, FULL_VIEW.span - span), span };
}

export const panView = (viewport: Viewport, octaves: number): Viewport =>
  viewAround(viewport.start + octaves, 0, viewport.span);

/** The span of the zoom toggle: two octaves, or as much as leaves each key wide enough. */
export const closeSpan = (width: number): number =>
  Math.min(CLOSE_SEMITONES, Math.floor(width / (MIN_KEY_WIDTH + 0.1))) / 12;

/** Pans as little as it takes to bring a frequency well inside the view. */
export function revealHz(viewport: Viewport, freqHz: number): Viewport {
  const octave = hzToOctave(freqHz);
  const fraction = (octave - viewport.start) / viewport.span;
  const inside = clamp(fraction, 0.08, 0.92);
  return inside === fraction ? viewport : viewAround(octave, inside, viewport.span);
}

export const blendViews = (from: Viewport, to: Viewport, amount: number): Viewport =>
  amount >= 1
    ? to
    : {
        start: from.start + (to.start - from.start) * amount,
        span: from.span + (to.span - from.span) * amount,
      };
