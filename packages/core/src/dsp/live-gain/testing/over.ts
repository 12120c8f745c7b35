import { WeightedEnergy } from '../..';

/** About −70 LUFS. */
const SILENT_POWER = 1e-7;

/** How much louder one mono sound is than another, in each window, 0.1 s apart. Silence is left out. */
export function overLu(sound, reference, rate, windowSec = 2) {
  const [step, span] = [rate / 10, Math.round(10 * windowSec)];
  const [own, other] = [sound, reference].map((samples) => {
    const [energy, channels] = [new WeightedEnergy(rate), [Float32Array.from(samples)]];
    const steps = Array.from({ length: samples.length / step }, (_, i) =>
      energy.ofChannels(channels, i * step, (i + 1) * step),
    );
    return steps.slice(span - 1).map((_, i) => steps.slice(i, i + span).reduce((a, b) => a + b));
  });
  return own.flatMap((energy, i) =>
    other[i] > SILENT_POWER * windowSec * rate ? 10 * Math.log10(energy / other[i]) : [],
  );
}
