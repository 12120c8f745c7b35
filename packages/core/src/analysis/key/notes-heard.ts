import { buildScale, SCALE_TYPES } from '../../music';
import type { Scale } from '../../state';
import { sum } from './vectors';

const noteCount = ({ notes }: Scale): number => notes.filter(Boolean).length;
const SEVEN_NOTE_TYPES = SCALE_TYPES.filter((type) => noteCount(buildScale(0, type)) === 7);

/** Overtones put a little into every note, so another scale must clearly do better. */
const LEAST_GAIN = { share: 0.015, ratio: 1.3 };
/** A note with this share is played on purpose. */
const OFTEN_SHARE = 0.05;

/** The share of the notes that are in one scale and not in the other. */
const shareOnlyIn = (scale: Scale, other: Scale, noteShares: readonly number[]): number =>
  sum(noteShares.filter((_, note) => scale.notes[note] && !other.notes[note]));

/**
 * The listed scale that holds more of the notes heard than this one does, or null. It is on the
 * root that was heard, or else on this one's. A scale of more or fewer than seven notes is taken
 * as a colour that was chosen, and gets no offer.
 */
export function betterScale(
  scale: Scale,
  noteShares: readonly number[],
  heardRoot = scale.root,
): Scale | null {
  if (noteCount(scale) !== 7) return null;
  let best: Scale | null = null;
  let bestGain = LEAST_GAIN.share;
  for (const root of [heardRoot, scale.root]) {
    for (const type of SEVEN_NOTE_TYPES) {
      const other = buildScale(root, type, scale.tuningA4Hz);
      const added = shareOnlyIn(other, scale, noteShares);
      const dropped = shareOnlyIn(scale, other, noteShares);
      if (added - dropped <= bestGain || added < LEAST_GAIN.ratio * dropped) continue;
      [best, bestGain] = [other, added - dropped];
    }
  }
  return best;
}

/** The pitch class outside the scale that is played most, if it is played often. */
export function strayNote(scale: Scale, noteShares: readonly number[]): number | null {
  const outside = noteShares.map((share, note) => (scale.notes[note] ? 0 : share));
  const most = Math.max(...outside);
  return most >= OFTEN_SHARE ? outside.indexOf(most) : null;
}
