import FFT from 'fft.js';
import fc from 'fast-check';
import { createAudioEngine } from '../../../dsp';
import { BAND_CHANNELS, FOLLOWS, harmonyAt, LIMITS } from '../../../state';
import { anyShape, linear, logarithmic } from '../../../testing/states';

/** Up to six static bands of any type and channel, of a size that people use. */
export const anyCurve = fc.array(
  fc
    .record({
      shape: anyShape,
      channel: fc.constantFrom(...BAND_CHANNELS),
      freqHz: logarithmic({ min: 40, max: 7000 }),
      q: logarithmic({ min: 0.3, max: 10 }),
      gainDb: linear({ min: -15, max: 15 }),
      inKeyGainDb: linear({ min: -12, max: 12 }),
      outKeyGainDb: linear({ min: -12, max: 12 }),
    })
    .map(({ shape, ...rest }) => ({ ...shape, ...rest })),
  { minLength: 1, maxLength: 6 },
);

const anyDynamics = fc.record({
  enabled: fc.constant(true),
  thresholdDb: linear({ min: -50, max: -10 }),
  ratio: logarithmic({ min: 0.3, max: 10 }),
  attackMs: logarithmic(LIMITS.attackMs),
  releaseMs: logarithmic(LIMITS.releaseMs),
  rangeDb: linear(LIMITS.rangeDb),
  source: fc.constantFrom('self', 'sidechain'),
  eachNote: fc.boolean(),
});

const anySwitches = fc.record({
  dynamics: fc.option(anyDynamics, { freq: 2 }),
  follows: fc.constantFrom(...FOLLOWS),
  offChordGainDb: linear({ min: -6, max: 3 }),
  keepAttacks: fc.boolean(),
  keepTone: fc.boolean(),
});

/** The same, with dynamics and the harmonic bands' switches. */
export const anyMovingCurve = fc
  .tuple(anyCurve, fc.array(anySwitches, { minLength: 6, maxLength: 6 }))
  .map(([bands, switches]) => bands.map((band, i) => ({ ...band, ...switches[i] })));

/** Each stretch of the channels with one key and chord. */
function* stretches(state, harmony, channels, rate) {
  for (let atSec = 0; atSec < Infinity;) {
    const { slot, chord, untilSec } = harmonyAt(harmony, atSec);
    const part = channels.map((samples) => samples.subarray(atSec * rate, untilSec * rate));
    yield { scale: state.scaleSlots[slot ?? state.activeSlot].scale, chord, part };
    atSec = untilSec;
  }
}

export function renderSong(state, harmony, channels, rate, autoGainDb = 0, sidechain = undefined) {
  const engine = createAudioEngine(rate);
  const output = channels.map((samples) => samples.slice());
  engine.setListening({ autoGainDb });
  engine.setState(state);
  engine.setHarmony(harmony);
  engine.process(output, sidechain);
  return output;
}

/** The in-key or in-chord share by plain Hann-windowed FFTs, with none of the analyser's code. */
export function measureShare(kind, state, harmony, channels, rate) {
  const size = 2 ** Math.round(Math.log2(rate));
  const fft = new FFT(size);
  const hann = new Float32Array(size).map((_, i) => Math.sin((Math.PI * i) / size) ** 2);
  const frame = new Float64Array(size);
  const lines = new Float64Array(2 * size);
  let [onNotes, pitched] = [0, 0];
  const heard = kind === 'inKey' ? { ...harmony, chords: [] } : harmony;
  for (const { scale, chord, part } of stretches(state, heard, channels, rate)) {
    if (kind === 'inChord' && chord.length === 0) continue;
    const { tuningA4Hz } = scale;
    const notes = kind === 'inKey' ? scale.notes : scale.notes.map((_, i) => chord.includes(i));
    const powers = new Float64Array(Math.ceil((4000 * size) / rate));
    for (const samples of part) {
      for (let start = 0; start + size <= samples.length; start += size / 3) {
        for (let i = 0, at = Math.floor(start); i < size; i++) frame[i] = hann[i] * samples[at + i];
        fft.realTransform(lines, frame);
        for (let line = 0; line < powers.length; line++) {
          powers[line] += lines[2 * line] ** 2 + lines[2 * line + 1] ** 2;
        }
      }
    }
    for (let line = Math.ceil((100 * size) / rate); line < powers.length; line++) {
      const midi = 69 + 12 * Math.log2((line * rate) / size / tuningA4Hz);
      if (Math.abs(midi - Math.round(midi)) > 0.25) continue;
      pitched += powers[line];
      if (notes[Math.round(midi) % 12]) onNotes += powers[line];
    }
  }
  return onNotes / pitched;
}
