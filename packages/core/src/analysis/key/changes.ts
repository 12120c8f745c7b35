import { mod } from '../../math';
import type { Chromagram } from './chroma';
import { FRAMES_PER_SEC } from './partial-tracker';
import { matchPhrases, type Stretch } from './repeats';
import { dot, standardise, transpose } from './vectors';

/** Changes are looked for in steps of this many frames. */
const STEP_FRAMES = 4;
const STEPS_PER_SEC = FRAMES_PER_SEC / STEP_FRAMES;
const SEMITONES = Array.from({ length: 12 }, (_, semitones) => semitones);
/** Rough percentages of each note from C: in C major or A minor, and in A harmonic minor. */
const SIGNATURES = [
  [17, 1.5, 13, 1.5, 16, 8, 2.5, 17, 3, 13, 1.5, 9],
  [13, 1.5, 13, 1.5, 19, 8, 2.5, 4, 8, 19, 1.5, 11],
].flatMap((shares) => SEMITONES.map((root) => transpose(standardise(shares.map(Math.log)), root)));

/** Evidence is counted in seconds of perfect match. A little proposes a border, and more keeps it. */
const PROPOSING_SEC = 1.2;
const KEEPING_SEC = 3.5;
/** What the fit of the key signatures counts for, beside the repeats and without them. */
const SIGNATURE_WEIGHT = 0.5;
const SIGNATURES_ALONE = 1.25;
/** The best of eleven intervals matches this much better than none by chance. */
const CHANCE_MATCH = 0.03;

const SHORTEST_SECTION_STEPS = 8 * STEPS_PER_SEC;
/** On each side of a border: the music that is compared, and how far the border can move. */
const COMPARED_STEPS = 120 * STEPS_PER_SEC;
const MOVING_STEPS = 12 * STEPS_PER_SEC;
/** Longer phrases tell the interval, and shorter ones the place. */
const PHRASE_REACH = { interval: 2 * STEPS_PER_SEC, place: STEPS_PER_SEC };

export interface KeyChange {
  /** The first frame in the new key. */
  frame: number;
  /** How far up the music moves, from 1 to 11. */
  semitones: number;
}

interface Steps {
  harmonies: Float32Array;
  weights: number[];
  /** For each step, how well each of `SIGNATURES` fits, in seconds of evidence. */
  fits: number[][];
}

function toSteps(chromagram: Chromagram): Steps {
  const isStep = (_: unknown, frame: number) => frame % STEP_FRAMES === 0;
  const harmonies = chromagram.harmonies.filter(isStep);
  const weights = chromagram.weights.filter(isStep).map((weight) => weight / STEPS_PER_SEC);
  return {
    harmonies: Float32Array.from(harmonies.flatMap(standardise)),
    weights,
    fits: harmonies.map((harmony, i) =>
      SIGNATURES.map((notes) => weights[i] * dot(harmony, notes)),
    ),
  };
}

/** The steps at which the best path through the key signatures switches (Viterbi). */
function proposeBorders({ fits }: Steps): number[] {
  let paths = SIGNATURES.map(() => ({ score: 0, borders: [] as number[] }));
  const bestPath = () => paths.reduce((a, b) => (b.score > a.score ? b : a));
  fits.forEach((fit, step) => {
    const best = bestPath();
    const switched = { score: best.score - PROPOSING_SEC, borders: [...best.borders, step] };
    paths = paths.map((path, signature) => {
      const { score, borders } = switched.score > path.score ? switched : path;
      return { score: score + fit[signature], borders };
    });
  });
  return bestPath().borders;
}

function bestFit({ fits }: Steps, { from, to }: Stretch): number {
  const some = fits.slice(from, to);
  return Math.max(...SIGNATURES.map((_, i) => some.reduce((total, fit) => total + fit[i], 0)));
}

const lengthOf = ({ from, to }: Stretch): number => to - from;

