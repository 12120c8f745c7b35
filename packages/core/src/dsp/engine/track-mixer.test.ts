import fc from 'fast-check';
import { expect, it } from 'vitest';
import { largestGap, peakOf, RATE, scaled, sine, trebleDb } from '../testing/sound';
import { TRACK_MIXES, TrackMixer } from './track-mixer';

/** The left channel. `mixes` are asked for one after another, in equal times. */
function mixed(song, second, mixes, aloneGainDb = 0) {
  const mixer = new TrackMixer(RATE);
  const output = [song.slice(), song.slice()];
  for (let at = 0; at < song.length; at += 128) {
    mixer.set(mixes[Math.floor((mixes.length * at) / song.length)], aloneGainDb);
    if (at === 0) mixer.reset();
    const block = (samples) => samples.subarray(at, at + 128);
    mixer.process(output.map(block), [second, second].map(block));
  }
  return output[0];
}

const [song, second] = [sine(110, -20, 0.5), sine(173, -20, 0.5)];

it('leaves the song alone bit for bit, whatever the second track holds', () => {
  const over = scaled(song, 20);
  expect(largestGap(mixed(over, second.slice().fill(NaN, 100, 200), ['song']), over)).toBe(0);
});

it('gives the second track its gain when alone, and its own level with the song', () => {
  expect(largestGap(mixed(song, second, ['second'], -20), scaled(second, 0.1))).toBeLessThan(1e-8);
  expect(peakOf(mixed(song, scaled(song, -1), ['both'], 9))).toBe(0);
});

it('never passes full scale with the second track', () => {
  const loud = [sine(110, 0, 0.5), sine(173, 0, 0.5)];
  expect(peakOf(mixed(...loud, ['both', 'second', 'song', 'both'], 6))).toBeLessThanOrEqual(1);
});

it('makes no click, however quickly the mix is changed', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...TRACK_MIXES), { minLength: 3 }), (mixes) => {
      expect(trebleDb(mixed(song, second, mixes, 6))).toBeLessThan(-90);
    }),
    { numRuns: 10 },
  );
});
