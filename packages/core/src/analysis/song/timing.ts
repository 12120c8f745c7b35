// A frame resolves frequency finely, but not time. Loudness gates act on far shorter times, so each
// frame also keeps how the power of each of its octaves is shared among short steps.

/** Half of them overlap the next frame's. A step is 85 ms at 48 kHz. */
export const STEPS_PER_FRAME = 16;
export const STEPS_PER_HOP = STEPS_PER_FRAME / 2;
/** From Nyquist down. The last holds all that is lower: under 75 Hz at 48 kHz. */
export const OCTAVES = 9;

/** The octave in which `measureTiming` puts most of a tone. */
export const octaveOf = (freqHz: number, sampleRate: number): number =>
  Math.min(OCTAVES - 1, Math.max(0, Math.floor(Math.log2((0.4 * sampleRate) / freqHz))));

/**
 * Each step's share of each octave, at `octave * STEPS_PER_FRAME + step`. It uses up `samples`, whose
 * rate it halves again and again: slopes of 12 dB an octave are enough to tell when one sounds.
 */
export function measureTiming(samples: Float64Array): Float32Array {
  const shares = new Float32Array(OCTAVES * STEPS_PER_FRAME);
  const energies = new Float64Array(STEPS_PER_FRAME);
  let stepLength = (samples.length / STEPS_PER_FRAME) | 0;
  for (let octave = 0; octave < OCTAVES; octave++) {
    const isLowest = octave === OCTAVES - 1;
    if (!isLowest) stepLength >>= 1;
    let total = 0;
    for (let step = 0, i = 0, before = 0; step < STEPS_PER_FRAME; step++) {
      let energy = 0;
      const end = i + stepLength;
      if (isLowest) for (; i < end; i++) energy += samples[i] * samples[i];
      for (; i < end; i++) {
        const middle = samples[2 * i];
        const after = samples[2 * i + 1];
        const high = (2 * middle - before - after) / 4;
        samples[i] = middle - high;
        energy += high * high;
        before = after;
      }
      total += energies[step] = energy;
    }
    for (let step = 0; step < STEPS_PER_FRAME; step++) {
      shares[octave * STEPS_PER_FRAME + step] = total > 0 ? energies[step] / total : 0;
    }
  }
  return shares;
}
