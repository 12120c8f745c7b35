import { CONCERT_A4_HZ, hzToMidi } from '../../music';
import { halfSineSquared } from '../sections';

/** The points of a drawn curve, with what can be worked out once for all bands. */
export interface CurveGrid {
  readonly freqsHz: Float64Array;
  readonly sampleRate: number;
  /** sin²(ω/2) at each point. */
  readonly xs: Float64Array;
  /** Each point's note number at concert pitch, with its fraction. */
  readonly midis: Float64Array;
}

/** `freqsHz` must be positive, and ascend. */
export function createCurveGrid(freqsHz: ArrayLike<number>, sampleRate: number): CurveGrid {
  const points = Float64Array.from(freqsHz);
  return {
    freqsHz: points,
    sampleRate,
    xs: points.map((freqHz) => halfSineSquared(freqHz, sampleRate)),
    midis: points.map((freqHz) => hzToMidi(freqHz, CONCERT_A4_HZ)),
  };
}
