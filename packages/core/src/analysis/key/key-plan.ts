import { CONCERT_A4_HZ } from '../../music';
import { SLOT_COUNT, type TimelineChange } from '../../state';
import { isRetuned, sameKey, type Key } from './detection';
import type { KeySection, SongKeys } from './sections';

export interface KeyPlan {
  /** For the first slots, in order of first appearance. */
  keys: Key[];
  /** 440 Hz, unless the song is clearly tuned otherwise. */
  tuningA4Hz: number;
  /** Empty if the song keeps its key. */
  timeline: TimelineChange[];
}

/** Steps on the circle of fifths between two keys' signatures. */
function fifthsApart(a: Key, b: Key): number {
  const [from, to] = [a, b].map(({ root, mode }) => 7 * (root + (mode === 'minor' ? 3 : 0)));
  const steps = Math.abs(to - from) % 12;
  return Math.min(steps, 12 - steps);
}

/** A key that returns reuses its slot. Once all are taken, a new key gets the nearest one's. */
export function planKeys({ sections, tuningA4Hz }: SongKeys): KeyPlan {
  const keys: Key[] = [];
  const changes = sections.map(({ atSec, root, mode }) => {
    const key = { root, mode };
    if (keys.length < SLOT_COUNT && !keys.some((each) => sameKey(each, key))) keys.push(key);
    const distances = keys.map((each) => (sameKey(each, key) ? -1 : fifthsApart(each, key)));
    return { atSec, slot: distances.indexOf(Math.min(...distances)) };
  });
  return {
    keys,
    tuningA4Hz: isRetuned({ tuningA4Hz }) ? tuningA4Hz : CONCERT_A4_HZ,
    timeline: changes.filter(({ slot }, i) => slot !== (changes[i - 1]?.slot ?? 0)),
  };
}

export const sectionAt = (sections: readonly KeySection[], atSec: number): KeySection | undefined =>
  sections.filter((section) => section.atSec <= atSec).pop();