/** The interval between the music before a border and after it, and the evidence for it. */
function weighBorder(steps: Steps, from: number, at: number, to: number) {
  const before = { from: Math.max(from, at - COMPARED_STEPS), to: at };
  const after = { from: at, to: Math.min(to, at + COMPARED_STEPS) };
  const [shorter, longer, direction] =
    lengthOf(after) < lengthOf(before) ? [after, before, 1] : [before, after, -1];
  const weights = steps.weights.slice(shorter.from, shorter.to);
  const matches = SEMITONES.map((semitones) => {
    const raise = mod(direction * semitones, 12);
    return dot(weights, [
      ...matchPhrases(steps.harmonies, shorter, longer, raise, PHRASE_REACH.interval),
    ]);
  });
  const best = Math.max(...matches.slice(1));
  const repeatGain = best - matches[0] - (CHANCE_MATCH * lengthOf(shorter)) / STEPS_PER_SEC;
  const whole = { from: before.from, to: after.to };
  const fitGain = bestFit(steps, before) + bestFit(steps, after) - bestFit(steps, whole);
  // From minor to major on one root the chords repeat at the same pitch, and only signatures tell.
  const evidenceSec = Math.max(repeatGain + SIGNATURE_WEIGHT * fitGain, SIGNATURES_ALONE * fitGain);
  return {
    semitones: matches.indexOf(best, 1),
    evidenceSec,
    isTooShort: lengthOf(shorter) < SHORTEST_SECTION_STEPS,
  };
}

/** Moves a border to where the phrases near it stop matching the old key and match the new. */
function placeBorder(steps: Steps, from: number, at: number, to: number, semitones: number) {
  const near = {
    from: Math.max(at - MOVING_STEPS, Math.ceil((from + at) / 2)),
    to: Math.min(at + MOVING_STEPS, Math.floor((at + to) / 2)),
  };
  const before = { from: Math.max(from, at - COMPARED_STEPS), to: near.from };
  const after = { from: near.to, to: Math.min(to, at + COMPARED_STEPS) };
  const [inOld, inNew] = [0, semitones].map((raise) => {
    const early = matchPhrases(steps.harmonies, near, before, raise, PHRASE_REACH.place);
    const late = matchPhrases(
      steps.harmonies,
      near,
      after,
      mod(raise - semitones, 12),
      PHRASE_REACH.place,
    );
    return early.map((match, i) => Math.max(match, late[i]));
  });
  let [best, bestLead, lead] = [near.from, 0, 0];
  inOld.forEach((match, i) => {
    lead += steps.weights[near.from + i] * (match - inNew[i]);
    if (lead > bestLead) [best, bestLead] = [near.from + i + 1, lead];
  });
  return best;
}

type Border = ReturnType<typeof weighBorder>;

/** The index of the border to drop next, or −1 if all can stay. */
function weakestBorder(borders: Border[]): number {
  const strengths = borders.map(({ semitones, evidenceSec, isTooShort }, i) => {
    // A passage that leaves the key and comes back is most often a bridge of borrowed chords.
    const returns = [i - 1, i + 1].some((j) => semitones + borders[j]?.semitones === 12);
    const strength = returns ? evidenceSec / 2 : evidenceSec;
    return isTooShort || strength < KEEPING_SEC ? strength : Infinity;
  });
  const weakest = Math.min(...strengths);
  return weakest < Infinity ? strengths.indexOf(weakest) : -1;
}

/** Removes weak borders from `edges`, which also holds the song's two ends. Gives the rest. */
function dropWeakBorders(steps: Steps, edges: number[]): Border[] {
  const weigh = (i: number) => weighBorder(steps, edges[i], edges[i + 1], edges[i + 2]);
  const borders = edges.slice(2).map((_, i) => weigh(i));
  for (let weakest; (weakest = weakestBorder(borders)) >= 0;) {
    edges.splice(weakest + 1, 1);
    borders.splice(weakest, 1);
    for (const i of [weakest - 1, weakest]) if (i in borders) borders[i] = weigh(i);
  }
  return borders;
}

/** Key signatures propose the changes. Transposed repeats then confirm and place them. */
export function findChanges(chromagram: Chromagram): KeyChange[] {
  const steps = toSteps(chromagram);
  const edges = [0, ...proposeBorders(steps), steps.weights.length];
  dropWeakBorders(steps, edges).forEach(({ semitones }, i) => {
    edges[i + 1] = placeBorder(steps, edges[i], edges[i + 1], edges[i + 2], semitones);
  });
  return dropWeakBorders(steps, edges).map(({ semitones }, i) => ({
    frame: edges[i + 1] * STEP_FRAMES,
    semitones,
  }));
}
