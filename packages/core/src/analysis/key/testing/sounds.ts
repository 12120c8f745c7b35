import { dbToGain } from '../../../math';
import { midiToHz } from '../../../music';

export const RATE = 16000;
export const SINE = [1];
/** Its loud fifth harmonic is a major third, which makes minor music look major. */
export const SAW = [1, 2, 3, 4, 5, 6, 7, 8].map((harmonic) => 1 / harmonic);

export const silence = (sec, rate = RATE) => new Float32Array(Math.round(sec * rate));

export function join(...parts) {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  parts.reduce((at, part) => (joined.set(part, at), at + part.length), 0);
  return joined;
}

export const add = (a, b) => a.map((sample, i) => sample + (b[i] ?? 0));

/** Scales to an RMS level in dBFS. */
export function atLevel(samples, db) {
  const power = samples.reduce((total, sample) => total + sample * sample, 0) / samples.length;
  const gain = dbToGain(db) / Math.sqrt(power);
  return samples.map((sample) => sample * gain);
}

/** White noise at a `darkness` of 0, a rumble near 1. The same for the same seed. */
export function noise(sec, { seed = 1, darkness = 0, rate = RATE } = {}) {
  let state = seed;
  let last = 0;
  return silence(sec, rate).map(() => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (last = darkness * last + state / 2 ** 31);
  });
}

export function tone(freqHz, sec, { timbre = SINE, rate = RATE, decayPerSec = 0 } = {}) {
  const samples = silence(sec, rate);
  timbre.forEach((gain, i) => {
    const step = (2 * Math.PI * freqHz * (i + 1)) / rate;
    if (step < Math.PI)
      for (let n = 0; n < samples.length; n++) samples[n] += gain * Math.sin(step * n);
  });
  return samples.map((sample, n) => 0.1 * sample * Math.exp((-decayPerSec * n) / rate));
}

/** Ventilation, hiss and mains hum. */
export const room = (sec, rate = RATE) =>
  add(
    atLevel(add(noise(sec, { darkness: 0.98, rate }), noise(sec, { seed: 2, rate })), -20),
    atLevel(tone(50, sec, { timbre: SAW, rate }), -35),
  );

/** A kick whose pitch falls, a ringing snare, hi-hats and a fill on three tuned toms. */
export function drums(sec, { bpm = 120, seed = 1, tomHz = 95, rate = RATE } = {}) {
  const hiss = noise(sec, { seed, rate });
  const eighthSec = 30 / bpm;
  const ring = (freqHz, t, decay) => Math.sin(2 * Math.PI * freqHz * t) * Math.exp(-decay * t);
  return hiss.map((white, n) => {
    const step = Math.floor(n / rate / eighthSec) % 16;
    const t = (n / rate) % eighthSec;
    const hat = 0.05 * white * Math.exp(-60 * t);
    if (step > 12) return hat + 0.4 * ring(tomHz * 1.3 ** (15 - step), t, 9);
    if (step % 4 === 2) return hat + 0.2 * ring(190, t, 20) + 0.3 * white * Math.exp(-25 * t);
    return hat + (step % 4 === 0 ? 0.6 * ring(50 + 70 * Math.exp(-30 * t), t, 12) : 0);
  });
}

/** Chords as semitones above the tonic, bass first. */
const PROGRESSIONS = {
  major: [
    [-12, 0, 4, 7],
    [-7, 0, 5, 9],
    [-5, 2, 7, 11],
    [-12, 4, 7, 12],
  ],
  minor: [
    [-12, 0, 3, 7],
    [-7, 0, 5, 8],
    [-5, 2, 7, 11],
    [-12, 3, 7, 12],
  ],
};

/** Two rounds of a progression, one chord a second, at −20 dBFS. */
export function music({ root, mode }, options = {}) {
  const { chords = PROGRESSIONS[mode], tuningA4Hz = 440, timbre = SAW, rate = RATE } = options;
  const round = chords.map((chord) =>
    chord
      .map((step) => midiToHz(55 + ((root + 5) % 12) + step, tuningA4Hz))
      .map((freqHz) => tone(freqHz, 1, { timbre, rate, decayPerSec: 1.5 }))
      .reduce(add),
  );
  return atLevel(join(...round, ...round), -20);
}

/** `music` repeated, at eight seconds a round. */
export const piece = (root, mode, rounds, options?) =>
  join(...Array(rounds).fill(music({ root, mode }, options)));
