import FFT from 'fft.js';
import fc from 'fast-check';
import { createAudioEngine } from '../../../dsp';
import { CHANNELS, harmonyAt } from '../../../state';
import { anyShape, linear, logarithmic } from '../../../testing/states';

/** Up to six static bands of any type and channel, of a size that people use. */
export const anyCurve = fc.array(
  fc
    .record({
      shape: anyShape,
      channel: fc.constantFrom(...CHANNELS),
      freqHz: logarithmic({ min: 40, max: 7000 }),
      q: logarithmic({ min: 0.3, max: 10 }),
      gainDb: linear({ min: -15, max: 15 }),
      inKeyGainDb: linear({ min: -12, max: 12 }),
      outKeyGainDb: linear({ min: -12, max: 12 }),
    })
    .map(({ shape, ...rest }) => ({ ...shape, ...rest })),
  { minLength: 1, maxLength: 6 },
);

/** Each stretch of the channels that one slot plays. */
function stretches(state, timeline, channels, rate) {
  const starts = [0, ...timeline.map(({ atSec }) => atSec)];
  return starts.map((atSec, i) => ({
    slot: harmonyAt({ timeline, chords: [] }, atSec).slot ?? state.activeSlot,
    part: channels.map((samples) =>
      samples.subarray(atSec * rate, (starts[i + 1] ?? Infinity) * rate),
    ),
  }));
}

export function renderSong(state, timeline, channels, rate, autoGainDb = 0) {
  const engine = createAudioEngine(rate);
  const output = channels.map((samples) => samples.slice());
  engine.setListening({ autoGainDb });
  for (const { slot, part } of stretches(state, timeline, output, rate)) {
    engine.setState({ ...state, activeSlot: slot });
    engine.process(part);
  }
  return output;
}

/** The in-key share by plain Hann-windowed FFTs, with none of the analyser's code. */
export function measureInKeyShare(state, timeline, channels, rate) {
  const size = 2 ** Math.round(Math.log2(rate));
  const fft = new FFT(size);
  const hann = new Float32Array(size).map((_, i) => Math.sin((Math.PI * i) / size) ** 2);
  const frame = new Float64Array(size);
  const lines = new Float64Array(2 * size);
  let [inKey, pitched] = [0, 0];
  for (const { slot, part } of stretches(state, timeline, channels, rate)) {
    const { notes, tuningA4Hz } = state.scaleSlots[slot].scale;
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
      if (notes[Math.round(midi) % 12]) inKey += powers[line];
    }
  }
  return inKey / pitched;
}
