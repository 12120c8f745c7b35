import { activeScale, NO_CHORD, type Band, type PluginState } from '../../state';
import type { Cascade } from '../design/design';
import { planOf, settingsOf } from '../design/setting';
import { applyPower, halfSineSquared, powerToDb, SECTION_SIZE } from '../sections';
import { bandCascade, crossoverCascade, regionCascade } from './cascades';

type Complex = [re: number, im: number];

const times = ([a, b]: Complex, [c, d]: Complex): Complex => [a * c - b * d, a * d + b * c];
const oneMinus = ([re, im]: Complex): Complex => [1 - re, -im];

function complexGain({ coefs, sectionCount }: Cascade, x: number): Complex {
  const cosine = 1 - 2 * x;
  const sine = 2 * Math.sqrt(x - x * x);
  let gain: Complex = [1, 0];
  for (let at = 0; at < sectionCount * SECTION_SIZE; at += SECTION_SIZE) {
    const [b0, b1, b2, a1, a2] = coefs.subarray(at);
    const re = (1 + a2) * cosine + a1;
    const im = (1 - a2) * sine;
    gain = times(gain, [(b0 + b2) * cosine + b1, (b0 - b2) * sine]);
    gain = times(gain, [re / (re * re + im * im), -im / (re * re + im * im)]);
  }
  return gain;
}

/** Solo's response = 1 − ∏(1 − each region's response). */
function soloPower(regions: Cascade[], x: number): number {
  const rest = regions.map((region) => oneMinus(complexGain(region, x))).reduce(times, [1, 0]);
  const [re, im] = oneMinus(rest);
  return re * re + im * im;
}

/**
 * What the engine does to a quiet mid or side sine, computed from the coefficients that it runs.
 * Dynamics and limiters are at rest. Silence reads as −300 dB.
 */
export function responseDb(
  state: PluginState,
  sampleRate: number,
  freqsHz: ArrayLike<number>,
  channel: 'mid' | 'side',
  chord = NO_CHORD,
): Float64Array {
  if (state.bypass) return new Float64Array(freqsHz.length);
  const xs = Float64Array.from(freqsHz, (freqHz) => halfSineSquared(freqHz, sampleRate));
  const { bands, solos, bassMono } = planOf(state);
  const { inputGainDb, outputGainDb, widthPct } = state.master;
  const scale = { ...activeScale(state), chord };
  const onChannel = (planned: (Band | null)[]) =>
    settingsOf(planned, scale).filter(({ band }) => ['stereo', channel].includes(band.channel));

  const hasSolo = solos.some(Boolean);
  const regions = onChannel(solos).map((setting) => regionCascade(setting, sampleRate));
  const width = channel === 'side' ? widthPct / 100 : 1;
  const power = xs.map((x) => width * width * (hasSolo ? soloPower(regions, x) : 1));
  const cascades = [
    ...onChannel(hasSolo ? [] : bands).map((setting) => bandCascade(setting, sampleRate)),
    ...onChannel(bassMono).map((setting) => crossoverCascade(setting, sampleRate)),
  ];
  for (const { coefs, sectionCount } of cascades) applyPower(coefs, sectionCount, xs, power);
  return power.map((value) => powerToDb(value) + inputGainDb + outputGainDb);
}
