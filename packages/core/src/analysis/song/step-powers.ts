import type { Spectrogram } from './spectrogram';
import { octaveOf, OCTAVES, STEPS_PER_FRAME, STEPS_PER_HOP } from './timing';

export const CHANNELS = ['mid', 'side'] as const;

/** A power gain at each point of the spectrogram. */
export type Gains = Record<(typeof CHANNELS)[number], Float64Array>;

/** A sound's mean square in each short step. */
export interface Steps {
  stepSec: number;
  powers: Float64Array;
  /** The same, K-weighted. */
  weighted: Float64Array;
}

/** The point after each octave's last. */
function octaveEnds({ freqsHz, sampleRate }: Spectrogram): number[] {
  const ends = new Array<number>(OCTAVES).fill(0);
  freqsHz.forEach((freqHz, point) => (ends[octaveOf(freqHz, sampleRate)] = point + 1));
  return ends;
}

/** The steps of the sound, once each frame has been through its gains. */
export function stepPowers(
  spectrogram: Spectrogram,
  kWeights: Float64Array,
  gainsOf: (frame: number) => Gains,
): Steps {
  const { frames, hopSec } = spectrogram;
  const ends = octaveEnds(spectrogram);
  const powers = new Float64Array((frames.length + 1) * STEPS_PER_HOP);
  const weighted = new Float64Array(powers.length);
  for (let frame = 0; frame < frames.length; frame++) {
    for (const channel of CHANNELS) {
      const points = frames[frame][channel];
      const shares = frames[frame].timing[channel];
      const gains = gainsOf(frame)[channel];
      for (let octave = OCTAVES - 1, point = 0; octave >= 0; octave--) {
        let total = 0;
        let weightedTotal = 0;
        for (const end = ends[octave]; point < end; point++) {
          const power = points[point] * gains[point];
          total += power;
          weightedTotal += power * kWeights[point];
        }
        for (let step = 0; step < STEPS_PER_FRAME; step++) {
          const share = STEPS_PER_HOP * shares[octave * STEPS_PER_FRAME + step];
          powers[frame * STEPS_PER_HOP + step] += total * share;
          weighted[frame * STEPS_PER_HOP + step] += weightedTotal * share;
        }
      }
    }
  }
  // The first frame is centred on the start.
  const trimmed = (steps: Float64Array) => steps.subarray(STEPS_PER_HOP, -STEPS_PER_HOP);
  return { stepSec: hopSec / STEPS_PER_HOP, powers: trimmed(powers), weighted: trimmed(weighted) };
}
