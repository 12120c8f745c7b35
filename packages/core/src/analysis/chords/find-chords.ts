import { roundTo } from '../../math';
import { DETECTED_CHORDS, sameChord } from '../../music';
import type { Chords } from '../../state';
import { FRAMES_PER_SEC } from '../key/partial-tracker';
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
const CHANGE_COST = { triad: 4, seventh: 5 };
/** A chord holds through a silence shorter than this. */
const LONGEST_REST_SEC = 0.6;
const SHORTEST_CHORD_SEC = 0.08;
const OTHERS_OFFERED = 4;

/** Each triad with the sevenths that are built on it, and no chord by itself. */
const FAMILIES = DETECTED_CHORDS.filter((notes) => notes.length <= 3).map((triad) =>
  DETECTED_CHORDS.flatMap((notes, chord) => (sameChord(notes.slice(0, 3), triad) ? [chord] : [])),
);

/** The best path through groups of chords. A group's chance is the sum of its members'. */
function pathThrough(
  groups: number[][],
  frames: readonly ScoredFrame[],
  changeCost: number,
): Segment[] {
  const scores = frames.map(({ chordChances }) =>
    groups.map((group) => Math.log(group.reduce((sum, chord) => sum + chordChances[chord], 1e-6))),
  );
  return bestPath(scores, changeCost);
}

interface HeldChord {
  chord: number;
  frames: readonly ScoredFrame[];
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

/** The old chord's chance in the frame on each side of a change is the part of it that it fills. */
function changeSec(before: HeldChord, after: HeldChord): number {
  const sides = [...before.frames.slice(-1), after.frames[0]];
  return sides.reduce(
    (atSec, { chordChances }) => {
      const [old, next] = [chordChances[before.chord], chordChances[after.chord]];
      return atSec + (FRAME_SEC * old) / (old + next || 1);
    },
    sides[1].atSec - 1.5 * FRAME_SEC,
  );
}

function likeliestOthers({ chord, frames }: HeldChord): number[] {
  const totals = DETECTED_CHORDS.map((_, other) =>
    frames.reduce((sum, { chordChances }) => sum + chordChances[other], 0),
  );
  return [...totals.keys()]
    .filter((other) => other !== chord && other !== NONE)
    .sort((a, b) => totals[b] - totals[a])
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
    decode(sound).forEach((held, i, all) => {
      const atSec = i > 0 ? changeSec(all[i - 1], held) : sound[0].endSec - FRAME_SEC;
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
