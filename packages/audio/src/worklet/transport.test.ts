import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { silentBlock } from '../track/track';
import { PagedTrack } from './paged-track';
import { Transport } from './transport';
import { BLOCK_FRAMES, PAGE_FRAMES } from './wire';

const RATE = 48_000;

/** A looping track that holds 1 throughout, from a worker that answers only when told to. */
function setUp(frames) {
  const requests = [];
  const port = { postMessage: (index) => requests.push(index), close: () => undefined };
  const transport = new Transport(RATE, () => undefined);
  transport.loop = true;
  transport.load(new PagedTrack(frames, port));
  const answer = () => {
    if (requests.length === 0) return;
    port.onmessage({
      data: { index: requests.shift(), block: [new Float32Array(PAGE_FRAMES).fill(1)] },
    });
  };
  const read = () => {
    const sound = silentBlock(2, BLOCK_FRAMES);
    transport.read(sound, silentBlock(2, BLOCK_FRAMES));
    return sound[1];
  };
  return { transport, requests, answer, read };
}

describe('the transport', () => {
  it('never steps, whatever is asked of it and however late its pages come', () => {
    const action = fc.oneof(
      fc.constantFrom('play', 'pause', 'answer', 'answer'),
      fc.double({ min: 0.01, max: 12, noNaN: true }),
    );
    const steps = fc.array(fc.tuple(action, fc.integer({ min: 0, max: 150 })), {
      minLength: 20,
      maxLength: 40,
    });
    const justPastAPage = fc.integer({ min: 1, max: 3 }).map((pages) => pages * PAGE_FRAMES + 1);
    const lengths = fc.oneof(fc.integer({ min: 1000, max: 10 * RATE }), justPastAPage);
    fc.assert(
      fc.property(lengths, steps, (frames, script) => {
        const { transport, requests, answer, read } = setUp(frames);
        transport.seek(0.01);
        let last = 0;
        let largestStep = 0;
        for (const [what, blocks] of script) {
          if (what === 'answer') answer();
          else if (typeof what === 'number') transport.seek(what);
          else transport.playing = what === 'play';
          for (let block = 0; block < blocks; block++) {
            for (const sample of read()) {
              largestStep = Math.max(largestStep, Math.abs(sample - last));
              last = sample;
            }
          }
          expect(requests.length).toBeLessThanOrEqual(2);
        }
        expect(largestStep).toBeLessThan(0.003);

        transport.playing = true;
        for (let block = 0; block < 40; block++) [answer, read].forEach((step) => step());
        expect(read()[0]).toBe(1);
      }),
      { numRuns: 150 },
    );
  });
});
