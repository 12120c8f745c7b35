import wavefile from 'wavefile/dist/wavefile.js';
import { defaultBand, defaultState } from '../../../packages/core/src';

const toDb = (gain) => 20 * Math.log10(gain);

/** A cosine, so that its first sample is not zero and marks where it starts. */
export const tone = (freqHz, db, seconds, rate) =>
  Float64Array.from(
    { length: Math.round(seconds * rate) },
    (_, i) => 10 ** (db / 20) * Math.cos((2 * Math.PI * freqHz * i) / rate),
  );

export const noise = (seconds, rate, seed = 1) =>
  Float64Array.from({ length: Math.round(seconds * rate) }, () => {
    seed = (seed * 48271) % 0x7fffffff;
    return 0.2 * (seed / 0x7fffffff - 0.5);
  });

/** A 32-bit float WAV file. */
export function wav(rate, ...channels) {
  const file = new wavefile.WaveFile();
  file.fromScratch(channels.length, rate, '32f', []);
  // wavefile's own packing takes 2 µs a sample, which is seconds for a song.
  const samples = new Float32Array(channels.length * channels[0].length);
  channels.forEach((channel, side) => {
    for (let i = 0; i < channel.length; i++) samples[i * channels.length + side] = channel[i];
  });
  file.data.samples = new Uint8Array(samples.buffer);
  return Buffer.from(file.toBuffer());
}

export function readWav(bytes) {
  const file = new wavefile.WaveFile(bytes);
  const samples = file.getSamples();
  const fullScale = file.bitDepth === '32f' ? 1 : 2 ** (file.bitDepth - 1);
  const channels = (file.fmt.numChannels > 1 ? samples : [samples]).map((channel) =>
    channel.map((sample) => sample / fullScale),
  );
  return { sampleRate: file.fmt.sampleRate, bitDepth: file.bitDepth, channels };
}

export const peakDb = (samples) =>
  toDb(samples.reduce((peak, x) => Math.max(peak, Math.abs(x)), 0));

export const rmsDb = (samples) =>
  10 * Math.log10(samples.reduce((sum, x) => sum + x * x, 0) / samples.length);

/** The peak level of a steady sine. */
export const sineDb = (samples) => rmsDb(samples) + toDb(Math.SQRT2);

/** The largest difference between two sounds, over the length of the first. */
export const differenceDb = (a, b) => peakDb(Array.from(a, (sample, i) => sample - b[i]));

/** The peak of the third difference, which a low sine hardly has and a click has in full. */
export const clickDb = (x) =>
  peakDb(x.slice(3).map((_, i) => (x[i + 3] - 3 * x[i + 2] + 3 * x[i + 1] - x[i]) / 3));

export const withBands = (...bands) => ({
  ...defaultState(),
  bands: bands.map((band, index) => ({ ...defaultBand(index), ...band })),
});
