import { roundTo } from '../../math';
import { DETECTED_CHORDS } from '../../music';
import type { Chords } from '../../state';
import { FRAMES_PER_SEC, type TimedPartials } from '../key/partial-tracker';
import { estimateTuning } from '../key/tuning';
import { chordFeatures } from './features';
import { bestPath, type ChordSpan } from './path';
import { scoreChords } from './scores';

export interface SongChords {
  chords: Chords;
  /** For each of `chords`, the likeliest others, best first, as indices of `DETECTED_CHORDS`. */
  otherChords: number[][];
}

const CHANGE_COST = 5;
const OTHERS_OFFERED = 4;

function likeliestOthers(scores: Float32Array[], { chord, from, to }: ChordSpan): number[] {
  const rows = scores.slice(from, to);
  const totals = DETECTED_CHORDS.map((_, other) => rows.reduce((sum, row) => sum + row[other], 0));
  return [...totals.keys()]
    .filter((other) => other !== chord && DETECTED_CHORDS[other].length > 0)
    .sort((a, b) => totals[b] - totals[a])
    .slice(0, OTHERS_OFFERED);
}

export function findChords(frames: readonly TimedPartials[]): SongChords {
  if (frames.length === 0) return { chords: [], otherChords: [] };
  const spectra = frames.map((frame) => frame.pitchSpectrum);
  const scores = scoreChords(chordFeatures(spectra, estimateTuning(frames).offsetSemitones));
  const path = bestPath(scores, CHANGE_COST);
  return {
    chords: path.map(({ chord, from }) => ({
      atSec: roundTo(Math.max(0, frames[from].atSec - 0.5 / FRAMES_PER_SEC), 2),
      notes: [...DETECTED_CHORDS[chord]],
    })),
    otherChords: path.map((span) => likeliestOthers(scores, span)),
  };
}
