import fc from 'fast-check';
import { expect, it } from 'vitest';
import { trim } from './trim';

const RATE = 44_100;

/** Trims blocks of these sizes, whose samples count up from 1. */
async function trimmed(sizes, delay, frames) {
  async function* blocks(count = 0) {
    for (const length of sizes)
      yield { block: [Float32Array.from({ length }, () => ++count)], sampleRate: RATE };
  }
  const samples = [];
  for await (const { block } of trim(blocks(), {
    delaySec: delay / RATE,
    durationSec: frames / RATE,
  }))
    samples.push(...block[0]);
  return samples;
}

it('gives exactly the stated frames, however the decoder cuts its blocks', async () => {
  const size = fc.integer({ min: 1, max: 100 });
  const sizes = fc.array(size, { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      sizes,
      fc.nat(200),
      fc.integer({ min: 1, max: 500 }),
      async (sizes, delay, frames) => {
        const decoded = sizes.reduce((sum, size) => sum + size);
        const wanted = Array.from({ length: frames }, (_, i) =>
          delay + i < decoded ? delay + i + 1 : 0,
        );
        expect(await trimmed(sizes, delay, frames)).toEqual(wanted);
      },
    ),
  );
});

it('refuses sound that ends a second early', () =>
  expect(trimmed([100], 0, RATE)).rejects.toThrow('cutShort'));
