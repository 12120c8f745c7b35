import type { Plot } from './plot';
import type { Viewport } from './viewport';

/** The transform, about a picture's centre, that lays it over another part of the axis. */
export interface Stretch {
  x: number;
  scaleX: number;
}

export function stretchBetween(drawn: Viewport, shown: Viewport, width: number): Stretch {
  const octaves = drawn.start + drawn.span / 2 - (shown.start + shown.span / 2);
  return { x: (octaves / shown.span) * width, scaleX: drawn.span / shown.span };
}

const MOST_STRETCH = 1.3;
/** In points. */
const WIDEST_GAP = 8;

/** Whether a stretched picture would look blurred, or leave an edge of the plot bare. */
export function needsRedraw(drawn: Viewport, shown: Viewport, width: number): boolean {
  const { x, scaleX } = stretchBetween(drawn, shown, width);
  return scaleX > MOST_STRETCH || Math.abs(x) + ((1 - scaleX) * width) / 2 > WIDEST_GAP;
}

/** The plot with its own width again on each side, for labels that a pan slides into view. */
export const withMargins = ({ width, viewport: { start, span }, ...plot }: Plot): Plot => ({
  ...plot,
  width: 3 * width,
  viewport: { start: start - span, span: 3 * span },
});
