import type { Finger, TouchInput } from './port';

/**
 * One stage of a gesture. Each handler gets the fingers in the order in which they came down,
 * and may return the next stage.
 */
export interface Phase {
  /** Another finger came down. */
  down?(fingers: Finger[]): Phase | undefined;
  move?(fingers: Finger[]): Phase | undefined;
  /** The finger with this id lifted; `fingers` are those left. */
  up?(id: number, fingers: Finger[]): Phase | undefined;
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
export function runPhases(first: (finger: Finger, go: Go) => Phase): TouchInput {
  const fingers = new Map<number, Finger>();
  let phase = SPENT;

  const touching = () => [...fingers.values()];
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
      for (const finger of changed) {
        fingers.set(finger.id, finger);
        go(fingers.size === 1 ? first(finger, go) : phase.down?.(touching()));
      }
    },
    move(changed) {
      const moved = changed.filter(known);
      for (const finger of moved) fingers.set(finger.id, finger);
      if (moved.length > 0) go(phase.move?.(touching()));
    },
    up(changed) {
      for (const { id } of changed.filter(known)) {
        fingers.delete(id);
        go(phase.up?.(id, touching()));
      }
      if (fingers.size === 0) go(SPENT);
    },
    cancel,
  };
}
