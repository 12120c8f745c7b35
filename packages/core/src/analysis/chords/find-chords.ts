import { roundTo } from '../../math';
import { DETECTED_CHORDS, pitchClassOf } from '../../music';
import type { Chords } from '../../state';
import { FRAMES_PER_SEC } from '../key/partial-tracker';
import { weightedSum } from '../key/vectors';
import { changeSec, snapToOnset, type HeldChord } from './change-time';
import { chanceOfAny, FAMILIES } from './families';
import { bestPath, type Segment } from './path';
import type { ScoredFrame } from './score-frames';

export interface SongChords {
  chords: Chords;
  /** For each of `chords`, the likeliest others, best first, as indices of `DETECTED_CHORDS`. */
  otherChords: number[][];
}

const FRAME_SEC = 1 / FRAMES_PER_SEC;
const NONE = DETECTED_CHORDS.length - 1;
/** The log-odds that a change must gain, summed over the frames. */
const CHANGE_COST = { triad: 10, seventh: 8 };
/** A melody's passing notes look like suspensions, so those cost this much in each frame. */
const SUSPENSION_COST = 2;
/** A chord holds through a silence shorter than this. */
const LONGEST_REST_SEC = 0.6;
const SHORTEST_CHORD_SEC = 0.08;
const OTHERS_OFFERED = 4;

const FRAME_COSTS = DETECTED_CHORDS.map(([root, second]) =>
  [2, 5].includes(pitchClassOf(second - root)) ? SUSPENSION_COST : 0,
);

/** The best path through groups of chords. A group's chance is the sum of its members'. */
function pathThrough(
  groups: number[][],
  frames: readonly ScoredFrame[],
  changeCost: number,
): Segment[] {
  const scores = frames.map((frame) =>
    groups.map((group) => Math.log(chanceOfAny(group, frame) + 1e-6) - FRAME_COSTS[group[0]]),
  );
  return bestPath(scores, changeCost);
}

/** Triads are settled first, so that doubt about a seventh does not count against its triad. */
const decode = (all: readonly ScoredFrame[]): HeldChord[] =>
  pathThrough(FAMILIES, all, CHANGE_COST.triad).flatMap((triad) => {
    const [family, frames] = [FAMILIES[triad.state], all.slice(triad.from, triad.to)];
    const members = family.map((chord) => [chord]);
    return pathThrough(members, frames, CHANGE_COST.seventh).map(({ state, from, to }) => ({
      chord: family[state],
      frames: frames.slice(from, to),
    }));
  });

/** Where the network is sure, the chances of the others say little, and shared notes decide. */
function likeliestOthers({ chord, frames }: HeldChord): number[] {
  const heard = DETECTED_CHORDS[chord];
  const chances = weightedSum(
    frames.map((frame) => frame.chordChances),
    () => 1 / frames.length,
  );
  const ranks = DETECTED_CHORDS.map((notes, other) => {
    const shared =
      notes.filter((note) => heard.includes(note)).length + Number(notes[0] === heard[0]);
    return chances[other] + (0.02 * shared) / (notes.length + heard.length);
  });
  return [...ranks.keys()]
    .filter((other) => other !== chord && other !== NONE)
    .sort((a, b) => ranks[b] - ranks[a])
    .slice(0, OTHERS_OFFERED);
}

function splitAtSilences(frames: readonly ScoredFrame[]): ScoredFrame[][] {
  const starts = [...frames.keys()].filter(
    (i) => i === 0 || frames[i].atSec - frames[i - 1].atSec > LONGEST_REST_SEC,
  );
  return starts.map((start, i) => frames.slice(start, starts[i + 1]));
}

/** The chords from 0 s on. Time that has no frames, being silent or past the limit, has no chord. */
export function findChords(frames: readonly ScoredFrame[], durationSec: number): SongChords {
  const changes = [{ atSec: 0, chord: NONE, others: [] as number[] }];
  function change(atSec: number, chord: number, others: number[]): void {
    const last = changes[changes.length - 1];
    const replacesLast = atSec - last.atSec < SHORTEST_CHORD_SEC;
    if (replacesLast) changes.pop();
    if (chord === changes.at(-1)?.chord) return;
    changes.push({ atSec: replacesLast ? last.atSec : atSec, chord, others });
  }

  for (const sound of splitAtSilences(frames)) {
    if (sound.length < 2) continue;
    const startSec = snapToOnset(sound[0].endSec - FRAME_SEC / 2, sound.slice(0, 2));
    // The first frame holds the sound only at the very edge of its window.
    decode(sound.slice(1)).forEach((held, i, all) => {
      const atSec = i > 0 ? changeSec(all[i - 1], held) : startSec;
      change(atSec, held.chord, likeliestOthers(held));
    });
    const { endSec } = sound[sound.length - 1];
    if (durationSec - endSec > LONGEST_REST_SEC) change(endSec - FRAME_SEC / 2, NONE, []);
  }
  return {
    chords: changes.map(({ atSec, chord }) => ({
      atSec: roundTo(atSec, 3),
      notes: [...DETECTED_CHORDS[chord]],
    })),
    otherChords: changes.map(({ others }) => others),
  };
}
