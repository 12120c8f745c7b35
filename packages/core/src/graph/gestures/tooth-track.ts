import { clamp, clampTo, roundTo } from '../../math';
import { pitchClassOf } from '../../music/pitch';
import { noteAmount } from '../../music/scales';
import { NOTE_AMOUNT_RANGE } from '../../state/limits';
import { pointsPerDb, type Point } from '../plot';
import type { Tooth } from '../teeth';
import type { DragTrack } from './handle-track';
import type { GraphDelegate } from './delegate';
import { tipDbAt } from './whole-teeth';

/** However short the tooth, 100% takes a pull of this many points. */
const MIN_PULL = 24;
const DETENTS = [0, 1];
/** A detent catches the tip from this many points away, within limits on the amount. */
const DETENT_REACH = { points: 4, min: 0.03, max: 0.12 };

/** Pulls a tooth, which sets its note's amount in the slot that was heard at the grab. */
export function trackTooth(delegate: GraphDelegate, tooth: Tooth, origin: Point): DragTrack {
  const scene = delegate.scene();
  const { plot, scale, slot } = scene;
  const pitchClass = pitchClassOf(tooth.midi);
  // Fixed at the grab, so a change of chord doesn't change what the finger does.
  const fullDb = tipDbAt(scene, tooth, 1) - tipDbAt(scene, tooth, 0);
  const pull = Math.max(MIN_PULL, Math.abs(fullDb) * pointsPerDb(plot));
  const amountPerPoint = (fullDb < 0 ? -1 : 1) / pull;
  const fullReach = clamp(DETENT_REACH.points / pull, DETENT_REACH.min, DETENT_REACH.max);

  let amount = noteAmount(scale, pitchClass);
  let lastY = origin.y;
  let reach = fullReach;

  return {
    follow({ y }, _plot, speed) {
      amount += speed * (lastY - y) * amountPerPoint;
      lastY = y;
      reach = speed * fullReach;
    },
    apply() {
      const caught = DETENTS.find((detent) => Math.abs(amount - detent) <= reach);
      delegate.setNoteAmount(
        slot,
        pitchClass,
        roundTo(clampTo(caught ?? amount, NOTE_AMOUNT_RANGE), 2),
      );
    },
  };
}
