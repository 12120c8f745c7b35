import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { silentBlock } from '../track/track';
import { PagedTrack } from './paged-track';
import { Transport } from './transport';
import { BLOCK_FRAMES, PAGE_FRAMES } from './wire';

const RATE = 48_000;

/** A looping track, which holds 1 unless told, from a worker that answers only when told to. */
function setUp(frames, sampleAt = () => 1) {
  const requests = [];
  const port = { postMessage: (index) => requests.push(index), close: () => undefined };
  const transport = new Transport(RATE, () => undefined);
  transport.setLoop(true, null);
  transport.load(new PagedTrack(frames, port));
  const answer = () => {
    if (requests.length === 0) return;
    const index = requests.shift();
    const samples = new Float32Array(PAGE_FRAMES).map((_, i) => sampleAt(index * PAGE_FRAMES + i));
    port.onmessage({ data: { index, block: [samples] } });
  };
  const read = () => {
    const sound = silentBlock(2, BLOCK_FRAMES);
    transport.read(sound, silentBlock(2, BLOCK_FRAMES));
    return sound[1];
  };
  const play = (seconds) => {
    transport.playing = true;
    const blocks = Array.from(
      { length: (seconds * RATE) / BLOCK_FRAMES },
      () => (answer(), read()),
    );
    return blocks.flatMap((block) => [...block]);
  };
  return { transport, requests, answer, read, play };
}

describe('the transport', () => {
  it('never steps, whatever is asked of it and however late its pages come', () => {
    const action = fc.oneof(
      fc.constantFrom('play', 'pause', 'answer', 'answer'),
      fc.double({ min: 0.01, max: 12, noNaN: true }),
      fc
        .tuple(fc.nat(100), fc.nat(20))
        .map(([start, length]) => ({ startSec: start / 10, endSec: (start + length) / 10 })),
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
          else if (typeof what === 'object') transport.setLoop(true, what);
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
        expect(read()[0]).toBeCloseTo(1, 6);
      }),
      { numRuns: 150, seed: 12 },
    );
  });
});

describe('a loop region', () => {
  /** Each sample is its own time in seconds. */
  const clock = (frame) => frame / RATE;

  it.each([
    [1.2003, 1.7001],
    [0, 0.5],
    [2.5, 3],
  ])('from %d to %d s repeats to the frame, and stays inside', (startSec, endSec) => {
    const { transport, play } = setUp(3 * RATE, clock);
    transport.setLoop(true, { startSec, endSec });
    transport.seek(startSec + 0.1);
    play(0.2);
    const heard = play(2);
    const period = Math.round(endSec * RATE) - Math.round(startSec * RATE);
    expect(heard.slice(period).every((sample, i) => sample === heard[i])).toBe(true);
    const times = heard.slice(0, period).sort((a, b) => a - b);
    expect(times[0]).toBeGreaterThan(startSec - 0.002);
    expect(times.at(-1)).toBeLessThan(endSec + 0.002);
    expect(times.at(-1) - times[0]).toBeGreaterThan(endSec - startSec - 0.02);
  });

  it('turns with no click in mid-cycle', () => {
    const { transport, play } = setUp(3 * RATE, (i) => Math.cos((2 * Math.PI * 100 * i) / RATE));
    transport.setLoop(true, { startSec: 1, endSec: 1.2025 });
    transport.seek(1);
    const heard = play(2);
    const thirdDifference = (i) => heard[i + 3] - 3 * heard[i + 2] + 3 * heard[i + 1] - heard[i];
    const click = heard
      .slice(3)
      .reduce((most, _, i) => Math.max(most, Math.abs(thirdDifference(i)) / 3), 0);
    expect(20 * Math.log10(click)).toBeLessThan(-100);
  });

  it('is entered from before it, and from after it at the end of the track', () => {
    for (const fromSec of [0.5, 2.5]) {
      const { transport, play } = setUp(3 * RATE, clock);
      transport.setLoop(true, { startSec: 1, endSec: 1.3 });
      transport.seek(fromSec);
      expect(play(0.4).at(-1)).toBeCloseTo(fromSec + 0.4, 1);
      play(0.2);
      for (let block = 0; block < 400; block++) {
        play(BLOCK_FRAMES / RATE);
        expect(transport.positionSec >= 1 && transport.positionSec <= 1.3).toBe(true);
      }
    }
  });

  it('does nothing while the loop is off', () => {
    const { transport, play } = setUp(3 * RATE, clock);
    transport.setLoop(false, { startSec: 0.1, endSec: 0.3 });
    expect(play(1).at(-1)).toBeCloseTo(1, 1);
  });
});
