import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gainToDb } from '../../math';
import { buildScale } from '../../music';
import { defaultDynamics } from '../../state';
import { stateWith } from '../../testing/states';
import { drumHit, hz, toneDb, tones } from '../testing/instruments';
import { engineWith, largestGap, lastHalf, noise, RATE, run, scaled } from '../testing/sound';

const [C, E, F, G] = [
  [0, 4, 7],
  [4, 8, 11],
  [5, 9, 0],
  [7, 11, 2],
];
const FOLLOWER = {
  type: 'harmonicShelfHigh',
  freqHz: 20,
  follows: 'chords',
  inKeyGainDb: 6,
  offChordGainDb: 1,
  outKeyGainDb: -3,
};

function engineIn(harmony, bands, rate = RATE) {
  const state = stateWith(bands);
  state.scaleSlots[1].scale = buildScale(4, 'major', 445);
  state.master.inLimiter.enabled = true;
  state.master.outLimiter.enabled = false;
  const engine = engineWith(state, rate);
  engine.setHarmony({ timeline: [], chords: [], ...harmony });
  return engine;
}

const gainDb = (engine, freqHz) =>
  toneDb(lastHalf(run(engine, [tones([[freqHz, -30]], 0.5)])[0]), freqHz) + 30;

it.each([44100, 48000, 96000])('16 bands are half way to a chord in 30 ms at %i Hz', (rate) => {
  const atSec = 0.2003;
  const chords = [
    { atSec: 0, notes: C },
    { atSec, notes: G },
  ];
  // The last band takes the last turn. A high note's own peak settles in a millisecond or two.
  const bands = Array.from({ length: 16 }, (_, i) => ({
    ...FOLLOWER,
    offChordGainDb: 0,
    inKeyGainDb: i === 15 ? 6 : 0,
    outKeyGainDb: 0,
  }));
  const [output] = run(engineIn({ chords }, bands, rate), [tones([[hz(131), -30]], 0.3, rate)]);
  const dbAt = (sec) =>
    toneDb(output.subarray((sec - 0.001) * rate, (sec + 0.001) * rate), hz(131), rate) + 30;
  expect(dbAt(atSec - 0.001)).toBeCloseTo(0, 1);
  expect(dbAt(atSec + 0.03)).toBeGreaterThan(3);
});

it('follows a seek, takes held notes as the chord, and the key where there is none', () => {
  const chords = [
    { atSec: 0, notes: C },
    { atSec: 10, notes: F },
    { atSec: 20, notes: [] },
  ];
  const engine = engineIn({ chords }, [FOLLOWER]);
  const expectGainOfA = (db) => expect(gainDb(engine, hz(93))).toBeCloseTo(db, 1);
  expectGainOfA(1);
  engine.seek(12);
  expectGainOfA(6);
  engine.setListening({ heldNotes: G });
  expectGainOfA(1);
  engine.setListening({ heldNotes: [] });
  expectGainOfA(6);
  engine.seek(1);
  expectGainOfA(1);
  engine.seek(21);
  expectGainOfA(6);
});

it('switches key by the timeline, from its own copy of the state', () => {
  const state = stateWith([FOLLOWER]);
  state.scaleSlots[3].scale = buildScale(4, 'major');
  const engine = engineWith(state);
  state.scaleSlots[3].scale.notes.fill(false);
  engine.setHarmony({ timeline: [{ atSec: 0.5, slot: 3 }], chords: [] });
  expect(gainDb(engine, hz(92))).toBeCloseTo(-3, 1);
  expect(gainDb(engine, hz(92))).toBeCloseTo(6, 1);
});

describe('on a song, with any switches', () => {
  const SECONDS = 3.5;
  const harmony = {
    timeline: [
      { atSec: 0.4, slot: 1 },
      { atSec: 3.1, slot: 0 },
    ],
    chords: Array.from({ length: 12 }, (_, i) => ({
      atSec: 0.2913 * i,
      notes: [C, E, F, G, []][i % 5],
    })),
  };
  const left = tones(
    [60, 64, 68, 71, 81].map((midi) => [hz(midi), -17]),
    SECONDS,
  );
  noise(0.05, left.length).forEach((x, i) => (left[i] += x));
  const hit = drumHit('snare', 0.2);
  for (let at = 0; at < left.length; at += 15013) hit.forEach((x, i) => (left[at + i] += 9 * x));
  const song = [left, left.map((_, i) => left.at(i - 40))];
  const sidechain = [scaled(left, 0.7).reverse()];

  const anyBands = fc.array(
    fc
      .record({
        type: fc.constantFrom('harmonicBell', 'harmonicResonator', 'bell'),
        channel: fc.constantFrom('stereo', 'mid', 'side'),
        keepAttacks: fc.boolean(),
        keepTone: fc.boolean(),
        dynamics: fc.record({
          eachNote: fc.boolean(),
          source: fc.constantFrom('self', 'sidechain'),
        }),
      })
      .map((band) => ({
        ...FOLLOWER,
        ...band,
        freqHz: 900,
        harmonicWidthCents: 90,
        dynamics: { ...defaultDynamics(), releaseMs: 80, ...band.dynamics },
      })),
    { minLength: 2, maxLength: 3 },
  );
  const between = (channels, from, to) => channels.map((samples) => samples.subarray(from, to));

  it('a render that starts anywhere converges to a single pass, in blocks of any size', () => {
    const anySizes = fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 3, maxLength: 6 });
    fc.assert(
      fc.property(
        anyBands,
        fc.integer({ min: RATE / 2, max: RATE }),
        anySizes,
        (bands, start, sizes) => {
          const [whole] = run(engineIn(harmony, bands), song, sidechain);

          const late = engineIn(harmony, bands);
          late.seek(start / RATE);
          const [part] = run(late, between(song, start), between(sidechain, start));
          const gap = largestGap(part.subarray(-RATE / 2), whole.subarray(-RATE / 2));
          expect(gainToDb(gap)).toBeLessThan(-100);

          const engine = engineIn(harmony, bands);
          const blocks = song.map((samples) => samples.slice(0, 0.7 * RATE));
          for (let at = 0, i = 0; at < blocks[0].length; i++) {
            const end = at + (sizes[i % 7] ?? 128);
            engine.process(between(blocks, at, end), between(sidechain, at, end));
            at = end;
          }
          expect(largestGap(blocks[0], whole)).toBe(0);
        },
      ),
      { numRuns: 5 },
    );
  });
});

it('a key change that tunes a note past Nyquist leaves no tone hanging', () => {
  const rate = 8000;
  const state = stateWith([{ ...FOLLOWER, follows: 'key', inKeyGainDb: 12 }]);
  state.scaleSlots[1].scale = buildScale(0, 'major', 460);
  const engine = engineWith(state, rate);
  engine.setHarmony({ timeline: [{ atSec: 0.5, slot: 1 }], chords: [] });
  const sound = Float32Array.from({ length: 4 * rate }, (_, i) =>
    i < rate ? 0.1 * Math.sin((2 * Math.PI * 3951 * i) / rate) : 0,
  );
  engine.process([sound]);
  expect(gainToDb(Math.max(...sound.subarray(-1000)))).toBeLessThan(-100);
});
