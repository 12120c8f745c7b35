import { roundTo } from '../../math';
import { CONCERT_A4_HZ } from '../../music';
import { toChromagram } from './chroma';
import type { KeyDetection } from './detection';
import { gatherEvidence, KEYS } from './evidence';
import { scoreKeys, type KeyModel } from './model';
import { FRAMES_PER_SEC } from './partial-tracker';
import type { Partials } from './partials';
import { pitchedness, variety } from './tonality';
import { estimateTuning } from './tuning';
import { softmax } from './vectors';

/** Under this, the tuning that was measured is chance, and 440 Hz is reported. */
const PITCHED_ENOUGH_TO_TUNE = 0.5;
/** A short passage may have wandered from the key: 10 seconds give a confidence of 0.87 at most. */
const DOUBT_FRAMES = 1.5 * FRAMES_PER_SEC;

/** Needs at least one frame. */
export function findKey(
  frames: readonly Partials[],
  model: KeyModel,
): Omit<KeyDetection, 'state' | 'secondsAnalysed'> {
  const { offsetSemitones, agreements } = estimateTuning(frames);
  const chromagram = toChromagram(frames, offsetSemitones);
  const [best, second] = softmax(scoreKeys(gatherEvidence(chromagram), model))
    .map((chance, key) => ({ chance, key: KEYS[key] }))
    .sort((a, b) => b.chance - a.chance);

  const pitched = pitchedness(chromagram, agreements);
  const heardEnough = frames.length / (frames.length + DOUBT_FRAMES);
  const trustedOffset = pitched < PITCHED_ENOUGH_TO_TUNE ? 0 : offsetSemitones;
  return {
    ...best.key,
    confidence: roundTo(best.chance * pitched * variety(chromagram) * heardEnough, 2),
    tuningA4Hz: roundTo(CONCERT_A4_HZ * 2 ** (trustedOffset / 12), 1),
    runnerUp: { ...second.key },
  };
}
