import type { Finger, GraphDelegate } from './delegate';
import { dragging } from './drag';
import { strokeIntent } from './intent';
import { lassoing } from './lasso';
import { panning } from './pan';
import type { Stage } from './stages';
import type { Target } from './target';

/** The stage for one finger that has moved from `origin`, once its meaning is clear. */
export function beginStroke(
  delegate: GraphDelegate,
  target: Target | null,
  origin: Finger,
  finger: Finger,
): Stage | undefined {
  const intent = strokeIntent(delegate.scene(), target, origin, finger);
  if (!intent) return undefined;
  if (intent === 'drag' && target) return dragging(delegate, [{ origin, target }], [finger]);
  if (target) delegate.showGrips([]);
  return (intent === 'pan' ? panning : lassoing)(delegate, origin, finger);
}
