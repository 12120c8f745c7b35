import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { storeTrack } from './store-track';
import { readFrames } from './track';

const store = (...blocks) => storeTrack(blocks.map((block) => ({ block, sampleRate: 48_000 })));

describe('a stored track', () => {
  it('reads back as it went in, however it was cut into blocks', async () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 400_000 }), { minLength: 1, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(lengths, async (frameCounts) => {
        let frames = 0;
        const blocks = frameCounts.map((length) => {
          const left = Float32Array.from({ length }, () => frames++);
          return [left, left.map((frame) => -frame)];
        });
        const [left, right] = await readFrames(await store(...blocks), 0, frames);
        expect(left.every((sample, i) => sample === i && right[i] === -i)).toBe(true);
      }),
      { numRuns: 10 },
    );
  });

  it('holds silence in place of samples that are not numbers', async () => {
    const [samples] = await readFrames(await store([Float32Array.of(NaN, 1, -Infinity)]), 0, 3);
    expect([...samples]).toEqual([0, 1, 0]);
  });

  it.each([3, 4, 5, 6, 7, 8, 12])(
    'mixes %i full-scale channels to full-scale stereo',
    async (count) => {
      const track = await store(Array.from({ length: count }, () => Float32Array.of(1)));
      expect(track).toMatchObject({ channels: 2, info: { channels: count } });
      for (const [sample] of await readFrames(track, 0, 1)) expect(sample).toBeCloseTo(1, 6);
    },
  );
});
