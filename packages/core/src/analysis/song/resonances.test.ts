import { expect, it } from 'vitest';
import { render } from '../../dsp/testing/sound';
import { bandForPeak } from '../../graph';
import { stateWith } from '../../testing/states';
import { add, atLevel, drums, noise, piece, RATE, silence } from '../key/testing/sounds';
import { analyseSong } from '.';

const ringsOf = (samples) => analyseSong([samples], RATE).resonances;
const through = (band, samples) => render(stateWith([band]), [samples], RATE)[0];

it.each([
  [310, 10, 8],
  [1000, 12, 10],
  [2900, 16, 14],
])('measures a ring at %i Hz of %i dB, and its tap takes it away', (freqHz, gainDb, q) => {
  const song = add(atLevel(piece(0, 'major', 2), -30), atLevel(noise(16, { darkness: 0.9 }), -30));
  const ringing = through({ freqHz, gainDb, q }, song);
  const [ring, ...others] = ringsOf(ringing);
  expect(others).toEqual([]);
  expect(Math.abs(ring.heightDb - gainDb)).toBeLessThan(3);
  expect(ringsOf(through(bandForPeak({ freqHz: ring.freqHz, ring }), ringing))).toEqual([]);
});

/** A falling, decaying and saturated sine, twice a second. */
const eightOhEight = (freqHz, decayPerSec, drive) =>
  silence(12).map((_, i) => {
    const sec = (i / RATE) % 0.5;
    const phase = 2 * Math.PI * freqHz * (sec + 0.02 * (1 - Math.exp(-40 * sec)));
    return (
      (0.4 * Math.tanh(drive * Math.exp(-decayPerSec * sec) * Math.sin(phase))) / Math.tanh(drive)
    );
  });

it.each([
  [55, 2, 3],
  [73.4, 6, 3],
  [98, 2, 3],
  [147, 6, 0.1],
  [147, 15, 3],
])('takes an 808 at %d Hz for a note (decay %d, drive %d)', (...voice) => {
  const bass = eightOhEight(...voice);
  expect(ringsOf(bass)).toEqual([]);
  expect(ringsOf(add(bass, atLevel(drums(12, { bpm: 97 }), -26)))).toEqual([]);
});
