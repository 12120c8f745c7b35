import {
  createAudioEngine,
  defaultBand,
  defaultState,
  detectKey,
  gainToDb,
} from '@musical-eq/core';
import { describe, expect, it } from 'vitest';
import { renderDemoLoop } from '.';

const RATE = 48_000;
const [left, right] = renderDemoLoop(RATE);
const peakDb = (samples) => gainToDb(samples.reduce((peak, x) => Math.max(peak, Math.abs(x)), 0));

describe('the demo loop', () => {
  it('is heard as A minor, with confidence', () => {
    const detection = detectKey([left, right], RATE);
    expect(detection).toMatchObject({ root: 9, mode: 'minor' });
    expect(detection.confidence).toBeGreaterThan(0.5);
  });

  it('is stereo, and sounds on through its seam with no step', () => {
    expect(peakDb(left.map((sample, i) => (sample - right[i]) / 2))).toBeGreaterThan(-24);
    for (const side of [left, right]) {
      expect(peakDb(side.slice(-480))).toBeGreaterThan(-40);
      const bend = (i) => Math.abs(side.at(i) - 2 * side.at(i - 1) + side.at(i - 2));
      expect(bend(0)).toBeLessThan(
        Math.max(...Array.from({ length: 480 }, (_, i) => bend(-1 - i))),
      );
    }
  });

  it('has room for a harmonic band of +6 dB over the whole range', () => {
    const state = defaultState();
    state.master.outLimiter.enabled = false;
    state.bands = [
      { ...defaultBand(0), type: 'harmonicBell', freqHz: 400, q: 0.1, inKeyGainDb: 6 },
    ];
    const engine = createAudioEngine(RATE);
    engine.setState(state);
    const boosted = [left.slice(), right.slice()];
    engine.process(boosted);
    expect(Math.max(...boosted.map(peakDb))).toBeLessThan(-0.5);
    expect(Math.max(...boosted.map(peakDb))).toBeGreaterThan(-6);
  });
});
