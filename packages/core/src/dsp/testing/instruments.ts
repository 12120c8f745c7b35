// Made-up drums and steady chords, for the tests of the harmonic band's switches.
import { dbToGain } from '../../math';
import { midiToHz } from '../../music';
import { noise, RATE } from './sound';

export const hz = (midi) => midiToHz(midi, 440);

const wave = (seconds, rate, at) =>
  Float32Array.from({ length: Math.round(seconds * rate) }, (_, i) => at(i / rate, i));
const ring = (t, freqHz, decaySec) => Math.sin(2 * Math.PI * freqHz * t) * Math.exp(-t / decaySec);

/** Each takes the time since the hit, and a sample of white noise. */
export const DRUMS = {
  click: (t) => (t < 0.001 ? Math.sin((Math.PI * t) / 0.001) ** 2 : 0),
  rimShot: (t, white) =>
    0.5 * ring(t, 1700, 0.004) + 0.3 * ring(t, 440, 0.006) + 0.2 * white * Math.exp(-t / 0.002),
  snare: (t, white) => 0.5 * ring(t, 196, 0.03) + 0.5 * white * Math.exp(-t / 0.04),
  looseSnare: (t, white) =>
    0.4 * ring(t, 175, 0.08) + 0.2 * ring(t, 330, 0.05) + 0.4 * white * Math.exp(-t / 0.07),
  brush: (t, white) => white * (1 - Math.exp(-t / 0.003)) * Math.exp(-t / 0.025),
  clap: (t, white) => white * Math.exp(t < 0.03 ? -(t % 0.01) / 0.003 : (0.03 - t) / 0.03),
  hiHat: (t, white) => white * Math.exp(-t / 0.012),
  woodBlock: (t) => ring(t, 880, 0.015),
  kick: (t) => ring(t + 0.04 * (1 - Math.exp(-t / 0.02)), 55, 0.06),
};

export function drumHit(name, seconds, rate = RATE, seed = 1) {
  const white = noise(1, Math.round(seconds * rate), 7919 * seed);
  return wave(seconds, rate, (t, i) => 0.2 * DRUMS[name](t, white[i]));
}

/** The sum of sines, each given as `[freqHz, levelDb, phase]`. */
export function tones(partials, seconds, rate = RATE) {
  const sum = new Float64Array(Math.round(seconds * rate));
  for (const [freqHz, levelDb, phase = 0] of partials) {
    const [gain, step] = [dbToGain(levelDb), (2 * Math.PI * freqHz) / rate];
    for (let i = 0; i < sum.length; i++) sum[i] += gain * Math.sin(step * i + phase);
  }
  return Float32Array.from(sum);
}

/** The peak level of one frequency, through a squared Hann window. */
export function toneDb(samples, freqHz, rate = RATE) {
  let [re, im, area] = [0, 0, 0];
  for (let i = 0; i < samples.length; i++) {
    const half = Math.sin((Math.PI * i) / samples.length);
    const window = half * half * half * half;
    re += window * samples[i] * Math.cos((2 * Math.PI * freqHz * i) / rate);
    im += window * samples[i] * Math.sin((2 * Math.PI * freqHz * i) / rate);
    area += window;
  }
  return 20 * Math.log10((2 * Math.hypot(re, im)) / area);
}

/** How many frames from the start hold 99.9% of the energy. */
export function lengthInFrames(samples) {
  let left = 0.999 * samples.reduce((sum, x) => sum + x * x, 0);
  return 1 + samples.findIndex((x) => (left -= x * x) <= 0);
}
