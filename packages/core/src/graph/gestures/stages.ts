import type { Finger, TouchInput } from './delegate';

/**
 * One stage of a gesture. Each handler gets the fingers in the order in which they came down,
 * and may return the next stage.
 */
export interface Stage {
  /** Another finger came down. */
  down?(fingers: Finger[]): Stage | undefined;
  move?(fingers: Finger[]): Stage | undefined;
  /** The finger with this id lifted; `fingers` are those left. */
  up?(id: number, fingers: Finger[]): Stage | undefined;
  /** The system took the touches away. */
  cancel?(): void;
  /** Runs once, however the stage ends. */
  leave?(): void;
}

/** Moves on to another stage from a timer. */
export type EnterStage = (next: Stage) => void;

/** The gesture is over; fingers that are still down do nothing. */
export const ENDED: Stage = {};

/** Reads the fingers that are down as a new gesture, from where they are now. */
export const START_OVER: Stage = {};

/** The fingers that are still down hold nothing, but a second may begin a gesture with the first. */
export const RESTING: Stage = {
  down: (fingers) => (fingers.length === 2 ? START_OVER : undefined),
};

/** Follows the fingers on a surface through the stages that begin with `first`. */
export function runStages(first: (fingers: Finger[], enter: EnterStage) => Stage): TouchInput {
  const fingers = new Map<number, Finger>();
  let stage = ENDED;

  const touching = () => [...fingers.values()];
  function enter(next: Stage | undefined) {
    if (!next) return;
    const left = stage;
    stage = next === START_OVER ? first(touching(), enter) : next;
    left.leave?.();
  }
  function cancel() {
    fingers.clear();
    stage.cancel?.();
    enter(ENDED);
  }
  const known = ({ id }: Finger) => fingers.has(id);

  return {
    down(changed) {
      // The same finger can't land twice, so its lift was lost.
      if (changed.some(known)) cancel();
      for (const finger of changed) {
        fingers.set(finger.id, finger);
        enter(fingers.size === 1 ? START_OVER : stage.down?.(touching()));
      }
    },
    move(changed) {
      const moved = changed.filter(known);
      for (const finger of moved) fingers.set(finger.id, finger);
      if (moved.length > 0) enter(stage.move?.(touching()));
    },
    up(changed) {
      for (const { id } of changed.filter(known)) {
        fingers.delete(id);
        enter(stage.up?.(id, touching()));
      }
      if (fingers.size === 0) enter(ENDED);
    },
    cancel,
  };
}
