import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dbToGain } from '../../math';
import {
  kWeightingPower,
  LoudnessMeter,
  measureLoudness,
  TRUE_PEAK_DELAY,
  TruePeakDetector,
} from '..';
import { largestGap, noise, RATE, sine, stereoNoise } from '../testing/sound';
import { kWeightingSections } from './k-weighting';

const stereo = (samples) => [samples, samples];

describe('K-weighting', () => {
  it('has the coefficients that BS.1770 lists for 48 kHz', () => {
    const listed = [
      [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
      [1, -2, 1, -1.99004745483398, 0.99007225036621],
    ];
    expect(largestGap(kWeightingSections(48000), listed.flat())).toBeLessThan(1e-9);
  });

  it('predicts the loudness of a tone', () => {
    const freqs = [40, 100, 997, 10000];
    const predicted = kWeightingPower(freqs, RATE).map((power) => 10 * Math.log10(power) - 20.691);
    const measured = freqs.map(
      (hz) => measureLoudness(stereo(sine(hz, -20, 2)), RATE).integratedLufs,
    );
    expect(largestGap(predicted, measured)).toBeLessThan(0.02);
  });
});

describe('loudness, on the test signals of EBU Tech 3341', () => {
  it.each([22050, 44100, 96000])('reads a −23 dBFS stereo tone as −23 LUFS at %i Hz', (rate) => {
    const loudness = measureLoudness(stereo(sine(1000, -23, 3.5, rate)), rate);
    expect(loudness.shortTermLufs).toBeCloseTo(-23, 1);
    expect(loudness.integratedLufs).toBeCloseTo(-23, 1);
  });

  it('gates out the quiet and the silent parts', () => {
    const meter = new LoudnessMeter(RATE);
    for (const [levelDb, seconds] of [
      [-72, 10],
      [-36, 10],
      [-23, 60],
      [-36, 10],
      [-72, 10],
    ]) {
      const second = stereo(sine(1000, levelDb, 1));
      for (let i = 0; i < seconds; i++) meter.process(second);
    }
    expect(meter.read()).toMatchObject({
      integratedLufs: expect.closeTo(-23, 1),
      shortTermLufs: null,
    });
  });

  it.each([
    [4, 0],
    [4, 45],
    [6, 60],
    [8, 67.5],
  ])('finds the true peak of a tone at 1/%i of the rate and %f°', (divisor, degrees) => {
    const tone = sine(RATE / divisor, -6, 0.1, RATE, (degrees * Math.PI) / 180);
    const faded = tone.map((x, i) => x * Math.min(1, i / 480, (tone.length - i) / 480));
    expect(measureLoudness([faded], RATE).truePeakDb).toBeCloseTo(-6, 1);
  });
});

describe('the loudness meter', () => {
  it('counts one channel once, and has no reading for silence', () => {
    expect(measureLoudness([sine(1000, -23, 1)], RATE).integratedLufs).toBeCloseTo(-26, 1);
    expect(Object.values(measureLoudness([new Float32Array(RATE)], RATE))).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('sees a peak in the very last frame', () => {
    expect(measureLoudness([new Float32Array(100).fill(0.5, 99)], RATE).truePeakDb).toBeCloseTo(
      -6.02,
      2,
    );
  });

  it('reads the same at any block length', () => {
    const audio = stereoNoise(RATE / 2);
    const whole = Object.values(measureLoudness(audio, RATE));
    fc.assert(
      fc.property(fc.integer({ min: 7, max: 9000 }), (length) => {
        const meter = new LoudnessMeter(RATE);
        for (let at = 0; at < RATE / 2; at += length) {
          meter.process(audio.map((side) => side.subarray(at, at + length)));
        }
        expect(largestGap(Object.values(meter.finish()), whole)).toBeLessThan(1e-6);
      }),
      { numRuns: 10 },
    );
  });

  it('resets its totals and its window apart', () => {
    const meter = new LoudnessMeter(RATE);
    meter.process(stereo(sine(1000, -10, 3)));
    meter.resetTotals();
    expect(meter.read()).toEqual({
      shortTermLufs: expect.closeTo(-10, 1),
      integratedLufs: null,
      truePeakDb: null,
    });
    meter.resetWindow();
    meter.process(stereo(sine(1000, -30, 1)));
    expect(meter.read().integratedLufs).toBeCloseTo(-30, 1);
  });
});

describe('the true-peak detector', () => {
  it('marks the gaps on both sides of a spike, after its delay', () => {
    const peaks = new Float32Array(64);
    new TruePeakDetector(RATE).process(new Float32Array(64).fill(1, 20, 21), 0.5, peaks);
    const marked = [...peaks.keys()].filter((i) => peaks[i] > 0);
    expect(marked).toEqual([19 + TRUE_PEAK_DELAY, 20 + TRUE_PEAK_DELAY]);
  });

  it('misses nothing by skipping quiet stretches, even in clipped noise', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e9 }), fc.constantFrom(1, 3), (seed, drive) => {
        const samples = noise(drive, 6000, seed).map((x) => Math.max(-1, Math.min(1, x)));
        const every = new TruePeakDetector(44100).process(samples, 0, new Float32Array(6000));
        expect(new TruePeakDetector(44100).process(samples, dbToGain(-1))).toBe(every);
      }),
      { numRuns: 20 },
    );
  });
});
