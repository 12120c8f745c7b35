import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { linear, logarithmic, stateWith } from '../../testing/states';
import { responseDb } from '..';
import { drumHit, DRUMS, hz, lengthInFrames, toneDb, tones } from '../testing/instruments';
import { engineWith, largestGap, noise, peakOf, RATE, render, run, scaled } from '../testing/sound';

const BAND = { type: 'harmonicBell', q: 0.1, inKeyGainDb: 12, outKeyGainDb: -9, keepAttacks: true };
const withBand = (fields = {}) => stateWith([{ ...BAND, ...fields }]);
const stretch = (state, channels, rate = RATE, from = 0) =>
  lengthInFrames(render(state, channels, rate)[0].subarray(from)) /
  lengthInFrames(channels[0].subarray(from));

describe('a drum lasts at most 1.3 times as long', () => {
  it('where without the switch a rim shot lasts ten times as long', () => {
    expect(stretch(withBand({ keepAttacks: false }), [drumHit('rimShot', 1)])).toBeGreaterThan(10);
  });

  it.each(Object.keys(DRUMS))('%s, as the last of three over a noise floor', (name) => {
    const input = noise(1e-5, 1.5 * RATE);
    const starts = [4801, 16802, 28803];
    for (const at of starts) drumHit(name, 0.8, RATE, at).forEach((x, i) => (input[at + i] += x));
    expect(stretch(withBand(), [input], RATE, starts[2])).toBeLessThan(1.3);
  });

  it('at any rate and level, on any harmonic band and channel', () => {
    const anyBand = fc.record({
      type: fc.constantFrom(
        'harmonicBell',
        'harmonicShelfLow',
        'harmonicShelfHigh',
        'harmonicResonator',
      ),
      freqHz: logarithmic({ min: 100, max: 5000 }),
      harmonicWidthCents: linear({ min: 5, max: 100 }),
      channel: fc.constantFrom('stereo', 'mid', 'side'),
      keepTone: fc.boolean(),
    });
    const anyRate = fc.constantFrom(44100, 48000, 96000);
    const anyDrum = fc.constantFrom(...Object.keys(DRUMS));
    const anyGain = logarithmic({ min: 0.001, max: 4 });
    fc.assert(
      fc.property(anyBand, anyRate, anyDrum, anyGain, (band, rate, name, gain) => {
        const hit = scaled(drumHit(name, 0.7, rate), gain);
        expect(stretch(withBand(band), [hit, scaled(hit, 0.2)], rate)).toBeLessThan(1.3);
      }),
      { numRuns: 20 },
    );
  });
});

const sawtooth = (midi) => [1, 2, 3, 4, 5, 6].map((n) => [n * hz(midi), -34 - 20 * Math.log10(n)]);
const sines = (...midis) => midis.map((midi) => [hz(midi), -32]);

it.each([
  ['a low tone', sines(33), 44100],
  ['two tones that beat', sines(69, 69.12), 48000],
  ['a low semitone', sines(40, 41), 48000],
  ['a close chord', sines(59, 60, 64, 67, 69), 96000],
  ['a low chord of sawtooths', [43, 47, 50].flatMap(sawtooth), 44100],
])('%s meets the law, with nothing new', (_, partials, rate) => {
  const input = tones(partials, 5, rate);
  const [kept, plain] = [true, false].map((keepAttacks) =>
    render(withBand({ keepAttacks }), [input], rate)[0].subarray(3.5 * rate),
  );
  const [[freqHz, levelDb]] = partials;
  const [lawDb] = responseDb(withBand(), rate, [freqHz], 'mid');
  expect(toneDb(kept, freqHz, rate) - levelDb).toBeCloseTo(lawDb, 1);
  expect(largestGap(kept, plain) / peakOf(plain)).toBeLessThan(1e-4);
});

it('leaves a side band open while a drum hits in the middle', () => {
  const tone = tones(sines(69), 1);
  const hit = new Float32Array(RATE);
  hit.set(drumHit('snare', 0.5), RATE / 2);
  const sideOf = (mid) => {
    const input = [1, -1].map((sign) => mid.map((x, i) => x + sign * tone[i]));
    const [left, right] = render(withBand({ channel: 'side' }), input);
    return left.map((x, i) => (x - right[i]) / 2);
  };
  expect(largestGap(sideOf(hit), sideOf(scaled(hit, 0)))).toBeLessThan(1e-6);
});

it('does nothing to a plain band, or to a resonator while it is played', () => {
  for (const type of ['bell', 'harmonicResonator']) {
    const [on, off] = [true, false].map((isOn) => {
      const engine = engineWith(withBand({ type, gainDb: 6, keepAttacks: isOn, keepTone: isOn }));
      engine.setListening({ heldNotes: [0, 4, 7] });
      engine.reset();
      return run(engine, [drumHit('snare', 0.3)])[0];
    });
    expect(largestGap(on, off)).toBeLessThan(1e-6);
  }
});
