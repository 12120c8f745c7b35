import { clamp, roundTo } from '../../math';
import { pitchClassOf } from '../../music/pitch';
import { noteAmount } from '../../music/scales';
import { NOTE_AMOUNT_RANGE } from '../../state/limits';
import { pointsPerDb, type Point } from '../plot';
import type { Tooth } from '../teeth';
import type { FingerDrag } from './handle-drag';
import type { GraphDelegate, GraphScene } from './delegate';
import { tipDbAt } from './whole-teeth';

/** However short the tooth, 100% takes a pull of this many points. */
const MIN_PULL = 24;
const DETENTS = [0, 1];
/** A detent catches the tip from this many points away, within limits on the amount. */
const DETENT_REACH = { points: 4, min: 0.03, max: 0.12 };

/** With Keep tone a tip's height is not linear in the amount, so it is sampled at these steps. */
const STEP = 0.5;

/** The pull, in points, that each step of the amount takes, and whether it goes up (1) or down. */
function measurePull(scene: GraphScene, tooth: Tooth) {
  const heights = Array.from(
    { length: NOTE_AMOUNT_RANGE.max / STEP + 1 },
    (_, step) => tipDbAt(scene, tooth, step * STEP) * pointsPerDb(scene.plot),
  );
  // A tip stops at the gain's limit, where the amount still goes on.
  const least = Math.max(MIN_PULL * STEP, Math.abs(heights[1] - heights[0]) / 2);
  return {
    direction: heights[1] < heights[0] ? -1 : 1,
    steps: heights.slice(1).map((height, at) => Math.max(least, Math.abs(height - heights[at]))),
  };
}

const pullFor = (steps: number[], amount: number): number =>
  steps.reduce((pull, points, at) => pull + points * clamp(amount / STEP - at, 0, 1), 0);

const amountFor = (steps: number[], pull: number): number =>
  steps.reduce(
    (amount, points, at) =>
      amount + STEP * clamp((pull - pullFor(steps, at * STEP)) / points, 0, 1),
    0,
  );

/** Pulls a tooth, which sets its note's amount in the slot that was heard at the grab. */
export function dragTooth(delegate: GraphDelegate, tooth: Tooth, origin: Point): FingerDrag {
  const scene = delegate.scene();
  const { scale, slot } = scene;
  const pitchClass = pitchClassOf(tooth.midi);
  // Fixed at the grab, so a change of chord doesn't change what the finger does.
  const { direction, steps } = measurePull(scene, tooth);
  const { points, min, max } = DETENT_REACH;
  const fullReach = clamp(points / pullFor(steps, 1), min, max);

  let pull = pullFor(steps, noteAmount(scale, pitchClass));
  let lastY = origin.y;
  let reach = fullReach;

  return {
    follow({ y }, _plot, speed) {
      pull += speed * (lastY - y) * direction;
      lastY = y;
      reach = speed * fullReach;
    },
    apply() {
      const amount = amountFor(steps, pull);
      const caught = DETENTS.find((detent) => Math.abs(amount - detent) <= reach);
      delegate.setNoteAmount(slot, pitchClass, roundTo(caught ?? amount, 2));
    },
  };
}
