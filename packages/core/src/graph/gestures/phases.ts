import type { Point } from '../plot';
import type { Finger, TouchInput } from './port';

/**
 * One stage of a gesture. Each handler gets the fingers in the order in which they came down,
 * and may return the next stage.
 */
export interface Phase {
  /** Another finger came down. */
  down?(fingers: Point[]): Phase | undefined;
  move?(fingers: Point[]): Phase | undefined;
  /** The finger at this place in the order lifted; `fingers` are those left. */
  up?(place: number, fingers: Point[]): Phase | undefined;
  /** The system took the touches away. */
  cancel?(): void;
  /** Runs once, however the stage ends. */
  leave?(): void;
}

/** Moves on to another stage from a timer. */
export type Go = (next: Phase) => void;

/** The gesture is over; fingers that are still down do nothing. */
export const SPENT: Phase = {};

/** Follows the fingers on a surface through the stages that begin with `first`. */
export function runPhases(first: (finger: Point, go: Go) => Phase): TouchInput {
  const fingers = new Map<number, Point>();
  let phase = SPENT;

  const points = () => [...fingers.values()];
  function go(next: Phase | undefined) {
    if (!next) return;
    const left = phase;
    phase = next;
    left.leave?.();
  }
  function cancel() {
    fingers.clear();
    phase.cancel?.();
    go(SPENT);
  }
  const known = ({ id }: Finger) => fingers.has(id);

  return {
    down(changed) {
      // The same finger can't land twice, so its lift was lost.
      if (changed.some(known)) cancel();
      for (const { id, x, y } of changed) {
        fingers.set(id, { x, y });
        go(fingers.size === 1 ? first({ x, y }, go) : phase.down?.(points()));
      }
    },
    move(changed) {
      const moved = changed.filter(known);
      for (const { id, x, y } of moved) fingers.set(id, { x, y });
      if (moved.length > 0) go(phase.move?.(points()));
    },
    up(changed) {
      for (const { id } of changed.filter(known)) {
        const place = [...fingers.keys()].indexOf(id);
        fingers.delete(id);
        go(phase.up?.(place, points()));
      }
      if (fingers.size === 0) go(SPENT);
    },
    cancel,
  };
}
