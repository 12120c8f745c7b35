import { integratedLufs } from '../../dsp';
import { roundTo } from '../../math';
import type { Spectrogram } from './spectrogram';
import { octaveOf, OCTAVES, STEPS_PER_FRAME, STEPS_PER_HOP } from './timing';

export const MID_AND_SIDE = ['mid', 'side'] as const;

/** A power gain at each point of the spectrogram. */
export type Gains = Record<(typeof MID_AND_SIDE)[number], Float64Array>;

export const stepSecOf = ({ hopSec }: Spectrogram): number => hopSec / STEPS_PER_HOP;

/** The point after each octave's last. */
function octaveEnds({ freqsHz, sampleRate }: Spectrogram): number[] {
  const ends = new Array<number>(OCTAVES).fill(0);
  freqsHz.forEach((freqHz, point) => (ends[octaveOf(freqHz, sampleRate)] = point + 1));
  return ends;
}

/** The K-weighted power of all channels in each step, once each frame has been through its gains. */
export function weightedSteps(
  spectrogram: Spectrogram,
  gainsOf: (frame: number) => Gains,
): Float64Array {
  const { frames, kWeights, channelCount, durationSec } = spectrogram;
  const ends = octaveEnds(spectrogram);
  const powers = new Float64Array((frames.length + 1) * STEPS_PER_HOP);
  for (let frame = 0; frame < frames.length; frame++) {
    for (const channel of MID_AND_SIDE) {
      const points = frames[frame][channel];
      const shares = frames[frame].timing[channel];
      const gains = gainsOf(frame)[channel];
      for (let octave = OCTAVES - 1, point = 0; octave >= 0; octave--) {
        let total = 0;
        for (const end = ends[octave]; point < end; point++) {
          total += points[point] * gains[point] * kWeights[point];
        }
        for (let step = 0; step < STEPS_PER_FRAME; step++) {
          const share = STEPS_PER_HOP * shares[octave * STEPS_PER_FRAME + step];
          powers[frame * STEPS_PER_HOP + step] += channelCount * total * share;
        }
      }
    }
  }
  // The first frame is centred on the start.
  return powers
    .subarray(STEPS_PER_HOP)
    .subarray(0, Math.ceil(durationSec / stepSecOf(spectrogram)));
}

/** The sound's integrated loudness in LUFS, or null for silence. */
export function loudnessOf(spectrogram: Spectrogram): number | null {
  const flat = spectrogram.freqsHz.map(() => 1);
  const steps = weightedSteps(spectrogram, () => ({ mid: flat, side: flat }));
  const lufs = integratedLufs(steps, stepSecOf(spectrogram));
  return lufs && roundTo(lufs, 2);
}
