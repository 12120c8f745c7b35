import FFT from 'fft.js';
import { hzToMidi } from '../../music';

const SIZE = 2 ** 15;
const fft = new FFT(SIZE);
const WINDOW = Float64Array.from({ length: SIZE }, (_, i) => Math.sin((Math.PI * i) / SIZE));

/** Returns a function that sums the energy at the frequencies which pass `counts(freqHz, midi)`. */
export function energyByPitch(samples, rate, tuningA4Hz = 440) {
  const [frame, spectrum] = [new Float64Array(SIZE), new Float64Array(2 * SIZE)];
  const powers = new Float64Array(SIZE / 2);
  for (let start = -SIZE / 2; start < samples.length; start += SIZE / 2) {
    for (let i = 0, at = start; i < SIZE; i++, at++) {
      frame[i] = at >= 0 && at < samples.length ? samples[at] * WINDOW[i] : 0;
    }
    fft.realTransform(spectrum, frame);
    for (let bin = 1; bin < SIZE / 2; bin++) {
      powers[bin] += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    }
  }
  return (counts) =>
    powers.reduce((sum, power, bin) => {
      const freqHz = (bin * rate) / SIZE;
      return counts(freqHz, hzToMidi(freqHz, tuningA4Hz)) ? sum + power : sum;
    }, 0);
}
