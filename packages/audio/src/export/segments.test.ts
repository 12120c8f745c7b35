import { defaultDynamics } from '@musical-eq/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyShape, stateWith } from '../../../core/src/testing/states';
import { storeTrack } from '../track/store-track';
import { readFrames } from '../track/track';
import { planSegments } from './segments';
import { render } from './render';

const RATE = 2000;
const FRAMES = 100 * RATE + 77;

let seed = 1;
const noise = () =>
  Float32Array.from(
    { length: FRAMES },
    () => (seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff - 0.5,
  );
const main = await storeTrack([{ block: [noise(), noise()], sampleRate: RATE }]);

async function renderLeft(session, maxCount) {
  const pieces = [];
  for (const segment of planSegments(session, FRAMES, RATE, maxCount)) {
    const track = await render(
      { ...session, main, autoGainDb: 0, letRing: false },
      segment,
      () => {},
    );
    pieces.push((await readFrames(track, 0, track.frames))[0]);
  }
  return new Float32Array(await new Blob(pieces).arrayBuffer());
}

describe('an export in segments', () => {
  it('is the same sound as in one, with any bands', async () => {
    const sameInSegments = async (bands) => {
      const state = stateWith(bands);
      state.master.bassMono = true;
      const session = { state, harmony: { timeline: [{ atSec: 0, slot: 1 }], chords: [] } };
      fc.pre(planSegments(session, FRAMES, RATE, 3).length > 1);
      const [segments, whole] = [await renderLeft(session, 3), await renderLeft(session, 1)];
      expect(segments.length).toBe(FRAMES);
      const peak = whole.reduce((most, x) => Math.max(most, Math.abs(x)), 1);
      const error = whole.reduce((most, x, i) => Math.max(most, Math.abs(x - segments[i])), 0);
      expect(error / peak).toBeLessThan(2 ** -22);
    };
    const bands = fc.array(anyShape, { minLength: 1, maxLength: 4 });
    await fc.assert(fc.asyncProperty(bands, sameInSegments), { numRuns: 25, endOnFailure: true });
  });

  it('is not made where the engine is no fixed filter, or the track is short', () => {
    const count = (state, timeline = [], frames = FRAMES) =>
      planSegments({ state, harmony: { timeline, chords: [] } }, frames, RATE, 3).length;
    const [bell, limited] = [stateWith([{ gainDb: 3 }]), stateWith([])];
    limited.master.inLimiter.enabled = true;
    expect(count(bell)).toBe(3);
    expect(count(bell, [], 30 * RATE)).toBe(1);
    expect(count(bell, [{ atSec: 5, slot: 1 }])).toBe(1);
    expect(count(stateWith([{ dynamics: defaultDynamics() }]))).toBe(1);
    expect(count(limited)).toBe(1);
  });
});
