import { clamp, clampTo, roundTo } from '../../math';
import { pitchClassOf } from '../../music/pitch';
import { noteAmount } from '../../music/scales';
import { isHarmonic } from '../../state/band-traits';
import { NOTE_AMOUNT_RANGE } from '../../state/limits';
import { bandsOnCurve } from '../curve-height';
import { pointsPerDb, type Point } from '../plot';
import { fullNoteGainDb, type Tooth } from '../teeth';
import type { DragTrack } from './handle-track';
import type { GraphDelegate } from './delegate';

/** However short the tooth, 100% takes a pull of this many points. */
const MIN_PULL = 24;
const DETENTS = [0, 1];
/** A detent catches the tip from this many points away, within limits on the amount. */
const DETENT_REACH = { points: 4, min: 0.03, max: 0.12 };

/** Pulls a tooth's tip, which sets its note's amount in the slot that was heard at the grab. */
export function trackTooth(
  delegate: GraphDelegate,
  { band, midi }: Tooth,
  origin: Point,
): DragTrack {
  const { plot, bands, scale, slot } = delegate.scene();
  const pitchClass = pitchClassOf(midi);
  // The amount acts on every harmonic band, so all of them move the tip.
  const fullDb = bandsOnCurve(bands, band.channel)
    .filter(({ type }) => isHarmonic(type))
    .reduce((sum, each) => sum + fullNoteGainDb(each, scale, midi), 0);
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
